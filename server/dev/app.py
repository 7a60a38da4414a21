from collections.abc import Sequence

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.clock import AdjustableClock
from dev.disk_storage import DiskStorage
from dev.google import CLIENT_ID, FakeGoogle
from dev.job_routes import create_job_router
from dev.purchases import FakePurchaseVerifier
from dev.routes import create_dev_router
from dev.samples.catalog import Sample
from dev.senders import RecordingMailSender, RecordingPushSender
from dev.settings import DevSettings
from gridoodle.backends import Backends
from gridoodle.main import create_app
from gridoodle.settings import Settings
from gridoodle.vision.mediapipe import MediaPipeDetector

# Constant, so that sessions survive a restart. The production entry refuses it.
DEV_SECRET = "dev-" * 10


def create_dev_app(dev_settings: DevSettings, public_url: str, samples: Sequence[Sample]) -> FastAPI:
    settings = Settings(
        database_url=dev_settings.database_url,
        public_url=public_url,
        jwt_secret=SecretStr(DEV_SECRET),
        google_client_id=CLIENT_ID,
    )
    clock, google = AdjustableClock(), FakeGoogle()
    push_sender, mail_sender = RecordingPushSender(), RecordingMailSender()
    storage = DiskStorage(dev_settings.get_object_directory(), public_url, DEV_SECRET, clock)
    backends = Backends(
        clock=clock,
        storage=storage,
        google=google.create_client(),
        push_sender=push_sender,
        mail_sender=mail_sender,
        purchase_verifier=FakePurchaseVerifier(clock),
        detector=MediaPipeDetector(dev_settings.segmentation_model_path, dev_settings.face_model_path),
    )
    app = create_app(settings, backends, should_schedule_jobs=True)
    app.include_router(storage.create_router())
    app.include_router(create_dev_router(google, samples))
    app.include_router(create_job_router(clock, push_sender, mail_sender))
    # The browser preview runs on another origin.
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
    return app
