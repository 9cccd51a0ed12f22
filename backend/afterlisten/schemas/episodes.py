from datetime import datetime
from typing import Literal

from pydantic import Field

from afterlisten.schemas.catalog import CatalogPage, CatalogUnavailable, IsRefreshing
from afterlisten.schemas.common import ResponseBody
from afterlisten.schemas.fields import AverageRating
from afterlisten.schemas.logs import LogRecord

EpisodeSort = Literal["newest", "oldest", "top_rated"]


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


class RatedEpisode(EpisodeListItem):
    avg_rating: AverageRating | None
    rating_count: int


class EpisodeDetail(EpisodeListItem):
    description: str | None
    podcast_itunes_id: int | None
    catalog_unavailable: CatalogUnavailable
    is_refreshing: IsRefreshing


class PodcastEpisodePage(CatalogPage[RatedEpisode]):
    is_truncated: bool = Field(description="Older episodes are not in the catalog.")
    is_refreshing: IsRefreshing


class NewEpisodePage(CatalogPage[EpisodeListItem]):
    is_refreshing: IsRefreshing
