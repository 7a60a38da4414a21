from datetime import datetime
from typing import Self
from uuid import UUID

from fastapi import UploadFile

from gridoodle.exports.models import Export, ExportFormat, ExportResolution
from gridoodle.schemas import ApiModel
from gridoodle.storage.base import ObjectStorage


class CreateExportForm(ApiModel):
    id: UUID
    album_id: UUID
    format: ExportFormat
    resolution: ExportResolution
    image: UploadFile


class ExportResponse(ApiModel):
    id: UUID
    album_id: UUID
    created_by: UUID
    format: ExportFormat
    resolution: ExportResolution
    width: int
    height: int
    image_key: str
    image_url: str
    thumbnail_key: str
    thumbnail_url: str
    created_at: datetime

    @classmethod
    def from_export(cls, export: Export, storage: ObjectStorage) -> Self:
        return cls(
            id=export.id,
            album_id=export.album_id,
            created_by=export.created_by,
            format=export.format,
            resolution=export.resolution,
            width=export.width,
            height=export.height,
            image_key=export.image_key,
            image_url=storage.create_signed_url(export.image_key),
            thumbnail_key=export.thumbnail_key,
            thumbnail_url=storage.create_signed_url(export.thumbnail_key),
            created_at=export.created_at,
        )
