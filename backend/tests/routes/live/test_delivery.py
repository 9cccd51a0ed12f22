from afterlisten.schemas.live import ActivityEvent
from afterlisten.services.notifications import NOTIFY, UserNotification, publish_notification
from tests.dev_server import run_dev_server, wait_for_address
from tests.live_events import publish_log_event, receive_pending_events
from tests.sockets import receive_event

# More than the kernel's buffers, the transport's buffer and a socket's queue hold together.
OVERFLOW_EVENT_COUNT = 1900


async def test_log_event_reaches_each_socket_of_a_follower(
    open_socket, owner_connection, viewer, followee
):
    sockets = [await open_socket(viewer.headers) for _ in range(2)]

    event = await publish_log_event(owner_connection, followee)

    assert [await receive_event(socket) for socket in sockets] == [event, event]


async def test_log_event_skips_a_non_follower(open_socket, owner_connection, viewer, followee):
    socket = await open_socket(followee.headers)

    await publish_log_event(owner_connection, viewer)

    assert await receive_pending_events(owner_connection, socket, followee) == []


async def test_user_event_reaches_only_that_user(open_socket, owner_connection, viewer, followee):
    viewer_socket = await open_socket(viewer.headers)
    followee_socket = await open_socket(followee.headers)

    notification = UserNotification(user_ids=[followee.id], event=ActivityEvent())
    await publish_notification(owner_connection, notification)

    assert await receive_event(followee_socket) == {"type": "activity.changed"}
    assert await receive_pending_events(owner_connection, viewer_socket, viewer) == []


async def test_followers_of_a_deleted_account_receive_a_resync_event(
    open_socket, client, viewer, followee
):
    socket = await open_socket(viewer.headers)

    await client.delete("/me", headers=followee.headers)

    assert await receive_event(socket) == {"type": "resync"}


async def test_event_is_sent_only_after_commit(
    open_socket, database, owner_connection, viewer, followee
):
    socket = await open_socket(viewer.headers)

    async with database.begin_anonymous_transaction() as connection:
        event = await publish_log_event(connection, followee)
        assert await receive_pending_events(owner_connection, socket, viewer) == []

    assert await receive_event(socket) == event


async def test_rolled_back_event_is_not_sent(
    open_socket, database, owner_connection, viewer, followee
):
    socket = await open_socket(viewer.headers)

    async with database.begin_anonymous_transaction() as connection:
        await publish_log_event(connection, followee)
        await connection.rollback()

    assert await receive_pending_events(owner_connection, socket, viewer) == []


async def test_follow_takes_effect_on_an_open_socket(
    open_socket, client, factory, owner_connection, viewer
):
    author, socket = await factory.create_user(), await open_socket(viewer.headers)

    await client.post(f"/follows/{author.id}", headers=viewer.headers)
    event = await publish_log_event(owner_connection, author)

    assert await receive_event(socket) == event


async def test_unfollow_takes_effect_on_an_open_socket(
    open_socket, client, owner_connection, viewer, followee
):
    socket = await open_socket(viewer.headers)

    await client.delete(f"/follows/{followee.id}", headers=viewer.headers)
    await publish_log_event(owner_connection, followee)

    assert await receive_pending_events(owner_connection, socket, viewer) == []


async def test_unknown_notification_is_skipped(open_socket, owner_connection, viewer, followee):
    socket = await open_socket(viewer.headers)

    await owner_connection.execute(NOTIFY, {"payload": '{"kind": "unknown"}'})
    event = await publish_log_event(owner_connection, followee)

    assert await receive_event(socket) == event


async def test_client_that_stops_reading_gets_a_resync_and_delays_no_other_socket(
    open_socket, database, viewer, followee
):
    slow_socket, socket = await open_socket(viewer.headers), await open_socket(viewer.headers)
    slow_socket.transport.pause_reading()

    async with database.begin_anonymous_transaction() as connection:
        events = [
            await publish_log_event(connection, followee) for _ in range(OVERFLOW_EVENT_COUNT)
        ]

    assert [await receive_event(socket) for _ in events] == events
    slow_socket.transport.resume_reading()
    slow_socket_events = []
    while slow_socket_events[-1:] != events[-1:]:
        slow_socket_events.append(await receive_event(slow_socket))
    assert {"type": "resync"} in slow_socket_events


async def test_event_reaches_sockets_of_two_server_processes(
    open_socket, settings, owner_connection, viewer, followee
):
    async with run_dev_server(
        DATABASE_URL=settings.database_url,
        SESSION_SECRET=settings.session_secret.get_secret_value(),
    ) as process:
        local_socket = await open_socket(viewer.headers)
        remote_socket = await open_socket(viewer.headers, await wait_for_address(process))

        event = await publish_log_event(owner_connection, followee)

        assert await receive_event(local_socket) == event
        assert await receive_event(remote_socket) == event
