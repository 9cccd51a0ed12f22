"""Runs SQL on the API's own connections, whatever the privileges of the role in DATABASE_URL."""

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from afterlisten.db.models.logs import ListenLaterItem
from afterlisten.db.models.social import Like

PUBLIC_TABLES = {"profiles": "id", "logs": "user_id", "follows": "follower_id"}
PRIVATE_TABLES = {
    "accounts": "id",
    "device_sessions": "user_id",
    "likes": "user_id",
    "blocks": "blocker_id",
    "listen_later_items": "user_id",
}
OWNER_COLUMNS = PUBLIC_TABLES | PRIVATE_TABLES

INSERT_STATEMENTS = {
    "device_sessions": "INSERT INTO device_sessions (user_id) VALUES (:user_id)",
    "logs": """INSERT INTO logs (user_id, episode_id, listened_on)
               SELECT :user_id, episode_id, listened_on FROM logs""",
    "follows": "INSERT INTO follows (follower_id, followee_id) SELECT :user_id, user_id FROM logs",
    "likes": "INSERT INTO likes (user_id, log_id) SELECT :user_id, id FROM logs",
    "blocks": "INSERT INTO blocks (blocker_id, blocked_id) SELECT :user_id, user_id FROM logs",
    "listen_later_items": """INSERT INTO listen_later_items (user_id, episode_id)
                             SELECT :user_id, episode_id FROM logs""",
}


@pytest.fixture
def execute_as(database):
    async def execute_as(user, statement, **parameters):
        async with database.begin_user_transaction(user.id) as transaction:
            return await transaction.execute(text(statement), **parameters)

    return execute_as


@pytest.fixture
async def author(factory):
    """A user who owns one row in each table of OWNER_COLUMNS."""
    author, followee = await factory.create_user(), await factory.create_user()
    followee_log = await factory.create_log(followee, review="Good.")
    await factory.create_log(author, rating=8)
    await factory.create_follow(author, followee)
    await factory.create_block(author, await factory.create_user())
    await factory.insert_row(Like, user_id=author.id, log_id=followee_log.id)
    await factory.insert_row(ListenLaterItem, user_id=author.id, episode_id=followee_log.episode_id)
    return author


@pytest.mark.parametrize("table", PUBLIC_TABLES)
async def test_public_row_is_readable_by_another_user(execute_as, author, viewer, table):
    statement = f"SELECT count(*) FROM {table} WHERE {OWNER_COLUMNS[table]} = :user_id"

    assert (await execute_as(viewer, statement, user_id=author.id)).scalar() == 1


@pytest.mark.parametrize("table", PRIVATE_TABLES)
async def test_private_row_is_readable_only_by_its_owner(execute_as, author, viewer, table):
    statement = f"SELECT count(*) FROM {table} WHERE {OWNER_COLUMNS[table]} = :user_id"

    assert (await execute_as(viewer, statement, user_id=author.id)).scalar() == 0
    assert (await execute_as(author, statement, user_id=author.id)).scalar() == 1


@pytest.mark.parametrize("table", sorted(OWNER_COLUMNS.keys() - {"profiles"}))
async def test_row_is_deletable_only_by_its_owner(execute_as, author, viewer, table):
    statement = f"DELETE FROM {table} WHERE {OWNER_COLUMNS[table]} = :user_id"

    assert (await execute_as(viewer, statement, user_id=author.id)).rowcount == 0
    assert (await execute_as(author, statement, user_id=author.id)).rowcount == 1


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE logs SET rating = 1 WHERE user_id = :user_id",
        "UPDATE profiles SET bio = 'Edited' WHERE id = :user_id",
    ],
)
async def test_row_is_updatable_only_by_its_owner(execute_as, author, viewer, statement):
    assert (await execute_as(viewer, statement, user_id=author.id)).rowcount == 0
    assert (await execute_as(author, statement, user_id=author.id)).rowcount == 1


@pytest.mark.parametrize("table", INSERT_STATEMENTS)
async def test_row_is_insertable_only_by_its_owner(execute_as, factory, viewer, table):
    await factory.create_log(await factory.create_user(), review="Good.")
    user = await factory.create_user()

    with pytest.raises(DBAPIError, match="row-level security"):
        await execute_as(viewer, INSERT_STATEMENTS[table], user_id=user.id)
    assert (await execute_as(user, INSERT_STATEMENTS[table], user_id=user.id)).rowcount == 1


async def test_profile_cannot_be_inserted_for_another_account(execute_as, factory, viewer):
    account = await factory.create_account()
    statement = "INSERT INTO profiles (id, handle, display_name) VALUES (:user_id, 'ada', 'Ada')"

    with pytest.raises(DBAPIError, match="row-level security"):
        await execute_as(viewer, statement, user_id=account.id)


async def test_log_cannot_be_reassigned_to_another_user(execute_as, author, viewer):
    with pytest.raises(DBAPIError, match="row-level security"):
        await execute_as(author, "UPDATE logs SET user_id = :user_id", user_id=viewer.id)


async def test_like_is_readable_by_the_author_of_the_review(execute_as, factory, viewer):
    log = await factory.create_log(viewer, review="Good.")
    await factory.insert_row(Like, user_id=(await factory.create_user()).id, log_id=log.id)

    assert (await execute_as(viewer, "SELECT count(*) FROM likes")).scalar() == 1


async def test_blocked_user_cannot_read_the_block(execute_as, factory, viewer):
    await factory.create_block(await factory.create_user(), viewer)

    assert (await execute_as(viewer, "SELECT count(*) FROM blocks")).scalar() == 0


@pytest.mark.parametrize(
    "statement",
    [
        "INSERT INTO accounts (google_subject) VALUES ('subject')",
        "UPDATE accounts SET suspended_at = NULL",
        "UPDATE device_sessions SET last_used_at = now()",
        "UPDATE profiles SET handle = 'renamed'",
        "DELETE FROM profiles",
        "DELETE FROM podcasts",
        "DELETE FROM episodes",
        "INSERT INTO episode_rating_buckets VALUES (1, 10, 1)",
        "UPDATE episode_rating_buckets SET rating_count = 0",
        "DELETE FROM episode_rating_buckets",
        "TRUNCATE logs CASCADE",
    ],
)
async def test_statement_outside_the_granted_privileges_is_denied(execute_as, viewer, statement):
    with pytest.raises(DBAPIError, match="permission denied"):
        await execute_as(viewer, statement)


async def test_user_does_not_carry_over_to_the_next_transaction(execute_as, database, author):
    await execute_as(author, "SELECT 1")

    async with database.begin_anonymous_transaction() as connection:
        assert (await connection.execute(text("DELETE FROM logs"))).rowcount == 0


async def test_reset_role_does_not_restore_the_role_of_the_url(database, author):
    async with database.begin_anonymous_transaction() as connection:
        await connection.execute(text("RESET ROLE"))

        assert await connection.scalar(text("SELECT count(*) FROM accounts")) == 0


async def test_security_definer_functions_are_not_executable_by_public(owner_connection):
    statement = text("""
        SELECT proname FROM pg_proc
        WHERE prosecdef AND pronamespace = 'public'::regnamespace
          AND prorettype <> 'trigger'::regtype AND has_function_privilege('public', oid, 'EXECUTE')
    """)

    assert (await owner_connection.scalars(statement)).all() == []
