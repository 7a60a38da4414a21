from uuid import UUID

from pydantic import Field

from gridoodle.photos.schemas import PhotoResponse
from gridoodle.schemas import ApiModel
from gridoodle.text import OpaqueString
from gridoodle.users.schemas import Person


class DoodleLinkResponse(ApiModel):
    token: str
    url: str


class AcceptLinkRequest(ApiModel):
    token: OpaqueString


class SharedPhoto(ApiModel):
    """All that a link guest may know: nothing about the album, its other photos or its other members."""

    photo: PhotoResponse
    shared_by: Person
    authors: list[Person] = Field(description="The people who added this photo or doodled on it.")
    sequence: int
    is_read_only: bool
    album_id: UUID | None = Field(description="Set only when the caller is a member of the photo's album.")
