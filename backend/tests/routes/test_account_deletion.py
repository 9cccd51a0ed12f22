import asyncio
from datetime import UTC, date, datetime

from sqlalchemy import func, insert, literal, select

from afterlisten.db.models import Base
from afterlisten.db.models.catalog import Episode
from afterlisten.db.models.community import ActivityReadMarker, Report
from afterlisten.db.models.imports import HistoryImport, UploadedPodcast, UploadedRow
from afterlisten.db.models.logs import EpisodeRatingBucket, ListenLaterItem, Log
from afterlisten.db.models.social import Like
from afterlisten.services.account_deletion import delete_account
from tests.import_files import build_csv
from tests.locks import start_conflicting_request

LOG_COUNT = 10_000


async def list_tables_that_refer_to(owner_connection, user):
    table_names = []
    for table in Base.metadata.sorted_tables:
        if any(user.id in row for row in await owner_connection.execute(select(table))):
            table_names.append(table.name)
    return table_names


async def insert_rated_logs(owner_connection, user, podcast):
    episodes = select(func.generate_series(1, LOG_COUNT), literal(podcast.id), literal("Title"))
    await owner_connection.execute(
        insert(Episode).from_select(["id", "podcast_id", "title"], episodes)
    )
    logs = select(literal(user.id), Episode.id, literal(date(2026, 6, 1)), literal(8))
    await owner_connection.execute(
        insert(Log).from_select(["user_id", "episode_id", "listened_on", "rating"], logs)
    )


async def rate_episodes_until_done(client, user, episode_ids, task):
    for episode_id in episode_ids:
        for rating in (7, 8):
            body = {"listened_on": "2026-06-01", "rating": rating}
            response = await client.put(f"/logs/{episode_id}", json=body, headers=user.headers)
            response.raise_for_status()
        if task.done():
            return


async def test_deletion_invalidates_the_token(client, viewer):
    await client.delete("/me", headers=viewer.headers)

    assert (await client.get("/me", headers=viewer.headers)).status_code == 401


async def test_account_without_a_profile_can_be_deleted(client, owner_connection, factory):
    account = await factory.create_account()

    await client.delete("/me", headers=account.headers)

    assert await list_tables_that_refer_to(owner_connection, account) == []


async def test_no_row_refers_to_a_deleted_user(client, owner_connection, factory, viewer):
    other_user = await factory.create_user()
    for actor, target in [(viewer, other_user), (other_user, viewer)]:
        log = await factory.create_log(target, review="Superb")
        await factory.create_follow(actor, target)
        await factory.create_block(actor, target)
        await factory.insert_row(Like, user_id=actor.id, log_id=log.id)
        await factory.insert_row(ListenLaterItem, user_id=actor.id, episode_id=log.episode_id)
        await factory.insert_row(ActivityReadMarker, user_id=actor.id, read_until=datetime.now(UTC))
        await factory.insert_row(
            Report, reporter_id=actor.id, user_id=target.id, reason="spam", reported_text="Superb"
        )

    await client.delete("/me", headers=viewer.headers)

    assert await list_tables_that_refer_to(owner_connection, viewer) == []


async def test_deletion_removes_completed_and_previewed_imports(
    client, owner_connection, importer, pilot_episode, viewer
):
    await importer.import_file(build_csv("Night Shift,Pilot,2024-01-05"))
    await importer.create_preview(build_csv("Night Shift,Finale,2024-01-06"))

    (await client.delete("/me", headers=viewer.headers)).raise_for_status()

    for model in [HistoryImport, UploadedPodcast, UploadedRow, Log]:
        assert (await owner_connection.execute(select(model))).all() == []


async def test_deletion_corrects_the_episode_average(client, factory, viewer):
    user, episode = await factory.create_user(), await factory.create_episode()
    await factory.create_log(user, episode, rating=2)
    await factory.create_log(viewer, episode, rating=9)

    await client.delete("/me", headers=user.headers)

    summary = (await client.get(f"/episodes/{episode.id}/summary", headers=viewer.headers)).json()
    assert (summary["avg_rating"], summary["rating_count"]) == (9, 1)


async def test_follow_during_the_deletion_of_the_followee_is_not_found(
    client, database, owner_connection, factory, viewer
):
    user = await factory.create_user()

    async with database.begin_user_transaction(user.id) as transaction:
        await delete_account(transaction.connection, user.id)
        request = await start_conflicting_request(
            owner_connection, client.post(f"/follows/{user.id}", headers=viewer.headers)
        )

    assert (await request).status_code == 404


async def test_deleting_10000_logs_during_concurrent_ratings_keeps_counts_exact(
    client, owner_connection, factory, viewer
):
    await insert_rated_logs(owner_connection, viewer, await factory.create_podcast())
    ascending_ids = range(1, LOG_COUNT + 1, 50)
    raters = [
        (await factory.create_user(), ids) for ids in [ascending_ids, ascending_ids[::-1]] * 2
    ]

    async with asyncio.TaskGroup() as tasks:
        deletion = tasks.create_task(client.delete("/me", headers=viewer.headers))
        for user, episode_ids in raters:
            tasks.create_task(rate_episodes_until_done(client, user, episode_ids, deletion))

    stored_counts = await owner_connection.execute(
        select(EpisodeRatingBucket).where(EpisodeRatingBucket.rating_count != 0)
    )
    expected_counts = await owner_connection.execute(
        select(Log.episode_id, Log.rating, func.count())
        .where(Log.user_id != viewer.id)
        .group_by(Log.episode_id, Log.rating)
    )
    assert deletion.result().status_code == 204
    assert set(stored_counts) == set(expected_counts)
