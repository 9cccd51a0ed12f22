"""One podcast or one episode."""

import asyncio
from dataclasses import asdict
from uuid import UUID

from sqlalchemy import bindparam, func, select, true

from afterlisten.db.database import Database
from afterlisten.db.functions import VIEWER_ID
from afterlisten.db.models.catalog import Episode, Podcast
from afterlisten.db.models.logs import Log
from afterlisten.schemas.episodes import EpisodeDetail
from afterlisten.schemas.podcasts import PodcastDetail, PodcastSummary
from afterlisten.services.catalog.descriptions import convert_description
from afterlisten.services.catalog.freshness import CacheState, get_episode_list_state
from afterlisten.services.catalog.ratings import RATING_TOTALS
from afterlisten.services.catalog.service import Catalog
from afterlisten.services.projections import select_episode_list_item

SELECT_PODCAST = select(
    Podcast.id,
    Podcast.title,
    Podcast.author,
    Podcast.image_url,
    Podcast.description,
).where(Podcast.id == bindparam("podcast_id"))

SELECT_EPISODE = (
    select(
        select_episode_list_item(Episode.id).label("list_item"),
        Episode.description,
        Podcast.itunes_id,
    )
    .join_from(Episode, Podcast)
    .where(Episode.id == bindparam("episode_id"))
)

COMMUNITY_TOTALS = (
    select(
        (func.sum(RATING_TOTALS.c.rating_sum) / func.sum(RATING_TOTALS.c.rating_count)).label(
            "avg_rating"
        ),
        func.coalesce(func.sum(RATING_TOTALS.c.rating_count), 0).label("rating_count"),
        func.count().label("episode_count"),
    )
    .join_from(Episode, RATING_TOTALS, true())
    .where(Episode.podcast_id == bindparam("podcast_id"))
    .subquery()
)
VIEWER_TOTALS = (
    select(func.count().label("viewer_log_count"), func.avg(Log.rating).label("viewer_avg_rating"))
    .join_from(Log, Episode)
    .where(Log.user_id == VIEWER_ID, Episode.podcast_id == bindparam("podcast_id"))
    .subquery()
)
SELECT_SUMMARY = select(COMMUNITY_TOTALS.join(VIEWER_TOTALS, true()))


async def get_podcast(
    database: Database, catalog: Catalog, viewer_id: UUID, podcast_id: int
) -> PodcastDetail:
    status = await catalog.refresh_podcast(viewer_id, podcast_id)
    async with database.begin_anonymous_transaction() as connection:
        result = await connection.execute(SELECT_PODCAST, {"podcast_id": podcast_id})
    fields = dict(result.mappings().one())
    fields["description"] = await asyncio.to_thread(convert_description, fields["description"])
    return PodcastDetail(**fields, **asdict(status))


async def get_episode(
    database: Database, catalog: Catalog, viewer_id: UUID, episode_id: int
) -> EpisodeDetail:
    canonical_id, status = await catalog.refresh_episode(viewer_id, episode_id)
    async with database.begin_user_transaction(viewer_id) as transaction:
        result = await transaction.execute(SELECT_EPISODE, episode_id=canonical_id)
    row = result.one()
    return EpisodeDetail(
        **row.list_item,
        description=await asyncio.to_thread(convert_description, row.description),
        podcast_itunes_id=row.itunes_id,
        **asdict(status),
    )


async def get_podcast_summary(
    database: Database, catalog: Catalog, viewer_id: UUID, podcast_id: int
) -> PodcastSummary:
    # The app requests the summary together with the first page, before any episode is cached.
    if await get_episode_list_state(database, podcast_id) is CacheState.MISSING:
        await catalog.ensure_episodes(podcast_id)
    async with database.begin_user_transaction(viewer_id) as transaction:
        result = await transaction.execute(SELECT_SUMMARY, podcast_id=podcast_id)
    return PodcastSummary.model_validate(result.mappings().one())
