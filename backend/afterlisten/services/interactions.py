"""Concurrency control for writes that refer to another user: follows, likes, blocks, reports."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection

from afterlisten.db.database import UserTransaction
from afterlisten.errors import InvalidInputError, NotFoundError

ACQUIRE_LOCK = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("key"), 0)))


def build_unknown_user_error(user_id: UUID) -> NotFoundError:
    return NotFoundError(f"No user has user_id {user_id}.", field="user_id")


def require_other_user(transaction: UserTransaction, user_id: UUID) -> None:
    if user_id == transaction.user_id:
        raise InvalidInputError("user_id: must not be the viewer's id", field="user_id")


async def acquire_transaction_lock(connection: AsyncConnection, key: str) -> None:
    await connection.execute(ACQUIRE_LOCK, {"key": key})


async def lock_user_pair(transaction: UserTransaction, user_id: UUID) -> None:
    """Serialize the writes between the viewer and `user_id` until the transaction ends.

    A follow or like then either commits before a block, which deletes it, or sees the block.
    """
    first_id, second_id = sorted([transaction.user_id, user_id])
    await acquire_transaction_lock(transaction.connection, f"user_pair:{first_id}:{second_id}")


@contextmanager
def convert_integrity_error(not_found_error: NotFoundError) -> Iterator[None]:
    """Raise `not_found_error` when an insert refers to a row that is absent or being deleted."""
    try:
        yield
    except IntegrityError as error:
        raise not_found_error from error
