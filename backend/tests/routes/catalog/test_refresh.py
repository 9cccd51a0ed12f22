import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from afterlisten.db.database import POOL_SIZE

YESTERDAY = datetime.now(UTC) - timedelta(days=1)
EIGHT_DAYS_AGO = datetime.now(UTC) - timedelta(days=8)
PODCAST_PATH = "/catalog/podcasts/1"
EPISODE_PATH = "/catalog/episodes/10"
LIST_PATH = "/catalog/podcasts/1/episodes"
PATHS = [PODCAST_PATH, EPISODE_PATH, LIST_PATH, "/discover/new-episodes"]
IDENTITY = {"guid": "guid", "enclosureUrl": "https://a.test/1.mp3", "title": "Static"}


@pytest.fixture(autouse=True)
async def feed(factory, viewer, podcast_index):
    """A catalog feed without episodes. Its cached copy is stale and has one logged episode."""
    podcast = await factory.create_podcast(
        id=1, cached_at=EIGHT_DAYS_AGO, episodes_checked_at=YESTERDAY
    )
    episode = await factory.create_episode(
        podcast,
        id=10,
        title=IDENTITY["title"],
        guid=IDENTITY["guid"],
        enclosure_url=IDENTITY["enclosureUrl"],
        published_at=EIGHT_DAYS_AGO,
        cached_at=EIGHT_DAYS_AGO,
    )
    await factory.create_log(viewer, episode, rating=9)
    return podcast_index.add_feed(id=1, title="New title")


async def wait_until_refreshed(fetch_catalog_json, path):
    async with asyncio.timeout(5):
        while True:
            body = await fetch_catalog_json(path)
            if not body["is_refreshing"]:
                return body


async def test_episode_published_after_caching_is_listed(fetch_catalog_json, podcast_index, feed):
    podcast_index.add_episode(feed, title="Tuesday")

    page = await fetch_catalog_json(LIST_PATH)

    assert [item["title"] for item in page["items"]] == ["Tuesday", "Static"]


@pytest.mark.parametrize("path", [PODCAST_PATH, EPISODE_PATH])
async def test_stale_record_is_refreshed_on_view(fetch_catalog_json, podcast_index, feed, path):
    podcast_index.add_episode(feed, id=10, title="New title")

    assert (await fetch_catalog_json(path))["title"] == "New title"


@pytest.mark.parametrize("path", PATHS)
async def test_refreshed_data_is_not_requested_again(fetch_catalog_json, podcast_index, path):
    await fetch_catalog_json(path)
    await fetch_catalog_json(path)

    assert len(podcast_index.requests) == 1


async def test_episode_that_left_the_catalog_still_opens(fetch_catalog_json, podcast_index, feed):
    podcast_index.remove_feed(feed)

    episode = await fetch_catalog_json(EPISODE_PATH)

    assert (episode["title"], episode["catalog_unavailable"]) == ("Static", False)


async def test_episode_that_left_the_catalog_stays_in_history(
    fetch_catalog_json, podcast_index, feed, viewer
):
    podcast_index.remove_feed(feed)
    for path in PATHS:
        await fetch_catalog_json(path)

    history = await fetch_catalog_json(f"/users/{viewer.id}/logs")

    assert [entry["episode"]["title"] for entry in history["items"]] == ["Static"]


@pytest.mark.parametrize("changed_field", IDENTITY)
async def test_relisted_episode_keeps_its_id_and_log(
    fetch_catalog_json, podcast_index, feed, changed_field
):
    podcast_index.add_episode(feed, **IDENTITY | {changed_field: "changed"})

    [item] = (await fetch_catalog_json(LIST_PATH))["items"]

    assert (item["id"], item["viewer_log"]["rating"]) == (10, 9)


@pytest.mark.parametrize("equal_field", IDENTITY)
async def test_episodes_of_one_day_with_one_equal_field_are_two_rows(
    fetch_catalog_json, podcast_index, feed, equal_field
):
    fields = {equal_field: IDENTITY[equal_field], "datePublished": int(EIGHT_DAYS_AGO.timestamp())}
    podcast_index.add_episode(feed, **fields)

    assert len((await fetch_catalog_json(LIST_PATH))["items"]) == 2


async def test_duplicates_in_one_response_are_one_row(fetch_catalog_json, podcast_index, feed):
    for episode_id in [21, 20]:
        podcast_index.add_episode(feed, id=episode_id, guid="duplicate", title="Duplicate")

    page = await fetch_catalog_json(LIST_PATH)

    assert [item["id"] for item in page["items"]] == [20, 10]


async def test_equal_episode_of_another_podcast_is_distinct(fetch_catalog_json, podcast_index):
    podcast_index.add_episode(id=20, **IDENTITY)

    assert (await fetch_catalog_json("/catalog/episodes/20"))["id"] == 20


@pytest.mark.parametrize("path", PATHS)
async def test_outage_is_reported_with_the_cached_data(fetch_catalog_json, podcast_index, path):
    podcast_index.fault = "error"

    assert (await fetch_catalog_json(path))["catalog_unavailable"]


@pytest.mark.parametrize("path", PATHS)
async def test_cached_data_does_not_wait_for_a_slow_provider(
    fetch_catalog_json, configure_catalog, podcast_index, path
):
    configure_catalog(refresh_wait_seconds=0)
    podcast_index.fault = "delay"

    body = await fetch_catalog_json(path)

    assert (body["is_refreshing"], body["catalog_unavailable"]) == (True, False)


async def test_slow_refresh_completes_in_the_background(
    fetch_catalog_json, configure_catalog, podcast_index, feed
):
    configure_catalog(refresh_wait_seconds=0)
    podcast_index.add_episode(feed)
    podcast_index.fault, podcast_index.delay_seconds = "delay", 0.05

    page = await wait_until_refreshed(fetch_catalog_json, LIST_PATH)

    assert (len(page["items"]), len(podcast_index.requests)) == (2, 1)


async def test_background_timeout_is_reported_by_the_next_request(
    fetch_catalog_json, configure_catalog, podcast_index
):
    configure_catalog(refresh_wait_seconds=0, timeout_seconds=0.05)
    podcast_index.fault = "delay"

    page = await wait_until_refreshed(fetch_catalog_json, LIST_PATH)

    assert (page["catalog_unavailable"], len(podcast_index.requests)) == (True, 1)


async def test_retry_after_a_reported_failure_reaches_the_provider(
    fetch_catalog_json, configure_catalog, podcast_index, feed
):
    configure_catalog(refresh_wait_seconds=0, timeout_seconds=0.05)
    podcast_index.add_episode(feed)
    podcast_index.fault = "delay"
    await wait_until_refreshed(fetch_catalog_json, LIST_PATH)
    podcast_index.fault = "none"

    page = await wait_until_refreshed(fetch_catalog_json, LIST_PATH)

    assert (page["catalog_unavailable"], len(page["items"])) == (False, 2)


async def test_requests_that_wait_for_the_provider_hold_no_connection(
    fetch_catalog_json, podcast_index
):
    podcast_index.fault = "delay"
    paths = [f"/catalog/episodes/{100 + index}" for index in range(POOL_SIZE + 1)]
    waiting_requests = [asyncio.create_task(fetch_catalog_json(path)) for path in paths]

    async with asyncio.timeout(5):
        while len(podcast_index.requests) < len(paths):
            await fetch_catalog_json("/listen-later")

    assert not any(request.done() for request in waiting_requests)
    for request in waiting_requests:
        request.cancel()
