import asyncio
import time
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from afterlisten.db.models.catalog import Episode, Podcast
from afterlisten.errors import CatalogUnavailableError, NotFoundError

LAST_MONTH = datetime.now(UTC) - timedelta(days=30)


async def test_ensure_episode_stores_the_episode_with_its_podcast(
    catalog, podcast_index, owner_connection
):
    episode = podcast_index.add_episode(podcast_index.add_feed(author="Low Band"), title="Static")

    await catalog.ensure_episode(episode["id"])

    rows = await owner_connection.execute(select(Episode.title, Podcast.author).join(Podcast))
    assert rows.all() == [("Static", "Low Band")]


async def test_ensure_episode_sends_no_request_for_a_stale_episode(catalog, podcast_index, factory):
    episode = await factory.create_episode(cached_at=LAST_MONTH)

    assert await catalog.ensure_episode(episode.id) == episode.id
    assert podcast_index.requests == []


async def test_ensure_episode_returns_the_first_id_of_a_relisted_episode(
    catalog, podcast_index, factory
):
    cached = await factory.create_episode(guid="guid", title="Static")
    feed = podcast_index.add_feed(id=cached.podcast_id)
    relisted = podcast_index.add_episode(feed, guid="guid", title="Static")

    assert await catalog.ensure_episode(relisted["id"]) == cached.id


async def test_untitled_episodes_with_one_enclosure_url_are_distinct(catalog, podcast_index):
    feed = podcast_index.add_feed()
    for episode_id in [1, 2]:
        podcast_index.add_episode(feed, id=episode_id, title="", enclosureUrl="https://a.test/1")
    await catalog.ensure_episode(1)

    assert await catalog.ensure_episode(2) == 2


@pytest.mark.parametrize("method_name", ["ensure_episode", "ensure_episodes"])
async def test_sequential_requests_share_one_deadline(
    configure_catalog, podcast_index, method_name
):
    podcast_index.add_episode(podcast_index.add_feed(id=1), id=1)
    podcast_index.fault, podcast_index.delay_seconds = "delay", 0.1
    catalog = configure_catalog(deadline_seconds=0.15)

    with pytest.raises(CatalogUnavailableError):
        await getattr(catalog, method_name)(1)


async def test_paced_call_can_exceed_the_deadline(configure_catalog, podcast_index):
    catalog = configure_catalog(deadline_seconds=0.01, pacing_interval_seconds=0.05)

    await catalog.ensure_episodes(podcast_index.add_feed()["id"], paced=True)

    assert podcast_index.list_request_paths() == ["/podcasts/byfeedid", "/episodes/byfeedid"]


async def test_ensure_episode_raises_for_an_unknown_id(catalog):
    with pytest.raises(NotFoundError):
        await catalog.ensure_episode(404)


async def test_ensure_episodes_raises_when_a_stale_list_cannot_be_refreshed(
    catalog, podcast_index, factory
):
    podcast = await factory.create_podcast(episodes_checked_at=LAST_MONTH)
    podcast_index.fault = "error"

    with pytest.raises(CatalogUnavailableError):
        await catalog.ensure_episodes(podcast.id)


async def test_search_results_include_the_feed_url(catalog, podcast_index):
    podcast_index.add_feed(title="Carrier Wave", url="http://example.test/feed.xml")

    [record] = await catalog.search_podcasts("carrier")

    assert record.feed_url == "http://example.test/feed.xml"


async def test_identical_concurrent_searches_send_one_request(catalog, podcast_index):
    await asyncio.gather(*(catalog.search_podcasts("history") for _ in range(5)))

    assert podcast_index.list_request_paths() == ["/search/byterm"]


async def test_cancelled_caller_does_not_cancel_a_shared_search(catalog, podcast_index):
    podcast_index.add_feed(title="History")
    podcast_index.fault, podcast_index.delay_seconds = "delay", 0.05

    _, records = await asyncio.gather(
        asyncio.wait_for(catalog.search_podcasts("history"), timeout=0.01),
        catalog.search_podcasts("history"),
        return_exceptions=True,
    )

    assert [record.title for record in records] == ["History"]


async def test_paced_requests_are_an_interval_apart(configure_catalog):
    catalog = configure_catalog(pacing_interval_seconds=0.05)
    start_time = time.monotonic()

    await asyncio.gather(*(catalog.search_podcasts(query, paced=True) for query in "abc"))

    assert time.monotonic() - start_time >= 0.1


async def test_interactive_search_does_not_wait_for_a_paced_search(configure_catalog):
    catalog = configure_catalog(pacing_interval_seconds=60)
    await catalog.search_podcasts("first", paced=True)
    paced_search = asyncio.create_task(catalog.search_podcasts("second", paced=True))

    assert await asyncio.wait_for(catalog.search_podcasts("second"), timeout=5) == []
    paced_search.cancel()


async def test_concurrent_writes_of_overlapping_rows_all_succeed(
    configure_catalog, podcast_index, owner_connection
):
    feeds = [podcast_index.add_feed() for _ in range(5)]
    for feed in feeds + feeds[::-1]:
        podcast_index.add_episode(feed)
    # Each Catalog represents a worker, so that no request is coalesced with another worker's.
    catalogs = [configure_catalog() for _ in range(4)]

    async with asyncio.TaskGroup() as tasks:
        for catalog in catalogs:
            tasks.create_task(catalog.search_episodes("episode"))
            tasks.create_task(catalog.search_podcasts("podcast"))
            for feed in feeds:
                tasks.create_task(catalog.ensure_episodes(feed["id"]))

    assert await owner_connection.scalar(select(func.count(Episode.id))) == 10
