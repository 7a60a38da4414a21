"""Object storage in a directory, with signed, expiring URLs like those of S3."""

import asyncio
import hmac
import os
from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse

from gridoodle.clock import Clock
from gridoodle.errors import ApiError
from gridoodle.storage.base import SIGNED_URL_LIFETIME, ObjectNotFoundError, StoredObject


class InvalidSignatureError(ApiError):
    status_code = 403
    code = "invalid_signature"


@dataclass
class DiskStorage:
    directory: Path
    public_url: str
    secret: str
    clock: Clock
    url_lifetime: timedelta = SIGNED_URL_LIFETIME

    async def put_object(self, key: str, content: bytes, content_type: str) -> None:
        await asyncio.to_thread(self._write_file, self.directory / key, content)

    async def get_object(self, key: str) -> bytes:
        return await asyncio.to_thread(self._get_existing_path(key).read_bytes)

    async def delete_objects(self, keys: Sequence[str]) -> None:
        for key in keys:
            (self.directory / key).unlink(missing_ok=True)

    async def list_objects(self) -> AsyncIterator[StoredObject]:
        for path in sorted(path for path in self.directory.rglob("*") if path.is_file()):
            modified_at = datetime.fromtimestamp(path.stat().st_mtime, UTC)
            yield StoredObject(path.relative_to(self.directory).as_posix(), modified_at)

    def create_signed_url(self, key: str) -> str:
        expires = int((self.clock.now() + self.url_lifetime).timestamp())
        return f"{self.public_url}/dev/objects/{key}?expires={expires}&signature={self._sign(key, expires)}"

    def create_router(self) -> APIRouter:
        """Create the route that serves the signed URLs."""
        router = APIRouter()

        @router.get("/dev/objects/{key:path}")
        async def get_signed_object(key: str, expires: int = 0, signature: str = "") -> FileResponse:
            is_authentic = hmac.compare_digest(signature.encode(), self._sign(key, expires).encode())
            if not is_authentic or expires < self.clock.now().timestamp():
                raise InvalidSignatureError(f"The URL for key={key!r} has expired or has an invalid signature")
            return FileResponse(self._get_existing_path(key))

        return router

    def _sign(self, key: str, expires: int) -> str:
        return hmac.new(self.secret.encode(), f"{key}:{expires}".encode(), "sha256").hexdigest()

    def _get_existing_path(self, key: str) -> Path:
        path = self.directory / key
        if not path.is_file():
            raise ObjectNotFoundError(f"No object has key={key!r}")
        return path

    def _write_file(self, path: Path, content: bytes) -> None:
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)
        # The sweep of unreferenced objects compares this time with the adjustable clock.
        timestamp = self.clock.now().timestamp()
        os.utime(path, (timestamp, timestamp))
