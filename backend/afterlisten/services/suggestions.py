"""People to follow. Every candidate set is capped, so the cost does not grow with the data."""

from datetime import datetime, timedelta
from typing import get_args
from uuid import UUID

from sqlalchemy import Select, Text, cast, func, literal, null, select, true, union_all
from sqlalchemy.orm import aliased

from afterlisten.db.database import UserTransaction
from afterlisten.db.functions import VIEWER_ID, is_visible_to_viewer
from afterlisten.db.models.accounts import Profile
from afterlisten.db.models.catalog import Episode, Podcast
from afterlisten.db.models.logs import Log
from afterlisten.db.models.social import Follow
from afterlisten.schemas.common import Page
from afterlisten.schemas.people import SuggestedUser, SuggestionReason
from afterlisten.services.pagination import build_page
from afterlisten.services.projections import (
    Expression,
    build_reviewed_at,
    is_following,
    select_user_list_item,
)

MAX_SUGGESTIONS = 20
# The number of newest rows read from each list of follows, logs or reviews.
RECENT_ROW_LIMIT = 15
SAMPLE_SIZE = 100
ACTIVE_PERIOD = timedelta(days=90)


def select_candidates(
    reason: SuggestionReason,
    user_id: Expression,
    occurred_at: Expression,
    subject: Expression | None = None,
) -> Select[UUID, datetime, str, int, str]:
    return select(
        user_id.label("user_id"),
        occurred_at.label("occurred_at"),
        literal(reason, Text()).label("reason"),
        literal(get_args(SuggestionReason).index(reason)).label("priority"),
        cast(null() if subject is None else subject, Text()).label("subject"),
    )


def select_recent_followees(follower_id: Expression) -> Select[Follow]:
    follow = aliased(Follow)
    return (
        select(follow)
        .where(follow.follower_id == follower_id)
        .order_by(follow.created_at.desc())
        .limit(RECENT_ROW_LIMIT)
    )


FOLLOWER_CANDIDATES = (
    select_candidates("follows_you", Follow.follower_id, Follow.created_at)
    .where(Follow.followee_id == VIEWER_ID)
    .order_by(Follow.created_at.desc())
    .limit(RECENT_ROW_LIMIT)
)

FIRST_DEGREE = select_recent_followees(VIEWER_ID).subquery()
SECOND_DEGREE = select_recent_followees(FIRST_DEGREE.c.followee_id).lateral()
SECOND_DEGREE_CANDIDATES = (
    select_candidates(
        "followed_by", SECOND_DEGREE.c.followee_id, SECOND_DEGREE.c.created_at, Profile.handle
    )
    .select_from(FIRST_DEGREE)
    .join(Profile, Profile.id == FIRST_DEGREE.c.followee_id)
    .join(SECOND_DEGREE, true())
    .where(is_visible_to_viewer(FIRST_DEGREE.c.followee_id))
)

# Ids are random, so the ids next to the viewer's are a stable random sample. An index of all logs
# by time would find active users directly, but the planner would also choose it for the feed.
SAMPLE = union_all(
    select(Profile.id).where(Profile.id > VIEWER_ID).order_by(Profile.id).limit(SAMPLE_SIZE // 2),
    select(Profile.id)
    .where(Profile.id < VIEWER_ID)
    .order_by(Profile.id.desc())
    .limit(SAMPLE_SIZE // 2),
).subquery()
LATEST_LOG = (
    select(Log.user_id, Log.episode_id, Log.posted_at)
    .where(Log.user_id == SAMPLE.c.id, Log.posted_at.is_not(None))
    .order_by(Log.posted_at.desc())
    .limit(1)
    .lateral()
)
SAMPLE_LOGS = select(LATEST_LOG).select_from(SAMPLE).join(LATEST_LOG, true()).cte("sample_logs")
ACTIVE_CANDIDATES = select_candidates(
    "active", SAMPLE_LOGS.c.user_id, SAMPLE_LOGS.c.posted_at
).where(SAMPLE_LOGS.c.posted_at > func.now() - ACTIVE_PERIOD)

VIEWER_EPISODES = (
    select(Episode.id, Episode.podcast_id, Podcast.title.label("podcast_title"))
    .select_from(Log)
    .join(Episode)
    .join(Podcast)
    .where(Log.user_id == VIEWER_ID)
    .order_by(Log.listened_on.desc(), Log.created_at.desc())
    .limit(RECENT_ROW_LIMIT)
    .cte("viewer_episodes")
)
REVIEWED_AT = build_reviewed_at(Log)
REVIEWS = (
    select(Log.user_id, REVIEWED_AT.label("reviewed_at"))
    .where(Log.episode_id == VIEWER_EPISODES.c.id, Log.review.is_not(None))
    .order_by(REVIEWED_AT.desc())
    .limit(RECENT_ROW_LIMIT)
    .lateral()
)
REVIEWER_CANDIDATES = (
    select_candidates(
        "shared_podcast", REVIEWS.c.user_id, REVIEWS.c.reviewed_at, VIEWER_EPISODES.c.podcast_title
    )
    .select_from(VIEWER_EPISODES)
    .join(REVIEWS, true())
)
LISTENER_CANDIDATES = (
    select_candidates(
        "shared_podcast",
        SAMPLE_LOGS.c.user_id,
        SAMPLE_LOGS.c.posted_at,
        VIEWER_EPISODES.c.podcast_title,
    )
    .select_from(SAMPLE_LOGS)
    .join(Episode, Episode.id == SAMPLE_LOGS.c.episode_id)
    .join(VIEWER_EPISODES, VIEWER_EPISODES.c.podcast_id == Episode.podcast_id)
    .distinct()
)

CANDIDATES = union_all(
    FOLLOWER_CANDIDATES,
    SECOND_DEGREE_CANDIDATES,
    REVIEWER_CANDIDATES,
    LISTENER_CANDIDATES,
    ACTIVE_CANDIDATES,
).subquery("candidates")

RANKED = (
    select(
        CANDIDATES,
        func.count().over(partition_by=CANDIDATES.c.user_id).label("match_count"),
        func.row_number()
        .over(
            partition_by=CANDIDATES.c.user_id,
            order_by=(CANDIDATES.c.priority, CANDIDATES.c.occurred_at.desc()),
        )
        .label("reason_rank"),
    )
    .where(CANDIDATES.c.user_id != VIEWER_ID, is_visible_to_viewer(CANDIDATES.c.user_id))
    .subquery("ranked")
)

SELECT_SUGGESTIONS = (
    select(
        select_user_list_item(
            RANKED.c.user_id, reason=RANKED.c.reason, reason_subject=RANKED.c.subject
        )
    )
    .where(RANKED.c.reason_rank == 1, ~is_following(VIEWER_ID, RANKED.c.user_id))
    .order_by(
        RANKED.c.priority,
        RANKED.c.match_count.desc(),
        RANKED.c.occurred_at.desc(),
        RANKED.c.user_id,
    )
    .limit(MAX_SUGGESTIONS)
)


async def list_suggested_users(transaction: UserTransaction) -> Page[SuggestedUser]:
    result = await transaction.execute(SELECT_SUGGESTIONS)
    return build_page(SuggestedUser, result.all(), MAX_SUGGESTIONS)
