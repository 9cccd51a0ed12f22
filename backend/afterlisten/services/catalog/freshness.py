"""When a cached row is due for a refresh."""

from datetime import timedelta
from enum import Enum, auto

from sqlalchemy import Select, bindparam, exists, func, or_, select

from afterlisten.db.database import Database
from afterlisten.db.models.catalog import Episode, Podcast

RECORD_MAX_AGE = timedelta(days=7)
EPISODE_CHECK_INTERVAL = timedelta(minutes=15)


class CacheState(Enum):
    MISSING = auto()
    STALE = auto()
    FRESH = auto()


# Each statement selects no row when nothing is cached, and otherwise whether the cache is fresh.
SELECT_IS_PODCAST_FRESH = select(Podcast.cached_at > func.now() - RECORD_MAX_AGE).where(
    Podcast.id == bindparam("row_id")
)
SELECT_IS_EPISODE_FRESH = select(Episode.cached_at > func.now() - RECORD_MAX_AGE).where(
    Episode.id == bindparam("row_id")
)
SELECT_IS_EPISODE_LIST_FRESH = select(
    (Podcast.episodes_checked_at > func.now() - EPISODE_CHECK_INTERVAL).is_(True)
).where(
    Podcast.id == bindparam("row_id"),
    or_(Podcast.episodes_checked_at.is_not(None), exists().where(Episode.podcast_id == Podcast.id)),
)

ARE_RECENT_EPISODES_FRESH = (
    func.greatest(Podcast.episodes_checked_at, Podcast.recent_episodes_checked_at)
    > func.now() - EPISODE_CHECK_INTERVAL
).is_(True)


async def get_podcast_state(database: Database, podcast_id: int) -> CacheState:
    return await get_cache_state(database, SELECT_IS_PODCAST_FRESH, podcast_id)


async def get_episode_state(database: Database, episode_id: int) -> CacheState:
    return await get_cache_state(database, SELECT_IS_EPISODE_FRESH, episode_id)


async def get_episode_list_state(database: Database, podcast_id: int) -> CacheState:
    return await get_cache_state(database, SELECT_IS_EPISODE_LIST_FRESH, podcast_id)


async def get_cache_state(database: Database, statement: Select[bool], row_id: int) -> CacheState:
    async with database.begin_anonymous_transaction() as connection:
        is_fresh = await connection.scalar(statement, {"row_id": row_id})
    if is_fresh is None:
        return CacheState.MISSING
    return CacheState.FRESH if is_fresh else CacheState.STALE
