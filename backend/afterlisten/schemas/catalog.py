from typing import Annotated, Generic

from pydantic import Field

from afterlisten.schemas.common import ItemT, Page

CatalogUnavailable = Annotated[
    bool, Field(description="Podcast Index failed or timed out, so this is the cached data.")
]
IsRefreshing = Annotated[
    bool, Field(description="A refresh is still running. Request again shortly for its result.")
]


class CatalogPage(Page[ItemT], Generic[ItemT]):
    catalog_unavailable: CatalogUnavailable = False
