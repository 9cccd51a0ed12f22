from fastapi import APIRouter

from afterlisten.errors import DatabaseUnavailableError
from afterlisten.routes.dependencies import DatabaseDep
from afterlisten.schemas.health import Health
from afterlisten.services.health import is_database_available

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(database: DatabaseDep) -> Health:
    """200 when the database answers, and 503 otherwise."""
    if not await is_database_available(database):
        raise DatabaseUnavailableError
    return Health()
