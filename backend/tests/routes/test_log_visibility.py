"""A hidden user's logs are absent from every route that returns logs."""

from uuid import uuid4

import pytest
from sqlalchemy import func, update

from afterlisten.db.models.accounts import Account
from tests.log_api import fetch_summary
from tests.pagination import fetch_all_items

USER_RESOURCES = ["logs", "log-years", "stats"]


@pytest.fixture(params=["blocked", "blocker", "suspended"])
async def hidden_log(request, factory, owner_connection, viewer):
    """A review by a user that the viewer followed before the user became hidden."""
    author = await factory.create_user()
    await factory.create_follow(viewer, author)
    log = await factory.create_log(author, rating=8, review="Good.")
    if request.param == "blocked":
        await factory.create_block(viewer, author)
    elif request.param == "blocker":
        await factory.create_block(author, viewer)
    else:
        await owner_connection.execute(
            update(Account).where(Account.id == author.id).values(suspended_at=func.now())
        )
    return log


async def test_feed_excludes_a_hidden_user(client, viewer, hidden_log):
    assert await fetch_all_items(client, "/feed", viewer) == []


async def test_feed_entry_of_a_hidden_user_is_not_found(client, viewer, hidden_log):
    response = await client.get(f"/feed/{hidden_log.id}", headers=viewer.headers)

    assert response.status_code == 404


async def test_reviews_exclude_a_hidden_user(client, viewer, hidden_log):
    assert await fetch_all_items(client, f"/episodes/{hidden_log.episode_id}/reviews", viewer) == []


async def test_hidden_user_counts_only_in_the_community_average(client, viewer, hidden_log):
    summary = await fetch_summary(client, viewer, hidden_log.episode_id)

    assert (summary["avg_rating"], summary["followed_avg_rating"]) == (8, None)


@pytest.mark.parametrize("resource", USER_RESOURCES)
async def test_hidden_user_is_not_found(client, viewer, hidden_log, resource):
    response = await client.get(f"/users/{hidden_log.user_id}/{resource}", headers=viewer.headers)

    assert response.status_code == 404


@pytest.mark.parametrize("resource", USER_RESOURCES)
async def test_unknown_user_is_not_found(client, viewer, resource):
    response = await client.get(f"/users/{uuid4()}/{resource}", headers=viewer.headers)

    assert response.status_code == 404
