"""The community's ratings and reviews of one episode."""

from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    Boolean,
    ColumnElement,
    Select,
    bindparam,
    false,
    func,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.orm import aliased

from afterlisten.db.database import UserTransaction
from afterlisten.db.functions import VIEWER_ID, is_visible_to_viewer
from afterlisten.db.models.logs import Log, episode_rating_summary
from afterlisten.db.models.social import Follow
from afterlisten.schemas.common import Page
from afterlisten.schemas.log_entries import EpisodeReview
from afterlisten.schemas.ratings import EpisodeSummary
from afterlisten.services.pagination import (
    MAX_TIMESTAMP,
    MAX_UUID,
    CursorTimestamp,
    build_page,
    decode_cursor,
)
from afterlisten.services.projections import (
    build_json_object,
    build_reviewed_at,
    is_following,
    select_episode_review,
)
from afterlisten.services.session_queries import SessionQuery, SessionReader

REVIEW_PAGE_SIZE = 20
# (is_followed, reviewed_at, log id), descending.
REVIEW_SORT_KEY = TypeAdapter(tuple[bool, CursorTimestamp, UUID])

# LIMIT keeps this one index lookup per followee. As a plain join, the planner may instead scan
# all logs of a popular episode.
FOLLOWEE_LOG = aliased(
    Log,
    select(Log)
    .where(Log.user_id == Follow.followee_id, Log.episode_id == bindparam("episode_id"))
    .limit(1)
    .correlate_except(Log)
    .lateral(),
)

FOLLOWED_SUMMARY = (
    select(
        func.avg(FOLLOWEE_LOG.rating).label("followed_avg_rating"),
        func.count(FOLLOWEE_LOG.rating).label("followed_rating_count"),
    )
    .join_from(Follow, FOLLOWEE_LOG, true())
    .where(Follow.follower_id == VIEWER_ID, is_visible_to_viewer(Follow.followee_id))
    .subquery()
)
SELECT_SUMMARY = SessionQuery(
    select(build_json_object(**episode_rating_summary.c, **FOLLOWED_SUMMARY.c))
    .join_from(episode_rating_summary, FOLLOWED_SUMMARY, true())
    .where(episode_rating_summary.c.episode_id == bindparam("episode_id"))
)


def select_review_sort_keys(
    log: type[Log], is_followed: ColumnElement[bool], max_reviewed_at: ColumnElement[datetime]
) -> Select[bool, datetime | None, UUID]:
    reviewed_at = build_reviewed_at(log)
    return (
        select(is_followed.label("is_followed"), reviewed_at.label("reviewed_at"), log.id)
        .where(
            log.review.is_not(None),
            is_visible_to_viewer(log.user_id),
            tuple_(reviewed_at, log.id) < tuple_(max_reviewed_at, bindparam("log_id")),
        )
        .order_by(reviewed_at.desc(), log.id.desc())
        .limit(REVIEW_PAGE_SIZE + 1)
    )


FOLLOWED_REVIEWS = (
    select_review_sort_keys(FOLLOWEE_LOG, true(), bindparam("followed_reviewed_at"))
    .join_from(Follow, FOLLOWEE_LOG, true())
    .where(Follow.follower_id == VIEWER_ID, bindparam("includes_followed", type_=Boolean()))
)
OTHER_REVIEWS = select_review_sort_keys(Log, false(), bindparam("other_reviewed_at")).where(
    Log.episode_id == bindparam("episode_id"),
    Log.user_id != VIEWER_ID,
    ~is_following(VIEWER_ID, Log.user_id),
)
REVIEWS = union_all(FOLLOWED_REVIEWS, OTHER_REVIEWS).subquery()
SELECT_REVIEW_PAGE = (
    select(select_episode_review(REVIEWS.c.id, REVIEWS.c.is_followed), REVIEWS)
    .order_by(REVIEWS.c.is_followed.desc(), REVIEWS.c.reviewed_at.desc(), REVIEWS.c.id.desc())
    .limit(REVIEW_PAGE_SIZE + 1)
)


async def get_summary(reader: SessionReader, episode_id: int) -> EpisodeSummary:
    rows = await reader.fetch_rows(SELECT_SUMMARY, episode_id=episode_id)
    if not rows:
        return EpisodeSummary(episode_id=episode_id)
    return EpisodeSummary.model_validate(rows[0][0])


async def list_reviews(
    transaction: UserTransaction, episode_id: int, cursor: str | None
) -> Page[EpisodeReview]:
    is_followed, reviewed_at, log_id = (
        (True, MAX_TIMESTAMP, MAX_UUID)
        if cursor is None
        else decode_cursor(cursor, REVIEW_SORT_KEY)
    )
    result = await transaction.execute(
        SELECT_REVIEW_PAGE,
        episode_id=episode_id,
        includes_followed=is_followed,
        followed_reviewed_at=reviewed_at,
        # While the cursor is among the followed reviews, all other reviews sort after it.
        other_reviewed_at=MAX_TIMESTAMP if is_followed else reviewed_at,
        log_id=log_id,
    )
    return build_page(EpisodeReview, result.all(), REVIEW_PAGE_SIZE)
