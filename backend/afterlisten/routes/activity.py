from fastapi import APIRouter

from afterlisten.routes.dependencies import TransactionDep
from afterlisten.schemas.activity import ActivityItem, ActivityRead, ActivityStatus
from afterlisten.schemas.common import Page
from afterlisten.services import activity

router = APIRouter(prefix="/activity", tags=["activity"])


@router.get("")
async def list_activity(
    transaction: TransactionDep, cursor: str | None = None
) -> Page[ActivityItem]:
    """The follows and likes that the viewer received, newest first."""
    return await activity.list_entries(transaction, cursor)


@router.get("/status")
async def get_activity_status(transaction: TransactionDep) -> ActivityStatus:
    return await activity.get_status(transaction)


@router.post("/read", status_code=204)
async def mark_activity_read(transaction: TransactionDep, body: ActivityRead) -> None:
    await activity.mark_read(transaction, body.until)
