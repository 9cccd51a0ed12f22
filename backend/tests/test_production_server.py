"""Runs `python -m afterlisten`. No request here makes it call Google or Podcast Index."""

import httpx
import pytest
from pydantic import SecretStr
from websockets.asyncio.client import connect

from afterlisten.server import MAX_WEBSOCKET_MESSAGE_BYTES
from tests.dev_server import run_module, wait_for_address
from tests.sockets import wait_for_close_code

REVIEW = "A private opinion"
MESSAGE_TOO_BIG = 1009


@pytest.fixture
def environment(settings):
    values = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
    }
    return values | {"SERVER_PORT": "0", "WORKER_COUNT": "1"}


@pytest.fixture
async def save_failing_review(owner_connection, factory, viewer):
    """Saving violates a constraint, and PostgreSQL's error detail then quotes the whole row."""
    episode = await factory.create_episode()

    async def save_failing_review(client):
        body = {"listened_on": "2026-01-01", "review": REVIEW}
        return await client.put(f"/logs/{episode.id}", json=body, headers=viewer.headers)

    await owner_connection.exec_driver_sql(
        "ALTER TABLE logs ADD CONSTRAINT no_reviews CHECK (review IS NULL)"
    )
    yield save_failing_review
    await owner_connection.exec_driver_sql("ALTER TABLE logs DROP CONSTRAINT no_reviews")


async def read_exit_message(environment):
    async with run_module("afterlisten", **environment) as process:
        _, error_output = await process.communicate()
    assert process.returncode == 1
    [line] = error_output.decode().splitlines()
    return line


async def test_missing_setting_is_named_in_one_line(environment):
    message = await read_exit_message(environment | {"SESSION_SECRET": ""})

    assert message == "Invalid environment variables. SESSION_SECRET: Field required."


async def test_unreachable_database_is_explained_in_one_line(environment, tmp_path):
    database_url = f"postgresql:///afterlisten?host={tmp_path}"

    message = await read_exit_message(environment | {"DATABASE_URL": database_url})

    assert message.startswith("Cannot use the database at DATABASE_URL")


async def test_oversized_message_closes_the_socket(environment, viewer):
    async with run_module("afterlisten", **environment) as process:
        url = f"ws://{await wait_for_address(process)}/live"
        async with connect(url, additional_headers=viewer.headers, proxy=None) as websocket:
            await websocket.send("x" * (MAX_WEBSOCKET_MESSAGE_BYTES + 1))

            assert await wait_for_close_code(websocket) == MESSAGE_TOO_BIG


async def test_unexpected_exception_has_the_common_error_shape(app, save_failing_review):
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport, base_url="http://test") as client:
        response = await save_failing_review(client)

    assert response.status_code == 500
    assert response.json() == {
        "code": "internal_server_error",
        "message": "An unexpected error occurred.",
        "field": None,
    }


async def test_output_holds_no_token_key_or_review(environment, viewer, save_failing_review, capfd):
    token = viewer.headers["Authorization"].removeprefix("Bearer ")
    secrets = [value for name, value in environment.items() if name.endswith(("SECRET", "KEY"))]

    async with run_module("afterlisten", **environment) as process:
        address = await wait_for_address(process)
        async with httpx.AsyncClient(base_url=f"http://{address}", trust_env=False) as client:
            await save_failing_review(client)
            await client.get("/auth/google/callback", params={"code": token})
        async with connect(f"ws://{address}/live?token={token}", proxy=None) as websocket:
            await wait_for_close_code(websocket)
        process.terminate()
        output = (await process.stderr.read()).decode() + capfd.readouterr().out

    assert "constraint_name=no_reviews" in output
    assert [value for value in [token, REVIEW, *secrets] if value in output] == []
