import pytest

from afterlisten.db.models.social import Like
from afterlisten.services import moderation
from tests.live_events import publish_log_event, receive_pending_events
from tests.sockets import wait_for_close_code


async def receive_event_types(connection, socket, user):
    return [event["type"] for event in await receive_pending_events(connection, socket, user)]


@pytest.mark.parametrize("path_template", ["/follows/{log.user_id}", "/likes/{log.id}"])
@pytest.mark.parametrize(
    ("methods", "expected_count"),
    [(["POST", "POST"], 1), (["POST", "DELETE"], 2), (["DELETE"], 0)],
)
async def test_each_activity_change_sends_one_event(
    open_socket, client, owner_connection, factory, viewer, path_template, methods, expected_count
):
    actor, socket = await factory.create_user(), await open_socket(viewer.headers)
    path = path_template.format(log=await factory.create_log(viewer, review="Superb"))

    for method in methods:
        await client.request(method, path, headers=actor.headers)

    event_types = await receive_event_types(owner_connection, socket, viewer)
    assert event_types == ["activity.changed"] * expected_count


@pytest.mark.parametrize(
    ("method", "body", "expected_types"),
    [
        ("DELETE", None, ["activity.changed"]),
        ("PUT", {"listened_on": "2026-06-01", "review": None}, ["activity.changed"]),
        ("PUT", {"listened_on": "2026-06-01", "review": "Edited"}, []),
    ],
)
async def test_only_the_removal_of_a_liked_review_notifies_its_author(
    open_socket, client, owner_connection, factory, viewer, method, body, expected_types
):
    log = await factory.create_log(viewer, review="Superb")
    await factory.insert_row(Like, log_id=log.id, user_id=(await factory.create_user()).id)
    socket = await open_socket(viewer.headers)

    await client.request(method, f"/logs/{log.episode_id}", json=body, headers=viewer.headers)

    assert await receive_event_types(owner_connection, socket, viewer) == expected_types


async def test_block_and_unblock_resync_both_users(
    open_socket, client, owner_connection, viewer, followee
):
    sockets = [(await open_socket(user.headers), user) for user in (viewer, followee)]

    await client.post(f"/blocks/{followee.id}", headers=viewer.headers)
    await client.delete(f"/blocks/{followee.id}", headers=viewer.headers)

    for socket, user in sockets:
        assert await receive_event_types(owner_connection, socket, user) == ["resync", "resync"]


async def test_blocked_follower_gets_no_further_log_events(
    open_socket, client, owner_connection, viewer, followee
):
    socket = await open_socket(viewer.headers)
    await client.post(f"/blocks/{viewer.id}", headers=followee.headers)

    await publish_log_event(owner_connection, followee)

    assert await receive_event_types(owner_connection, socket, viewer) == ["resync"]


async def test_review_removal_updates_the_feeds_of_followers(
    open_socket, owner_connection, factory, viewer, followee
):
    log = await factory.create_log(followee, review="Buy coins")
    socket = await open_socket(viewer.headers)

    await moderation.remove_review(owner_connection, log.id)

    assert await receive_event_types(owner_connection, socket, viewer) == ["log.updated"]


async def test_suspension_closes_the_socket(open_socket, owner_connection, viewer):
    socket = await open_socket(viewer.headers)

    await moderation.set_suspension(owner_connection, viewer.id, is_suspended=True)

    assert await wait_for_close_code(socket) == 4401


async def test_account_deletion_closes_the_socket(open_socket, client, viewer):
    socket = await open_socket(viewer.headers)

    await client.delete("/me", headers=viewer.headers)

    assert await wait_for_close_code(socket) == 4401
