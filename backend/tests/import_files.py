"""Builds synthetic files in the shapes that Overcast, Spotify and spreadsheets write."""

import json
from datetime import UTC, datetime
from io import BytesIO
from xml.etree.ElementTree import Element, SubElement, tostring
from zipfile import ZIP_DEFLATED, ZipFile
from zoneinfo import ZoneInfo

from afterlisten.services.imports.parsers.formats import parse_history

TIME_ZONE = "America/New_York"
MINUTE_MS = 60_000
# Earlier than every listen of the builders below.
PILOT_PUBLISHED_AT = datetime(2019, 1, 1, tzinfo=UTC)


def build_outline(title="Pilot", **attributes):
    """Build a played episode. An attribute that is None is omitted."""
    defaults = {"played": "1", "userUpdatedDate": "2019-06-15T20:25:56-04:00"}
    values = {name: value for name, value in (defaults | attributes).items() if value is not None}
    return Element("outline", values, type="podcast-episode", title=title)


def build_feed(*outlines, title="Night Shift", **attributes):
    feed = Element("outline", attributes, type="rss", title=title, text=title)
    feed.extend(outlines)
    return feed


def build_opml(*feeds):
    root = Element("opml", version="1.0")
    body = SubElement(root, "body")
    playlists = SubElement(body, "outline", text="playlists")
    SubElement(playlists, "outline", type="podcast-playlist", title="All Episodes")
    SubElement(body, "outline", text="feeds").extend(feeds)
    return tostring(root, encoding="utf-8", xml_declaration=True)


def build_basic_playback(**fields):
    return {
        "endTime": "2024-01-06 01:07",
        "podcastName": "Night Shift",
        "episodeName": "Pilot",
        "msPlayed": 20 * MINUTE_MS,
    } | fields


def build_extended_playback(**fields):
    return {
        "ts": "2024-01-06T01:07:00Z",
        "ms_played": 20 * MINUTE_MS,
        "ip_addr": "203.0.113.7",
        "episode_name": "Pilot",
        "episode_show_name": "Night Shift",
        "reason_end": "endplay",
        "incognito_mode": False,
    } | fields


def build_json(*playbacks):
    return json.dumps(playbacks).encode()


def build_zip(contents_by_name, compression=ZIP_DEFLATED):
    buffer = BytesIO()
    with ZipFile(buffer, "w", compression) as archive:
        for name, content in contents_by_name.items():
            archive.writestr(name, content)
    return buffer.getvalue()


def build_csv(*lines, header="podcast_title,episode_title,listened_on,rating,review"):
    return "\n".join([header, *lines]).encode()


def parse_content(content):
    return parse_history(BytesIO(content), ZoneInfo(TIME_ZONE))


def parse_listens(content):
    listens_by_podcast = parse_content(content).listens_by_podcast
    return [listen for listens in listens_by_podcast.values() for listen in listens]
