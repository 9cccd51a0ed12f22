from fastapi import APIRouter

from afterlisten.routes.dependencies import AccountTransactionDep
from afterlisten.services import account_deletion

router = APIRouter(tags=["account"])


@router.delete("/me", status_code=204)
async def delete_account(transaction: AccountTransactionDep) -> None:
    """Deletes the account with all of its data, and signs out every device."""
    await account_deletion.delete_account(transaction.connection, transaction.user_id)
