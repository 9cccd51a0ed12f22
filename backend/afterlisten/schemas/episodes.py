from datetime import datetime

from afterlisten.schemas.common import ResponseBody
from afterlisten.schemas.logs import LogRecord


class EpisodeListItem(ResponseBody):
    """An episode in any list. It holds enough to open and log the episode offline."""

    id: int
    podcast_id: int
    title: str
    published_at: datetime | None
    duration_sec: int | None
    image_url: str | None
    podcast_title: str
    podcast_image_url: str | None
    viewer_log: LogRecord | None
    is_in_listen_later: bool
