import asyncio
import time


class RequestPacer:
    """Releases callers in order, at least `interval_seconds` apart."""

    def __init__(self, interval_seconds: float) -> None:
        self._interval_seconds = interval_seconds
        self._next_slot_time = 0.0

    async def wait_for_slot(self) -> None:
        now = time.monotonic()
        slot_time = max(now, self._next_slot_time)
        self._next_slot_time = slot_time + self._interval_seconds
        await asyncio.sleep(slot_time - now)
