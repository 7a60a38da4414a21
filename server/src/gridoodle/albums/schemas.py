from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from gridoodle.photos.cells import LayoutSize
from gridoodle.photos.schemas import PhotoResponse
from gridoodle.schemas import ApiModel
from gridoodle.users.schemas import Person


class Role(StrEnum):
    OWNER = "owner"
    PARTICIPANT = "participant"


class AlbumState(StrEnum):
    ACTIVE = "active"
    COMPLETE = "complete"
    ORIGINALS_PURGED = "originalsPurged"


class Member(Person):
    role: Role
    joined_at: datetime


class AlbumSummary(ApiModel):
    """The fields of an album that change when a photo is added."""

    photo_count: int
    layout: LayoutSize
    state: AlbumState
    last_edit_at: datetime
    warning_due_at: datetime | None = Field(description="When members are warned. Null if cleanup does not apply.")
    expires_at: datetime | None = Field(description="When the originals are removed. Set once members are warned.")


class AlbumResponse(AlbumSummary):
    id: UUID
    title: str
    invite_code: str
    invite_url: str
    owner_id: UUID
    sequence: int
    created_at: datetime
    members: list[Member] = Field(description="In order of joining.")
    other_authors: list[Person] = Field(description="Link guests and former members with photos or doodles.")
    photos: list[PhotoResponse] = Field(description="In cell order.")


class AlbumPage(ApiModel):
    items: list[AlbumResponse]
    next_cursor: str | None


class RenameAlbumRequest(ApiModel):
    title: str = Field(max_length=1000, description="1 to 40 user-perceived characters.")


class CreateAlbumRequest(RenameAlbumRequest):
    id: UUID


class JoinAlbumRequest(ApiModel):
    invite_code: str = Field(max_length=2000, description="A code or a link, possibly inside a sentence.")
