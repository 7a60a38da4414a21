"""The NOTIFY channel between server processes. A payload holds one notification on each line."""

from collections.abc import Iterable
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL_NAME = "gridoodle"
MAX_PAYLOAD_BYTES = 7999

SEND_PAYLOADS = select(func.pg_notify(CHANNEL_NAME, func.unnest(bindparam("payloads", type_=ARRAY(Text)))))


class NotificationKind(StrEnum):
    # `text` is the event for clients, or empty when they need a catch-up to learn what changed.
    CHANGE = "change"
    # `text` is the event for clients.
    LIVE = "live"
    # The connection shows `photo_id`, or the grid when that is empty.
    PRESENCE = "presence"
    LEAVE = "leave"
    # A process has opened a room or missed notifications, and asks all processes to repeat their presence in it.
    PRESENCE_QUERY = "presence-query"


class Notification(NamedTuple):
    """IDs stay strings, because a process only compares them. Unused fields are empty."""

    kind: str
    album_id: str
    sequence: int = 0
    photo_id: str = ""
    user_id: str = ""
    connection_id: str = ""
    text: str = ""


def encode_payloads(notifications: Iterable[Notification]) -> list[str]:
    """Pack `notifications`, in order, into as few payloads as possible. One that is too large loses its `text`."""
    payloads: list[bytearray] = []
    for notification in notifications:
        line = _encode_line(notification)
        if len(line) > MAX_PAYLOAD_BYTES:
            line = _encode_line(notification._replace(text=""))
        if payloads and len(payloads[-1]) + len(line) < MAX_PAYLOAD_BYTES:
            payloads[-1] += b"\n" + line
        else:
            payloads.append(bytearray(line))
    return [payload.decode() for payload in payloads]


def decode_payload(payload: str) -> list[Notification]:
    notifications = []
    for line in payload.split("\n"):
        kind, album_id, sequence, photo_id, user_id, connection_id, text = line.split(" ", 6)
        notifications.append(Notification(kind, album_id, int(sequence), photo_id, user_id, connection_id, text))
    return notifications


def _encode_line(notification: Notification) -> bytes:
    kind, album_id, sequence, photo_id, user_id, connection_id, text = notification
    return f"{kind} {album_id} {sequence} {photo_id} {user_id} {connection_id} {text}".encode()


async def notify_album_changed(session: AsyncSession, *, album_id: UUID, sequence: int) -> None:
    """On commit, make every process re-read the album, recheck access and send its connections a catch-up."""
    payloads = encode_payloads([Notification(NotificationKind.CHANGE, str(album_id), sequence)])
    await session.execute(SEND_PAYLOADS, {"payloads": payloads})
