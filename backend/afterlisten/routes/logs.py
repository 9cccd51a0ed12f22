from typing import Annotated

from fastapi import APIRouter, Query

from afterlisten.routes.catalog_dependencies import CatalogDep
from afterlisten.routes.dependencies import (
    DatabaseDep,
    SessionClaimsDep,
    TransactionDep,
    ViewerIdDep,
)
from afterlisten.schemas.fields import MAX_INT8, EpisodeId
from afterlisten.schemas.log_entries import LogEntry
from afterlisten.schemas.logs import LogWrite
from afterlisten.services import logs
from afterlisten.services.write_sequences import advance_sequence

router = APIRouter(prefix="/logs", tags=["logs"])

WriteSequence = Annotated[
    int | None,
    Query(
        ge=0,
        le=MAX_INT8,
        description=(
            "Increases with each write that a device queues, and a retry repeats it. The response"
            " is 409 if the session sent a higher one for the episode in the last 15 minutes."
        ),
    ),
]


@router.put("/{episode_id}")
async def save_log(
    viewer_id: ViewerIdDep,
    claims: SessionClaimsDep,
    database: DatabaseDep,
    catalog: CatalogDep,
    episode_id: EpisodeId,
    body: LogWrite,
    sequence: WriteSequence = None,
) -> LogEntry:
    """Create or update the viewer's log of the episode. A repeated request changes nothing."""
    canonical_episode_id = await catalog.ensure_episode(episode_id)
    async with database.begin_user_transaction(viewer_id) as transaction:
        await advance_sequence(transaction, claims.session_id, canonical_episode_id, sequence)
        return await logs.save_log(transaction, canonical_episode_id, body)


@router.delete("/{episode_id}", status_code=204)
async def delete_log(
    transaction: TransactionDep,
    claims: SessionClaimsDep,
    episode_id: EpisodeId,
    sequence: WriteSequence = None,
) -> None:
    """Also succeeds when the viewer has no log of the episode, so that a retry is safe."""
    await advance_sequence(transaction, claims.session_id, episode_id, sequence)
    await logs.delete_log(transaction, episode_id)
