"""A listening history in the form that every parser produces."""

from dataclasses import dataclass, field
from datetime import date, datetime

from pydantic import TypeAdapter

from afterlisten.errors import PayloadTooLargeError
from afterlisten.schemas.imports import MAX_LISTEN_COUNT, MAX_PODCAST_COUNT, ImportSource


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
