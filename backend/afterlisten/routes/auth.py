from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from urllib.parse import quote, urlencode

import httpx
from fastapi import APIRouter, Depends, FastAPI, Query, Request
from fastapi.responses import RedirectResponse

from afterlisten.clients.google import GoogleClient
from afterlisten.errors import InvalidInputError
from afterlisten.routes.dependencies import (
    AccountTransactionDep,
    DatabaseDep,
    SessionClaimsDep,
    SettingsDep,
)
from afterlisten.schemas.auth import (
    GoogleCallback,
    GoogleCodeExchange,
    GoogleIdToken,
    GoogleSignIn,
    SignInResult,
)
from afterlisten.services.sessions import delete_session
from afterlisten.services.sign_in import sign_in_account

APP_SCHEME = "afterlisten"
ANDROID_PACKAGE = "com.afterlisten.app"


@asynccontextmanager
async def provide_google_client(app: FastAPI) -> AsyncIterator[None]:
    async with httpx.AsyncClient(transport=app.state.transports.google) as http_client:
        app.state.google_client = GoogleClient(http_client, app.state.settings)
        yield


async def get_google_client(request: Request) -> GoogleClient:
    google_client: GoogleClient = request.app.state.google_client
    return google_client


GoogleClientDep = Annotated[GoogleClient, Depends(get_google_client)]

router = APIRouter(prefix="/auth", tags=["auth"], lifespan=provide_google_client)


@router.post("/google")
async def sign_in_with_google(
    google_client: GoogleClientDep, database: DatabaseDep, settings: SettingsDep, body: GoogleSignIn
) -> SignInResult:
    google_subject = await google_client.verify_id_token(body.id_token)
    return await sign_in_account(database, google_subject, settings.session_secret)


@router.get("/google/callback", status_code=302, response_class=RedirectResponse)
async def forward_google_callback(callback: Annotated[GoogleCallback, Query()]) -> RedirectResponse:
    """Google's redirect URI for the Android app, which cannot use a custom scheme as one."""
    if callback.code is None and callback.error is None:
        raise InvalidInputError("code: required when error is absent", field="code")
    query = urlencode(callback.model_dump(exclude_none=True), quote_via=quote)
    # Any app can register the scheme, so the intent names the only package that may receive it.
    intent_url = f"intent://oauth?{query}#Intent;scheme={APP_SCHEME};package={ANDROID_PACKAGE};end"
    return RedirectResponse(intent_url, 302, {"Cache-Control": "no-store"})


@router.post("/google/token")
async def exchange_google_code(
    google_client: GoogleClientDep, settings: SettingsDep, body: GoogleCodeExchange
) -> GoogleIdToken:
    """Exchange the Android app's authorization code. The client secret stays on the server."""
    redirect_uri = settings.public_url.rstrip("/") + router.url_path_for("forward_google_callback")
    id_token = await google_client.exchange_code(body.code, body.code_verifier, redirect_uri)
    return GoogleIdToken(id_token=id_token)


@router.delete("/session", status_code=204)
async def sign_out(transaction: AccountTransactionDep, claims: SessionClaimsDep) -> None:
    """End this device's session. The account's other devices stay signed in."""
    await delete_session(transaction, claims.session_id)
