"""Parses Overcast's "All data" OPML as a stream of events, without building a tree."""

from typing import BinaryIO
from zoneinfo import ZoneInfo

from defusedxml.ElementTree import ParseError, XMLParser

from afterlisten.errors import InvalidFileError
from afterlisten.services.imports.history import History, Listen, PodcastReference
from afterlisten.services.imports.limits import MEGABYTE
from afterlisten.services.imports.normalization import hash_url, sanitize_text
from afterlisten.services.imports.parsers.timestamps import get_listened_on, parse_timestamp

MAX_DEPTH = 20
MAX_ELEMENT_COUNT = 1_000_000
EXPORT_ADVICE = "Sign in at overcast.fm/account and choose the “All data” export."
NOT_OPML_MESSAGE = f"This file isn’t an OPML export from Overcast. {EXPORT_ADVICE}"


class OutlineCollector:
    """A target for XMLParser, which calls `start` and `end` for each element."""

    def __init__(self, time_zone: ZoneInfo) -> None:
        self.history = History("overcast")
        self.element_count = 0
        self._time_zone = time_zone
        self._ancestor_attributes: list[dict[str, str]] = []

    def start(self, tag: str, attributes: dict[str, str]) -> None:
        self.element_count += 1
        depth = len(self._ancestor_attributes)
        is_wrong_root = depth == 0 and tag != "opml"
        if is_wrong_root or depth > MAX_DEPTH or self.element_count > MAX_ELEMENT_COUNT:
            raise InvalidFileError(NOT_OPML_MESSAGE)
        if tag == "outline" and attributes.get("type") == "podcast-episode":
            self._add_episode(self._ancestor_attributes[-1], attributes)
        self._ancestor_attributes.append(attributes)

    def end(self, tag: str) -> None:
        self._ancestor_attributes.pop()

    def _add_episode(self, feed: dict[str, str], episode: dict[str, str]) -> None:
        if episode.get("played") != "1":
            self.history.skipped_count += 1
            return
        podcast = PodcastReference(
            get_title(feed, "xmlUrl"), feed_url_hash=hash_url(feed.get("xmlUrl"))
        )
        played_at = parse_timestamp(episode.get("userUpdatedDate"))
        listen = Listen(
            title=get_title(episode, "enclosureUrl"),
            listened_on=get_listened_on(played_at, self._time_zone),
            enclosure_url_hash=hash_url(episode.get("enclosureUrl")),
            published_at=parse_timestamp(episode.get("pubDate")),
            favorite=bool(episode.get("userRecommendedDate")),
        )
        self.history.add_listen(podcast, listen)


def get_title(attributes: dict[str, str], url_attribute: str) -> str:
    title = sanitize_text(attributes.get("title") or attributes.get("text", ""))
    # Titles are stored and searched for, so one that repeats a private URL is discarded.
    url = attributes.get(url_attribute)
    return "" if url and url in title else title


def stream_outlines(file: BinaryIO, collector: OutlineCollector) -> None:
    parser = XMLParser(target=collector, forbid_dtd=True)
    while chunk := file.read(MEGABYTE):
        previous_element_count = collector.element_count
        parser.feed(chunk)
        # Expat rescans an unfinished tag for every chunk, so a huge one takes quadratic time.
        if len(chunk) == MEGABYTE and collector.element_count == previous_element_count:
            raise InvalidFileError(NOT_OPML_MESSAGE)
    parser.close()


def parse_overcast(file: BinaryIO, time_zone: ZoneInfo) -> History:
    collector = OutlineCollector(time_zone)
    try:
        stream_outlines(file, collector)
    except ParseError as error:
        line_number, _ = error.position
        raise InvalidFileError(
            f"This OPML file is damaged or incomplete at line {line_number}. {EXPORT_ADVICE}"
        ) from error
    # defusedxml raises ValueError for a DTD, and Expat raises either for an unknown encoding.
    except (ValueError, LookupError) as error:
        raise InvalidFileError(NOT_OPML_MESSAGE) from error

    history = collector.history
    if history.listen_count > 0:
        return history
    if history.skipped_count > 0:
        raise InvalidFileError("None of the episodes in this Overcast export is marked as played.")
    raise InvalidFileError(
        "This file lists subscriptions but no episodes, like the plain OPML export of Overcast, "
        f"Pocket Casts or AntennaPod. {EXPORT_ADVICE}"
    )
