from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from afterlisten.schemas.common import RequestBody, ResponseBody

# RFC 6749 restricts codes, states and tokens to printable ASCII.
OAuthValue = Annotated[str, Field(max_length=4096, pattern=r"^[ -~]+$")]
# RFC 7636, section 4.1.
CodeVerifier = Annotated[str, Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]


class GoogleSignIn(RequestBody):
    id_token: OAuthValue


class SignInResult(ResponseBody):
    session_token: str
    has_profile: bool
    user_id: UUID


class GoogleCallback(BaseModel):
    """The parameters of Google's redirect that the app needs. The others are ignored."""

    code: OAuthValue | None = None
    error: OAuthValue | None = None
    state: OAuthValue | None = None


class GoogleCodeExchange(RequestBody):
    code: OAuthValue
    code_verifier: CodeVerifier


class GoogleIdToken(ResponseBody):
    id_token: str
