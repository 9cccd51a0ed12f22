import pytest

from afterlisten.export_openapi import build_openapi_document
from afterlisten.schemas.imports import MAX_UPLOAD_BYTES
from afterlisten.services.imports.limits import MEGABYTE
from tests.import_files import build_basic_playback, build_csv, build_json

VALID_ROW = "Night Shift,Pilot,2024-01-05"
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}


class OversizedUpload:
    """A multipart body of twice the limit, which records how much of it the server read."""

    def __init__(self):
        self.read_byte_count = 0

    def __aiter__(self):
        return self

    async def __anext__(self):
        if self.read_byte_count > 2 * MAX_UPLOAD_BYTES:
            raise StopAsyncIteration
        header = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
        chunk = b"a" * MEGABYTE if self.read_byte_count else header
        self.read_byte_count += len(chunk)
        return chunk


async def test_upload_of_an_ended_session_is_refused_unread(client, viewer):
    await client.delete("/auth/session", headers=viewer.headers)
    upload = OversizedUpload()

    response = await client.post(
        "/imports", content=upload, headers=MULTIPART_HEADERS | viewer.headers
    )

    assert (response.status_code, upload.read_byte_count) == (401, 0)


async def test_declared_size_past_the_limit_is_refused_unread(client, viewer):
    upload = OversizedUpload()
    headers = MULTIPART_HEADERS | viewer.headers | {"Content-Length": str(2 * MAX_UPLOAD_BYTES)}

    response = await client.post("/imports", content=upload, headers=headers)

    assert (response.status_code, upload.read_byte_count) == (413, 0)


async def test_chunked_upload_is_refused_at_the_limit(client, viewer):
    upload = OversizedUpload()

    response = await client.post(
        "/imports", content=upload, headers=MULTIPART_HEADERS | viewer.headers
    )

    assert "larger than 100 MB" in response.json()["message"]
    assert upload.read_byte_count < MAX_UPLOAD_BYTES + 2 * MEGABYTE


@pytest.mark.parametrize("time_zone", ["", "Mars/Olympus", "America", "../UTC", "\x00"])
async def test_unknown_time_zone_is_refused(importer, time_zone):
    response = await importer.upload_file(build_csv(VALID_ROW), time_zone)

    assert (response.status_code, response.json()["field"]) == (422, "time_zone")


async def test_missing_file_is_refused(importer):
    response = await importer.send_request("POST", "/imports", data={"time_zone": "UTC"})

    assert (response.status_code, response.json()["field"]) == (422, "file")


async def test_file_with_one_invalid_row_stores_nothing(importer):
    response = await importer.upload_file(build_csv(VALID_ROW, f"{VALID_ROW},11"))

    assert (response.status_code, response.json()["code"]) == (422, "invalid_file")
    assert await importer.list_import_ids() == []


async def test_unstorable_characters_are_removed_from_titles(importer):
    playback = build_basic_playback(podcastName="Night\x00 Shift\ud800", episodeName="\udfff")

    preview = await importer.create_preview(build_json(playback))

    assert preview["podcasts"][0]["title"] == "Night Shift"


async def test_preview_names_the_ignored_columns(importer):
    content = build_csv(f"1,{VALID_ROW}", header=",podcast,episode,date, Mood ,Review,Notes,,")

    preview = await importer.create_preview(content)

    assert preview["ignored_columns"] == ["Column 1", "Mood", "Notes"]


def test_openapi_document_declares_the_upload_limits():
    schema = build_openapi_document()["components"]["schemas"]["ImportUpload"]["properties"]["file"]

    assert (schema["maxLength"], schema["x-max-played-episodes"]) == (100 * MEGABYTE, 100_000)
