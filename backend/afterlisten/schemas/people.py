from typing import Literal

from pydantic import Field

from afterlisten.schemas.common import ResponseBody
from afterlisten.schemas.episodes import EpisodeListItem
from afterlisten.schemas.users import UserListItem

MIN_SHARED_COUNT = 5

# In order of priority.
SuggestionReason = Literal["follows_you", "followed_by", "shared_podcast", "active"]


class SuggestedUser(UserListItem):
    reason: SuggestionReason
    reason_subject: str | None = Field(
        description="A handle for followed_by, a podcast title for shared_podcast, else null."
    )


class RatingComparison(ResponseBody):
    episode: EpisodeListItem
    viewer_rating: float
    user_rating: float


class TasteMatch(ResponseBody):
    percent: int | None = Field(
        description=f"Null when shared_count is under {MIN_SHARED_COUNT}.",
        json_schema_extra={"x-min-shared-count": MIN_SHARED_COUNT},
    )
    shared_count: int = Field(description="The number of episodes that both users rated.")
    agreements: list[RatingComparison]
    disagreements: list[RatingComparison]
