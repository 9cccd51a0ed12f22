"""Parses Spotify's streaming history, whose rows are playbacks, into one listen per episode."""

import json
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from zoneinfo import ZoneInfo

from pydantic import BaseModel, Field, ValidationError

from afterlisten.errors import InvalidFileError, PayloadTooLargeError
from afterlisten.schemas.fields import MAX_INT8
from afterlisten.services.imports.history import (
    History,
    Listen,
    PodcastReference,
    check_listen_count,
)
from afterlisten.services.imports.normalization import sanitize_text
from afterlisten.services.imports.parsers.timestamps import get_listened_on, parse_timestamp

# A real file of 13 MB has about 400,000 values.
MAX_JSON_VALUE_COUNT = 5_000_000
MIN_PLAYBACK_MS_FOR_DATE = 60_000
EXPECTED_FILES = (
    "We expected Spotify’s ZIP, or one of its StreamingHistory_podcast or "
    "Streaming_History_Audio files."
)
# The fields of the "Account data" export, by their names in the extended history.
BASIC_FIELD_NAMES = {
    "ts": "endTime",
    "ms_played": "msPlayed",
    "episode_name": "episodeName",
    "episode_show_name": "podcastName",
}


class Playback(BaseModel, hide_input_in_errors=True):
    """The only fields that are read from a row. The others include IP addresses."""

    ms_played: int = Field(ge=0, le=MAX_INT8)
    ts: str | None = None
    episode_name: str | None = None
    episode_show_name: str | None = None
    reason_end: str | None = None
    incognito_mode: bool | None = None
    is_extended: bool = True


class PlaybackRank(NamedTuple):
    """Compared field by field. The highest playback of an episode gives the date of its log."""

    is_long_enough: bool
    is_finished: bool
    played_on: date


@dataclass(slots=True)
class EpisodeTotal:
    # Kept apart because the two exports overlap, so a ZIP with both lists a playback twice.
    basic_ms: int = 0
    extended_ms: int = 0
    is_finished: bool = False
    highest_rank: PlaybackRank | None = None

    def add_playback(self, playback: Playback, played_on: date | None) -> None:
        if playback.is_extended:
            self.extended_ms += playback.ms_played
        else:
            self.basic_ms += playback.ms_played
        is_finished = playback.reason_end == "trackdone"
        self.is_finished = self.is_finished or is_finished
        if played_on is None:
            return
        rank = PlaybackRank(playback.ms_played >= MIN_PLAYBACK_MS_FOR_DATE, is_finished, played_on)
        self.highest_rank = max(rank, self.highest_rank or rank)

    def build_listen(self, title: str) -> Listen:
        listened_on = self.highest_rank.played_on if self.highest_rank else None
        if self.is_finished:
            return Listen(title, listened_on)
        return Listen(title, listened_on, partial_playback_ms=max(self.basic_ms, self.extended_ms))


def load_rows(file_name: str, content: bytes) -> list[object]:
    # json.loads allocates up to 100 bytes for a value that takes two bytes of the file.
    if sum(map(content.count, [b",", b"[", b"{"])) > MAX_JSON_VALUE_COUNT:
        raise PayloadTooLargeError(f"There are too many entries in {file_name}. {EXPECTED_FILES}")
    try:
        rows = json.loads(content)
    except (ValueError, RecursionError) as error:
        raise InvalidFileError(
            f"The JSON in {file_name} is damaged or incomplete. {EXPECTED_FILES}"
        ) from error
    if not isinstance(rows, list):
        raise InvalidFileError(f"There is no listening history in {file_name}. {EXPECTED_FILES}")
    return rows


def read_playbacks(file_name: str, content: bytes) -> Iterator[Playback]:
    for row_number, row in enumerate(load_rows(file_name, content), start=1):
        if isinstance(row, dict) and "msPlayed" in row:
            row = {name: row.get(basic_name) for name, basic_name in BASIC_FIELD_NAMES.items()}
            row["is_extended"] = False
        try:
            yield Playback.model_validate(row)
        except ValidationError as error:
            raise InvalidFileError(
                f"Entry {row_number} of {file_name} isn’t a playback with a title and a time "
                f"played. {EXPECTED_FILES}"
            ) from error


def parse_spotify(files: Iterable[tuple[str, bytes]], time_zone: ZoneInfo) -> History:
    """Parse JSON files, each given as the name to use in messages and its content."""
    history = History("spotify")
    totals: dict[tuple[str, str], EpisodeTotal] = {}
    for file_name, content in files:
        for playback in read_playbacks(file_name, content):
            titles = (clean_title(playback.episode_show_name), clean_title(playback.episode_name))
            if playback.incognito_mode or not any(titles):
                history.skipped_count += 1
                continue
            played_on = get_listened_on(parse_timestamp(playback.ts), time_zone)
            totals.setdefault(titles, EpisodeTotal()).add_playback(playback, played_on)
            check_listen_count(len(totals))
    if not totals:
        raise InvalidFileError(
            "This Spotify history has no podcast episodes. Music and private sessions aren’t "
            "imported. If Spotify sent you several files, choose the whole ZIP."
        )
    for (podcast_title, episode_title), total in totals.items():
        history.add_listen(PodcastReference(podcast_title), total.build_listen(episode_title))
    return history


def clean_title(title: str | None) -> str:
    return " ".join(sanitize_text(title or "").split())
