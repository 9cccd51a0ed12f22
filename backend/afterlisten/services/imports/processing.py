"""Advances a confirmed import by one podcast. All state is in the database, so it resumes."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select, update

from afterlisten.db.database import Database, UserTransaction
from afterlisten.db.models.imports import HistoryImport, UploadedPodcast, UploadedRow
from afterlisten.errors import CatalogUnavailableError, ConflictError
from afterlisten.schemas.imports import ImportDetail, ImportProgress, ImportSummary
from afterlisten.services.catalog import Catalog
from afterlisten.services.imports.catalog_lookup import resolve_listens
from afterlisten.services.imports.history import LISTEN_ADAPTER, Listen, PodcastReference
from afterlisten.services.imports.queries import (
    PROCESSING_ORDER,
    get_import,
    get_podcast,
    get_summary,
    lock_import,
)
from afterlisten.services.imports.results import RowResult, save_results, save_skipped_podcasts

SELECT_NEXT_PODCAST = (
    select(UploadedPodcast)
    .where(UploadedPodcast.import_id == bindparam("import_id"), UploadedPodcast.status == "pending")
    .order_by(*PROCESSING_ORDER)
    .limit(1)
)
SELECT_PENDING_ROWS = (
    select(UploadedRow.position, UploadedRow.listen)
    .where(
        UploadedRow.import_id == bindparam("import_id"),
        UploadedRow.import_podcast_id == bindparam("podcast_id"),
    )
    .order_by(UploadedRow.position)
)


@dataclass(frozen=True)
class PendingPodcast:
    id: UUID
    reference: PodcastReference
    positions: list[int]
    listens: list[Listen]


async def load_next_podcast(transaction: UserTransaction, import_id: UUID) -> PendingPodcast | None:
    podcast = (await transaction.execute(SELECT_NEXT_PODCAST, import_id=import_id)).first()
    if podcast is None:
        return None
    result = await transaction.execute(
        SELECT_PENDING_ROWS, import_id=import_id, podcast_id=podcast.id
    )
    rows = result.all()
    return PendingPodcast(
        id=podcast.id,
        reference=PodcastReference(podcast.title, podcast.catalog_id, podcast.feed_url_hash),
        positions=[row.position for row in rows],
        listens=[LISTEN_ADAPTER.validate_python(row.listen) for row in rows],
    )


async def record_failure(transaction: UserTransaction, import_id: UUID, podcast_id: UUID) -> None:
    await transaction.execute(
        update(HistoryImport).where(HistoryImport.id == import_id).values(updated_at=func.now())
    )
    await transaction.execute(
        update(UploadedPodcast)
        .where(UploadedPodcast.import_id == import_id, UploadedPodcast.id == podcast_id)
        .values(failure_count=UploadedPodcast.failure_count + 1)
    )


async def lock_confirmed_import(transaction: UserTransaction, import_id: UUID) -> ImportSummary:
    await lock_import(transaction, import_id)
    summary = await get_summary(transaction, import_id)
    if summary.status == "preview":
        raise ConflictError(f"Import {import_id} must be confirmed before it is processed.")
    return summary


async def advance_import(
    database: Database, catalog: Catalog, user_id: UUID, import_id: UUID
) -> ImportProgress:
    async with database.begin_user_transaction(user_id) as transaction:
        summary = await lock_confirmed_import(transaction, import_id)
        pending = await load_next_podcast(transaction, import_id)
    if pending is None:
        return ImportProgress(summary=summary, podcast=None)

    try:
        outcomes = await resolve_listens(database, catalog, pending.reference, pending.listens)
    except CatalogUnavailableError:
        async with database.begin_user_transaction(user_id) as transaction:
            await record_failure(transaction, import_id, pending.id)
        raise

    async with database.begin_user_transaction(user_id) as transaction:
        await lock_import(transaction, import_id)
        # A concurrent call can have completed this podcast during the catalog requests.
        if (await get_podcast(transaction, import_id, pending.id)).status == "pending":
            results = list(map(RowResult, pending.positions, pending.listens, outcomes))
            await save_results(transaction, import_id, pending.id, results)
        return ImportProgress(
            summary=await get_summary(transaction, import_id),
            podcast=await get_podcast(transaction, import_id, pending.id),
        )


async def skip_pending_podcasts(transaction: UserTransaction, import_id: UUID) -> ImportDetail:
    await lock_confirmed_import(transaction, import_id)
    await save_skipped_podcasts(transaction, import_id)
    return await get_import(transaction, import_id)
