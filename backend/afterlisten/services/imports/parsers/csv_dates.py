"""Reads a column of dates. The order of day and month is decided for the column as a whole."""

import re
from contextlib import suppress
from datetime import date, datetime, timedelta
from typing import Literal, get_args
from zoneinfo import ZoneInfo

from afterlisten.schemas.logs import MIN_LISTENED_ON, validate_listened_on
from afterlisten.services.imports.parsers.csv_cells import CellError, quote_cell

FieldOrder = Literal["day_first", "month_first", "year_first"]
FIELD_ORDERS: tuple[FieldOrder, ...] = get_args(FieldOrder)

MAX_DATE_LENGTH = 60
SPREADSHEET_EPOCH = date(1899, 12, 30)
SPREADSHEET_SERIAL = re.compile(r"(\d{5})([.,]\d+)?")
TIME_OF_DAY = re.compile(r"(t| at | )\d\d?:\d\d(:\d\d(\.\d+)?)?\s*([ap]m)?$")
WEEKDAY = re.compile(r"^(mon|tue|wed|thu|fri|sat|sun)[a-z]*")
ORDINAL_SUFFIX = re.compile(r"(?<=\d)(st|nd|rd|th)( of)?")
DATE_PART = re.compile(r"\d+|[a-z]+")
DATE_PREFIX = re.compile(
    r"\d{1,4}[-/.]\d\d?[-/.]\d|\d{5}$|\d{8}$"
    r"|(\d{1,4}[a-z]{0,2}\W)?(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\W+\d",
    re.IGNORECASE,
)
UNAMBIGUOUS_FORMATS = [
    "%Y %m %d",
    *["%d %b %Y", "%b %d %Y", "%Y %b %d", "%d %b %y", "%b %d %y"],
    *["%d %B %Y", "%B %d %Y", "%Y %B %d", "%d %B %y", "%B %d %y"],
]


def resembles_date(text: str) -> bool:
    """Approximate parse_date_candidates, which is too slow to call for every line of every cell."""
    return DATE_PREFIX.match(text.strip()) is not None


def is_in_log_range(day: date) -> bool:
    try:
        validate_listened_on(day)
    except ValueError:
        return False
    return True


def parse_with_formats(text: str, formats: list[str]) -> date | None:
    for date_format in formats:
        with suppress(ValueError):
            # A calendar date has no time zone.
            return datetime.strptime(text, date_format).date()  # noqa: DTZ007
    return None


def parse_iso_date(text: str, time_zone: ZoneInfo) -> date | None:
    """A timestamp with an offset is converted to `time_zone`. One without is already local."""
    try:
        timestamp = datetime.fromisoformat(re.sub(" (UTC|GMT)$", "Z", text))
        return (timestamp.astimezone(time_zone) if timestamp.tzinfo else timestamp).date()
    except (ValueError, OverflowError):
        return None


def parse_spreadsheet_serial(text: str) -> date | None:
    match = SPREADSHEET_SERIAL.fullmatch(text)
    return SPREADSHEET_EPOCH + timedelta(days=int(match[1])) if match else None


def parse_date_candidates(text: str, time_zone: ZoneInfo) -> dict[FieldOrder, date]:
    """Return the date that `text` means in each field order in which it is valid."""
    if len(text) > MAX_DATE_LENGTH:
        return {}
    date_text = ORDINAL_SUFFIX.sub("", WEEKDAY.sub("", TIME_OF_DAY.sub("", text.lower())))
    parts = " ".join(DATE_PART.findall(date_text)).replace("sept ", "sep ")
    unambiguous_date = (
        parse_iso_date(text, time_zone)
        or parse_spreadsheet_serial(text)
        or parse_with_formats(parts, UNAMBIGUOUS_FORMATS)
    )
    if unambiguous_date is not None:
        return dict.fromkeys(FIELD_ORDERS, unambiguous_date)
    candidates: dict[FieldOrder, date | None] = {
        "day_first": parse_with_formats(parts, ["%d %m %Y", "%d %m %y"]),
        "month_first": parse_with_formats(parts, ["%m %d %Y", "%m %d %y"]),
        # Spreadsheets write 25.01.24 only with the year last.
        "year_first": parse_with_formats(date_text.strip(", "), ["%y-%m-%d", "%y/%m/%d"]),
    }
    readings = {order: day for order, day in candidates.items() if day is not None}
    if "year_first" not in readings:
        return readings
    # A future year rules out a field order: 31/01/24 cannot mean 2031.
    return {order: day for order, day in readings.items() if is_in_log_range(day)} or readings


class DateColumn:
    """Call add_cell for every row before get_date, because any row can determine the order."""

    def __init__(self, time_zone: ZoneInfo) -> None:
        self._time_zone = time_zone
        self._readings_by_cell: dict[str, dict[FieldOrder, date]] = {}
        self._possible_orders = set(FIELD_ORDERS)
        self._order_source = ""

    def add_cell(self, cell: str, row_number: int) -> None:
        if cell in self._readings_by_cell:
            return
        if not cell:
            raise CellError("the date is missing. Write it like 2024-01-31.")
        readings = parse_date_candidates(cell, self._time_zone)
        if not readings:
            raise CellError(
                f"{quote_cell(cell)} isn’t a date we can read. Write it like 2024-01-31."
            )
        possible_orders = self._possible_orders & readings.keys()
        if not possible_orders:
            raise CellError(
                f"{quote_cell(cell)} has its day, month and year in a different order than "
                f"{self._order_source}. Write the dates like 2024-01-31."
            )
        if possible_orders != self._possible_orders:
            self._order_source = f"{quote_cell(cell)} in row {row_number}"
        self._possible_orders = possible_orders
        self._readings_by_cell[cell] = readings

    def get_date(self, cell: str) -> date:
        readings = {self._readings_by_cell[cell][order] for order in self._possible_orders}
        if len(readings) > 1:
            choices = " or ".join(f"{day:%B} {day.day}, {day.year}" for day in sorted(readings))
            cause = (
                "which number is the two-digit year"
                if "year_first" in self._possible_orders
                else "the order of day and month"
            )
            raise CellError(
                f"{quote_cell(cell)} could be {choices}, and no other row shows {cause}. "
                "Write the dates like 2024-01-31."
            )
        try:
            return validate_listened_on(readings.pop())
        except ValueError as error:
            raise CellError(
                f"the date {quote_cell(cell)} must be between {MIN_LISTENED_ON.year} and today."
            ) from error
