import pytest

from dev.settings import FAKE_PODCAST_INDEX_API_KEY, DevSettings


@pytest.fixture
def dev_settings(database_url, owner_connection):
    return DevSettings(database_url=database_url, podcast_index_api_key=FAKE_PODCAST_INDEX_API_KEY)
