from uuid import UUID

from sqlalchemy import bindparam, delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert

from afterlisten.db.database import UserTransaction
from afterlisten.db.functions import VIEWER_ID
from afterlisten.db.models.social import Block
from afterlisten.errors import UnknownIdError
from afterlisten.schemas.common import Page
from afterlisten.schemas.live import ResyncEvent
from afterlisten.schemas.users import UserSummary
from afterlisten.services.interactions import (
    convert_integrity_error,
    lock_user_pair,
    require_other_user,
)
from afterlisten.services.notifications import UserNotification, publish_notification
from afterlisten.services.pagination import build_page, decode_timestamp_cursor
from afterlisten.services.projections import select_user_summary

PAGE_SIZE = 30

SELECT_PAGE = (
    select(select_user_summary(Block.blocked_id), Block.created_at, Block.blocked_id)
    .where(
        Block.blocker_id == VIEWER_ID,
        tuple_(Block.created_at, Block.blocked_id)
        < tuple_(bindparam("created_at"), bindparam("blocked_id")),
    )
    .order_by(Block.created_at.desc(), Block.blocked_id.desc())
    .limit(PAGE_SIZE + 1)
)


async def list_blocked_users(transaction: UserTransaction, cursor: str | None) -> Page[UserSummary]:
    created_at, blocked_id = decode_timestamp_cursor(cursor)
    result = await transaction.execute(SELECT_PAGE, created_at=created_at, blocked_id=blocked_id)
    return build_page(UserSummary, result.all(), PAGE_SIZE)


async def publish_visibility_change(transaction: UserTransaction, user_id: UUID) -> None:
    notification = UserNotification(user_ids=[transaction.user_id, user_id], event=ResyncEvent())
    await publish_notification(transaction.connection, notification)


async def block_user(transaction: UserTransaction, user_id: UUID) -> None:
    """Block `user_id`, even if that user blocks the viewer and could later undo it."""
    require_other_user(transaction, user_id)
    await lock_user_pair(transaction, user_id)
    with convert_integrity_error(UnknownIdError("user", user_id)):
        result = await transaction.execute(
            insert(Block)
            .values(blocker_id=VIEWER_ID, blocked_id=user_id)
            .on_conflict_do_nothing()
            .returning(Block.blocked_id)
        )
    if result.first() is not None:
        await transaction.execute(select(func.delete_blocked_interactions(user_id)))
        await publish_visibility_change(transaction, user_id)


async def unblock_user(transaction: UserTransaction, user_id: UUID) -> None:
    result = await transaction.execute(
        delete(Block).where(Block.blocker_id == VIEWER_ID, Block.blocked_id == user_id)
    )
    if result.rowcount > 0:
        await publish_visibility_change(transaction, user_id)
