from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncConnection

from afterlisten.db.models.accounts import Account
from afterlisten.services.interactions import acquire_transaction_lock
from afterlisten.services.notifications import SignOutNotification, publish_notification


async def delete_account(connection: AsyncConnection, user_id: UUID) -> None:
    """Foreign keys cascade to all of the user's rows, and triggers correct the rating counts."""
    # Concurrent deletions of mutual followers would lock their shared rows in opposite orders.
    await acquire_transaction_lock(connection, "account_deletion")
    await connection.execute(delete(Account).where(Account.id == user_id))
    await publish_notification(connection, SignOutNotification(user_id=user_id))
