"""Receives the notifications of all workers and routes them to this worker's sockets."""

import asyncio
import logging
import random
from uuid import UUID

import asyncpg
from pydantic import TypeAdapter, ValidationError

from afterlisten.db.database import Database
from afterlisten.logging_config import describe_error
from afterlisten.schemas.live import ResyncEvent
from afterlisten.services.notifications import (
    CHANNEL,
    FollowersNotification,
    Notification,
    SignOutNotification,
    UserNotification,
)
from afterlisten.services.socket_registry import CloseCode, SocketRegistry

logger = logging.getLogger(__name__)

DATABASE_TIMEOUT_SECONDS = 5
# A connection that a firewall dropped reports no error until it is used.
KEEPALIVE_INTERVAL_SECONDS = 15
MIN_RECONNECT_DELAY_SECONDS = 0.1
MAX_RECONNECT_DELAY_SECONDS = 5
MAX_QUEUED_NOTIFICATIONS = 2000

NOTIFICATION: TypeAdapter[Notification] = TypeAdapter(Notification)

# Driver SQL for the LISTEN connection, so that delivery never waits for a pooled connection.
SELECT_CONNECTED_FOLLOWER_IDS = """
    SELECT follower_id FROM follows WHERE followee_id = $1 AND follower_id = ANY($2::uuid[])
"""
SELECT_ENDED_SESSION_IDS = """
    SELECT session_id FROM unnest($1::uuid[]) AS session_id
    WHERE authenticate_session(session_id) = 'invalid'
"""


async def fetch_ids(connection: asyncpg.Connection, query: str, *arguments: object) -> list[UUID]:
    rows = await connection.fetch(query, *arguments, timeout=DATABASE_TIMEOUT_SECONDS)
    return [row[0] for row in rows]


async def listen_to_channel(connection: asyncpg.Connection) -> asyncio.Queue[str | None]:
    """Return a queue of the channel's payloads, in commit order. None marks a closed connection."""
    payloads: asyncio.Queue[str | None] = asyncio.Queue()

    def enqueue_payload(_connection: object, _pid: int, _channel: str, payload: str) -> None:
        if payloads.qsize() < MAX_QUEUED_NOTIFICATIONS:
            payloads.put_nowait(payload)
        else:
            # Reconnecting replaces the backlog with one resync event.
            connection.terminate()

    connection.add_termination_listener(lambda _connection: payloads.put_nowait(None))
    await connection.add_listener(CHANNEL, enqueue_payload)
    return payloads


async def receive_payload(
    connection: asyncpg.Connection, payloads: asyncio.Queue[str | None]
) -> str | None:
    while True:
        try:
            async with asyncio.timeout(KEEPALIVE_INTERVAL_SECONDS):
                return await payloads.get()
        except TimeoutError:
            await connection.execute("SELECT 1", timeout=DATABASE_TIMEOUT_SECONDS)


class NotificationListener:
    def __init__(self, database: Database, registry: SocketRegistry) -> None:
        self._database = database
        self._registry = registry
        self._task: asyncio.Task[None] | None = None
        self._first_attempt_finished = asyncio.Event()
        self._reconnect_delay = MIN_RECONNECT_DELAY_SECONDS

    async def ensure_started(self) -> None:
        """Start on the first call, so that a worker without sockets needs no LISTEN connection."""
        if self._task is None:
            self._task = asyncio.create_task(self._listen_forever())
        await self._first_attempt_finished.wait()

    async def stop(self) -> None:
        if self._task is not None:
            self._task.cancel()
            await asyncio.wait([self._task])

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                # Any uncaught error would end live events on this worker until its restart.
                logger.warning(
                    "LISTEN %s failed and will reconnect: %s", CHANNEL, describe_error(error)
                )
            self._first_attempt_finished.set()
            await asyncio.sleep(self._reconnect_delay * random.uniform(0.5, 1))
            self._reconnect_delay = min(self._reconnect_delay * 2, MAX_RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        async with asyncio.timeout(DATABASE_TIMEOUT_SECONDS):
            connection = await self._database.open_driver_connection()
        try:
            async with asyncio.timeout(DATABASE_TIMEOUT_SECONDS):
                payloads = await listen_to_channel(connection)
            await self._resync_sockets(connection)
            self._first_attempt_finished.set()
            self._reconnect_delay = MIN_RECONNECT_DELAY_SECONDS
            while (payload := await receive_payload(connection, payloads)) is not None:
                await self._dispatch_payload(connection, payload)
            raise ConnectionError("The connection was closed.")
        finally:
            connection.terminate()

    async def _resync_sockets(self, connection: asyncpg.Connection) -> None:
        """Compensate for the sign-outs and events that were published while disconnected."""
        subscriptions = self._registry.list_subscriptions(self._registry.list_user_ids())
        session_ids = [subscription.session_id for subscription in subscriptions]
        ended_session_ids = set(await fetch_ids(connection, SELECT_ENDED_SESSION_IDS, session_ids))
        for subscription in subscriptions:
            if subscription.session_id in ended_session_ids:
                subscription.close(CloseCode.UNAUTHENTICATED)
        self._registry.enqueue_event(self._registry.list_user_ids(), ResyncEvent())

    async def _dispatch_payload(self, connection: asyncpg.Connection, payload: str) -> None:
        try:
            notification = NOTIFICATION.validate_json(payload)
        except ValidationError:
            # During a deployment, a newer worker can publish a kind that this one does not know.
            logger.warning("Skipped a payload on %s that is not a Notification.", CHANNEL)
            return
        match notification:
            case FollowersNotification(followee_id=followee_id, event=event):
                user_ids = self._registry.list_user_ids()
                follower_ids = await fetch_ids(
                    connection, SELECT_CONNECTED_FOLLOWER_IDS, followee_id, user_ids
                )
                self._registry.enqueue_event(follower_ids, event)
            case UserNotification(user_ids=user_ids, event=event):
                self._registry.enqueue_event(user_ids, event)
            case SignOutNotification(user_id=user_id, session_id=session_id):
                for subscription in self._registry.list_subscriptions([user_id]):
                    if session_id is None or session_id == subscription.session_id:
                        subscription.close(CloseCode.UNAUTHENTICATED)
