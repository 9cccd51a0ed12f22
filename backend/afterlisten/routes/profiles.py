from uuid import UUID

from fastapi import APIRouter

from afterlisten.routes.dependencies import AccountTransactionDep, TransactionDep
from afterlisten.schemas.users import (
    Handle,
    HandleAvailability,
    ProfileCreate,
    ProfileUpdate,
    UserProfile,
)
from afterlisten.services import profiles

router = APIRouter(tags=["profiles"])


@router.get("/handles/{handle}/available")
async def check_handle_availability(
    transaction: AccountTransactionDep, handle: Handle
) -> HandleAvailability:
    return HandleAvailability(available=await profiles.is_handle_available(transaction, handle))


@router.post("/profiles", status_code=201)
async def create_profile(transaction: AccountTransactionDep, body: ProfileCreate) -> UserProfile:
    """An account that already has a profile gets it back unchanged, so a retry is safe."""
    return await profiles.create_profile(transaction, body)


@router.get("/me")
async def get_my_profile(transaction: TransactionDep) -> UserProfile:
    return await profiles.get_profile(transaction, transaction.user_id)


@router.patch("/me")
async def update_my_profile(transaction: TransactionDep, body: ProfileUpdate) -> UserProfile:
    return await profiles.update_profile(transaction, body)


@router.get("/users/{user_id}")
async def get_user_profile(transaction: TransactionDep, user_id: UUID) -> UserProfile:
    """A user whom the viewer blocks has no bio and zero counts. Other hidden users are 404."""
    return await profiles.get_profile(transaction, user_id)
