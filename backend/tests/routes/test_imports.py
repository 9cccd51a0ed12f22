import asyncio
from uuid import uuid4

import pytest

from afterlisten.db.models.logs import ListenLaterItem
from afterlisten.services.imports.previews import MAX_PREVIEW_COUNT
from tests.import_client import ImportClient
from tests.import_files import PILOT_PUBLISHED_AT, build_csv

PILOT_CSV = build_csv("Night Shift,Pilot,2024-01-05,8.5,Great")
TWO_PODCAST_CSV = build_csv(
    "Day Trip,Lisbon,2024-01-04", "Night Shift,Pilot,2024-01-05", "Night Shift,Lost,2024-01-06"
)

pytestmark = pytest.mark.usefixtures("pilot_episode")


@pytest.fixture
async def cached_pilot(factory, pilot_episode):
    podcast = await factory.create_podcast(id=pilot_episode["feedId"], title="Night Shift")
    return await factory.create_episode(
        podcast, id=pilot_episode["id"], title="Pilot", published_at=PILOT_PUBLISHED_AT
    )


def get_counts(summary):
    return summary["imported_count"], summary["already_logged_count"], summary["unmatched_count"]


async def test_preview_lists_podcasts_by_descending_row_count(importer):
    preview = await importer.create_preview(TWO_PODCAST_CSV)

    podcasts = [(podcast["title"], podcast["row_count"]) for podcast in preview["podcasts"]]
    assert podcasts == [("Night Shift", 2), ("Day Trip", 1)]


async def test_nothing_is_logged_before_confirmation(importer):
    preview = await importer.create_preview(PILOT_CSV)

    response = await importer.advance_import(preview["id"])

    assert response.status_code == 409
    assert await importer.list_logs() == []


async def test_only_the_newest_previews_are_kept(importer):
    previews = [await importer.create_preview(PILOT_CSV) for _ in range(MAX_PREVIEW_COUNT + 1)]

    assert await importer.list_import_ids() == [preview["id"] for preview in previews[:0:-1]]


async def test_confirmation_deletes_the_rows_of_unselected_podcasts(importer):
    preview = await importer.create_preview(TWO_PODCAST_CSV)

    response = await importer.confirm_import(preview["id"], preview["podcasts"][:1])

    assert response.json()["row_count"] == 2
    assert "Lisbon" not in (await importer.export_data("json")).text


@pytest.mark.parametrize("podcasts", [[], [{"id": str(uuid4())}]], ids=["empty", "unknown"])
async def test_invalid_selection_is_refused(importer, podcasts):
    preview = await importer.create_preview(PILOT_CSV)

    response = await importer.confirm_import(preview["id"], podcasts)

    assert (response.status_code, response.json()["field"]) == (422, "podcast_ids")


@pytest.mark.parametrize(("podcast_count", "expected_status"), [(2, 200), (1, 409)])
async def test_confirmation_repeats_only_with_the_same_selection(
    importer, podcast_count, expected_status
):
    preview = await importer.create_preview(TWO_PODCAST_CSV)
    await importer.confirm_import(preview["id"], preview["podcasts"])

    response = await importer.confirm_import(preview["id"], preview["podcasts"][:podcast_count])

    assert response.status_code == expected_status


async def test_advance_processes_one_podcast(importer):
    import_id = await importer.start_import(TWO_PODCAST_CSV)

    progress = (await importer.advance_import(import_id)).json()

    detail = (await importer.send_request("GET", f"/imports/{import_id}")).json()
    assert [podcast["status"] for podcast in detail["podcasts"]] == ["completed", "pending"]
    assert progress["podcast"] == detail["podcasts"][0]


async def test_advance_of_a_completed_import_changes_nothing(importer):
    summary = await importer.import_file(PILOT_CSV)

    response = await importer.advance_import(summary["id"])

    assert response.json() == {"summary": summary, "podcast": None}


async def test_concurrent_advances_count_each_row_once(importer):
    import_id = await importer.start_import(TWO_PODCAST_CSV)

    await asyncio.gather(*(importer.advance_import(import_id) for _ in range(4)))

    assert get_counts(await importer.finish_import(import_id)) == (1, 0, 2)


