"""One user's logs: filtered, searched and sorted."""

from datetime import date
from functools import cache
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import (
    Executable,
    Integer,
    Numeric,
    bindparam,
    cast,
    extract,
    func,
    literal_column,
    select,
    tuple_,
)

from afterlisten.db.database import UserTransaction
from afterlisten.db.functions import escape_search_query
from afterlisten.db.models.logs import EpisodeSearchText, Log
from afterlisten.schemas.common import Page
from afterlisten.schemas.history import HistoryParameters, HistorySort, LogYears
from afterlisten.schemas.log_entries import LogEntry
from afterlisten.services.pagination import CursorTimestamp, build_page, decode_cursor
from afterlisten.services.projections import Expression, select_log_entry
from afterlisten.services.visibility import require_visible_user

PAGE_SIZE = 30

# Unrated logs sort last. The literal must equal the one in ix_logs_history_by_rating.
SORT_RATING = func.coalesce(Log.rating, literal_column("0.0"), type_=Numeric(asdecimal=False))
CursorRating = Annotated[float, Field(strict=True, ge=0, le=10)]

DATE_SORT_COLUMNS: dict[str, Expression] = {
    "listened_on": Log.listened_on,
    "created_at": Log.created_at,
    "log_id": Log.id,
}
# Each column is keyed by the name of the parameter that holds its cursor value.
SORT_COLUMNS: dict[HistorySort, dict[str, Expression]] = {
    "date": DATE_SORT_COLUMNS,
    "rating": {"rating": SORT_RATING, **DATE_SORT_COLUMNS},
}
SORT_KEYS: dict[HistorySort, TypeAdapter[tuple[object, ...]]] = {
    "date": TypeAdapter(tuple[date, CursorTimestamp, UUID]),
    "rating": TypeAdapter(tuple[CursorRating, date, CursorTimestamp, UUID]),
}

LISTENED_YEAR = cast(extract("year", Log.listened_on), Integer)
SELECT_YEARS = (
    select(LISTENED_YEAR)
    .distinct()
    .where(Log.user_id == bindparam("user_id"))
    .order_by(LISTENED_YEAR.desc())
)

ESCAPED_QUERY = escape_search_query(bindparam("query"))
# A scalar subquery stays one index lookup per log. EXISTS may become a scan of all episodes.
TITLES_MATCH_QUERY = (
    select(EpisodeSearchText.search_text.contains(ESCAPED_QUERY))
    .where(EpisodeSearchText.episode_id == Log.episode_id)
    .scalar_subquery()
)
MATCHES_QUERY = Log.search_review.contains(ESCAPED_QUERY) | TITLES_MATCH_QUERY


@cache
def build_page_statement(
    *, sort: HistorySort, favorites_only: bool, has_cursor: bool, has_year: bool, has_query: bool
) -> Executable:
    sort_columns = SORT_COLUMNS[sort]
    statement = (
        select(select_log_entry(Log.id), *sort_columns.values())
        .where(Log.user_id == bindparam("user_id"))
        .order_by(*(column.desc() for column in sort_columns.values()))
        .limit(PAGE_SIZE + 1)
    )
    if favorites_only:
        statement = statement.where(Log.favorite)
    if has_cursor:
        cursor_key = tuple_(*(bindparam(name) for name in sort_columns))
        statement = statement.where(tuple_(*sort_columns.values()) < cursor_key)
    if has_year:
        year = bindparam("year", type_=Integer())
        statement = statement.where(
            Log.listened_on.between(func.make_date(year, 1, 1), func.make_date(year, 12, 31))
        )
    if has_query:
        statement = statement.where(MATCHES_QUERY)
    return statement


def decode_cursor_parameters(cursor: str | None, sort: HistorySort) -> dict[str, object]:
    if cursor is None:
        return {}
    sort_key = decode_cursor(cursor, SORT_KEYS[sort])
    return dict(zip(SORT_COLUMNS[sort], sort_key, strict=True))


async def list_logs(
    transaction: UserTransaction, user_id: UUID, parameters: HistoryParameters
) -> Page[LogEntry]:
    await require_visible_user(transaction, user_id)
    statement = build_page_statement(
        sort=parameters.sort,
        favorites_only=parameters.favorite,
        has_cursor=parameters.cursor is not None,
        has_year=parameters.year is not None,
        has_query=parameters.q is not None,
    )
    result = await transaction.execute(
        statement,
        user_id=user_id,
        year=parameters.year,
        query=parameters.q,
        **decode_cursor_parameters(parameters.cursor, parameters.sort),
    )
    return build_page(LogEntry, result.all(), PAGE_SIZE)


async def list_years(transaction: UserTransaction, user_id: UUID) -> LogYears:
    await require_visible_user(transaction, user_id)
    result = await transaction.execute(SELECT_YEARS, user_id=user_id)
    return LogYears(years=list(result.scalars()))
