from datetime import date
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from gridoodle.doodles.schemas import DoodleItemResponse
from gridoodle.schemas import ApiModel
from gridoodle.storage.schemas import StoredImage
from gridoodle.vision.schemas import Cutout


class PosterPhotoResponse(ApiModel):
    id: UUID
    day_index: int = Field(description="0 is Monday and 6 is Sunday.")
    width: int
    height: int
    crop_offset: float
    doodle_count: int
    preview_key: str
    preview_url: str
    thumbnail_key: str
    thumbnail_url: str
    cutout: Cutout


class PosterResponse(ApiModel):
    id: UUID
    week_start: date
    revision: int
    hero_photo_id: UUID
    hero_doodles: list[DoodleItemResponse] = Field(description="In stacking order, without blocked authors.")
    photos: list[PosterPhotoResponse] = Field(
        description="The hero, then at most 20 stickers, oldest first. Every day with a photo has one in this list."
    )
    day_counts: list[int] = Field(description="The number of photos on each day from Monday to Sunday.")
    image: StoredImage | None = Field(description="Null until a phone uploads its render of this revision.")


class PosterPage(ApiModel):
    items: list[PosterResponse]
    next_cursor: date | None
    current_week_photo_count: int


class PosterImageForm(ApiModel):
    revision: int
    image: UploadFile
