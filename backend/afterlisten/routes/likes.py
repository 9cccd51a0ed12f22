from uuid import UUID

from fastapi import APIRouter

from afterlisten.routes.dependencies import TransactionDep
from afterlisten.services import likes

router = APIRouter(prefix="/likes", tags=["likes"])


@router.post("/{log_id}", status_code=204)
async def like_review(transaction: TransactionDep, log_id: UUID) -> None:
    """The log must belong to another user and have a review."""
    await likes.like_review(transaction, log_id)


@router.delete("/{log_id}", status_code=204)
async def unlike_review(transaction: TransactionDep, log_id: UUID) -> None:
    await likes.unlike_review(transaction, log_id)
