"""Finds the header and delimiter of a CSV, and maps its headings to columns."""

import csv
import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from afterlisten.errors import InvalidFileError
from afterlisten.services.csv_format import COLUMNS
from afterlisten.services.imports.normalization import sanitize_text

DELIMITERS = ",;\t|"
MAX_HEADER_ROW_NUMBER = 50
MAX_IGNORED_HEADING_COUNT = 50
MAX_IGNORED_HEADING_LENGTH = 40
EXPORT_HEADER_LINE = ",".join(COLUMNS) + csv.excel.lineterminator
EXPECTED_FILES = "You can import Overcast’s “All data” OPML, Spotify’s ZIP or JSON, or a CSV."
REQUIRED_COLUMNS = [
    ["podcast_title", "podcast_id"],
    ["episode_title", "episode_id", "episode_guid"],
    ["listened_on"],
]
# Keys are header cells without case, spaces and punctuation.
COLUMNS_BY_HEADING = {column.replace("_", ""): column for column in COLUMNS} | {
    "podcast": "podcast_title",
    "podcastname": "podcast_title",
    "show": "podcast_title",
    "episode": "episode_title",
    "episodename": "episode_title",
    "guid": "episode_guid",
    "date": "listened_on",
    "datelistened": "listened_on",
    "favourite": "favorite",
    "myrating": "rating",
    "myrating10": "rating",
    "rating10": "rating",
    "ratingoutof10": "rating",
    "ratings": "rating",
    "myreview": "review",
    "reviews": "review",
}
# The first of these is the review, unless another column is.
FALLBACK_REVIEW_HEADINGS = {"note", "notes", "mynotes"}


@dataclass(frozen=True)
class Header:
    row_number: int
    delimiter: str
    headings: list[str]
    # The column of each heading, or None for one that is not imported.
    columns: list[str | None]
    is_export: bool

    def count_known_columns(self) -> int:
        return len(set(self.columns) - {None})

    def list_ignored_headings(self) -> list[str]:
        headings = [
            sanitize_text(heading)[:MAX_IGNORED_HEADING_LENGTH] or f"Column {index + 1}"
            for index, heading in enumerate(self.headings)
            if self.columns[index] is None
        ]
        return headings[:MAX_IGNORED_HEADING_COUNT]


def normalize_heading(heading: str) -> str:
    return re.sub(r"\([^()]*\)|[\W_]", "", heading.casefold())


def get_column(heading: str) -> str | None:
    return COLUMNS_BY_HEADING.get(normalize_heading(heading))


def parse_header(line: str, row_number: int, delimiter: str) -> Header:
    headings = next(csv.reader([line], delimiter=delimiter))
    # Trailing empty headings would hide the extra cells of a row with an unquoted delimiter.
    while headings and not headings[-1].strip():
        headings.pop()
    columns = [get_column(heading) for heading in headings]
    fallback_indexes = [
        index
        for index, heading in enumerate(headings)
        if normalize_heading(heading) in FALLBACK_REVIEW_HEADINGS
    ]
    if fallback_indexes and "review" not in columns:
        columns[fallback_indexes[0]] = "review"
    return Header(row_number, delimiter, headings, columns, is_export=line == EXPORT_HEADER_LINE)


def find_header_error(header: Header) -> str | None:
    for alternatives in REQUIRED_COLUMNS:
        if not any(column in header.columns for column in alternatives):
            return f"needs a column named {' or '.join(alternatives)}."
    for column in COLUMNS:
        if header.columns.count(column) > 1:
            return f"has more than one column for {column}. Remove or rename one of them."
    return None


def read_header(lines: Iterator[str]) -> Header:
    """Consume `lines` up to the first valid header. A title above it can also name columns."""
    invalid_headers = []
    for row_number, line in enumerate(islice(lines, MAX_HEADER_ROW_NUMBER), start=1):
        for delimiter in DELIMITERS:
            header = parse_header(line, row_number, delimiter)
            if find_header_error(header) is None:
                return header
            if header.count_known_columns() >= 2:
                invalid_headers.append(header)
    if invalid_headers:
        # On a tie the later line is reported, because the earlier one is probably a title.
        header = max(reversed(invalid_headers), key=Header.count_known_columns)
        raise InvalidFileError(f"The header in row {header.row_number} {find_header_error(header)}")
    raise InvalidFileError(
        f"We couldn’t recognize this file. {EXPECTED_FILES} A CSV needs a header row with "
        "podcast_title, episode_title and listened_on."
    )
