import httpx
import pytest
from websockets.asyncio.client import connect

from afterlisten.routes.rate_limits import RateLimiters
from afterlisten.services.socket_registry import CloseCode
from tests.sockets import serve_app, wait_for_close_code


@pytest.fixture
def set_limits(app, settings):
    def set_limits(**limits):
        app.state.rate_limiters = RateLimiters(settings.model_copy(update=limits))

    return set_limits


async def fetch_terms(app, address):
    transport = httpx.ASGITransport(app, client=(address, 1234))
    async with httpx.AsyncClient(transport=transport) as client:
        return await client.get("http://test/terms")


async def test_request_over_the_limit_gets_a_retry_after_header(client, viewer, set_limits):
    set_limits(user_requests_per_minute=1)
    await client.get("/me", headers=viewer.headers)

    response = await client.get("/me", headers=viewer.headers)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 60


async def test_users_of_one_address_have_separate_limits(client, viewer, factory, set_limits):
    other_user = await factory.create_user()
    set_limits(user_requests_per_minute=1, address_requests_per_minute=1)
    await client.get("/me", headers=viewer.headers)

    assert (await client.get("/me", headers=other_user.headers)).status_code == 200


async def test_invalid_tokens_count_against_the_address(client, set_limits):
    set_limits(address_requests_per_minute=1)
    await client.get("/me", headers={"Authorization": "Bearer first"})

    response = await client.get("/me", headers={"Authorization": "Bearer second"})

    assert response.status_code == 429


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("203.0.113.1", "203.0.113.2", 200),
        ("::ffff:203.0.113.1", "::ffff:203.0.113.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8::1", "2001:db8::2", 429),
    ],
)
async def test_only_addresses_of_one_ipv6_network_share_a_limit(
    app, set_limits, first_address, second_address, expected_status
):
    set_limits(address_requests_per_minute=1)
    await fetch_terms(app, first_address)

    assert (await fetch_terms(app, second_address)).status_code == expected_status


async def test_health_check_is_not_limited(client, set_limits):
    set_limits(address_requests_per_minute=1)
    await client.get("/terms")

    assert (await client.get("/health")).status_code == 200


async def test_podcast_and_episode_searches_share_a_limit(client, viewer, set_limits):
    set_limits(catalog_searches_per_minute=1)
    await client.get("/catalog/search?q=night", headers=viewer.headers)

    response = await client.get("/catalog/search/episodes?q=night", headers=viewer.headers)

    assert (response.status_code, "Retry-After" in response.headers) == (429, True)


async def test_search_limit_does_not_apply_to_other_catalog_routes(client, viewer, set_limits):
    set_limits(catalog_searches_per_minute=1)
    await client.get("/catalog/search?q=night", headers=viewer.headers)

    assert (await client.get("/catalog/trending", headers=viewer.headers)).status_code == 200


async def test_socket_over_the_limit_is_closed(app, client, viewer, set_limits):
    set_limits(user_requests_per_minute=1)
    await client.get("/me", headers=viewer.headers)

    async with serve_app(app, lifespan="off") as address:
        url = f"ws://{address}/live"
        async with connect(url, additional_headers=viewer.headers, proxy=None) as websocket:
            assert await wait_for_close_code(websocket) == CloseCode.TRY_AGAIN_LATER
