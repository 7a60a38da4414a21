from fastapi import APIRouter, Response
from fastapi.responses import StreamingResponse

from gridoodle.albums.access import get_member_album
from gridoodle.albums.models import Album
from gridoodle.auth.dependencies import CurrentUserId
from gridoodle.dependencies import AlbumId, Context, PhotoId, Session
from gridoodle.doodles.download import stream_doodles_json
from gridoodle.doodles.schemas import DoodlesResponse
from gridoodle.photos.access import get_accessible_photo

router = APIRouter(tags=["doodles"])


@router.get("/albums/{albumId}/doodles", response_model=DoodlesResponse)
async def get_album_doodles(album_id: AlbumId, user_id: CurrentUserId, session: Session, context: Context) -> Response:
    album = await get_member_album(session, album_id, user_id)
    content = stream_doodles_json(context.engine, album_id=album.id, photo_id=None, sequence=album.sequence)
    return StreamingResponse(content, media_type="application/json")


@router.get("/photos/{photoId}/doodles", response_model=DoodlesResponse)
async def get_photo_doodles(photo_id: PhotoId, user_id: CurrentUserId, session: Session, context: Context) -> Response:
    photo = await get_accessible_photo(session, photo_id, user_id)
    album = await session.get_one(Album, photo.album_id)
    content = stream_doodles_json(context.engine, album_id=album.id, photo_id=photo_id, sequence=album.sequence)
    return StreamingResponse(content, media_type="application/json")
