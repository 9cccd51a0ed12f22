"""Writes the logs and the counts of matched or skipped podcasts."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import any_, bindparam, case, delete, exists, func, null, select, update
from sqlalchemy.dialects.postgresql import insert

from afterlisten.db.database import UserTransaction
from afterlisten.db.functions import VIEWER_ID
from afterlisten.db.models.imports import HistoryImport, UploadedPodcast, UploadedRow
from afterlisten.db.models.logs import ListenLaterItem, Log
from afterlisten.services.imports.history import Listen
from afterlisten.services.imports.matching import Outcome
from afterlisten.services.imports.row_sets import build_row_set

NEW_LOGS = build_row_set(
    Log.episode_id, Log.listened_on, Log.rating, Log.review, Log.favorite, Log.spoiler
)
# posted_at stays null, which keeps the logs out of feeds.
INSERT_LOGS = (
    insert(Log)
    .from_select(
        ["user_id", *NEW_LOGS.c.keys()],
        # Concurrent imports of one user then take their locks in the same order.
        select(VIEWER_ID, NEW_LOGS).order_by(NEW_LOGS.c.episode_id),
    )
    .on_conflict_do_nothing(index_elements=[Log.user_id, Log.episode_id])
    .returning(Log.episode_id, Log.id)
)
DELETE_LISTEN_LATER_ITEMS = delete(ListenLaterItem).where(
    ListenLaterItem.user_id == VIEWER_ID,
    ListenLaterItem.episode_id == any_(bindparam("episode_ids")),
)

RESULT_ROWS = build_row_set(
    UploadedRow.import_id,
    UploadedRow.import_podcast_id,
    UploadedRow.position,
    UploadedRow.row_number,
    UploadedRow.episode_title,
    UploadedRow.log_id,
    UploadedRow.unmatched_reason,
)
INSERT_RESULT_ROWS = insert(UploadedRow).from_select(RESULT_ROWS.c.keys(), select(RESULT_ROWS))

HAS_PENDING_PODCAST = exists().where(
    UploadedPodcast.import_id == HistoryImport.id, UploadedPodcast.status == "pending"
)
UPDATE_IMPORT_STATUS = (
    update(HistoryImport)
    .where(HistoryImport.id == bindparam("import_id"))
    .values(status=case((HAS_PENDING_PODCAST, "running"), else_="completed"), updated_at=func.now())
)


@dataclass(frozen=True, slots=True)
class RowResult:
    position: int
    listen: Listen
    outcome: Outcome


async def insert_logs(
    transaction: UserTransaction, results: Sequence[RowResult]
) -> dict[Outcome, str]:
    """Log the matched episodes that have no log yet. Return the new log ids by episode id."""
    logs = [
        {
            "episode_id": result.outcome,
            "listened_on": str(result.listen.listened_on),
            "rating": result.listen.rating,
            "review": result.listen.review,
            "favorite": result.listen.favorite,
            "spoiler": result.listen.spoiler,
        }
        for result in results
        if isinstance(result.outcome, int)
    ]
    inserted_logs = await transaction.execute(INSERT_LOGS, rows=logs)
    log_ids = {log.episode_id: str(log.id) for log in inserted_logs}
    await transaction.execute(DELETE_LISTEN_LATER_ITEMS, episode_ids=list(log_ids))
    return log_ids


async def save_results(
    transaction: UserTransaction, import_id: UUID, podcast_id: UUID, results: Sequence[RowResult]
) -> None:
    """Complete the pending podcast `podcast_id`. The caller holds the import's lock."""
    log_ids = await insert_logs(transaction, results)
    rows = [
        {
            "import_id": str(import_id),
            "import_podcast_id": str(podcast_id),
            "position": result.position,
            "row_number": result.listen.row_number,
            "episode_title": result.listen.title,
            "log_id": log_ids.get(result.outcome),
            "unmatched_reason": result.outcome if isinstance(result.outcome, str) else None,
        }
        for result in results
        if isinstance(result.outcome, str) or result.outcome in log_ids
    ]
    await transaction.execute(
        delete(UploadedRow).where(
            UploadedRow.import_id == import_id, UploadedRow.import_podcast_id == podcast_id
        )
    )
    await transaction.execute(INSERT_RESULT_ROWS, rows=rows)
    await transaction.execute(
        update(UploadedPodcast)
        .where(UploadedPodcast.import_id == import_id, UploadedPodcast.id == podcast_id)
        .values(
            status="completed",
            feed_url_hash=null(),
            imported_count=len(log_ids),
            unmatched_count=len(rows) - len(log_ids),
            already_logged_count=len(results) - len(rows),
        )
    )
    await transaction.execute(UPDATE_IMPORT_STATUS, import_id=import_id)


async def save_skipped_podcasts(transaction: UserTransaction, import_id: UUID) -> None:
    """Complete every pending podcast with all rows unmatched. The caller holds the lock."""
    await transaction.execute(
        update(UploadedRow)
        .where(UploadedRow.import_id == import_id, UploadedRow.listen.is_not(None))
        .values(listen=null(), unmatched_reason="podcast_skipped")
    )
    await transaction.execute(
        update(UploadedPodcast)
        .where(UploadedPodcast.import_id == import_id, UploadedPodcast.status == "pending")
        .values(status="completed", feed_url_hash=null(), unmatched_count=UploadedPodcast.row_count)
    )
    await transaction.execute(UPDATE_IMPORT_STATUS, import_id=import_id)
