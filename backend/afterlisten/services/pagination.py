"""Keyset pagination. A cursor is the sort key of a page's last row, as URL-safe base64 JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json

from afterlisten.errors import InvalidInputError
from afterlisten.schemas.common import ItemT, Page

SortKeyT = TypeVar("SortKeyT")
# Up to `page_size + 1` rows of the form (item, *sort key).
Rows = Sequence[tuple[object, ...]]

# Upper bounds of a sort key. They let the first page use the same statement as later pages.
MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)
MAX_UUID = UUID(int=2**128 - 1)
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)

CursorTimestamp = Annotated[AwareDatetime, Field(ge=MIN_TIMESTAMP, le=MAX_TIMESTAMP)]

TIMESTAMP_SORT_KEY = TypeAdapter(tuple[CursorTimestamp, UUID])


def encode_cursor(sort_key: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(tuple(sort_key))).decode()


def decode_cursor(cursor: str, sort_key_type: TypeAdapter[SortKeyT]) -> SortKeyT:
    try:
        return sort_key_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError(
            "cursor: must be a next_cursor value of the same list", field="cursor"
        ) from error


def decode_timestamp_cursor(cursor: str | None) -> tuple[datetime, UUID]:
    """Return the exclusive upper bound of a list sorted by (timestamp, id), descending."""
    if cursor is None:
        return MAX_TIMESTAMP, MAX_UUID
    return decode_cursor(cursor, TIMESTAMP_SORT_KEY)


def build_next_cursor(rows: Rows, page_size: int) -> str | None:
    return encode_cursor(rows[page_size - 1][1:]) if len(rows) > page_size else None


def build_page(item_type: type[ItemT], rows: Rows, page_size: int) -> Page[ItemT]:
    return Page(
        items=[item_type.model_validate(row[0]) for row in rows[:page_size]],
        next_cursor=build_next_cursor(rows, page_size),
    )


def build_page_json(rows: Sequence[tuple[str, *tuple[object, ...]]], page_size: int) -> str:
    """Return a Page as JSON. Each item must be JSON text, which is not parsed or validated."""
    items = ",".join(row[0] for row in rows[:page_size])
    next_cursor = to_json(build_next_cursor(rows, page_size)).decode()
    return f'{{"items":[{items}],"next_cursor":{next_cursor}}}'
