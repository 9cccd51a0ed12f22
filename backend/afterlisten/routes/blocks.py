from uuid import UUID

from fastapi import APIRouter

from afterlisten.routes.dependencies import TransactionDep
from afterlisten.schemas.common import Page
from afterlisten.schemas.users import UserSummary
from afterlisten.services import blocks

router = APIRouter(prefix="/blocks", tags=["blocks"])


@router.get("")
async def list_blocked_users(
    transaction: TransactionDep, cursor: str | None = None
) -> Page[UserSummary]:
    """The users that the viewer blocks, most recently blocked first."""
    return await blocks.list_blocked_users(transaction, cursor)


@router.post("/{user_id}", status_code=204)
async def block_user(transaction: TransactionDep, user_id: UUID) -> None:
    """Hides the two users from each other, and deletes the follows and likes between them."""
    await blocks.block_user(transaction, user_id)


@router.delete("/{user_id}", status_code=204)
async def unblock_user(transaction: TransactionDep, user_id: UUID) -> None:
    await blocks.unblock_user(transaction, user_id)
