from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """Each field is read from the environment variable of the same name."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """The settings that every entry point of the API needs."""

    public_url: str
    jwt_secret: SecretStr
    google_client_id: str
    # The association files and store buttons list a platform only when its values are set.
    apple_app_id: str | None = None
    android_package_name: str | None = None
    android_certificate_fingerprints: list[str] = []
    app_store_url: str | None = None
    play_store_url: str | None = None
    support_email: str | None = None
