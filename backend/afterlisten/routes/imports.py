import asyncio
from collections.abc import AsyncIterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from uuid import UUID

from fastapi import APIRouter, Depends, FastAPI, Request

from afterlisten.routes.catalog_dependencies import CatalogDep
from afterlisten.routes.dependencies import (
    DatabaseDep,
    SessionClaimsDep,
    TransactionDep,
    ViewerIdDep,
    get_viewer_id,
)
from afterlisten.routes.import_uploads import UPLOAD_REQUEST_BODY, read_history
from afterlisten.schemas.common import Page
from afterlisten.schemas.imports import (
    ImportConfirmation,
    ImportDetail,
    ImportProgress,
    ImportSummary,
    UndoResult,
    UnmatchedRow,
)
from afterlisten.services.imports import previews, processing, queries, removal
from afterlisten.services.sessions import begin_session_transaction

# Bounds the memory of concurrent uploads. Other uploads stay queued on disk.
PARSER_THREAD_COUNT = 2


@asynccontextmanager
async def provide_import_workers(app: FastAPI) -> AsyncIterator[None]:
    purge_task = asyncio.create_task(
        removal.run_purge_loop(app.state.database, removal.PURGE_INTERVAL_SECONDS)
    )
    try:
        with ThreadPoolExecutor(PARSER_THREAD_COUNT) as app.state.parser_executor:
            yield
    finally:
        purge_task.cancel()
        await asyncio.wait([purge_task])


router = APIRouter(prefix="/imports", tags=["imports"], lifespan=provide_import_workers)


@router.post(
    "",
    status_code=201,
    dependencies=[Depends(get_viewer_id)],
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
)
async def create_import(
    request: Request, database: DatabaseDep, claims: SessionClaimsDep
) -> ImportDetail:
    """Store an Overcast OPML, a Spotify ZIP or JSON, or a CSV as a preview. Nothing is logged."""
    history = await read_history(request, request.app.state.parser_executor)
    # The session is checked again, because it can end during a long upload.
    async with begin_session_transaction(database, claims) as transaction:
        return await previews.create_preview(transaction, history)


@router.get("")
async def list_imports(
    transaction: TransactionDep, cursor: str | None = None
) -> Page[ImportSummary]:
    """The viewer's imports, newest first."""
    return await queries.list_imports(transaction, cursor)


@router.get("/{import_id}")
async def get_import(transaction: TransactionDep, import_id: UUID) -> ImportDetail:
    return await queries.get_import(transaction, import_id)


@router.post("/{import_id}/confirm")
async def confirm_import(
    transaction: TransactionDep, import_id: UUID, confirmation: ImportConfirmation
) -> ImportDetail:
    """Start the import with the selected podcasts, and delete the rows of the others."""
    return await previews.confirm_import(transaction, import_id, confirmation.podcast_ids)


@router.post("/{import_id}/advance")
async def advance_import(
    database: DatabaseDep, catalog: CatalogDep, viewer_id: ViewerIdDep, import_id: UUID
) -> ImportProgress:
    """Process the next pending podcast. After a 502 it is still pending, so call again."""
    return await processing.advance_import(database, catalog, viewer_id, import_id)


@router.post("/{import_id}/skip-pending")
async def skip_pending_podcasts(transaction: TransactionDep, import_id: UUID) -> ImportDetail:
    """Complete the import without its pending podcasts, whose rows become unmatched."""
    return await processing.skip_pending_podcasts(transaction, import_id)


@router.get("/{import_id}/unmatched")
async def list_unmatched_rows(
    transaction: TransactionDep, import_id: UUID, cursor: str | None = None
) -> Page[UnmatchedRow]:
    return await queries.list_unmatched_rows(transaction, import_id, cursor)


@router.delete("/{import_id}")
async def undo_import(transaction: TransactionDep, import_id: UUID) -> UndoResult:
    """Delete the import, and those of its logs that were not edited since."""
    return await removal.undo_import(transaction, import_id)
