from datetime import UTC, datetime

import pytest

from afterlisten.db.models.social import Like
from tests.pagination import fetch_all_items


async def fetch_has_unread(client, user):
    return (await client.get("/activity/status", headers=user.headers)).json()["has_unread"]


async def mark_read(client, user, until):
    response = await client.post("/activity/read", json={"until": until}, headers=user.headers)
    response.raise_for_status()


async def test_follows_and_likes_are_listed_newest_first(client, factory, viewer):
    actor = await factory.create_user(handle="actor")
    log = await factory.create_log(viewer, review="Superb")
    await client.post(f"/follows/{viewer.id}", headers=actor.headers)
    await client.post(f"/likes/{log.id}", headers=actor.headers)

    like, follow = await fetch_all_items(client, "/activity", viewer)

    assert (like["kind"], like["episode"]["id"]) == ("like", log.episode_id)
    assert (follow["kind"], follow["episode"]) == ("follow", None)
    assert like["actor"]["handle"] == follow["actor"]["handle"] == "actor"


async def test_activity_of_other_users_is_not_listed(client, factory, viewer):
    user = await factory.create_user()
    log = await factory.create_log(user, review="Superb")
    await factory.create_follow(viewer, user)
    await factory.insert_row(Like, log_id=log.id, user_id=viewer.id)

    assert await fetch_all_items(client, "/activity", viewer) == []


@pytest.mark.parametrize("path_template", ["/follows/{log.user_id}", "/likes/{log.id}"])
async def test_undone_action_leaves_no_entry(client, factory, viewer, path_template):
    actor = await factory.create_user()
    path = path_template.format(log=await factory.create_log(viewer, review="Superb"))
    (await client.post(path, headers=actor.headers)).raise_for_status()

    await client.delete(path, headers=actor.headers)

    assert await fetch_all_items(client, "/activity", viewer) == []
    assert not await fetch_has_unread(client, viewer)


async def test_marking_the_newest_entry_clears_the_unread_status(client, factory, viewer):
    await factory.create_follow(await factory.create_user(), viewer)
    [entry] = await fetch_all_items(client, "/activity", viewer)

    await mark_read(client, viewer, entry["created_at"])

    assert not await fetch_has_unread(client, viewer)


async def test_entry_newer_than_the_marker_stays_unread(client, factory, viewer):
    follow = await factory.create_follow(await factory.create_user(), viewer)
    await factory.create_follow(await factory.create_user(), viewer)

    await mark_read(client, viewer, follow.created_at.isoformat())

    entries = await fetch_all_items(client, "/activity", viewer)
    assert [entry["is_unread"] for entry in entries] == [True, False]
    assert await fetch_has_unread(client, viewer)


async def test_marker_never_moves_backwards(client, factory, viewer):
    follow = await factory.create_follow(await factory.create_user(), viewer)
    await mark_read(client, viewer, follow.created_at.isoformat())

    await mark_read(client, viewer, "0001-01-01T00:00:00+14:00")

    assert not await fetch_has_unread(client, viewer)


async def test_future_marker_does_not_cover_later_entries(client, factory, viewer):
    await mark_read(client, viewer, "9999-12-31T23:59:59-12:00")

    await factory.create_follow(await factory.create_user(), viewer)

    assert await fetch_has_unread(client, viewer)


async def test_marker_without_a_time_zone_is_refused(client, viewer):
    body = {"until": "2026-01-01T00:00:00"}

    response = await client.post("/activity/read", json=body, headers=viewer.headers)

    assert (response.status_code, response.json()["field"]) == (422, "until")


async def test_pages_list_entries_with_equal_timestamps_once(client, factory, viewer):
    actor, created_at = await factory.create_user(), datetime(2026, 1, 1, tzinfo=UTC)
    await factory.create_follow(actor, viewer, created_at=created_at)
    for _ in range(32):
        log = await factory.create_log(viewer, review="Superb")
        await factory.insert_row(Like, log_id=log.id, user_id=actor.id, created_at=created_at)
        await factory.create_follow(await factory.create_user(), viewer, created_at=created_at)

    entry_ids = [entry["id"] for entry in await fetch_all_items(client, "/activity", viewer)]

    assert len(entry_ids) == len(set(entry_ids)) == 65


async def test_malformed_cursor_is_refused(client, viewer):
    response = await client.get("/activity?cursor=W10=", headers=viewer.headers)

    assert (response.status_code, response.json()["field"]) == (422, "cursor")
