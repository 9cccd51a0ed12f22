from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import insert, select
from sqlalchemy.exc import DBAPIError

from afterlisten.db.models.logs import LogWriteSequence
from afterlisten.services.sessions import delete_session
from afterlisten.services.write_sequences import advance_sequence
from tests.locks import start_conflicting_request
from tests.log_api import fetch_history


@pytest.fixture
async def episode(factory):
    return await factory.create_episode()


@pytest.fixture
def send_write(client, viewer, episode):
    async def send_write(method, sequence, rating=5, user=viewer, episode_id=episode.id):
        body = {"listened_on": "2026-06-01", "rating": rating} if method == "PUT" else None
        path = f"/logs/{episode_id}?sequence={sequence}"
        return await client.request(method, path, json=body, headers=user.headers)

    return send_write


async def insert_sequence(factory, user, episode_id, age_minutes=0):
    await factory.insert_row(
        LogWriteSequence,
        session_id=user.session_id,
        episode_id=episode_id,
        sequence=100,
        received_at=datetime.now(UTC) - timedelta(minutes=age_minutes),
    )


@pytest.mark.parametrize("late_method", ["PUT", "DELETE"])
@pytest.mark.parametrize(("newer_method", "expected_ratings"), [("PUT", [9]), ("DELETE", [])])
async def test_late_write_is_refused_and_changes_nothing(
    send_write, client, viewer, late_method, newer_method, expected_ratings
):
    await send_write(newer_method, sequence=2, rating=9)

    response = await send_write(late_method, sequence=1)

    assert (response.status_code, response.json()["field"]) == (409, "sequence")
    assert [entry["rating"] for entry in await fetch_history(client, viewer)] == expected_ratings


@pytest.mark.parametrize("sequence", [2, 3])
async def test_equal_or_higher_sequence_is_applied(send_write, sequence):
    await send_write("PUT", sequence=2)

    assert (await send_write("PUT", sequence, rating=9)).json()["rating"] == 9


async def test_sessions_have_independent_sequences(send_write, factory, viewer):
    await send_write("PUT", sequence=2, user=await factory.create_session(viewer))

    assert (await send_write("PUT", sequence=1)).status_code == 200


async def test_episodes_have_independent_sequences(send_write):
    (await send_write("DELETE", sequence=2, episode_id=404)).raise_for_status()

    assert (await send_write("PUT", sequence=1)).status_code == 200


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 409), (16, 200)])
async def test_sequence_expires_after_15_minutes(
    send_write, factory, viewer, episode, age_minutes, expected_status
):
    await insert_sequence(factory, viewer, episode.id, age_minutes)

    assert (await send_write("PUT", sequence=1)).status_code == expected_status


async def test_write_deletes_expired_sequences(send_write, factory, viewer, owner_connection):
    await insert_sequence(factory, viewer, episode_id=404, age_minutes=16)

    await send_write("PUT", sequence=1)

    assert (await owner_connection.scalars(select(LogWriteSequence.sequence))).all() == [1]


async def test_late_write_during_an_uncommitted_newer_write_is_refused(
    send_write, database, owner_connection, viewer, episode
):
    async with database.begin_user_transaction(viewer.id) as transaction:
        await advance_sequence(transaction, viewer.session_id, episode.id, sequence=2)
        request = await start_conflicting_request(owner_connection, send_write("PUT", sequence=1))

    assert (await request).status_code == 409


async def test_write_during_a_sign_out_is_unauthenticated(
    send_write, database, owner_connection, viewer
):
    async with database.begin_user_transaction(viewer.id) as transaction:
        await delete_session(transaction, viewer.session_id)
        request = await start_conflicting_request(owner_connection, send_write("PUT", sequence=1))

    assert (await request).status_code == 401


@pytest.mark.parametrize("sequence", [-1, 2**63, "first"])
async def test_invalid_sequence_is_refused(send_write, sequence):
    response = await send_write("PUT", sequence)

    assert (response.status_code, response.json()["field"]) == (422, "sequence")


async def test_sequence_of_another_user_is_not_readable(database, factory, viewer):
    await insert_sequence(factory, await factory.create_user(), episode_id=1)

    async with database.begin_user_transaction(viewer.id) as transaction:
        assert (await transaction.execute(select(LogWriteSequence))).all() == []


async def test_sequence_of_another_user_is_not_insertable(database, factory, viewer):
    user = await factory.create_user()

    with pytest.raises(DBAPIError, match="row-level security"):
        async with database.begin_user_transaction(viewer.id) as transaction:
            await transaction.execute(
                insert(LogWriteSequence), session_id=user.session_id, episode_id=1, sequence=1
            )
