"""What other members see of imported logs."""

import asyncio

import pytest

from afterlisten.services.notifications import CHANNEL
from tests.import_files import build_csv
from tests.pagination import fetch_all_items

CONTENT = build_csv("Night Shift,Pilot,2024-01-05,8.5,Great")

pytestmark = pytest.mark.usefixtures("pilot_episode")


@pytest.fixture
async def follower(factory, viewer):
    user = await factory.create_user()
    await factory.create_follow(user, viewer)
    return user


async def test_imported_log_is_in_the_history(importer, client, viewer, follower):
    await importer.import_file(CONTENT)

    [log] = await fetch_all_items(client, f"/users/{viewer.id}/logs", follower)

    assert (log["rating"], log["review"]) == (8.5, "Great")


async def test_imported_log_is_not_in_the_feed(importer, client, follower):
    await importer.import_file(CONTENT)

    assert await fetch_all_items(client, "/feed", follower) == []


async def test_imported_log_enters_the_feed_when_rated(importer, client, follower, pilot_episode):
    await importer.import_file(CONTENT)

    edit = {"listened_on": "2024-01-05", "rating": 9}
    await importer.send_request("PUT", f"/logs/{pilot_episode['id']}", json=edit)

    assert [log["rating"] for log in await fetch_all_items(client, "/feed", follower)] == [9]


async def test_import_publishes_no_notification(importer, database):
    payloads = asyncio.Queue()
    connection = await database.open_driver_connection()
    await connection.add_listener(CHANNEL, lambda *arguments: payloads.put_nowait(arguments[-1]))

    await importer.import_file(CONTENT)

    # Notifications arrive in order, so one from the import would precede that of the sign-out.
    await importer.send_request("DELETE", "/auth/session")
    first_payload = await asyncio.wait_for(payloads.get(), timeout=5)
    await connection.close()
    assert "sign_out" in first_payload
