"""Catalog search. When Podcast Index fails, the cached rows are searched instead."""

import re
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    Row,
    Select,
    Text,
    any_,
    bindparam,
    func,
    or_,
    select,
)

from afterlisten.db.database import ColumnTs, Database
from afterlisten.db.functions import escape_search_query, normalize_search_text
from afterlisten.db.models.catalog import Episode, Podcast
from afterlisten.errors import CatalogUnavailableError
from afterlisten.schemas.catalog import CatalogPage
from afterlisten.schemas.episodes import EpisodeListItem
from afterlisten.schemas.podcasts import PodcastListItem
from afterlisten.services.catalog.service import EPISODE_SEARCH_LIMIT, PODCAST_SEARCH_LIMIT, Catalog
from afterlisten.services.projections import Expression, select_episode_list_item

MAX_CANDIDATE_COUNT = 500
TRIGRAM = re.compile(r"[^\W_]{3}")


def contains_query(normalized_text: Expression) -> ColumnElement[bool]:
    """Match `normalized_text` against the statement's `query` parameter."""
    query = escape_search_query(bindparam("query", type_=Text()))
    return normalized_text.contains(query)


PODCAST_CANDIDATES = (
    select(Podcast.id, Podcast.title, Podcast.author, Podcast.image_url)
    .where(
        or_(
            contains_query(normalize_search_text(Podcast.title)),
            contains_query(normalize_search_text(Podcast.author)),
        )
    )
    .limit(MAX_CANDIDATE_COUNT)
    .subquery()
)
SEARCH_CACHED_PODCASTS = (
    select(PODCAST_CANDIDATES)
    .order_by(
        func.similarity(PODCAST_CANDIDATES.c.title, bindparam("query", type_=Text())).desc(),
        PODCAST_CANDIDATES.c.id,
    )
    .limit(PODCAST_SEARCH_LIMIT)
)

EPISODE_CANDIDATES = (
    select(Episode.id, Episode.published_at)
    .where(contains_query(Episode.search_title))
    .limit(MAX_CANDIDATE_COUNT)
    .subquery()
)
SEARCH_CACHED_EPISODES = (
    select(EPISODE_CANDIDATES.c.id)
    .order_by(EPISODE_CANDIDATES.c.published_at.desc().nulls_last(), EPISODE_CANDIDATES.c.id)
    .limit(EPISODE_SEARCH_LIMIT)
)

EPISODE_IDS = bindparam("episode_ids", type_=ARRAY(BigInteger))
SELECT_EPISODES = (
    select(select_episode_list_item(Episode.id))
    .where(Episode.id == any_(EPISODE_IDS))
    .order_by(func.array_position(EPISODE_IDS, Episode.id))
)


def build_podcast_items(podcasts: Iterable[object]) -> list[PodcastListItem]:
    return [PodcastListItem.model_validate(podcast, from_attributes=True) for podcast in podcasts]


async def search_cache(
    database: Database, statement: Select[*ColumnTs], query: str
) -> Sequence[Row[*ColumnTs]]:
    # A query without a trigram cannot use the index, and would scan the whole table.
    if not TRIGRAM.search(query):
        return []
    async with database.begin_anonymous_transaction() as connection:
        return (await connection.execute(statement, {"query": query})).all()


async def load_episode_items(
    database: Database, viewer_id: UUID, episode_ids: Sequence[int]
) -> list[EpisodeListItem]:
    async with database.begin_user_transaction(viewer_id) as transaction:
        result = await transaction.execute(SELECT_EPISODES, episode_ids=episode_ids)
    return [EpisodeListItem.model_validate(item) for item in result.scalars()]


async def search_cached_podcasts(database: Database, query: str) -> list[PodcastListItem]:
    return build_podcast_items(await search_cache(database, SEARCH_CACHED_PODCASTS, query))


async def search_cached_episodes(
    database: Database, viewer_id: UUID, query: str
) -> list[EpisodeListItem]:
    rows = await search_cache(database, SEARCH_CACHED_EPISODES, query)
    return await load_episode_items(database, viewer_id, [row.id for row in rows])


async def search_podcasts(
    database: Database, catalog: Catalog, query: str
) -> CatalogPage[PodcastListItem]:
    try:
        records = await catalog.search_podcasts(query)
    except CatalogUnavailableError:
        items = await search_cached_podcasts(database, query)
        if not items:
            raise
        return CatalogPage(items=items, catalog_unavailable=True)
    return CatalogPage(items=build_podcast_items(records))


async def search_episodes(
    database: Database, catalog: Catalog, viewer_id: UUID, query: str
) -> CatalogPage[EpisodeListItem]:
    try:
        episode_ids = await catalog.search_episodes(query)
    except CatalogUnavailableError:
        items = await search_cached_episodes(database, viewer_id, query)
        if not items:
            raise
        return CatalogPage(items=items, catalog_unavailable=True)
    return CatalogPage(items=await load_episode_items(database, viewer_id, episode_ids))
