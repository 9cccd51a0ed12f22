import httpx
import pytest
from websockets.asyncio.client import connect

from afterlisten.db.models.accounts import Account
from dev.app import create_catalog_transport, create_dev_app
from tests.sockets import receive_event, serve_app


@pytest.fixture
async def address(dev_settings):
    app = create_dev_app(dev_settings, create_catalog_transport(dev_settings))
    async with serve_app(app, lifespan="on") as address:
        yield address


@pytest.fixture
async def client(address):
    async with httpx.AsyncClient(base_url=f"http://{address}", trust_env=False) as client:
        yield client


async def sign_in(client, subject):
    id_token_body = (await client.post("/dev/id-token", json={"subject": subject})).json()
    return (await client.post("/auth/google", json=id_token_body)).json()


@pytest.fixture
async def headers(client):
    headers = {"Authorization": f"Bearer {(await sign_in(client, 'ada'))['session_token']}"}
    await client.post("/profiles", json={"handle": "ada_l", "display_name": "Ada"}, headers=headers)
    return headers


async def test_id_token_cannot_sign_in_to_a_google_account(client, factory):
    account = await factory.insert_row(Account, google_subject="1234567890")

    result = await sign_in(client, account.google_subject)

    assert result["user_id"] != str(account.id)


async def test_only_dev_accounts_with_a_profile_are_listed(client, factory, headers):
    await factory.create_user()
    await sign_in(client, "without-profile")

    response = await client.get("/dev/accounts")

    assert response.json() == [{"subject": "ada", "handle": "ada_l", "display_name": "Ada"}]


async def test_browser_can_read_retry_after(client):
    response = await client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "Retry-After" in response.headers["Access-Control-Expose-Headers"]


async def test_bearer_subprotocol_authenticates_a_socket(client, address):
    subprotocols = ["bearer", (await sign_in(client, "ada"))["session_token"]]

    async with connect(f"ws://{address}/live", subprotocols=subprotocols, proxy=None) as socket:
        await socket.send("ping")

        assert (socket.subprotocol, await receive_event(socket)) == ("bearer", {"type": "pong"})


async def test_cover_url_points_at_the_dev_server(client, address, headers):
    response = await client.get("/catalog/search?q=history", headers=headers)

    podcast = response.json()["items"][0]
    assert podcast["image_url"] == f"http://{address}/dev/covers/{podcast['id']}.png"


async def test_cover_of_an_unknown_podcast_is_not_found(client):
    assert (await client.get("/dev/covers/1.png")).status_code == 404


async def test_catalog_fault_fails_a_search(client, headers):
    await client.put("/dev/catalog-fault", json={"mode": "error"})

    assert (await client.get("/catalog/search?q=history", headers=headers)).status_code == 502
