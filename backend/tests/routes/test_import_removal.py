import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from afterlisten.db.models.imports import HistoryImport
from afterlisten.services.imports.removal import purge_abandoned_imports, run_purge_loop
from tests.import_files import build_csv

CONTENT = build_csv("Night Shift,Pilot,2024-01-05", "Day Trip,Lisbon,2024-01-06")

pytestmark = pytest.mark.usefixtures("pilot_episode")


async def set_idle_days(owner_connection, day_count):
    updated_at = datetime.now(UTC) - timedelta(days=day_count)
    await owner_connection.execute(update(HistoryImport).values(updated_at=updated_at))


async def test_undo_removes_only_the_logs_of_the_import(importer, factory, viewer):
    own_log = await factory.create_log(viewer)
    summary = await importer.import_file(CONTENT)

    response = await importer.undo_import(summary["id"])

    assert response.json() == {"removed_count": 1, "kept_count": 0}
    assert await importer.list_logged_episode_ids() == [own_log.episode_id]


async def test_undo_keeps_an_edited_log(importer, pilot_episode):
    summary = await importer.import_file(CONTENT)
    edit = {"listened_on": "2024-01-05", "favorite": True}
    await importer.send_request("PUT", f"/logs/{pilot_episode['id']}", json=edit)

    response = await importer.undo_import(summary["id"])

    assert response.json() == {"removed_count": 0, "kept_count": 1}
    assert await importer.list_logged_episode_ids() == [pilot_episode["id"]]


async def test_undo_of_a_repeated_import_keeps_the_logs_of_the_first(importer, pilot_episode):
    await importer.import_file(CONTENT)
    repeated_summary = await importer.import_file(CONTENT)

    await importer.undo_import(repeated_summary["id"])

    assert await importer.list_logged_episode_ids() == [pilot_episode["id"]]


async def test_discarded_preview_leaves_no_rows(importer):
    preview = await importer.create_preview(CONTENT)

    await importer.undo_import(preview["id"])

    assert "Lisbon" not in (await importer.export_data("json")).text


@pytest.mark.parametrize(("idle_day_count", "expected_count"), [(6.9, 1), (7.1, 0)])
async def test_preview_is_purged_after_seven_days(
    importer, database, owner_connection, idle_day_count, expected_count
):
    await importer.create_preview(CONTENT)
    await set_idle_days(owner_connection, idle_day_count)

    await purge_abandoned_imports(database)

    assert len(await importer.list_import_ids()) == expected_count


async def test_purge_of_an_interrupted_import_keeps_its_logs(importer, database, owner_connection):
    await importer.advance_import(await importer.start_import(CONTENT))
    await set_idle_days(owner_connection, 8)

    await purge_abandoned_imports(database)

    assert (await importer.list_import_ids(), len(await importer.list_logs())) == ([], 1)


async def test_completed_import_is_not_purged(importer, database, owner_connection):
    summary = await importer.import_file(CONTENT)
    await set_idle_days(owner_connection, 8)

    await purge_abandoned_imports(database)

    assert await importer.list_import_ids() == [summary["id"]]


async def test_purge_loop_deletes_an_abandoned_import(importer, database, owner_connection):
    await importer.create_preview(CONTENT)
    await set_idle_days(owner_connection, 8)

    async with asyncio.timeout(5), asyncio.TaskGroup() as tasks:
        purge_task = tasks.create_task(run_purge_loop(database, interval_seconds=0.05))
        while await importer.list_import_ids():
            continue
        purge_task.cancel()
