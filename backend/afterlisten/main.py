from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from afterlisten.clients.transports import Transports
from afterlisten.db.database import Database
from afterlisten.routes import ROUTERS
from afterlisten.routes.error_handlers import ERROR_RESPONSES, add_error_handlers
from afterlisten.routes.limit_middleware import LimitMiddleware
from afterlisten.routes.rate_limits import RateLimiters
from afterlisten.server import prepare_worker
from afterlisten.settings import Settings


@asynccontextmanager
async def provide_database(app: FastAPI) -> AsyncIterator[None]:
    app.state.database = Database(app.state.settings.database_url)
    try:
        yield
    finally:
        await app.state.database.close()


def create_api() -> FastAPI:
    """Build the routes alone. The OpenAPI export uses this, because it has no settings."""
    app = FastAPI(
        title="Afterlisten",
        version="0.1.0",
        # A router that needs a resource of its own, such as an HTTP client, has its own lifespan.
        lifespan=provide_database,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        openapi_url=None,
    )
    add_error_handlers(app)
    app.add_middleware(LimitMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, transports: Transports) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.transports = transports
    app.state.rate_limiters = RateLimiters(settings)
    return app


def create_production_app() -> FastAPI:
    app = create_app(Settings(), Transports())
    prepare_worker(app)
    return app
