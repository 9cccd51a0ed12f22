"""Streams an account's data. Each page has its own transaction, so a slow download holds no
database connection."""

import csv
from codecs import BOM_UTF8
from collections.abc import AsyncIterator, Iterable, Sequence
from io import StringIO
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Select, Text, func, select, tuple_

from afterlisten.db.database import ColumnTs, Database
from afterlisten.db.models.catalog import Episode, Podcast
from afterlisten.db.models.logs import Log
from afterlisten.services.csv_format import COLUMNS, escape_cell
from afterlisten.services.export_sections import LOGS_SECTION, SECTIONS, SELECT_ACCOUNT
from afterlisten.services.projections import Expression

PAGE_SIZE = 2000

# Unlike a join, a subquery runs only for the rows of a page, also while statistics are outdated.
EPISODE_CELLS = (
    select(func.row(Podcast.id, Podcast.title, Episode.id, Episode.title, Episode.guid))
    .where(Episode.id == Log.episode_id, Podcast.id == Episode.podcast_id)
    .scalar_subquery()
)
# In the order of COLUMNS.
SELECT_CSV_ROWS = select(
    EPISODE_CELLS,
    Log.listened_on,
    Log.rating.cast(Text),
    Log.favorite.cast(Text),
    Log.spoiler.cast(Text),
    Log.review,
).where(LOGS_SECTION.condition)


async def fetch_pages(
    database: Database,
    user_id: UUID,
    query: Select[*ColumnTs],
    sort_key: Sequence[Expression],
) -> AsyncIterator[list[tuple[*ColumnTs]]]:
    """Yield the rows of `query` in the order of `sort_key`."""
    column_count = len(query.selected_columns)
    first_page = query.add_columns(*sort_key).order_by(*sort_key).limit(PAGE_SIZE)
    statement = first_page
    while True:
        async with database.begin_user_transaction(user_id) as transaction:
            rows = (await transaction.execute(statement)).all()
        if rows:
            yield [row[:column_count] for row in rows]
        if len(rows) < PAGE_SIZE:
            return
        statement = first_page.where(tuple_(*sort_key) > rows[-1][column_count:])


def format_csv_row(row: tuple[Iterable[object], *tuple[object, ...]]) -> list[object]:
    episode_cells, *log_cells = row
    cells = [*episode_cells, *log_cells]
    return [escape_cell(cell) if isinstance(cell, str) else cell for cell in cells]


def encode_csv_rows(rows: Iterable[Iterable[object]]) -> bytes:
    buffer = StringIO(newline="")
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue().encode()


async def stream_csv(database: Database, user_id: UUID) -> AsyncIterator[bytes]:
    # Without the byte order mark, Excel decodes the file in a legacy encoding.
    yield BOM_UTF8 + encode_csv_rows([COLUMNS])
    async for rows in fetch_pages(database, user_id, SELECT_CSV_ROWS, LOGS_SECTION.sort_key):
        yield encode_csv_rows(map(format_csv_row, rows))


async def stream_json(database: Database, user_id: UUID) -> AsyncIterator[bytes]:
    async with database.begin_user_transaction(user_id) as transaction:
        account = (await transaction.execute(SELECT_ACCOUNT)).scalar_one()
    yield to_json(account).removesuffix(b"}")
    for section in SECTIONS:
        yield b",\n" + to_json(section.name) + b":["
        query = select(section.item.cast(Text)).where(section.condition)
        separator = b"\n"
        async for rows in fetch_pages(database, user_id, query, section.sort_key):
            yield separator + ",\n".join(row[0] for row in rows).encode()
            separator = b",\n"
        yield b"]"
    yield b"}\n"
