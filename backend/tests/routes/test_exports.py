import csv
from codecs import BOM_UTF8
from datetime import UTC, date, datetime
from io import StringIO

import pytest

from afterlisten.db.models import Base
from afterlisten.db.models.community import ActivityReadMarker
from afterlisten.db.models.logs import ListenLaterItem, LogWriteSequence
from afterlisten.db.models.social import Like
from afterlisten.services import exports
from tests.import_client import ImportClient
from tests.import_files import build_csv

JSON_KEYS_BY_TABLE = {
    "accounts": ["account"],
    "activity_read_markers": ["activity_read_markers"],
    "blocks": ["blocks"],
    "device_sessions": ["device_sessions"],
    "follows": ["following", "followers"],
    "import_podcasts": ["import_podcasts"],
    "import_rows": ["import_rows"],
    "imports": ["imports"],
    "likes": ["likes", "received_likes"],
    "listen_later_items": ["listen_later"],
    "log_write_sequences": ["log_write_sequences"],
    "logs": ["logs"],
    "profiles": ["profile"],
    "reports": ["reports"],
}
TABLES_WITHOUT_USER_DATA = {
    "episode_rating_buckets",
    "episode_search_texts",
    "episodes",
    "podcasts",
}


async def fetch_csv_rows(importer):
    text = (await importer.export_data("csv")).content.decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))


@pytest.fixture
async def account_data(importer, factory, viewer):
    """Gives the viewer rows in every table, and three where the table allows it."""
    await factory.insert_row(ActivityReadMarker, user_id=viewer.id, read_until=datetime.now(UTC))
    created_at = datetime(2026, 1, 1, tzinfo=UTC)
    for _ in range(3):
        other_user = await factory.create_user()
        for author, reader in [(viewer, other_user), (other_user, viewer)]:
            log = await factory.create_log(author, review="Great", created_at=created_at)
            await factory.create_follow(reader, author, created_at=created_at)
            await factory.insert_row(Like, user_id=reader.id, log_id=log.id)
            await factory.insert_row(
                LogWriteSequence,
                session_id=reader.session_id,
                episode_id=log.episode_id,
                sequence=1,
            )
            await factory.insert_row(ListenLaterItem, user_id=reader.id, episode_id=log.episode_id)
        await factory.create_block(viewer, await factory.create_user())
        await factory.create_report(viewer, other_user)
        await importer.create_preview(build_csv("A,Pilot,2024-01-05", "B,Pilot,2024-01-05"))


async def test_csv_row_has_every_field_of_the_log(importer, factory, viewer):
    podcast = await factory.create_podcast(id=7, title="Café Nocturne")
    episode = await factory.create_episode(podcast, id=70, title="Pilot", guid="guid-70")
    await factory.create_log(
        viewer, episode, listened_on=date(2024, 1, 5), rating=8.5, favorite=True, review="Très bien"
    )

    assert await fetch_csv_rows(importer) == [
        {
            "podcast_id": "7",
            "podcast_title": "Café Nocturne",
            "episode_id": "70",
            "episode_title": "Pilot",
            "episode_guid": "guid-70",
            "listened_on": "2024-01-05",
            "rating": "8.5",
            "favorite": "true",
            "spoiler": "false",
            "review": "Très bien",
        }
    ]


async def test_csv_starts_with_a_byte_order_mark(importer):
    assert (await importer.export_data("csv")).content.startswith(BOM_UTF8 + b"podcast_id,")


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@home", "'Tis"])
async def test_formula_prefix_is_escaped_in_every_text_cell(importer, factory, viewer, text):
    podcast = await factory.create_podcast(title=text)
    episode = await factory.create_episode(podcast, title=text, guid=text)
    await factory.create_log(viewer, episode, review=text)

    [row] = await fetch_csv_rows(importer)

    text_columns = ["podcast_title", "episode_title", "episode_guid", "review"]
    assert {row[column] for column in text_columns} == {f"'{text}"}


def test_every_table_is_exported_or_holds_no_user_data():
    assert set(Base.metadata.tables) == JSON_KEYS_BY_TABLE.keys() | TABLES_WITHOUT_USER_DATA


async def test_json_has_rows_of_every_table_with_user_data(importer, account_data):
    document = (await importer.export_data("json")).json()

    expected_keys = {key for keys in JSON_KEYS_BY_TABLE.values() for key in keys}
    assert {key for key, value in document.items() if value} == expected_keys


async def test_json_has_no_rows_of_other_users(client, factory, account_data):
    new_user = await factory.create_user()

    document = (await ImportClient(client, new_user).export_data("json")).json()

    non_empty_keys = {key for key, value in document.items() if value}
    assert non_empty_keys == {"account", "profile", "device_sessions"}


async def test_json_does_not_reveal_who_blocked_or_reported_the_viewer(importer, factory, viewer):
    other_user = await factory.create_user()
    await factory.create_block(other_user, viewer)
    await factory.create_report(other_user, viewer)

    assert str(other_user.id) not in (await importer.export_data("json")).text


@pytest.mark.parametrize("file_format", ["csv", "json"])
async def test_export_of_many_pages_equals_that_of_one(
    importer, account_data, monkeypatch, file_format
):
    expected_text = (await importer.export_data(file_format)).text
    monkeypatch.setattr(exports, "PAGE_SIZE", 1)

    assert (await importer.export_data(file_format)).text == expected_text


async def test_unknown_format_is_refused(importer):
    response = await importer.send_request("GET", "/me/export?format=xml")

    assert (response.status_code, response.json()["field"]) == (422, "format")
