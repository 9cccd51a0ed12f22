"""The open /live sockets of one worker process, and the messages waiting to be sent to each."""

import asyncio
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from enum import IntEnum
from uuid import UUID

from afterlisten.schemas.live import LiveEvent, ResyncEvent
from afterlisten.services.sessions import SessionClaims

MAX_QUEUED_MESSAGES = 100
RESYNC_MESSAGE = ResyncEvent().model_dump_json()


class CloseCode(IntEnum):
    UNSUPPORTED_DATA = 1003
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401
    HEARTBEAT_TIMEOUT = 4408
    TOO_MANY_SOCKETS = 4429


class Subscription:
    """The outgoing queue of one socket. Enqueueing never blocks, even for a slow client."""

    def __init__(self, session_id: UUID) -> None:
        self.session_id = session_id
        self._queue: asyncio.Queue[str | CloseCode] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        self._is_closed = False

    def enqueue_message(self, message: str) -> None:
        if self._is_closed:
            return
        if self._queue.full():
            self._replace_queued_items(RESYNC_MESSAGE)
        self._queue.put_nowait(message)

    def close(self, close_code: CloseCode) -> None:
        self._is_closed = True
        self._replace_queued_items(close_code)

    async def dequeue_item(self) -> str | CloseCode:
        """Wait for the next message to send, or for the code to close the socket with."""
        return await self._queue.get()

    def _replace_queued_items(self, item: str | CloseCode) -> None:
        while not self._queue.empty():
            self._queue.get_nowait()
        self._queue.put_nowait(item)


class SocketRegistry:
    def __init__(self) -> None:
        self._subscriptions_by_user_id: dict[UUID, list[Subscription]] = {}

    @contextmanager
    def open_subscription(self, claims: SessionClaims) -> Iterator[Subscription]:
        subscription = Subscription(claims.session_id)
        user_subscriptions = self._subscriptions_by_user_id.setdefault(claims.user_id, [])
        user_subscriptions.append(subscription)
        try:
            yield subscription
        finally:
            user_subscriptions.remove(subscription)
            if not user_subscriptions:
                del self._subscriptions_by_user_id[claims.user_id]

    def list_user_ids(self) -> list[UUID]:
        return list(self._subscriptions_by_user_id)

    def list_subscriptions(self, user_ids: Iterable[UUID]) -> list[Subscription]:
        return [
            subscription
            for user_id in user_ids
            for subscription in self._subscriptions_by_user_id.get(user_id, ())
        ]

    def enqueue_event(self, user_ids: Iterable[UUID], event: LiveEvent) -> None:
        message = event.model_dump_json()
        for subscription in self.list_subscriptions(user_ids):
            subscription.enqueue_message(message)
