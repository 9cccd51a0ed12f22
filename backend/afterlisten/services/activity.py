from uuid import UUID

from afterlisten.db.database import UserTransaction
from afterlisten.schemas.live import ActivityEvent
from afterlisten.services.notifications import UserNotification, publish_notification


async def publish_activity_change(transaction: UserTransaction, recipient_id: UUID) -> None:
    await publish_notification(
        transaction.connection, UserNotification(user_id=recipient_id, event=ActivityEvent())
    )
