from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from fastapi import UploadFile
from pydantic import AfterValidator, Field

from afterlisten.schemas.common import RequestBody, ResponseBody

MAX_UPLOAD_BYTES = 100 * 1024**2
MAX_LISTEN_COUNT = 100_000
MAX_PODCAST_COUNT = 5_000
TIME_ZONE_NAMES = available_timezones()

ImportSource = Literal["overcast", "spotify", "csv"]
UnmatchedReason = Literal[
    "podcast_not_found",
    "podcast_ambiguous",
    "podcast_skipped",
    "episode_not_found",
    "episode_list_truncated",
    "episode_ambiguous",
    "episode_date_mismatch",
    "played_too_briefly",
    "invalid_date",
    "duplicate_row",
]


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("must be an IANA time zone name, such as America/New_York")
    return name


class ImportUpload(RequestBody):
    # The format makes generated clients type this field as a file.
    file: UploadFile = Field(
        json_schema_extra={
            "format": "binary",
            "maxLength": MAX_UPLOAD_BYTES,
            "x-max-played-episodes": MAX_LISTEN_COUNT,
        }
    )
    time_zone: Annotated[str, AfterValidator(validate_time_zone)]


class ImportConfirmation(RequestBody):
    podcast_ids: list[UUID] = Field(min_length=1, max_length=MAX_PODCAST_COUNT)


class ImportCounts(ResponseBody):
    """Once every row is processed, row_count is the sum of the other three."""

    row_count: int
    imported_count: int
    already_logged_count: int
    unmatched_count: int


class ImportPodcast(ImportCounts):
    id: UUID
    title: str = Field(description="Empty when the file gives no title.")
    status: Literal["pending", "completed"]


class ImportSummary(ImportCounts):
    id: UUID
    source: ImportSource
    status: Literal["preview", "running", "completed"]
    created_at: datetime
    skipped_count: int = Field(description="Music, incognito and unplayed rows of the file.")
    ignored_columns: list[str] = Field(description="Headings of a CSV that are not imported.")


class ImportDetail(ImportSummary):
    podcasts: list[ImportPodcast]


class ImportProgress(ResponseBody):
    summary: ImportSummary
    podcast: ImportPodcast | None = Field(description="Null when no podcast was pending.")


class UnmatchedRow(ResponseBody):
    id: UUID
    podcast_title: str
    episode_title: str
    row_number: int | None = Field(description="The spreadsheet row of a CSV, otherwise null.")
    reason: UnmatchedReason


class UndoResult(ResponseBody):
    removed_count: int
    kept_count: int = Field(description="Logs that were edited after the import.")
