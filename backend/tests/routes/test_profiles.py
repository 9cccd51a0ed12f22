import asyncio
import json
from uuid import uuid4

import pytest


@pytest.fixture
async def account(factory):
    return await factory.create_account()


async def post_profile(client, account, **values):
    # json.dumps escapes a lone surrogate, which the encoder of httpx refuses.
    body = json.dumps({"handle": "pod_fan", "display_name": "Pod Fan"} | values)
    headers = account.headers | {"Content-Type": "application/json"}
    return await client.post("/profiles", content=body, headers=headers)


async def fetch_profile(client, viewer, user):
    response = await client.get(f"/users/{user.id}", headers=viewer.headers)
    return response.raise_for_status().json()


async def is_available(client, account, handle):
    response = await client.get(f"/handles/{handle}/available", headers=account.headers)
    return response.json()["available"]


async def test_unused_handle_is_available(client, account):
    assert await is_available(client, account, "pod_fan")


async def test_handle_of_another_user_is_unavailable(client, factory, account):
    await factory.create_user(handle="pod_fan")

    assert not await is_available(client, account, "pod_fan")


async def test_own_handle_stays_available_for_a_retry(client, account):
    await post_profile(client, account)

    assert await is_available(client, account, "pod_fan")


async def test_created_profile_is_returned_by_me(client, account):
    created = await post_profile(client, account, display_name="  Pod Fan ")

    profile = (await client.get("/me", headers=account.headers)).json()

    assert (created.status_code, created.json()) == (201, profile)
    assert (profile["handle"], profile["display_name"]) == ("pod_fan", "Pod Fan")


async def test_me_requires_a_profile(client, account):
    response = await client.get("/me", headers=account.headers)

    assert (response.status_code, response.json()["code"]) == (403, "profile_required")


@pytest.mark.parametrize("retry_handle", ["pod_fan", "second_choice"])
async def test_repeated_creation_returns_the_stored_profile(client, account, retry_handle):
    first = await post_profile(client, account)

    retry = await post_profile(client, account, handle=retry_handle)

    assert (retry.status_code, retry.json()) == (201, first.json())


async def test_concurrent_claims_of_one_handle_give_one_conflict(client, factory):
    accounts = [await factory.create_account() for _ in range(2)]

    responses = await asyncio.gather(*(post_profile(client, account) for account in accounts))

    results = {(response.status_code, response.json().get("field")) for response in responses}
    assert results == {(201, None), (409, "handle")}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("handle", "Pod Fan!"),
        ("handle", "ab"),
        ("handle", "a" * 21),
        ("handle", "pod_fan\n"),
        ("handle", "pod\ud800"),
        ("display_name", " \t"),
        ("display_name", "a" * 41),
        ("display_name", "a\x00b"),
        ("display_name", "a\ud800"),
    ],
)
async def test_invalid_profile_is_refused(client, account, field, value):
    response = await post_profile(client, account, **{field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"display_name": "New name"}, ("New name", "Old bio")),
        ({"bio": "New bio"}, ("Old name", "New bio")),
        ({}, ("Old name", "Old bio")),
    ],
)
async def test_update_keeps_omitted_fields(client, factory, changes, expected):
    user = await factory.create_user(display_name="Old name", bio="Old bio")

    profile = (await client.patch("/me", json=changes, headers=user.headers)).json()

    assert (profile["display_name"], profile["bio"]) == expected


@pytest.mark.parametrize("bio", [None, " \n"])
async def test_null_or_blank_bio_clears_the_bio(client, factory, bio):
    user = await factory.create_user(bio="Old bio")

    response = await client.patch("/me", json={"bio": bio}, headers=user.headers)

    assert response.json()["bio"] is None


async def test_bio_length_is_counted_in_code_points(client, viewer):
    response = await client.patch("/me", json={"bio": "🎧" * 160}, headers=viewer.headers)

    assert response.json()["bio"] == "🎧" * 160


@pytest.mark.parametrize(
    ("field", "value"),
    [("bio", "a" * 161), ("display_name", None), ("display_name", ""), ("handle", "renamed")],
)
async def test_invalid_update_is_refused(client, viewer, field, value):
    response = await client.patch("/me", json={field: value}, headers=viewer.headers)

    assert (response.status_code, response.json()["field"]) == (422, field)


async def test_profile_counts_logs_followers_and_followees(client, factory, viewer):
    user = await factory.create_user()
    for _ in range(3):
        await factory.create_log(user)
    for _ in range(2):
        await factory.create_follow(await factory.create_user(), user)
    await factory.create_follow(user, viewer)

    profile = await fetch_profile(client, viewer, user)

    counts = (profile["log_count"], profile["follower_count"], profile["following_count"])
    assert counts == (3, 2, 1)


async def test_follow_counts_exclude_users_hidden_from_the_viewer(client, factory, viewer):
    user, blocked_user = await factory.create_user(), await factory.create_user()
    await factory.create_follow(user, blocked_user)
    await factory.create_follow(blocked_user, user)
    await factory.create_block(viewer, blocked_user)

    profile = await fetch_profile(client, viewer, user)

    assert (profile["follower_count"], profile["following_count"]) == (0, 0)


async def test_profile_gives_the_direction_of_a_follow(client, factory, viewer):
    user = await factory.create_user()
    await factory.create_follow(user, viewer)

    profile = await fetch_profile(client, viewer, user)

    assert (profile["follows_viewer"], profile["is_followed"]) == (True, False)


async def test_blocker_gets_a_profile_without_content(client, factory, viewer):
    user = await factory.create_user(bio="Hidden bio")
    await factory.create_log(user)
    await factory.create_follow(await factory.create_user(), user)
    await factory.create_block(viewer, user)

    profile = await fetch_profile(client, viewer, user)

    expected = {"is_blocked": True, "bio": None, "log_count": 0, "follower_count": 0}
    assert {field: profile[field] for field in expected} == expected


async def test_unknown_user_is_not_found(client, viewer):
    response = await client.get(f"/users/{uuid4()}", headers=viewer.headers)

    assert response.status_code == 404
