from typing import Annotated
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    FetchedValue,
    ForeignKey,
    Index,
    Uuid,
    column,
    table,
)
from sqlalchemy.orm import Mapped, mapped_column

from afterlisten.db.models.base import Base, CurrentTimestamp

ProfileKey = Annotated[
    UUID, mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True)
]


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (
        CheckConstraint("follower_id <> followee_id", name="not_self"),
        Index("ix_follows_followers", "followee_id", "created_at", "follower_id"),
        Index("ix_follows_following", "follower_id", "created_at", "followee_id"),
    )

    follower_id: Mapped[ProfileKey]
    followee_id: Mapped[ProfileKey]
    created_at: Mapped[CurrentTimestamp]


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (
        CheckConstraint("blocker_id <> blocked_id", name="not_self"),
        Index(None, "blocked_id"),
        Index("ix_blocks_by_blocker", "blocker_id", "created_at", "blocked_id"),
    )

    blocker_id: Mapped[ProfileKey]
    blocked_id: Mapped[ProfileKey]
    created_at: Mapped[CurrentTimestamp]


class Like(Base):
    __tablename__ = "likes"
    __table_args__ = (
        Index(None, "user_id"),
        Index("ix_likes_received", "author_id", "created_at", "user_id", "log_id"),
    )

    log_id: Mapped[UUID] = mapped_column(
        ForeignKey("logs.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[ProfileKey]
    created_at: Mapped[CurrentTimestamp]
    # A trigger copies it from the log, so that one index lists the likes that a user received.
    author_id: Mapped[UUID] = mapped_column(server_default=FetchedValue())


# A view with one row per liked log. It also counts the likes that row-level security hides.
like_counts = table("like_counts", column("log_id", Uuid), column("like_count", BigInteger))
