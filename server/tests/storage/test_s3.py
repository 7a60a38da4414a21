import socket
from urllib.parse import urlsplit

import pytest

from gridoodle.storage.base import StorageUnavailableError
from gridoodle.storage.s3 import CLIENT_CONFIG, S3Storage


@pytest.mark.parametrize("public_endpoint_url", [None, "https://media.example.com"])
def test_signed_url_has_the_address_that_boto3_presigns(s3_session, public_endpoint_url):
    client = s3_session.client("s3", endpoint_url=public_endpoint_url, config=CLIENT_CONFIG)
    expected_url = client.generate_presigned_url("get_object", {"Bucket": "photos", "Key": "a/b c.jpg"})

    url = S3Storage(s3_session, "photos", public_endpoint_url=public_endpoint_url).create_signed_url("a/b c.jpg")

    assert urlsplit(url)[:3] == urlsplit(expected_url)[:3]


async def test_unreachable_store_is_reported_as_unavailable(s3_session):
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        storage = S3Storage(s3_session, "photos", endpoint_url=f"http://127.0.0.1:{refusing_socket.getsockname()[1]}")

        with pytest.raises(StorageUnavailableError):
            await storage.put_object("a.jpg", b"content", "image/jpeg")
