from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from afterlisten.db.models.base import Base, CurrentTimestamp, GeneratedId


class Account(Base):
    """A Google identity. It exists from the first sign-in, before the profile does."""

    __tablename__ = "accounts"
    __table_args__ = (
        Index("ix_accounts_suspended", "id", postgresql_where=text("suspended_at IS NOT NULL")),
    )

    id: Mapped[GeneratedId]
    google_subject: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CurrentTimestamp]
    suspended_at: Mapped[datetime | None]


class DeviceSession(Base):
    """One signed-in device. A session token is valid only while its row exists."""

    __tablename__ = "device_sessions"

    id: Mapped[GeneratedId]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[CurrentTimestamp]
    last_used_at: Mapped[CurrentTimestamp]


class Profile(Base):
    __tablename__ = "profiles"
    __table_args__ = (
        CheckConstraint("handle ~ '^[a-z0-9_]{3,20}$'", name="handle_format"),
        CheckConstraint("char_length(display_name) BETWEEN 1 AND 40", name="display_name_length"),
        CheckConstraint("char_length(bio) BETWEEN 1 AND 160", name="bio_length"),
        Index(
            "ix_profiles_search_trigrams",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
        Index(
            "ix_profiles_search_bigrams", text("list_bigrams(search_text)"), postgresql_using="gin"
        ),
    )

    id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    handle: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    bio: Mapped[str | None]
    created_at: Mapped[CurrentTimestamp]
    # The C collation lets one B-tree index both match a LIKE prefix and sort the matches.
    search_text: Mapped[str] = mapped_column(
        Text(collation="C"),
        Computed("handle || ' ' || normalize_search_text(display_name)", persisted=True),
        index=True,
    )
    search_name: Mapped[str] = mapped_column(
        Text(collation="C"),
        Computed("normalize_search_text(display_name)", persisted=True),
        index=True,
    )
