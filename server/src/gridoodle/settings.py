from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    """Settings that every entry point needs. Each field is read from the environment variable of the same name."""

    database_url: str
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
    segmentation_model_path: Path | None = None
    face_model_path: Path | None = None
