"""Streams an account's data. Each page has its own transaction, so a slow download holds no
database connection."""

import csv
from codecs import BOM_UTF8
from collections.abc import AsyncIterator, Iterable
from io import StringIO
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select, tuple_

from afterlisten.db.database import Database
from afterlisten.services.csv_format import COLUMNS, escape_cell
from afterlisten.services.export_sections import LOGS_SECTION, SECTIONS, SELECT_ACCOUNT, Section

PAGE_SIZE = 2000


async def fetch_pages(
    database: Database, user_id: UUID, section: Section
) -> AsyncIterator[list[dict[str, Any]]]:
    first_page = (
        select(section.item, *section.sort_key)
        .where(section.condition)
        .order_by(*section.sort_key)
        .limit(PAGE_SIZE)
    )
    statement = first_page
    while True:
        async with database.begin_user_transaction(user_id) as transaction:
            rows = (await transaction.execute(statement)).all()
        if rows:
            yield [row[0] for row in rows]
        if len(rows) < PAGE_SIZE:
            return
        statement = first_page.where(tuple_(*section.sort_key) > rows[-1][1:])


def format_csv_row(log: dict[str, Any]) -> list[object]:
    episode = log["episode"]
    cells = {
        "podcast_id": episode["podcast_id"],
        "podcast_title": escape_cell(episode["podcast_title"]),
        "episode_id": log["episode_id"],
        "episode_title": escape_cell(episode["title"]),
        "episode_guid": escape_cell(episode["guid"] or ""),
        "listened_on": log["listened_on"],
        "rating": log["rating"],
        "favorite": str(log["favorite"]).lower(),
        "spoiler": str(log["spoiler"]).lower(),
        "review": escape_cell(log["review"] or ""),
    }
    return [cells[column] for column in COLUMNS]


def encode_csv_rows(rows: Iterable[Iterable[object]]) -> bytes:
    buffer = StringIO(newline="")
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue().encode()


async def stream_csv(database: Database, user_id: UUID) -> AsyncIterator[bytes]:
    # Without the byte order mark, Excel decodes the file in a legacy encoding.
    yield BOM_UTF8 + encode_csv_rows([COLUMNS])
    async for logs in fetch_pages(database, user_id, LOGS_SECTION):
        yield encode_csv_rows(map(format_csv_row, logs))


async def stream_json(database: Database, user_id: UUID) -> AsyncIterator[bytes]:
    async with database.begin_user_transaction(user_id) as transaction:
        account = (await transaction.execute(SELECT_ACCOUNT)).scalar_one()
    yield to_json(account).removesuffix(b"}")
    for section in SECTIONS:
        yield b",\n" + to_json(section.name) + b":["
        separator = b"\n"
        async for items in fetch_pages(database, user_id, section):
            yield separator + b",\n".join(map(to_json, items))
            separator = b",\n"
        yield b"]"
    yield b"}\n"
