from fastapi import APIRouter

from afterlisten.routes.catalog_dependencies import provide_catalog

router = APIRouter(tags=["catalog"], lifespan=provide_catalog)
