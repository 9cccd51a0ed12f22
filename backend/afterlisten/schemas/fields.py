"""Validated field types shared by request bodies, parameters and responses."""

import re
from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field

MAX_INT4 = 2**31 - 1
MAX_INT8 = 2**63 - 1
MAX_QUERY_LENGTH = 200

# PostgreSQL text cannot hold NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


def clean_text(value: object) -> object:
    """Trim a string and refuse unstorable characters. Other types fail in str validation."""
    if not isinstance(value, str):
        return value
    if UNSTORABLE_CHARACTERS.search(value):
        raise ValueError("must not contain NUL or a lone surrogate")
    return value.strip()


def clean_optional_text(value: object) -> object:
    cleaned_value = clean_text(value)
    return None if cleaned_value == "" else cleaned_value


def reject_invalid_utf8(query: str) -> str:
    # The URL parser decodes invalid UTF-8, such as an encoded surrogate, to U+FFFD.
    if "\ufffd" in query:
        raise ValueError("must be valid UTF-8")
    return query


def round_half_up(value: Decimal | float) -> float:
    return float(Decimal(str(value)).quantize(Decimal("0.1"), ROUND_HALF_UP))


TRIMMED = BeforeValidator(clean_text)
TRIMMED_OR_NULL = BeforeValidator(clean_optional_text)

PodcastId = Annotated[int, Field(ge=1, le=MAX_INT4)]
EpisodeId = Annotated[int, Field(ge=1, le=MAX_INT8)]
Rating = Annotated[float, Field(strict=True, ge=1, le=10, multiple_of=0.5, allow_inf_nan=False)]
# Every average in the API is rounded by this type, so queries return exact values.
AverageRating = Annotated[float, BeforeValidator(round_half_up)]
SearchQuery = Annotated[
    str,
    Field(min_length=1, max_length=MAX_QUERY_LENGTH),
    TRIMMED,
    AfterValidator(reject_invalid_utf8),
]
