"""A blocked, blocking or suspended user is absent from every route that returns people or logs."""

import json
import re

import pytest

from afterlisten.db.models.social import Like
from afterlisten.export_openapi import build_openapi_document
from afterlisten.services.moderation import set_suspension

HANDLE = "hidden_user"

# For each route, text that is in the response only while the user is visible.
EXPECTED_TEXT = {
    "/activity": HANDLE,
    "/activity/status": '"has_unread":true',
    "/discover/people": HANDLE,
    "/episodes/{episode_id}/reviews": HANDLE,
    "/episodes/{episode_id}/summary": '"followed_rating_count":1',
    "/feed": HANDLE,
    "/feed/{log_id}": HANDLE,
    "/me": '"follower_count":1',
    # The export's list of blocks rightly holds the handle, so this looks for the user's follows.
    "/me/export?format=json": '"follower_id"',
    "/users?q=hidden": HANDLE,
    "/users/{user_id}": "Hidden bio",
    "/users/{user_id}/followers": "third_user",
    "/users/{user_id}/following": "third_user",
    "/users/{user_id}/log-years": "[2026]",
    "/users/{user_id}/logs": HANDLE,
    "/users/{user_id}/stats?today=2026-06-30": '"log_count":1',
    "/users/{user_id}/taste-match": '"shared_count":1',
    "/users/{third_user_id}/followers": HANDLE,
    "/users/{third_user_id}/following": HANDLE,
}
# The purpose of this route is to list blocked users.
EXEMPT_PATHS = {"/blocks"}

# Suggestions exclude followed users, and reviews have a separate query for each case.
CASES = [
    *((path, path != "/discover/people") for path in EXPECTED_TEXT),
    ("/episodes/{episode_id}/reviews", False),
]


@pytest.fixture
async def user(factory):
    return await factory.create_user(handle=HANDLE, bio="Hidden bio")


@pytest.fixture
async def path_parameters(factory, viewer, user):
    third_user = await factory.create_user(handle="third_user")
    episode = await factory.create_episode()
    log = await factory.create_log(user, episode, rating=8, review="Superb")
    viewer_log = await factory.create_log(viewer, episode, rating=7, review="Good")
    await factory.insert_row(Like, log_id=viewer_log.id, user_id=user.id)
    for follower, followee in [(user, viewer), (user, third_user), (third_user, user)]:
        await factory.create_follow(follower, followee)
    return {
        "user_id": user.id,
        "third_user_id": third_user.id,
        "episode_id": episode.id,
        "log_id": log.id,
    }


@pytest.fixture(params=["blocked", "blocking", "suspended"])
def hide_user(request, owner_connection, factory, viewer, user):
    # A block that is inserted directly keeps the follows and likes, so each query must filter.
    return {
        "blocked": lambda: factory.create_block(viewer, user),
        "blocking": lambda: factory.create_block(user, viewer),
        "suspended": lambda: set_suspension(owner_connection, user.id, is_suspended=True),
    }[request.param]


@pytest.mark.parametrize(("path", "is_followed"), CASES)
async def test_hidden_user_is_absent(
    client, factory, viewer, user, path_parameters, hide_user, path, is_followed
):
    if is_followed:
        await factory.create_follow(viewer, user)
    url = path.format(**path_parameters)
    control_response = await client.get(url, headers=viewer.headers)

    await hide_user()
    response = await client.get(url, headers=viewer.headers)

    assert EXPECTED_TEXT[path] in control_response.text
    assert EXPECTED_TEXT[path] not in response.text
    assert response.status_code in (200, 404)


def contains_user(schema, components):
    referenced_names = re.findall(r'#/components/schemas/([^"]+)', json.dumps(schema))
    return "handle" in schema.get("properties", {}) or any(
        contains_user(components[name], components) for name in referenced_names
    )


def test_every_route_that_returns_users_has_a_case():
    document = build_openapi_document()
    components = document["components"]["schemas"]
    read_operations = {
        path: item["get"] for path, item in document["paths"].items() if "get" in item
    }

    user_paths = {
        path
        for path, operation in read_operations.items()
        if "{user_id}" in path or contains_user(operation["responses"], components)
    }

    assert user_paths - {path.partition("?")[0] for path in EXPECTED_TEXT} == EXEMPT_PATHS
