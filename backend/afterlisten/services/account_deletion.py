from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncConnection

from afterlisten.db.locks import acquire_transaction_lock
from afterlisten.db.models.accounts import Account
from afterlisten.db.models.social import Follow
from afterlisten.schemas.live import ResyncEvent
from afterlisten.services.notifications import (
    MAX_RECIPIENT_COUNT,
    SignOutNotification,
    UserNotification,
    publish_notification,
)


async def delete_account(connection: AsyncConnection, user_id: UUID) -> None:
    """Foreign keys cascade to all of the user's rows, and triggers correct the rating counts."""
    # Concurrent deletions of mutual followers would lock their shared rows in opposite orders.
    await acquire_transaction_lock(connection, "account_deletion")
    await publish_resync_to_followers(connection, user_id)
    await connection.execute(delete(Account).where(Account.id == user_id))
    await publish_notification(connection, SignOutNotification(user_id=user_id))


async def publish_resync_to_followers(connection: AsyncConnection, user_id: UUID) -> None:
    # A FollowersNotification would have no recipients, because the commit deletes the follows.
    result = await connection.scalars(
        select(Follow.follower_id).where(Follow.followee_id == user_id)
    )
    for follower_ids in result.partitions(MAX_RECIPIENT_COUNT):
        notification = UserNotification(user_ids=list(follower_ids), event=ResyncEvent())
        await publish_notification(connection, notification)
