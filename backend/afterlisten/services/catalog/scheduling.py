"""Coalescing and background execution of catalog requests within one worker."""

import asyncio
import logging
import typing
from collections.abc import AsyncIterator, Callable, Coroutine, Hashable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from functools import partial
from typing import TypeVar, TypeVarTuple
from uuid import UUID

from cachetools import TTLCache

from afterlisten.errors import ApiError, CatalogUnavailableError

logger = logging.getLogger(__name__)

ResultT = TypeVar("ResultT")
ArgumentTs = TypeVarTuple("ArgumentTs")
# The function in a task's key determines its result type, which a dict's type cannot express.
KeyedTask = asyncio.Task[typing.Any]  # noqa: TID251

UNREPORTED_TASK_TTL_SECONDS = 30
MAX_UNREPORTED_TASK_COUNT = 10_000


@dataclass(frozen=True)
class RefreshStatus:
    is_refreshing: bool = False
    catalog_unavailable: bool = False


FRESH = RefreshStatus()


@asynccontextmanager
async def enforce_deadline(deadline_seconds: float | None) -> AsyncIterator[None]:
    """Raise CatalogUnavailableError after `deadline_seconds`. Coalesced tasks keep running."""
    try:
        async with asyncio.timeout(deadline_seconds):
            yield
    except TimeoutError:
        message = f"Podcast Index did not answer within {deadline_seconds} seconds."
        raise CatalogUnavailableError(message) from None


class TaskCoalescer:
    """Runs concurrent calls of one function with equal arguments as a single task."""

    def __init__(self, refresh_wait_seconds: float) -> None:
        self._refresh_wait_seconds = refresh_wait_seconds
        self._running_tasks: dict[Hashable, KeyedTask] = {}
        self._unreported_tasks: TTLCache[Hashable, asyncio.Task[object]] = TTLCache(
            MAX_UNREPORTED_TASK_COUNT, UNREPORTED_TASK_TTL_SECONDS
        )

    async def run_task(
        self,
        function: Callable[[*ArgumentTs], Coroutine[None, None, ResultT]],
        *arguments: *ArgumentTs,
    ) -> ResultT:
        # A cancelled caller must not cancel the task for the other callers.
        return await asyncio.shield(self._start_task(function, *arguments))

    async def run_refresh(
        self,
        viewer_id: UUID,
        function: Callable[[*ArgumentTs], Coroutine[None, None, object]],
        *arguments: *ArgumentTs,
    ) -> RefreshStatus:
        """Wait up to `refresh_wait_seconds` for the task, then leave it running.

        The viewer's next call reports the outcome of that task. A failure is thus reported once
        to each viewer, and the call after it starts a new task.
        """
        key = (viewer_id, function, arguments)
        task = self._unreported_tasks.pop(key, None) or self._start_task(function, *arguments)
        await asyncio.wait([task], timeout=self._refresh_wait_seconds)
        if not task.done():
            self._unreported_tasks[key] = task
            return RefreshStatus(is_refreshing=True)
        try:
            task.result()
        except CatalogUnavailableError:
            return RefreshStatus(catalog_unavailable=True)
        return FRESH

    async def cancel_tasks(self) -> None:
        tasks = list(self._running_tasks.values())
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)

    def _start_task(
        self,
        function: Callable[[*ArgumentTs], Coroutine[None, None, ResultT]],
        *arguments: *ArgumentTs,
    ) -> asyncio.Task[ResultT]:
        key = (function, arguments)
        if key not in self._running_tasks:
            task = asyncio.create_task(function(*arguments), name=function.__name__)
            task.add_done_callback(partial(self._remove_task, key))
            self._running_tasks[key] = task
        return self._running_tasks[key]

    def _remove_task(self, key: Hashable, task: asyncio.Task[object]) -> None:
        del self._running_tasks[key]
        error = None if task.cancelled() else task.exception()
        if error is not None and not isinstance(error, ApiError):
            logger.error("Catalog task %s failed.", task.get_name(), exc_info=error)
