import asyncio

import pytest

from afterlisten.db.models.logs import ListenLaterItem
from tests.log_api import (
    count_buckets,
    delete_log,
    fetch_history,
    fetch_summary,
    put_log,
    save_log,
)
from tests.pagination import fetch_all_items

FIELDS = {"rating": 7.5, "review": "A great ending.", "favorite": True, "spoiler": True}


@pytest.fixture
async def episode(factory):
    return await factory.create_episode()


async def test_save_returns_the_written_fields(client, viewer, episode):
    entry = await save_log(client, viewer, episode.id, **FIELDS)

    assert {name: entry[name] for name in FIELDS} == FIELDS


async def test_edit_keeps_one_log_with_the_last_values(client, viewer, episode):
    created = await save_log(client, viewer, episode.id, rating=6)

    await save_log(client, viewer, episode.id, rating=9, listened_on="2026-06-02")

    [entry] = await fetch_history(client, viewer)
    assert (entry["id"], entry["rating"], entry["listened_on"]) == (created["id"], 9, "2026-06-02")


async def test_omitted_fields_keep_the_values_from_another_device(client, viewer, episode):
    await save_log(client, viewer, episode.id, **FIELDS)

    entry = await save_log(client, viewer, episode.id, listened_on="2026-06-02")

    assert {name: entry[name] for name in FIELDS} == FIELDS


async def test_unchanged_fields_keep_the_values_from_another_device(client, viewer, episode):
    await save_log(client, viewer, episode.id, listened_on="2026-06-05", review="New.", rating=6)
    stale_fields = {"listened_on": "2026-06-01", "review": "Old."}

    entry = await save_log(
        client, viewer, episode.id, rating=9, unchanged_fields=list(stale_fields), **stale_fields
    )

    assert (entry["listened_on"], entry["review"], entry["rating"]) == ("2026-06-05", "New.", 9)


async def test_unchanged_fields_apply_to_a_new_log(client, viewer, episode):
    entry = await save_log(client, viewer, episode.id, unchanged_fields=list(FIELDS), **FIELDS)

    assert {name: entry[name] for name in FIELDS} == FIELDS


async def test_unknown_name_in_unchanged_fields_is_refused(client, viewer, episode):
    response = await put_log(client, viewer, episode.id, unchanged_fields=["posted_at"])

    assert response.status_code == 422


@pytest.mark.parametrize("field", ["rating", "review"])
async def test_null_clears_the_field(client, viewer, episode, field):
    await save_log(client, viewer, episode.id, **FIELDS)

    entry = await save_log(client, viewer, episode.id, **{field: None})

    assert entry[field] is None


async def test_new_log_without_a_review_is_not_a_spoiler(client, viewer, episode):
    entry = await save_log(client, viewer, episode.id, spoiler=True)

    assert entry["spoiler"] is False


async def test_clearing_the_review_clears_spoiler(client, viewer, episode):
    await save_log(client, viewer, episode.id, **FIELDS)

    entry = await save_log(client, viewer, episode.id, review=None)

    assert entry["spoiler"] is False


async def test_spoiler_applies_to_the_stored_review(client, viewer, episode):
    await save_log(client, viewer, episode.id, review="A great ending.")

    entry = await save_log(client, viewer, episode.id, spoiler=True)

    assert entry["spoiler"] is True


async def test_new_log_has_equal_timestamps(client, viewer, episode):
    entry = await save_log(client, viewer, episode.id)

    assert entry["created_at"] == entry["updated_at"] == entry["posted_at"]


async def test_edit_changes_no_timestamp_except_updated_at(client, viewer, episode):
    created = await save_log(client, viewer, episode.id, rating=6)

    edited = await save_log(client, viewer, episode.id, rating=9)

    names = ["created_at", "updated_at", "posted_at"]
    assert [name for name in names if edited[name] != created[name]] == ["updated_at"]


async def test_retried_save_changes_nothing(client, viewer, episode):
    entry = await save_log(client, viewer, episode.id, **FIELDS)

    await save_log(client, viewer, episode.id, **FIELDS)

    assert await fetch_history(client, viewer) == [entry]


async def test_refused_edit_changes_nothing(client, viewer, episode):
    entry = await save_log(client, viewer, episode.id, **FIELDS)

    await put_log(client, viewer, episode.id, rating=7.46, review="Another review.")

    assert await fetch_history(client, viewer) == [entry]


async def test_save_removes_the_episode_from_listen_later(client, factory, viewer, episode):
    await factory.insert_row(ListenLaterItem, user_id=viewer.id, episode_id=episode.id)

    await save_log(client, viewer, episode.id)

    assert await fetch_all_items(client, "/listen-later", viewer) == []


