import logging
from contextlib import AsyncExitStack

import pytest
from websockets.asyncio.client import connect

from tests.sockets import serve_app


@pytest.fixture(autouse=True)
def fail_on_logged_error(caplog):
    """uvicorn logs an exception of a WebSocket route instead of raising it."""
    yield
    records = caplog.get_records("call") + caplog.records
    assert [record.getMessage() for record in records if record.levelno >= logging.ERROR] == []


@pytest.fixture
async def open_socket(app):
    async with serve_app(app, lifespan="off") as app_address, AsyncExitStack() as stack:

        async def open_socket(headers, address=app_address):
            return await stack.enter_async_context(
                connect(f"ws://{address}/live", additional_headers=headers, proxy=None)
            )

        yield open_socket


@pytest.fixture
async def followee(factory, viewer):
    followee = await factory.create_user()
    await factory.create_follow(viewer, followee)
    return followee
