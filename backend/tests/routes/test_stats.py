from datetime import UTC, date, datetime

import pytest

from tests.log_api import count_buckets, fetch_json, fetch_stats, save_log


async def test_stats_without_logs_are_empty(client, viewer):
    assert await fetch_stats(client, viewer, today="2025-12-31") == {
        "log_count": 0,
        "total_hours": 0,
        "podcast_count": 0,
        "avg_rating": None,
        "months": [
            {"month": f"2025-{month:02}", "log_count": 0, "avg_rating": None}
            for month in range(1, 13)
        ],
        "buckets": [0] * 19,
        "top_podcasts": [],
    }


async def test_unknown_durations_count_as_episodes_but_add_no_hours(client, viewer, podcast_index):
    for duration in [3600, 0, None]:
        await save_log(client, viewer, podcast_index.add_episode(duration=duration)["id"])

    stats = await fetch_stats(client, viewer)

    assert (stats["log_count"], stats["total_hours"]) == (3, 1)


async def test_total_hours_are_rounded_half_up(client, factory, viewer):
    await factory.create_log(viewer, await factory.create_episode(duration_sec=900))

    assert (await fetch_stats(client, viewer))["total_hours"] == 0.3


async def test_unrated_log_is_counted_but_excluded_from_averages(client, factory, viewer):
    podcast = await factory.create_podcast()
    for rating in [8, 8.5, None]:
        await factory.create_log(viewer, await factory.create_episode(podcast), rating=rating)

    stats = await fetch_stats(client, viewer)

    groups = [stats, stats["months"][-1], stats["top_podcasts"][0]]
    assert [(group["log_count"], group["avg_rating"]) for group in groups] == [(3, 8.3)] * 3


async def test_buckets_count_the_ratings_of_the_requested_user(client, factory, viewer):
    other_user = await factory.create_user()
    for rating in [1, 7.5, 7.5, 10, None]:
        await factory.create_log(other_user, rating=rating)
    await factory.create_log(viewer, rating=5)

    stats = await fetch_json(client, f"/users/{other_user.id}/stats", viewer)

    assert stats["buckets"] == count_buckets([1, 7.5, 7.5, 10])


async def test_months_are_the_12_that_end_with_today(client, factory, viewer):
    for listened_on in [date(2026, 1, 31), date(2026, 2, 1), date(2027, 1, 1), date(2027, 2, 1)]:
        await factory.create_log(viewer, listened_on=listened_on)

    months = (await fetch_stats(client, viewer, today="2027-01-01"))["months"]

    assert (months[0]["month"], months[-1]["month"]) == ("2026-02", "2027-01")
    assert [month["log_count"] for month in months] == [1, *[0] * 10, 1]


async def test_today_defaults_to_the_current_date(client, factory, viewer):
    await factory.create_log(viewer, listened_on=datetime.now(UTC).date())

    stats = await fetch_json(client, f"/users/{viewer.id}/stats", viewer)

    assert sum(month["log_count"] for month in stats["months"]) == 1


async def test_top_podcasts_are_the_five_with_the_most_logs(client, factory, viewer):
    for log_count in [3, 1, 6, 2, 5, 4]:
        podcast = await factory.create_podcast(title=f"Logged {log_count}")
        for _ in range(log_count):
            await factory.create_log(viewer, await factory.create_episode(podcast))

    stats = await fetch_stats(client, viewer)

    titles = [podcast["title"] for podcast in stats["top_podcasts"]]
    assert titles == ["Logged 6", "Logged 5", "Logged 4", "Logged 3", "Logged 2"]


async def test_podcast_count_includes_podcasts_outside_the_top_five(client, factory, viewer):
    for _ in range(6):
        await factory.create_log(viewer)

    assert (await fetch_stats(client, viewer))["podcast_count"] == 6


@pytest.mark.parametrize("today", ["0001-01-01", "2026-13-01", "tomorrow"])
async def test_invalid_today_is_refused(client, viewer, today):
    response = await client.get(f"/users/{viewer.id}/stats?today={today}", headers=viewer.headers)

    assert (response.status_code, response.json()["field"]) == (422, "today")
