"""SQL expressions for the community ratings that catalog lists show and sort by."""

from sqlalchemy import ColumnElement, Double, cast, func, select

from afterlisten.db.models.catalog import Episode
from afterlisten.db.models.logs import EpisodeRatingBucket, episode_rating_summary
from afterlisten.services.projections import Expression, JsonExpression, select_episode_list_item

PRIOR_RATING = 7
PRIOR_RATING_COUNT = 5

# One row for each Episode of the enclosing query. Both columns are null without ratings.
RATING_TOTALS = (
    select(
        func.sum(EpisodeRatingBucket.rating * EpisodeRatingBucket.rating_count).label("rating_sum"),
        func.sum(EpisodeRatingBucket.rating_count).label("rating_count"),
    )
    .where(EpisodeRatingBucket.episode_id == Episode.id, EpisodeRatingBucket.rating_count > 0)
    .correlate(Episode)
    .lateral()
)


def build_weighted_average(
    rating_sum: Expression, rating_count: Expression
) -> ColumnElement[float]:
    """Average the ratings together with PRIOR_RATING_COUNT ratings of PRIOR_RATING."""
    weighted_sum = rating_sum + PRIOR_RATING * PRIOR_RATING_COUNT
    return cast(weighted_sum / cast(rating_count + PRIOR_RATING_COUNT, Double()), Double())


def select_rated_episode(episode_id: Expression) -> JsonExpression:
    summary = episode_rating_summary.alias()
    item = select_episode_list_item(
        summary.c.episode_id, avg_rating=summary.c.avg_rating, rating_count=summary.c.rating_count
    )
    return (
        select(item)
        .where(summary.c.episode_id == episode_id)
        .correlate_except(summary)
        .scalar_subquery()
    )
