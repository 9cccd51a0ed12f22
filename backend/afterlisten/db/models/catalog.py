"""The cache of Podcast Index records. Rows are never deleted, because logs refer to them."""

from datetime import datetime

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from afterlisten.db.models.base import Base, CurrentTimestamp


class Podcast(Base):
    __tablename__ = "podcasts"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    title: Mapped[str]
    author: Mapped[str]
    image_url: Mapped[str | None]
    description: Mapped[str | None]
    feed_url: Mapped[str | None]
    itunes_id: Mapped[int | None] = mapped_column(BigInteger)
    cached_at: Mapped[CurrentTimestamp]
    # The last check for new episodes. Null until the episode list is first fetched.
    episodes_checked_at: Mapped[datetime | None]


class Episode(Base):
    __tablename__ = "episodes"
    __table_args__ = (CheckConstraint("duration_sec > 0", name="duration_positive"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    podcast_id: Mapped[int] = mapped_column(ForeignKey("podcasts.id"))
    title: Mapped[str]
    description: Mapped[str | None]
    published_at: Mapped[datetime | None]
    duration_sec: Mapped[int | None]
    image_url: Mapped[str | None]
    guid: Mapped[str | None]
    enclosure_url: Mapped[str | None]
    cached_at: Mapped[CurrentTimestamp]
