import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from afterlisten.db.models import Base

COMPARISON_OPTIONS = {
    "compare_server_default": True,
    "autogenerate_plugins": ["alembic.autogenerate.*", "alembic.ext.checkconstraint_byname"],
}


def list_schema_differences(connection):
    return compare_metadata(
        MigrationContext.configure(connection, opts=COMPARISON_OPTIONS), Base.metadata
    )


# Alembic compares a generated column's expression as text, which PostgreSQL rewrites.
@pytest.mark.filterwarnings("ignore:Computed default on")
async def test_migrations_build_the_schema_that_the_models_declare(owner_connection):
    assert await owner_connection.run_sync(list_schema_differences) == []
