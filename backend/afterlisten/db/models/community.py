"""Activity read markers and reports."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from afterlisten.db.models.base import Base, CurrentTimestamp, GeneratedId
from afterlisten.db.models.social import ProfileKey


class ActivityReadMarker(Base):
    """Follows and likes that a user received after `read_until` are unread."""

    __tablename__ = "activity_read_markers"

    user_id: Mapped[ProfileKey]
    read_until: Mapped[datetime]


class Report(Base):
    """A report of the user `user_id`, or of their review when `log_id` is set."""

    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint("reporter_id <> user_id", name="not_self"),
        CheckConstraint("char_length(details) BETWEEN 1 AND 500", name="details_length"),
    )

    id: Mapped[GeneratedId]
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"), index=True)
    # Not a foreign key, so that deleting a reported log does not delete or change the report.
    log_id: Mapped[UUID | None]
    reason: Mapped[str]
    details: Mapped[str | None]
    # The review, or the display name and bio, at the time of the report.
    reported_text: Mapped[str]
    created_at: Mapped[CurrentTimestamp]


UNIQUE_REPORT_INDEX = Index(
    "uq_reports_reporter_target_text",
    Report.reporter_id,
    func.coalesce(Report.log_id, Report.user_id),
    Report.reported_text,
    unique=True,
)
