"""Run the production server. .env.example lists its environment variables."""

import asyncio
import sys

from pydantic import ValidationError

from afterlisten.db.database import Database
from afterlisten.db.errors import DATABASE_ERRORS, summarize_connection_error
from afterlisten.server import run_server
from afterlisten.settings import Settings


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        sys.exit(f"Invalid environment variables. {'; '.join(problems)}.")


async def check_database(database_url: str) -> None:
    try:
        connection = await Database(database_url).open_driver_connection()
    except (*DATABASE_ERRORS, ValueError) as error:
        sys.exit(
            f"Cannot use the database at DATABASE_URL ({summarize_connection_error(error)})."
            " Check that PostgreSQL is running and that `alembic upgrade head` has run."
        )
    await connection.close()


def main() -> None:
    settings = load_settings()
    asyncio.run(check_database(settings.database_url))
    run_server("afterlisten.main:create_production_app", settings)


if __name__ == "__main__":
    main()