@pytest.mark.parametrize(
    ("edit", "expected_count"),
    [({}, 1), ({"review": "Corrected."}, 1), ({"listened_on": "2026-06-02"}, 0)],
    ids=["retry", "review", "listened_on"],
)
async def test_edit_removes_the_episode_from_listen_later_only_with_a_new_date(
    client, factory, viewer, episode, edit, expected_count
):
    await save_log(client, viewer, episode.id, **FIELDS)
    await factory.insert_row(ListenLaterItem, user_id=viewer.id, episode_id=episode.id)

    await save_log(client, viewer, episode.id, **FIELDS | edit)

    assert len(await fetch_all_items(client, "/listen-later", viewer)) == expected_count


async def test_save_then_delete_leaves_no_log(client, viewer, episode):
    await save_log(client, viewer, episode.id)

    await delete_log(client, viewer, episode.id)

    assert await fetch_history(client, viewer) == []


async def test_delete_of_an_absent_log_succeeds(client, viewer):
    response = await delete_log(client, viewer, 404)

    assert response.status_code == 204


async def test_writes_leave_the_log_of_another_user_unchanged(client, factory, viewer, episode):
    other_user = await factory.create_user()
    entry = await save_log(client, other_user, episode.id, **FIELDS)

    await save_log(client, viewer, episode.id, rating=1)
    await save_log(client, viewer, episode.id, rating=2)
    await delete_log(client, viewer, episode.id)

    assert await fetch_history(client, other_user) == [entry]


async def test_uncached_episode_is_fetched_with_its_podcast(client, viewer, podcast_index):
    feed = podcast_index.add_feed(title="Night Shift")
    record = podcast_index.add_episode(feed, title="Pilot")

    episode = (await save_log(client, viewer, record["id"]))["episode"]

    assert (episode["title"], episode["podcast_title"]) == ("Pilot", "Night Shift")


async def test_new_catalog_id_of_a_logged_episode_edits_its_log(client, viewer, podcast_index):
    feed = podcast_index.add_feed()
    identity = {"title": "Pilot", "enclosureUrl": "https://audio.afterlisten.test/pilot.mp3"}
    original = podcast_index.add_episode(feed, **identity)
    await save_log(client, viewer, original["id"], rating=6)
    podcast_index.remove_episode(original)

    await save_log(client, viewer, podcast_index.add_episode(feed, **identity)["id"], rating=9)

    [entry] = await fetch_history(client, viewer)
    assert (entry["episode_id"], entry["rating"]) == (original["id"], 9)


async def test_episode_missing_from_the_catalog_is_not_found(client, viewer):
    response = await put_log(client, viewer, 404)

    assert (response.status_code, response.json()["field"]) == (404, "episode_id")


async def test_uncached_episode_fails_during_a_catalog_outage(client, viewer, podcast_index):
    podcast_index.fault = "error"

    response = await put_log(client, viewer, podcast_index.add_episode()["id"])

    assert (response.status_code, response.json()["code"]) == (502, "catalog_unavailable")


async def test_cached_episode_is_logged_without_the_catalog(client, viewer, episode, podcast_index):
    await save_log(client, viewer, episode.id)

    assert podcast_index.requests == []


async def test_concurrent_saves_of_different_fields_merge_into_one_log(client, viewer, episode):
    await asyncio.gather(
        save_log(client, viewer, episode.id, rating=8),
        save_log(client, viewer, episode.id, review="Good."),
        save_log(client, viewer, episode.id, favorite=True),
    )

    [entry] = await fetch_history(client, viewer)
    assert (entry["rating"], entry["review"], entry["favorite"]) == (8, "Good.", True)


async def test_concurrent_saves_and_deletes_keep_the_rating_count_exact(client, viewer, episode):
    requests = []
    for rating in range(1, 11):
        requests.append(save_log(client, viewer, episode.id, rating=rating))
        requests.append(delete_log(client, viewer, episode.id))

    await asyncio.gather(*requests)

    summary = await fetch_summary(client, viewer, episode.id)
    assert summary["rating_count"] == len(await fetch_history(client, viewer))


async def test_concurrent_opposite_rating_changes_do_not_deadlock(client, factory, viewer, episode):
    async def save_ratings(user, ratings):
        for rating in ratings:
            await save_log(client, user, episode.id, rating=rating)

    users = [await factory.create_user() for _ in range(8)]

    await asyncio.gather(
        *(save_ratings(user, [3, 9] * 4) for user in users[:4]),
        *(save_ratings(user, [9, 3] * 4) for user in users[4:]),
    )

    summary = await fetch_summary(client, viewer, episode.id)
    assert summary["buckets"] == count_buckets([3, 9] * 4)
