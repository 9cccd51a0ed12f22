"""Yields the rows of a CSV by column name."""

import csv
from collections.abc import Iterator
from contextlib import contextmanager
from io import TextIOWrapper
from typing import BinaryIO, TextIO

from afterlisten.errors import InvalidFileError, PayloadTooLargeError
from afterlisten.services.csv_format import COLUMNS
from afterlisten.services.imports.parsers.csv_dates import resembles_date
from afterlisten.services.imports.parsers.csv_header import (
    EXPECTED_FILES,
    Header,
    get_column,
    read_header,
)

MAX_LINE_LENGTH = 100_000
# The height of an Excel sheet, which can save every one of its empty rows.
MAX_ROW_COUNT = 1_048_576

# Each row's spreadsheet number and its cells. An absent column has an empty cell.
Rows = Iterator[tuple[int, dict[str, str]]]


def read_lines(text: TextIO) -> Iterator[str]:
    while line := text.readline(MAX_LINE_LENGTH):
        if len(line) == MAX_LINE_LENGTH:
            raise InvalidFileError(f"This file has a line too long for a CSV. {EXPECTED_FILES}")
        yield line


def contains_other_rows(cell: str, cell_index: int, header: Header) -> bool:
    """Whether `cell` has several lines, one of which would fill the date column if unquoted."""
    first_line, *other_lines = cell.strip().splitlines() or [""]
    if not other_lines:
        return False
    date_index = header.columns.index("listened_on")
    lines = [header.delimiter * cell_index + first_line, *other_lines]
    rows = (line.split(header.delimiter) for line in lines)
    return any(len(row) > date_index and resembles_date(row[date_index]) for row in rows)


def check_cells(cells: list[str], row_number: int, header: Header) -> None:
    if "".join(cells[len(header.columns) :]).strip():
        raise InvalidFileError(
            f"Row {row_number} has more cells than the header. Put double quotes around "
            f"any cell that contains “{header.delimiter}”, and give every column a heading."
        )
    # The export quotes correctly, and its reviews can contain any text, including rows.
    if header.is_export:
        return
    if any(contains_other_rows(cell, index, header) for index, cell in enumerate(cells)):
        raise InvalidFileError(
            f"Row {row_number} has a double quote that isn’t closed until a later row. "
            "Close or remove it."
        )


def read_body(lines: Iterator[str], header: Header) -> Rows:
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    row_number = header.row_number
    try:
        for row_number, cells in enumerate(reader, start=header.row_number + 1):
            if row_number > MAX_ROW_COUNT:
                raise PayloadTooLargeError(f"This CSV has more than {MAX_ROW_COUNT:,} rows.")
            if not "".join(cells).strip():
                continue
            check_cells(cells, row_number, header)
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


@contextmanager
def open_table(file: BinaryIO) -> Iterator[tuple[Header, Rows]]:
    with TextIOWrapper(file, encoding="utf-8-sig", newline="") as text:
        lines = read_lines(text)
        try:
            header = read_header(lines)
            yield header, read_body(lines, header)
        except UnicodeDecodeError as error:
            raise InvalidFileError(
                f"This file isn’t UTF-8 text. {EXPECTED_FILES} "
                "In a spreadsheet, save it as “CSV UTF-8”."
            ) from error
