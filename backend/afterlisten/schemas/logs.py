from datetime import date, datetime, timedelta, timezone
from typing import Annotated, Literal, get_args
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool

from afterlisten.schemas.common import RequestBody, ResponseBody
from afterlisten.schemas.fields import TRIMMED_OR_NULL, Rating

MAX_REVIEW_LENGTH = 500
MIN_LISTENED_ON = date(2000, 1, 1)
# listened_on is the user's calendar date, so "today" is the latest date in any time zone.
EASTERNMOST_TIME_ZONE = timezone(timedelta(hours=14))


def validate_listened_on(listened_on: date) -> date:
    max_date = datetime.now(EASTERNMOST_TIME_ZONE).date()
    if not MIN_LISTENED_ON <= listened_on <= max_date:
        raise ValueError(f"must be between {MIN_LISTENED_ON} and {max_date}, got {listened_on}")
    return listened_on


ListenedOn = Annotated[
    date,
    Field(json_schema_extra={"formatMinimum": MIN_LISTENED_ON.isoformat()}),
    AfterValidator(validate_listened_on),
]
Review = Annotated[Annotated[str, Field(max_length=MAX_REVIEW_LENGTH)] | None, TRIMMED_OR_NULL]
LogField = Literal["listened_on", "rating", "review", "favorite", "spoiler"]


class LogWrite(RequestBody):
    """An omitted field keeps its stored value, and null clears it.

    A device therefore never erases a value that another device wrote and it has not seen.
    """

    listened_on: ListenedOn
    rating: Rating | None = None
    review: Review = None
    favorite: StrictBool = False
    spoiler: StrictBool = False
    unchanged_fields: list[LogField] = Field(
        default_factory=list,
        max_length=len(get_args(LogField)),
        description="These fields apply only to a new log. An existing log keeps their values.",
    )


class LogRecord(ResponseBody):
    id: UUID
    user_id: UUID
    episode_id: int
    listened_on: date
    rating: float | None
    review: str | None
    favorite: bool
    spoiler: bool
    created_at: datetime
    updated_at: datetime
    posted_at: datetime | None
