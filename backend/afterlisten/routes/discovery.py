from fastapi import APIRouter

from afterlisten.routes.catalog_dependencies import CatalogDep
from afterlisten.routes.dependencies import DatabaseDep, TransactionDep, ViewerIdDep
from afterlisten.schemas.common import Page
from afterlisten.schemas.episodes import NewEpisodePage, RatedEpisode
from afterlisten.services import discovery

router = APIRouter(prefix="/discover", tags=["discovery"])


@router.get("/new-episodes")
async def list_new_episodes(
    database: DatabaseDep, catalog: CatalogDep, viewer_id: ViewerIdDep
) -> NewEpisodePage:
    """The newest unlogged episodes of the podcasts that the viewer has logged."""
    return await discovery.list_new_episodes(database, catalog, viewer_id)


@router.get("/top-rated")
async def list_top_rated_episodes(transaction: TransactionDep) -> Page[RatedEpisode]:
    """Ranked by the ratings of the last 7 days. Each item has its all-time average and count."""
    return await discovery.list_top_rated_episodes(transaction)
