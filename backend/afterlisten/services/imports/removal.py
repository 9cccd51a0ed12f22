"""Removes imports: on the owner's request, and when they are abandoned."""

import asyncio
import logging
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select

from afterlisten.db.database import Database, UserTransaction
from afterlisten.db.models.imports import HistoryImport, UploadedRow
from afterlisten.db.models.logs import Log
from afterlisten.schemas.imports import UndoResult
from afterlisten.services.imports.queries import lock_import

logger = logging.getLogger(__name__)

PURGE_INTERVAL_SECONDS = 600

IS_IMPORT_ROW = UploadedRow.import_id == bindparam("import_id")
# An array, not a join: right after an import the planner's statistics describe much smaller
# tables, and it then chooses a quadratic nested loop.
IMPORTED_LOG_IDS = func.array(select(UploadedRow.log_id).where(IS_IMPORT_ROW).scalar_subquery())
DELETE_UNEDITED_LOGS = delete(Log).where(
    Log.id == func.any(IMPORTED_LOG_IDS), Log.updated_at == Log.created_at
)
# Deleting a log also deletes its row, so this counts the logs that remain.
COUNT_IMPORTED_LOGS = select(func.count(UploadedRow.log_id)).where(IS_IMPORT_ROW)


async def undo_import(transaction: UserTransaction, import_id: UUID) -> UndoResult:
    """Delete the import and its unedited logs. These are in no feed, so no event is published."""
    await lock_import(transaction, import_id)
    deletion = await transaction.execute(DELETE_UNEDITED_LOGS, import_id=import_id)
    remainder = await transaction.execute(COUNT_IMPORTED_LOGS, import_id=import_id)
    await transaction.execute(delete(HistoryImport).where(HistoryImport.id == import_id))
    return UndoResult(removed_count=deletion.rowcount, kept_count=remainder.scalar_one())


async def purge_abandoned_imports(database: Database) -> None:
    """Delete every user's unfinished imports that were idle for 7 days. Their logs stay."""
    async with database.begin_anonymous_transaction() as connection:
        await connection.execute(select(func.purge_abandoned_imports()))


async def run_purge_loop(database: Database, interval_seconds: float) -> None:
    while True:
        await asyncio.sleep(interval_seconds)
        try:
            await purge_abandoned_imports(database)
        except Exception:
            logger.exception("purge_abandoned_imports failed; retrying in %s s", interval_seconds)
