from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from afterlisten.schemas.common import RequestBody
from afterlisten.schemas.fields import TRIMMED_OR_NULL

ReportReason = Literal["spam", "harassment", "hate", "sexual", "spoiler", "impersonation", "other"]
ReportDetails = Annotated[Annotated[str, Field(max_length=500)] | None, TRIMMED_OR_NULL]


class ReportCreate(RequestBody):
    user_id: UUID
    log_id: UUID | None = Field(default=None, description="Set when a review is reported.")
    reason: ReportReason
    details: ReportDetails = None
