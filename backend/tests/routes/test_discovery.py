from datetime import UTC, datetime, timedelta

import pytest

NEW_EPISODES_PATH = "/discover/new-episodes"
TOP_RATED_PATH = "/discover/top-rated"
NOW = datetime.now(UTC)


@pytest.fixture
def create_logged_podcast(factory, viewer):
    async def create_podcast(**values):
        podcast = await factory.create_podcast(**values)
        await factory.create_log(viewer, await factory.create_episode(podcast))
        return podcast

    return create_podcast


def list_ids(page):
    return [item["id"] for item in page["items"]]


async def test_new_episodes_are_the_unlogged_ones_of_logged_podcasts(
    fetch_catalog_json, factory, create_logged_podcast
):
    older = await factory.create_episode(await create_logged_podcast())
    newer = await factory.create_episode(await create_logged_podcast())
    other_user = await factory.create_user()
    await factory.create_log(other_user, newer)
    await factory.create_log(other_user)

    assert list_ids(await fetch_catalog_json(NEW_EPISODES_PATH)) == [newer.id, older.id]


@pytest.mark.parametrize(("podcast_count", "expected_count"), [(1, 3), (7, 20)])
async def test_new_episodes_are_limited_per_podcast_and_in_total(
    fetch_catalog_json, factory, create_logged_podcast, podcast_count, expected_count
):
    for _ in range(podcast_count):
        podcast = await create_logged_podcast()
        for _ in range(4):
            await factory.create_episode(podcast)

    assert len(list_ids(await fetch_catalog_json(NEW_EPISODES_PATH))) == expected_count


async def test_episode_dated_next_year_is_not_new(
    fetch_catalog_json, factory, create_logged_podcast
):
    podcast = await create_logged_podcast()
    await factory.create_episode(podcast, published_at=NOW + timedelta(days=365))

    assert list_ids(await fetch_catalog_json(NEW_EPISODES_PATH)) == []


async def test_new_episodes_of_all_podcasts_are_fetched_in_one_request(
    fetch_catalog_json, podcast_index, create_logged_podcast
):
    for episode_id in [1, 2, 3]:
        podcast = await create_logged_podcast(episodes_checked_at=NOW - timedelta(minutes=16))
        podcast_index.add_episode(podcast_index.add_feed(id=podcast.id), id=episode_id)

    assert list_ids(await fetch_catalog_json(NEW_EPISODES_PATH)) == [3, 2, 1]
    assert podcast_index.list_request_paths() == ["/episodes/byfeedid"]


async def test_batched_check_does_not_replace_the_full_episode_list(
    fetch_catalog_json, podcast_index, create_logged_podcast
):
    podcast = await create_logged_podcast(episodes_checked_at=None)
    old_episode = podcast_index.add_episode(podcast_index.add_feed(id=podcast.id), datePublished=1)
    await fetch_catalog_json(NEW_EPISODES_PATH)

    page = await fetch_catalog_json(f"/catalog/podcasts/{podcast.id}/episodes")

    assert old_episode["id"] in list_ids(page)


async def test_viewer_without_logs_causes_no_request(fetch_catalog_json, podcast_index):
    await fetch_catalog_json(NEW_EPISODES_PATH)

    assert podcast_index.requests == []


async def test_top_rated_uses_the_weighted_average(fetch_catalog_json, factory, viewer):
    popular_episode = await factory.create_episode()
    for _ in range(3):
        await factory.create_log(await factory.create_user(), popular_episode, rating=9.5)
    log = await factory.create_log(viewer, rating=10)

    page = await fetch_catalog_json(TOP_RATED_PATH)

    assert list_ids(page) == [popular_episode.id, log.episode_id]


@pytest.mark.parametrize(
    "values",
    [{"posted_at": NOW - timedelta(days=8)}, {"posted_at": None}, {"rating": None}],
    ids=["last_week", "imported", "unrated"],
)
async def test_top_rated_counts_only_ratings_posted_this_week(
    fetch_catalog_json, factory, viewer, values
):
    await factory.create_log(viewer, **{"rating": 9} | values)

    assert list_ids(await fetch_catalog_json(TOP_RATED_PATH)) == []


async def test_top_rated_lists_at_most_10_episodes(fetch_catalog_json, factory, viewer):
    for _ in range(11):
        await factory.create_log(viewer, rating=9)

    assert len(list_ids(await fetch_catalog_json(TOP_RATED_PATH))) == 10


@pytest.mark.parametrize(("rating", "expected_count"), [(1, 0), (6.5, 0), (7, 1)])
async def test_top_rated_requires_a_score_of_7(
    fetch_catalog_json, factory, viewer, rating, expected_count
):
    await factory.create_log(viewer, rating=rating)

    assert len(list_ids(await fetch_catalog_json(TOP_RATED_PATH))) == expected_count
