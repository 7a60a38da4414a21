from pydantic import Field

from gridoodle.albums.schemas import AlbumSummary
from gridoodle.photos.schemas import PhotoResponse
from gridoodle.schemas import ApiModel


class PhotoChange(ApiModel):
    """What an upload changed in its album, apart from the photo."""

    sequence: int
    summary: AlbumSummary | None = Field(description="Null for an original, which changes none of these fields.")


class UploadResponse(PhotoResponse):
    change: PhotoChange | None = Field(
        default=None, description="Null for a repeated upload, and for the original of a removed photo."
    )
