from typing import Literal
from uuid import UUID

from sqlalchemy import Executable, bindparam, delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute

from afterlisten.db.database import UserTransaction
from afterlisten.db.functions import VIEWER_ID, is_visible_to_viewer
from afterlisten.db.models.social import Follow
from afterlisten.errors import UnknownIdError
from afterlisten.schemas.common import Page
from afterlisten.schemas.users import UserListItem
from afterlisten.services.activity import publish_activity_change
from afterlisten.services.interactions import (
    convert_integrity_error,
    lock_user_pair,
    require_other_user,
)
from afterlisten.services.pagination import build_page, decode_timestamp_cursor
from afterlisten.services.projections import select_user_list_item
from afterlisten.services.visibility import require_visible_user

FollowList = Literal["followers", "following"]

PAGE_SIZE = 30


def build_page_query(
    owner_id: InstrumentedAttribute[UUID], listed_id: InstrumentedAttribute[UUID]
) -> Executable:
    return (
        select(select_user_list_item(listed_id), Follow.created_at, listed_id)
        .where(
            owner_id == bindparam("user_id"),
            is_visible_to_viewer(listed_id),
            tuple_(Follow.created_at, listed_id)
            < tuple_(bindparam("created_at"), bindparam("listed_id")),
        )
        .order_by(Follow.created_at.desc(), listed_id.desc())
        .limit(PAGE_SIZE + 1)
    )


SELECT_PAGE: dict[FollowList, Executable] = {
    "followers": build_page_query(Follow.followee_id, Follow.follower_id),
    "following": build_page_query(Follow.follower_id, Follow.followee_id),
}

INSERT_FOLLOW = (
    insert(Follow)
    .values(follower_id=VIEWER_ID, followee_id=bindparam("user_id"))
    .on_conflict_do_nothing()
    .returning(Follow.followee_id)
)

DELETE_FOLLOW = delete(Follow).where(
    Follow.follower_id == VIEWER_ID, Follow.followee_id == bindparam("user_id")
)


async def list_users(
    transaction: UserTransaction, user_id: UUID, follow_list: FollowList, cursor: str | None
) -> Page[UserListItem]:
    created_at, listed_id = decode_timestamp_cursor(cursor)
    await require_visible_user(transaction, user_id)
    result = await transaction.execute(
        SELECT_PAGE[follow_list], user_id=user_id, created_at=created_at, listed_id=listed_id
    )
    return build_page(UserListItem, result.all(), PAGE_SIZE)


async def follow_user(transaction: UserTransaction, user_id: UUID) -> None:
    require_other_user(transaction, user_id)
    await lock_user_pair(transaction, user_id)
    await require_visible_user(transaction, user_id)
    with convert_integrity_error(UnknownIdError("user", user_id)):
        result = await transaction.execute(INSERT_FOLLOW, user_id=user_id)
    if result.first() is not None:
        await publish_activity_change(transaction, user_id)


async def unfollow_user(transaction: UserTransaction, user_id: UUID) -> None:
    await require_visible_user(transaction, user_id)
    result = await transaction.execute(DELETE_FOLLOW, user_id=user_id)
    if result.rowcount > 0:
        await publish_activity_change(transaction, user_id)
