from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select, union

from gridoodle.albums.models import Membership
from gridoodle.batches import equals_any
from gridoodle.doodles.service import select_photo_authors
from gridoodle.photos.models import Photo
from gridoodle.users.models import User


def select_authors(photo_ids: Sequence[UUID]) -> Select[UUID, User, int]:
    """Select (photo ID, user, colour index or NULL for a non-member) for those who added or doodled on the photos."""
    is_selected = equals_any(Photo.id, photo_ids)
    authors = union(
        select(Photo.id.label("photo_id"), Photo.added_by.label("user_id")).where(is_selected),
        select_photo_authors(select(Photo.id).where(is_selected)),
    ).subquery()
    return (
        select(Photo.id, User, Membership.color_index)
        .join(authors, authors.c.photo_id == Photo.id)
        .join(User, User.id == authors.c.user_id)
        .outerjoin(Membership, (Membership.album_id == Photo.album_id) & (Membership.user_id == User.id))
        .order_by(User.display_name, User.id)
    )
