import asyncio

from sqlalchemy import select

from afterlisten.db.database import Database
from afterlisten.db.errors import DATABASE_ERRORS

TIMEOUT_SECONDS = 3


async def is_database_available(database: Database) -> bool:
    try:
        async with (
            asyncio.timeout(TIMEOUT_SECONDS),
            database.begin_anonymous_transaction() as connection,
        ):
            await connection.execute(select(1))
    except DATABASE_ERRORS:
        return False
    return True
