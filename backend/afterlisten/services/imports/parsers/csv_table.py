"""Finds the header and delimiter of a CSV, and yields its rows by column name."""

import csv
import re
from collections.abc import Iterator
from dataclasses import dataclass
from io import TextIOWrapper
from itertools import islice
from typing import BinaryIO, TextIO

from afterlisten.errors import InvalidFileError, PayloadTooLargeError
from afterlisten.services.csv_format import COLUMNS

DELIMITERS = ",;\t|"
MAX_HEADER_ROW_NUMBER = 50
MAX_LINE_LENGTH = 100_000
# The height of an Excel sheet, which can save every one of its empty rows.
MAX_ROW_COUNT = 1_048_576
EXPECTED_FILES = "You can import Overcast’s “All data” OPML, Spotify’s ZIP or JSON, or a CSV."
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
}


@dataclass(frozen=True)
class Header:
    row_number: int
    delimiter: str
    # The column of each cell, or None for one that is not imported.
    columns: list[str | None]


def get_column(heading: str) -> str | None:
    return COLUMNS_BY_HEADING.get(re.sub(r"\([^()]*\)|[\W_]", "", heading.casefold()))


def read_lines(text: TextIO) -> Iterator[str]:
    while line := text.readline(MAX_LINE_LENGTH):
        if len(line) == MAX_LINE_LENGTH:
            raise InvalidFileError(f"This file has a line too long for a CSV. {EXPECTED_FILES}")
        yield line


def check_header(header: Header) -> None:
    required_columns = [
        ["podcast_title", "podcast_id"],
        ["episode_title", "episode_id", "episode_guid"],
        ["listened_on"],
    ]
    for alternatives in required_columns:
        if not any(column in header.columns for column in alternatives):
            raise InvalidFileError(
                f"The header in row {header.row_number} needs a column named "
                f"{' or '.join(alternatives)}."
            )
    for column in COLUMNS:
        if header.columns.count(column) > 1:
            raise InvalidFileError(
                f"The header in row {header.row_number} has more than one column for {column}. "
                "Remove or rename one of them."
            )


def read_header(lines: Iterator[str]) -> Header:
    """Consume `lines` up to the first that names two known columns."""
    for row_number, line in enumerate(islice(lines, MAX_HEADER_ROW_NUMBER), start=1):
        for delimiter in DELIMITERS:
            headings = next(csv.reader([line], delimiter=delimiter))
            columns = [get_column(heading) for heading in headings]
            if len(set(columns) - {None}) >= 2:
                header = Header(row_number, delimiter, columns)
                check_header(header)
                return header
    raise InvalidFileError(
        f"We couldn’t recognize this file. {EXPECTED_FILES} A CSV needs a header row with "
        "podcast_title, episode_title and listened_on."
    )


def read_body(lines: Iterator[str], header: Header) -> Iterator[tuple[int, dict[str, str]]]:
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    row_number = header.row_number
    try:
        for row_number, cells in enumerate(reader, start=header.row_number + 1):
            if row_number > MAX_ROW_COUNT:
                raise PayloadTooLargeError(f"This CSV has more than {MAX_ROW_COUNT:,} rows.")
            if not "".join(cells).strip():
                continue
            if "".join(cells[len(header.columns) :]).strip():
                raise InvalidFileError(
                    f"Row {row_number} has more cells than the header. Put double quotes around "
                    f"any cell that contains “{header.delimiter}”."
                )
            row = dict.fromkeys(COLUMNS, "") | {
                column: cell.strip()
                for column, cell in zip(header.columns, cells, strict=False)
                if column is not None
            }
            # Files that were joined together repeat their header.
            if get_column(row["listened_on"]) != "listened_on":
                yield row_number, row
    except csv.Error as error:
        raise InvalidFileError(
            f"Row {row_number + 1} has a double quote that isn’t closed or is out of place. "
            "Fix it, or save the file again from your spreadsheet."
        ) from error


def read_rows(file: BinaryIO) -> Iterator[tuple[int, dict[str, str]]]:
    """Yield each row's spreadsheet number and its cells. An absent column has an empty cell."""
    with TextIOWrapper(file, encoding="utf-8-sig", newline="") as text:
        lines = read_lines(text)
        try:
            yield from read_body(lines, read_header(lines))
        except UnicodeDecodeError as error:
            raise InvalidFileError(
                f"This file isn’t UTF-8 text. {EXPECTED_FILES} "
                "In a spreadsheet, save it as “CSV UTF-8”."
            ) from error
