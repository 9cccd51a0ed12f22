from datetime import date

import pytest

from tests.log_api import fetch_history, fetch_json, get_item_ids, get_log_ids
from tests.pagination import fetch_all_items


async def test_history_is_sorted_by_listened_on_then_created_at(client, factory, viewer):
    first_in_june = await factory.create_log(viewer, listened_on=date(2026, 6, 1))
    second_in_june = await factory.create_log(viewer, listened_on=date(2026, 6, 1))
    in_may = await factory.create_log(viewer, listened_on=date(2026, 5, 1))

    entries = await fetch_history(client, viewer)

    assert get_item_ids(entries) == get_log_ids(second_in_june, first_in_june, in_may)


async def test_rating_sort_lists_unrated_logs_last(client, factory, viewer):
    for rating in [1, None, 10, 7.5]:
        await factory.create_log(viewer, rating=rating)

    entries = await fetch_history(client, viewer, sort="rating")

    assert [entry["rating"] for entry in entries] == [10, 7.5, 1, None]


async def test_equal_ratings_are_sorted_by_date(client, factory, viewer):
    newer = await factory.create_log(viewer, rating=8, listened_on=date(2026, 6, 1))
    older = await factory.create_log(viewer, rating=8, listened_on=date(2026, 5, 1))

    entries = await fetch_history(client, viewer, sort="rating")

    assert get_item_ids(entries) == get_log_ids(newer, older)


async def test_year_filter_covers_january_1_to_december_31(client, factory, viewer):
    for listened_on in ["2024-12-31", "2025-01-01", "2025-12-31", "2026-01-01"]:
        await factory.create_log(viewer, listened_on=date.fromisoformat(listened_on))

    entries = await fetch_history(client, viewer, year=2025)

    assert [entry["listened_on"] for entry in entries] == ["2025-12-31", "2025-01-01"]


async def test_favorite_filter_lists_only_favorites(client, factory, viewer):
    favorite = await factory.create_log(viewer, favorite=True)
    await factory.create_log(viewer)

    entries = await fetch_history(client, viewer, favorite=True)

    assert get_item_ids(entries) == get_log_ids(favorite)


async def test_filters_combine(client, factory, viewer):
    values = {"favorite": True, "review": "Moving.", "listened_on": date(2025, 6, 1)}
    match = await factory.create_log(viewer, **values)
    for difference in [{"favorite": False}, {"review": None}, {"listened_on": date(2024, 6, 1)}]:
        await factory.create_log(viewer, **values | difference)

    entries = await fetch_history(client, viewer, favorite=True, q="moving", year=2025)

    assert get_item_ids(entries) == get_log_ids(match)


async def test_history_includes_imported_logs(client, factory, viewer):
    log = await factory.create_log(viewer, posted_at=None)

    assert get_item_ids(await fetch_history(client, viewer)) == get_log_ids(log)


async def test_history_of_another_user_lists_only_their_logs(client, factory, viewer):
    other_user = await factory.create_user()
    log = await factory.create_log(other_user)
    await factory.create_log(viewer)

    entries = await fetch_all_items(client, f"/users/{other_user.id}/logs", viewer)

    assert get_item_ids(entries) == get_log_ids(log)


async def test_log_years_are_distinct_and_newest_first(client, factory, viewer):
    other_user = await factory.create_user()
    for listened_on in [date(2023, 12, 31), date(2026, 1, 1), date(2026, 6, 1)]:
        await factory.create_log(other_user, listened_on=listened_on)
    await factory.create_log(viewer, listened_on=date(2020, 1, 1))

    body = await fetch_json(client, f"/users/{other_user.id}/log-years", viewer)

    assert body == {"years": [2026, 2023]}


@pytest.mark.parametrize(
    ("field", "encoded_value"),
    [
        ("year", "0"),
        ("year", "10000"),
        ("sort", "title"),
        ("favorite", "maybe"),
        ("q", "a%00b"),
        ("q", "%ED%A0%BC"),
    ],
)
async def test_invalid_parameter_is_refused(client, viewer, field, encoded_value):
    url = f"/users/{viewer.id}/logs?{field}={encoded_value}"

    response = await client.get(url, headers=viewer.headers)

    assert (response.status_code, response.json()["field"]) == (422, field)
