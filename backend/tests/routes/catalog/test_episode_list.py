from datetime import UTC, datetime

import pytest

from tests.pagination import fetch_all_items

PATH = "/catalog/podcasts/1/episodes"
SORTS = ["newest", "oldest", "top_rated"]


@pytest.fixture
def feed(podcast_index):
    return podcast_index.add_feed(id=1)


@pytest.fixture
async def podcast(factory):
    return await factory.create_podcast(id=1)


def list_values(page, field_name):
    return [item[field_name] for item in page["items"]]


@pytest.mark.parametrize(("sort", "expected_ids"), [("newest", [2, 1, 3]), ("oldest", [3, 1, 2])])
async def test_episodes_are_sorted_by_date(
    fetch_catalog_json, podcast_index, feed, sort, expected_ids
):
    for episode_id, unix_time in [(1, 200), (2, 300), (3, 100)]:
        podcast_index.add_episode(feed, id=episode_id, datePublished=unix_time)

    assert list_values(await fetch_catalog_json(PATH, sort=sort), "id") == expected_ids


@pytest.mark.parametrize("sort", SORTS)
async def test_publication_date_0_is_unknown_and_last(
    fetch_catalog_json, podcast_index, feed, sort
):
    for unix_time in [0, 86_400, 0]:
        podcast_index.add_episode(feed, datePublished=unix_time)

    page = await fetch_catalog_json(PATH, sort=sort)

    assert list_values(page, "published_at") == ["1970-01-02T00:00:00Z", None, None]


@pytest.mark.parametrize("sort", SORTS)
async def test_pages_continue_through_unknown_dates(client, viewer, podcast_index, feed, sort):
    for _ in range(3):
        podcast_index.add_episode(feed, datePublished=0)

    assert len(await fetch_all_items(client, PATH, viewer, sort=sort, max=1)) == 3


async def test_durations_of_0_and_null_are_unknown(fetch_catalog_json, podcast_index, feed):
    for duration in [3600, 0, None]:
        podcast_index.add_episode(feed, duration=duration)

    page = await fetch_catalog_json(PATH, sort="oldest")

    assert list_values(page, "duration_sec") == [3600, None, None]


@pytest.mark.parametrize("invalid_id", [None, "text", 2**63])
async def test_malformed_record_is_skipped(fetch_catalog_json, podcast_index, feed, invalid_id):
    for episode_id in [*range(1, 50), invalid_id]:
        podcast_index.add_episode(feed, id=episode_id)

    assert len((await fetch_catalog_json(PATH))["items"]) == 49


@pytest.mark.parametrize(("episode_count", "is_truncated"), [(999, False), (1001, True)])
async def test_list_at_the_limit_of_the_provider_is_truncated(
    fetch_catalog_json, podcast_index, feed, episode_count, is_truncated
):
    for _ in range(episode_count):
        podcast_index.add_episode(feed)

    assert (await fetch_catalog_json(PATH))["is_truncated"] is is_truncated


@pytest.mark.parametrize("sort", SORTS)
async def test_pages_list_each_episode_once_despite_ties_and_an_insert(
    fetch_catalog_json, client, viewer, factory, podcast, sort
):
    timestamps = [datetime.fromtimestamp(time, UTC) for time in [*range(1, 191), *[95] * 60]]
    episodes = [await factory.create_episode(podcast, published_at=time) for time in timestamps]
    for episode in episodes[::2]:
        await factory.create_log(viewer, episode, rating=8)
    first_page = await fetch_catalog_json(PATH, sort=sort)

    inserted = await factory.create_episode(podcast)
    later_items = await fetch_all_items(
        client, PATH, viewer, sort=sort, cursor=first_page["next_cursor"]
    )

    listed_ids = [item["id"] for item in first_page["items"] + later_items]
    original_ids = [episode_id for episode_id in listed_ids if episode_id != inserted.id]
    assert sorted(original_ids) == [episode.id for episode in episodes]


async def test_one_10_does_not_outrank_fifty_ratings_of_9_5(
    fetch_catalog_json, factory, viewer, podcast
):
    popular_episode = await factory.create_episode(podcast)
    for _ in range(50):
        await factory.create_log(await factory.create_user(), popular_episode, rating=9.5)
    await factory.create_log(viewer, await factory.create_episode(podcast), rating=10)

    page = await fetch_catalog_json(PATH, sort="top_rated")

    ratings = [(item["avg_rating"], item["rating_count"]) for item in page["items"]]
    assert ratings == [(9.5, 50), (10, 1)]


async def test_episode_whose_rating_was_deleted_ranks_below_a_low_rating(
    fetch_catalog_json, client, factory, viewer, podcast
):
    await factory.create_log(viewer, await factory.create_episode(podcast), rating=1)
    log = await factory.create_log(viewer, await factory.create_episode(podcast), rating=10)
    await client.delete(f"/logs/{log.episode_id}", headers=viewer.headers)

    page = await fetch_catalog_json(PATH, sort="top_rated")

    assert list_values(page, "avg_rating") == [1, None]


@pytest.mark.parametrize(
    ("query", "title"),
    [("jose", "With José"), ("it’s", "It's late"), ("100%", "100% true"), ("歴史", "日本の歴史")],
)
async def test_title_search_finds_only_the_match(
    fetch_catalog_json, factory, podcast, query, title
):
    await factory.create_episode(podcast, title=title)
    await factory.create_episode(podcast, title="1000 other things")

    assert list_values(await fetch_catalog_json(PATH, q=query), "title") == [title]


async def test_blank_query_lists_every_episode(fetch_catalog_json, factory, podcast):
    episode = await factory.create_episode(podcast)

    assert list_values(await fetch_catalog_json(PATH, q=" "), "id") == [episode.id]
