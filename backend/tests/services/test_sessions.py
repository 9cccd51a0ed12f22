from datetime import timedelta

import jwt
import pytest
from sqlalchemy import delete, update

from afterlisten.db.models.accounts import Account, DeviceSession

# One route that runs a transaction, and one that runs a SessionQuery.
pytestmark = pytest.mark.parametrize("path", ["/listen-later", "/feed"])


async def add_idle_days(owner_connection, days):
    last_used_at = DeviceSession.last_used_at - timedelta(days=days)
    await owner_connection.execute(update(DeviceSession).values(last_used_at=last_used_at))


async def fetch_status_code(client, path, headers):
    return (await client.get(path, headers=headers)).status_code


async def test_session_idle_for_89_days_is_valid(client, path, owner_connection, viewer):
    await add_idle_days(owner_connection, 89)

    assert await fetch_status_code(client, path, viewer.headers) == 200


async def test_session_idle_for_90_days_has_expired(client, path, owner_connection, viewer):
    await add_idle_days(owner_connection, 90)

    assert await fetch_status_code(client, path, viewer.headers) == 401


async def test_request_restarts_the_idle_period(client, path, owner_connection, viewer):
    await add_idle_days(owner_connection, 60)
    await client.get(path, headers=viewer.headers)
    await add_idle_days(owner_connection, 60)

    assert await fetch_status_code(client, path, viewer.headers) == 200


async def test_token_with_a_replaced_payload_is_refused(client, path, factory, viewer):
    other_user = await factory.create_user()
    header, _, signature = viewer.headers["Authorization"].split(".")
    _, other_payload, _ = other_user.headers["Authorization"].split(".")

    headers = {"Authorization": f"{header}.{other_payload}.{signature}"}

    assert await fetch_status_code(client, path, headers) == 401


@pytest.mark.parametrize(("key", "algorithm"), [("x" * 32, "HS256"), (None, "none")])
async def test_token_not_signed_with_the_session_secret_is_refused(
    client, path, viewer, key, algorithm
):
    token = jwt.encode({"sub": str(viewer.id), "sid": str(viewer.session_id)}, key, algorithm)

    assert await fetch_status_code(client, path, {"Authorization": f"Bearer {token}"}) == 401


@pytest.mark.parametrize("authorization", [b"", b"Bearer", b"Basic abc", b"Bearer \xff.\xff.\xff"])
async def test_malformed_authorization_header_is_refused(client, path, authorization):
    assert await fetch_status_code(client, path, {"Authorization": authorization}) == 401


async def test_session_of_a_deleted_account_has_ended(client, path, owner_connection, viewer):
    await owner_connection.execute(delete(Account))

    assert await fetch_status_code(client, path, viewer.headers) == 401


async def test_account_without_a_profile_gets_profile_required(client, path, factory):
    account = await factory.create_account()

    response = await client.get(path, headers=account.headers)

    assert (response.status_code, response.json()["code"]) == (403, "profile_required")
