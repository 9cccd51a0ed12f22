import json
from datetime import UTC, datetime

import pytest

from tests.log_api import fetch_history, put_log, save_log


@pytest.fixture
async def episode(factory):
    return await factory.create_episode()


@pytest.fixture
def frozen_clock(monkeypatch):
    """Fix the time of date validation at 08:00 on January 10 in Auckland, January 9 in UTC."""

    class FrozenDatetime(datetime):
        @classmethod
        def now(cls, tz=None):
            return datetime(2027, 1, 9, 19, tzinfo=UTC).astimezone(tz)

    monkeypatch.setattr("afterlisten.schemas.logs.datetime", FrozenDatetime)


async def test_today_in_auckland_is_accepted(client, viewer, episode, frozen_clock):
    entry = await save_log(client, viewer, episode.id, listened_on="2027-01-10")

    assert entry["listened_on"] == "2027-01-10"


async def test_future_date_in_every_time_zone_is_refused(client, viewer, episode, frozen_clock):
    response = await put_log(client, viewer, episode.id, listened_on="2027-01-11")

    assert (response.status_code, response.json()["field"]) == (422, "listened_on")


async def test_edited_log_of_january_1_stays_in_its_year(client, viewer, episode, frozen_clock):
    created = await save_log(client, viewer, episode.id, listened_on="2027-01-01")

    await save_log(client, viewer, episode.id, listened_on=created["listened_on"], rating=8)

    [entry] = await fetch_history(client, viewer, year=2027)
    assert entry["listened_on"] == "2027-01-01"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("rating", 7.46),
        ("rating", 0.5),
        ("rating", 10.5),
        ("rating", float("nan")),
        ("rating", "8"),
        ("rating", True),
        pytest.param("review", "a" * 500 + "🎧", id="review-501-code-points"),
        pytest.param("review", "a\x00b", id="review-nul"),
        pytest.param("review", "a\ud83cb", id="review-lone-surrogate"),
        ("listened_on", "2026-02-30"),
        ("listened_on", "1999-12-31"),
        ("listened_on", None),
        ("favorite", None),
        ("user_id", "another-user"),
    ],
)
async def test_invalid_field_is_refused_and_not_stored(client, viewer, episode, field, value):
    # httpx cannot encode NaN or a lone surrogate as JSON.
    content = json.dumps({"listened_on": "2026-06-01", field: value})
    headers = viewer.headers | {"Content-Type": "application/json"}

    response = await client.put(f"/logs/{episode.id}", content=content, headers=headers)

    assert (response.status_code, response.json()["field"]) == (422, field)
    assert await fetch_history(client, viewer) == []


@pytest.mark.parametrize(
    ("review", "expected_review"),
    [
        pytest.param("a" * 499 + "🎧", "a" * 499 + "🎧", id="500-code-points"),
        pytest.param("  One.\n\nTwo.\n", "One.\n\nTwo.", id="surrounding-whitespace"),
        pytest.param(" \t\r\n\u3000", None, id="only-whitespace"),
    ],
)
async def test_review_is_stored_trimmed(client, viewer, episode, review, expected_review):
    entry = await save_log(client, viewer, episode.id, review=review)

    assert entry["review"] == expected_review


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PUT", f"/logs/{2**63}"),
        ("DELETE", f"/logs/{2**63}"),
        ("GET", f"/episodes/{2**63}/summary"),
        ("GET", f"/episodes/{2**63}/reviews"),
    ],
)
async def test_episode_id_out_of_range_is_refused(client, viewer, method, path):
    body = {"listened_on": "2026-06-01"}

    response = await client.request(method, path, json=body, headers=viewer.headers)

    assert (response.status_code, response.json()["field"]) == (422, "episode_id")
