"""The production entry. It has no default for any secret, and no way to sign in other than Google."""

from typing import Annotated

import boto3
import httpx
from fastapi import FastAPI
from fastapi_mail import ConnectionConfig
from pydantic import Field, FilePath, SecretStr, field_validator

from gridoodle.auth.google import GoogleOAuthClient, create_certificate_transport
from gridoodle.backends import Backends
from gridoodle.billing.verifier import RefusingPurchaseVerifier
from gridoodle.clock import SystemClock
from gridoodle.main import create_app
from gridoodle.notifications.expo import ExpoPushSender
from gridoodle.notifications.smtp import SmtpMailSender
from gridoodle.settings import Settings
from gridoodle.storage.s3 import S3Storage
from gridoodle.vision.mediapipe import MediaPipeDetector

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTER_COUNT = 10


class ProductionSettings(Settings):
    public_url: Annotated[str, Field(pattern=r"^https://[^/]+$")]
    google_client_id: Annotated[str, Field(pattern=r"^\d+-\w+\.apps\.googleusercontent\.com$")]
    google_client_secret: Annotated[SecretStr, Field(min_length=1)]
    # Read by boto3, which would otherwise sign for us-east-1 whatever the bucket's region.
    aws_default_region: str
    s3_bucket: Annotated[str, Field(min_length=3)]
    s3_endpoint_url: str | None = None
    s3_public_endpoint_url: str | None = None
    expo_access_token: SecretStr | None = None
    segmentation_model_path: FilePath
    face_model_path: FilePath

    @field_validator("jwt_secret")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTER_COUNT:
            raise ValueError(f"must be at least {MIN_SECRET_LENGTH} random characters: use `openssl rand -hex 32`")
        return secret


def create_production_app() -> FastAPI:
    settings = ProductionSettings()
    expo_access_token = settings.expo_access_token.get_secret_value() if settings.expo_access_token else None
    backends = Backends(
        clock=SystemClock(),
        storage=S3Storage(
            boto3.Session(region_name=settings.aws_default_region),
            settings.s3_bucket,
            endpoint_url=settings.s3_endpoint_url,
            public_endpoint_url=settings.s3_public_endpoint_url,
        ),
        google=GoogleOAuthClient(
            client_id=settings.google_client_id,
            client_secret=settings.google_client_secret.get_secret_value(),
            certificate_transport=create_certificate_transport(),
        ),
        push_sender=ExpoPushSender(httpx.AsyncClient(), expo_access_token),
        mail_sender=SmtpMailSender(ConnectionConfig()),
        purchase_verifier=RefusingPurchaseVerifier(),
        detector=MediaPipeDetector(settings.segmentation_model_path, settings.face_model_path),
    )
    return create_app(settings, backends, should_schedule_jobs=True)
