"""SQL expressions that build the API's shared response objects as JSON.

Each one is a scalar subquery on a primary key. A list query therefore only selects, sorts and
limits ids, and PostgreSQL builds objects for the returned rows alone.
"""

from datetime import datetime

from pydantic import JsonValue
from sqlalchemy import (
    JSON,
    ColumnElement,
    SQLColumnExpression,
    Text,
    case,
    exists,
    func,
    literal_column,
    select,
)
from sqlalchemy.orm import aliased

from afterlisten.db.functions import VIEWER_ID
from afterlisten.db.models.accounts import Profile
from afterlisten.db.models.catalog import Episode, Podcast
from afterlisten.db.models.logs import ListenLaterItem, Log
from afterlisten.db.models.social import Follow, Like, like_counts

Expression = SQLColumnExpression[object]
JsonExpression = ColumnElement[JsonValue]

TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'


def inline_text(text: str) -> ColumnElement[str]:
    """Write a constant into the SQL text. Never pass it user input."""
    return literal_column(f"'{text}'", Text())


def format_timestamp(timestamp: Expression) -> ColumnElement[str]:
    """Match pydantic's format, because the app compares the timestamps of responses as text."""
    text = func.to_char(timestamp, inline_text(TIMESTAMP_FORMAT))
    return func.replace(text, inline_text(".000000"), inline_text(""), type_=Text())


def build_json_object(**fields: Expression) -> JsonExpression:
    arguments: list[Expression] = []
    for name, expression in fields.items():
        arguments += [inline_text(name), expression]
    return func.json_build_object(*arguments, type_=JSON())


def is_following(follower_id: Expression, followee_id: Expression) -> ColumnElement[bool]:
    follow = aliased(Follow)
    return (
        exists()
        .where(follow.follower_id == follower_id, follow.followee_id == followee_id)
        .correlate_except(follow)
    )


def build_reviewed_at(log: type[Log]) -> ColumnElement[datetime | None]:
    """An imported review has no posted_at. The expression must equal the one in ix_logs_reviews."""
    return func.coalesce(log.posted_at, log.created_at)


def get_user_summary_fields(profile: type[Profile]) -> dict[str, Expression]:
    return {"id": profile.id, "handle": profile.handle, "display_name": profile.display_name}


def select_user_summary(user_id: Expression, **extra_fields: Expression) -> JsonExpression:
    profile = aliased(Profile)
    user = build_json_object(**get_user_summary_fields(profile), **extra_fields)
    return select(user).where(profile.id == user_id).correlate_except(profile).scalar_subquery()


def select_user_list_item(user_id: Expression, **extra_fields: Expression) -> JsonExpression:
    return select_user_summary(
        user_id, is_followed=is_following(VIEWER_ID, user_id), **extra_fields
    )


def get_log_record_fields(log: type[Log]) -> dict[str, Expression]:
    return {
        "id": log.id,
        "user_id": log.user_id,
        "episode_id": log.episode_id,
        "listened_on": log.listened_on,
        "rating": log.rating,
        "review": log.review,
        "favorite": log.favorite,
        "spoiler": log.spoiler,
        "created_at": format_timestamp(log.created_at),
        "updated_at": format_timestamp(log.updated_at),
        "posted_at": format_timestamp(log.posted_at),
    }


def select_episode_list_item(episode_id: Expression, **extra_fields: Expression) -> JsonExpression:
    episode, podcast = aliased(Episode), aliased(Podcast)
    viewer_log = (
        select(build_json_object(**get_log_record_fields(Log)))
        .where(Log.user_id == VIEWER_ID, Log.episode_id == episode.id)
        .correlate_except(Log)
    )
    is_in_listen_later = (
        exists()
        .where(ListenLaterItem.user_id == VIEWER_ID, ListenLaterItem.episode_id == episode.id)
        .correlate_except(ListenLaterItem)
    )
    item = build_json_object(
        id=episode.id,
        podcast_id=episode.podcast_id,
        title=episode.title,
        published_at=format_timestamp(episode.published_at),
        duration_sec=episode.duration_sec,
        image_url=episode.image_url,
        podcast_title=podcast.title,
        podcast_image_url=podcast.image_url,
        viewer_log=viewer_log.scalar_subquery(),
        is_in_listen_later=is_in_listen_later,
        **extra_fields,
    )
    return (
        select(item)
        .where(episode.id == episode_id, podcast.id == episode.podcast_id)
        .correlate_except(episode, podcast)
        .scalar_subquery()
    )


def get_authored_log_fields(log: type[Log]) -> dict[str, Expression]:
    like_count = (
        select(like_counts.c.like_count)
        .where(like_counts.c.log_id == log.id)
        .correlate_except(like_counts)
    )
    is_liked = (
        exists().where(Like.log_id == log.id, Like.user_id == VIEWER_ID).correlate_except(Like)
    )
    # Only a review has likes, so most logs need neither lookup.
    has_review = log.review.is_not(None)
    return {
        **get_log_record_fields(log),
        "user": select_user_summary(log.user_id),
        "like_count": func.coalesce(case((has_review, like_count.scalar_subquery())), 0),
        "is_liked": has_review & is_liked,
    }


def select_log_entry(log_id: Expression) -> JsonExpression:
    log = aliased(Log)
    entry = build_json_object(
        **get_authored_log_fields(log),
        episode=select_episode_list_item(log.episode_id),
    )
    return select(entry).where(log.id == log_id).correlate_except(log).scalar_subquery()


def select_episode_review(log_id: Expression, is_followed: Expression) -> JsonExpression:
    log = aliased(Log)
    review = build_json_object(**get_authored_log_fields(log), is_followed=is_followed)
    return select(review).where(log.id == log_id).correlate_except(log).scalar_subquery()
