from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, case, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert

from afterlisten.db.database import UserTransaction
from afterlisten.db.functions import VIEWER_ID, is_visible_to_viewer
from afterlisten.db.models.accounts import Profile
from afterlisten.db.models.logs import Log
from afterlisten.db.models.social import Block, Follow
from afterlisten.errors import ConflictError, UnknownIdError
from afterlisten.schemas.users import ProfileCreate, ProfileUpdate, UserProfile
from afterlisten.services.projections import is_following

IS_BLOCKED = exists().where(Block.blocker_id == VIEWER_ID, Block.blocked_id == Profile.id)


def count_unless_blocked(*conditions: ColumnElement[bool]) -> ColumnElement[int]:
    return case((IS_BLOCKED, 0), else_=select(func.count()).where(*conditions).scalar_subquery())


SELECT_PROFILE = select(
    Profile.id,
    Profile.handle,
    Profile.display_name,
    Profile.created_at,
    case((~IS_BLOCKED, Profile.bio)).label("bio"),
    count_unless_blocked(Log.user_id == Profile.id).label("log_count"),
    count_unless_blocked(
        Follow.followee_id == Profile.id, is_visible_to_viewer(Follow.follower_id)
    ).label("follower_count"),
    count_unless_blocked(
        Follow.follower_id == Profile.id, is_visible_to_viewer(Follow.followee_id)
    ).label("following_count"),
    is_following(VIEWER_ID, Profile.id).label("is_followed"),
    is_following(Profile.id, VIEWER_ID).label("follows_viewer"),
    IS_BLOCKED.label("is_blocked"),
).where(Profile.id == bindparam("user_id"), IS_BLOCKED | is_visible_to_viewer(Profile.id))

SELECT_HANDLE_OWNER = select(Profile.id).where(Profile.handle == bindparam("handle"))
SELECT_PROFILE_EXISTS = select(exists().where(Profile.id == bindparam("user_id")))


async def is_handle_available(transaction: UserTransaction, handle: str) -> bool:
    result = await transaction.execute(SELECT_HANDLE_OWNER, handle=handle)
    # The viewer's own handle is available, so that Onboarding can retry after a lost response.
    return result.scalar() in (None, transaction.user_id)


async def get_profile(transaction: UserTransaction, user_id: UUID) -> UserProfile:
    result = await transaction.execute(SELECT_PROFILE, user_id=user_id)
    row = result.mappings().first()
    if row is None:
        raise UnknownIdError("user", user_id)
    return UserProfile.model_validate(row)


async def create_profile(transaction: UserTransaction, profile: ProfileCreate) -> UserProfile:
    await transaction.execute(
        insert(Profile)
        .values(id=transaction.user_id, **profile.model_dump())
        .on_conflict_do_nothing()
    )
    result = await transaction.execute(SELECT_PROFILE_EXISTS, user_id=transaction.user_id)
    if not result.scalar_one():
        raise ConflictError(f"Another user has handle {profile.handle}.", field="handle")
    return await get_profile(transaction, transaction.user_id)


async def update_profile(transaction: UserTransaction, changes: ProfileUpdate) -> UserProfile:
    if values := changes.model_dump(exclude_unset=True):
        await transaction.execute(update(Profile).where(Profile.id == VIEWER_ID).values(values))
    return await get_profile(transaction, transaction.user_id)
