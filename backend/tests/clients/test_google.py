import asyncio
import time
from base64 import urlsafe_b64encode
from types import SimpleNamespace

import httpx
import jwt
import pytest
from pydantic import SecretStr

from afterlisten.clients import google
from afterlisten.clients.google import MAX_STALE_SECONDS, MIN_REFRESH_INTERVAL_SECONDS, GoogleClient
from afterlisten.errors import GoogleUnavailableError, UnauthenticatedError
from dev.fake_google import CERTIFICATE_MAX_AGE_SECONDS, get_private_key

FAULTS = ["error", "unreachable", "timeout", "malformed"]


@pytest.fixture(autouse=True)
def shorten_request_timeout(monkeypatch):
    monkeypatch.setattr(google, "REQUEST_TIMEOUT_SECONDS", 0.01)


@pytest.fixture
def clock():
    return SimpleNamespace(seconds=0)


@pytest.fixture
async def http_client(fake_google):
    async with httpx.AsyncClient(transport=fake_google) as http_client:
        yield http_client


@pytest.fixture
def google_client(http_client, settings, clock):
    return GoogleClient(http_client, settings, lambda: clock.seconds)


@pytest.fixture
def verify_new_token(google_client, fake_google):
    async def verify_new_token(**claims):
        return await google_client.verify_id_token(fake_google.issue_id_token("ada", **claims))

    return verify_new_token


def replace_signature(id_token, key, algorithm):
    claims = jwt.decode(id_token, options={"verify_signature": False})
    return jwt.encode(claims, key, algorithm, {"kid": jwt.get_unverified_header(id_token)["kid"]})


async def test_token_of_the_ios_client_is_accepted(verify_new_token, settings):
    assert await verify_new_token(aud=settings.google_ios_client_id) == "ada"


async def test_token_issued_within_the_clock_skew_is_accepted(verify_new_token):
    assert await verify_new_token(iat=int(time.time()) + 5) == "ada"


@pytest.mark.parametrize(
    "claims",
    [
        pytest.param({"aud": "another-app"}, id="wrong audience"),
        pytest.param({"iss": "https://issuer.test"}, id="wrong issuer"),
        pytest.param({"exp": 1}, id="expired"),
        pytest.param({"exp": "never"}, id="non-numeric expiry"),
        pytest.param({"iat": 2**40}, id="issued in the future"),
        pytest.param({"sub": ""}, id="empty subject"),
    ],
)
async def test_token_with_an_invalid_claim_is_refused(verify_new_token, claims):
    with pytest.raises(UnauthenticatedError):
        await verify_new_token(**claims)


async def test_token_signed_with_another_key_is_refused(google_client, fake_google):
    id_token = fake_google.issue_id_token("ada")
    forged_token = replace_signature(id_token, get_private_key("second-key"), "RS256")

    with pytest.raises(UnauthenticatedError):
        await google_client.verify_id_token(forged_token)


async def test_unsigned_token_is_refused(google_client, fake_google):
    unsigned_token = replace_signature(fake_google.issue_id_token("ada"), None, "none")

    with pytest.raises(UnauthenticatedError):
        await google_client.verify_id_token(unsigned_token)


@pytest.mark.parametrize(
    "header",
    [b"\xff", b"[]", b"{}", b'{"kid": []}', b'{"kid": "first-key", "alg": []}', b"[" * 3000],
    ids=["not JSON", "not an object", "no kid", "kid is a list", "alg is a list", "deeply nested"],
)
async def test_token_with_a_malformed_header_is_refused(google_client, header):
    with pytest.raises(UnauthenticatedError):
        await google_client.verify_id_token(f"{urlsafe_b64encode(header).decode()}.e30.e30")


async def test_certificates_are_cached_for_their_max_age(verify_new_token, fake_google, clock):
    await verify_new_token()
    clock.seconds += CERTIFICATE_MAX_AGE_SECONDS - 1

    await verify_new_token()

    assert fake_google.request_count == 1


async def test_rotated_key_is_fetched_before_the_max_age(verify_new_token, fake_google, clock):
    await verify_new_token()
    clock.seconds += MIN_REFRESH_INTERVAL_SECONDS
    fake_google.key_id = "second-key"

    assert await verify_new_token() == "ada"


async def test_retired_key_is_refused_after_the_max_age(google_client, fake_google, clock):
    id_token = fake_google.issue_id_token("ada")
    await google_client.verify_id_token(id_token)
    clock.seconds += CERTIFICATE_MAX_AGE_SECONDS
    fake_google.key_id = "second-key"

    with pytest.raises(UnauthenticatedError):
        await google_client.verify_id_token(id_token)


@pytest.mark.parametrize("fault", FAULTS)
async def test_outage_without_cached_certificates_is_reported(verify_new_token, fake_google, fault):
    fake_google.fault = fault

    with pytest.raises(GoogleUnavailableError):
        await verify_new_token()


@pytest.mark.parametrize("fault", FAULTS)
async def test_stale_certificates_are_used_in_an_outage(
    verify_new_token, fake_google, clock, fault
):
    await verify_new_token()
    clock.seconds += CERTIFICATE_MAX_AGE_SECONDS
    fake_google.fault = fault

    assert await verify_new_token() == "ada"


async def test_certificates_past_the_stale_limit_are_not_used(verify_new_token, fake_google, clock):
    await verify_new_token()
    clock.seconds += CERTIFICATE_MAX_AGE_SECONDS + MAX_STALE_SECONDS
    fake_google.fault = "error"

    with pytest.raises(GoogleUnavailableError):
        await verify_new_token()


async def test_unknown_key_in_an_outage_is_reported_as_the_outage(
    verify_new_token, fake_google, clock
):
    await verify_new_token()
    clock.seconds += MIN_REFRESH_INTERVAL_SECONDS
    fake_google.key_id, fake_google.fault = "second-key", "error"

    with pytest.raises(GoogleUnavailableError):
        await verify_new_token()


async def test_concurrent_verifications_share_one_request(verify_new_token, fake_google):
    fake_google.fault = "timeout"

    await asyncio.gather(*(verify_new_token() for _ in range(5)), return_exceptions=True)

    assert fake_google.request_count == 1


async def test_verification_recovers_after_an_outage(verify_new_token, fake_google, clock):
    fake_google.fault = "error"
    with pytest.raises(GoogleUnavailableError):
        await verify_new_token()
    clock.seconds += MIN_REFRESH_INTERVAL_SECONDS
    fake_google.fault = "none"

    assert await verify_new_token() == "ada"


@pytest.mark.parametrize("fault", FAULTS)
async def test_outage_in_a_code_exchange_is_reported(google_client, fake_google, fault):
    fake_google.fault = fault

    with pytest.raises(GoogleUnavailableError):
        await google_client.exchange_code("code", "verifier", "https://redirect.test")


async def test_wrong_client_secret_is_a_server_error(http_client, settings):
    wrong_settings = settings.model_copy(update={"google_web_client_secret": SecretStr("wrong")})
    google_client = GoogleClient(http_client, wrong_settings)

    with pytest.raises(GoogleUnavailableError):
        await google_client.exchange_code("code", "verifier", "https://redirect.test")
