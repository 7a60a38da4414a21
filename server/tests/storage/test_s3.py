import asyncio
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


async def test_sign_in_does_not_wait_for_calls_to_an_unresponsive_store(s3_session, google):
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        storage = S3Storage(s3_session, "photos", endpoint_url=f"http://127.0.0.1:{silent_server.getsockname()[1]}")
        # The default executor has at most 32 threads.
        downloads = [asyncio.create_task(storage.get_object("a.jpg")) for _ in range(32)]
        await asyncio.sleep(0)

        identity = await google.create_client().verify_id_token(google.create_id_token("mia", "Mia"), None)

        finished_count = sum(download.done() for download in downloads)
    await asyncio.gather(*downloads, return_exceptions=True)
    assert (identity.subject, finished_count) == ("mia", 0)
