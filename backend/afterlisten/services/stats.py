"""Statistics over all logs of one user."""

from datetime import date
from uuid import UUID

from sqlalchemy import Integer, bindparam, cast, func, select, true

from afterlisten.db.database import UserTransaction
from afterlisten.db.models.catalog import Episode, Podcast
from afterlisten.db.models.logs import Log
from afterlisten.schemas.fields import round_half_up
from afterlisten.schemas.ratings import BUCKET_COUNT
from afterlisten.schemas.stats import MonthStats, UserStats
from afterlisten.services.projections import build_json_object, inline_text
from afterlisten.services.visibility import require_visible_user

MONTH_COUNT = 12
TOP_PODCAST_COUNT = 5
SECONDS_PER_HOUR = 3600

IS_USER_LOG = Log.user_id == bindparam("user_id")

# LIMIT keeps this one index lookup per log. As a plain join, the planner may instead scan all
# episodes.
LOGGED_EPISODE = (
    select(Episode.podcast_id, Episode.duration_sec)
    .where(Episode.id == Log.episode_id)
    .limit(1)
    .correlate_except(Episode)
    .lateral()
)
PODCAST_TOTALS = (
    select(
        LOGGED_EPISODE.c.podcast_id,
        func.count().label("log_count"),
        func.sum(LOGGED_EPISODE.c.duration_sec).label("duration_sec"),
        func.avg(Log.rating).label("avg_rating"),
    )
    .join_from(Log, LOGGED_EPISODE, true())
    .where(IS_USER_LOG)
    .group_by(LOGGED_EPISODE.c.podcast_id)
    .cte()
)
TOP_PODCAST = select(
    build_json_object(
        id=Podcast.id,
        title=Podcast.title,
        author=Podcast.author,
        image_url=Podcast.image_url,
        log_count=PODCAST_TOTALS.c.log_count,
        avg_rating=PODCAST_TOTALS.c.avg_rating,
    )
).where(Podcast.id == PODCAST_TOTALS.c.podcast_id)
TOP_PODCASTS = (
    select(TOP_PODCAST.scalar_subquery())
    .select_from(PODCAST_TOTALS)
    .order_by(PODCAST_TOTALS.c.log_count.desc(), PODCAST_TOTALS.c.podcast_id)
    .limit(TOP_PODCAST_COUNT)
    .correlate(None)
)
SELECT_TOTALS = select(
    func.coalesce(func.sum(PODCAST_TOTALS.c.log_count), 0).label("log_count"),
    func.coalesce(func.sum(PODCAST_TOTALS.c.duration_sec), 0).label("duration_sec"),
    func.count().label("podcast_count"),
    select(func.avg(Log.rating)).where(IS_USER_LOG).label("avg_rating"),
    func.to_json(func.array(TOP_PODCASTS.scalar_subquery())).label("top_podcasts"),
)

SELECT_BUCKETS = (
    select(
        cast((Log.rating - 1) * 2, Integer).label("bucket_index"),
        func.count().label("rating_count"),
    )
    .where(IS_USER_LOG, Log.rating.is_not(None))
    .group_by(Log.rating)
)

LISTENED_MONTH = func.to_char(Log.listened_on, inline_text("YYYY-MM"))
SELECT_MONTHS = (
    select(
        LISTENED_MONTH.label("month"),
        func.count().label("log_count"),
        func.avg(Log.rating).label("avg_rating"),
    )
    .where(IS_USER_LOG, Log.listened_on >= bindparam("start_date"))
    .group_by(LISTENED_MONTH)
)


async def get_stats(transaction: UserTransaction, user_id: UUID, today: date) -> UserStats:
    await require_visible_user(transaction, user_id)
    totals = (await transaction.execute(SELECT_TOTALS, user_id=user_id)).one()
    return UserStats(
        log_count=totals.log_count,
        total_hours=round_half_up(totals.duration_sec / SECONDS_PER_HOUR),
        podcast_count=totals.podcast_count,
        avg_rating=totals.avg_rating,
        months=await list_month_stats(transaction, user_id, today),
        buckets=await count_ratings(transaction, user_id),
        top_podcasts=totals.top_podcasts,
    )


async def count_ratings(transaction: UserTransaction, user_id: UUID) -> list[int]:
    buckets = [0] * BUCKET_COUNT
    for row in await transaction.execute(SELECT_BUCKETS, user_id=user_id):
        buckets[row.bucket_index] = row.rating_count
    return buckets


async def list_month_stats(
    transaction: UserTransaction, user_id: UUID, today: date
) -> list[MonthStats]:
    start_dates = list_month_start_dates(today)
    result = await transaction.execute(SELECT_MONTHS, user_id=user_id, start_date=start_dates[0])
    stats_by_month = {row["month"]: MonthStats.model_validate(row) for row in result.mappings()}
    months = [f"{start_date:%Y-%m}" for start_date in start_dates]
    return [stats_by_month.get(month, MonthStats(month=month)) for month in months]


def list_month_start_dates(today: date) -> list[date]:
    """Return the first day of the MONTH_COUNT months that end with `today`, oldest first."""
    last_month_index = today.year * 12 + today.month - 1
    month_indexes = range(last_month_index - MONTH_COUNT + 1, last_month_index + 1)
    return [date(month_index // 12, month_index % 12 + 1, 1) for month_index in month_indexes]
