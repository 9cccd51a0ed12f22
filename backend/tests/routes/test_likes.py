from uuid import uuid4

import pytest

from afterlisten.db.models.social import Like
from afterlisten.schemas.logs import LogWrite
from afterlisten.services import likes, logs
from tests.locks import start_conflicting_request
from tests.log_api import save_log
from tests.pagination import fetch_all_items


@pytest.fixture
async def author(factory):
    return await factory.create_user()


@pytest.fixture
async def log(factory, author):
    return await factory.create_log(author, review="Superb")


async def fetch_like_state(client, viewer, author):
    [entry] = await fetch_all_items(client, f"/users/{author.id}/logs", viewer)
    return entry["like_count"], entry["is_liked"]


async def test_repeated_like_counts_once(client, viewer, author, log):
    for _ in range(2):
        response = await client.post(f"/likes/{log.id}", headers=viewer.headers)
        response.raise_for_status()

    assert await fetch_like_state(client, viewer, author) == (1, True)


async def test_unlike_removes_only_the_viewer_like(client, factory, viewer, author, log):
    for user in [viewer, await factory.create_user()]:
        await factory.insert_row(Like, log_id=log.id, user_id=user.id)

    await client.delete(f"/likes/{log.id}", headers=viewer.headers)

    assert await fetch_like_state(client, viewer, author) == (1, False)


async def test_unlike_without_a_like_succeeds(client, viewer, log):
    response = await client.delete(f"/likes/{log.id}", headers=viewer.headers)

    assert response.status_code == 204


async def test_like_of_an_own_review_is_refused(client, author, log):
    response = await client.post(f"/likes/{log.id}", headers=author.headers)

    assert (response.status_code, response.json()["field"]) == (422, "log_id")


async def test_like_of_a_log_without_a_review_is_refused(client, factory, viewer, author):
    log = await factory.create_log(author, rating=8)

    response = await client.post(f"/likes/{log.id}", headers=viewer.headers)

    assert (response.status_code, response.json()["field"]) == (422, "log_id")


async def test_unknown_log_is_not_found(client, viewer):
    response = await client.post(f"/likes/{uuid4()}", headers=viewer.headers)

    assert response.status_code == 404


@pytest.mark.parametrize(("review", "expected_state"), [("Edited", (1, True)), (None, (0, False))])
async def test_likes_last_as_long_as_the_log_has_a_review(
    client, factory, viewer, author, log, review, expected_state
):
    await factory.insert_row(Like, log_id=log.id, user_id=viewer.id)

    body = {"listened_on": "2026-06-01", "review": review}
    await client.put(f"/logs/{log.episode_id}", json=body, headers=author.headers)

    assert await fetch_like_state(client, viewer, author) == expected_state


async def test_like_during_the_clearing_of_its_review_is_not_stored(
    client, database, owner_connection, viewer, author, log
):
    write = LogWrite(listened_on=log.listened_on, review=None)

    async with database.begin_user_transaction(author.id) as transaction:
        await logs.save_log(transaction, log.episode_id, write)
        request = await start_conflicting_request(
            owner_connection, client.post(f"/likes/{log.id}", headers=viewer.headers)
        )

    assert (await request).status_code == 422
    assert await fetch_like_state(client, viewer, author) == (0, False)


async def test_clearing_a_review_deletes_an_uncommitted_like(
    client, database, owner_connection, viewer, author, log
):
    async with database.begin_user_transaction(viewer.id) as transaction:
        await likes.like_review(transaction, log.id)
        request = await start_conflicting_request(
            owner_connection, save_log(client, author, log.episode_id, review=None)
        )
    await request

    assert await fetch_like_state(client, viewer, author) == (0, False)
