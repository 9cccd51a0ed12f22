from starlette.types import ASGIApp, Message, Receive, Scope, Send


class BearerSubprotocolMiddleware:
    """Translates the WebSocket subprotocols ["bearer", token] into an Authorization header.

    A phone sends the header itself. A browser cannot set headers on a WebSocket.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_subprotocol(message: Message) -> None:
            # A browser fails the handshake unless the server selects an offered subprotocol.
            if message["type"] == "websocket.accept":
                message = {**message, "subprotocol": "bearer"}
            await send(message)

        match scope.get("subprotocols"):
            case ["bearer", token]:
                headers = [(b"authorization", f"Bearer {token}".encode()), *scope["headers"]]
                await self._app({**scope, "headers": headers}, receive, send_with_subprotocol)
            case _:
                await self._app(scope, receive, send)
