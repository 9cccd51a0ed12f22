"""Writes catalog records to the cache tables.

Each transaction locks its podcasts once, in id order, before it writes any episode. Concurrent
writers therefore cannot deadlock, nor insert one episode under two ids.
"""

from collections.abc import Collection, Sequence
from datetime import timedelta
from operator import attrgetter

from sqlalchemy import func, or_, select, tuple_, update
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncConnection

from afterlisten.clients.podcast_index_records import (
    CatalogRecord,
    EpisodeRecord,
    EpisodeSearchRecord,
    PodcastRecord,
)
from afterlisten.db.database import Database
from afterlisten.db.models.catalog import Episode, Podcast
from afterlisten.services.catalog.identity import resolve_canonical_ids
from afterlisten.services.pagination import MIN_TIMESTAMP

# An episode list is fetched far more often than it changes, so an unchanged row is rewritten
# only this often, to advance its cached_at.
UNCHANGED_ROW_WRITE_INTERVAL = timedelta(days=1)
EPISODE_FIELD_NAMES = set(EpisodeRecord.model_fields)


def build_upsert(model: type[Podcast | Episode], record_type: type[CatalogRecord]) -> Insert:
    statement = insert(model)
    names = [name for name in record_type.model_fields if name not in ("id", "podcast_id")]
    new_values = {name: statement.excluded[name] for name in names}
    stored_values = [statement.table.c[name] for name in names]
    return statement.on_conflict_do_update(
        index_elements=[model.id],
        set_={**new_values, "cached_at": func.now()},
        where=or_(
            tuple_(*stored_values).is_distinct_from(tuple_(*new_values.values())),
            model.cached_at < func.now() - UNCHANGED_ROW_WRITE_INTERVAL,
        ),
    )


UPSERT_PODCAST = build_upsert(Podcast, PodcastRecord)
# With RETURNING, SQLAlchemy sends many rows in one statement instead of one statement per row.
UPSERT_EPISODE = build_upsert(Episode, EpisodeRecord).returning(Episode.id)
# The row has no description, so it is stale from the start and never replaces a stored row.
INSERT_PARTIAL_PODCAST = insert(Podcast).values(cached_at=MIN_TIMESTAMP).on_conflict_do_nothing()


async def save_podcasts(database: Database, records: Sequence[PodcastRecord]) -> None:
    if not records:
        return
    rows = [record.model_dump() for record in sorted(records, key=attrgetter("id"))]
    async with database.begin_anonymous_transaction() as connection:
        await connection.execute(UPSERT_PODCAST, rows)


async def save_episodes(database: Database, records: Sequence[EpisodeRecord]) -> list[int]:
    """Store episodes of cached podcasts, and return their distinct canonical ids in order."""
    async with database.begin_anonymous_transaction() as connection:
        return await upsert_episodes(connection, {record.podcast_id for record in records}, records)


async def save_episode_search_results(
    database: Database, records: Sequence[EpisodeSearchRecord]
) -> list[int]:
    """Like save_episodes, for episodes whose podcasts may not be cached."""
    if not records:
        return []
    podcast_rows = [
        {
            "id": record.podcast_id,
            "title": record.podcast_title,
            "author": record.podcast_author,
            "image_url": record.podcast_image_url,
            "feed_url": record.podcast_feed_url,
            "itunes_id": record.podcast_itunes_id,
        }
        for record in sorted(records, key=attrgetter("podcast_id"))
    ]
    async with database.begin_anonymous_transaction() as connection:
        await connection.execute(INSERT_PARTIAL_PODCAST, podcast_rows)
    return await save_episodes(database, records)


async def save_episode_list(
    database: Database, podcast_id: int, records: Sequence[EpisodeRecord], *, is_truncated: bool
) -> None:
    async with database.begin_anonymous_transaction() as connection:
        await upsert_episodes(connection, [podcast_id], records)
        await connection.execute(
            update(Podcast)
            .where(Podcast.id == podcast_id)
            .values(episodes_checked_at=func.now(), is_truncated=is_truncated)
        )


async def save_recent_episodes(
    database: Database, podcast_ids: Collection[int], records: Sequence[EpisodeRecord]
) -> None:
    async with database.begin_anonymous_transaction() as connection:
        await upsert_episodes(connection, podcast_ids, records)
        await connection.execute(
            update(Podcast)
            .where(Podcast.id.in_(podcast_ids))
            .values(recent_episodes_checked_at=func.now())
        )


async def renew_cached_at(database: Database, model: type[Podcast | Episode], row_id: int) -> None:
    """Keep a row that left the catalog, and postpone its next refresh."""
    async with database.begin_anonymous_transaction() as connection:
        await connection.execute(
            update(model).where(model.id == row_id).values(cached_at=func.now())
        )


async def upsert_episodes(
    connection: AsyncConnection, podcast_ids: Collection[int], records: Sequence[EpisodeRecord]
) -> list[int]:
    # key_share=True renders FOR NO KEY UPDATE, which does not block foreign key checks.
    await connection.execute(
        select(Podcast.id)
        .where(Podcast.id.in_(podcast_ids))
        .order_by(Podcast.id)
        .with_for_update(key_share=True)
    )
    if not records:
        return []
    canonical_ids = await resolve_canonical_ids(connection, records)
    # Of several records of one episode, the one with the highest id has the newest values.
    records_by_id = {
        canonical_ids[record.id]: record for record in sorted(records, key=attrgetter("id"))
    }
    rows = [
        records_by_id[episode_id].model_dump(include=EPISODE_FIELD_NAMES) | {"id": episode_id}
        for episode_id in sorted(records_by_id)
    ]
    await connection.execute(UPSERT_EPISODE, rows)
    return list(dict.fromkeys(canonical_ids[record.id] for record in records))
