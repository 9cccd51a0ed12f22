from fastapi import APIRouter

from afterlisten.routes.dependencies import TransactionDep
from afterlisten.schemas.common import Page
from afterlisten.schemas.fields import SearchQuery
from afterlisten.schemas.users import UserListItem
from afterlisten.services import user_search

router = APIRouter(tags=["people"])


@router.get("/users")
async def search_users(transaction: TransactionDep, q: SearchQuery) -> Page[UserListItem]:
    """Users whose handle or display name contains `q`, exact and prefix matches first."""
    return await user_search.search_users(transaction, q)
