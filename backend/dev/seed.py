"""Fills an empty database with test accounts and their history."""

from datetime import UTC, datetime

import httpx
from sqlalchemy import exists, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from afterlisten.clients.podcast_index import PodcastIndexClient
from afterlisten.db.database import Database, create_owner_engine
from afterlisten.db.models.accounts import Account, Profile
from afterlisten.db.models.catalog import Episode, Podcast
from afterlisten.db.models.community import ActivityReadMarker
from afterlisten.db.models.logs import Log
from afterlisten.db.models.social import Follow, Like
from afterlisten.services.catalog.service import Catalog
from dev import seed_rows
from dev.fictional_catalog import PODCASTS
from dev.settings import DevSettings

SELECT_EPISODES = (
    select(Episode.id, Episode.title, Podcast.title, Episode.published_at)
    .join_from(Episode, Podcast)
    .where(Podcast.id.in_([podcast.id for podcast in PODCASTS]))
    .order_by(Episode.id)
)


async def seed_empty_database(
    settings: DevSettings, catalog_transport: httpx.AsyncBaseTransport
) -> None:
    """Do nothing if an account exists. With the real catalog, seed no podcasts and no logs."""
    now = datetime.now(UTC)
    async with create_owner_engine(settings.database_url).begin() as connection:
        if await connection.scalar(select(exists(Account.id))):
            return
        await connection.execute(insert(Account), seed_rows.build_account_rows())
        await connection.execute(insert(Profile), seed_rows.build_profile_rows(now))
        await connection.execute(insert(Follow), seed_rows.build_follow_rows(now))
        await connection.execute(insert(ActivityReadMarker), seed_rows.build_read_marker_rows(now))
        if settings.uses_fake_catalog:
            await cache_fictional_catalog(settings, catalog_transport)
            await insert_history(connection, now)


async def cache_fictional_catalog(
    settings: DevSettings, catalog_transport: httpx.AsyncBaseTransport
) -> None:
    database = Database(settings.database_url)
    catalog = Catalog(database, PodcastIndexClient(settings, catalog_transport))
    try:
        for podcast in PODCASTS:
            await catalog.ensure_episodes(podcast.id)
    finally:
        await catalog.close()
        await database.close()


async def insert_history(connection: AsyncConnection, now: datetime) -> None:
    result = await connection.execute(SELECT_EPISODES)
    episodes = [seed_rows.SeedEpisode._make(row) for row in result]
    log_rows = seed_rows.build_log_rows(episodes, now)
    await connection.execute(insert(Log), log_rows)
    await connection.execute(insert(Like), seed_rows.build_like_rows(log_rows, now))
