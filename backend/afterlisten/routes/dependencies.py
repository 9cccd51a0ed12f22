"""Annotated dependencies. All are `async def`, because FastAPI runs a `def` in a thread."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from afterlisten.db.database import Database, UserTransaction
from afterlisten.errors import UnauthenticatedError
from afterlisten.services.sessions import (
    SessionClaims,
    begin_session_transaction,
    decode_session_token,
)
from afterlisten.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


SettingsDep = Annotated[Settings, Depends(get_settings)]
DatabaseDep = Annotated[Database, Depends(get_database)]
BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_session_claims(bearer: BearerDep, settings: SettingsDep) -> SessionClaims:
    if bearer is None:
        raise UnauthenticatedError("The Authorization header must hold a Bearer token.")
    return decode_session_token(bearer.credentials, settings.session_secret)


# Checks the token's signature only. The dependencies below also check that the session exists.
SessionClaimsDep = Annotated[SessionClaims, Depends(get_session_claims)]


async def begin_transaction(
    database: DatabaseDep, claims: SessionClaimsDep
) -> AsyncIterator[UserTransaction]:
    async with begin_session_transaction(database, claims) as transaction:
        yield transaction


async def begin_account_transaction(
    database: DatabaseDep, claims: SessionClaimsDep
) -> AsyncIterator[UserTransaction]:
    async with begin_session_transaction(database, claims, require_profile=False) as transaction:
        yield transaction


async def get_viewer_id(database: DatabaseDep, claims: SessionClaimsDep) -> UUID:
    async with begin_session_transaction(database, claims) as transaction:
        return transaction.user_id


# One transaction per request. scope="function" commits before the response is sent.
TransactionDep = Annotated[UserTransaction, Depends(begin_transaction, scope="function")]
# The same, for routes that an account may call before it has a profile.
AccountTransactionDep = Annotated[
    UserTransaction, Depends(begin_account_transaction, scope="function")
]
# For routes that wait on the network. It holds no connection, so they open short transactions.
ViewerIdDep = Annotated[UUID, Depends(get_viewer_id)]
