"""Fetches the candidates for one uploaded podcast, with paced requests and none per episode."""

import asyncio
from collections.abc import Sequence
from contextlib import suppress

from sqlalchemy import bindparam, select

from afterlisten.db.database import Database
from afterlisten.db.functions import normalize_search_text
from afterlisten.db.models.catalog import Episode, Podcast
from afterlisten.errors import NotFoundError
from afterlisten.schemas.fields import MAX_QUERY_LENGTH
from afterlisten.schemas.imports import UnmatchedReason
from afterlisten.services.catalog import Catalog
from afterlisten.services.catalog.episode_list import SELECT_IS_TRUNCATED
from afterlisten.services.imports.history import Listen, PodcastReference
from afterlisten.services.imports.matching import (
    EpisodeCandidate,
    Outcome,
    PodcastCandidate,
    match_listens,
    match_podcast,
)
from afterlisten.services.imports.normalization import hash_url

MAX_CACHED_CANDIDATE_COUNT = 100

SELECT_PODCASTS_BY_TITLE = (
    select(Podcast.id, Podcast.title, Podcast.feed_url)
    .where(normalize_search_text(Podcast.title) == normalize_search_text(bindparam("title")))
    .limit(MAX_CACHED_CANDIDATE_COUNT)
)
SELECT_EPISODES = select(
    Episode.id,
    Episode.title,
    Episode.guid,
    Episode.enclosure_url,
    Episode.published_at,
    Episode.duration_sec,
).where(Episode.podcast_id == bindparam("podcast_id"))


async def load_cached_episodes(database: Database, podcast_id: int) -> list[EpisodeCandidate]:
    async with database.begin_anonymous_transaction() as connection:
        rows = await connection.execute(SELECT_EPISODES, {"podcast_id": podcast_id})
    return [
        EpisodeCandidate(episode_id, title, guid, hash_url(url), published_at, duration_sec)
        for episode_id, title, guid, url, published_at, duration_sec in rows
    ]


async def search_podcast_id(
    database: Database, catalog: Catalog, podcast: PodcastReference
) -> int | UnmatchedReason:
    if not podcast.title.strip():
        return "podcast_not_found"
    records = await catalog.search_podcasts(podcast.title[:MAX_QUERY_LENGTH], paced=True)
    match = match_podcast(
        podcast, [PodcastCandidate(record.id, record.title, record.feed_url) for record in records]
    )
    if match != "podcast_not_found":
        return match
    # The cache also holds podcasts that have left the catalog.
    async with database.begin_anonymous_transaction() as connection:
        rows = await connection.execute(SELECT_PODCASTS_BY_TITLE, {"title": podcast.title})
    return match_podcast(podcast, [PodcastCandidate(*row) for row in rows])


async def resolve_podcast(
    database: Database, catalog: Catalog, podcast: PodcastReference
) -> int | UnmatchedReason:
    """Return the catalog id of `podcast`, after caching its current episode list."""
    if podcast.catalog_id is not None:
        with suppress(NotFoundError):
            await catalog.ensure_episodes(podcast.catalog_id, paced=True)
            return podcast.catalog_id
    match = await search_podcast_id(database, catalog, podcast)
    if isinstance(match, int):
        await catalog.ensure_episodes(match, paced=True)
    return match


async def resolve_listens(
    database: Database, catalog: Catalog, podcast: PodcastReference, listens: Sequence[Listen]
) -> list[Outcome]:
    """Return one outcome per listen, or raise CatalogUnavailableError."""
    if podcast.catalog_id is not None:
        episodes = await load_cached_episodes(database, podcast.catalog_id)
        cached_ids = {episode.catalog_id for episode in episodes}
        # True of this server's own export, which therefore needs no catalog request.
        if all(listen.catalog_id in cached_ids for listen in listens):
            return await asyncio.to_thread(match_listens, listens, episodes)

    match = await resolve_podcast(database, catalog, podcast)
    if not isinstance(match, int):
        return [match] * len(listens)
    episodes = await load_cached_episodes(database, match)
    outcomes = await asyncio.to_thread(match_listens, listens, episodes)
    async with database.begin_anonymous_transaction() as connection:
        is_truncated = await connection.scalar(SELECT_IS_TRUNCATED, {"podcast_id": match})
    return [
        "episode_list_truncated" if is_truncated and outcome == "episode_not_found" else outcome
        for outcome in outcomes
    ]
