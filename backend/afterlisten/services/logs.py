"""Saves and deletes the viewer's logs, and publishes each change to the viewer's followers."""

from typing import Literal

from sqlalchemy import bindparam, delete, false, func, select, update
from sqlalchemy.dialects.postgresql import insert

from afterlisten.db.database import UserTransaction
from afterlisten.db.functions import VIEWER_ID
from afterlisten.db.models.logs import Log
from afterlisten.schemas.live import LogEvent
from afterlisten.schemas.log_entries import LogEntry
from afterlisten.schemas.logs import LogRecord, LogWrite
from afterlisten.services import listen_later
from afterlisten.services.activity import publish_activity_change
from afterlisten.services.notifications import FollowersNotification, publish_notification
from afterlisten.services.projections import (
    build_json_object,
    get_log_record_fields,
    select_log_entry,
)

LOG_RECORD = build_json_object(**get_log_record_fields(Log))
IS_VIEWER_LOG = (Log.user_id == VIEWER_ID) & (Log.episode_id == bindparam("episode_id"))

# On a conflict this returns no row, like DO NOTHING, but also locks the stored log, so that
# concurrent writes to one log run in sequence.
INSERT_OR_LOCK_LOG = (
    insert(Log)
    .values(user_id=VIEWER_ID, posted_at=func.now())
    .on_conflict_do_update(
        index_elements=[Log.user_id, Log.episode_id], set_={"rating": Log.rating}, where=false()
    )
    .returning(LOG_RECORD)
)
SELECT_RECORD = select(LOG_RECORD).where(IS_VIEWER_LOG)
SELECT_ENTRY = select(select_log_entry(Log.id)).where(IS_VIEWER_LOG)
DELETE_LOG = delete(Log).where(IS_VIEWER_LOG).returning(LOG_RECORD)


async def save_log(transaction: UserTransaction, episode_id: int, write: LogWrite) -> LogEntry:
    """Create or update the viewer's log of `episode_id`, which must be a cached episode."""
    values = clear_spoiler_without_review(write.model_dump(exclude={"unchanged_fields"}))
    result = await transaction.execute(INSERT_OR_LOCK_LOG, episode_id=episode_id, **values)
    inserted_record = result.scalar()
    if inserted_record is None:
        await update_log(transaction, episode_id, write)
    else:
        await publish_event(transaction, "log.created", LogRecord.model_validate(inserted_record))
        await listen_later.remove_episode(transaction, episode_id)
    result = await transaction.execute(SELECT_ENTRY, episode_id=episode_id)
    return LogEntry.model_validate(result.scalar_one())


async def update_log(transaction: UserTransaction, episode_id: int, write: LogWrite) -> None:
    result = await transaction.execute(SELECT_RECORD, episode_id=episode_id)
    log = LogRecord.model_validate(result.scalar_one())
    changes = get_changed_values(log, write)
    if not changes:
        return
    if "listened_on" in changes:
        await listen_later.remove_episode(transaction, episode_id)
    if "review" in changes and changes["review"] is None:
        # A trigger deletes the review's likes, which are entries of its author's activity.
        await publish_activity_change(transaction, log.user_id)

    # now() is the start of the transaction, which can precede the write that held the lock.
    timestamp = func.statement_timestamp()
    statement = update(Log).where(Log.id == log.id).values(**changes, updated_at=timestamp)
    if log.posted_at is not None:
        await publish_event(transaction, "log.updated", log)
    elif changes.get("rating") is not None or changes.get("review") is not None:
        statement = statement.values(posted_at=timestamp)
        await publish_event(transaction, "log.created", log)
    await transaction.execute(statement)


async def delete_log(transaction: UserTransaction, episode_id: int) -> None:
    result = await transaction.execute(DELETE_LOG, episode_id=episode_id)
    deleted_record = result.scalar()
    if deleted_record is None:
        return
    log = LogRecord.model_validate(deleted_record)
    if log.posted_at is not None:
        await publish_event(transaction, "log.deleted", log)
    if log.review is not None:
        await publish_activity_change(transaction, log.user_id)


def get_changed_values(log: LogRecord, write: LogWrite) -> dict[str, object]:
    stored_values = log.model_dump()
    edited_values = write.model_dump(
        exclude_unset=True, exclude={"unchanged_fields", *write.unchanged_fields}
    )
    values = clear_spoiler_without_review(stored_values | edited_values)
    return {name: value for name, value in values.items() if value != stored_values[name]}


def clear_spoiler_without_review(values: dict[str, object]) -> dict[str, object]:
    return values | {"spoiler": False} if values["review"] is None else values


async def publish_event(
    transaction: UserTransaction,
    event_type: Literal["log.created", "log.updated", "log.deleted"],
    log: LogRecord,
) -> None:
    event = LogEvent(type=event_type, log_id=log.id, user_id=log.user_id, episode_id=log.episode_id)
    await publish_notification(
        transaction.connection, FollowersNotification(followee_id=log.user_id, event=event)
    )
