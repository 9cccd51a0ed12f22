"""A fake of Google's ID token issuer, certificate endpoint and token endpoint."""

import asyncio
import secrets
import time
from base64 import urlsafe_b64encode
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from hashlib import sha256
from typing import Literal
from urllib.parse import parse_qsl

import httpx
import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import rsa

from afterlisten.settings import Settings

ID_TOKEN_LIFETIME_SECONDS = 60 * 60
CERTIFICATE_MAX_AGE_SECONDS = 6 * 60 * 60


@dataclass(frozen=True)
class AuthorizationGrant:
    subject: str
    code_challenge: str


@cache
def get_private_key(key_id: str) -> rsa.RSAPrivateKey:
    """Generate one key per `key_id` and process, because generation is slow."""
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_certificate(private_key: rsa.RSAPrivateKey) -> str:
    name = x509.Name.from_rfc4514_string("CN=Fake Google")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(private_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now)
        .not_valid_after(now + timedelta(days=14))
        .sign(private_key, hashes.SHA256())
    )
    return certificate.public_bytes(serialization.Encoding.PEM).decode()


def compute_code_challenge(code_verifier: str) -> str:
    return urlsafe_b64encode(sha256(code_verifier.encode()).digest()).decode().rstrip("=")


class FakeGoogle(httpx.AsyncBaseTransport):
    def __init__(self, settings: Settings) -> None:
        self.fault: Literal["none", "error", "unreachable", "timeout", "malformed"] = "none"
        # Assigning another value rotates the signing key.
        self.key_id = "first-key"
        self.request_count = 0
        self._settings = settings
        self._grants: dict[str, AuthorizationGrant] = {}

    def issue_id_token(self, subject: str, **claim_overrides: object) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": "https://accounts.google.com",
            "aud": self._settings.google_web_client_id,
            "sub": subject,
            "iat": issued_at,
            "exp": issued_at + ID_TOKEN_LIFETIME_SECONDS,
            **claim_overrides,
        }
        return jwt.encode(claims, get_private_key(self.key_id), "RS256", {"kid": self.key_id})

    def issue_authorization_code(self, subject: str, code_challenge: str) -> str:
        code = f"4/{secrets.token_urlsafe()}"
        self._grants[code] = AuthorizationGrant(subject, code_challenge)
        return code

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        self.request_count += 1
        match self.fault:
            case "error":
                return httpx.Response(503, json={"error": "temporarily_unavailable"})
            case "unreachable":
                raise httpx.ConnectError("Connection refused", request=request)
            case "timeout":
                await asyncio.Event().wait()
            case "malformed":
                return httpx.Response(200, html="<h1>Proxy error</h1>")
        match request.method, str(request.url):
            case "GET", "https://www.googleapis.com/oauth2/v1/certs":
                return self._list_certificates()
            case "POST", "https://oauth2.googleapis.com/token":
                return self._exchange_code(dict(parse_qsl(request.content.decode())))
        return httpx.Response(404)

    def _list_certificates(self) -> httpx.Response:
        return httpx.Response(
            200,
            json={self.key_id: build_certificate(get_private_key(self.key_id))},
            headers={"Cache-Control": f"public, max-age={CERTIFICATE_MAX_AGE_SECONDS}"},
        )

    def _exchange_code(self, form: dict[str, str]) -> httpx.Response:
        if form["grant_type"] != "authorization_code":
            return httpx.Response(400, json={"error": "unsupported_grant_type"})
        if (
            form["client_id"] != self._settings.google_web_client_id
            or form["client_secret"] != self._settings.google_web_client_secret.get_secret_value()
        ):
            return httpx.Response(401, json={"error": "invalid_client"})
        if form["redirect_uri"] != f"{self._settings.public_url}/auth/google/callback":
            return httpx.Response(400, json={"error": "redirect_uri_mismatch"})
        grant = self._grants.pop(form["code"], None)
        if grant is None or grant.code_challenge != compute_code_challenge(form["code_verifier"]):
            return httpx.Response(400, json={"error": "invalid_grant"})
        return httpx.Response(
            200,
            json={
                "access_token": secrets.token_urlsafe(),
                "expires_in": ID_TOKEN_LIFETIME_SECONDS,
                "id_token": self.issue_id_token(grant.subject),
                "scope": "openid",
                "token_type": "Bearer",
            },
        )
