from uuid import UUID

from fastapi import APIRouter

from afterlisten.routes.dependencies import TransactionDep
from afterlisten.schemas.common import Page
from afterlisten.schemas.fields import SearchQuery
from afterlisten.schemas.people import SuggestedUser, TasteMatch
from afterlisten.schemas.users import UserListItem
from afterlisten.services import suggestions, taste_match, user_search

router = APIRouter(tags=["people"])


@router.get("/users")
async def search_users(transaction: TransactionDep, q: SearchQuery) -> Page[UserListItem]:
    """Users whose handle or display name contains `q`, exact and prefix matches first."""
    return await user_search.search_users(transaction, q)


@router.get("/discover/people")
async def list_suggested_users(transaction: TransactionDep) -> Page[SuggestedUser]:
    """Up to 20 users that the viewer does not follow, each with a reason to."""
    return await suggestions.list_suggested_users(transaction)


@router.get("/users/{user_id}/taste-match")
async def get_taste_match(transaction: TransactionDep, user_id: UUID) -> TasteMatch:
    return await taste_match.get_taste_match(transaction, user_id)
