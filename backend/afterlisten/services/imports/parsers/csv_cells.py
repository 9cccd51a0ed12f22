"""Reads single cells as people type them and as spreadsheets save them."""

import re

from pydantic import TypeAdapter

from afterlisten.schemas.fields import Rating
from afterlisten.schemas.logs import MAX_REVIEW_LENGTH, Review
from afterlisten.services.csv_format import unescape_cell

MAX_QUOTED_LENGTH = 40
RATING_ADAPTER = TypeAdapter(Rating)
REVIEW_ADAPTER: TypeAdapter[str | None] = TypeAdapter(Review)
SCALE_SUFFIX = re.compile("/ ?10$")
ID_PATTERN = re.compile(r"(\d{1,19}|\d{1,3}([.,'’\s]\d{3}){1,6})([.,]00?)?")
# Spreadsheets save true and false in the language of their interface.
TRUE_WORDS = {"true", "yes", "y", "1", "x", "✓", "wahr", "vrai", "verdadero", "vero", "waar"}
FALSE_WORDS = {"false", "no", "n", "0", "falsch", "faux", "falso", "onwaar"}
EMPTY_WORDS = {"", "-", "–", "—", "n/a", "#n/a", "na", "none", "null"}


class CellError(Exception):
    """A cell that cannot be read. The user sees the message after "Row N: "."""


def quote_cell(cell: str) -> str:
    return f"“{cell}”" if len(cell) <= MAX_QUOTED_LENGTH else f"“{cell[:MAX_QUOTED_LENGTH]}…”"


def parse_id(cell: str, max_id: int) -> int | None:
    """Return None for an unusable id, such as 1.23E+10, so that GUID and title are matched."""
    match = ID_PATTERN.fullmatch(cell)
    if match is None:
        return None
    catalog_id = int(re.sub(r"\D", "", match[1]))
    return catalog_id if 1 <= catalog_id <= max_id else None


def parse_rating(cell: str) -> float | None:
    if cell.casefold() in EMPTY_WORDS:
        return None
    try:
        return RATING_ADAPTER.validate_python(float(SCALE_SUFFIX.sub("", cell).replace(",", ".")))
    except ValueError as error:
        raise CellError(
            f"the rating {quote_cell(cell)} must be a number from 1 to 10, in steps of 0.5."
        ) from error


def parse_flag(cell: str, column: str) -> bool:
    word = cell.casefold()
    if word in TRUE_WORDS:
        return True
    if word in FALSE_WORDS or word in EMPTY_WORDS:
        return False
    raise CellError(f"{column} must be yes or no, but it is {quote_cell(cell)}.")


def parse_review(cell: str) -> str | None:
    review = unescape_cell(cell)
    if "\x00" in review:
        raise CellError("the review contains an invisible character that can’t be saved.")
    try:
        return REVIEW_ADAPTER.validate_python(review)
    except ValueError as error:
        raise CellError(
            f"the review has {len(review):,} characters, and the limit is {MAX_REVIEW_LENGTH}."
        ) from error
