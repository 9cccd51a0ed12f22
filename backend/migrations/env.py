import asyncio

from alembic import context
from sqlalchemy import Connection

from afterlisten.db.database import create_owner_engine
from afterlisten.db.models import Base
from afterlisten.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()


async def connect_and_migrate(database_url: str) -> None:
    async with create_owner_engine(database_url).begin() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(
    connect_and_migrate(
        context.config.attributes.get("database_url") or DatabaseSettings().database_url
    )
)
