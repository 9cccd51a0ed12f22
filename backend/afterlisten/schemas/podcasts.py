from afterlisten.schemas.catalog import CatalogUnavailable, IsRefreshing
from afterlisten.schemas.common import ResponseBody
from afterlisten.schemas.fields import AverageRating


class PodcastListItem(ResponseBody):
    id: int
    title: str
    author: str
    image_url: str | None


class PodcastDetail(PodcastListItem):
    description: str | None
    catalog_unavailable: CatalogUnavailable
    is_refreshing: IsRefreshing


class PodcastSummary(ResponseBody):
    avg_rating: AverageRating | None
    rating_count: int
    episode_count: int
    viewer_log_count: int
    viewer_avg_rating: AverageRating | None
