"""A listening history in the form that every parser produces."""

from dataclasses import dataclass, field
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter

from afterlisten.errors import PayloadTooLargeError
from afterlisten.schemas.imports import MAX_LISTEN_COUNT, MAX_PODCAST_COUNT, ImportSource
from afterlisten.schemas.logs import validate_listened_on


@dataclass(frozen=True, slots=True)
class PodcastReference:
    title: str
    catalog_id: int | None = None
    feed_url_hash: str | None = None


@dataclass(slots=True)
class Listen:
    """One played episode: what identifies it, and the values of its log."""

    title: str
    # None when the file has no date that a log can hold.
    listened_on: date | None = None
    row_number: int | None = None
    catalog_id: int | None = None
    guid: str | None = None
    enclosure_url_hash: str | None = None
    published_at: datetime | None = None
    # Set when the episode was not finished, so its duration decides whether it counts.
    partial_playback_ms: int | None = None
    rating: float | None = None
    review: str | None = None
    favorite: bool = False
    spoiler: bool = False


LISTEN_ADAPTER = TypeAdapter(Listen)


@dataclass
class History:
    source: ImportSource
    listens_by_podcast: dict[PodcastReference, list[Listen]] = field(default_factory=dict)
    listen_count: int = 0
    skipped_count: int = 0
    ignored_columns: list[str] = field(default_factory=list)

    def add_listen(self, podcast: PodcastReference, listen: Listen) -> None:
        self.listens_by_podcast.setdefault(podcast, []).append(listen)
        self.listen_count += 1
        check_listen_count(self.listen_count)
        if len(self.listens_by_podcast) > MAX_PODCAST_COUNT:
            raise PayloadTooLargeError(
                f"This file has more than {MAX_PODCAST_COUNT:,} podcasts, "
                "which is the most that one import can hold."
            )


def check_listen_count(listen_count: int) -> None:
    if listen_count > MAX_LISTEN_COUNT:
        raise PayloadTooLargeError(
            f"This file has more than {MAX_LISTEN_COUNT:,} played episodes, "
            "which is the most that one import can hold."
        )


def parse_timestamp(text: str | None) -> datetime | None:
    """Parse an ISO 8601 timestamp to UTC. One without an offset is read as UTC."""
    try:
        timestamp = datetime.fromisoformat((text or "").strip())
        return timestamp.replace(tzinfo=timestamp.tzinfo or UTC).astimezone(UTC)
    except (ValueError, OverflowError):
        return None


def get_listened_on(timestamp: datetime | None, time_zone: ZoneInfo) -> date | None:
    """Return the date of `timestamp` in `time_zone`, or None if a log cannot have that date."""
    if timestamp is None:
        return None
    try:
        return validate_listened_on(timestamp.astimezone(time_zone).date())
    except (ValueError, OverflowError):
        return None
