import pytest

from afterlisten.services.pagination import encode_cursor

RECORD_PATHS = [
    "/catalog/podcasts/404",
    "/catalog/podcasts/404/episodes",
    "/catalog/episodes/404",
    "/podcasts/404/summary",
]
LIST_PATHS = ["/catalog/search?q=abc", "/catalog/search/episodes?q=abc", "/catalog/trending"]
DATE_CURSOR = encode_cursor(["2026-01-01T00:00:00Z", 1])


@pytest.mark.parametrize("path", RECORD_PATHS + LIST_PATHS)
async def test_signed_out_request_is_refused(client, path):
    response = await client.get(path)

    assert response.status_code == 401


@pytest.mark.parametrize(
    "path", [*RECORD_PATHS, f"/catalog/podcasts/404/episodes?cursor={DATE_CURSOR}"]
)
async def test_unknown_id_is_not_found(client, viewer, path):
    response = await client.get(path, headers=viewer.headers)

    assert response.status_code == 404


@pytest.mark.parametrize("path", RECORD_PATHS + LIST_PATHS)
async def test_outage_with_nothing_cached_is_a_502(client, viewer, podcast_index, path):
    podcast_index.fault = "error"

    response = await client.get(path, headers=viewer.headers)

    assert (response.status_code, response.json()["code"]) == (502, "catalog_unavailable")


@pytest.mark.parametrize(
    ("path", "field"),
    [
        ("/catalog/search?q=%20", "q"),
        ("/catalog/search?q=a%00", "q"),
        ("/catalog/search/episodes?q=%ED%A0%80", "q"),
        ("/catalog/podcasts/1/episodes?q=a%00", "q"),
        ("/catalog/podcasts/1/episodes?max=0", "max"),
        ("/catalog/podcasts/1/episodes?max=101", "max"),
        ("/catalog/podcasts/1/episodes?sort=random", "sort"),
        ("/catalog/podcasts/1/episodes?cursor=é!", "cursor"),
        (f"/catalog/podcasts/1/episodes?sort=top_rated&cursor={DATE_CURSOR}", "cursor"),
        (f"/catalog/podcasts/{2**31}", "podcast_id"),
        (f"/catalog/episodes/{2**63}", "episode_id"),
    ],
)
async def test_invalid_parameter_is_named(client, viewer, path, field):
    response = await client.get(path, headers=viewer.headers)

    assert (response.status_code, response.json()["field"]) == (422, field)
