from decimal import Decimal

import pytest
from sqlalchemy import delete, select, update

from afterlisten.db.models.accounts import Account
from afterlisten.db.models.logs import Log, episode_rating_summary


@pytest.fixture
async def create_logs(factory):
    episode = await factory.create_episode()

    async def create_logs(*ratings):
        return [
            await factory.create_log(await factory.create_user(), episode, rating=rating)
            for rating in ratings
        ]

    return create_logs


async def fetch_summary(owner_connection):
    return (await owner_connection.execute(select(episode_rating_summary))).one()


async def test_episode_without_ratings_has_an_empty_summary(create_logs, owner_connection):
    await create_logs(None)

    summary = await fetch_summary(owner_connection)

    assert (summary.avg_rating, summary.rating_count, summary.buckets) == (None, 0, [0] * 19)


async def test_average_is_exact_and_excludes_unrated_logs(create_logs, owner_connection):
    await create_logs(8, 8.5, None)

    assert (await fetch_summary(owner_connection)).avg_rating == Decimal("8.25")


async def test_buckets_run_from_1_to_10_in_half_steps(create_logs, owner_connection):
    await create_logs(1, 1.5, 1.5, 10)

    assert (await fetch_summary(owner_connection)).buckets == [1, 2, *[0] * 16, 1]


async def test_updated_rating_moves_to_its_new_bucket(create_logs, owner_connection):
    await create_logs(1, None)

    await owner_connection.execute(update(Log).values(rating=10))

    assert (await fetch_summary(owner_connection)).buckets == [*[0] * 18, 2]


async def test_rating_of_a_deleted_account_is_removed(create_logs, owner_connection):
    log, _ = await create_logs(2, 9)

    await owner_connection.execute(delete(Account).where(Account.id == log.user_id))

    summary = await fetch_summary(owner_connection)
    assert (summary.avg_rating, summary.rating_count) == (9, 1)
