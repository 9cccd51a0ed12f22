"""Review reports and act on them. Reads DATABASE_URL from the environment."""

import asyncio
import sys
from argparse import ArgumentParser, Namespace
from uuid import UUID

from asyncpg import PostgresError
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncConnection

from afterlisten.db.database import create_owner_engine
from afterlisten.errors import NotFoundError
from afterlisten.schemas.users import Handle
from afterlisten.services import moderation
from afterlisten.services.account_deletion import delete_account
from afterlisten.settings import DatabaseSettings

MAX_LISTED_REPORTS = 200


def parse_handle(argument: str) -> str:
    return TypeAdapter[str](Handle).validate_python(argument.removeprefix("@"))


def build_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="python -m afterlisten.moderation", description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("list", help="list the open reports, oldest first")
    dismiss = commands.add_parser("dismiss", help="delete reports")
    dismiss.add_argument("report_ids", type=UUID, nargs="+")
    remove_review = commands.add_parser("remove-review", help="remove the review text of a log")
    remove_review.add_argument("log_id", type=UUID)
    suspend = commands.add_parser("suspend", help="sign a user out and hide them")
    reinstate = commands.add_parser("reinstate", help="end a suspension")
    delete_help = (
        "delete an account and all of its data; this also lifts a suspension,"
        " so the same Google account can sign up again"
    )
    delete = commands.add_parser("delete-account", help=delete_help, description=delete_help)
    delete.add_argument("--confirm", action="store_true", required=True, help="it is irreversible")
    for command in (suspend, reinstate, delete):
        command.add_argument("handle", type=parse_handle)
    return parser


def format_report(report: moderation.OpenReport) -> str:
    # repr escapes control and bidirectional characters, which a terminal would interpret.
    fields = {
        "report_id": report.id,
        "created": f"{report.created_at:%Y-%m-%d %H:%M %Z}",
        "reason": report.reason,
        "reporter": f"@{report.reporter_handle}",
        "user": f"@{report.user_handle}" + (" (suspended)" if report.is_suspended else ""),
        "log_id": report.log_id,
        "text": repr(report.reported_text),
        "details": None if report.details is None else repr(report.details),
    }
    return "\n".join(f"{name:<10} {value}" for name, value in fields.items() if value is not None)


def format_reports(reports: list[moderation.OpenReport]) -> str:
    sections = [format_report(report) for report in reports[:MAX_LISTED_REPORTS]]
    if len(reports) > MAX_LISTED_REPORTS:
        sections.append(f"Only the oldest {MAX_LISTED_REPORTS} reports are listed.")
    return "\n\n".join(sections) or "No open reports."


async def execute_command(connection: AsyncConnection, arguments: Namespace) -> str:
    match arguments.command:
        case "list":
            return format_reports(await moderation.list_reports(connection, MAX_LISTED_REPORTS + 1))
        case "dismiss":
            for report_id in arguments.report_ids:
                await moderation.dismiss_report(connection, report_id)
            return f"Dismissed reports: {len(arguments.report_ids)}."
        case "remove-review":
            await moderation.remove_review(connection, arguments.log_id)
            return f"Removed the review of log_id {arguments.log_id}."
        case "suspend":
            user_id = await moderation.get_user_id(connection, arguments.handle)
            await moderation.set_suspension(connection, user_id, is_suspended=True)
            return f"Suspended @{arguments.handle}."
        case "reinstate":
            user_id = await moderation.get_user_id(connection, arguments.handle)
            await moderation.set_suspension(connection, user_id, is_suspended=False)
            return f"Reinstated @{arguments.handle}."
        case "delete-account":
            user_id = await moderation.get_user_id(connection, arguments.handle)
            await delete_account(connection, user_id)
            return f"Deleted @{arguments.handle}."
        case _:
            raise ValueError(f"Unknown command {arguments.command!r}.")


async def run_command(database_url: str, arguments: Namespace) -> str:
    """Run the command in one transaction and return its output."""
    async with create_owner_engine(database_url).begin() as connection:
        return await execute_command(connection, arguments)


def main() -> None:
    arguments = build_parser().parse_args()
    try:
        database_url = DatabaseSettings().database_url
    except ValidationError:
        sys.exit("DATABASE_URL must be set.")
    try:
        print(asyncio.run(run_command(database_url, arguments)))
    except NotFoundError as error:
        sys.exit(error.message)
    except (OSError, PostgresError, DBAPIError) as error:
        sys.exit(f"The database at DATABASE_URL failed: {error}")


if __name__ == "__main__":
    main()
