"""What an operation may do, decided in memory so that a batch needs only one read and one write."""

from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import NamedTuple
from uuid import UUID

from gridoodle.albums.access import ensure_album_editable
from gridoodle.albums.errors import AlbumNotFoundError
from gridoodle.billing.errors import PremiumRequiredError
from gridoodle.doodles.data import DoodleData, StrokeData, TextData
from gridoodle.doodles.errors import (
    DoodleNotFoundError,
    DoodleTypeChangedError,
    ForeignDoodleError,
    TooManyDoodlesError,
    WriteUnavailableError,
)
from gridoodle.doodles.schemas import AddOperation, DoodleItemResponse, Operation, UpdateOperation
from gridoodle.errors import IdConflictError
from gridoodle.photos.errors import PhotoNotFoundError

FREE_COLORS = frozenset({"#FFFFFF", "#111111", "#FF7AAE", "#FFD60A", "#64D2FF"})
MAX_ITEMS_PER_PHOTO = 20_000


class Actor(NamedTuple):
    """A user in an album. A link guest is confined to `guest_photo_id`."""

    user_id: UUID
    album_id: UUID
    guest_photo_id: UUID | None


class Origin(NamedTuple):
    """The socket that sent an operation, and the album's sequence number in its first snapshot."""

    connection_id: str
    first_sequence: int


class Request(NamedTuple):
    actor: Actor
    origin: Origin
    operation: Operation


class StoredUpdate(NamedTuple):
    connection_id: str
    sequence: int


class Permissions(NamedTuple):
    has_access: bool
    is_premium: bool


class Change(NamedTuple):
    operation: Operation
    album_id: UUID
    sequence: int
    item: DoodleItemResponse
    update_connection_id: str | None


@dataclass
class AlbumState:
    stored_sequence: int
    sequence: int
    originals_purged_at: datetime | None
    has_purge_warning: bool


@dataclass
class PhotoState:
    album_id: UUID
    doodle_count: int


@dataclass
class BatchState:
    """The rows that a batch refers to, with its operations applied so far."""

    now: datetime
    albums: dict[UUID, AlbumState] = field(default_factory=dict)
    permissions: dict[Actor, Permissions] = field(default_factory=dict)
    photos: dict[UUID, PhotoState] = field(default_factory=dict)
    items: dict[UUID, DoodleItemResponse] = field(default_factory=dict)
    # By item ID, for the items whose latest change is an update.
    updates: dict[UUID, StoredUpdate] = field(default_factory=dict)
    changes: list[Change] = field(default_factory=list)


def apply_operation(state: BatchState, request: Request) -> int:
    """Apply the operation and return the album's sequence number after it. An ApiError leaves `state` unchanged."""
    actor, origin, operation = request
    album = state.albums.get(actor.album_id)
    if album is None or not state.permissions[actor].has_access:
        raise PhotoNotFoundError(actor.guest_photo_id) if actor.guest_photo_id else AlbumNotFoundError(actor.album_id)

    if isinstance(operation, AddOperation):
        item = _build_added_item(state, actor, operation)
    else:
        item = _build_changed_item(state, actor, operation)
    # A repeated operation is acknowledged even if the plan or the album has changed since it was committed.
    if item is None:
        return album.sequence

    is_premium = state.permissions[actor].is_premium
    ensure_album_editable(album, is_premium=is_premium, edited_at=_get_edit_time(operation, state.now))
    previous_item = state.items.get(item.id)
    if not is_premium and item.data and requires_premium(item.data, previous_item.data if previous_item else None):
        raise PremiumRequiredError(f"This item of type={item.data.type!r} needs Premium")

    is_update = isinstance(operation, UpdateOperation)
    if is_update:
        _ensure_no_conflicting_update(state, origin, item.id)
        state.updates[item.id] = StoredUpdate(origin.connection_id, album.sequence + 1)

    album.sequence += 1
    state.photos[item.photo_id].doodle_count += (item.data is not None) - (previous_item is not None)
    state.items[item.id] = item
    update_connection_id = origin.connection_id if is_update else None
    state.changes.append(Change(operation, actor.album_id, album.sequence, item, update_connection_id))
    return album.sequence


def requires_premium(data: DoodleData, previous_data: DoodleData | None) -> bool:
    """Whether `data` has premium content that `previous_data` lacks. Moving an item is always free."""
    if isinstance(data, StrokeData | TextData):
        is_color_kept = isinstance(previous_data, StrokeData | TextData) and previous_data.color == data.color
        return data.color not in FREE_COLORS and not is_color_kept
    return previous_data is None or previous_data.model_copy(update={"transform": data.transform}) != data


def _ensure_no_conflicting_update(state: BatchState, origin: Origin, item_id: UUID) -> None:
    """A socket that the phone has replaced can still deliver an update, which would undo the newer socket's.

    Only a socket that is in use reacts to the error. It reconnects, and its update is then accepted.
    """
    update = state.updates.get(item_id)
    if update and update.connection_id != origin.connection_id and update.sequence > origin.first_sequence:
        raise WriteUnavailableError(
            f"Another socket updated the doodle with id={item_id} after this one connected; reconnect and resend"
        )


def _build_added_item(state: BatchState, actor: Actor, operation: AddOperation) -> DoodleItemResponse | None:
    if not _is_photo_in_scope(state, actor, operation.photo_id):
        raise PhotoNotFoundError(operation.photo_id)
    if existing_item := state.items.get(operation.id):
        if existing_item.author_id != actor.user_id or existing_item.photo_id != operation.photo_id:
            raise IdConflictError(f"id={operation.id} is already in use")
        return None
    if state.photos[operation.photo_id].doodle_count >= MAX_ITEMS_PER_PHOTO:
        raise TooManyDoodlesError(f"photo_id={operation.photo_id} already has {MAX_ITEMS_PER_PHOTO} items")
    return DoodleItemResponse(
        id=operation.id,
        photo_id=operation.photo_id,
        author_id=actor.user_id,
        z=state.albums[actor.album_id].sequence + 1,
        data=operation.data,
    )


def _build_changed_item(state: BatchState, actor: Actor, operation: Operation) -> DoodleItemResponse | None:
    data = operation.data if isinstance(operation, UpdateOperation) else None
    item = state.items.get(operation.id)
    if item is None or not _is_photo_in_scope(state, actor, item.photo_id):
        if data is None:
            return None
        raise DoodleNotFoundError(f"No doodle has id={operation.id}")
    if item.author_id != actor.user_id:
        raise ForeignDoodleError(f"The doodle with id={operation.id} belongs to another user")
    if item.data is None or item.data == data:
        return None
    if data and data.type != item.data.type:
        raise DoodleTypeChangedError(f"data.type must stay {item.data.type!r}, got {data.type!r}")
    return item.model_copy(update={"data": data})


def _is_photo_in_scope(state: BatchState, actor: Actor, photo_id: UUID) -> bool:
    """A removed photo counts, so that what a member drew on it while offline comes back if it is restored."""
    photo = state.photos.get(photo_id)
    return photo is not None and photo.album_id == actor.album_id and actor.guest_photo_id in (None, photo_id)


def _get_edit_time(operation: Operation, now: datetime) -> datetime:
    if operation.created_at is None:
        return now
    return datetime.fromtimestamp(min(operation.created_at / 1000, now.timestamp()), UTC)
