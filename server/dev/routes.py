"""Routes for the test-login picker and for the preview's fake camera and photo library."""

from collections.abc import Sequence

from fastapi import APIRouter, Response
from sqlalchemy import select

from dev.google import FakeGoogle
from dev.samples.catalog import Sample
from dev.seed.plan import LOGINS
from gridoodle.auth.schemas import IdTokenResponse
from gridoodle.dependencies import Context, Now, Session
from gridoodle.schemas import ApiModel
from gridoodle.storage.base import ObjectNotFoundError
from gridoodle.text import OpaqueString
from gridoodle.users.models import User
from gridoodle.users.schemas import Tier, get_tier


class IdTokenRequest(ApiModel):
    subject: OpaqueString
    name: OpaqueString


class Login(IdTokenRequest):
    tier: Tier


def create_dev_router(google: FakeGoogle, samples: Sequence[Sample]) -> APIRouter:
    router = APIRouter(prefix="/dev")
    samples_by_name = {sample.name: sample for sample in samples}

    @router.post("/id-token")
    async def create_id_token(body: IdTokenRequest) -> IdTokenResponse:
        return IdTokenResponse(id_token=google.create_id_token(body.subject, body.name))

    @router.get("/logins")
    async def list_logins(session: Session, now: Now) -> list[Login]:
        users = await session.scalars(select(User).where(User.google_subject.in_(LOGINS)))
        tiers = {user.google_subject: get_tier(user, now) for user in users}
        return [
            Login(subject=subject, name=name, tier=tiers.get(subject, Tier.FREE)) for subject, name in LOGINS.items()
        ]

    @router.get("/photos")
    async def list_sample_photos(context: Context) -> list[str]:
        return [f"{context.settings.public_url}/dev/photos/{name}.jpg" for name in samples_by_name]

    @router.get("/photos/{name}.jpg")
    def get_sample_photo(name: str) -> Response:
        if name not in samples_by_name:
            raise ObjectNotFoundError(f"No sample photo has name={name!r}")
        return Response(samples_by_name[name].images.preview.content, media_type="image/jpeg")

    return router
