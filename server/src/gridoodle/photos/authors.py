from sqlalchemy import ARRAY, Uuid, any_, bindparam, select, union

from gridoodle.albums.models import Membership
from gridoodle.doodles.service import select_photo_authors
from gridoodle.photos.models import Photo
from gridoodle.users.models import User

_is_selected = Photo.id == any_(bindparam("photo_ids", type_=ARRAY(Uuid)))
_authors = union(
    select(Photo.id.label("photo_id"), Photo.added_by.label("user_id")).where(_is_selected),
    select_photo_authors(select(Photo.id).where(_is_selected)),
).subquery()

# (photo ID, user, colour index or NULL for a non-member) for those who added or doodled on the photos in `photo_ids`.
# Built once, because building it takes longer than running it.
SELECT_AUTHORS = (
    select(Photo.id, User, Membership.color_index)
    .join(_authors, _authors.c.photo_id == Photo.id)
    .join(User, User.id == _authors.c.user_id)
    .outerjoin(Membership, (Membership.album_id == Photo.album_id) & (Membership.user_id == User.id))
    .order_by(User.display_name, User.id)
)
SELECT_NON_MEMBER_AUTHORS = SELECT_AUTHORS.where(Membership.user_id.is_(None))
