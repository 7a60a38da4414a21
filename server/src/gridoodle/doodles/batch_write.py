"""Writes and announces a batch's changes in one statement, unless one of their albums has changed since the read."""

from uuid import UUID

from asyncpg import Connection
from sqlalchemy import JSON, BigInteger, DateTime, Text, Uuid, bindparam, cast, func, insert, select, update

from gridoodle.albums.models import Album
from gridoodle.dedicated_connection import CompiledQuery
from gridoodle.doodles.models import DoodleItem
from gridoodle.doodles.rows_parameter import RowsParameter
from gridoodle.doodles.rules import AlbumState, BatchState, Change
from gridoodle.doodles.schemas import AddOperation
from gridoodle.photos.models import Photo
from gridoodle.realtime.channel import SEND_PAYLOADS, Notification, NotificationKind, encode_payloads
from gridoodle.realtime.messages import DoodleEvent


class StaleBatchError(Exception):
    """Another transaction changed an album of the batch after it was read. Nothing was written."""


_now = bindparam("now", type_=DateTime(timezone=True))
_albums = RowsParameter("batch_albums", id=Uuid, stored_sequence=BigInteger, sequence=BigInteger)
_photos = RowsParameter("batch_photos", id=Uuid, doodle_count=BigInteger)
_item_columns = {"id": Uuid, "author_id": Uuid, "data": Text, "sequence": BigInteger, "update_connection_id": Text}
_added = RowsParameter("added", **_item_columns, album_id=Uuid, photo_id=Uuid, z=BigInteger)
_changed = RowsParameter("changed", **_item_columns)

# After waiting for a lock, PostgreSQL compares the sequence of the row's latest version.
_unchanged_albums = (
    select(Album.id)
    .where(_albums.match_key(Album.id), Album.sequence == _albums.c.stored_sequence)
    .order_by(Album.id)
    .with_for_update(of=Album, key_share=True)
    .cte()
)
_is_current = select(func.count()).select_from(_unchanged_albums).scalar_subquery() == bindparam("album_count")
_added_columns = {
    **dict(_added.c.items()),
    "data": cast(_added.c.data, JSON),
    "updated_by": _added.c.author_id,
    "created_at": _now,
}
WRITE_AND_NOTIFY = CompiledQuery(
    SEND_PAYLOADS.where(_is_current).add_cte(
        insert(DoodleItem).from_select(list(_added_columns), select(*_added_columns.values()).where(_is_current)).cte(),
        update(DoodleItem)
        .where(_is_current, _changed.match_key(DoodleItem.id))
        .values(
            updated_by=_changed.c.author_id,
            data=cast(_changed.c.data, JSON),
            sequence=_changed.c.sequence,
            update_connection_id=_changed.c.update_connection_id,
        )
        .cte(),
        update(Photo).where(_is_current, _photos.match_key(Photo.id)).values(doodle_count=_photos.c.doodle_count).cte(),
        update(Album)
        .where(_is_current, _albums.match_key(Album.id))
        .values(sequence=_albums.c.sequence, last_edit_at=_now, purge_warned_at=None)
        .cte(),
    )
)


async def write_changes(connection: Connection, state: BatchState) -> None:
    """Write `state.changes`, count them as edits of their albums and announce them, or raise StaleBatchError."""
    if not state.changes:
        return
    albums = {change.album_id: state.albums[change.album_id] for change in state.changes}
    photos = {change.item.photo_id: state.photos[change.item.photo_id] for change in state.changes}
    parameters = {
        "now": state.now,
        "album_count": len(albums),
        "payloads": encode_payloads(_build_notification(change, albums[change.album_id]) for change in state.changes),
        **_albums.bind([(album_id, album.stored_sequence, album.sequence) for album_id, album in albums.items()]),
        **_photos.bind([(photo_id, photo.doodle_count) for photo_id, photo in photos.items()]),
        **_bind_items(state.changes),
    }
    if not await WRITE_AND_NOTIFY.fetch_rows(connection, parameters):
        raise StaleBatchError(f"One of album_count={len(albums)} albums changed after the batch was read")


def _bind_items(changes: list[Change]) -> dict[str, list[object]]:
    """Bind only the final state of each item, because a statement cannot write a row twice."""
    added_ids = {change.item.id for change in changes if isinstance(change.operation, AddOperation)}
    added_rows: dict[UUID, tuple[object, ...]] = {}
    changed_rows: dict[UUID, tuple[object, ...]] = {}
    for _, album_id, sequence, item, update_connection_id in changes:
        data = item.data.model_dump_json() if item.data else None
        row = (item.id, item.author_id, data, sequence, update_connection_id)
        if item.id in added_ids:
            added_rows[item.id] = (*row, album_id, item.photo_id, item.z)
        else:
            changed_rows[item.id] = row
    return _added.bind(list(added_rows.values())) | _changed.bind(list(changed_rows.values()))


def _build_notification(change: Change, album: AlbumState) -> Notification:
    event = DoodleEvent(type=change.operation.type, sequence=change.sequence, item=change.item)
    return Notification(
        NotificationKind.CHANGE,
        album_id=str(change.album_id),
        sequence=change.sequence,
        photo_id=str(change.item.photo_id),
        user_id=str(change.item.author_id),
        # The edit withdraws the album's expiry, which only a catch-up reports.
        text="" if album.has_purge_warning else event.model_dump_json(),
    )
