"""Process configuration that every entry point shares."""

import gc

import uvicorn
from fastapi import FastAPI
from starlette.types import ASGIApp

from afterlisten.logging_config import LOGGING_CONFIG
from afterlisten.settings import ServerSettings

# A client sends only "ping".
MAX_WEBSOCKET_MESSAGE_BYTES = 1024
# Longer than the 60 seconds for which most proxies reuse an idle connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
# With uvicorn's 5 seconds, an overloaded host kills each new worker before it has started.
WORKER_HEALTH_TIMEOUT_SECONDS = 30
# Small collections of the two young generations, and rare ones of the old, which holds the sockets.
GC_THRESHOLDS = (20_000, 1, 100)


def tune_garbage_collector() -> None:
    """Call once per worker, after start-up. A full collection delays every socket's events."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(*GC_THRESHOLDS)


def prepare_worker(app: FastAPI) -> None:
    # FastAPI builds its routes on first use, which would block the event loop in a request.
    app.openapi()
    tune_garbage_collector()


def run_server(app: ASGIApp | str, settings: ServerSettings) -> None:
    """Serve `app`. Several workers need it as the import path of a factory, "module:function"."""
    uvicorn.run(
        app,
        factory=isinstance(app, str),
        host=settings.server_host,
        port=settings.server_port,
        workers=settings.worker_count,
        forwarded_allow_ips=settings.trusted_proxies,
        timeout_graceful_shutdown=settings.shutdown_timeout_seconds,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_TIMEOUT_SECONDS,
        log_config=LOGGING_CONFIG,
        # The URL of Google's callback carries an authorization code.
        access_log=False,
        server_header=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # Compression doubles the memory of a socket, and events are too short to benefit.
        ws_per_message_deflate=False,
    )
