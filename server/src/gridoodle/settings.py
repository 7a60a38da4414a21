from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    """Settings that every entry point needs. Each field is read from the environment variable of the same name."""

    database_url: str
    public_url: str
    jwt_secret: SecretStr
    google_client_id: str
    segmentation_model_path: Path | None = None
    face_model_path: Path | None = None
