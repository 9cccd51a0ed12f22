import asyncio

import pytest
from sqlalchemy import text

from afterlisten.db.database import create_owner_engine
from afterlisten.errors import DatabaseUnavailableError
from dev.databases import run_database_command
from tests.locks import start_conflicting_request

PATH_PER_POOL = ["/me", "/feed"]

# The second argument waits for up to 5 seconds until each process has exited.
TERMINATE_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = :wait_event_type
""")

# Like a server that has stopped answering, this does not end when the driver cancels it.
SLEEP_THROUGH_CANCELLATION = text("""
    DO $$ BEGIN PERFORM pg_sleep(5); EXCEPTION WHEN query_canceled THEN PERFORM pg_sleep(5); END $$
""")


@pytest.fixture
async def refuse_connections(database_url):
    await run_database_command(database_url, "ALTER DATABASE {name} ALLOW_CONNECTIONS false")
    yield
    await run_database_command(database_url, "ALTER DATABASE {name} ALLOW_CONNECTIONS true")


@pytest.mark.parametrize("path", PATH_PER_POOL)
async def test_request_during_an_outage_gets_a_retry_after_header(
    client, path, viewer, refuse_connections
):
    response = await client.get(path, headers=viewer.headers)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert response.headers["Retry-After"] == "2"


@pytest.mark.parametrize("path", PATH_PER_POOL)
async def test_closed_pooled_connection_is_replaced(client, path, viewer, owner_connection):
    await client.get(path, headers=viewer.headers)
    await owner_connection.execute(TERMINATE_CONNECTIONS, {"wait_event_type": "Client"})

    assert (await client.get(path, headers=viewer.headers)).status_code == 200


async def test_connection_lost_during_a_statement_is_a_503(
    client, viewer, owner_connection, database_url
):
    async with create_owner_engine(database_url).begin() as lock_connection:
        await lock_connection.exec_driver_sql("LOCK TABLE listen_later_items")
        request = client.get("/listen-later", headers=viewer.headers)
        request_task = await start_conflicting_request(owner_connection, request)

        await owner_connection.execute(TERMINATE_CONNECTIONS, {"wait_event_type": "Lock"})

    assert (await request_task).status_code == 503


async def test_unanswered_statement_is_reported_as_an_outage(database, monkeypatch):
    monkeypatch.setattr("afterlisten.db.database.COMMAND_TIMEOUT_SECONDS", 0.3)
    # Discards the pooled connections, which have the default timeout.
    await database.close()

    with pytest.raises(DatabaseUnavailableError):
        async with asyncio.timeout(4), database.begin_anonymous_transaction() as connection:
            await connection.execute(SLEEP_THROUGH_CANCELLATION)
