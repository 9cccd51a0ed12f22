"""The operator's actions. Each takes an owner connection, which bypasses row-level security."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import aliased

from afterlisten.db.models.accounts import Account, DeviceSession, Profile
from afterlisten.db.models.community import Report
from afterlisten.db.models.logs import Log
from afterlisten.errors import NotFoundError
from afterlisten.schemas.live import LogEvent, ResyncEvent
from afterlisten.services.notifications import (
    FollowersNotification,
    SignOutNotification,
    UserNotification,
    publish_notification,
)


@dataclass(frozen=True)
class OpenReport:
    id: UUID
    created_at: datetime
    reason: str
    details: str | None
    log_id: UUID | None
    reported_text: str
    reporter_handle: str
    user_handle: str
    is_suspended: bool


async def list_reports(connection: AsyncConnection, limit: int) -> list[OpenReport]:
    reporter = aliased(Profile)
    result = await connection.execute(
        select(
            Report.id,
            Report.created_at,
            Report.reason,
            Report.details,
            Report.log_id,
            Report.reported_text,
            reporter.handle.label("reporter_handle"),
            Profile.handle.label("user_handle"),
            Account.suspended_at.is_not(None).label("is_suspended"),
        )
        .join(reporter, reporter.id == Report.reporter_id)
        .join(Profile, Profile.id == Report.user_id)
        .join(Account, Account.id == Report.user_id)
        .order_by(Report.created_at)
        .limit(limit)
    )
    return [OpenReport(**row._asdict()) for row in result]


async def dismiss_report(connection: AsyncConnection, report_id: UUID) -> None:
    result = await connection.execute(delete(Report).where(Report.id == report_id))
    if result.rowcount == 0:
        raise NotFoundError(f"No report has report_id {report_id}.")


async def remove_review(connection: AsyncConnection, log_id: UUID) -> None:
    result = await connection.execute(
        update(Log)
        .where(Log.id == log_id, Log.review.is_not(None))
        .values(review=None, spoiler=False, updated_at=func.now())
        .returning(Log.user_id, Log.episode_id)
    )
    log = result.first()
    if log is None:
        raise NotFoundError(f"No review has log_id {log_id}.")
    event = LogEvent(
        type="log.updated", log_id=log_id, user_id=log.user_id, episode_id=log.episode_id
    )
    await publish_notification(
        connection, FollowersNotification(followee_id=log.user_id, event=event)
    )
    await publish_notification(
        connection, UserNotification(user_ids=[log.user_id], event=ResyncEvent())
    )


async def get_user_id(connection: AsyncConnection, handle: str) -> UUID:
    user_id = await connection.scalar(select(Profile.id).where(Profile.handle == handle))
    if user_id is None:
        raise NotFoundError(f"No user has handle {handle!r}.")
    return user_id


async def set_suspension(connection: AsyncConnection, user_id: UUID, is_suspended: bool) -> None:
    await connection.execute(
        update(Account)
        .where(Account.id == user_id)
        .values(suspended_at=func.now() if is_suspended else None)
    )
    if is_suspended:
        await connection.execute(delete(DeviceSession).where(DeviceSession.user_id == user_id))
        await publish_notification(connection, SignOutNotification(user_id=user_id))
    await publish_notification(
        connection, FollowersNotification(followee_id=user_id, event=ResyncEvent())
    )
