"""Removes imports: on the owner's request, and when they are abandoned."""

import asyncio
import logging
from uuid import UUID

from sqlalchemy import any_, bindparam, delete, func, select

from afterlisten.db.database import Database, UserTransaction
from afterlisten.db.models.imports import HistoryImport, UploadedRow
from afterlisten.db.models.logs import Log
from afterlisten.schemas.imports import UndoResult
from afterlisten.services.activity import publish_activity_change
from afterlisten.services.imports.queries import lock_import

logger = logging.getLogger(__name__)

PURGE_INTERVAL_SECONDS = 600

SELECT_LOG_IDS = select(UploadedRow.log_id).where(
    UploadedRow.import_id == bindparam("import_id"), UploadedRow.log_id.is_not(None)
)
# PostgreSQL hashes an array parameter. A join or subquery can take quadratic time here, because
# right after an import the planner's statistics describe much smaller tables.
DELETE_UNEDITED_LOGS = delete(Log).where(
    Log.id == any_(bindparam("log_ids")), Log.updated_at == Log.created_at
)


async def undo_import(transaction: UserTransaction, import_id: UUID) -> UndoResult:
    """Delete the import and its unedited logs. These are in no feed, but may have likes."""
    await lock_import(transaction, import_id)
    log_ids = (await transaction.execute(SELECT_LOG_IDS, import_id=import_id)).scalars().all()
    removed_count = (await transaction.execute(DELETE_UNEDITED_LOGS, log_ids=log_ids)).rowcount
    await transaction.execute(delete(HistoryImport).where(HistoryImport.id == import_id))
    await publish_activity_change(transaction, transaction.user_id)
    return UndoResult(removed_count=removed_count, kept_count=len(log_ids) - removed_count)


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
