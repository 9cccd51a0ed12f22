"""Concurrency control for writes that refer to another user: follows, likes, blocks, reports."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy.exc import IntegrityError

from afterlisten.db.database import UserTransaction
from afterlisten.db.locks import acquire_transaction_lock
from afterlisten.errors import InvalidInputError, NotFoundError


def require_other_user(transaction: UserTransaction, user_id: UUID) -> None:
    if user_id == transaction.user_id:
        raise InvalidInputError("user_id: must not be the viewer's id", field="user_id")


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
