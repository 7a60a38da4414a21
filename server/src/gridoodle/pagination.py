"""Opaque keyset cursors: the sort key of the last row of a page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import UTC, datetime
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter

from gridoodle.errors import InvalidRequestError

CURSOR_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(CURSOR_ADAPTER.dump_json((timestamp, row_id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        timestamp, row_id = CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
        return timestamp.astimezone(UTC), row_id
    except (ValueError, OverflowError) as error:
        raise InvalidRequestError("cursor is not a value returned as nextCursor") from error
