"""The cache of Podcast Index records. Rows are never deleted, because logs refer to them."""

from datetime import datetime

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey, Index, column, false
from sqlalchemy.orm import Mapped, mapped_column

from afterlisten.db.functions import normalize_search_text
from afterlisten.db.models.base import Base, CurrentTimestamp


def build_search_index(table_name: str, column_name: str) -> Index:
    return Index(
        f"ix_{table_name}_{column_name}_search",
        normalize_search_text(column(column_name)).label("search_text"),
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )


class Podcast(Base):
    __tablename__ = "podcasts"
    __table_args__ = (
        build_search_index("podcasts", "title"),
        build_search_index("podcasts", "author"),
    )

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    title: Mapped[str]
    author: Mapped[str]
    image_url: Mapped[str | None]
    # As published, which is usually HTML.
    description: Mapped[str | None]
    feed_url: Mapped[str | None]
    itunes_id: Mapped[int | None] = mapped_column(BigInteger)
    cached_at: Mapped[CurrentTimestamp]
    # The last check for new episodes. Null until the episode list is first fetched.
    episodes_checked_at: Mapped[datetime | None]
    # The last batched check, which fetches only recent episodes and so leaves the list incomplete.
    recent_episodes_checked_at: Mapped[datetime | None]
    # The episode list reached the provider's limit, so older episodes are not in the catalog.
    is_truncated: Mapped[bool] = mapped_column(server_default=false())


class Episode(Base):
    __tablename__ = "episodes"
    __table_args__ = (
        CheckConstraint("duration_sec > 0", name="duration_positive"),
        Index(None, "podcast_id", "published_at", "id"),
        # Lets statistics read the episodes of a user's logs with index-only scans.
        Index("ix_episodes_durations", "id", postgresql_include=["podcast_id", "duration_sec"]),
        Index(
            None,
            "search_title",
            postgresql_using="gin",
            postgresql_ops={"search_title": "gin_trgm_ops"},
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    podcast_id: Mapped[int] = mapped_column(ForeignKey("podcasts.id"))
    title: Mapped[str]
    # As published, which is usually HTML.
    description: Mapped[str | None]
    published_at: Mapped[datetime | None]
    duration_sec: Mapped[int | None]
    image_url: Mapped[str | None]
    guid: Mapped[str | None]
    enclosure_url: Mapped[str | None]
    cached_at: Mapped[CurrentTimestamp]
    search_title: Mapped[str] = mapped_column(
        Computed("normalize_search_text(title)", persisted=True)
    )
