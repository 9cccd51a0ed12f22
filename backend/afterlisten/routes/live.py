import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState

from afterlisten.db.database import Database
from afterlisten.db.errors import DATABASE_ERRORS
from afterlisten.errors import RateLimitedError, UnauthenticatedError
from afterlisten.routes.dependencies import DatabaseDep, read_session_claims
from afterlisten.routes.rate_limits import limit_request_rate
from afterlisten.schemas.live import PongEvent
from afterlisten.services.notification_listener import NotificationListener
from afterlisten.services.sessions import SessionClaims, require_session
from afterlisten.services.socket_registry import CloseCode, SocketRegistry, Subscription

# Counted per worker process.
MAX_SOCKETS_PER_USER = 10
HEARTBEAT_TIMEOUT_SECONDS = 75
# Sending the close frame blocks when the client has stopped reading.
CLOSE_TIMEOUT_SECONDS = 5

PONG_MESSAGE = PongEvent().model_dump_json()


@asynccontextmanager
async def provide_live_services(app: FastAPI) -> AsyncIterator[None]:
    registry = SocketRegistry()
    listener = NotificationListener(app.state.database, registry)
    app.state.socket_registry = registry
    app.state.notification_listener = listener
    try:
        yield
    finally:
        await listener.stop()


router = APIRouter(tags=["live"], lifespan=provide_live_services)


@router.websocket("/live")
async def stream_live_events(websocket: WebSocket, database: DatabaseDep) -> None:
    with suppress(WebSocketDisconnect):
        try:
            limit_request_rate(websocket)
            claims = read_session_claims(websocket)
            close_code = await serve_session(websocket, database, claims)
        except RateLimitedError:
            close_code = CloseCode.TRY_AGAIN_LATER
        except UnauthenticatedError:
            close_code = CloseCode.UNAUTHENTICATED
        await close_socket(websocket, close_code)


async def serve_session(
    websocket: WebSocket, database: Database, claims: SessionClaims
) -> CloseCode:
    registry: SocketRegistry = websocket.app.state.socket_registry
    listener: NotificationListener = websocket.app.state.notification_listener
    await listener.ensure_started()
    # Subscribing comes first, so neither a sign-out after the session check nor an event after
    # the handshake can be missed.
    with registry.open_subscription(claims) as subscription:
        try:
            await require_session(database, claims)
        except DATABASE_ERRORS:
            return CloseCode.TRY_AGAIN_LATER
        if len(registry.list_subscriptions([claims.user_id])) > MAX_SOCKETS_PER_USER:
            return CloseCode.TOO_MANY_SOCKETS
        await websocket.accept()
        return await exchange_messages(websocket, subscription)


async def exchange_messages(websocket: WebSocket, subscription: Subscription) -> CloseCode:
    receiver = asyncio.create_task(answer_heartbeats(websocket, subscription))
    sender = asyncio.create_task(send_queued_messages(websocket, subscription))
    try:
        await asyncio.wait([receiver, sender], return_when=asyncio.FIRST_COMPLETED)
        return receiver.result() if receiver.done() else sender.result()
    finally:
        receiver.cancel()
        sender.cancel()
        await asyncio.gather(receiver, sender, return_exceptions=True)


async def answer_heartbeats(websocket: WebSocket, subscription: Subscription) -> CloseCode:
    while True:
        try:
            async with asyncio.timeout(HEARTBEAT_TIMEOUT_SECONDS):
                message = await websocket.receive()
        except TimeoutError:
            return CloseCode.HEARTBEAT_TIMEOUT
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        if message.get("text") != "ping":
            return CloseCode.UNSUPPORTED_DATA
        subscription.enqueue_message(PONG_MESSAGE)


async def send_queued_messages(websocket: WebSocket, subscription: Subscription) -> CloseCode:
    while True:
        item = await subscription.dequeue_item()
        if isinstance(item, CloseCode):
            return item
        await websocket.send_text(item)


async def close_socket(websocket: WebSocket, close_code: CloseCode) -> None:
    # A refused handshake carries no close code, so the client would take it for a network error.
    if websocket.application_state is WebSocketState.CONNECTING:
        await websocket.accept()
    with suppress(TimeoutError):
        await asyncio.wait_for(websocket.close(close_code), CLOSE_TIMEOUT_SECONDS)
