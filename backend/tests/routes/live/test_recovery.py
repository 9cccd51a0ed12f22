from contextlib import asynccontextmanager

import pytest
from sqlalchemy import text

from afterlisten.services import notification_listener
from dev.databases import run_database_command
from tests.live_events import publish_log_event
from tests.sockets import receive_event, wait_for_close_code

TERMINATE_OTHER_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = session_user AND pid <> pg_backend_pid()
""")
RESYNC_EVENT = {"type": "resync"}


@pytest.fixture
def refuse_new_connections(database_url):
    @asynccontextmanager
    async def refuse_new_connections():
        await run_database_command(database_url, "ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        try:
            yield
        finally:
            await run_database_command(database_url, "ALTER DATABASE {name} ALLOW_CONNECTIONS true")

    return refuse_new_connections


async def test_database_outage_is_followed_by_a_resync_and_new_events(
    open_socket, refuse_new_connections, owner_connection, viewer, followee
):
    socket = await open_socket(viewer.headers)

    async with refuse_new_connections():
        await owner_connection.execute(TERMINATE_OTHER_CONNECTIONS)

    assert await receive_event(socket) == RESYNC_EVENT
    event = await publish_log_event(owner_connection, followee)
    assert await receive_event(socket) == event


async def test_session_that_ended_during_an_outage_closes_with_4401(
    open_socket, refuse_new_connections, owner_connection, viewer
):
    socket = await open_socket(viewer.headers)

    async with refuse_new_connections():
        await owner_connection.execute(TERMINATE_OTHER_CONNECTIONS)
        await owner_connection.execute(text("DELETE FROM device_sessions"))

    assert await wait_for_close_code(socket) == 4401


async def test_socket_opened_during_an_outage_closes_with_1013(
    open_socket, refuse_new_connections, viewer
):
    async with refuse_new_connections():
        assert await wait_for_close_code(await open_socket(viewer.headers)) == 1013


async def test_socket_opened_while_listen_is_down_gets_a_resync(
    open_socket, refuse_new_connections, client, viewer
):
    # This request leaves a connection in the pool, so only the LISTEN connection is refused.
    await client.get("/health")

    async with refuse_new_connections():
        socket = await open_socket(viewer.headers)

    assert await receive_event(socket) == RESYNC_EVENT


async def test_notification_backlog_is_replaced_by_a_resync(
    open_socket, database, viewer, followee, monkeypatch
):
    monkeypatch.setattr(notification_listener, "MAX_QUEUED_NOTIFICATIONS", 2)
    socket = await open_socket(viewer.headers)

    async with database.begin_anonymous_transaction() as connection:
        for _ in range(10):
            await publish_log_event(connection, followee)

    assert await receive_event(socket) == RESYNC_EVENT
