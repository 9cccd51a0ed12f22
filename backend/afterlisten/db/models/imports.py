"""Uploaded listening histories."""

from typing import Annotated
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from afterlisten.db.models.base import Base, CurrentTimestamp, GeneratedId

Count = Annotated[int, mapped_column(server_default="0")]


class HistoryImport(Base):
    __tablename__ = "imports"
    __table_args__ = (
        CheckConstraint("source IN ('overcast', 'spotify', 'csv')", name="source_known"),
        CheckConstraint("status IN ('preview', 'running', 'completed')", name="status_known"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "updated_at", postgresql_where=text("status <> 'completed'")),
    )

    id: Mapped[GeneratedId]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    source: Mapped[str]
    status: Mapped[str] = mapped_column(server_default="preview")
    skipped_count: Mapped[Count]
    ignored_columns: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    created_at: Mapped[CurrentTimestamp]
    # The time of the last step, from which the retention of an unfinished import is counted.
    updated_at: Mapped[CurrentTimestamp]


class UploadedPodcast(Base):
    """A podcast as the file names it. It is the unit of work of an import."""

    __tablename__ = "import_podcasts"
    __table_args__ = (CheckConstraint("status IN ('pending', 'completed')", name="status_known"),)

    import_id: Mapped[UUID] = mapped_column(
        ForeignKey("imports.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[GeneratedId]
    position: Mapped[int]
    title: Mapped[str]
    # Not a foreign key, because the file may name a podcast that is not cached.
    catalog_id: Mapped[int | None]
    # Null once the podcast is processed.
    feed_url_hash: Mapped[str | None]
    status: Mapped[str] = mapped_column(server_default="pending")
    row_count: Mapped[int]
    imported_count: Mapped[Count]
    already_logged_count: Mapped[Count]
    unmatched_count: Mapped[Count]
    # The attempts that ended in a catalog failure.
    failure_count: Mapped[Count]


class UploadedRow(Base):
    """One played episode of the file.

    Processing replaces `listen` with `log_id` or `unmatched_reason`, or deletes the row when the
    episode was already logged.
    """

    __tablename__ = "import_rows"
    __table_args__ = (
        ForeignKeyConstraint(
            ["import_id", "import_podcast_id"],
            ["import_podcasts.import_id", "import_podcasts.id"],
            ondelete="CASCADE",
        ),
        CheckConstraint("num_nonnulls(listen, log_id, unmatched_reason) = 1", name="one_state"),
        Index(None, "import_id", "import_podcast_id"),
        Index(
            "ix_import_rows_unmatched",
            "import_id",
            "position",
            postgresql_where=text("unmatched_reason IS NOT NULL"),
        ),
        Index(None, "import_id", "position"),
        Index(None, "log_id", postgresql_where=text("log_id IS NOT NULL")),
    )

    id: Mapped[GeneratedId]
    import_id: Mapped[UUID]
    import_podcast_id: Mapped[UUID]
    position: Mapped[int]
    row_number: Mapped[int | None]
    episode_title: Mapped[str]
    listen: Mapped[dict[str, object] | None] = mapped_column(JSONB(none_as_null=True))
    log_id: Mapped[UUID | None] = mapped_column(ForeignKey("logs.id", ondelete="CASCADE"))
    unmatched_reason: Mapped[str | None]
