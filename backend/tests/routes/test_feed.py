from datetime import UTC, date, datetime

import pytest
from sqlalchemy import update

from afterlisten.db.models.accounts import Account
from afterlisten.db.models.social import Like
from afterlisten.schemas.common import Page
from afterlisten.schemas.log_entries import LogEntry
from afterlisten.services.feed import PAGE_SIZE, SAMPLED_FOLLOWEE_COUNT
from tests.log_api import delete_log, fetch_json, get_item_ids, get_log_ids, save_log
from tests.pagination import fetch_all_items


@pytest.fixture
async def followee(factory, viewer):
    followee = await factory.create_user(handle="followee")
    await factory.create_follow(viewer, followee)
    return followee


async def fetch_feed_ids(client, user):
    return get_item_ids(await fetch_all_items(client, "/feed", user))


async def create_logs_by_new_followees(factory, viewer, followee_count, **values):
    episode = await factory.create_episode()
    logs = []
    for _ in range(followee_count):
        followee = await factory.create_user()
        await factory.create_follow(viewer, followee)
        logs.append(await factory.create_log(followee, episode, **values))
    return logs


async def test_feed_is_sorted_by_posted_at(client, factory, viewer, followee):
    newer = await factory.create_log(followee, listened_on=date(2020, 1, 1))
    older = await factory.create_log(followee, posted_at=datetime(2025, 1, 1, tzinfo=UTC))

    assert await fetch_feed_ids(client, viewer) == get_log_ids(newer, older)


async def test_feed_of_more_followees_than_the_sample_is_complete(client, factory, viewer):
    logs = await create_logs_by_new_followees(factory, viewer, SAMPLED_FOLLOWEE_COUNT + PAGE_SIZE)

    assert await fetch_feed_ids(client, viewer) == get_log_ids(*reversed(logs))


async def test_feed_continues_after_a_page_of_distinct_followees(client, factory, viewer):
    logs = await create_logs_by_new_followees(factory, viewer, PAGE_SIZE + 1)

    assert await fetch_feed_ids(client, viewer) == get_log_ids(*reversed(logs))


async def test_newer_logs_of_suspended_followees_displace_no_entry(
    client, factory, owner_connection, viewer, followee
):
    log = await factory.create_log(followee)
    await create_logs_by_new_followees(factory, viewer, PAGE_SIZE + 1)
    await owner_connection.execute(
        update(Account)
        .where(Account.id.not_in([viewer.id, followee.id]))
        .values(suspended_at=datetime.now(UTC))
    )

    assert await fetch_feed_ids(client, viewer) == get_log_ids(log)


async def test_feed_lists_only_followed_users(client, factory, viewer, followee):
    follower = await factory.create_user()
    await factory.create_follow(follower, viewer)
    await factory.create_log(follower)
    await factory.create_log(viewer)
    log = await factory.create_log(followee)

    assert await fetch_feed_ids(client, viewer) == get_log_ids(log)


async def test_entry_names_its_author_episode_and_podcast(client, factory, viewer, followee):
    podcast = await factory.create_podcast(title="Night Shift")
    await factory.create_log(followee, await factory.create_episode(podcast, title="Pilot"))

    [entry] = await fetch_all_items(client, "/feed", viewer)

    assert entry["user"]["handle"] == "followee"
    assert entry["episode"]["title"] == "Pilot"
    assert entry["episode"]["podcast_title"] == "Night Shift"


async def test_entry_carries_the_viewer_log_of_its_episode(client, factory, viewer, followee):
    episode = await factory.create_episode()
    await factory.create_log(followee, episode, rating=3)
    await factory.create_log(viewer, episode, rating=9)

    [entry] = await fetch_all_items(client, "/feed", viewer)

    assert (entry["rating"], entry["episode"]["viewer_log"]["rating"]) == (3, 9)


async def test_entry_counts_its_likes(client, factory, viewer, followee):
    log = await factory.create_log(followee, review="Good.")
    for user in [viewer, await factory.create_user()]:
        await factory.insert_row(Like, log_id=log.id, user_id=user.id)

    [entry] = await fetch_all_items(client, "/feed", viewer)

    assert (entry["like_count"], entry["is_liked"]) == (2, True)


async def test_edit_does_not_move_an_entry(client, factory, viewer, followee):
    older, newer = await factory.create_log(followee), await factory.create_log(followee)

    await save_log(client, followee, older.episode_id, rating=9)

    assert await fetch_feed_ids(client, viewer) == get_log_ids(newer, older)


async def test_deleted_log_is_not_listed(client, factory, viewer, followee):
    log = await factory.create_log(followee)

    await delete_log(client, followee, log.episode_id)

    assert await fetch_feed_ids(client, viewer) == []


async def test_imported_log_is_not_listed(client, factory, viewer, followee):
    await factory.create_log(followee, posted_at=None)

    assert await fetch_feed_ids(client, viewer) == []


async def test_imported_log_is_listed_first_once_rated(client, factory, viewer, followee):
    imported = await factory.create_log(followee, posted_at=None)
    posted = await factory.create_log(followee)

    await save_log(client, followee, imported.episode_id, rating=8)

    assert await fetch_feed_ids(client, viewer) == get_log_ids(imported, posted)


async def test_feed_merges_more_followees_than_a_page_holds(client, factory, viewer):
    followees = [await factory.create_user() for _ in range(25)]
    for followee in followees:
        await factory.create_follow(viewer, followee)
    logs = [await factory.create_log(followee) for followee in followees * 2]

    assert await fetch_feed_ids(client, viewer) == get_log_ids(*reversed(logs))


async def test_single_entry_equals_the_listed_entry(client, factory, viewer, followee):
    log = await factory.create_log(followee, rating=8)

    entry = await fetch_json(client, f"/feed/{log.id}", viewer)

    assert [entry] == await fetch_all_items(client, "/feed", viewer)


async def test_single_entry_of_an_unfollowed_user_is_not_found(client, factory, viewer, followee):
    log = await factory.create_log(await factory.create_user())

    response = await client.get(f"/feed/{log.id}", headers=viewer.headers)

    assert response.status_code == 404


async def test_single_entry_of_an_imported_log_is_not_found(client, factory, viewer, followee):
    log = await factory.create_log(followee, posted_at=None)

    response = await client.get(f"/feed/{log.id}", headers=viewer.headers)

    assert response.status_code == 404


@pytest.mark.parametrize("microsecond", [0, 120_000, 123_456])
async def test_feed_equals_the_serialization_of_its_response_model(
    client, factory, viewer, followee, microsecond
):
    timestamp = datetime(2026, 6, 1, microsecond=microsecond, tzinfo=UTC)
    episode = await factory.create_episode(published_at=timestamp)
    review = 'A "quote", a \\ and\n日本語 🎧'
    await factory.create_log(followee, episode, rating=8, review=review, posted_at=timestamp)
    await factory.create_log(viewer, episode, posted_at=None)

    page = await fetch_json(client, "/feed", viewer)

    assert page["items"][0]["review"] == review
    assert page == Page[LogEntry].model_validate(page).model_dump(mode="json")
