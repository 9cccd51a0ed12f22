from pydantic import SecretStr
from sqlalchemy import bindparam, exists, func, select

from afterlisten.db.database import Database, set_transaction_user
from afterlisten.db.functions import VIEWER_ID
from afterlisten.db.models.accounts import Profile
from afterlisten.errors import AccountSuspendedError
from afterlisten.schemas.auth import SignInResult
from afterlisten.services.sessions import create_session, encode_session_token

UPSERT_ACCOUNT = select(
    func.upsert_account(bindparam("subject")).table_valued("id", "suspended_at")
)
SELECT_HAS_PROFILE = select(exists().where(Profile.id == VIEWER_ID))


async def sign_in_account(
    database: Database, google_subject: str, session_secret: SecretStr
) -> SignInResult:
    """Start a session for a verified `google_subject`. The first sign-in creates the account."""
    async with database.begin_anonymous_transaction() as connection:
        # The upsert locks the account, so a concurrent suspension is either seen here or waits
        # for this transaction and then deletes the new session.
        account = (await connection.execute(UPSERT_ACCOUNT, {"subject": google_subject})).one()
        if account.suspended_at is not None:
            raise AccountSuspendedError("The account is suspended.")
        transaction = await set_transaction_user(connection, account.id)
        claims = await create_session(transaction)
        has_profile = (await transaction.execute(SELECT_HAS_PROFILE)).scalar_one()
    return SignInResult(
        session_token=encode_session_token(claims, session_secret),
        has_profile=has_profile,
        user_id=account.id,
    )
