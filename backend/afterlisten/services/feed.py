"""The posted logs of the users that the viewer follows, newest first."""

from uuid import UUID

from sqlalchemy import SQLColumnExpression, bindparam, select, true, tuple_
from sqlalchemy.sql.selectable import LateralFromClause

from afterlisten.db.database import UserTransaction
from afterlisten.db.functions import VIEWER_ID, is_visible_to_viewer
from afterlisten.db.models.logs import Log
from afterlisten.db.models.social import Follow
from afterlisten.errors import NotFoundError
from afterlisten.schemas.common import Page
from afterlisten.schemas.log_entries import LogEntry
from afterlisten.services.pagination import build_page, decode_timestamp_cursor
from afterlisten.services.projections import is_following, select_log_entry

PAGE_SIZE = 20
ROW_LIMIT = PAGE_SIZE + 1


def select_logs_before_cursor(user_id: SQLColumnExpression[UUID], limit: int) -> LateralFromClause:
    return (
        select(Log.posted_at, Log.id)
        .where(
            Log.user_id == user_id,
            Log.posted_at.is_not(None),
            tuple_(Log.posted_at, Log.id) < tuple_(bindparam("posted_at"), bindparam("log_id")),
        )
        .order_by(Log.posted_at.desc(), Log.id.desc())
        .limit(limit)
        .correlate_except(Log)
        .lateral()
    )


# Only the ROW_LIMIT followees with the newest logs can appear on a page. Finding them first
# reads one index entry per followee instead of ROW_LIMIT.
NEWEST_LOG = select_logs_before_cursor(Follow.followee_id, limit=1)
CANDIDATE_AUTHORS = (
    select(Follow.followee_id)
    .join(NEWEST_LOG, true())
    .where(Follow.follower_id == VIEWER_ID, is_visible_to_viewer(Follow.followee_id))
    .order_by(NEWEST_LOG.c.posted_at.desc(), NEWEST_LOG.c.id.desc())
    .limit(ROW_LIMIT)
    .subquery()
)
CANDIDATE_LOGS = select_logs_before_cursor(CANDIDATE_AUTHORS.c.followee_id, limit=ROW_LIMIT)
SELECT_PAGE = (
    select(select_log_entry(CANDIDATE_LOGS.c.id), CANDIDATE_LOGS.c.posted_at, CANDIDATE_LOGS.c.id)
    .join_from(CANDIDATE_AUTHORS, CANDIDATE_LOGS, true())
    .order_by(CANDIDATE_LOGS.c.posted_at.desc(), CANDIDATE_LOGS.c.id.desc())
    .limit(ROW_LIMIT)
)

SELECT_ENTRY = select(select_log_entry(Log.id)).where(
    Log.id == bindparam("log_id"),
    Log.posted_at.is_not(None),
    is_following(VIEWER_ID, Log.user_id),
    is_visible_to_viewer(Log.user_id),
)


async def list_entries(transaction: UserTransaction, cursor: str | None) -> Page[LogEntry]:
    posted_at, log_id = decode_timestamp_cursor(cursor)
    result = await transaction.execute(SELECT_PAGE, posted_at=posted_at, log_id=log_id)
    return build_page(LogEntry, result.all(), PAGE_SIZE)


async def get_entry(transaction: UserTransaction, log_id: UUID) -> LogEntry:
    result = await transaction.execute(SELECT_ENTRY, log_id=log_id)
    entry = result.scalar()
    if entry is None:
        raise NotFoundError(f"No entry of the viewer's feed has log_id {log_id}.", field="log_id")
    return LogEntry.model_validate(entry)
