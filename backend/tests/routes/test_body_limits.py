import json
from uuid import uuid4

import pytest

from afterlisten.routes.body_limits import MAX_JSON_DEPTH
from afterlisten.schemas.imports import MAX_PODCAST_COUNT
from tests.import_files import build_feed, build_opml, build_outline


@pytest.fixture
def update_profile(client, viewer):
    async def update_profile(content):
        headers = viewer.headers | {"Content-Type": "application/json"}
        return await client.patch("/me", content=content, headers=headers)

    return update_profile


async def test_body_at_the_limit_is_accepted(update_profile, settings):
    response = await update_profile(b'{"bio": "Hello"}'.ljust(settings.max_body_bytes))

    assert response.json()["bio"] == "Hello"


async def test_body_over_the_limit_is_refused(update_profile, settings):
    response = await update_profile(b'{"bio": "Hello"}'.ljust(settings.max_body_bytes + 1))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_unbounded_chunked_body_is_refused(update_profile):
    async def stream_chunks():
        while True:
            yield b" " * 4096

    assert (await update_profile(stream_chunks())).status_code == 413


async def test_upload_may_exceed_the_body_limit(importer, settings):
    content = build_opml(build_feed(build_outline())).ljust(settings.max_body_bytes * 2)

    assert (await importer.upload_file(content)).status_code == 201


def test_largest_import_confirmation_is_within_the_limit(settings):
    body = json.dumps({"podcast_ids": [str(uuid4())] * MAX_PODCAST_COUNT})

    assert len(body) <= settings.max_body_bytes


@pytest.mark.parametrize("depth", [MAX_JSON_DEPTH + 1, 100_000])
async def test_deeply_nested_json_is_refused(update_profile, depth):
    response = await update_profile("[" * depth + "]" * depth)

    assert response.status_code == 422
    assert "nested" in response.json()["message"]


async def test_brackets_in_text_are_not_nesting(update_profile):
    response = await update_profile(json.dumps({"bio": "[{" * 50}))

    assert response.status_code == 200
