"""Reports ignore blocks, so that a user cannot avoid a report by blocking the reporter."""

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from afterlisten.db.database import UserTransaction
from afterlisten.db.models.accounts import Profile
from afterlisten.db.models.community import UNIQUE_REPORT_INDEX, Report
from afterlisten.db.models.logs import Log
from afterlisten.errors import NotFoundError, UnknownIdError
from afterlisten.schemas.reports import ReportCreate
from afterlisten.services.interactions import (
    convert_integrity_error,
    require_other_user,
)


async def get_reported_text(transaction: UserTransaction, report: ReportCreate) -> str:
    if report.log_id is None:
        profile_text: str | None = await transaction.connection.scalar(
            select(func.concat_ws("\n", Profile.display_name, Profile.bio)).where(
                Profile.id == report.user_id
            )
        )
        if profile_text is None:
            raise UnknownIdError("user", report.user_id)
        return profile_text
    review = await transaction.connection.scalar(
        select(Log.review).where(Log.id == report.log_id, Log.user_id == report.user_id)
    )
    if review is None:
        raise NotFoundError(
            f"No review of user_id {report.user_id} has log_id {report.log_id}.", field="log_id"
        )
    return review


async def create_report(transaction: UserTransaction, report: ReportCreate) -> None:
    require_other_user(transaction, report.user_id)
    reported_text = await get_reported_text(transaction, report)
    with convert_integrity_error(UnknownIdError("user", report.user_id)):
        await transaction.execute(
            insert(Report)
            .values(reporter_id=transaction.user_id, reported_text=reported_text)
            .values(report.model_dump())
            .on_conflict_do_update(
                constraint=UNIQUE_REPORT_INDEX,
                set_=report.model_dump(include={"reason", "details"}, exclude_none=True),
            )
        )
