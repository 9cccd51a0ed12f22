"""The production app, with fake external services and support for the browser preview."""

import httpx
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from afterlisten.clients.transports import Transports
from afterlisten.main import create_app
from dev.bearer_subprotocol import BearerSubprotocolMiddleware
from dev.cover_urls import CoverUrlMiddleware
from dev.fake_google import FakeGoogle
from dev.fake_podcast_index import FakePodcastIndex
from dev.fictional_catalog import add_fictional_catalog
from dev.routes import router
from dev.settings import DevSettings


def create_catalog_transport(settings: DevSettings) -> httpx.AsyncBaseTransport:
    if not settings.uses_fake_catalog:
        return httpx.AsyncHTTPTransport()
    podcast_index = FakePodcastIndex(
        settings.podcast_index_api_key.get_secret_value(),
        settings.podcast_index_api_secret.get_secret_value(),
    )
    add_fictional_catalog(podcast_index)
    return podcast_index


def create_dev_app(settings: DevSettings, catalog_transport: httpx.AsyncBaseTransport) -> ASGIApp:
    app = create_app(
        settings, Transports(google=FakeGoogle(settings), podcast_index=catalog_transport)
    )
    app.include_router(router)
    # Wrapping the whole app gives a 500 response its CORS headers too.
    return CORSMiddleware(
        BearerSubprotocolMiddleware(CoverUrlMiddleware(app)),
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Retry-After"],
    )
