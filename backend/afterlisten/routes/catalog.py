from typing import Annotated

from fastapi import APIRouter, Depends, Query

from afterlisten.routes.catalog_dependencies import CatalogDep, provide_catalog
from afterlisten.routes.dependencies import DatabaseDep, ViewerIdDep, get_viewer_id
from afterlisten.routes.rate_limits import limit_catalog_searches
from afterlisten.schemas.catalog import CatalogPage
from afterlisten.schemas.episodes import (
    EpisodeDetail,
    EpisodeListItem,
    EpisodeSort,
    PodcastEpisodePage,
)
from afterlisten.schemas.fields import TRIMMED_OR_NULL, EpisodeId, PodcastId, SearchQuery
from afterlisten.schemas.podcasts import PodcastDetail, PodcastListItem, PodcastSummary
from afterlisten.services import discovery
from afterlisten.services.catalog import details, episode_list, search

# Podcast Index's terms forbid crawling, so every route requires sign-in.
router = APIRouter(
    tags=["catalog"], lifespan=provide_catalog, dependencies=[Depends(get_viewer_id)]
)

CachedOnly = Annotated[
    bool, Query(description="Answer at once with the cached matches, without asking the catalog.")
]


@router.get("/catalog/search", dependencies=[Depends(limit_catalog_searches)])
async def search_podcasts(
    database: DatabaseDep, catalog: CatalogDep, q: SearchQuery, cached_only: CachedOnly = False
) -> CatalogPage[PodcastListItem]:
    if cached_only:
        return CatalogPage(items=await search.search_cached_podcasts(database, q))
    return await search.search_podcasts(database, catalog, q)


@router.get("/catalog/search/episodes", dependencies=[Depends(limit_catalog_searches)])
async def search_episodes(
    database: DatabaseDep,
    catalog: CatalogDep,
    viewer_id: ViewerIdDep,
    q: SearchQuery,
    cached_only: CachedOnly = False,
) -> CatalogPage[EpisodeListItem]:
    """Episodes that match on a person, the title or the description."""
    if cached_only:
        return CatalogPage(items=await search.search_cached_episodes(database, viewer_id, q))
    return await search.search_episodes(database, catalog, viewer_id, q)


@router.get("/catalog/trending")
async def list_trending_podcasts(
    catalog: CatalogDep, viewer_id: ViewerIdDep
) -> CatalogPage[PodcastListItem]:
    return await discovery.list_trending_podcasts(catalog, viewer_id)


@router.get("/catalog/podcasts/{podcast_id}")
async def get_podcast(
    database: DatabaseDep, catalog: CatalogDep, viewer_id: ViewerIdDep, podcast_id: PodcastId
) -> PodcastDetail:
    return await details.get_podcast(database, catalog, viewer_id, podcast_id)


@router.get("/catalog/podcasts/{podcast_id}/episodes")
async def list_podcast_episodes(
    database: DatabaseDep,
    catalog: CatalogDep,
    viewer_id: ViewerIdDep,
    podcast_id: PodcastId,
    page_size: Annotated[int, Query(alias="max", ge=1, le=100)] = 50,
    cursor: str | None = None,
    q: Annotated[SearchQuery | None, TRIMMED_OR_NULL] = None,
    sort: EpisodeSort = "newest",
) -> PodcastEpisodePage:
    """Only a request without a cursor checks for new episodes."""
    return await episode_list.list_episodes(
        database,
        catalog,
        viewer_id,
        podcast_id,
        sort=sort,
        query=q,
        cursor=cursor,
        page_size=page_size,
    )


@router.get("/catalog/episodes/{episode_id}")
async def get_episode(
    database: DatabaseDep, catalog: CatalogDep, viewer_id: ViewerIdDep, episode_id: EpisodeId
) -> EpisodeDetail:
    """The returned id differs from episode_id if the episode was first cached under another."""
    return await details.get_episode(database, catalog, viewer_id, episode_id)


@router.get("/podcasts/{podcast_id}/summary")
async def get_podcast_summary(
    database: DatabaseDep, catalog: CatalogDep, viewer_id: ViewerIdDep, podcast_id: PodcastId
) -> PodcastSummary:
    return await details.get_podcast_summary(database, catalog, viewer_id, podcast_id)
