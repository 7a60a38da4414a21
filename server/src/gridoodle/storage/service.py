from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.models import Membership
from gridoodle.exports.service import select_readable_export_keys
from gridoodle.links.models import DoodleLink, LinkGuest
from gridoodle.photos.access import select_visible_photos
from gridoodle.photos.models import Photo
from gridoodle.posters.service import select_readable_poster_keys


async def filter_readable_keys(session: AsyncSession, user_id: UUID, keys: Sequence[str]) -> Sequence[str]:
    """Return those of `keys` that the user may read. Each query starts from the user's rows, so keys need no index."""
    member_photos = select_visible_photos().join(Membership).where(Membership.user_id == user_id)
    guest_photos = select_visible_photos().join(DoodleLink).join(LinkGuest).where(LinkGuest.user_id == user_id)
    readable_keys = union(
        member_photos.with_only_columns(Photo.thumbnail_key.label("key")),
        member_photos.with_only_columns(Photo.preview_key),
        member_photos.with_only_columns(Photo.original_key),
        guest_photos.with_only_columns(Photo.thumbnail_key),
        guest_photos.with_only_columns(Photo.preview_key),
        *select_readable_export_keys(user_id, keys),
        *select_readable_poster_keys(user_id, keys),
    ).subquery()
    return (await session.scalars(select(readable_keys.c.key).where(readable_keys.c.key.in_(keys)))).all()
