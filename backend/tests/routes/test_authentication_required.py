import re

import pytest

from afterlisten.export_openapi import build_openapi_document

PUBLIC_ROUTES = {
    ("post", "/auth/google"),
    ("get", "/auth/google/callback"),
    ("post", "/auth/google/token"),
    ("get", "/health"),
}
ROUTES = {
    (method, path)
    for path, operations in build_openapi_document()["paths"].items()
    for method in operations
}
PROTECTED_ROUTES = sorted(ROUTES - PUBLIC_ROUTES)


def fill_path_parameters(path):
    # Authentication precedes validation, so the value need not have the parameter's type.
    return re.sub(r"\{\w+\}", "1", path)


def test_every_public_route_exists():
    assert PUBLIC_ROUTES < ROUTES


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
async def test_request_without_a_token_is_refused(client, method, path):
    response = await client.request(method, fill_path_parameters(path))

    assert response.status_code == 401


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
async def test_token_of_a_deleted_session_is_refused(client, viewer, method, path):
    await client.delete("/auth/session", headers=viewer.headers)

    response = await client.request(method, fill_path_parameters(path), headers=viewer.headers)

    assert response.status_code == 401
