from pydantic import Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    # Validation errors would otherwise print the values of the other secrets.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    """The subset of settings that migrations and command-line tools need."""

    database_url: str


class ServerSettings(EnvironmentSettings):
    """The subset of settings that uvicorn needs."""

    server_host: str = "127.0.0.1"
    server_port: int = Field(default=8000, ge=0, le=65535)
    worker_count: PositiveInt = 2
    # Comma-separated addresses or networks whose X-Forwarded-For header names the client.
    trusted_proxies: str = "127.0.0.1,::1"
    shutdown_timeout_seconds: PositiveInt = 9


class Settings(DatabaseSettings, ServerSettings):
    """Read from environment variables. A missing value fails at start-up."""

    session_secret: SecretStr = Field(min_length=32)
    public_url: str
    contact_email: str
    google_ios_client_id: str
    google_web_client_id: str
    google_web_client_secret: SecretStr
    podcast_index_api_key: SecretStr
    podcast_index_api_secret: SecretStr
    podcast_index_base_url: str = "https://api.podcastindex.org/api/1.0"

    # The largest valid body, which confirms an import of 5,000 podcasts, has 195 kB.
    max_body_bytes: PositiveInt = 256 * 1024
    # Each worker counts separately. A client may use a whole minute's allowance at once.
    user_requests_per_minute: PositiveInt = 1200
    address_requests_per_minute: PositiveInt = 300
    catalog_searches_per_minute: PositiveInt = 120
