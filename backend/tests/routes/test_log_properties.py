"""After any sequence of writes, every derived view equals a recomputation from the logs."""

from datetime import date
from fractions import Fraction
from itertools import cycle, product
from math import floor

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.log_api import count_buckets, delete_log, fetch_stats, fetch_summary, save_log
from tests.pagination import fetch_all_items

USER_COUNT = 3
PODCAST_COUNT = 7
TOP_PODCAST_COUNT = 5
EPISODE_DURATIONS = [3600, 900, None, 1234] * 6
# Operations use only the first episodes, so that they often write to the same log.
WRITTEN_EPISODE_COUNT = 4
# Each user starts with a log of every later episode, which gives the feed 44 entries on 3 pages.
UNLOGGED_EPISODE_COUNT = 2
MONTHS = [f"2025-{month:02}" for month in range(1, 13)]
DEFAULT_FIELDS = {"rating": None, "review": None, "favorite": False}

WRITES = st.fixed_dictionaries(
    {"listened_on": st.sampled_from(["2024-12-31", "2025-01-01", "2025-06-15", "2025-12-31"])},
    optional={
        "rating": st.sampled_from([None, *(half_steps / 2 for half_steps in range(2, 21))]),
        "review": st.sampled_from([None, "Good.", "Dull."]),
        "favorite": st.booleans(),
    },
)
# (user index, episode index, fields to save or None to delete)
OPERATIONS = st.tuples(
    st.integers(0, USER_COUNT - 1), st.integers(0, WRITTEN_EPISODE_COUNT - 1), WRITES | st.none()
)


def round_to_tenths(value):
    return floor(value * 10 + Fraction(1, 2)) / 10


def list_ratings(logs):
    return [log["rating"] for log in logs if log["rating"] is not None]


def compute_average(logs):
    ratings = list_ratings(logs)
    return round_to_tenths(Fraction(sum(ratings)) / len(ratings)) if ratings else None


def compute_totals(logs):
    return {"log_count": len(logs), "avg_rating": compute_average(logs)}


def compute_summary(all_logs, episode, followees):
    logs = [log for log in all_logs if log["episode"] == episode]
    followed_logs = [log for log in logs if log["user"] in followees]
    return {
        "episode_id": episode.id,
        "avg_rating": compute_average(logs),
        "rating_count": len(list_ratings(logs)),
        "buckets": count_buckets(list_ratings(logs)),
        "followed_avg_rating": compute_average(followed_logs),
        "followed_rating_count": len(list_ratings(followed_logs)),
    }


def compute_month(logs, month):
    month_logs = [log for log in logs if log["listened_on"].startswith(month)]
    return {"month": month, **compute_totals(month_logs)}


def compute_top_podcasts(logs, podcasts):
    items = []
    for podcast in podcasts:
        podcast_logs = [log for log in logs if log["episode"].podcast_id == podcast.id]
        if podcast_logs:
            item = {name: getattr(podcast, name) for name in ["id", "title", "author", "image_url"]}
            items.append(item | compute_totals(podcast_logs))
    return sorted(items, key=lambda item: (-item["log_count"], item["id"]))[:TOP_PODCAST_COUNT]


def compute_stats(all_logs, user, podcasts):
    logs = [log for log in all_logs if log["user"] == user]
    total_seconds = sum(log["episode"].duration_sec or 0 for log in logs)
    return {
        **compute_totals(logs),
        "total_hours": round_to_tenths(Fraction(total_seconds, 3600)),
        "podcast_count": len({log["episode"].podcast_id for log in logs}),
        "months": [compute_month(logs, month) for month in MONTHS],
        "buckets": count_buckets(list_ratings(logs)),
        "top_podcasts": compute_top_podcasts(logs, podcasts),
    }


def get_written_values(log):
    return [log[name] for name in ["listened_on", *DEFAULT_FIELDS]]


def compute_feed(all_logs, followees):
    return [
        (str(log["user"].id), log["episode"].id, get_written_values(log))
        for log in reversed(all_logs)
        if log["user"] in followees
    ]


async def fetch_feed(client, user):
    entries = await fetch_all_items(client, "/feed", user)
    return [(entry["user_id"], entry["episode_id"], get_written_values(entry)) for entry in entries]


async def insert_initial_logs(factory, users, episodes):
    logs = {}
    for index, (episode, user) in enumerate(product(episodes, users)):
        listened_on, rating = date(2025, 1 + index % 12, 1), 1 + index % 19 / 2
        await factory.create_log(user, episode, listened_on=listened_on, rating=rating)
        fields = DEFAULT_FIELDS | {"listened_on": listened_on.isoformat(), "rating": rating}
        logs[user.id, episode.id] = {"user": user, "episode": episode, **fields}
    return logs


async def apply_operations(client, users, episodes, initial_logs, operations):
    """Send `operations` to the API and return the expected logs, in order of creation."""
    logs = dict(initial_logs)
    for user_index, episode_index, fields in operations:
        user, episode = users[user_index], episodes[episode_index]
        key = (user.id, episode.id)
        if fields is None:
            await delete_log(client, user, episode.id)
            logs.pop(key, None)
        else:
            await save_log(client, user, episode.id, **fields)
            logs.setdefault(key, {"user": user, "episode": episode, **DEFAULT_FIELDS})
            logs[key] |= fields
    return list(logs.values())


@settings(
    derandomize=True,
    max_examples=15,
    deadline=None,
    # Each example creates its own users and episodes, so examples can share the fixtures.
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(operations=st.lists(OPERATIONS, min_size=12, max_size=40))
async def test_summaries_stats_and_feed_equal_a_recomputation(client, factory, operations):
    users = [await factory.create_user() for _ in range(USER_COUNT)]
    viewer, *followees = users
    for followee in followees:
        await factory.create_follow(viewer, followee)
    podcasts = [await factory.create_podcast() for _ in range(PODCAST_COUNT)]
    episodes = [
        await factory.create_episode(podcast, duration_sec=duration_sec)
        for podcast, duration_sec in zip(cycle(podcasts), EPISODE_DURATIONS)
    ]
    initial_logs = await insert_initial_logs(factory, users, episodes[UNLOGGED_EPISODE_COUNT:])

    logs = await apply_operations(client, users, episodes, initial_logs, operations)

    for episode in episodes[:WRITTEN_EPISODE_COUNT]:
        summary = await fetch_summary(client, viewer, episode.id)
        assert summary == compute_summary(logs, episode, followees)
    for user in users:
        stats = await fetch_stats(client, user, today="2025-12-31")
        assert stats == compute_stats(logs, user, podcasts)
    assert await fetch_feed(client, viewer) == compute_feed(logs, followees)
