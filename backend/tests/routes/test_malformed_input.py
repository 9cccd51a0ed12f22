"""Corrupts a valid request to each operation of the OpenAPI document."""

import json
from urllib.parse import quote, urlencode

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from afterlisten.export_openapi import build_openapi_document
from tests import malformed_input
from tests.import_files import TIME_ZONE, build_feed, build_opml, build_outline

EXAMPLE_COUNT = 30
DOCUMENT = build_openapi_document()
OPERATIONS = [
    pytest.param(operation | {"method": method, "path": path}, id=operation["operationId"])
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
]


@pytest.fixture
async def valid_inputs(factory, viewer, importer, fake_google):
    """A value for each required input. The ids exist, so that a request gets past a 404."""
    author = await factory.create_user()
    episode = await factory.create_episode()
    log = await factory.create_log(author, episode, rating=8, review="Good.")
    await factory.create_follow(viewer, author)
    opml = build_opml(build_feed(build_outline()))
    preview = await importer.create_preview(opml)
    return {
        "code": "code",
        "code_verifier": "v" * 43,
        "display_name": "Ada",
        "episode_id": episode.id,
        "file": opml.decode(),
        "format": "csv",
        "handle": "ada",
        "id_token": fake_google.issue_id_token("subject"),
        "import_id": preview["id"],
        "listened_on": "2026-01-01",
        "log_id": str(log.id),
        "podcast_id": episode.podcast_id,
        "podcast_ids": [preview["podcasts"][0]["id"]],
        "q": "good",
        "reason": "spam",
        "time_zone": TIME_ZONE,
        "until": "2026-01-01T00:00:00Z",
        "user_id": str(author.id),
    }


def list_inputs(operation):
    """Return the parameters, and the body's fields in the same form with a media type as `in`."""
    inputs = list(operation.get("parameters", []))
    for media_type, content in operation.get("requestBody", {}).get("content", {}).items():
        schema = content["schema"]
        if "$ref" in schema:
            schema = DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
        inputs += [
            {"name": name, "in": media_type, "required": name in schema.get("required", [])}
            for name in schema["properties"]
        ]
    return inputs


def encode_value(value):
    return str(value).encode(errors="surrogatepass")


def build_request_options(operation, values):
    def select_values(location):
        names = [item["name"] for item in list_inputs(operation) if item["in"] == location]
        return {name: values[name] for name in names if name in values}

    def encode_values(location):
        return {name: encode_value(value) for name, value in select_values(location).items()}

    segments = {name: quote(value, safe="") for name, value in encode_values("path").items()}
    url = f"{operation['path'].format(**segments)}?{urlencode(encode_values('query'))}"
    options = {"method": operation["method"], "url": url, "headers": {}}
    if form := encode_values("multipart/form-data"):
        return options | {"files": {"file": form.pop("file")}, "data": form}
    content = json.dumps(select_values("application/json"))
    return options | {"content": content, "headers": {"Content-Type": "application/json"}}


@st.composite
def draw_request_options(draw, operation, valid_inputs):
    inputs = list_inputs(operation)
    values = {item["name"]: valid_inputs[item["name"]] for item in inputs if item["required"]}
    targets = [*(item["name"] for item in inputs), "headers"]
    if "requestBody" in operation:
        targets.append("body")
    target = draw(st.sampled_from(targets))
    options = build_request_options(operation, values)
    match target:
        case "body":
            return options | {"content": draw(malformed_input.raw_bodies)}
        case "headers":
            return options | {"headers": options["headers"] | draw(malformed_input.headers)}
        case "cursor" if draw(st.booleans()):
            values[target] = draw(malformed_input.cursors)
        case _:
            values[target] = draw(malformed_input.values)
    return build_request_options(operation, values)


@pytest.mark.parametrize("operation", OPERATIONS)
@seed(1)
@settings(
    max_examples=EXAMPLE_COUNT,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(data=st.data())
async def test_malformed_input_causes_no_server_error(
    client, viewer, valid_inputs, operation, data
):
    options = data.draw(draw_request_options(operation, valid_inputs))

    response = await client.request(**options | {"headers": viewer.headers | options["headers"]})

    assert response.status_code < 500
