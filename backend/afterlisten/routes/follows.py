from uuid import UUID

from fastapi import APIRouter

from afterlisten.routes.dependencies import TransactionDep
from afterlisten.schemas.common import Page
from afterlisten.schemas.users import UserListItem
from afterlisten.services import follows

router = APIRouter(tags=["follows"])


@router.get("/users/{user_id}/followers")
async def list_followers(
    transaction: TransactionDep, user_id: UUID, cursor: str | None = None
) -> Page[UserListItem]:
    """The most recent follower first."""
    return await follows.list_users(transaction, user_id, "followers", cursor)


@router.get("/users/{user_id}/following")
async def list_following(
    transaction: TransactionDep, user_id: UUID, cursor: str | None = None
) -> Page[UserListItem]:
    """The most recently followed user first."""
    return await follows.list_users(transaction, user_id, "following", cursor)


@router.post("/follows/{user_id}", status_code=204)
async def follow_user(transaction: TransactionDep, user_id: UUID) -> None:
    await follows.follow_user(transaction, user_id)


@router.delete("/follows/{user_id}", status_code=204)
async def unfollow_user(transaction: TransactionDep, user_id: UUID) -> None:
    await follows.unfollow_user(transaction, user_id)
