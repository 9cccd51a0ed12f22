"""Run the API for development, with a fake Google and a fake Podcast Index."""

import argparse
import asyncio
import os
import signal
import sys
import threading
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import uuid4

import asyncpg

from afterlisten.db.errors import DATABASE_ERRORS, summarize_connection_error
from afterlisten.server import run_server
from dev import databases
from dev.app import create_catalog_transport, create_dev_app
from dev.seed import seed_empty_database
from dev.settings import DevSettings


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--port", type=int, default=8000, help="default: %(default)s")
    parser.add_argument("--host", default="127.0.0.1", help="default: %(default)s")
    parser.add_argument("--no-seed", action="store_true", help="leave an empty database empty")
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="use a new database on the server of DATABASE_URL, and drop it on exit",
    )
    return parser.parse_args()


async def create_database_if_missing(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url, timeout=5)
    except asyncpg.InvalidCatalogNameError:
        await databases.create_database(database_url)
    else:
        await connection.close()


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except (*DATABASE_ERRORS, ValueError) as error:
        reason = summarize_connection_error(error)
        sys.exit(
            f"Cannot use PostgreSQL ({reason}). Start it, or set DATABASE_URL, for example to"
            " postgresql://user:password@localhost:5432/afterlisten_dev"
        )


@contextmanager
def provide_database(*, is_temporary: bool) -> Iterator[str]:
    database_url = databases.get_database_url()
    with exit_on_database_error():
        if is_temporary:
            database_name = f"afterlisten_temporary_{uuid4().hex}"
            database_url = databases.replace_database_name(database_url, database_name)
        asyncio.run(create_database_if_missing(database_url))
    try:
        yield database_url
    finally:
        if is_temporary:
            # A parent process can repeat the signal, which must not interrupt the drop.
            signal.signal(signal.SIGTERM, signal.SIG_IGN)
            asyncio.run(databases.drop_database(database_url))


def run_dev_server(arguments: argparse.Namespace, database_url: str) -> None:
    # The fakes keep their state in memory, so there is one worker.
    settings = DevSettings(
        database_url=database_url,
        server_host=arguments.host,
        server_port=arguments.port,
        worker_count=1,
    )
    catalog_transport = create_catalog_transport(settings)
    asyncio.run(databases.migrate_database(settings.database_url))
    if not arguments.no_seed:
        asyncio.run(seed_empty_database(settings, catalog_transport))
    run_server(create_dev_app(settings, catalog_transport), settings)


def convert_sigint_to_sigterm() -> None:
    """Turn the first SIGINT into a SIGTERM, and ignore the others.

    npm forwards the terminal's Ctrl-C, and uvicorn aborts with a traceback on a second SIGINT.
    """

    def wait_for_sigint() -> None:
        signal.sigwait([signal.SIGINT])
        os.kill(os.getpid(), signal.SIGTERM)

    signal.pthread_sigmask(signal.SIG_BLOCK, [signal.SIGINT])
    threading.Thread(target=wait_for_sigint, daemon=True).start()


def main() -> None:
    arguments = parse_arguments()
    convert_sigint_to_sigterm()
    # SIGTERM raises KeyboardInterrupt, so that a temporary database is dropped.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with (
        suppress(KeyboardInterrupt),
        provide_database(is_temporary=arguments.temporary_database) as database_url,
    ):
        run_dev_server(arguments, database_url)


if __name__ == "__main__":
    main()
