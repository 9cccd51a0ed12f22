import signal
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import make_url, text

from tests.dev_server import run_dev_server, wait_for_address

SELECT_CONNECTED_DATABASE = text(
    "SELECT datname FROM pg_stat_activity WHERE application_name = :application_name"
)
SELECT_DATABASE_NAMES = text("SELECT datname FROM pg_database")


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGTERM])
async def test_signal_drops_the_temporary_database(database_url, owner_connection, stop_signal):
    parameters = {"application_name": uuid4().hex}
    url = make_url(database_url).update_query_dict(parameters).render_as_string(hide_password=False)

    async with run_dev_server("--temporary-database", DATABASE_URL=url) as process:
        async with httpx.AsyncClient(trust_env=False) as client:
            await client.get(f"http://{await wait_for_address(process)}/health")
        database_name = await owner_connection.scalar(SELECT_CONNECTED_DATABASE, parameters)
        process.send_signal(stop_signal)
        await process.wait()

    assert database_name.startswith("afterlisten_temporary_")
    assert database_name not in (await owner_connection.scalars(SELECT_DATABASE_NAMES)).all()


async def test_repeated_sigint_stops_the_server_without_a_traceback(database_url):
    async with run_dev_server(DATABASE_URL=database_url) as process:
        await wait_for_address(process)
        process.send_signal(signal.SIGINT)
        await process.stderr.readuntil(b"Shutting down")
        process.send_signal(signal.SIGINT)
        _, error_output = await process.communicate()

    assert "Traceback" not in error_output.decode()


async def test_unreachable_postgresql_is_explained_in_one_line(tmp_path):
    async with run_dev_server(DATABASE_URL=f"postgresql:///afterlisten?host={tmp_path}") as process:
        _, error_output = await process.communicate()

    [line] = error_output.decode().splitlines()
    assert "set DATABASE_URL" in line
    assert process.returncode == 1
