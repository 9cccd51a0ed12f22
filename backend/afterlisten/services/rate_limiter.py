import math
from collections.abc import Callable, Hashable
from time import monotonic

from cachetools import LRUCache

from afterlisten.errors import RateLimitedError

# Bounds memory. An evicted key starts again with a full bucket.
MAX_KEY_COUNT = 50_000


class RateLimiter:
    """One token bucket per key, in this worker's memory. A bucket refills within a minute."""

    def __init__(self, requests_per_minute: int, get_time: Callable[[], float] = monotonic) -> None:
        self._capacity = requests_per_minute
        self._tokens_per_second = requests_per_minute / 60
        self._get_time = get_time
        self._buckets: LRUCache[Hashable, tuple[float, float]] = LRUCache(MAX_KEY_COUNT)

    def count_request(self, key: Hashable) -> None:
        """Raise RateLimitedError if `key` has no token left. A refused request costs none."""
        now = self._get_time()
        token_count, updated_at = self._buckets.get(key, (self._capacity, now))
        refill_count = (now - updated_at) * self._tokens_per_second
        token_count = min(token_count + refill_count, self._capacity)
        if token_count < 1:
            raise RateLimitedError(
                f"The limit of {self._capacity} requests per minute was exceeded.",
                retry_after_seconds=math.ceil((1 - token_count) / self._tokens_per_second),
            )
        self._buckets[key] = (token_count - 1, now)
