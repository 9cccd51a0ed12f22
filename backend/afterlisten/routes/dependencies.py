"""Annotated dependencies. All are `async def`, because FastAPI runs a `def` in a thread."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.exceptions import RequestValidationError
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from fastapi.security.utils import get_authorization_scheme_param

from afterlisten.db.database import Database, UserTransaction
from afterlisten.errors import InvalidInputError, UnauthenticatedError
from afterlisten.services.session_queries import SessionReader
from afterlisten.services.sessions import (
    SessionClaims,
    begin_session_transaction,
    decode_session_token,
    require_session,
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
# Declares the security scheme in the OpenAPI document.
BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def read_session_claims(connection: HTTPConnection) -> SessionClaims:
    scheme, token = get_authorization_scheme_param(connection.headers.get("Authorization"))
    if scheme.lower() != "bearer":
        raise UnauthenticatedError("The Authorization header must hold a Bearer token.")
    return decode_session_token(token, connection.app.state.settings.session_secret)


async def get_session_claims(connection: HTTPConnection, _bearer: BearerDep) -> SessionClaims:
    return read_session_claims(connection)


# Checks the token's signature only. The dependencies below also check that the session exists.
SessionClaimsDep = Annotated[SessionClaims, Depends(get_session_claims)]


def build_transaction_dependency(*, require_profile: bool = True) -> object:
    # FastAPI resolves each nested dependency on every request, so this one has as few as possible.
    async def begin_transaction(
        connection: HTTPConnection, _bearer: BearerDep
    ) -> AsyncIterator[UserTransaction]:
        async with begin_session_transaction(
            await get_database(connection),
            read_session_claims(connection),
            require_profile=require_profile,
        ) as transaction:
            yield transaction

    # scope="function" commits before the response is sent.
    return Depends(begin_transaction, scope="function")


async def provide_session_reader(
    connection: HTTPConnection, _bearer: BearerDep
) -> AsyncIterator[SessionReader]:
    database, claims = await get_database(connection), read_session_claims(connection)
    try:
        yield SessionReader(database, claims)
    except (RequestValidationError, InvalidInputError):
        # No query has run, and on every route an ended session takes precedence over a 422.
        await require_session(database, claims)
        raise


async def get_viewer_id(database: DatabaseDep, claims: SessionClaimsDep) -> UUID:
    async with begin_session_transaction(database, claims) as transaction:
        return transaction.user_id


# One transaction per request.
TransactionDep = Annotated[UserTransaction, build_transaction_dependency()]
# The same, for routes that an account may call before it has a profile.
AccountTransactionDep = Annotated[
    UserTransaction, build_transaction_dependency(require_profile=False)
]
# For routes that run one SessionQuery, which checks the session itself.
SessionReaderDep = Annotated[SessionReader, Depends(provide_session_reader, scope="function")]
# For routes that wait on the network. It holds no connection, so they open short transactions.
ViewerIdDep = Annotated[UUID, Depends(get_viewer_id)]
