from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    Integer,
    Numeric,
    UniqueConstraint,
    column,
    false,
    table,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from afterlisten.db.models.base import Base, CurrentTimestamp, GeneratedId

HISTORY_SORT_COLUMNS = ["listened_on", "created_at", "id"]


class Log(Base):
    __tablename__ = "logs"
    __table_args__ = (
        UniqueConstraint("user_id", "episode_id"),
        CheckConstraint("rating BETWEEN 1 AND 10 AND mod(rating, 0.5) = 0", name="rating_step"),
        CheckConstraint(r"char_length(review) <= 500 AND review ~ '\S'", name="review_length"),
        CheckConstraint("review IS NOT NULL OR NOT spoiler", name="spoiler_needs_review"),
        Index(
            "ix_logs_feed",
            "user_id",
            "posted_at",
            "id",
            postgresql_where=text("posted_at IS NOT NULL"),
        ),
        # The condition on rating keeps the feed's plans off this index, which spans all users.
        Index(
            "ix_logs_recent_ratings",
            "posted_at",
            postgresql_include=["episode_id", "rating"],
            postgresql_where=text("posted_at IS NOT NULL AND rating IS NOT NULL"),
        ),
        Index(
            "ix_logs_history_by_date",
            "user_id",
            *HISTORY_SORT_COLUMNS,
            # Lets statistics read all logs of a user with an index-only scan.
            postgresql_include=["episode_id", "rating"],
        ),
        Index(
            "ix_logs_history_by_rating",
            "user_id",
            text("coalesce(rating, 0.0)"),
            *HISTORY_SORT_COLUMNS,
        ),
        Index(
            "ix_logs_favorites", "user_id", *HISTORY_SORT_COLUMNS, postgresql_where=text("favorite")
        ),
        Index(
            "ix_logs_reviews",
            "episode_id",
            text("coalesce(posted_at, created_at)"),
            "id",
            postgresql_where=text("review IS NOT NULL"),
        ),
    )

    id: Mapped[GeneratedId]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    episode_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("episodes.id"))
    listened_on: Mapped[date]
    rating: Mapped[Decimal | None] = mapped_column(Numeric(3, 1))
    review: Mapped[str | None]
    favorite: Mapped[bool] = mapped_column(server_default=false())
    spoiler: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CurrentTimestamp]
    updated_at: Mapped[CurrentTimestamp]
    # The feed's sort key. Null for an imported log until its owner rates or reviews it.
    posted_at: Mapped[datetime | None]
    search_review: Mapped[str | None] = mapped_column(
        Computed("normalize_search_text(review)", persisted=True)
    )


class LogWriteSequence(Base):
    """The `sequence` of a session's newest write to its user's log of an episode."""

    __tablename__ = "log_write_sequences"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    # No foreign key, because a delete can arrive before the save that caches the episode.
    episode_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger)
    received_at: Mapped[CurrentTimestamp]


class EpisodeSearchText(Base):
    """The normalized titles of an episode and its podcast, for history search.

    Only the triggers on `episodes` and `podcasts` write it.
    """

    __tablename__ = "episode_search_texts"

    episode_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("episodes.id", ondelete="CASCADE"), primary_key=True
    )
    search_text: Mapped[str]


class EpisodeRatingBucket(Base):
    """The number of logs per episode and rating. Only the triggers on `logs` write it."""

    __tablename__ = "episode_rating_buckets"

    episode_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("episodes.id"), primary_key=True)
    rating: Mapped[Decimal] = mapped_column(Numeric(3, 1), primary_key=True)
    rating_count: Mapped[int]


class ListenLaterItem(Base):
    __tablename__ = "listen_later_items"
    __table_args__ = (Index(None, "user_id", "created_at", "episode_id"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    episode_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("episodes.id"), primary_key=True)
    created_at: Mapped[CurrentTimestamp]


# A view with one row per episode. avg_rating is not rounded, and is null without ratings.
episode_rating_summary = table(
    "episode_rating_summary",
    column("episode_id", BigInteger),
    column("avg_rating", Numeric),
    column("rating_count", Integer),
    column("buckets", ARRAY(Integer)),
)
