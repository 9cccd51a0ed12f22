"""Log output that holds no tokens, keys or users' text."""

import logging
import traceback
from collections.abc import Iterator
from types import TracebackType

import asyncpg

ExceptionInfo = tuple[type[BaseException] | None, BaseException | None, TracebackType | None]

# The fields of a PostgreSQL error that name schema objects. Its message and detail quote values.
POSTGRES_ERROR_FIELDS = ["sqlstate", "table_name", "column_name", "constraint_name"]


def describe_error(error: BaseException) -> str:
    """Return the type of `error` without its message, which can quote any input."""
    parts = [f"{type(error).__module__}.{type(error).__qualname__}"]
    if isinstance(error, asyncpg.PostgresError):
        values = {name: getattr(error, name) for name in POSTGRES_ERROR_FIELDS}
        parts += [f"{name}={value}" for name, value in values.items() if value is not None]
    return " ".join(parts)


def iterate_causes(error: BaseException | None) -> Iterator[BaseException]:
    """Yield `error` and the exceptions that led to it, newest first."""
    seen_ids = set()
    while error is not None and id(error) not in seen_ids:
        seen_ids.add(id(error))
        yield error
        error = error.__cause__ or error.__context__


class RedactingFormatter(logging.Formatter):
    # logging.Formatter defines this method's name.
    def formatException(self, exc_info: ExceptionInfo) -> str:  # noqa: N802
        return "\nCaused by ".join(
            f"{describe_error(error)}\n{''.join(traceback.format_tb(error.__traceback__))}".rstrip()
            for error in iterate_causes(exc_info[1])
        )


def exclude_handshake_record(record: logging.LogRecord) -> bool:
    """Uvicorn logs each WebSocket's address and URL even when its access log is off."""
    return '"WebSocket %s"' not in str(record.msg) and record.msg != "connection open"


LOGGING_CONFIG: dict[str, object] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "()": RedactingFormatter,
            "fmt": "%(asctime)s %(levelname)s [%(process)d] %(message)s",
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    # At INFO, httpx logs each catalog URL, which holds a user's search terms.
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"uvicorn.error": {"level": "INFO", "filters": [exclude_handshake_record]}},
}
