"""Creates, migrates and drops databases for the dev server, the tests and the benchmarks."""

import asyncio
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from afterlisten.db.database import create_owner_engine

DEFAULT_DATABASE_URL = "postgresql:///afterlisten_dev"
PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


async def run_database_command(database_url: str, command_template: str) -> None:
    """Run `command_template` on the server, with {name} replaced by the quoted database name."""
    engine = create_owner_engine(replace_database_name(database_url, "postgres"))
    quoted_name = engine.dialect.identifier_preparer.quote(make_url(database_url).database or "")
    async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        await connection.exec_driver_sql(command_template.format(name=quoted_name))


async def create_database(database_url: str) -> None:
    await run_database_command(
        database_url, "CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"
    )


async def drop_database(database_url: str) -> None:
    await run_database_command(database_url, "DROP DATABASE IF EXISTS {name} WITH (FORCE)")


async def migrate_database(database_url: str) -> None:
    config = Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})
    # migrations/env.py starts its own event loop.
    await asyncio.to_thread(command.upgrade, config, "head")


@asynccontextmanager
async def provide_temporary_database(name_prefix: str) -> AsyncIterator[str]:
    """Yield the URL of a new, migrated database, and drop the database on exit."""
    database_url = replace_database_name(get_database_url(), f"{name_prefix}_{uuid4().hex}")
    await create_database(database_url)
    try:
        await migrate_database(database_url)
        yield database_url
    finally:
        await drop_database(database_url)
