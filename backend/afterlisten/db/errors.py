import asyncpg
from sqlalchemy.exc import SQLAlchemyError

# What a database call can raise during an outage. OSError includes TimeoutError.
DATABASE_ERRORS = (
    OSError,
    SQLAlchemyError,
    asyncpg.PostgresError,
    asyncpg.InterfaceError,
    asyncpg.InternalClientError,
)


def summarize_connection_error(error: Exception) -> str:
    """Return one line for the operator about a failed connection attempt."""
    # A parser's message can quote a part of the URL's password.
    if isinstance(error, ValueError):
        return "the URL is malformed"
    return str(error).partition("\n")[0] or type(error).__name__
