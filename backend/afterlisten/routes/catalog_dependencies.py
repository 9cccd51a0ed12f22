from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends, FastAPI
from fastapi.requests import HTTPConnection

from afterlisten.clients.podcast_index import PodcastIndexClient
from afterlisten.services.catalog import Catalog


@asynccontextmanager
async def provide_catalog(app: FastAPI) -> AsyncIterator[None]:
    client = PodcastIndexClient(app.state.settings, app.state.transports.podcast_index)
    app.state.catalog = Catalog(app.state.database, client)
    try:
        yield
    finally:
        await app.state.catalog.close()


async def get_catalog(connection: HTTPConnection) -> Catalog:
    catalog: Catalog = connection.app.state.catalog
    return catalog


# Its methods wait on the network, so combine it with ViewerIdDep, never with TransactionDep.
CatalogDep = Annotated[Catalog, Depends(get_catalog)]
