from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from afterlisten.db.models import Base


def list_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), Base.metadata)


async def test_migrations_build_the_schema_that_the_models_declare(owner_connection):
    assert await owner_connection.run_sync(list_schema_differences) == []
