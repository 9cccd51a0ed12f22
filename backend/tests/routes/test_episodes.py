import pytest

from tests.log_api import (
    count_buckets,
    delete_log,
    fetch_summary,
    get_item_ids,
    get_log_ids,
    save_log,
)
from tests.pagination import fetch_all_items


@pytest.fixture
async def episode(factory):
    return await factory.create_episode()


@pytest.fixture
def create_episode_log(factory, viewer, episode):
    """Return a function that logs `episode` as a new user."""

    async def create_log(*, is_followed=False, **values):
        author = await factory.create_user()
        if is_followed:
            await factory.create_follow(viewer, author)
        return await factory.create_log(author, episode, **values)

    return create_log


async def fetch_reviews(client, user, episode_id):
    return await fetch_all_items(client, f"/episodes/{episode_id}/reviews", user)


async def test_summary_excludes_unrated_and_deleted_logs(
    client, viewer, episode, create_episode_log
):
    for rating in [8, 9, None]:
        await create_episode_log(rating=rating)
    await save_log(client, viewer, episode.id, rating=1)
    await delete_log(client, viewer, episode.id)

    summary = await fetch_summary(client, viewer, episode.id)

    assert (summary["avg_rating"], summary["rating_count"]) == (8.5, 2)


async def test_average_is_rounded_half_up(client, viewer, episode, create_episode_log):
    for rating in [8, 8.5]:
        await create_episode_log(rating=rating)

    summary = await fetch_summary(client, viewer, episode.id)

    assert summary["avg_rating"] == 8.3


async def test_buckets_cover_ratings_from_1_to_10(client, viewer, episode, create_episode_log):
    for rating in [1, 1.5, 10, 10]:
        await create_episode_log(rating=rating)

    summary = await fetch_summary(client, viewer, episode.id)

    assert summary["buckets"] == [1, 1, *[0] * 16, 2]


async def test_edit_moves_the_rating_to_another_bucket(client, viewer, episode):
    await save_log(client, viewer, episode.id, rating=6)
    await save_log(client, viewer, episode.id, rating=9)

    summary = await fetch_summary(client, viewer, episode.id)

    assert summary["buckets"] == count_buckets([9])


async def test_followed_average_covers_only_ratings_of_followed_users(
    client, viewer, episode, create_episode_log
):
    for rating in [8, 8.5, None]:
        await create_episode_log(rating=rating, is_followed=True)
    await create_episode_log(rating=1)
    await save_log(client, viewer, episode.id, rating=1)

    summary = await fetch_summary(client, viewer, episode.id)

    assert (summary["followed_avg_rating"], summary["followed_rating_count"]) == (8.3, 2)


@pytest.mark.parametrize("is_cached", [True, False])
async def test_summary_without_ratings_is_empty(client, viewer, episode, is_cached):
    episode_id = episode.id if is_cached else 404

    assert await fetch_summary(client, viewer, episode_id) == {
        "episode_id": episode_id,
        "avg_rating": None,
        "rating_count": 0,
        "buckets": [0] * 19,
        "followed_avg_rating": None,
        "followed_rating_count": 0,
    }


async def test_uncached_episode_has_no_reviews(client, viewer):
    assert await fetch_reviews(client, viewer, 404) == []


@pytest.mark.parametrize("followed_count", [2, 20, 25])
async def test_followed_reviews_precede_the_others_across_pages(
    client, viewer, episode, create_episode_log, followed_count
):
    followed_logs, other_logs = [], []
    for _ in range(followed_count):
        followed_logs.append(await create_episode_log(review="Good.", is_followed=True))
        other_logs.append(await create_episode_log(review="Good."))

    reviews = await fetch_reviews(client, viewer, episode.id)

    assert get_item_ids(reviews) == get_log_ids(*reversed(followed_logs), *reversed(other_logs))


async def test_review_states_whether_its_author_is_followed(
    client, viewer, episode, create_episode_log
):
    await create_episode_log(review="Good.", is_followed=True)
    await create_episode_log(review="Good.")

    reviews = await fetch_reviews(client, viewer, episode.id)

    assert [review["is_followed"] for review in reviews] == [True, False]


async def test_imported_review_is_sorted_by_created_at(client, viewer, episode, create_episode_log):
    oldest = await create_episode_log(review="Good.")
    imported = await create_episode_log(review="Good.", posted_at=None)
    newest = await create_episode_log(review="Good.")

    reviews = await fetch_reviews(client, viewer, episode.id)

    assert get_item_ids(reviews) == get_log_ids(newest, imported, oldest)


async def test_reviews_exclude_logs_without_text(client, viewer, episode, create_episode_log):
    await create_episode_log(rating=8, is_followed=True)
    await create_episode_log(rating=8)

    assert await fetch_reviews(client, viewer, episode.id) == []


async def test_reviews_exclude_other_episodes(client, factory, viewer, create_episode_log):
    await create_episode_log(review="Good.", is_followed=True)
    await create_episode_log(review="Good.")
    other_episode = await factory.create_episode()

    assert await fetch_reviews(client, viewer, other_episode.id) == []


async def test_reviews_exclude_the_viewer(client, factory, viewer, episode):
    await factory.create_log(viewer, episode, review="Good.")

    assert await fetch_reviews(client, viewer, episode.id) == []
