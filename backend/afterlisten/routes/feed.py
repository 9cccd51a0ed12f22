from uuid import UUID

from fastapi import APIRouter

from afterlisten.routes.dependencies import GenericPlanTransactionDep
from afterlisten.schemas.common import Page
from afterlisten.schemas.log_entries import LogEntry
from afterlisten.services import feed

router = APIRouter(prefix="/feed", tags=["feed"])


@router.get("")
async def list_feed(
    transaction: GenericPlanTransactionDep, cursor: str | None = None
) -> Page[LogEntry]:
    """The logs of the users that the viewer follows, most recently posted first."""
    return await feed.list_entries(transaction, cursor)


@router.get("/{log_id}")
async def get_feed_entry(transaction: GenericPlanTransactionDep, log_id: UUID) -> LogEntry:
    """One entry of the viewer's feed. The app requests it after a live event."""
    return await feed.get_entry(transaction, log_id)
