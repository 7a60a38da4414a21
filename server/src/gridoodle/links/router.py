from fastapi import APIRouter

from gridoodle.auth.dependencies import CurrentUser
from gridoodle.dependencies import Context, Now, PhotoId, Session
from gridoodle.links import responses, service
from gridoodle.links.schemas import AcceptLinkRequest, DoodleLinkResponse, SharedPhoto
from gridoodle.links.tokens import create_link_url

router = APIRouter(tags=["links"])


@router.post("/photos/{photoId}/link")
async def create_doodle_link(
    photo_id: PhotoId, user: CurrentUser, session: Session, context: Context, now: Now
) -> DoodleLinkResponse:
    link = await service.get_or_create_link(session, user, photo_id, now)
    return DoodleLinkResponse(token=link.token, url=create_link_url(context.settings.public_url, link.token))


@router.delete("/photos/{photoId}/link", status_code=204)
async def revoke_doodle_link(photo_id: PhotoId, user: CurrentUser, session: Session) -> None:
    await service.revoke_links(session, user, photo_id)


@router.post("/links/accept")
async def accept_link(body: AcceptLinkRequest, user: CurrentUser, session: Session, context: Context) -> SharedPhoto:
    return await service.accept_link(session, context, user, body.token)


@router.get("/shared-photos")
async def list_shared_photos(user: CurrentUser, session: Session, context: Context) -> list[SharedPhoto]:
    return await responses.list_shared_photos(session, context, user)


@router.delete("/shared-photos/{photoId}", status_code=204)
async def remove_shared_photo(photo_id: PhotoId, user: CurrentUser, session: Session) -> None:
    await service.leave_shared_photo(session, user, photo_id)
