from pydantic import TypeAdapter
from sqlalchemy import bindparam, delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert

from afterlisten.db.database import UserTransaction
from afterlisten.db.functions import VIEWER_ID
from afterlisten.db.models.catalog import Episode
from afterlisten.db.models.logs import ListenLaterItem
from afterlisten.errors import UnknownIdError
from afterlisten.schemas.common import Page
from afterlisten.schemas.episodes import EpisodeListItem
from afterlisten.schemas.fields import MAX_INT8, EpisodeId
from afterlisten.services.pagination import (
    MAX_TIMESTAMP,
    CursorTimestamp,
    build_page,
    decode_cursor,
)
from afterlisten.services.projections import select_episode_list_item

PAGE_SIZE = 30
SORT_KEY = TypeAdapter(tuple[CursorTimestamp, EpisodeId])

SELECT_PAGE = (
    select(
        select_episode_list_item(ListenLaterItem.episode_id),
        ListenLaterItem.created_at,
        ListenLaterItem.episode_id,
    )
    .where(
        ListenLaterItem.user_id == VIEWER_ID,
        tuple_(ListenLaterItem.created_at, ListenLaterItem.episode_id)
        < tuple_(bindparam("created_at"), bindparam("episode_id")),
    )
    .order_by(ListenLaterItem.created_at.desc(), ListenLaterItem.episode_id.desc())
    .limit(PAGE_SIZE + 1)
)

DELETE_ITEM = delete(ListenLaterItem).where(
    ListenLaterItem.user_id == VIEWER_ID, ListenLaterItem.episode_id == bindparam("episode_id")
)


async def list_episodes(transaction: UserTransaction, cursor: str | None) -> Page[EpisodeListItem]:
    created_at, episode_id = (
        (MAX_TIMESTAMP, MAX_INT8) if cursor is None else decode_cursor(cursor, SORT_KEY)
    )
    result = await transaction.execute(SELECT_PAGE, created_at=created_at, episode_id=episode_id)
    return build_page(EpisodeListItem, result.all(), PAGE_SIZE)


async def add_episode(transaction: UserTransaction, episode_id: int) -> None:
    result = await transaction.execute(select(Episode.id).where(Episode.id == episode_id))
    if result.first() is None:
        raise UnknownIdError("episode", episode_id)
    await transaction.execute(
        insert(ListenLaterItem)
        .values(user_id=transaction.user_id, episode_id=episode_id)
        .on_conflict_do_nothing()
    )


async def remove_episode(transaction: UserTransaction, episode_id: int) -> None:
    await transaction.execute(DELETE_ITEM, episode_id=episode_id)
