"""Reads all that the rules need for a batch, in one statement and therefore from one snapshot."""

import json
from collections.abc import Sequence
from datetime import datetime

from asyncpg import Connection
from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, func, select, true
from sqlalchemy.sql.selectable import LateralFromClause

from gridoodle.albums.models import Album, Membership
from gridoodle.database import Base
from gridoodle.dedicated_connection import CompiledQuery
from gridoodle.doodles.models import DoodleItem
from gridoodle.doodles.rows_parameter import RowsParameter
from gridoodle.doodles.rules import Actor, AlbumState, BatchState, Permissions, PhotoState, Request, StoredUpdate
from gridoodle.doodles.schemas import AddOperation, DoodleItemResponse
from gridoodle.links.models import DoodleLink, LinkGuest
from gridoodle.photos.models import Photo
from gridoodle.users.models import User

LOCK_ALBUMS = CompiledQuery(
    select(Album.id)
    .where(Album.id == any_(bindparam("album_ids", type_=ARRAY(Uuid))))
    .order_by(Album.id)
    .with_for_update(key_share=True)
)


def _probe_row(model: type[Base], *conditions: ColumnElement[bool]) -> LateralFromClause:
    """LIMIT forces an index probe for each request. A join planned while the table was small would scan all of it."""
    return select(model).where(*conditions).correlate_except(model).limit(1).lateral()


_requests = RowsParameter("requests", user_id=Uuid, album_id=Uuid, guest_photo_id=Uuid, item_id=Uuid, photo_id=Uuid)
_album = _probe_row(Album, Album.id == _requests.c.album_id)
_user = _probe_row(User, User.id == _requests.c.user_id)
_item = _probe_row(DoodleItem, DoodleItem.id == _requests.c.item_id)
_photo = _probe_row(Photo, Photo.id == func.coalesce(_requests.c.photo_id, _item.c.photo_id))
_membership = _probe_row(Membership, Membership.album_id == _album.c.id, Membership.user_id == _user.c.id)
_guest_photo = _probe_row(Photo, Photo.id == _requests.c.guest_photo_id)
_link_user_id = (
    select(LinkGuest.user_id)
    .where(LinkGuest.link_id == DoodleLink.id, LinkGuest.user_id == _user.c.id)
    .correlate_except(LinkGuest)
    .scalar_subquery()
)
_guest_link = _probe_row(DoodleLink, DoodleLink.photo_id == _guest_photo.c.id, _link_user_id.is_not(None))
_is_guest = _guest_link.c.id.is_not(None) & _guest_photo.c.removed_at.is_(None)
READ_REQUEST_ROWS = CompiledQuery(
    select(
        _requests.c.user_id,
        _requests.c.album_id,
        _requests.c.guest_photo_id,
        _membership.c.user_id.is_not(None) | _is_guest,
        _user.c.premium_until > bindparam("now"),
        _album.c.sequence,
        _album.c.originals_purged_at,
        _album.c.purge_warned_at.is_not(None),
        _photo.c.id,
        _photo.c.album_id,
        _photo.c.doodle_count,
        _item.c.id,
        _item.c.photo_id,
        _item.c.author_id,
        _item.c.z,
        _item.c.data,
        _item.c.sequence,
        _item.c.update_connection_id,
    )
    .select_from(_requests.table)
    .join(_album, _album.c.deleted_at.is_(None))
    .outerjoin(_user, true())
    .outerjoin(_item, true())
    .outerjoin(_photo, true())
    .outerjoin(_membership, true())
    .outerjoin(_guest_photo, true())
    .outerjoin(_guest_link, true())
)


async def lock_albums(connection: Connection, requests: Sequence[Request]) -> None:
    await LOCK_ALBUMS.fetch_rows(connection, {"album_ids": list({request.actor.album_id for request in requests})})


async def read_batch_state(connection: Connection, requests: Sequence[Request], now: datetime) -> BatchState:
    """A request for a deleted album contributes nothing to the result."""
    state = BatchState(now)
    request_rows = [
        (*actor, operation.id, operation.photo_id if isinstance(operation, AddOperation) else None)
        for actor, _, operation in requests
    ]
    for row in await READ_REQUEST_ROWS.fetch_rows(connection, {"now": now, **_requests.bind(request_rows)}):
        actor = Actor(*row[:3])
        has_access, is_premium, sequence, originals_purged_at, has_purge_warning = row[3:8]
        state.permissions[actor] = Permissions(has_access, bool(is_premium))
        state.albums[actor.album_id] = AlbumState(sequence, sequence, originals_purged_at, has_purge_warning)
        photo_id, album_id, doodle_count = row[8:11]
        if photo_id:
            state.photos[photo_id] = PhotoState(album_id, doodle_count)
        item_id, photo_id, author_id, z, data, item_sequence, update_connection_id = row[11:]
        if update_connection_id:
            state.updates[item_id] = StoredUpdate(update_connection_id, item_sequence)
        if item_id:
            state.items[item_id] = DoodleItemResponse(
                id=item_id, photo_id=photo_id, author_id=author_id, z=z, data=data and json.loads(data)
            )
    return state
