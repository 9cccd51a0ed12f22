import asyncio
import sys

import pytest

from afterlisten import moderation
from tests.pagination import fetch_all_items

UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"


@pytest.fixture
def run_tool(database_url, owner_connection, monkeypatch, capsys):
    monkeypatch.setenv("DATABASE_URL", database_url)

    async def run_main(*arguments):
        monkeypatch.setattr(sys, "argv", ["moderation", *map(str, arguments)])
        # main starts its own event loop.
        await asyncio.to_thread(moderation.main)
        return capsys.readouterr().out

    return run_main


@pytest.fixture
async def author(factory):
    return await factory.create_user(handle="author")


async def test_list_prints_the_report_and_its_ids(run_tool, factory, viewer, author):
    log = await factory.create_log(author, review="Buy coins")
    report = await factory.create_report(viewer, author, log_id=log.id, details="Déjà vu")

    assert (await run_tool("list")).splitlines() == [
        f"report_id  {report.id}",
        f"created    {report.created_at:%Y-%m-%d %H:%M} UTC",
        "reason     spam",
        "reporter   @viewer",
        "user       @author",
        f"log_id     {log.id}",
        "text       'Buy coins'",
        "details    'Déjà vu'",
    ]


@pytest.mark.parametrize("column", ["reported_text", "details"])
async def test_list_escapes_control_characters(run_tool, factory, viewer, author, column):
    await factory.create_report(viewer, author, **{column: "a\x1b[2J\r\n\x9b\u202eb"})

    assert r"a\x1b[2J\r\n\x9b\u202eb" in await run_tool("list")


async def test_dismissed_report_is_not_listed(run_tool, factory, viewer, author):
    report = await factory.create_report(viewer, author)

    await run_tool("dismiss", report.id)

    assert await run_tool("list") == "No open reports.\n"


async def test_review_removal_keeps_the_rating(run_tool, client, factory, viewer, author):
    log = await factory.create_log(author, rating=7, review="Buy coins", spoiler=True)

    await run_tool("remove-review", log.id)

    [entry] = await fetch_all_items(client, f"/users/{author.id}/logs", viewer)
    assert (entry["review"], entry["rating"]) == (None, 7)


@pytest.mark.parametrize("command", [["suspend"], ["delete-account", "--confirm"]])
async def test_command_signs_the_user_out(run_tool, client, author, command):
    await run_tool(*command, "@author")

    assert (await client.get("/me", headers=author.headers)).status_code == 401


async def test_suspended_user_is_not_found(run_tool, client, viewer, author):
    await run_tool("suspend", "author")

    assert (await client.get(f"/users/{author.id}", headers=viewer.headers)).status_code == 404


async def test_reinstated_user_keeps_their_followers(run_tool, client, factory, viewer, author):
    await factory.create_follow(viewer, author)
    await run_tool("suspend", "author")

    await run_tool("reinstate", "author")

    assert (await client.get(f"/users/{author.id}", headers=viewer.headers)).json()["is_followed"]


async def test_account_deletion_requires_confirmation(run_tool, client, author):
    with pytest.raises(SystemExit):
        await run_tool("delete-account", "author")

    assert (await client.get("/me", headers=author.headers)).status_code == 200


@pytest.mark.parametrize(
    ("command", "target"),
    [("dismiss", UNKNOWN_ID), ("remove-review", UNKNOWN_ID), ("suspend", "nobody")],
)
async def test_unknown_target_is_named_in_the_error(run_tool, command, target):
    with pytest.raises(SystemExit, match=target):
        await run_tool(command, target)


def test_help_says_that_deletion_lifts_a_suspension():
    help_text = " ".join(moderation.build_parser().format_help().split())

    assert "lifts a suspension" in help_text
