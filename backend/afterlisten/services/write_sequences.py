"""Rejects a log write that the network delivers after a newer write of the same session."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from afterlisten.db.database import UserTransaction
from afterlisten.db.models.logs import LogWriteSequence
from afterlisten.errors import ConflictError, UnauthenticatedError

# A reinstall restarts the numbers while the session survives, so a stored sequence must expire.
SEQUENCE_TTL = timedelta(minutes=15)

IS_EXPIRED = LogWriteSequence.received_at < func.now() - SEQUENCE_TTL
IS_SESSION_ROW = LogWriteSequence.session_id == bindparam("session_id")

NEW_SEQUENCE = insert(LogWriteSequence).excluded.sequence
# The row stays locked until the transaction ends, which serializes concurrent writes.
UPSERT_SEQUENCE = (
    insert(LogWriteSequence)
    .on_conflict_do_update(
        index_elements=[LogWriteSequence.session_id, LogWriteSequence.episode_id],
        set_={"sequence": NEW_SEQUENCE, "received_at": func.now()},
        where=(LogWriteSequence.sequence <= NEW_SEQUENCE) | IS_EXPIRED,
    )
    .returning(LogWriteSequence.sequence)
)

# Without SKIP LOCKED, two writes that each renew an expired row would deadlock.
EXPIRED_EPISODE_IDS = (
    select(LogWriteSequence.episode_id)
    .where(IS_SESSION_ROW, IS_EXPIRED)
    .with_for_update(skip_locked=True)
)
DELETE_EXPIRED_SEQUENCES = delete(LogWriteSequence).where(
    IS_SESSION_ROW, LogWriteSequence.episode_id.in_(EXPIRED_EPISODE_IDS)
)


async def advance_sequence(
    transaction: UserTransaction, session_id: UUID, episode_id: int, sequence: int | None
) -> None:
    """Store `sequence`, or raise ConflictError if a higher one arrived within SEQUENCE_TTL."""
    if sequence is None:
        return
    try:
        result = await transaction.execute(
            UPSERT_SEQUENCE, session_id=session_id, episode_id=episode_id, sequence=sequence
        )
    except IntegrityError as error:
        raise UnauthenticatedError("The session was signed out during the request.") from error
    if result.first() is None:
        raise ConflictError(
            f"sequence: a write newer than {sequence} was applied to episode_id {episode_id}",
            field="sequence",
        )
    await transaction.execute(DELETE_EXPIRED_SEQUENCES, session_id=session_id)
