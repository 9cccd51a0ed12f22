import asyncio
from datetime import UTC, datetime
from urllib.parse import parse_qs, urlsplit

import pytest

from afterlisten.db.database import create_owner_engine
from afterlisten.db.models.accounts import Account, Profile
from afterlisten.services.moderation import set_suspension
from tests.locks import start_conflicting_request

# The example of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
INTENT_FRAGMENT = "Intent;scheme=afterlisten;package=com.afterlisten.app;end"


@pytest.fixture
def sign_in(client, fake_google):
    async def sign_in(subject, **claims):
        id_token = fake_google.issue_id_token(subject, **claims)
        return await client.post("/auth/google", json={"id_token": id_token})

    return sign_in


@pytest.fixture
async def returning_account(factory):
    account = await factory.insert_row(Account, google_subject="returning")
    await factory.insert_row(Profile, id=account.id, handle="returning", display_name="Ada")
    return account


def build_headers(sign_in_response):
    return {"Authorization": f"Bearer {sign_in_response.json()['session_token']}"}


async def exchange_code(client, code, code_verifier=CODE_VERIFIER):
    body = {"code": code, "code_verifier": code_verifier}
    return await client.post("/auth/google/token", json=body)


async def test_new_account_has_no_profile(sign_in):
    response = await sign_in("new")

    assert response.json()["has_profile"] is False


async def test_returning_account_has_its_profile(sign_in, returning_account):
    result = (await sign_in(returning_account.google_subject)).json()

    assert (result["user_id"], result["has_profile"]) == (str(returning_account.id), True)


async def test_concurrent_first_sign_ins_share_one_account(sign_in):
    responses = await asyncio.gather(*(sign_in("new") for _ in range(4)))

    assert len({response.json()["user_id"] for response in responses}) == 1


async def test_subjects_with_one_email_are_separate_accounts(sign_in):
    first = await sign_in("first", email="ada@example.test")
    second = await sign_in("second", email="ada@example.test")

    assert first.json()["user_id"] != second.json()["user_id"]


async def test_token_of_another_app_is_unauthenticated(sign_in):
    response = await sign_in("new", aud="another-app")

    assert (response.status_code, response.json()["field"]) == (401, "id_token")


@pytest.mark.parametrize("id_token_json", ['""', "7", r'"\u0000"', r'"\ud800"'])
async def test_id_token_that_is_not_ascii_text_is_refused(client, id_token_json):
    response = await client.post(
        "/auth/google",
        content=f'{{"id_token": {id_token_json}}}',
        headers={"Content-Type": "application/json"},
    )

    assert (response.status_code, response.json()["field"]) == (422, "id_token")


async def test_google_outage_is_a_bad_gateway(sign_in, fake_google):
    fake_google.fault = "error"

    response = await sign_in("new")

    assert (response.status_code, response.json()["code"]) == (502, "google_unavailable")


async def test_suspended_account_is_refused(sign_in, factory):
    await factory.insert_row(Account, google_subject="suspended", suspended_at=datetime.now(UTC))

    response = await sign_in("suspended")

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")


async def test_sign_in_that_races_a_suspension_keeps_no_session(
    client, sign_in, returning_account, database_url, owner_connection
):
    engine = create_owner_engine(database_url)

    async def suspend_account():
        async with engine.begin() as connection:
            await set_suspension(connection, returning_account.id, True)

    async with engine.begin() as lock_connection:
        # The sign-in then waits between its suspension check and its commit.
        await lock_connection.exec_driver_sql("LOCK TABLE profiles")
        request = sign_in(returning_account.google_subject)
        sign_in_task = await start_conflicting_request(owner_connection, request)
        suspension_task = await start_conflicting_request(
            owner_connection, suspend_account(), waiting_count=2
        )
    await suspension_task

    response = await client.get("/me", headers=build_headers(await sign_in_task))
    assert response.status_code == 401


async def test_sign_out_ends_the_session(client, viewer):
    await client.delete("/auth/session", headers=viewer.headers)

    assert (await client.get("/listen-later", headers=viewer.headers)).status_code == 401


async def test_sign_out_keeps_the_session_of_another_device(client, sign_in, returning_account):
    phone_headers = build_headers(await sign_in(returning_account.google_subject))
    tablet_headers = build_headers(await sign_in(returning_account.google_subject))

    await client.delete("/auth/session", headers=phone_headers)

    assert (await client.get("/listen-later", headers=tablet_headers)).status_code == 200


async def test_account_without_a_profile_can_sign_out(client, factory):
    account = await factory.create_account()

    assert (await client.delete("/auth/session", headers=account.headers)).status_code == 204


@pytest.mark.parametrize("query", ["code=4%2Fabc&state=xyz", "error=access_denied&state=xyz"])
async def test_callback_redirects_to_the_android_package(client, query):
    response = await client.get(f"/auth/google/callback?{query}&scope=openid&authuser=0")

    assert response.status_code == 302
    assert response.headers["Location"] == f"intent://oauth?{query}#{INTENT_FRAGMENT}"


async def test_callback_parameter_cannot_change_the_package(client):
    state = "#Intent;package=com.example.other;end"

    response = await client.get("/auth/google/callback", params={"code": "abc", "state": state})

    location = urlsplit(response.headers["Location"])
    assert (parse_qs(location.query)["state"], location.fragment) == ([state], INTENT_FRAGMENT)


async def test_callback_without_code_or_error_is_refused(client):
    response = await client.get("/auth/google/callback?state=xyz")

    assert (response.status_code, response.json()["field"]) == (422, "code")


async def test_exchanged_code_signs_its_account_in(client, fake_google, returning_account):
    code = fake_google.issue_authorization_code(returning_account.google_subject, CODE_CHALLENGE)

    id_token = (await exchange_code(client, code)).json()["id_token"]
    response = await client.post("/auth/google", json={"id_token": id_token})

    assert response.json()["user_id"] == str(returning_account.id)


async def test_code_with_another_verifier_is_unauthenticated(client, fake_google):
    code = fake_google.issue_authorization_code("new", CODE_CHALLENGE)

    assert (await exchange_code(client, code, "x" * 43)).status_code == 401


async def test_code_without_a_verifier_is_refused(client):
    response = await client.post("/auth/google/token", json={"code": "abc"})

    assert (response.status_code, response.json()["field"]) == (422, "code_verifier")
