from uuid import UUID

from sqlalchemy import Uuid, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from afterlisten.db.database import UserTransaction
from afterlisten.db.functions import VIEWER_ID, is_visible_to_viewer
from afterlisten.db.models.logs import Log
from afterlisten.db.models.social import Like
from afterlisten.errors import InvalidInputError, UnknownIdError
from afterlisten.services.activity import publish_activity_change
from afterlisten.services.interactions import convert_integrity_error, lock_user_pair

SELECT_VISIBLE_LOG = select(Log.user_id, Log.review).where(
    Log.id == bindparam("log_id"), is_visible_to_viewer(Log.user_id)
)

LOCK_LOG = select(func.lock_log_for_share(bindparam("log_id", type_=Uuid())))

INSERT_LIKE = (
    insert(Like)
    .values(user_id=VIEWER_ID, log_id=bindparam("log_id"))
    .on_conflict_do_nothing()
    .returning(Like.log_id)
)

DELETE_LIKE = (
    delete(Like)
    .where(Like.user_id == VIEWER_ID, Like.log_id == bindparam("log_id"))
    .returning(Like.author_id)
)


async def require_likeable_log(transaction: UserTransaction, log_id: UUID) -> UUID:
    """Return the id of the log's author, or raise if the viewer cannot like the log."""
    result = await transaction.execute(SELECT_VISIBLE_LOG, log_id=log_id)
    log = result.first()
    if log is None:
        raise UnknownIdError("log", log_id)
    author_id: UUID = log.user_id
    if author_id == transaction.user_id or log.review is None:
        raise InvalidInputError("log_id: must be another user's log with a review", field="log_id")
    return author_id


async def like_review(transaction: UserTransaction, log_id: UUID) -> None:
    author_id = await require_likeable_log(transaction, log_id)
    await lock_user_pair(transaction, author_id)
    await transaction.execute(LOCK_LOG, log_id=log_id)
    # A block or the removal of the review may have committed before the locks were acquired.
    await require_likeable_log(transaction, log_id)
    with convert_integrity_error(UnknownIdError("log", log_id)):
        result = await transaction.execute(INSERT_LIKE, log_id=log_id)
    if result.first() is not None:
        await publish_activity_change(transaction, author_id)


async def unlike_review(transaction: UserTransaction, log_id: UUID) -> None:
    result = await transaction.execute(DELETE_LIKE, log_id=log_id)
    if (author_id := result.scalar()) is not None:
        await publish_activity_change(transaction, author_id)
