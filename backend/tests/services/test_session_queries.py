from sqlalchemy import select

from afterlisten.db.database import NO_USER_ID
from afterlisten.db.functions import VIEWER_ID
from afterlisten.db.models.accounts import Account
from afterlisten.services.session_queries import SessionQuery, SessionReader
from afterlisten.services.sessions import SessionClaims

SELECT_ACCOUNT_IDS = SessionQuery(select(Account.id))


async def fetch_account_ids(database, user):
    reader = SessionReader(database, SessionClaims(user.id, user.session_id))
    return await reader.fetch_rows(SELECT_ACCOUNT_IDS)


async def test_row_level_security_applies_to_each_session_in_turn(database, factory, viewer):
    other_user = await factory.create_user()

    assert await fetch_account_ids(database, viewer) == [(viewer.id,)]
    assert await fetch_account_ids(database, other_user) == [(other_user.id,)]


async def test_connection_keeps_no_user_after_a_query(database, viewer):
    await fetch_account_ids(database, viewer)

    assert (await database.execute_with_generic_plan(select(VIEWER_ID))).scalar() == NO_USER_ID
