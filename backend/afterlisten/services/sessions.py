"""Session tokens. A token is a JWT that names a row of `device_sessions`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import Uuid, bindparam, delete, func, insert, select

from afterlisten.db.database import Database, UserTransaction
from afterlisten.db.models.accounts import DeviceSession
from afterlisten.errors import ProfileRequiredError, UnauthenticatedError
from afterlisten.services.notifications import SignOutNotification, publish_notification

JWT_ALGORITHM = "HS256"
MAX_CACHED_TOKEN_COUNT = 10_000

# For a session that has not ended, this also sets the transaction's user.
SESSION_STATUS = func.authenticate_session(bindparam("session_id", type_=Uuid()))
AUTHENTICATE_SESSION = select(SESSION_STATUS)


@dataclass(frozen=True)
class SessionClaims:
    user_id: UUID
    session_id: UUID


def encode_session_token(claims: SessionClaims, secret: SecretStr) -> str:
    payload = {"sub": str(claims.user_id), "sid": str(claims.session_id)}
    return jwt.encode(payload, secret.get_secret_value(), JWT_ALGORITHM)


# A token has no expiry of its own. Every request checks its session in the database.
@lru_cache(MAX_CACHED_TOKEN_COUNT)
def decode_session_token(token: str, secret: SecretStr) -> SessionClaims:
    try:
        payload = jwt.decode(
            token, secret.get_secret_value(), [JWT_ALGORITHM], options={"require": ["sub", "sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("The session token is invalid.") from error
    return SessionClaims(user_id=UUID(payload["sub"]), session_id=UUID(payload["sid"]))


async def create_session(transaction: UserTransaction) -> SessionClaims:
    result = await transaction.execute(
        insert(DeviceSession).values(user_id=transaction.user_id).returning(DeviceSession.id)
    )
    return SessionClaims(user_id=transaction.user_id, session_id=result.scalar_one())


async def delete_session(transaction: UserTransaction, session_id: UUID) -> None:
    await transaction.execute(delete(DeviceSession).where(DeviceSession.id == session_id))
    await publish_notification(
        transaction.connection,
        SignOutNotification(user_id=transaction.user_id, session_id=session_id),
    )


def check_session_status(status: str, *, require_profile: bool = True) -> None:
    if status == "invalid":
        raise UnauthenticatedError("The session has expired or was signed out.")
    if status == "no_profile" and require_profile:
        raise ProfileRequiredError("The account has no profile. Call POST /profiles first.")


@asynccontextmanager
async def begin_session_transaction(
    database: Database, claims: SessionClaims, *, require_profile: bool = True
) -> AsyncIterator[UserTransaction]:
    """Begin a transaction as the session's user, or raise if the session has ended."""
    async with database.begin_anonymous_transaction() as connection:
        result = await connection.execute(AUTHENTICATE_SESSION, {"session_id": claims.session_id})
        check_session_status(result.scalar_one(), require_profile=require_profile)
        yield UserTransaction(connection, claims.user_id)


async def require_session(database: Database, claims: SessionClaims) -> None:
    """Raise if the session has ended. No connection is held afterwards."""
    async with begin_session_transaction(database, claims, require_profile=False):
        pass
