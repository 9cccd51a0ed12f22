import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.pagination import fetch_all_items


async def fetch_handles(client, viewer, path, **params):
    return [item["handle"] for item in await fetch_all_items(client, path, viewer, **params)]


async def test_follow_appears_in_both_lists(client, factory, viewer):
    user = await factory.create_user(handle="followee")

    await client.post(f"/follows/{user.id}", headers=viewer.headers)

    assert await fetch_handles(client, viewer, f"/users/{viewer.id}/following") == ["followee"]
    assert await fetch_handles(client, viewer, f"/users/{user.id}/followers") == ["viewer"]


async def test_unfollow_removes_only_the_viewer_follow(client, factory, viewer):
    user = await factory.create_user()
    await factory.create_follow(viewer, user)
    await factory.create_follow(await factory.create_user(handle="other"), user)

    await client.delete(f"/follows/{user.id}", headers=viewer.headers)

    assert await fetch_handles(client, viewer, f"/users/{user.id}/followers") == ["other"]


async def test_five_concurrent_follows_count_once(client, factory, viewer):
    user = await factory.create_user()

    responses = await asyncio.gather(
        *(client.post(f"/follows/{user.id}", headers=viewer.headers) for _ in range(5))
    )

    profile = (await client.get(f"/users/{user.id}", headers=viewer.headers)).json()
    assert {response.status_code for response in responses} == {204}
    assert (profile["is_followed"], profile["follower_count"]) == (True, 1)


async def test_unfollow_without_a_follow_succeeds(client, factory, viewer):
    user = await factory.create_user()

    response = await client.delete(f"/follows/{user.id}", headers=viewer.headers)

    assert response.status_code == 204


async def test_self_follow_is_refused(client, viewer):
    response = await client.post(f"/follows/{viewer.id}", headers=viewer.headers)

    assert (response.status_code, response.json()["field"]) == (422, "user_id")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/follows/{}"),
        ("DELETE", "/follows/{}"),
        ("GET", "/users/{}/followers"),
        ("GET", "/users/{}/following"),
    ],
)
async def test_unknown_user_is_not_found(client, viewer, method, path):
    response = await client.request(method, path.format(uuid4()), headers=viewer.headers)

    assert response.status_code == 404


async def test_list_marks_the_users_that_the_viewer_follows(client, factory, viewer):
    user, followee = await factory.create_user(), await factory.create_user(handle="followee")
    await factory.create_follow(viewer, followee)
    await factory.create_follow(user, followee)
    await factory.create_follow(user, await factory.create_user(handle="other"))

    items = await fetch_all_items(client, f"/users/{user.id}/following", viewer)

    states = {item["handle"]: item["is_followed"] for item in items}
    assert states == {"followee": True, "other": False}


async def test_follow_between_pages_does_not_repeat_or_skip_a_follower(client, factory, viewer):
    handles = [f"follower_{index:02}" for index in range(35)]
    for handle in handles:
        follower = await factory.create_user(handle=handle)
        await factory.create_follow(follower, viewer, created_at=datetime(2026, 1, 1, tzinfo=UTC))
    path = f"/users/{viewer.id}/followers"

    first_page = (await client.get(path, headers=viewer.headers)).json()
    await factory.create_follow(await factory.create_user(), viewer)
    later_handles = await fetch_handles(client, viewer, path, cursor=first_page["next_cursor"])

    assert sorted([item["handle"] for item in first_page["items"]] + later_handles) == handles


async def test_malformed_cursor_is_refused(client, viewer):
    response = await client.get(f"/users/{viewer.id}/followers?cursor=x", headers=viewer.headers)

    assert (response.status_code, response.json()["field"]) == (422, "cursor")
