"""Stores a parsed file as a preview, and starts the import when its owner confirms."""

from collections.abc import Iterator
from itertools import count, islice
from uuid import UUID, uuid4

from sqlalchemy import delete, func, insert, select, update

from afterlisten.db.database import UserTransaction
from afterlisten.db.functions import VIEWER_ID
from afterlisten.db.models.imports import HistoryImport, UploadedPodcast, UploadedRow
from afterlisten.errors import ConflictError, InvalidInputError
from afterlisten.schemas.imports import ImportDetail
from afterlisten.services.imports.history import LISTEN_ADAPTER, History, Listen
from afterlisten.services.imports.queries import get_import, lock_import
from afterlisten.services.imports.row_sets import build_row_set

MAX_PREVIEW_COUNT = 5
INSERT_BATCH_SIZE = 2000

NEW_PODCASTS = build_row_set(
    UploadedPodcast.import_id,
    UploadedPodcast.id,
    UploadedPodcast.position,
    UploadedPodcast.title,
    UploadedPodcast.catalog_id,
    UploadedPodcast.feed_url_hash,
    UploadedPodcast.row_count,
)
NEW_ROWS = build_row_set(
    UploadedRow.import_id,
    UploadedRow.import_podcast_id,
    UploadedRow.position,
    UploadedRow.row_number,
    UploadedRow.episode_title,
    UploadedRow.listen,
)
INSERT_PODCASTS = insert(UploadedPodcast).from_select(NEW_PODCASTS.c.keys(), select(NEW_PODCASTS))
INSERT_ROWS = insert(UploadedRow).from_select(NEW_ROWS.c.keys(), select(NEW_ROWS))
DELETE_OLDEST_PREVIEWS = delete(HistoryImport).where(
    # Repeated outside the subquery, so that it is checked again after a concurrent confirmation.
    HistoryImport.status == "preview",
    HistoryImport.id.in_(
        select(HistoryImport.id)
        .where(HistoryImport.user_id == VIEWER_ID, HistoryImport.status == "preview")
        .order_by(HistoryImport.created_at.desc())
        .offset(MAX_PREVIEW_COUNT)
    ),
)


def generate_rows(
    import_id: UUID, listens_by_podcast_id: dict[UUID, list[Listen]]
) -> Iterator[dict[str, object]]:
    positions = count()
    for podcast_id, listens in listens_by_podcast_id.items():
        podcast_key = {"import_id": str(import_id), "import_podcast_id": str(podcast_id)}
        for listen in listens:
            yield podcast_key | {
                "position": next(positions),
                "row_number": listen.row_number,
                "episode_title": listen.title,
                "listen": LISTEN_ADAPTER.dump_python(listen, mode="json", exclude_defaults=True),
            }


async def create_preview(transaction: UserTransaction, history: History) -> ImportDetail:
    result = await transaction.execute(
        insert(HistoryImport)
        .values(
            user_id=VIEWER_ID,
            source=history.source,
            skipped_count=history.skipped_count,
            ignored_columns=history.ignored_columns,
        )
        .returning(HistoryImport.id)
    )
    import_id = result.scalar_one()

    podcasts = sorted(history.listens_by_podcast.items(), key=lambda item: -len(item[1]))
    podcast_rows = []
    listens_by_podcast_id = {}
    for position, (podcast, listens) in enumerate(podcasts):
        podcast_id = uuid4()
        listens_by_podcast_id[podcast_id] = listens
        podcast_rows.append(
            {
                "import_id": str(import_id),
                "id": str(podcast_id),
                "position": position,
                "title": podcast.title,
                "catalog_id": podcast.catalog_id,
                "feed_url_hash": podcast.feed_url_hash,
                "row_count": len(listens),
            }
        )
    await transaction.execute(INSERT_PODCASTS, rows=podcast_rows)
    rows = generate_rows(import_id, listens_by_podcast_id)
    while batch := list(islice(rows, INSERT_BATCH_SIZE)):
        await transaction.execute(INSERT_ROWS, rows=batch)

    await transaction.execute(DELETE_OLDEST_PREVIEWS)
    return await get_import(transaction, import_id)


async def confirm_import(
    transaction: UserTransaction, import_id: UUID, podcast_ids: list[UUID]
) -> ImportDetail:
    """Delete the podcasts that are not in `podcast_ids`, with their rows."""
    await lock_import(transaction, import_id)
    detail = await get_import(transaction, import_id)
    stored_ids = {podcast.id for podcast in detail.podcasts}
    if detail.status != "preview":
        # The same selection is a retry after a lost response.
        if stored_ids == set(podcast_ids):
            return detail
        raise ConflictError(f"Import {import_id} is already confirmed with other podcast_ids.")
    if not stored_ids.issuperset(podcast_ids):
        raise InvalidInputError(
            f"podcast_ids: must be ids of podcasts of import {import_id}", field="podcast_ids"
        )
    await transaction.execute(
        delete(UploadedPodcast).where(
            UploadedPodcast.import_id == import_id, UploadedPodcast.id.not_in(podcast_ids)
        )
    )
    await transaction.execute(
        update(HistoryImport)
        .where(HistoryImport.id == import_id)
        .values(status="running", updated_at=func.now())
    )
    return await get_import(transaction, import_id)
