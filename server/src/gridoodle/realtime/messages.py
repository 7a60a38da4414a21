"""Every WebSocket message. docs/sync.md describes the protocol."""

from enum import IntEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, RootModel

from gridoodle.albums.schemas import AlbumResponse
from gridoodle.doodles.data import Color, StrokeWidth, validate_points
from gridoodle.doodles.points import MAX_POINT_COUNT
from gridoodle.doodles.schemas import (
    AddOperation,
    DeleteOperation,
    DoodleItemResponse,
    NonNegativeInteger,
    UpdateOperation,
)
from gridoodle.links.schemas import SharedPhoto
from gridoodle.photos.schemas import PhotoResponse
from gridoodle.photos.upload_schemas import PhotoChange
from gridoodle.schemas import ApiModel

MAX_MESSAGE_BYTES = 256 * 1024
# Keeps a relayed part inside one NOTIFY payload. It always holds 500 points.
MAX_LIVE_POINTS_LENGTH = 4000


class CloseCode(IntEnum):
    POLICY_VIOLATION = 1008
    SERVICE_RESTART = 1012
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401
    NO_ACCESS = 4404
    RESET = 4409
    SLOW_CONSUMER = 4429


class AuthMessage(ApiModel):
    type: Literal["auth"]
    access_token: str
    last_sequence: NonNegativeInteger | None = Field(
        description="Null while the client downloads the doodles over HTTP: the first `sync` then has no items."
    )


class LiveStrokeMessage(ApiModel):
    """The next points of a stroke in progress. The `doodle.add` with the same `id` replaces it."""

    type: Literal["stroke.live"]
    id: UUID
    photo_id: UUID
    color: Color
    width: StrokeWidth
    offset: int = Field(ge=0, lt=MAX_POINT_COUNT, description="Index in the stroke of the first of `points`.")
    points: Annotated[str, Field(max_length=MAX_LIVE_POINTS_LENGTH), AfterValidator(validate_points)]


class CancelStrokeMessage(ApiModel):
    type: Literal["stroke.cancel"]
    id: UUID
    photo_id: UUID


class PresenceMessage(ApiModel):
    type: Literal["presence"]
    photo_id: UUID | None = Field(description="The photo on the user's screen, or null for the grid.")


class PingMessage(ApiModel):
    type: Literal["ping"]


class ClientMessage(RootModel[object]):
    root: Annotated[
        AuthMessage
        | AddOperation
        | UpdateOperation
        | DeleteOperation
        | LiveStrokeMessage
        | CancelStrokeMessage
        | PresenceMessage
        | PingMessage,
        Field(discriminator="type"),
    ]


class SyncEvent(ApiModel):
    """The current album (for a guest, the shared photo) and the items that changed after the connection's cursor."""

    type: Literal["sync"] = "sync"
    sequence: int
    is_reset: bool = Field(description="`items` is empty and the socket closes: load the doodles over HTTP instead.")
    album: AlbumResponse | None
    shared_photo: SharedPhoto | None
    items: list[DoodleItemResponse]


class DoodleEvent(ApiModel):
    """A committed change. `item` is the complete new state, so all three types are applied in the same way."""

    type: Literal["doodle.add", "doodle.update", "doodle.delete"]
    sequence: int
    item: DoodleItemResponse


class PhotoEvent(PhotoChange):
    """A committed upload of a photo or of its original. `photo` is the complete new state."""

    type: Literal["photo"] = "photo"
    photo: PhotoResponse


class AckEvent(ApiModel):
    """The operation is committed, and its result has already been sent on this connection."""

    type: Literal["ack"] = "ack"
    operation_id: int


class ErrorEvent(ApiModel):
    type: Literal["error"] = "error"
    operation_id: int | None
    code: str
    message: str
    is_retryable: bool = Field(description="The socket closes: resend every unacknowledged operation, in order.")


class LiveStrokeEvent(ApiModel):
    type: Literal["stroke.live"] = "stroke.live"
    id: UUID
    photo_id: UUID
    author_id: UUID
    color: str
    width: int
    offset: int
    points: str


class CancelStrokeEvent(ApiModel):
    type: Literal["stroke.cancel"] = "stroke.cancel"
    id: UUID
    photo_id: UUID
    author_id: UUID


def serialize_stroke_event(message: LiveStrokeMessage | CancelStrokeMessage, author_id: str) -> str:
    """Return the JSON of a LiveStrokeEvent or CancelStrokeEvent, without validating `message` a second time."""
    return f'{message.model_dump_json().removesuffix("}")},"authorId":"{author_id}"}}'


class Viewer(ApiModel):
    user_id: UUID
    photo_id: UUID | None


class PresenceEvent(ApiModel):
    """Everyone else who has the album open. It replaces the previous list."""

    type: Literal["presence"] = "presence"
    viewers: list[Viewer]


class PongEvent(ApiModel):
    type: Literal["pong"] = "pong"


ServerEvent = (
    SyncEvent
    | DoodleEvent
    | PhotoEvent
    | AckEvent
    | ErrorEvent
    | LiveStrokeEvent
    | CancelStrokeEvent
    | PresenceEvent
    | PongEvent
)


class BatchMessage(ApiModel):
    """Several events in one frame, in order."""

    type: Literal["batch"] = "batch"
    events: list[Annotated[ServerEvent, Field(discriminator="type")]]


class ServerMessage(RootModel[object]):
    root: Annotated[ServerEvent | BatchMessage, Field(discriminator="type")]
