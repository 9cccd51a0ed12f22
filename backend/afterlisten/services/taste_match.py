"""Compares the ratings of two users. docs/community.md gives the formula."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, case, func, select
from sqlalchemy.orm import aliased

from afterlisten.db.database import UserTransaction
from afterlisten.db.functions import VIEWER_ID
from afterlisten.db.models.logs import Log
from afterlisten.schemas.people import MIN_SHARED_COUNT, TasteMatch
from afterlisten.services.interactions import require_other_user
from afterlisten.services.projections import (
    Expression,
    build_json_object,
    select_episode_list_item,
)
from afterlisten.services.visibility import require_visible_user

PERCENT_PER_RATING_POINT = 20
MAX_AGREEMENT_DIFFERENCE = 1
MAX_COMPARISONS = 5

VIEWER_LOG, USER_LOG = aliased(Log), aliased(Log)

SHARED = (
    select(
        VIEWER_LOG.episode_id,
        VIEWER_LOG.rating.label("viewer_rating"),
        USER_LOG.rating.label("user_rating"),
        func.abs(VIEWER_LOG.rating - USER_LOG.rating).label("difference"),
    )
    .join(USER_LOG, USER_LOG.episode_id == VIEWER_LOG.episode_id)
    .where(
        VIEWER_LOG.user_id == VIEWER_ID,
        VIEWER_LOG.rating.is_not(None),
        USER_LOG.user_id == bindparam("user_id"),
        USER_LOG.rating.is_not(None),
    )
    .cte("shared_ratings")
)


def select_comparisons(condition: ColumnElement[bool], sort_key: Expression) -> Expression:
    comparison = build_json_object(
        episode=select_episode_list_item(SHARED.c.episode_id),
        viewer_rating=SHARED.c.viewer_rating,
        user_rating=SHARED.c.user_rating,
    )
    rating_sum = SHARED.c.viewer_rating + SHARED.c.user_rating
    return func.array(
        select(comparison)
        .where(condition)
        .order_by(sort_key, rating_sum.desc(), SHARED.c.episode_id.desc())
        .limit(MAX_COMPARISONS)
        .correlate(None)
        .scalar_subquery()
    )


EPISODE_SCORE = func.greatest(0, 100 - PERCENT_PER_RATING_POINT * SHARED.c.difference)
IS_AGREEMENT = SHARED.c.difference <= MAX_AGREEMENT_DIFFERENCE

SELECT_TASTE_MATCH = select(
    build_json_object(
        percent=case((func.count() >= MIN_SHARED_COUNT, func.round(func.avg(EPISODE_SCORE)))),
        shared_count=func.count(),
        agreements=select_comparisons(IS_AGREEMENT, SHARED.c.difference),
        disagreements=select_comparisons(~IS_AGREEMENT, SHARED.c.difference.desc()),
    )
)


async def get_taste_match(transaction: UserTransaction, user_id: UUID) -> TasteMatch:
    require_other_user(transaction, user_id)
    await require_visible_user(transaction, user_id)
    result = await transaction.execute(SELECT_TASTE_MATCH, user_id=user_id)
    return TasteMatch.model_validate(result.scalar_one())
