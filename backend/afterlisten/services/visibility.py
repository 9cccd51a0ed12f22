from uuid import UUID

from sqlalchemy import bindparam, select

from afterlisten.db.database import UserTransaction
from afterlisten.db.functions import is_visible_to_viewer
from afterlisten.db.models.accounts import Profile
from afterlisten.errors import UnknownIdError

SELECT_VISIBLE_USER = select(Profile.id).where(
    Profile.id == bindparam("user_id"), is_visible_to_viewer(Profile.id)
)


async def require_visible_user(transaction: UserTransaction, user_id: UUID) -> None:
    """Raise the same error for an unknown and a hidden user, so that a block is not revealed."""
    if user_id == transaction.user_id:
        return
    result = await transaction.execute(SELECT_VISIBLE_USER, user_id=user_id)
    if result.first() is None:
        raise UnknownIdError("user", user_id)
