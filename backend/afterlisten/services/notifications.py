"""Messages between server workers. PostgreSQL delivers them only if the transaction commits."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from afterlisten.schemas.live import LiveEvent

CHANNEL = "afterlisten_live"
# PostgreSQL limits a payload to 8,000 bytes.
MAX_RECIPIENT_COUNT = 150

NOTIFY = select(func.pg_notify(CHANNEL, bindparam("payload")))


class FollowersNotification(BaseModel):
    """Send `event` to the sockets of everyone who follows `followee_id`."""

    kind: Literal["followers"] = "followers"
    followee_id: UUID
    event: LiveEvent


class UserNotification(BaseModel):
    """Send `event` to the sockets of `user_ids`."""

    kind: Literal["user"] = "user"
    user_ids: list[UUID] = Field(max_length=MAX_RECIPIENT_COUNT)
    event: LiveEvent


class SignOutNotification(BaseModel):
    """Close the sockets of `session_id`, or all sockets of `user_id` when it is None."""

    kind: Literal["sign_out"] = "sign_out"
    user_id: UUID
    session_id: UUID | None = None


Notification = Annotated[
    FollowersNotification | UserNotification | SignOutNotification, Field(discriminator="kind")
]


async def publish_notification(connection: AsyncConnection, notification: Notification) -> None:
    await connection.execute(NOTIFY, {"payload": notification.model_dump_json()})
