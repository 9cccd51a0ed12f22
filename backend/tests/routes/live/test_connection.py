import pytest
from sqlalchemy import delete

from afterlisten.db.database import POOL_SIZE
from afterlisten.db.models.accounts import DeviceSession
from afterlisten.routes import live
from afterlisten.routes.live import MAX_SOCKETS_PER_USER
from afterlisten.services.notifications import SignOutNotification, publish_notification
from afterlisten.services.sessions import create_session, encode_session_token
from tests.live_events import publish_log_event
from tests.sockets import receive_event, wait_for_close_code


@pytest.fixture
async def second_device_headers(database, settings, viewer):
    async with database.begin_user_transaction(viewer.id) as transaction:
        claims = await create_session(transaction)
    return {"Authorization": f"Bearer {encode_session_token(claims, settings.session_secret)}"}


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
async def test_missing_or_invalid_token_closes_with_4401(open_socket, headers):
    assert await wait_for_close_code(await open_socket(headers)) == 4401


async def test_ended_session_closes_with_4401(open_socket, owner_connection, viewer):
    await owner_connection.execute(delete(DeviceSession))

    assert await wait_for_close_code(await open_socket(viewer.headers)) == 4401


async def test_sign_out_closes_the_open_socket_with_4401(open_socket, client, viewer):
    socket = await open_socket(viewer.headers)

    await client.delete("/auth/session", headers=viewer.headers)

    assert await wait_for_close_code(socket) == 4401


async def test_sign_out_keeps_the_socket_of_another_device(
    open_socket, client, owner_connection, viewer, followee, second_device_headers
):
    socket = await open_socket(second_device_headers)

    await client.delete("/auth/session", headers=viewer.headers)
    event = await publish_log_event(owner_connection, followee)

    assert await receive_event(socket) == event


async def test_sign_out_without_a_session_id_closes_every_device(
    open_socket, owner_connection, viewer, second_device_headers
):
    sockets = [await open_socket(viewer.headers), await open_socket(second_device_headers)]

    await publish_notification(owner_connection, SignOutNotification(user_id=viewer.id))

    assert [await wait_for_close_code(socket) for socket in sockets] == [4401, 4401]


async def test_ping_gets_a_pong(open_socket, viewer):
    socket = await open_socket(viewer.headers)

    await socket.send("ping")

    assert await receive_event(socket) == {"type": "pong"}


async def test_silent_socket_closes_with_4408(open_socket, viewer, monkeypatch):
    monkeypatch.setattr(live, "HEARTBEAT_TIMEOUT_SECONDS", 0.01)

    assert await wait_for_close_code(await open_socket(viewer.headers)) == 4408


@pytest.mark.parametrize("message", ["hello", b"ping"])
async def test_message_other_than_ping_closes_with_1003(open_socket, viewer, message):
    socket = await open_socket(viewer.headers)

    await socket.send(message)

    assert await wait_for_close_code(socket) == 1003


async def test_socket_over_the_limit_closes_with_4429(open_socket, viewer):
    for _ in range(MAX_SOCKETS_PER_USER):
        await open_socket(viewer.headers)

    assert await wait_for_close_code(await open_socket(viewer.headers)) == 4429


async def test_closed_socket_does_not_count_toward_the_limit(open_socket, viewer):
    sockets = [await open_socket(viewer.headers) for _ in range(MAX_SOCKETS_PER_USER)]
    await sockets[0].close()

    socket = await open_socket(viewer.headers)
    await socket.send("ping")

    assert await receive_event(socket) == {"type": "pong"}


async def test_open_sockets_hold_no_database_connection(open_socket, client, factory):
    for _ in range(POOL_SIZE):
        await open_socket((await factory.create_user()).headers)

    assert (await client.get("/health")).status_code == 200
