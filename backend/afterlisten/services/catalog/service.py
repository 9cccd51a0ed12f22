import time
from collections.abc import Collection, Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from cachetools import TTLCache

from afterlisten.clients.podcast_index import MAX_EPISODE_COUNT, TIMEOUT_SECONDS, PodcastIndexClient
from afterlisten.clients.podcast_index_records import PodcastRecord
from afterlisten.db.database import Database
from afterlisten.db.models.catalog import Episode, Podcast
from afterlisten.errors import UnknownIdError
from afterlisten.services.catalog import freshness, store
from afterlisten.services.catalog.freshness import CacheState
from afterlisten.services.catalog.pacing import RequestPacer
from afterlisten.services.catalog.scheduling import (
    FRESH,
    RefreshStatus,
    TaskCoalescer,
    enforce_deadline,
)

# The provider can return nothing for a search with a limit above 99.
PODCAST_SEARCH_LIMIT = 40
EPISODE_SEARCH_LIMIT = 20
TRENDING_LIMIT = 20
MAX_CACHED_SEARCH_COUNT = 500
SEARCH_TTL_SECONDS = 15 * 60
TRENDING_TTL_SECONDS = 60 * 60
RECENT_EPISODE_PERIOD = timedelta(days=30)


class Catalog:
    """Fills the cache from Podcast Index on demand. Call it without an open transaction.

    `ensure_*` and `search_*` wait for the provider and raise CatalogUnavailableError if it fails.
    `refresh_*` do so only when nothing is cached; otherwise they wait briefly and return a status.
    With `paced=True`, a call that needs the provider first waits for a slot that all paced calls
    share, which keeps imports within the provider's rate limit. An unpaced call that needs two
    requests has `deadline_seconds` for both.
    """

    def __init__(
        self,
        database: Database,
        client: PodcastIndexClient,
        *,
        deadline_seconds: float = TIMEOUT_SECONDS,
        refresh_wait_seconds: float = 0.25,
        pacing_interval_seconds: float = 1,
        trending_ttl_seconds: float = TRENDING_TTL_SECONDS,
    ) -> None:
        self._database = database
        self._client = client
        self._deadline_seconds = deadline_seconds
        self._tasks = TaskCoalescer(refresh_wait_seconds)
        self._pacer = RequestPacer(pacing_interval_seconds)
        self._podcast_searches: TTLCache[str, Sequence[PodcastRecord]] = TTLCache(
            MAX_CACHED_SEARCH_COUNT, SEARCH_TTL_SECONDS
        )
        self._episode_searches: TTLCache[str, Sequence[int]] = TTLCache(
            MAX_CACHED_SEARCH_COUNT, SEARCH_TTL_SECONDS
        )
        self._trending_podcasts: Sequence[PodcastRecord] | None = None
        self._trending_ttl_seconds = trending_ttl_seconds
        self._trending_expiry_time = 0.0

    async def close(self) -> None:
        await self._tasks.cancel_tasks()
        await self._client.close()

    async def ensure_podcast(self, podcast_id: int, *, paced: bool = False) -> None:
        """Cache the podcast if it is missing, or raise NotFoundError."""
        if await freshness.get_podcast_state(self._database, podcast_id) is not CacheState.MISSING:
            return
        if paced:
            await self._pacer.wait_for_slot()
        if await self._tasks.run_task(self._load_podcast, podcast_id) is None:
            raise UnknownIdError("podcast", podcast_id)

    async def ensure_episode(self, episode_id: int) -> int:
        """Cache a missing episode or raise NotFoundError, and return its canonical id."""
        if await freshness.get_episode_state(self._database, episode_id) is not CacheState.MISSING:
            return episode_id
        async with enforce_deadline(self._deadline_seconds):
            canonical_id = await self._tasks.run_task(self._load_episode, episode_id)
        if canonical_id is None:
            raise UnknownIdError("episode", episode_id)
        return canonical_id

    async def ensure_episodes(self, podcast_id: int, *, paced: bool = False) -> None:
        """Cache the podcast and a fresh copy of its episode list, or raise NotFoundError."""
        if await freshness.get_episode_list_state(self._database, podcast_id) is CacheState.FRESH:
            return
        async with enforce_deadline(None if paced else self._deadline_seconds):
            await self.ensure_podcast(podcast_id, paced=paced)
            if paced:
                await self._pacer.wait_for_slot()
            await self._tasks.run_task(self._load_episode_list, podcast_id)

    async def search_podcasts(self, query: str, *, paced: bool = False) -> Sequence[PodcastRecord]:
        """Return the matching podcasts in the provider's order, and cache them."""
        query = normalize_query(query)
        records = self._podcast_searches.get(query)
        if records is not None:
            return records
        if paced:
            await self._pacer.wait_for_slot()
        return await self._tasks.run_task(self._load_podcast_search, query)

    async def search_episodes(self, query: str) -> Sequence[int]:
        """Return the ids of the matching episodes in the provider's order, and cache them."""
        query = normalize_query(query)
        episode_ids = self._episode_searches.get(query)
        if episode_ids is not None:
            return episode_ids
        return await self._tasks.run_task(self._load_episode_search, query)

    async def refresh_podcast(self, viewer_id: UUID, podcast_id: int) -> RefreshStatus:
        state = await freshness.get_podcast_state(self._database, podcast_id)
        if state is CacheState.STALE:
            return await self._tasks.run_refresh(viewer_id, self._load_podcast, podcast_id)
        if state is CacheState.MISSING:
            await self.ensure_podcast(podcast_id)
        return FRESH

    async def refresh_episode(self, viewer_id: UUID, episode_id: int) -> tuple[int, RefreshStatus]:
        """Return the episode's canonical id with the status."""
        state = await freshness.get_episode_state(self._database, episode_id)
        if state is CacheState.STALE:
            status = await self._tasks.run_refresh(viewer_id, self._load_episode, episode_id)
            return episode_id, status
        if state is CacheState.MISSING:
            return await self.ensure_episode(episode_id), FRESH
        return episode_id, FRESH

    async def refresh_episode_list(self, viewer_id: UUID, podcast_id: int) -> RefreshStatus:
        state = await freshness.get_episode_list_state(self._database, podcast_id)
        if state is CacheState.STALE:
            return await self._tasks.run_refresh(viewer_id, self._load_episode_list, podcast_id)
        if state is CacheState.MISSING:
            await self.ensure_episodes(podcast_id)
        return FRESH

    async def refresh_recent_episodes(
        self, viewer_id: UUID, podcast_ids: Collection[int]
    ) -> RefreshStatus:
        """Check the cached podcasts `podcast_ids` for new episodes in one request."""
        return await self._tasks.run_refresh(
            viewer_id, self._load_recent_episodes, tuple(sorted(podcast_ids))
        )

    async def refresh_trending_podcasts(
        self, viewer_id: UUID
    ) -> tuple[Sequence[PodcastRecord], RefreshStatus]:
        if self._trending_podcasts is None:
            return await self._tasks.run_task(self._load_trending_podcasts), FRESH
        status = FRESH
        if time.monotonic() >= self._trending_expiry_time:
            status = await self._tasks.run_refresh(viewer_id, self._load_trending_podcasts)
        return self._trending_podcasts, status

    async def _load_podcast(self, podcast_id: int) -> PodcastRecord | None:
        record = await self._client.fetch_podcast(podcast_id)
        if record is None:
            await store.renew_cached_at(self._database, Podcast, podcast_id)
        else:
            await store.save_podcasts(self._database, [record])
        return record

    async def _load_episode(self, episode_id: int) -> int | None:
        record = await self._client.fetch_episode(episode_id)
        if record is None:
            await store.renew_cached_at(self._database, Episode, episode_id)
            return None
        await self.ensure_podcast(record.podcast_id)
        [canonical_id] = await store.save_episodes(self._database, [record])
        return canonical_id

    async def _load_episode_list(self, podcast_id: int) -> None:
        result = await self._client.fetch_episodes([podcast_id])
        is_truncated = result.received_count >= MAX_EPISODE_COUNT
        await store.save_episode_list(
            self._database, podcast_id, result.records, is_truncated=is_truncated
        )

    async def _load_recent_episodes(self, podcast_ids: tuple[int, ...]) -> None:
        since = datetime.now(UTC) - RECENT_EPISODE_PERIOD
        result = await self._client.fetch_episodes(podcast_ids, since)
        await store.save_recent_episodes(self._database, podcast_ids, result.records)

    async def _load_podcast_search(self, query: str) -> Sequence[PodcastRecord]:
        records = await self._client.search_podcasts(query, PODCAST_SEARCH_LIMIT)
        await store.save_podcasts(self._database, records)
        self._podcast_searches[query] = records
        return records

    async def _load_episode_search(self, query: str) -> Sequence[int]:
        records = await self._client.search_episodes(query, EPISODE_SEARCH_LIMIT)
        episode_ids = await store.save_episode_search_results(self._database, records)
        self._episode_searches[query] = episode_ids
        return episode_ids

    async def _load_trending_podcasts(self) -> Sequence[PodcastRecord]:
        # /podcasts/trending has no fulltext flag, so its records never reach the podcasts table.
        self._trending_podcasts = await self._client.fetch_trending_podcasts(TRENDING_LIMIT)
        self._trending_expiry_time = time.monotonic() + self._trending_ttl_seconds
        return self._trending_podcasts


def normalize_query(query: str) -> str:
    return " ".join(query.lower().split())
