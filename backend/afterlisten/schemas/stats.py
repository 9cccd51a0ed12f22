from pydantic import Field

from afterlisten.schemas.common import ResponseBody
from afterlisten.schemas.fields import AverageRating
from afterlisten.schemas.podcasts import PodcastListItem
from afterlisten.schemas.ratings import RatingBuckets


class MonthStats(ResponseBody):
    month: str = Field(description="YYYY-MM")
    log_count: int = 0
    avg_rating: AverageRating | None = None


class TopPodcast(PodcastListItem):
    log_count: int
    avg_rating: AverageRating | None


class UserStats(ResponseBody):
    log_count: int
    total_hours: float = Field(description="The sum of the known durations, to one decimal place.")
    podcast_count: int
    avg_rating: AverageRating | None
    months: list[MonthStats] = Field(description="12 months, oldest first.")
    buckets: RatingBuckets
    top_podcasts: list[TopPodcast]
