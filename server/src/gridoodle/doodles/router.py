from fastapi import APIRouter, Response

from gridoodle.albums.access import get_member_album
from gridoodle.auth.dependencies import CurrentUserId
from gridoodle.dependencies import AlbumId, PhotoId, Session
from gridoodle.doodles.schemas import DoodlesResponse
from gridoodle.doodles.service import load_doodles_json
from gridoodle.photos.access import get_accessible_photo

router = APIRouter(tags=["doodles"])


@router.get("/albums/{albumId}/doodles", response_model=DoodlesResponse)
async def get_album_doodles(album_id: AlbumId, user_id: CurrentUserId, session: Session) -> Response:
    await get_member_album(session, album_id, user_id)
    return Response(await load_doodles_json(session, album_id=album_id), media_type="application/json")


@router.get("/photos/{photoId}/doodles", response_model=DoodlesResponse)
async def get_photo_doodles(photo_id: PhotoId, user_id: CurrentUserId, session: Session) -> Response:
    photo = await get_accessible_photo(session, photo_id, user_id)
    content = await load_doodles_json(session, album_id=photo.album_id, photo_id=photo_id)
    return Response(content, media_type="application/json")
