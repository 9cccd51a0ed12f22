"""Serves an app on a loopback port and reads its WebSocket messages."""

import asyncio
import json
import socket
from contextlib import asynccontextmanager

import uvicorn

TIMEOUT_SECONDS = 10
# A small kernel buffer lets a test fill it with a few hundred messages.
SOCKET_BUFFER_BYTES = 4096


@asynccontextmanager
async def serve_app(app, lifespan):
    """Yield the host and port. Connections made during start-up wait in the listen backlog."""
    config = uvicorn.Config(app, lifespan=lifespan, log_config=None, ws_per_message_deflate=False)
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        listening_socket.setsockopt(socket.SOL_SOCKET, socket.SO_SNDBUF, SOCKET_BUFFER_BYTES)
        server_task = asyncio.create_task(server.serve([listening_socket]))
        try:
            yield f"127.0.0.1:{listening_socket.getsockname()[1]}"
        finally:
            server.should_exit = True
            await server_task


async def receive_event(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code
