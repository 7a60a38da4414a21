from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import AwareDatetime, Field

from gridoodle.photos.cells import MAX_PHOTO_COUNT
from gridoodle.photos.models import Photo, PhotoSource
from gridoodle.schemas import ApiModel
from gridoodle.storage.base import ObjectStorage

CellIndex = Annotated[int, Field(ge=0, lt=MAX_PHOTO_COUNT)]


class PhotoResponse(ApiModel):
    id: UUID
    cell_index: int
    added_by: UUID
    source: PhotoSource
    width: int = Field(description="Of the upright preview, in pixels.")
    height: int
    crop_offset: float
    doodle_count: int
    added_at: datetime
    thumbnail_key: str
    thumbnail_url: str
    preview_key: str
    preview_url: str
    original_key: str | None
    original_url: str | None

    @classmethod
    def from_photo(cls, photo: Photo, storage: ObjectStorage, *, is_for_guest: bool = False) -> Self:
        """A link guest gets neither the original nor the photo's position in the album."""
        original_key = None if is_for_guest else photo.original_key
        return cls(
            id=photo.id,
            cell_index=0 if is_for_guest else photo.cell_index,
            added_by=photo.added_by,
            source=photo.source,
            width=photo.width,
            height=photo.height,
            crop_offset=photo.crop_offset,
            doodle_count=photo.doodle_count,
            added_at=photo.added_at,
            thumbnail_key=photo.thumbnail_key,
            thumbnail_url=storage.create_signed_url(photo.thumbnail_key),
            preview_key=photo.preview_key,
            preview_url=storage.create_signed_url(photo.preview_key),
            original_key=original_key,
            original_url=original_key and storage.create_signed_url(original_key),
        )


class AddPhotoForm(ApiModel):
    id: UUID
    album_id: UUID
    source: PhotoSource
    preview: UploadFile
    original: UploadFile | None = None
    cell_index: CellIndex | None = Field(default=None, description="If it is occupied, the next free cell is used.")
    added_at: AwareDatetime | None = Field(default=None, description="When an offline add was made. Default: now.")


class OriginalForm(ApiModel):
    original: UploadFile


class UpdatePhotoRequest(ApiModel):
    crop_offset: float = Field(ge=0, le=1)


class SwapPhotosRequest(ApiModel):
    """Each index is the cell that its photo has after the swap, so a retry changes nothing."""

    photo_id: UUID
    cell_index: CellIndex
    other_photo_id: UUID
    other_cell_index: CellIndex
