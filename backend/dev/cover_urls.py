from starlette.datastructures import MutableHeaders
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dev.fictional_catalog import COVER_BASE_URL


class CoverUrlMiddleware:
    """Points the fictional cover URLs in JSON responses at the address that the client used.

    A stored URL cannot name the dev server: the catalog stores only https URLs, and a phone and a
    browser reach the server at different addresses.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_json = False

        async def send_with_local_urls(message: Message) -> None:
            nonlocal is_json
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                is_json = headers.get("Content-Type") == "application/json"
                if is_json:
                    del headers["Content-Length"]
            elif message["type"] == "http.response.body" and is_json:
                local_url = f"{Request(scope).base_url}dev/covers"
                body = message.get("body", b"")
                message["body"] = body.replace(COVER_BASE_URL.encode(), local_url.encode())
            await send(message)

        await self._app(scope, receive, send_with_local_urls)
