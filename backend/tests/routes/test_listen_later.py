from datetime import UTC, datetime

from afterlisten.db.models.logs import ListenLaterItem
from tests.pagination import fetch_all_items


async def fetch_episode_ids(client, user):
    return [item["id"] for item in await fetch_all_items(client, "/listen-later", user)]


async def test_most_recently_added_episode_is_listed_first(client, factory, viewer):
    first, second = await factory.create_episode(), await factory.create_episode()

    await client.put(f"/listen-later/{second.id}", headers=viewer.headers)
    await client.put(f"/listen-later/{first.id}", headers=viewer.headers)

    assert await fetch_episode_ids(client, viewer) == [first.id, second.id]


async def test_repeated_add_lists_the_episode_once(client, factory, viewer):
    episode = await factory.create_episode()

    await client.put(f"/listen-later/{episode.id}", headers=viewer.headers)
    await client.put(f"/listen-later/{episode.id}", headers=viewer.headers)

    assert await fetch_episode_ids(client, viewer) == [episode.id]


async def test_removed_episode_is_not_listed(client, factory, viewer):
    episode = await factory.create_episode()
    await factory.insert_row(ListenLaterItem, user_id=viewer.id, episode_id=episode.id)

    await client.delete(f"/listen-later/{episode.id}", headers=viewer.headers)

    assert await fetch_episode_ids(client, viewer) == []


async def test_listed_episode_carries_the_viewer_log(client, factory, viewer):
    episode = await factory.create_episode()
    await factory.create_log(await factory.create_user(), episode, rating=3)
    await factory.create_log(viewer, episode, rating=7.5)
    await factory.insert_row(ListenLaterItem, user_id=viewer.id, episode_id=episode.id)

    [item] = await fetch_all_items(client, "/listen-later", viewer)

    assert item["viewer_log"]["rating"] == 7.5


async def test_list_excludes_items_of_other_users(client, factory, viewer):
    other_user, episode = await factory.create_user(), await factory.create_episode()
    await factory.insert_row(ListenLaterItem, user_id=other_user.id, episode_id=episode.id)

    assert await fetch_episode_ids(client, viewer) == []


async def test_unknown_episode_is_not_found(client, viewer):
    response = await client.put("/listen-later/404", headers=viewer.headers)

    assert response.status_code == 404


async def test_pages_list_items_with_equal_timestamps_once(client, factory, viewer):
    created_at = datetime(2026, 1, 1, tzinfo=UTC)
    episode_ids = [(await factory.create_episode()).id for _ in range(35)]
    for episode_id in episode_ids:
        await factory.insert_row(
            ListenLaterItem, user_id=viewer.id, episode_id=episode_id, created_at=created_at
        )

    assert await fetch_episode_ids(client, viewer) == episode_ids[::-1]


async def test_malformed_cursor_is_refused(client, viewer):
    response = await client.get("/listen-later?cursor=é!", headers=viewer.headers)

    assert (response.status_code, response.json()["field"]) == (422, "cursor")
