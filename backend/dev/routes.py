"""Routes that exist only on the dev server."""

from typing import Annotated

from fastapi import APIRouter, Request, Response
from pydantic import Field
from sqlalchemy import select

from afterlisten.db.database import create_owner_engine
from afterlisten.db.models.accounts import Account, Profile
from afterlisten.errors import ConflictError, NotFoundError
from afterlisten.routes.dependencies import SettingsDep
from afterlisten.schemas.auth import GoogleIdToken
from afterlisten.schemas.common import RequestBody, ResponseBody
from afterlisten.schemas.fields import TRIMMED
from dev.covers import PODCASTS_BY_ID, render_cover
from dev.fake_google import FakeGoogle
from dev.fake_podcast_index import FakePodcastIndex, Fault
from dev.settings import DEV_SUBJECT_PREFIX

MAX_ACCOUNT_COUNT = 30

SELECT_DEV_ACCOUNTS = (
    select(Account.google_subject, Profile.handle, Profile.display_name)
    .join(Profile)
    .where(Account.google_subject.startswith(DEV_SUBJECT_PREFIX))
    .order_by(Profile.created_at, Profile.handle)
    .limit(MAX_ACCOUNT_COUNT)
)

router = APIRouter(prefix="/dev")


class IdTokenRequest(RequestBody):
    subject: Annotated[str, Field(min_length=1, max_length=200), TRIMMED]


class DevAccount(ResponseBody):
    subject: str
    handle: str
    display_name: str


class CatalogFault(RequestBody):
    mode: Fault


@router.post("/id-token")
async def issue_id_token(request: Request, body: IdTokenRequest) -> GoogleIdToken:
    fake_google: FakeGoogle = request.app.state.transports.google
    return GoogleIdToken(id_token=fake_google.issue_id_token(DEV_SUBJECT_PREFIX + body.subject))


@router.get("/accounts")
async def list_dev_accounts(settings: SettingsDep) -> list[DevAccount]:
    """The oldest test accounts that have a profile. POST /dev/id-token takes each `subject`."""
    # Row-level security hides other users' accounts from the API's own connections.
    async with create_owner_engine(settings.database_url).connect() as connection:
        rows = await connection.execute(SELECT_DEV_ACCOUNTS)
    return [
        DevAccount(
            subject=row.google_subject.removeprefix(DEV_SUBJECT_PREFIX),
            handle=row.handle,
            display_name=row.display_name,
        )
        for row in rows
    ]


@router.put("/catalog-fault", status_code=204)
async def set_catalog_fault(request: Request, body: CatalogFault) -> None:
    transport = request.app.state.transports.podcast_index
    if not isinstance(transport, FakePodcastIndex):
        raise ConflictError("The real catalog is in use, because PODCAST_INDEX_API_KEY is set.")
    transport.fault = body.mode


# Not async, so that FastAPI renders the image in a thread.
@router.get("/covers/{podcast_id}.png")
def get_cover(podcast_id: int) -> Response:
    if podcast_id not in PODCASTS_BY_ID:
        raise NotFoundError(f"No cover has podcast_id {podcast_id}.", field="podcast_id")
    headers = {"Cache-Control": "max-age=3600"}
    return Response(render_cover(podcast_id), headers=headers, media_type="image/png")
