"""The events that a follower receives when a log is saved or deleted."""

import asyncio
from functools import partial

import pytest

from tests.live_events import receive_pending_events
from tests.log_api import delete_log, save_log


@pytest.fixture
async def receive_events(open_socket, owner_connection, viewer):
    socket = await open_socket(viewer.headers)
    return partial(receive_pending_events, owner_connection, socket, viewer)


def get_event_types(events):
    return [event["type"] for event in events]


async def test_new_log_publishes_log_created(client, factory, followee, receive_events):
    episode = await factory.create_episode()

    entry = await save_log(client, followee, episode.id)

    assert await receive_events() == [
        {
            "type": "log.created",
            "log_id": entry["id"],
            "user_id": str(followee.id),
            "episode_id": episode.id,
        }
    ]


async def test_retried_save_publishes_no_second_event(client, factory, followee, receive_events):
    episode = await factory.create_episode()

    for _ in range(2):
        await save_log(client, followee, episode.id, rating=7.5, spoiler=True)

    assert get_event_types(await receive_events()) == ["log.created"]


async def test_concurrent_saves_publish_one_event(client, factory, followee, receive_events):
    episode = await factory.create_episode()

    await asyncio.gather(*(save_log(client, followee, episode.id, rating=8) for _ in range(8)))

    assert get_event_types(await receive_events()) == ["log.created"]


async def test_edit_publishes_log_updated(client, factory, followee, receive_events):
    log = await factory.create_log(followee)

    await save_log(client, followee, log.episode_id, rating=8)

    assert get_event_types(await receive_events()) == ["log.updated"]


async def test_retried_delete_publishes_one_log_deleted(client, factory, followee, receive_events):
    log = await factory.create_log(followee)

    for _ in range(2):
        await delete_log(client, followee, log.episode_id)

    [event] = await receive_events()
    assert (event["type"], event["log_id"]) == ("log.deleted", str(log.id))


@pytest.mark.parametrize("fields", [{"rating": 8}, {"review": "Good."}], ids=str)
async def test_rating_or_reviewing_an_imported_log_publishes_log_created(
    client, factory, followee, receive_events, fields
):
    log = await factory.create_log(followee, rating=5, posted_at=None)

    await save_log(client, followee, log.episode_id, **fields)

    assert get_event_types(await receive_events()) == ["log.created"]


async def test_concurrent_ratings_of_an_imported_log_publish_one_event(
    client, factory, followee, receive_events
):
    log = await factory.create_log(followee, posted_at=None)

    await asyncio.gather(*(save_log(client, followee, log.episode_id, rating=8) for _ in range(8)))

    assert get_event_types(await receive_events()) == ["log.created"]


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"rating": 5, "review": "Good.", "favorite": True}, id="favorite"),
        pytest.param({"listened_on": "2026-06-02"}, id="date"),
        pytest.param({"rating": None, "review": None}, id="cleared"),
    ],
)
async def test_other_edit_of_an_imported_log_leaves_it_unposted(
    client, factory, followee, receive_events, fields
):
    log = await factory.create_log(followee, rating=5, review="Good.", posted_at=None)

    entry = await save_log(client, followee, log.episode_id, **fields)

    assert (entry["posted_at"], await receive_events()) == (None, [])


async def test_deleted_imported_log_publishes_nothing(client, factory, followee, receive_events):
    log = await factory.create_log(followee, posted_at=None)

    await delete_log(client, followee, log.episode_id)

    assert await receive_events() == []
