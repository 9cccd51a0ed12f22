"""New, top-rated and trending lists. Each query starts from a capped candidate set."""

from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Double, Integer, any_, bindparam, cast, exists, func, select, true

from afterlisten.clients.podcast_index import MAX_PODCASTS_PER_REQUEST
from afterlisten.db.database import Database, UserTransaction
from afterlisten.db.functions import VIEWER_ID
from afterlisten.db.models.catalog import Episode, Podcast
from afterlisten.db.models.logs import Log
from afterlisten.schemas.catalog import CatalogPage
from afterlisten.schemas.common import Page
from afterlisten.schemas.episodes import EpisodeListItem, NewEpisodePage, RatedEpisode
from afterlisten.schemas.podcasts import PodcastListItem
from afterlisten.services.catalog import Catalog
from afterlisten.services.catalog.freshness import ARE_RECENT_EPISODES_FRESH
from afterlisten.services.catalog.ratings import (
    PRIOR_RATING,
    build_weighted_average,
    select_rated_episode,
)
from afterlisten.services.catalog.scheduling import FRESH
from afterlisten.services.catalog.search import build_podcast_items
from afterlisten.services.projections import Expression, select_episode_list_item

NEW_EPISODE_LIMIT = 20
VIEWER_LOG_LIMIT = 1000
CANDIDATES_PER_PODCAST = 10
# Keeps a daily podcast from filling the list.
NEW_EPISODES_PER_PODCAST = 3
# Allows for a publisher's wrong time zone, but not for a date that would stay first for years.
MAX_PUBLICATION_SKEW = timedelta(days=1)

TOP_RATED_LIMIT = 10
TOP_RATED_PERIOD = timedelta(days=7)
RECENT_RATING_LIMIT = 5000

VIEWER_LOGS = (
    select(Log.episode_id, Log.listened_on)
    .where(Log.user_id == VIEWER_ID)
    .order_by(Log.listened_on.desc(), Log.created_at.desc(), Log.id.desc())
    .limit(VIEWER_LOG_LIMIT)
    .subquery()
)
SELECT_VIEWER_PODCASTS = (
    select(Podcast.id, ARE_RECENT_EPISODES_FRESH.label("is_fresh"))
    .join_from(VIEWER_LOGS, Episode, Episode.id == VIEWER_LOGS.c.episode_id)
    .join(Podcast)
    .group_by(Podcast.id)
    .order_by(func.max(VIEWER_LOGS.c.listened_on).desc(), Podcast.id)
    .limit(MAX_PODCASTS_PER_REQUEST)
)

CANDIDATES = (
    select(Episode.id, Episode.published_at)
    .where(
        Episode.podcast_id == Podcast.id, Episode.published_at < func.now() + MAX_PUBLICATION_SKEW
    )
    .order_by(Episode.published_at.desc(), Episode.id.desc())
    .limit(CANDIDATES_PER_PODCAST)
    .correlate(Podcast)
    .lateral()
)
UNLOGGED_EPISODES = (
    select(CANDIDATES)
    .where(~exists().where(Log.user_id == VIEWER_ID, Log.episode_id == CANDIDATES.c.id))
    .order_by(CANDIDATES.c.published_at.desc(), CANDIDATES.c.id.desc())
    .limit(NEW_EPISODES_PER_PODCAST)
    .lateral()
)
SELECT_NEW_EPISODES = (
    select(select_episode_list_item(UNLOGGED_EPISODES.c.id))
    .join_from(Podcast, UNLOGGED_EPISODES, true())
    .where(Podcast.id == any_(bindparam("podcast_ids", type_=ARRAY(Integer))))
    .order_by(UNLOGGED_EPISODES.c.published_at.desc(), UNLOGGED_EPISODES.c.id.desc())
    .limit(NEW_EPISODE_LIMIT)
)

RECENT_RATINGS = (
    select(Log.episode_id, Log.rating)
    .where(Log.rating.is_not(None), Log.posted_at > func.now() - TOP_RATED_PERIOD)
    .order_by(Log.posted_at.desc())
    .limit(RECENT_RATING_LIMIT)
    .subquery()
)
# Half points are integers, which PostgreSQL sums several times faster than numeric values.
RECENT_HALF_POINTS = func.sum(cast(RECENT_RATINGS.c.rating * 2, Integer))
RECENT_RATING_SUM: Expression = cast(RECENT_HALF_POINTS, Double()) * 0.5
RECENT_SCORE = build_weighted_average(RECENT_RATING_SUM, func.count())
SELECT_TOP_RATED = (
    select(select_rated_episode(RECENT_RATINGS.c.episode_id))
    .select_from(RECENT_RATINGS)
    .group_by(RECENT_RATINGS.c.episode_id)
    .having(RECENT_SCORE >= PRIOR_RATING)
    .order_by(RECENT_SCORE.desc(), RECENT_RATINGS.c.episode_id.desc())
    .limit(TOP_RATED_LIMIT)
)


async def list_new_episodes(
    database: Database, catalog: Catalog, viewer_id: UUID
) -> NewEpisodePage:
    async with database.begin_user_transaction(viewer_id) as transaction:
        podcasts = (await transaction.execute(SELECT_VIEWER_PODCASTS)).all()
    stale_ids = [podcast.id for podcast in podcasts if not podcast.is_fresh]
    status = await catalog.refresh_recent_episodes(viewer_id, stale_ids) if stale_ids else FRESH
    async with database.begin_user_transaction(viewer_id) as transaction:
        result = await transaction.execute(
            SELECT_NEW_EPISODES, podcast_ids=[podcast.id for podcast in podcasts]
        )
    items = [EpisodeListItem.model_validate(item) for item in result.scalars()]
    return NewEpisodePage(items=items, **asdict(status))


async def list_top_rated_episodes(transaction: UserTransaction) -> Page[RatedEpisode]:
    result = await transaction.execute(SELECT_TOP_RATED)
    return Page(items=[RatedEpisode.model_validate(item) for item in result.scalars()])


async def list_trending_podcasts(catalog: Catalog, viewer_id: UUID) -> CatalogPage[PodcastListItem]:
    records, status = await catalog.refresh_trending_podcasts(viewer_id)
    return CatalogPage(
        items=build_podcast_items(records), catalog_unavailable=status.catalog_unavailable
    )
