"""The episodes of a podcast. Podcast Index has no pagination, so pages come from the cache."""

from dataclasses import asdict, dataclass
from functools import cache
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Executable, Text, bindparam, func, select, true, tuple_

from afterlisten.db.database import Database
from afterlisten.db.functions import normalize_search_text
from afterlisten.db.models.catalog import Episode, Podcast
from afterlisten.errors import UnknownIdError
from afterlisten.schemas.episodes import EpisodeSort, PodcastEpisodePage, RatedEpisode
from afterlisten.schemas.fields import MAX_INT8, EpisodeId
from afterlisten.services.catalog.ratings import (
    RATING_TOTALS,
    build_weighted_average,
    select_rated_episode,
)
from afterlisten.services.catalog.scheduling import FRESH
from afterlisten.services.catalog.service import Catalog
from afterlisten.services.pagination import (
    MAX_TIMESTAMP,
    MIN_TIMESTAMP,
    CursorTimestamp,
    build_page,
    decode_cursor,
)
from afterlisten.services.projections import Expression


@dataclass(frozen=True)
class SortOrder:
    key_columns: list[Expression]
    key_type: TypeAdapter[tuple[object, ...]]
    # The exclusive bound of the first page.
    initial_key: tuple[object, ...]
    is_descending: bool


DATE_KEY_TYPE: TypeAdapter[tuple[object, ...]] = TypeAdapter(tuple[CursorTimestamp, EpisodeId])
SCORE_KEY_TYPE: TypeAdapter[tuple[object, ...]] = TypeAdapter(
    tuple[Annotated[float, Field(ge=0, le=10)], CursorTimestamp, EpisodeId]
)
SCORE = build_weighted_average(RATING_TOTALS.c.rating_sum, RATING_TOTALS.c.rating_count)

# Each coalesce() sorts the episodes without a date or without a rating last.
NEWEST_KEY_COLUMNS: list[Expression] = [
    func.coalesce(Episode.published_at, MIN_TIMESTAMP),
    Episode.id,
]
SORT_ORDERS: dict[EpisodeSort, SortOrder] = {
    "newest": SortOrder(
        key_columns=NEWEST_KEY_COLUMNS,
        key_type=DATE_KEY_TYPE,
        initial_key=(MAX_TIMESTAMP, MAX_INT8),
        is_descending=True,
    ),
    "oldest": SortOrder(
        key_columns=[func.coalesce(Episode.published_at, MAX_TIMESTAMP), Episode.id],
        key_type=DATE_KEY_TYPE,
        initial_key=(MIN_TIMESTAMP, 0),
        is_descending=False,
    ),
    "top_rated": SortOrder(
        key_columns=[func.coalesce(SCORE, 0), *NEWEST_KEY_COLUMNS],
        key_type=SCORE_KEY_TYPE,
        initial_key=(10, MAX_TIMESTAMP, MAX_INT8),
        is_descending=True,
    ),
}

SELECT_IS_TRUNCATED = select(Podcast.is_truncated).where(Podcast.id == bindparam("podcast_id"))


@cache
def build_page_statement(sort: EpisodeSort, has_query: bool) -> Executable:
    order = SORT_ORDERS[sort]
    sort_key = tuple_(*order.key_columns)
    cursor_key = tuple_(
        *(bindparam(f"key_{index}", type_=column.type) for index, column in enumerate(sort_key))
    )
    statement = (
        select(select_rated_episode(Episode.id), *order.key_columns)
        .select_from(Episode)
        .where(
            Episode.podcast_id == bindparam("podcast_id"),
            sort_key < cursor_key if order.is_descending else sort_key > cursor_key,
        )
        .order_by(*(column.desc() if order.is_descending else column for column in sort_key))
        .limit(bindparam("row_limit"))
    )
    if sort == "top_rated":
        statement = statement.join(RATING_TOTALS, true())
    if has_query:
        query = normalize_search_text(bindparam("query", type_=Text()))
        # With LIKE, the planner also scans the trigram index, which spans the whole catalog.
        statement = statement.where(func.strpos(Episode.search_title, query) > 0)
    return statement


async def list_episodes(
    database: Database,
    catalog: Catalog,
    viewer_id: UUID,
    podcast_id: int,
    *,
    sort: EpisodeSort,
    query: str | None,
    cursor: str | None,
    page_size: int,
) -> PodcastEpisodePage:
    order = SORT_ORDERS[sort]
    if cursor is None:
        cursor_key = order.initial_key
        status = await catalog.refresh_episode_list(viewer_id, podcast_id)
    else:
        cursor_key = decode_cursor(cursor, order.key_type)
        status = FRESH
    async with database.begin_user_transaction(viewer_id) as transaction:
        podcast = (await transaction.execute(SELECT_IS_TRUNCATED, podcast_id=podcast_id)).first()
        if podcast is None:
            raise UnknownIdError("podcast", podcast_id)
        result = await transaction.execute(
            build_page_statement(sort, query is not None),
            podcast_id=podcast_id,
            query=query,
            row_limit=page_size + 1,
            **{f"key_{index}": value for index, value in enumerate(cursor_key)},
        )
    page = build_page(RatedEpisode, result.all(), page_size)
    return PodcastEpisodePage(
        items=page.items,
        next_cursor=page.next_cursor,
        is_truncated=podcast.is_truncated,
        **asdict(status),
    )
