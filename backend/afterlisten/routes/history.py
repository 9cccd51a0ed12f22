from datetime import UTC, date, datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from afterlisten.routes.dependencies import TransactionDep
from afterlisten.schemas.common import Page
from afterlisten.schemas.history import HistoryParameters, LogYears
from afterlisten.schemas.log_entries import LogEntry
from afterlisten.schemas.logs import MIN_LISTENED_ON
from afterlisten.schemas.stats import UserStats
from afterlisten.services import history, stats

router = APIRouter(prefix="/users/{user_id}", tags=["history"])


@router.get("/logs")
async def list_user_logs(
    transaction: TransactionDep, user_id: UUID, parameters: Annotated[HistoryParameters, Query()]
) -> Page[LogEntry]:
    """The user's logs, latest listened_on first, or highest rating first with unrated logs last."""
    return await history.list_logs(transaction, user_id, parameters)


@router.get("/log-years")
async def list_log_years(transaction: TransactionDep, user_id: UUID) -> LogYears:
    """The years in which the user has logs, newest first."""
    return await history.list_years(transaction, user_id)


@router.get("/stats")
async def get_user_stats(
    transaction: TransactionDep,
    user_id: UUID,
    today: Annotated[date | None, Query(ge=MIN_LISTENED_ON)] = None,
) -> UserStats:
    """`today` is the viewer's calendar date and selects the last month. The default is UTC's."""
    return await stats.get_stats(transaction, user_id, today or datetime.now(UTC).date())
