from fastapi import APIRouter

from afterlisten.routes.catalog_dependencies import CatalogDep
from afterlisten.routes.dependencies import DatabaseDep, TransactionDep, ViewerIdDep
from afterlisten.schemas.fields import EpisodeId
from afterlisten.schemas.log_entries import LogEntry
from afterlisten.schemas.logs import LogWrite
from afterlisten.services import logs

router = APIRouter(prefix="/logs", tags=["logs"])


@router.put("/{episode_id}")
async def save_log(
    viewer_id: ViewerIdDep,
    database: DatabaseDep,
    catalog: CatalogDep,
    episode_id: EpisodeId,
    body: LogWrite,
) -> LogEntry:
    """Create or update the viewer's log of the episode. A repeated request changes nothing."""
    canonical_episode_id = await catalog.ensure_episode(episode_id)
    async with database.begin_user_transaction(viewer_id) as transaction:
        return await logs.save_log(transaction, canonical_episode_id, body)


@router.delete("/{episode_id}", status_code=204)
async def delete_log(transaction: TransactionDep, episode_id: EpisodeId) -> None:
    """Also succeeds when the viewer has no log of the episode, so that a retry is safe."""
    await logs.delete_log(transaction, episode_id)
