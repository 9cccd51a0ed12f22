from uuid import uuid4

import pytest

from afterlisten.db.models.social import Like
from afterlisten.services import blocks, follows, likes
from tests.locks import start_conflicting_request
from tests.pagination import fetch_all_items

INTERACTION_PATHS = ["/follows/{log.user_id}", "/likes/{log.id}"]


@pytest.fixture
async def user(factory):
    return await factory.create_user(handle="blocked")


async def fetch_blocked_handles(client, viewer):
    return [item["handle"] for item in await fetch_all_items(client, "/blocks", viewer)]


async def unblock_and_list_interactions(client, viewer, user):
    """List the stored follows and likes of both users, which the block would otherwise hide."""
    await client.delete(f"/blocks/{user.id}", headers=viewer.headers)
    return [
        *await fetch_all_items(client, "/activity", viewer),
        *await fetch_all_items(client, "/activity", user),
    ]


async def test_repeated_block_lists_the_user_once(client, viewer, user):
    for _ in range(2):
        response = await client.post(f"/blocks/{user.id}", headers=viewer.headers)
        response.raise_for_status()

    assert await fetch_blocked_handles(client, viewer) == ["blocked"]


async def test_pages_list_the_most_recent_block_first(client, factory, viewer):
    handles = [f"blocked_{index}" for index in range(blocks.PAGE_SIZE + 1)]
    for handle in handles:
        await factory.create_block(viewer, await factory.create_user(handle=handle))

    assert await fetch_blocked_handles(client, viewer) == handles[::-1]


async def test_unblock_allows_a_new_follow(client, factory, viewer, user):
    await factory.create_block(viewer, user)
    await client.delete(f"/blocks/{user.id}", headers=viewer.headers)

    response = await client.post(f"/follows/{viewer.id}", headers=user.headers)

    assert response.status_code == 204


async def test_unblock_keeps_the_block_in_the_other_direction(client, factory, viewer, user):
    await factory.create_block(user, viewer)
    await client.post(f"/blocks/{user.id}", headers=viewer.headers)

    await client.delete(f"/blocks/{viewer.id}", headers=user.headers)

    assert await fetch_blocked_handles(client, viewer) == ["blocked"]
    assert await fetch_blocked_handles(client, user) == []


async def test_block_deletes_follows_and_likes_in_both_directions(client, factory, viewer, user):
    for actor, author in [(viewer, user), (user, viewer)]:
        log = await factory.create_log(author, review="Superb")
        await factory.insert_row(Like, log_id=log.id, user_id=actor.id)
        await factory.create_follow(actor, author)

    await client.post(f"/blocks/{user.id}", headers=viewer.headers)

    assert await unblock_and_list_interactions(client, viewer, user) == []


async def test_block_keeps_the_follows_and_likes_of_third_users(client, factory, viewer, user):
    third_user, log = await factory.create_user(), await factory.create_log(viewer, review="Superb")
    await factory.insert_row(Like, log_id=log.id, user_id=third_user.id)
    await factory.create_follow(third_user, user)

    await client.post(f"/blocks/{user.id}", headers=viewer.headers)

    assert len(await unblock_and_list_interactions(client, viewer, user)) == 2


@pytest.mark.parametrize("path_template", INTERACTION_PATHS)
@pytest.mark.parametrize("viewer_is_blocker", [True, False])
async def test_block_prevents_interactions(
    client, factory, viewer, user, path_template, viewer_is_blocker
):
    path = path_template.format(log=await factory.create_log(user, review="Superb"))
    blocker, blocked = (viewer, user) if viewer_is_blocker else (user, viewer)
    await factory.create_block(blocker, blocked)

    response = await client.post(path, headers=viewer.headers)

    assert response.status_code == 404


@pytest.mark.parametrize("path_template", INTERACTION_PATHS)
async def test_interaction_during_an_uncommitted_block_is_refused(
    client, database, owner_connection, factory, viewer, user, path_template
):
    path = path_template.format(log=await factory.create_log(viewer, review="Superb"))

    async with database.begin_user_transaction(viewer.id) as transaction:
        await blocks.block_user(transaction, user.id)
        request = await start_conflicting_request(
            owner_connection, client.post(path, headers=user.headers)
        )

    assert (await request).status_code == 404


@pytest.mark.parametrize(
    ("interact", "target_column"), [(follows.follow_user, "user_id"), (likes.like_review, "id")]
)
async def test_block_deletes_an_uncommitted_interaction(
    client, database, owner_connection, factory, viewer, user, interact, target_column
):
    log = await factory.create_log(viewer, review="Superb")

    async with database.begin_user_transaction(user.id) as transaction:
        await interact(transaction, getattr(log, target_column))
        request = await start_conflicting_request(
            owner_connection, client.post(f"/blocks/{user.id}", headers=viewer.headers)
        )
    await request

    assert await unblock_and_list_interactions(client, viewer, user) == []


async def test_self_block_is_refused(client, viewer):
    response = await client.post(f"/blocks/{viewer.id}", headers=viewer.headers)

    assert (response.status_code, response.json()["field"]) == (422, "user_id")


async def test_unknown_user_is_not_found(client, viewer):
    response = await client.post(f"/blocks/{uuid4()}", headers=viewer.headers)

    assert response.status_code == 404
