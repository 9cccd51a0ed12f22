import httpx
import pytest

from afterlisten.clients.transports import Transports
from afterlisten.db.database import create_owner_engine
from afterlisten.db.models import Base
from afterlisten.main import create_api, create_app
from afterlisten.settings import Settings
from dev import databases
from tests.factory import Factory

pytest_plugins = ["tests.fixtures.google", "tests.fixtures.imports", "tests.fixtures.podcast_index"]

CATALOG_TABLE_NAMES = ["episode_rating_buckets", "episodes", "podcasts"]


@pytest.fixture(scope="session")
async def database_url():
    async with databases.provide_temporary_database("afterlisten_test") as url:
        yield url


@pytest.fixture(scope="session")
async def session_owner_connection(database_url):
    engine = create_owner_engine(database_url).execution_options(isolation_level="AUTOCOMMIT")
    await databases.run_database_command(
        database_url, "ALTER DATABASE {name} SET synchronous_commit = off"
    )
    async with engine.connect() as connection:
        yield connection


@pytest.fixture
async def owner_connection(session_owner_connection):
    """An autocommit connection to an empty database. It bypasses row-level security."""
    for table in reversed(Base.metadata.sorted_tables):
        # Deleting logs updates episode_rating_buckets, so catalog rows are deleted last.
        if table.name not in CATALOG_TABLE_NAMES:
            await session_owner_connection.execute(table.delete())
    for table_name in CATALOG_TABLE_NAMES:
        await session_owner_connection.execute(Base.metadata.tables[table_name].delete())
    return session_owner_connection


@pytest.fixture(scope="session")
def settings(database_url):
    return Settings(
        database_url=database_url,
        session_secret="test-session-secret-of-32-characters",
        public_url="https://api.afterlisten.test",
        contact_email="operator@afterlisten.test",
        google_ios_client_id="test-ios-client-id",
        google_web_client_id="test-web-client-id",
        google_web_client_secret="test-web-client-secret",
        podcast_index_api_key="test-api-key",
        podcast_index_api_secret="test-api-secret",
        podcast_index_base_url="https://podcast-index.test/api/1.0",
    )


@pytest.fixture(scope="session")
def session_api():
    """Shared by all tests, because FastAPI takes longer to build the routes than a test runs."""
    return create_api()


@pytest.fixture
async def app(session_api, settings, owner_connection, google_transport, podcast_index_transport):
    """The API with new state: its own pool, caches, rate limits and fakes."""
    transports = Transports(google=google_transport, podcast_index=podcast_index_transport)
    session_api.state = create_app(settings, transports).state
    async with session_api.router.lifespan_context(session_api):
        yield session_api


@pytest.fixture
def database(app):
    return app.state.database


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://test") as client:
        yield client


@pytest.fixture
def factory(owner_connection, settings):
    return Factory(owner_connection, settings)


@pytest.fixture
async def viewer(factory):
    return await factory.create_user(handle="viewer")
