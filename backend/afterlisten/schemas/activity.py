from datetime import datetime
from typing import Literal

from pydantic import AwareDatetime, Field

from afterlisten.schemas.common import RequestBody, ResponseBody
from afterlisten.schemas.episodes import EpisodeListItem
from afterlisten.schemas.users import UserListItem


class ActivityItem(ResponseBody):
    id: str
    kind: Literal["follow", "like"]
    created_at: datetime
    is_unread: bool
    actor: UserListItem
    episode: EpisodeListItem | None = Field(description="The episode of a liked review.")


class ActivityStatus(ResponseBody):
    has_unread: bool


class ActivityRead(RequestBody):
    until: AwareDatetime = Field(
        description="The created_at of the newest entry shown, with its microseconds."
    )
