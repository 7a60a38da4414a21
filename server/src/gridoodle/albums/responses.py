from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.expiry import WARNING_AGE, get_expiry_time
from gridoodle.albums.invite_codes import create_invite_url
from gridoodle.albums.models import Album, Membership
from gridoodle.albums.schemas import AlbumResponse, AlbumState, AlbumSummary, Member, Role
from gridoodle.context import AppContext
from gridoodle.cooperative import iterate_cooperatively
from gridoodle.photos.authors import SELECT_NON_MEMBER_AUTHORS
from gridoodle.photos.cells import get_layout_size, is_grid_complete
from gridoodle.photos.models import Photo
from gridoodle.photos.schemas import PhotoResponse
from gridoodle.users.models import User
from gridoodle.users.schemas import Person

_album_ids = bindparam("album_ids", type_=ARRAY(Uuid))
SELECT_MEMBERS = (
    select(Membership, User)
    .join(User)
    .where(Membership.album_id == any_(_album_ids))
    .order_by(Membership.joined_at, Membership.color_index)
)
SELECT_PHOTOS = (
    select(Photo).where(Photo.album_id == any_(_album_ids), Photo.removed_at.is_(None)).order_by(Photo.cell_index)
)


@dataclass
class AlbumContents:
    members: list[tuple[Membership, User]] = field(default_factory=list)
    photos: list[Photo] = field(default_factory=list)
    other_authors: dict[UUID, User] = field(default_factory=dict)


async def build_album_response(session: AsyncSession, context: AppContext, album: Album) -> AlbumResponse:
    """The response is the same for every member."""
    return (await build_album_responses(session, context, [album]))[0]


async def build_album_responses(
    session: AsyncSession, context: AppContext, albums: Sequence[Album]
) -> list[AlbumResponse]:
    contents = await load_album_contents(session, [album.id for album in albums])
    return [await serialize_album(context, album, contents[album.id]) async for album in iterate_cooperatively(albums)]


async def load_album_contents(session: AsyncSession, album_ids: Sequence[UUID]) -> dict[UUID, AlbumContents]:
    """Runs three queries, whatever the number of albums."""
    contents: defaultdict[UUID, AlbumContents] = defaultdict(AlbumContents)
    for membership, user in await session.execute(SELECT_MEMBERS, {"album_ids": album_ids}):
        contents[membership.album_id].members.append((membership, user))

    photos = {photo.id: photo for photo in await session.scalars(SELECT_PHOTOS, {"album_ids": album_ids})}
    for photo in photos.values():
        contents[photo.album_id].photos.append(photo)

    for photo_id, user, _ in await session.execute(SELECT_NON_MEMBER_AUTHORS, {"photo_ids": list(photos)}):
        contents[photos[photo_id].album_id].other_authors[user.id] = user
    return contents


def get_album_state(album: Album, photo_count: int) -> AlbumState:
    if album.originals_purged_at is not None:
        return AlbumState.ORIGINALS_PURGED
    return AlbumState.COMPLETE if is_grid_complete(photo_count) else AlbumState.ACTIVE


def serialize_member(album: Album, membership: Membership, user: User) -> Member:
    return Member(
        **dict(Person.from_user(user, membership.color_index)),
        role=Role.OWNER if user.id == album.owner_id else Role.PARTICIPANT,
        joined_at=membership.joined_at,
    )


def summarize_album(album: Album, *, photo_count: int, has_premium_member: bool) -> AlbumSummary:
    is_exempt = has_premium_member or album.originals_purged_at is not None
    return AlbumSummary(
        photo_count=photo_count,
        layout=get_layout_size(photo_count),
        state=get_album_state(album, photo_count),
        last_edit_at=album.last_edit_at,
        warning_due_at=None if is_exempt else album.last_edit_at + WARNING_AGE,
        expires_at=None if has_premium_member else get_expiry_time(album),
    )


async def serialize_album(context: AppContext, album: Album, contents: AlbumContents) -> AlbumResponse:
    now = context.clock.now()
    has_premium_member = any(user.is_premium(now) for _, user in contents.members)
    return AlbumResponse(
        **dict(summarize_album(album, photo_count=len(contents.photos), has_premium_member=has_premium_member)),
        id=album.id,
        title=album.title,
        invite_code=album.invite_code,
        invite_url=create_invite_url(context.settings.public_url, album.invite_code),
        owner_id=album.owner_id,
        sequence=album.sequence,
        created_at=album.created_at,
        members=[serialize_member(album, membership, user) for membership, user in contents.members],
        other_authors=[Person.from_user(user) for user in contents.other_authors.values()],
        photos=[
            PhotoResponse.from_photo(photo, context.storage) async for photo in iterate_cooperatively(contents.photos)
        ],
    )
