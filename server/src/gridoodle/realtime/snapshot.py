"""The reads behind a `sync` event."""

from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from gridoodle.albums.access import get_member_album
from gridoodle.albums.responses import build_album_response
from gridoodle.context import AppContext
from gridoodle.doodles.rules import Actor
from gridoodle.doodles.schemas import DoodleItemResponse
from gridoodle.doodles.service import list_changed_items
from gridoodle.links.responses import find_shared_photo
from gridoodle.photos.access import get_accessible_photo
from gridoodle.photos.errors import PhotoNotFoundError
from gridoodle.realtime.messages import SyncEvent
from gridoodle.users.models import User


@dataclass(frozen=True)
class Snapshot:
    """A `sync` event, with what is derived from it once for all connections that share it."""

    event: SyncEvent

    @cached_property
    def text(self) -> str:
        return self.event.model_dump_json()

    @cached_property
    def known_user_ids(self) -> frozenset[str]:
        album, shared_photo = self.event.album, self.event.shared_photo
        people = [*album.members, *album.other_authors] if album else []
        if shared_photo:
            people = [shared_photo.shared_by, *shared_photo.authors]
        return frozenset(str(person.id) for person in people)

    def has_member(self, user_id: UUID) -> bool:
        return self.event.album is not None and any(member.id == user_id for member in self.event.album.members)

    def describe_shared_photo(self) -> str | None:
        """Return a value that differs between snapshots only if the guest's photo changed in more than its items."""
        if self.event.shared_photo is None:
            return None
        return self.event.shared_photo.model_dump_json(
            exclude={"sequence": True, "photo": {"thumbnail_url", "preview_url", "doodle_count"}}
        )


async def get_guest_actor(context: AppContext, *, user_id: UUID, photo_id: UUID) -> Actor:
    async with context.session_factory() as session:
        photo = await get_accessible_photo(session, photo_id, user_id)
    return Actor(user_id, photo.album_id, photo_id)


async def load_snapshot(context: AppContext, actor: Actor, cursor: int | None) -> Snapshot:
    """Read what `actor` may see from one snapshot, or raise AlbumNotFoundError or PhotoNotFoundError."""
    album = shared_photo = None
    async with context.session_factory() as session:
        await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        if actor.guest_photo_id is None:
            album_row = await get_member_album(session, actor.album_id, actor.user_id)
            album = await build_album_response(session, context, album_row)
            sequence = album.sequence
        else:
            user = await session.get(User, actor.user_id)
            shared_photo = await find_shared_photo(session, context, actor.guest_photo_id, user) if user else None
            if shared_photo is None:
                raise PhotoNotFoundError(actor.guest_photo_id)
            sequence = shared_photo.sequence
        cursor = sequence if cursor is None else cursor
        items: list[DoodleItemResponse] | None = []
        if cursor < sequence:
            items = await list_changed_items(
                session, album_id=actor.album_id, photo_id=actor.guest_photo_id, after_sequence=cursor
            )
    is_reset = items is None or cursor > sequence
    event = SyncEvent(sequence=sequence, is_reset=is_reset, album=album, shared_photo=shared_photo, items=items or [])
    return Snapshot(event)
