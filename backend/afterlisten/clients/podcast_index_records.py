"""The fields that the server uses of Podcast Index's feeds and episodes.

Publishers write most values, so an invalid optional value becomes None. Only an invalid id or a
missing title field makes a record invalid.
"""

import html
import re
from datetime import UTC, datetime
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field

from afterlisten.schemas.fields import (
    MAX_INT4,
    MAX_INT8,
    UNSTORABLE_CHARACTERS,
    EpisodeId,
    PodcastId,
)

MAX_TEXT_LENGTH = 20_000
MAX_NAME_LENGTH = 500
MAX_UNIX_TIME = int(datetime(3000, 1, 1, tzinfo=UTC).timestamp())
ABSOLUTE_URL = re.compile(r"https?://(?P<location>[^/\s].*)", re.IGNORECASE)
HTML_ENTITY = re.compile(r"&#?\w{1,32};")

UNTITLED_PODCAST = "Untitled podcast"
UNTITLED_EPISODE = "Untitled episode"


def decode_entities(text: str) -> str:
    # html.unescape alone also decodes names without a semicolon, such as "&reg" in "&region=1".
    return HTML_ENTITY.sub(lambda match: html.unescape(match[0]), text)


def parse_text(value: object) -> str | None:
    if not isinstance(value, str):
        return None
    return UNSTORABLE_CHARACTERS.sub("", value[:MAX_TEXT_LENGTH]).strip() or None


def parse_name(value: object) -> str:
    """Return a title or an author as one line, with its HTML entities decoded."""
    text = parse_text(value) or ""
    return " ".join(decode_entities(text[:MAX_NAME_LENGTH]).split())


def parse_image_url(value: object) -> str | None:
    match = ABSOLUTE_URL.fullmatch(parse_text(value) or "")
    # Release builds of the app block http:// images.
    return f"https://{match['location']}" if match else None


def parse_positive_integer(value: object, max_value: int) -> int | None:
    return int(value) if isinstance(value, int | float) and 1 <= value <= max_value else None


def parse_unix_time(value: object) -> datetime | None:
    seconds = parse_positive_integer(value, MAX_UNIX_TIME)
    return None if seconds is None else datetime.fromtimestamp(seconds, UTC)


OptionalText = Annotated[str | None, BeforeValidator(parse_text)]
Author = Annotated[str, BeforeValidator(parse_name)]
PodcastTitle = Annotated[str, BeforeValidator(lambda value: parse_name(value) or UNTITLED_PODCAST)]
EpisodeTitle = Annotated[str, BeforeValidator(lambda value: parse_name(value) or UNTITLED_EPISODE)]
ImageUrl = Annotated[str | None, BeforeValidator(parse_image_url)]
UnixTime = Annotated[datetime | None, BeforeValidator(parse_unix_time)]
Duration = Annotated[
    int | None, BeforeValidator(lambda value: parse_positive_integer(value, MAX_INT4))
]
ItunesId = Annotated[
    int | None, BeforeValidator(lambda value: parse_positive_integer(value, MAX_INT8))
]


class CatalogRecord(BaseModel):
    # Requests share the records of a cached search.
    model_config = ConfigDict(frozen=True)


class PodcastRecord(CatalogRecord):
    id: PodcastId
    title: PodcastTitle
    author: Author = ""
    description: OptionalText = None
    image_url: ImageUrl = Field(None, validation_alias="image")
    feed_url: OptionalText = Field(None, validation_alias="url")
    itunes_id: ItunesId = Field(None, validation_alias="itunesId")


class EpisodeRecord(CatalogRecord):
    id: EpisodeId
    podcast_id: PodcastId = Field(validation_alias="feedId")
    title: EpisodeTitle
    description: OptionalText = None
    published_at: UnixTime = Field(None, validation_alias="datePublished")
    duration_sec: Duration = Field(None, validation_alias="duration")
    image_url: ImageUrl = Field(None, validation_alias="image")
    guid: OptionalText = None
    enclosure_url: OptionalText = Field(None, validation_alias="enclosureUrl")


class EpisodeSearchRecord(EpisodeRecord):
    """A search result. It holds every field of its podcast except the description."""

    podcast_title: PodcastTitle = Field(UNTITLED_PODCAST, validation_alias="feedTitle")
    podcast_author: Author = Field("", validation_alias="feedAuthor")
    podcast_image_url: ImageUrl = Field(None, validation_alias="feedImage")
    podcast_feed_url: OptionalText = Field(None, validation_alias="feedUrl")
    podcast_itunes_id: ItunesId = Field(None, validation_alias="feedItunesId")
