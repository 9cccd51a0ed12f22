"""Messages that the server sends on the /live WebSocket."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from afterlisten.schemas.common import ResponseBody


class LogEvent(ResponseBody):
    """A log of a followed user changed. The client fetches the entry over HTTP."""

    type: Literal["log.created", "log.updated", "log.deleted"]
    log_id: UUID
    user_id: UUID
    episode_id: int


class ActivityEvent(ResponseBody):
    """An entry was added to or removed from the recipient's activity."""

    type: Literal["activity.changed"] = "activity.changed"


class ResyncEvent(ResponseBody):
    """Events were missed or visibility changed, so the client refetches what it shows."""

    type: Literal["resync"] = "resync"


class PongEvent(ResponseBody):
    """The reply to the client's heartbeat, which is the text message "ping"."""

    type: Literal["pong"] = "pong"


LiveEvent = Annotated[
    LogEvent | ActivityEvent | ResyncEvent | PongEvent, Field(discriminator="type")
]
