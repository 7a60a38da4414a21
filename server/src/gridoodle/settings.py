import sys
from collections.abc import Iterator
from contextlib import contextmanager

from pydantic import SecretStr, ValidationError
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


@contextmanager
def exit_on_invalid_settings() -> Iterator[None]:
    """Name each missing or invalid variable, but never its value, which may be a secret."""
    try:
        yield
    except ValidationError as error:
        sys.exit("\n".join(f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()))