async def test_import_resumes_after_a_catalog_outage(importer, podcast_index):
    import_id = await importer.start_import(PILOT_CSV)
    podcast_index.fault = "error"
    outage_response = await importer.advance_import(import_id)
    podcast_index.fault = "none"

    summary = await importer.finish_import(import_id)

    assert (outage_response.status_code, get_counts(summary)) == (502, (1, 0, 0))


async def test_failed_podcast_is_retried_after_the_others(importer, podcast_index):
    import_id = await importer.start_import(TWO_PODCAST_CSV)
    podcast_index.fault = "error"
    await importer.advance_import(import_id)
    podcast_index.fault = "none"

    response = await importer.advance_import(import_id)

    assert response.json()["podcast"]["title"] == "Day Trip"


async def test_failed_podcast_is_listed_last(importer, podcast_index):
    import_id = await importer.start_import(TWO_PODCAST_CSV)
    podcast_index.fault = "error"
    await importer.advance_import(import_id)

    detail = (await importer.send_request("GET", f"/imports/{import_id}")).json()

    assert [podcast["title"] for podcast in detail["podcasts"]] == ["Day Trip", "Night Shift"]


async def test_skipping_pending_podcasts_completes_the_import(importer):
    import_id = await importer.start_import(TWO_PODCAST_CSV)
    await importer.advance_import(import_id)

    detail = (await importer.skip_pending_podcasts(import_id)).json()

    assert (detail["status"], get_counts(detail)) == ("completed", (1, 0, 2))


async def test_rows_of_a_skipped_podcast_have_their_own_reason(importer):
    import_id = await importer.start_import(TWO_PODCAST_CSV)
    await importer.advance_import(import_id)

    await importer.skip_pending_podcasts(import_id)

    rows = await importer.list_unmatched_rows(import_id)
    assert {row["episode_title"]: row["reason"] for row in rows} == {
        "Lost": "episode_not_found",
        "Lisbon": "podcast_skipped",
    }


async def test_podcasts_of_a_preview_cannot_be_skipped(importer):
    preview = await importer.create_preview(PILOT_CSV)

    assert (await importer.skip_pending_podcasts(preview["id"])).status_code == 409


async def test_unmatched_rows_are_listed_with_their_reason(importer):
    summary = await importer.import_file(TWO_PODCAST_CSV)

    rows = await importer.list_unmatched_rows(summary["id"])

    fields = ["row_number", "podcast_title", "episode_title", "reason"]
    assert [[row[field] for field in fields] for row in rows] == [
        [4, "Night Shift", "Lost", "episode_not_found"],
        [2, "Day Trip", "Lisbon", "podcast_not_found"],
    ]


async def test_pages_list_each_unmatched_row_once(importer):
    lines = [f"Night Shift,Lost {index},2024-01-05" for index in range(120)]
    summary = await importer.import_file(build_csv(*lines))

    rows = await importer.list_unmatched_rows(summary["id"])

    assert [row["row_number"] for row in rows] == list(range(2, 122))


async def test_existing_log_is_not_overwritten(importer, factory, viewer, cached_pilot):
    await factory.create_log(viewer, cached_pilot, rating=3)
    original_logs = await importer.list_logs()

    await importer.import_file(PILOT_CSV)

    assert await importer.list_logs() == original_logs


async def test_repeated_import_adds_nothing(importer):
    await importer.import_file(PILOT_CSV)

    assert get_counts(await importer.import_file(PILOT_CSV)) == (0, 1, 0)


async def test_imported_episode_is_removed_from_listen_later(
    importer, factory, viewer, cached_pilot
):
    await factory.insert_row(ListenLaterItem, user_id=viewer.id, episode_id=cached_pilot.id)

    await importer.import_file(PILOT_CSV)

    assert (await importer.send_request("GET", "/listen-later")).json()["items"] == []


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("GET", ""),
        ("GET", "/unmatched"),
        ("POST", "/confirm"),
        ("POST", "/advance"),
        ("POST", "/skip-pending"),
        ("DELETE", ""),
    ],
)
async def test_import_of_another_user_is_not_found(importer, client, factory, method, suffix):
    preview = await importer.create_preview(PILOT_CSV)
    other_importer = ImportClient(client, await factory.create_user())

    response = await other_importer.send_request(
        method,
        f"/imports/{preview['id']}{suffix}",
        json={"podcast_ids": [preview["podcasts"][0]["id"]]},
    )

    assert response.status_code == 404
