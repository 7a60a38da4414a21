from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select, union

from gridoodle.albums.models import Membership
from gridoodle.doodles.models import DoodleItem
from gridoodle.photos.models import Photo
from gridoodle.users.models import User


def select_authors(photo_ids: Sequence[UUID]) -> Select[UUID, User, int]:
    """Select (photo ID, user, colour index or NULL for a non-member) for those who added or doodled on the photos."""
    authors = union(
        select(Photo.id.label("photo_id"), Photo.added_by.label("user_id")).where(Photo.id.in_(photo_ids)),
        select(DoodleItem.photo_id, DoodleItem.author_id).where(DoodleItem.photo_id.in_(photo_ids)),
    ).subquery()
    return (
        select(Photo.id, User, Membership.color_index)
        .join(authors, authors.c.photo_id == Photo.id)
        .join(User, User.id == authors.c.user_id)
        .outerjoin(Membership, (Membership.album_id == Photo.album_id) & (Membership.user_id == User.id))
        .order_by(User.display_name, User.id)
    )
