from pydantic import SecretStr

from afterlisten.settings import Settings
from dev.databases import DEFAULT_DATABASE_URL

FAKE_PODCAST_INDEX_API_KEY = SecretStr("dev-api-key")
# Google's subjects are numeric, so a test account can never be a real account.
DEV_SUBJECT_PREFIX = "dev:"
# End-to-end tests and benchmarks send requests much faster than a person does.
RATE_LIMIT_PER_MINUTE = 1_000_000


class DevSettings(Settings):
    """Settings with a default for every value. Environment variables still take precedence."""

    database_url: str = DEFAULT_DATABASE_URL
    session_secret: SecretStr = SecretStr("dev-session-secret-of-32-characters")
    public_url: str = "http://localhost:8000"
    contact_email: str = "operator@afterlisten.test"
    google_ios_client_id: str = "dev-ios-client-id"
    google_web_client_id: str = "dev-web-client-id"
    google_web_client_secret: SecretStr = SecretStr("dev-web-client-secret")
    podcast_index_api_key: SecretStr = FAKE_PODCAST_INDEX_API_KEY
    podcast_index_api_secret: SecretStr = SecretStr("dev-api-secret")
    shutdown_timeout_seconds: int = 2
    user_requests_per_minute: int = RATE_LIMIT_PER_MINUTE
    address_requests_per_minute: int = RATE_LIMIT_PER_MINUTE
    catalog_searches_per_minute: int = RATE_LIMIT_PER_MINUTE

    @property
    def uses_fake_catalog(self) -> bool:
        return self.podcast_index_api_key == FAKE_PODCAST_INDEX_API_KEY
