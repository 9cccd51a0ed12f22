from typing import Annotated

from pydantic import Field

from afterlisten.schemas.common import ResponseBody
from afterlisten.schemas.fields import AverageRating

BUCKET_COUNT = 19

RatingBuckets = Annotated[
    list[int],
    Field(description="19 counts, for ratings 1.0 to 10.0. The index is (rating - 1) * 2."),
]


class EpisodeSummary(ResponseBody):
    """The defaults describe an episode without ratings."""

    episode_id: int
    avg_rating: AverageRating | None = None
    rating_count: int = 0
    buckets: RatingBuckets = [0] * BUCKET_COUNT
    followed_avg_rating: AverageRating | None = None
    followed_rating_count: int = 0
