import json
from collections.abc import Iterable

from fastapi import Request
from starlette.types import Message

from afterlisten.errors import InvalidInputError, PayloadTooLargeError

MAX_JSON_DEPTH = 16


def limit_body_size(request: Request, max_bytes: int, error_message: str) -> Request:
    """Check the declared size now, and the received size too, which a chunked body needs."""
    if int(request.headers.get("content-length", 0)) > max_bytes:
        raise PayloadTooLargeError(error_message)
    received_byte_count = 0

    async def receive_message() -> Message:
        nonlocal received_byte_count
        message = await request.receive()
        received_byte_count += len(message.get("body", b""))
        if received_byte_count > max_bytes:
            raise PayloadTooLargeError(error_message)
        return message

    return Request(request.scope, receive_message)


def get_children(value: object) -> Iterable[object]:
    if isinstance(value, dict):
        return value.values()
    return value if isinstance(value, list) else ()


def exceeds_json_depth(body: bytes) -> bool:
    try:
        values: list[object] = [json.loads(body)]
    except RecursionError:
        return True
    except ValueError:
        # The route reports a body that is not JSON.
        return False
    for _ in range(MAX_JSON_DEPTH):
        values = [child for value in values for child in get_children(value)]
    return bool(values)


async def read_limited_body(request: Request, max_bytes: int) -> bytes:
    error_message = f"body: must not exceed {max_bytes} bytes"
    body = await limit_body_size(request, max_bytes, error_message).body()
    if exceeds_json_depth(body):
        raise InvalidInputError(
            f"body: must not be nested deeper than {MAX_JSON_DEPTH} levels", field="body"
        )
    return body
