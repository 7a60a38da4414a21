from typing import Annotated

from fastapi import APIRouter, File

from gridoodle.albums.responses import build_album_response
from gridoodle.albums.schemas import AlbumResponse
from gridoodle.auth.dependencies import CurrentUser, CurrentUserId
from gridoodle.dependencies import AlbumId, Context, Now, PhotoId, Session, Storage
from gridoodle.photos import service, uploads
from gridoodle.photos.schemas import AddPhotoForm, OriginalForm, PhotoResponse, SwapPhotosRequest, UpdatePhotoRequest
from gridoodle.photos.upload_schemas import UploadResponse

router = APIRouter(tags=["photos"])


@router.post("/photos", status_code=201)
async def add_photo(form: Annotated[AddPhotoForm, File()], user_id: CurrentUserId, context: Context) -> UploadResponse:
    return await uploads.add_photo(context, user_id, form)


@router.put("/photos/{photoId}/original")
async def upload_original(
    photo_id: PhotoId, form: Annotated[OriginalForm, File()], user_id: CurrentUserId, context: Context
) -> UploadResponse:
    return await uploads.add_original(context, user_id, photo_id, form)


@router.patch("/photos/{photoId}")
async def update_photo(
    photo_id: PhotoId, body: UpdatePhotoRequest, user: CurrentUser, session: Session, storage: Storage, now: Now
) -> PhotoResponse:
    photo = await service.set_crop_offset(session, user, photo_id=photo_id, crop_offset=body.crop_offset, now=now)
    return PhotoResponse.from_photo(photo, storage)


@router.delete("/photos/{photoId}")
async def remove_photo(
    photo_id: PhotoId, user: CurrentUser, session: Session, context: Context, now: Now
) -> AlbumResponse:
    return await build_album_response(session, context, await service.remove_photo(session, user, photo_id, now))


@router.post("/photos/{photoId}/restore")
async def restore_photo(
    photo_id: PhotoId, user: CurrentUser, session: Session, context: Context, now: Now
) -> AlbumResponse:
    return await build_album_response(session, context, await service.restore_photo(session, user, photo_id, now))


@router.post("/albums/{albumId}/swap")
async def swap_photos(
    album_id: AlbumId, body: SwapPhotosRequest, user: CurrentUser, session: Session, context: Context, now: Now
) -> AlbumResponse:
    album = await service.swap_photos(session, user, album_id=album_id, swap=body, now=now)
    return await build_album_response(session, context, album)
