"""Pagination of every list of logs."""

from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest

from afterlisten.services.pagination import encode_cursor
from tests.log_api import fetch_json, get_item_ids, get_log_ids
from tests.pagination import fetch_all_items

START_TIME = datetime(2026, 1, 1, tzinfo=UTC)
# 250 rows one microsecond apart, except for 60 that share a timestamp.
TIMESTAMPS = [START_TIME + timedelta(microseconds=offset) for offset in [*range(191), *[100] * 59]]
CURSOR_PATHS = [
    "/feed?cursor={cursor}",
    "/episodes/1/reviews?cursor={cursor}",
    "/users/{user_id}/logs?cursor={cursor}",
    "/users/{user_id}/logs?sort=rating&cursor={cursor}",
]


async def fetch_ids_around_insert(client, path, user, insert_log, **params):
    """Fetch the first page, call `insert_log`, then fetch the remaining pages."""
    page = await fetch_json(client, path, user, **params)
    await insert_log()
    later_items = await fetch_all_items(client, path, user, cursor=page["next_cursor"], **params)
    return get_item_ids(page["items"] + later_items)


@pytest.mark.parametrize(
    ("path", "params"),
    [("/feed", {}), ("/users/{user_id}/logs", {}), ("/users/{user_id}/logs", {"sort": "rating"})],
    ids=["feed", "history-by-date", "history-by-rating"],
)
async def test_pages_list_each_log_once(client, factory, viewer, path, params):
    author = await factory.create_user()
    await factory.create_follow(viewer, author)
    logs = [
        await factory.create_log(author, rating=rating, created_at=timestamp, posted_at=timestamp)
        for timestamp, rating in zip(TIMESTAMPS, [7.5, None] * 125, strict=True)
    ]

    async def insert_log():
        await factory.create_log(author, rating=10)

    log_ids = await fetch_ids_around_insert(
        client, path.format(user_id=author.id), viewer, insert_log, **params
    )

    assert sorted(log_ids) == sorted(get_log_ids(*logs))


async def test_pages_list_each_review_once(client, factory, viewer):
    episode = await factory.create_episode()

    async def insert_log(**values):
        author = await factory.create_user()
        return await factory.create_log(author, episode, review="Good.", **values)

    logs = [await insert_log(posted_at=timestamp) for timestamp in TIMESTAMPS]

    path = f"/episodes/{episode.id}/reviews"
    log_ids = await fetch_ids_around_insert(client, path, viewer, insert_log)

    assert sorted(log_ids) == sorted(get_log_ids(*logs))


@pytest.mark.parametrize(("path", "page_size"), [("/feed", 20), ("/users/{user_id}/logs", 30)])
async def test_page_size_is_bounded(client, factory, viewer, path, page_size):
    author = await factory.create_user()
    await factory.create_follow(viewer, author)
    for _ in range(page_size + 1):
        await factory.create_log(author)

    page = await fetch_json(client, path.format(user_id=author.id), viewer)

    assert len(page["items"]) == page_size


@pytest.mark.parametrize("path", CURSOR_PATHS)
@pytest.mark.parametrize(
    "cursor",
    [
        pytest.param("é!", id="not-base64"),
        pytest.param(encode_cursor([1]), id="wrong-length"),
        pytest.param(
            encode_cursor(["1e-999999", date(2026, 1, 1), START_TIME, uuid4()]),
            id="rating-precision",
        ),
        pytest.param(
            encode_cursor(["NaN", date(2026, 1, 1), START_TIME, uuid4()]), id="rating-nan"
        ),
        pytest.param(
            encode_cursor(["0e-999999", date(2026, 1, 1), START_TIME, uuid4()]), id="rating-scale"
        ),
    ],
)
async def test_malformed_cursor_is_refused(client, viewer, path, cursor):
    url = path.format(user_id=viewer.id, cursor=cursor)

    response = await client.get(url, headers=viewer.headers)

    assert (response.status_code, response.json()["field"]) == (422, "cursor")
