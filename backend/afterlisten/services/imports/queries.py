"""Reads the viewer's imports and their results."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import bindparam, func, select, true, tuple_

from afterlisten.db.database import UserTransaction
from afterlisten.db.functions import VIEWER_ID
from afterlisten.db.models.imports import HistoryImport, UploadedPodcast, UploadedRow
from afterlisten.errors import NotFoundError
from afterlisten.schemas.common import Page
from afterlisten.schemas.fields import MAX_INT4
from afterlisten.schemas.imports import (
    ImportCounts,
    ImportDetail,
    ImportPodcast,
    ImportSummary,
    UnmatchedRow,
)
from afterlisten.services.pagination import build_page, decode_cursor, decode_timestamp_cursor
from afterlisten.services.projections import build_json_object

IMPORT_PAGE_SIZE = 20
UNMATCHED_PAGE_SIZE = 50
POSITION_SORT_KEY = TypeAdapter(tuple[Annotated[int, Field(ge=0, le=MAX_INT4)]])

COUNT_COLUMNS = {name: getattr(UploadedPodcast, name) for name in ImportCounts.model_fields}
IS_VIEWER_IMPORT = (HistoryImport.user_id == VIEWER_ID) & (
    HistoryImport.id == bindparam("import_id")
)
# A podcast whose requests keep failing does not block the others.
PROCESSING_ORDER = (UploadedPodcast.failure_count, UploadedPodcast.position)

TOTALS = (
    select(*(func.sum(column).label(name) for name, column in COUNT_COLUMNS.items()))
    .where(UploadedPodcast.import_id == HistoryImport.id)
    .lateral()
)
SELECT_SUMMARIES = select(
    build_json_object(
        id=HistoryImport.id,
        source=HistoryImport.source,
        status=HistoryImport.status,
        created_at=HistoryImport.created_at,
        skipped_count=HistoryImport.skipped_count,
        ignored_columns=HistoryImport.ignored_columns,
        **dict(TOTALS.c.items()),
    )
).join_from(HistoryImport, TOTALS, true())
SELECT_SUMMARY = SELECT_SUMMARIES.where(IS_VIEWER_IMPORT)
SELECT_IMPORT_PAGE = (
    SELECT_SUMMARIES.add_columns(HistoryImport.created_at, HistoryImport.id)
    .where(
        HistoryImport.user_id == VIEWER_ID,
        tuple_(HistoryImport.created_at, HistoryImport.id)
        < tuple_(bindparam("created_at"), bindparam("import_id")),
    )
    .order_by(HistoryImport.created_at.desc(), HistoryImport.id.desc())
    .limit(IMPORT_PAGE_SIZE + 1)
)
LOCK_IMPORT = select(HistoryImport.id).where(IS_VIEWER_IMPORT).with_for_update()

SELECT_PODCASTS = (
    select(
        build_json_object(
            id=UploadedPodcast.id,
            title=UploadedPodcast.title,
            status=UploadedPodcast.status,
            **COUNT_COLUMNS,
        )
    )
    .where(UploadedPodcast.import_id == bindparam("import_id"))
    .order_by(*PROCESSING_ORDER)
)
SELECT_PODCAST = SELECT_PODCASTS.where(UploadedPodcast.id == bindparam("podcast_id"))

SELECT_UNMATCHED_PAGE = (
    select(
        build_json_object(
            id=UploadedRow.id,
            podcast_title=UploadedPodcast.title,
            episode_title=UploadedRow.episode_title,
            row_number=UploadedRow.row_number,
            reason=UploadedRow.unmatched_reason,
        ),
        UploadedRow.position,
    )
    .join_from(UploadedRow, UploadedPodcast)
    .where(
        UploadedRow.import_id == bindparam("import_id"),
        UploadedRow.unmatched_reason.is_not(None),
        UploadedRow.position > bindparam("position"),
    )
    .order_by(UploadedRow.position)
    .limit(UNMATCHED_PAGE_SIZE + 1)
)


def build_not_found_error(import_id: UUID) -> NotFoundError:
    return NotFoundError(f"The viewer has no import with import_id {import_id}.", field="import_id")


async def lock_import(transaction: UserTransaction, import_id: UUID) -> None:
    """Make confirming, advancing and undoing one import run in sequence."""
    result = await transaction.execute(LOCK_IMPORT, import_id=import_id)
    if result.first() is None:
        raise build_not_found_error(import_id)


async def get_summary(transaction: UserTransaction, import_id: UUID) -> ImportSummary:
    result = await transaction.execute(SELECT_SUMMARY, import_id=import_id)
    summary = result.scalar()
    if summary is None:
        raise build_not_found_error(import_id)
    return ImportSummary.model_validate(summary)


async def get_import(transaction: UserTransaction, import_id: UUID) -> ImportDetail:
    summary = await get_summary(transaction, import_id)
    result = await transaction.execute(SELECT_PODCASTS, import_id=import_id)
    return ImportDetail(**dict(summary), podcasts=list(result.scalars()))


async def get_podcast(
    transaction: UserTransaction, import_id: UUID, podcast_id: UUID
) -> ImportPodcast:
    result = await transaction.execute(SELECT_PODCAST, import_id=import_id, podcast_id=podcast_id)
    return ImportPodcast.model_validate(result.scalar_one())


async def list_imports(transaction: UserTransaction, cursor: str | None) -> Page[ImportSummary]:
    created_at, import_id = decode_timestamp_cursor(cursor)
    result = await transaction.execute(
        SELECT_IMPORT_PAGE, created_at=created_at, import_id=import_id
    )
    return build_page(ImportSummary, result.all(), IMPORT_PAGE_SIZE)


async def list_unmatched_rows(
    transaction: UserTransaction, import_id: UUID, cursor: str | None
) -> Page[UnmatchedRow]:
    [position] = (-1,) if cursor is None else decode_cursor(cursor, POSITION_SORT_KEY)
    summary = await get_summary(transaction, import_id)
    result = await transaction.execute(
        SELECT_UNMATCHED_PAGE, import_id=summary.id, position=position
    )
    return build_page(UnmatchedRow, result.all(), UNMATCHED_PAGE_SIZE)
