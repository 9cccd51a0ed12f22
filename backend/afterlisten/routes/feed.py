from uuid import UUID

from fastapi import APIRouter, Response

from afterlisten.routes.dependencies import SessionReaderDep
from afterlisten.schemas.common import Page
from afterlisten.schemas.log_entries import LogEntry
from afterlisten.services import feed

router = APIRouter(prefix="/feed", tags=["feed"])


@router.get("", response_model=Page[LogEntry])
async def list_feed(reader: SessionReaderDep, cursor: str | None = None) -> Response:
    """The logs of the users that the viewer follows, most recently posted first."""
    return Response(await feed.fetch_page_json(reader, cursor), media_type="application/json")


@router.get("/{log_id}")
async def get_feed_entry(reader: SessionReaderDep, log_id: UUID) -> LogEntry:
    """One entry of the viewer's feed. The app requests it after a live event."""
    return await feed.get_entry(reader, log_id)
