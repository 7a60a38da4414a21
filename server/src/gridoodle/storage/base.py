from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol

from gridoodle.errors import ApiError

SIGNED_URL_LIFETIME = timedelta(hours=6)


class ObjectNotFoundError(ApiError):
    status_code = 404
    code = "object_not_found"


class StorageUnavailableError(ApiError):
    status_code = 503
    code = "storage_unavailable"


@dataclass(frozen=True)
class StoredObject:
    key: str
    modified_at: datetime


class ObjectStorage(Protocol):
    """Immutable objects by key. Write an object before its row, and delete the row before its object."""

    async def put_object(self, key: str, content: bytes, content_type: str) -> None: ...

    async def get_object(self, key: str) -> bytes: ...

    async def delete_objects(self, keys: Sequence[str]) -> None: ...

    def list_objects(self) -> AsyncIterator[StoredObject]: ...

    def create_signed_url(self, key: str) -> str:
        """Makes no request, but costs CPU time: sign many keys through `iterate_cooperatively`."""
