from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

ACQUIRE_LOCK = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("key"), 0)))


async def acquire_transaction_lock(connection: AsyncConnection, key: str) -> None:
    await connection.execute(ACQUIRE_LOCK, {"key": key})
