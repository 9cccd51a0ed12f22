from afterlisten.schemas.episodes import EpisodeListItem
from afterlisten.schemas.logs import LogRecord
from afterlisten.schemas.users import UserSummary


class AuthoredLog(LogRecord):
    user: UserSummary
    like_count: int
    is_liked: bool


class LogEntry(AuthoredLog):
    """A log with its author and episode, as the feed and history list it."""

    episode: EpisodeListItem


class EpisodeReview(AuthoredLog):
    """A log with review text, as its episode lists it."""

    is_followed: bool
