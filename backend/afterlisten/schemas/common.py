from typing import Generic, TypeVar

from pydantic import BaseModel, ConfigDict

ItemT = TypeVar("ItemT", bound=BaseModel)


class RequestBody(BaseModel):
    model_config = ConfigDict(extra="forbid")


class ResponseBody(BaseModel):
    # A response always includes its defaulted fields, so the generated types mark them required.
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class Page(ResponseBody, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class ErrorResponse(ResponseBody):
    code: str
    message: str
    field: str | None = None
