"""Builds the rows of the seed data. The same `now` and episodes always give the same rows."""

import tomllib
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from pathlib import Path
from random import Random
from statistics import mean
from typing import NamedTuple, TypedDict
from uuid import NAMESPACE_OID, UUID, uuid5

from pydantic import BaseModel, TypeAdapter

from dev.fictional_catalog import PODCASTS
from dev.settings import DEV_SUBJECT_PREFIX

RowValues = dict[str, object]

DATA_DIRECTORY = Path(__file__).parent / "data"
HISTORY_DURATION = timedelta(days=548)
MAX_LISTENING_DELAY = timedelta(days=75)
MAX_LIKE_DELAY = timedelta(days=3)
UNREAD_ACTIVITY_DURATION = timedelta(hours=6)
UNRATED_PROBABILITY = 0.1
FAVORITE_MIN_RATING = 9
FAVORITE_PROBABILITY = 0.5
FOLLOWER_LIKE_PROBABILITY = 0.45
OTHER_LIKE_PROBABILITY = 0.1
DAILY_PODCAST_TITLES = {podcast.title for podcast in PODCASTS if podcast.daily}


class SeedAccount(BaseModel):
    display_name: str
    bio: str | None = None
    podcasts: list[str]
    follows: list[str]
    rating_bias: float = 0


class SeedReview(BaseModel):
    text: str
    rating: float | None = None
    spoiler: bool = False
    minutes_ago: int | None = None


class SeedEpisode(NamedTuple):
    id: int
    title: str
    podcast_title: str
    published_at: datetime


class LogRow(TypedDict):
    id: UUID
    user_id: UUID
    episode_id: int
    listened_on: date
    rating: float | None
    review: str | None
    spoiler: bool
    favorite: bool
    created_at: datetime
    updated_at: datetime
    posted_at: datetime


def read_data_file(file_name: str) -> dict[str, object]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))


ACCOUNTS = TypeAdapter(dict[str, SeedAccount]).validate_python(read_data_file("accounts.toml"))
REVIEWS = TypeAdapter(dict[str, dict[str, SeedReview]]).validate_python(
    read_data_file("reviews.toml")
)


def derive_uuid(name: str) -> UUID:
    return uuid5(NAMESPACE_OID, name)


def build_account_rows() -> list[RowValues]:
    return [
        {"id": derive_uuid(handle), "google_subject": DEV_SUBJECT_PREFIX + handle}
        for handle in ACCOUNTS
    ]


def build_profile_rows(now: datetime) -> list[RowValues]:
    return [
        {
            "id": derive_uuid(handle),
            "handle": handle,
            "display_name": account.display_name,
            "bio": account.bio,
            "created_at": now - HISTORY_DURATION - timedelta(days=len(ACCOUNTS) - index),
        }
        for index, (handle, account) in enumerate(ACCOUNTS.items())
    ]


def build_follow_rows(now: datetime) -> list[RowValues]:
    return [
        {
            "follower_id": derive_uuid(handle),
            "followee_id": derive_uuid(followee),
            # The exponent favors recent times, so that Activity lists follows among its likes.
            "created_at": now - HISTORY_DURATION * Random(f"{handle}:{followee}").random() ** 4,
        }
        for handle, account in ACCOUNTS.items()
        for followee in account.follows
    ]


def build_read_marker_rows(now: datetime) -> list[RowValues]:
    read_until = now - UNREAD_ACTIVITY_DURATION
    return [{"user_id": derive_uuid(handle), "read_until": read_until} for handle in ACCOUNTS]


def get_log_probability(account: SeedAccount, episode: SeedEpisode) -> float:
    is_subscribed = episode.podcast_title in account.podcasts
    if episode.podcast_title in DAILY_PODCAST_TITLES:
        return 0.06 if is_subscribed else 0.003
    # An episode with more reviews also gets more ratings, which fill its chart.
    return 0.85 if is_subscribed else 0.08 + 0.12 * len(REVIEWS.get(episode.title, {}))


def generate_rating(account: SeedAccount, episode: SeedEpisode, random: Random) -> float | None:
    if random.random() < UNRATED_PROBABILITY:
        return None
    reviews = REVIEWS.get(episode.title, {}).values()
    review_ratings = [review.rating for review in reviews if review.rating is not None]
    consensus = mean(review_ratings) - 0.5 if review_ratings else Random(episode.id).gauss(7, 1)
    rating = random.gauss(consensus + account.rating_bias, 0.8)
    return min(10, max(1, round(rating * 2) / 2))


def build_log_row(handle: str, episode: SeedEpisode, now: datetime) -> LogRow | None:
    """Return the log of `handle` for `episode`, or None if that account has not logged it."""
    account = ACCOUNTS[handle]
    review = REVIEWS.get(episode.title, {}).get(handle)
    random = Random(f"{handle}:{episode.id}")
    if review is None and random.random() >= get_log_probability(account, episode):
        return None
    rating = review.rating if review else generate_rating(account, episode, random)
    earliest_time = max(episode.published_at, now - HISTORY_DURATION)
    if review and review.minutes_ago:
        logged_at = max(earliest_time, now - timedelta(minutes=review.minutes_ago))
    else:
        logged_at = earliest_time + min(now - earliest_time, MAX_LISTENING_DELAY) * random.random()
    return {
        "id": derive_uuid(f"{handle}:{episode.id}"),
        "user_id": derive_uuid(handle),
        "episode_id": episode.id,
        "listened_on": logged_at.astimezone().date(),
        "rating": rating,
        "review": review.text if review else None,
        "spoiler": review.spoiler if review else False,
        "favorite": (rating or 0) >= FAVORITE_MIN_RATING and random.random() < FAVORITE_PROBABILITY,
        "created_at": logged_at,
        "updated_at": logged_at,
        "posted_at": logged_at,
    }


def build_log_rows(episodes: Sequence[SeedEpisode], now: datetime) -> list[LogRow]:
    return [
        row
        for episode in episodes
        if episode.title in REVIEWS or episode.published_at >= now - HISTORY_DURATION
        for handle in ACCOUNTS
        if (row := build_log_row(handle, episode, now)) is not None
    ]


def build_like_rows(log_rows: Sequence[LogRow], now: datetime) -> list[RowValues]:
    rows: list[RowValues] = []
    for handle, account in ACCOUNTS.items():
        user_id = derive_uuid(handle)
        followee_ids = {derive_uuid(followee) for followee in account.follows}
        for log in log_rows:
            if log["review"] is None or log["user_id"] == user_id:
                continue
            random = Random(f"{handle}:{log['id']}")
            is_follower = log["user_id"] in followee_ids
            probability = FOLLOWER_LIKE_PROBABILITY if is_follower else OTHER_LIKE_PROBABILITY
            if random.random() < probability:
                delay = min(now - log["posted_at"], MAX_LIKE_DELAY) * random.random()
                liked_at = log["posted_at"] + delay
                rows.append({"log_id": log["id"], "user_id": user_id, "created_at": liked_at})
    return rows
