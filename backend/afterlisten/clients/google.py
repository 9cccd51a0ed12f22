"""Verifies Google ID tokens and exchanges authorization codes."""

import asyncio
import logging
import re
from collections.abc import Callable
from time import monotonic
from typing import Literal

import httpx
from google.auth import jwt
from google.auth.exceptions import GoogleAuthError
from pydantic import BaseModel, Field, TypeAdapter, ValidationError

from afterlisten.errors import GoogleUnavailableError, UnauthenticatedError
from afterlisten.settings import Settings

logger = logging.getLogger(__name__)

CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
TOKEN_URL = "https://oauth2.googleapis.com/token"

REQUEST_TIMEOUT_SECONDS = 5
# With google-auth's default of 0, a server whose clock is slightly behind refuses new tokens.
CLOCK_SKEW_SECONDS = 10
DEFAULT_MAX_AGE_SECONDS = 60 * 60
# How long past their max-age cached certificates stay in use during an outage.
MAX_STALE_SECONDS = 24 * 60 * 60
# Limits the requests to Google that an outage or unknown key ids can cause.
MIN_REFRESH_INTERVAL_SECONDS = 10

INVALID_TOKEN_ERRORS = (GoogleAuthError, KeyError, RecursionError, TypeError, ValueError)
REQUEST_ERRORS = (TimeoutError, httpx.HTTPError, ValidationError)

CERTIFICATES = TypeAdapter(dict[str, str])


class IdTokenHeader(BaseModel):
    kid: str


class IdTokenClaims(BaseModel):
    iss: Literal["accounts.google.com", "https://accounts.google.com"]
    sub: str = Field(min_length=1)


class TokenResponse(BaseModel):
    id_token: str | None = None
    error: str | None = None


def parse_max_age(response: httpx.Response) -> int:
    match = re.search(r"max-age=(\d+)", response.headers.get("Cache-Control", ""))
    return int(match[1]) if match else DEFAULT_MAX_AGE_SECONDS


class CertificateCache:
    """Google's signing certificates. google-auth would fetch them synchronously for each token."""

    def __init__(self, http_client: httpx.AsyncClient, get_time: Callable[[], float]) -> None:
        self._http_client = http_client
        self._get_time = get_time
        self._refresh_lock = asyncio.Lock()
        self._certificates: dict[str, str] = {}
        self._expires_at = get_time()
        self._next_refresh_at = get_time()
        self._has_refresh_failed = False

    async def get_certificate(self, key_id: str) -> str:
        if key_id not in self._certificates or self._get_time() >= self._expires_at:
            async with self._refresh_lock:
                if self._get_time() >= self._next_refresh_at:
                    await self._refresh_certificates()
        if key_id in self._certificates and self._get_time() < self._expires_at + MAX_STALE_SECONDS:
            return self._certificates[key_id]
        if self._has_refresh_failed:
            raise GoogleUnavailableError("Google's signing certificates are unavailable.")
        raise UnauthenticatedError("id_token: not signed with a key of Google", field="id_token")

    async def _refresh_certificates(self) -> None:
        try:
            async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
                response = await self._http_client.get(CERTIFICATES_URL)
            self._certificates = CERTIFICATES.validate_json(response.raise_for_status().content)
        except REQUEST_ERRORS as error:
            logger.warning("Fetching Google's certificates failed: %s", type(error).__name__)
            self._has_refresh_failed = True
        else:
            self._expires_at = self._get_time() + parse_max_age(response)
            self._has_refresh_failed = False
        self._next_refresh_at = self._get_time() + MIN_REFRESH_INTERVAL_SECONDS


class GoogleClient:
    def __init__(
        self,
        http_client: httpx.AsyncClient,
        settings: Settings,
        get_time: Callable[[], float] = monotonic,
    ) -> None:
        self._http_client = http_client
        self._settings = settings
        self._certificate_cache = CertificateCache(http_client, get_time)

    async def verify_id_token(self, id_token: str) -> str:
        """Return the token's subject, which is the permanent id of a Google account."""
        try:
            # google-auth's jwt functions have no type annotations.
            header = jwt.decode_header(id_token)  # type: ignore[no-untyped-call]
            key_id = IdTokenHeader.model_validate(header).kid
            # Untyped, like decode_header.
            claims = jwt.decode(  # type: ignore[no-untyped-call]
                id_token,
                certs=await self._certificate_cache.get_certificate(key_id),
                audience=[self._settings.google_ios_client_id, self._settings.google_web_client_id],
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
            return IdTokenClaims.model_validate(claims).sub
        except INVALID_TOKEN_ERRORS:
            # The cause is dropped, because google-auth's messages can contain the token.
            raise UnauthenticatedError(
                "id_token: must be an unexpired Google ID token for this app", field="id_token"
            ) from None

    async def exchange_code(self, code: str, code_verifier: str, redirect_uri: str) -> str:
        """Return the ID token for an authorization code that Google issued to the Web client."""
        form = {
            "grant_type": "authorization_code",
            "code": code,
            "code_verifier": code_verifier,
            "redirect_uri": redirect_uri,
            "client_id": self._settings.google_web_client_id,
            "client_secret": self._settings.google_web_client_secret.get_secret_value(),
        }
        try:
            async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
                response = await self._http_client.post(TOKEN_URL, data=form)
            body = TokenResponse.model_validate_json(response.content)
        except REQUEST_ERRORS as error:
            logger.warning("Google's code exchange failed: %s", type(error).__name__)
            raise GoogleUnavailableError("Google's token endpoint is unavailable.") from None
        if body.error == "invalid_grant":
            raise UnauthenticatedError(
                "code: expired, already used, or not issued for code_verifier", field="code"
            )
        if body.id_token is None:
            # An error such as invalid_client is caused by this server's settings, not by the user.
            logger.warning("Google's code exchange failed: %d %s", response.status_code, body.error)
            raise GoogleUnavailableError("Google's token endpoint returned no id_token.")
        return body.id_token
