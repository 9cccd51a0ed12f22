from datetime import MAXYEAR, MINYEAR
from typing import Annotated, Literal

from pydantic import BaseModel, Field

from afterlisten.schemas.common import ResponseBody
from afterlisten.schemas.fields import SearchQuery

HistorySort = Literal["date", "rating"]
Year = Annotated[int, Field(ge=MINYEAR, le=MAXYEAR)]


class HistoryParameters(BaseModel):
    cursor: str | None = None
    year: Year | None = Field(None, description="The year of listened_on.")
    sort: HistorySort = "date"
    favorite: bool = Field(False, description="When true, only favorites are listed.")
    q: SearchQuery | None = Field(
        None, description="A substring of the episode title, podcast title or review."
    )


class LogYears(ResponseBody):
    years: list[int]
