from datetime import UTC, datetime

import pytest
from sqlalchemy import func, insert, select, update
from sqlalchemy.exc import DBAPIError

from afterlisten.db.models.community import ActivityReadMarker, Report
from afterlisten.db.models.social import Follow, Like


@pytest.fixture
async def owner(factory):
    return await factory.create_user()


@pytest.fixture
def row_values(owner, viewer):
    return {
        ActivityReadMarker: {"user_id": owner.id, "read_until": datetime.now(UTC)},
        Report: {
            "reporter_id": owner.id,
            "user_id": viewer.id,
            "reason": "spam",
            "reported_text": "Buy coins",
        },
    }


async def execute_as(database, user, statement):
    async with database.begin_user_transaction(user.id) as transaction:
        return await transaction.execute(statement)


@pytest.mark.parametrize("model", [ActivityReadMarker, Report])
async def test_row_is_readable_by_its_owner_only(
    database, factory, owner, viewer, row_values, model
):
    row = await factory.insert_row(model, **row_values[model])

    assert (await execute_as(database, owner, select(model))).all() == [row]
    assert (await execute_as(database, viewer, select(model))).all() == []


@pytest.mark.parametrize("model", [ActivityReadMarker, Report])
async def test_row_cannot_be_inserted_for_another_user(database, viewer, row_values, model):
    with pytest.raises(DBAPIError, match="row-level security"):
        await execute_as(database, viewer, insert(model).values(row_values[model]))


async def test_reporter_cannot_change_the_reported_text(database, factory, owner, row_values):
    await factory.insert_row(Report, **row_values[Report])

    with pytest.raises(DBAPIError, match="permission denied"):
        await execute_as(database, owner, update(Report).values(reported_text="Changed"))


async def test_interactions_are_not_deleted_without_a_block(database, factory, owner, viewer):
    follow = await factory.create_follow(owner, viewer)

    await execute_as(database, viewer, select(func.delete_blocked_interactions(owner.id)))

    assert (await execute_as(database, viewer, select(Follow))).all() == [follow]


async def test_like_cannot_be_addressed_to_a_third_user(database, factory, owner, viewer):
    log, third_user = await factory.create_log(owner, review="Superb"), await factory.create_user()
    like = insert(Like).values(log_id=log.id, user_id=viewer.id, author_id=third_user.id)

    result = await execute_as(database, viewer, like.returning(Like.author_id))

    assert result.scalar_one() == owner.id
