import asyncpg
from sqlalchemy.exc import DBAPIError, SQLAlchemyError

from afterlisten.errors import DatabaseUnavailableError

# What a database call can raise during an outage. OSError includes TimeoutError.
DATABASE_ERRORS = (
    DatabaseUnavailableError,
    OSError,
    SQLAlchemyError,
    asyncpg.PostgresError,
    asyncpg.InterfaceError,
    asyncpg.InternalClientError,
)

# Connection exception, deadlock, insufficient resources, and shutdown or cancellation.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")


def get_driver_error(error: BaseException) -> BaseException:
    return error.driver_exception if isinstance(error, DBAPIError) else error


def is_transient_error(error: Exception) -> bool:
    """Return whether a statement that failed with `error` can succeed when it is sent again."""
    if isinstance(error, DBAPIError) and error.connection_invalidated:
        return True
    driver_error = get_driver_error(error)
    if isinstance(driver_error, asyncpg.PostgresError):
        return str(driver_error.sqlstate).startswith(TRANSIENT_SQLSTATE_CLASSES)
    # asyncpg raises InternalClientError between a shutdown message and the end of the connection.
    return isinstance(driver_error, OSError | asyncpg.InternalClientError)


def summarize_connection_error(error: Exception) -> str:
    """Return one line for the operator about a failed connection attempt."""
    # A parser's message can quote a part of the URL's password.
    if isinstance(error, ValueError):
        return "the URL is malformed"
    return str(error).partition("\n")[0] or type(error).__name__
