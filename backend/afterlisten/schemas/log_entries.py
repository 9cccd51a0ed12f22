from afterlisten.schemas.episodes import EpisodeListItem
from afterlisten.schemas.logs import LogRecord
from afterlisten.schemas.users import UserSummary


class LogEntry(LogRecord):
    """A log with its author and episode, as the feed, reviews and history list it."""

    user: UserSummary
    episode: EpisodeListItem
    like_count: int
    is_liked: bool
