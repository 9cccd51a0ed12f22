"""Refuses a request that exceeds a limit before it takes a database connection."""

from fastapi import Request
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from afterlisten.errors import ApiError
from afterlisten.routes.body_limits import read_limited_body
from afterlisten.routes.error_handlers import handle_api_error
from afterlisten.routes.rate_limits import limit_request_rate

# No route reads the body of another method.
BODY_METHODS = {"POST", "PUT", "PATCH"}
# This route streams its body to disk under a higher limit of its own.
UPLOAD_PATH = "/imports"


def replay_body(body: bytes, receive: Receive) -> Receive:
    pending_messages: list[Message] = [{"type": "http.request", "body": body}]

    async def receive_message() -> Message:
        return pending_messages.pop() if pending_messages else await receive()

    return receive_message


class LimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request = Request(scope, receive)
        try:
            limit_request_rate(request)
            if request.method in BODY_METHODS and scope["path"] != UPLOAD_PATH:
                max_bytes = request.app.state.settings.max_body_bytes
                body = await read_limited_body(request, max_bytes)
                receive = replay_body(body, receive)
        except ClientDisconnect:
            return
        except ApiError as error:
            response = await handle_api_error(request, error)
            await response(scope, receive, send)
        else:
            await self._app(scope, receive, send)
