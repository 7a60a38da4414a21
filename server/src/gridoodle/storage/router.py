from fastapi import APIRouter

from gridoodle.auth.dependencies import CurrentUser
from gridoodle.cooperative import iterate_cooperatively
from gridoodle.dependencies import Session, Storage
from gridoodle.storage.schemas import SignUrlsRequest, StoredImage
from gridoodle.storage.service import filter_readable_keys

router = APIRouter(tags=["media"])


@router.post("/media/urls")
async def sign_media_urls(
    body: SignUrlsRequest, user: CurrentUser, session: Session, storage: Storage
) -> list[StoredImage]:
    """Sign new URLs. Keys that do not exist, or that the caller may not read, are left out."""
    keys = await filter_readable_keys(session, user.id, body.keys)
    return [StoredImage.from_key(storage, key) async for key in iterate_cooperatively(keys)]
