from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of settings that migrations and command-line tools need."""

    # Validation errors would otherwise print the values of the other secrets.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str


class Settings(DatabaseSettings):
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
