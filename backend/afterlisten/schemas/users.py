from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from afterlisten.schemas.common import RequestBody, ResponseBody
from afterlisten.schemas.fields import TRIMMED, TRIMMED_OR_NULL

Handle = Annotated[str, Field(min_length=3, max_length=20, pattern=r"^[a-z0-9_]+$")]
DisplayName = Annotated[str, Field(min_length=1, max_length=40), TRIMMED]
Bio = Annotated[Annotated[str, Field(max_length=160)] | None, TRIMMED_OR_NULL]


class ProfileCreate(RequestBody):
    handle: Handle
    display_name: DisplayName


class ProfileUpdate(RequestBody):
    """An omitted field keeps its stored value."""

    display_name: DisplayName = ""
    bio: Bio = None


class HandleAvailability(ResponseBody):
    available: bool


class UserSummary(ResponseBody):
    id: UUID
    handle: str
    display_name: str


class UserListItem(UserSummary):
    is_followed: bool


class UserProfile(UserListItem):
    bio: str | None
    created_at: datetime
    log_count: int
    follower_count: int
    following_count: int
    follows_viewer: bool
    is_blocked: bool = Field(description="The viewer blocks this user.")
