"""Chooses the parser by a file's content, because phones report names and types unreliably."""

import re
from codecs import BOM_UTF8
from typing import BinaryIO
from zoneinfo import ZoneInfo

from afterlisten.errors import InvalidFileError
from afterlisten.services.imports.history import History
from afterlisten.services.imports.parsers.csv_logs import parse_csv
from afterlisten.services.imports.parsers.overcast import parse_overcast
from afterlisten.services.imports.parsers.spotify import parse_spotify
from afterlisten.services.imports.parsers.spotify_archive import read_history_members

PREFIX_BYTES = 4096
# A bracket alone is not enough, because a CSV can start with a title such as "[2024] Podcasts".
JSON_PREFIX = re.compile(rb"\{|\[\s*[\[\]{]")
# The same holds for a title such as "<3 my podcasts".
MARKUP_PREFIX = re.compile(rb"<(\?xml|!|opml|html)", re.IGNORECASE)


def parse_history(file: BinaryIO, time_zone: ZoneInfo) -> History:
    """Raise InvalidFileError or PayloadTooLargeError with a message for the user."""
    prefix = file.read(PREFIX_BYTES).removeprefix(BOM_UTF8).lstrip()
    file.seek(0)
    if not prefix:
        raise InvalidFileError("This file is empty. Download or save it again.")
    if prefix.startswith((b"PK\x03\x04", b"PK\x05\x06")):
        return parse_spotify(read_history_members(file), time_zone)
    if JSON_PREFIX.match(prefix):
        return parse_spotify([("this file", file.read())], time_zone)
    if MARKUP_PREFIX.match(prefix):
        return parse_overcast(file, time_zone)
    return parse_csv(file, time_zone)
