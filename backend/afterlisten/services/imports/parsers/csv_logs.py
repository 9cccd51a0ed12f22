"""Parses a CSV of logs. Its owner can edit it, so one invalid cell fails the whole file."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import BinaryIO
from zoneinfo import ZoneInfo

from afterlisten.errors import InvalidFileError
from afterlisten.schemas.fields import MAX_INT4, MAX_INT8
from afterlisten.services.csv_format import unescape_cell
from afterlisten.services.imports.history import History, Listen, PodcastReference
from afterlisten.services.imports.normalization import sanitize_text
from afterlisten.services.imports.parsers.csv_cells import (
    CellError,
    parse_flag,
    parse_id,
    parse_rating,
    parse_review,
)
from afterlisten.services.imports.parsers.csv_dates import DateColumn
from afterlisten.services.imports.parsers.csv_table import open_table


@contextmanager
def report_cell_errors(row_number: int) -> Iterator[None]:
    try:
        yield
    except CellError as error:
        raise InvalidFileError(f"Row {row_number}: {error}") from error


def parse_podcast(row: dict[str, str]) -> PodcastReference:
    title = sanitize_text(unescape_cell(row["podcast_title"]))
    catalog_id = parse_id(row["podcast_id"], MAX_INT4)
    if not title and catalog_id is None:
        raise CellError("the podcast’s title is missing.")
    return PodcastReference(title, catalog_id)


def parse_undated_listen(row: dict[str, str], row_number: int) -> Listen:
    review = parse_review(row["review"])
    listen = Listen(
        title=sanitize_text(unescape_cell(row["episode_title"])),
        row_number=row_number,
        catalog_id=parse_id(row["episode_id"], MAX_INT8),
        guid=sanitize_text(unescape_cell(row["episode_guid"])) or None,
        rating=parse_rating(row["rating"]),
        review=review,
        favorite=parse_flag(row["favorite"], "favorite"),
        spoiler=parse_flag(row["spoiler"], "spoiler") and review is not None,
    )
    if not (listen.title or listen.catalog_id or listen.guid):
        raise CellError("the episode’s title is missing.")
    return listen


def parse_csv(file: BinaryIO, time_zone: ZoneInfo) -> History:
    dates = DateColumn(time_zone)
    undated_listens = []
    with open_table(file) as (header, rows):
        history = History("csv", ignored_columns=header.list_ignored_headings())
        for row_number, row in rows:
            with report_cell_errors(row_number):
                listen = parse_undated_listen(row, row_number)
                history.add_listen(parse_podcast(row), listen)
                dates.add_cell(row["listened_on"], row_number)
            undated_listens.append((row_number, listen, row["listened_on"]))
    if not undated_listens:
        raise InvalidFileError("This CSV has a header but no rows below it.")
    for row_number, listen, date_cell in undated_listens:
        with report_cell_errors(row_number):
            listen.listened_on = dates.get_date(date_cell)
    return history
