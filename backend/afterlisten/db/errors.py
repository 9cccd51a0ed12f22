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
