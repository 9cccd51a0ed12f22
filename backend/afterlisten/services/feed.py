"""The posted logs of the users that the viewer follows, newest first."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    SQLColumnExpression,
    Text,
    bindparam,
    func,
    literal_column,
    select,
    true,
    tuple_,
)

from afterlisten.db.functions import VIEWER_ID, is_visible_to_viewer
from afterlisten.db.models.logs import Log
from afterlisten.db.models.social import Follow
from afterlisten.errors import NotFoundError
from afterlisten.schemas.log_entries import LogEntry
from afterlisten.services.pagination import MIN_TIMESTAMP, build_page_json, decode_timestamp_cursor
from afterlisten.services.projections import is_following, select_log_entry
from afterlisten.services.session_queries import SessionQuery, SessionReader

PAGE_SIZE = 20
SAMPLED_FOLLOWEE_COUNT = 100


def inline_integer(value: int) -> ColumnElement[int]:
    """Write `value` into the SQL text, because a generic plan does not know parameter values."""
    return literal_column(str(value), Integer())


def select_logs_before_cursor(
    user_id: SQLColumnExpression[UUID], limit: int
) -> Select[datetime | None, UUID]:
    return (
        select(Log.posted_at, Log.id)
        .where(
            Log.user_id == user_id,
            Log.posted_at.is_not(None),
            tuple_(Log.posted_at, Log.id) < tuple_(bindparam("posted_at"), bindparam("log_id")),
        )
        .order_by(Log.posted_at.desc(), Log.id.desc())
        .limit(inline_integer(limit))
        .correlate_except(Log)
    )


SELECT_FOLLOWEES = select(Follow.followee_id).where(
    Follow.follower_id == VIEWER_ID, is_visible_to_viewer(Follow.followee_id)
)

# If the newest logs of a sample of followees fill a page, no older log can be on the page.
# With that lower bound, the index scan of most followees ends at its first entry.
SAMPLE = SELECT_FOLLOWEES.limit(inline_integer(SAMPLED_FOLLOWEE_COUNT)).subquery()
NEWEST_LOG = select_logs_before_cursor(SAMPLE.c.followee_id, limit=1).lateral()
MIN_POSTED_AT = (
    select(NEWEST_LOG.c.posted_at)
    .join_from(SAMPLE, NEWEST_LOG, true())
    .order_by(NEWEST_LOG.c.posted_at.desc())
    .offset(inline_integer(PAGE_SIZE))
    .limit(inline_integer(1))
    .scalar_subquery()
)

FOLLOWEES = SELECT_FOLLOWEES.subquery()
CANDIDATE_LOGS = (
    select_logs_before_cursor(FOLLOWEES.c.followee_id, limit=PAGE_SIZE + 1)
    .where(Log.posted_at >= func.coalesce(MIN_POSTED_AT, MIN_TIMESTAMP))
    .lateral()
)
SELECT_PAGE = SessionQuery(
    select(
        select_log_entry(CANDIDATE_LOGS.c.id).cast(Text),
        CANDIDATE_LOGS.c.posted_at,
        CANDIDATE_LOGS.c.id,
    )
    .join_from(FOLLOWEES, CANDIDATE_LOGS, true())
    .order_by(CANDIDATE_LOGS.c.posted_at.desc(), CANDIDATE_LOGS.c.id.desc())
    .limit(inline_integer(PAGE_SIZE + 1))
)

SELECT_ENTRY = SessionQuery(
    select(select_log_entry(Log.id)).where(
        Log.id == bindparam("log_id"),
        Log.posted_at.is_not(None),
        is_following(VIEWER_ID, Log.user_id),
        is_visible_to_viewer(Log.user_id),
    )
)


async def fetch_page_json(reader: SessionReader, cursor: str | None) -> str:
    """Return a Page[LogEntry] as JSON. Models would add 60% to the request's time in Python."""
    posted_at, log_id = decode_timestamp_cursor(cursor)
    rows = await reader.fetch_rows(SELECT_PAGE, posted_at=posted_at, log_id=log_id)
    return build_page_json(rows, PAGE_SIZE)


async def get_entry(reader: SessionReader, log_id: UUID) -> LogEntry:
    rows = await reader.fetch_rows(SELECT_ENTRY, log_id=log_id)
    if not rows:
        raise NotFoundError(f"No entry of the viewer's feed has log_id {log_id}.", field="log_id")
    return LogEntry.model_validate(rows[0][0])
