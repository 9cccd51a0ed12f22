"""Converts the timestamps of an Overcast or Spotify export to the dates of logs."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

from afterlisten.schemas.logs import validate_listened_on


def parse_timestamp(text: str | None) -> datetime | None:
    """Parse an ISO 8601 timestamp to UTC. One without an offset is read as UTC."""
    try:
        timestamp = datetime.fromisoformat((text or "").strip())
        return timestamp.replace(tzinfo=timestamp.tzinfo or UTC).astimezone(UTC)
    except (ValueError, OverflowError):
        return None


def get_listened_on(timestamp: datetime | None, time_zone: ZoneInfo) -> date | None:
    """Return the date of `timestamp` in `time_zone`, or None if a log cannot have that date."""
    if timestamp is None:
        return None
    try:
        return validate_listened_on(timestamp.astimezone(time_zone).date())
    except (ValueError, OverflowError):
        return None
