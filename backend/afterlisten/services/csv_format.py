"""The CSV of logs, which the export writes and the import reads."""

COLUMNS = [
    "podcast_id",
    "podcast_title",
    "episode_id",
    "episode_title",
    "episode_guid",
    "listened_on",
    "rating",
    "favorite",
    "spoiler",
    "review",
]
# A spreadsheet evaluates a cell that starts with one of the first four. The last is the escape.
ESCAPED_PREFIXES = ("=", "+", "-", "@", "'")


def escape_cell(text: str) -> str:
    return f"'{text}" if text.lstrip().startswith(ESCAPED_PREFIXES) else text


def unescape_cell(cell: str) -> str:
    """Reverse escape_cell. An apostrophe that it would not have added, as in 'Tis, stays."""
    return cell[1:] if escape_cell(cell[1:]) == cell else cell
