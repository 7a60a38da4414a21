import socket

import pytest

from gridoodle.storage.base import StorageUnavailableError
from gridoodle.storage.s3 import S3Storage


async def test_unreachable_store_is_reported_as_unavailable(s3_session):
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        storage = S3Storage(s3_session, "photos", endpoint_url=f"http://127.0.0.1:{refusing_socket.getsockname()[1]}")

        with pytest.raises(StorageUnavailableError):
            await storage.put_object("a.jpg", b"content", "image/jpeg")
