"""The statements of one group commit. Each takes its rows as arrays, so their number does not depend on the batch."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import (
    ARRAY,
    JSON,
    BigInteger,
    DateTime,
    TableValuedAlias,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    exists,
    func,
    insert,
    select,
    true,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.types import TypeEngine

from gridoodle.albums.models import Album, Membership
from gridoodle.doodles.models import DoodleItem
from gridoodle.doodles.rules import Actor, BatchState, Change, Permissions, PhotoState
from gridoodle.doodles.schemas import AddOperation, DoodleItemResponse, Operation
from gridoodle.links.models import DoodleLink, LinkGuest
from gridoodle.photos.models import Photo
from gridoodle.realtime.channel import SEND_PAYLOADS, Notification, NotificationKind, encode_payloads
from gridoodle.realtime.messages import DoodleEvent
from gridoodle.users.models import User


class RowsParameter:
    """Binds a list of tuples as one array for each column, and offers them to a statement as a table."""

    def __init__(self, name: str, **column_types: type[TypeEngine[Any]]) -> None:
        self._keys = [f"{name}_{column_name}" for column_name in column_types]
        arrays = [
            bindparam(key, type_=ARRAY(type_, dimensions=1))
            for key, type_ in zip(self._keys, column_types.values(), strict=True)
        ]
        self.table: TableValuedAlias = func.unnest(*arrays).table_valued(*column_types).render_derived(name)
        self.c = self.table.c

    def bind(self, rows: Sequence[tuple[object, ...]]) -> dict[str, list[object]]:
        return {key: [row[index] for row in rows] for index, key in enumerate(self._keys)}


NOW = bindparam("now", type_=DateTime(timezone=True))

LOCK_ALBUMS = (
    select(Album)
    .where(Album.id == any_(bindparam("album_ids", type_=ARRAY(Uuid))), Album.deleted_at.is_(None))
    .order_by(Album.id)
    .with_for_update(key_share=True)
)

_requests = RowsParameter("requests", user_id=Uuid, album_id=Uuid, guest_photo_id=Uuid, item_id=Uuid, photo_id=Uuid)
_is_member = exists().where(Membership.album_id == _requests.c.album_id, Membership.user_id == _requests.c.user_id)
_is_guest = exists().where(
    LinkGuest.user_id == _requests.c.user_id,
    DoodleLink.id == LinkGuest.link_id,
    DoodleLink.photo_id == _requests.c.guest_photo_id,
    Photo.id == DoodleLink.photo_id,
    Photo.removed_at.is_(None),
)
_is_premium = select(User.premium_until > NOW).where(User.id == _requests.c.user_id).scalar_subquery()
# LIMIT forces an index probe for each request. A plan cached while the table was small would scan all of it.
_item = select(DoodleItem).where(DoodleItem.id == _requests.c.item_id).limit(1).lateral()
_photo = select(Photo).where(Photo.id == func.coalesce(_requests.c.photo_id, _item.c.photo_id)).limit(1).lateral()
READ_REQUEST_ROWS = select(
    _requests.c.user_id,
    _requests.c.album_id,
    _requests.c.guest_photo_id,
    _is_member | _is_guest,
    _is_premium,
    _photo.c.id,
    _photo.c.album_id,
    _photo.c.doodle_count,
    _item.c.id,
    _item.c.photo_id,
    _item.c.author_id,
    _item.c.z,
    _item.c.data,
).select_from(_requests.table.outerjoin(_item, true()).outerjoin(_photo, true()))

_added = RowsParameter("added", id=Uuid, album_id=Uuid, photo_id=Uuid, user_id=Uuid, data=Text, sequence=BigInteger)
_added_columns = {
    "id": _added.c.id,
    "album_id": _added.c.album_id,
    "photo_id": _added.c.photo_id,
    "author_id": _added.c.user_id,
    "updated_by": _added.c.user_id,
    "data": cast(_added.c.data, JSON),
    "z": _added.c.sequence,
    "sequence": _added.c.sequence,
    "created_at": NOW,
}
_counts = RowsParameter("counts", id=Uuid, doodle_count=BigInteger)
_sequences = RowsParameter("sequences", id=Uuid, sequence=BigInteger)
INSERT_ITEMS_AND_NOTIFY = SEND_PAYLOADS.add_cte(
    insert(DoodleItem).from_select(list(_added_columns), select(*_added_columns.values())).cte(),
    update(Photo).where(Photo.id == _counts.c.id).values(doodle_count=_counts.c.doodle_count).cte(),
    update(Album)
    .where(Album.id == _sequences.c.id)
    .values(sequence=_sequences.c.sequence, last_edit_at=NOW, purge_warned_at=None)
    .cte(),
)

_changed = RowsParameter("changed", id=Uuid, user_id=Uuid, data=Text, sequence=BigInteger)
UPDATE_ITEMS = (
    update(DoodleItem)
    .where(DoodleItem.id == _changed.c.id)
    .values(updated_by=_changed.c.user_id, data=cast(_changed.c.data, JSON), sequence=_changed.c.sequence)
)


async def lock_and_read_state(
    session: AsyncSession, requests: Sequence[tuple[Actor, Operation]], now: datetime
) -> BatchState:
    album_ids = list({actor.album_id for actor, _ in requests})
    albums = {album.id: album for album in await session.scalars(LOCK_ALBUMS, {"album_ids": album_ids})}
    state = BatchState(now, albums, sequences={album.id: album.sequence for album in albums.values()})

    # A separate statement, because its snapshot must begin after the locks are granted.
    request_rows = [
        (*actor, operation.id, operation.photo_id if isinstance(operation, AddOperation) else None)
        for actor, operation in requests
    ]
    connection = await session.connection()
    for row in await connection.execute(READ_REQUEST_ROWS, {"now": now, **_requests.bind(request_rows)}):
        state.permissions[Actor(*row[:3])] = Permissions(has_access=row[3], is_premium=bool(row[4]))
        photo_id, album_id, doodle_count = row[5:8]
        if photo_id:
            state.photos[photo_id] = PhotoState(album_id, doodle_count)
        item_id, photo_id, author_id, z, data = row[8:]
        if item_id:
            state.items[item_id] = DoodleItemResponse(
                id=item_id, photo_id=photo_id, author_id=author_id, z=z, data=data
            )
    return state


async def write_changes(session: AsyncSession, state: BatchState) -> None:
    """Write `state.changes`, count them as edits of their albums, and announce them on commit."""
    if not state.changes:
        return
    added_rows: list[tuple[object, ...]] = []
    changed_rows = {}
    for operation, album_id, sequence, item in state.changes:
        data = item.data.model_dump_json() if item.data else None
        if isinstance(operation, AddOperation):
            added_rows.append((item.id, album_id, item.photo_id, item.author_id, data, sequence))
        else:
            changed_rows[item.id] = (item.id, item.author_id, data, sequence)
    photo_ids = {change.item.photo_id for change in state.changes}
    album_ids = {change.album_id for change in state.changes}

    connection = await session.connection()
    await connection.execute(
        INSERT_ITEMS_AND_NOTIFY,
        {
            "now": state.now,
            "payloads": encode_payloads(map(_build_notification, state.changes)),
            **_added.bind(added_rows),
            **_counts.bind([(photo_id, state.photos[photo_id].doodle_count) for photo_id in photo_ids]),
            **_sequences.bind([(album_id, state.sequences[album_id]) for album_id in album_ids]),
        },
    )
    if changed_rows:
        await connection.execute(UPDATE_ITEMS, _changed.bind(list(changed_rows.values())))


def _build_notification(change: Change) -> Notification:
    event = DoodleEvent(type=change.operation.type, sequence=change.sequence, item=change.item)
    return Notification(
        NotificationKind.CHANGE,
        album_id=str(change.album_id),
        sequence=change.sequence,
        photo_id=str(change.item.photo_id),
        user_id=str(change.item.author_id),
        text=event.model_dump_json(),
    )
