import socket
from datetime import datetime
from urllib.parse import parse_qs, urlsplit

import boto3
import pytest

from gridoodle.storage.base import StorageUnavailableError
from gridoodle.storage.s3 import CLIENT_CONFIG, S3Storage


@pytest.mark.parametrize("session_token", [None, "temporary/token+="])
@pytest.mark.parametrize("public_endpoint_url", [None, "https://media.example.com:443", "http://192.0.2.7:8333"])
def test_signed_url_equals_the_one_that_boto3_presigns(monkeypatch, public_endpoint_url, session_token):
    session = boto3.Session("key", "secret", session_token, "eu-west-1")
    client = session.client("s3", endpoint_url=public_endpoint_url, config=CLIENT_CONFIG)
    expected_url = urlsplit(client.generate_presigned_url("get_object", {"Bucket": "photos", "Key": "é c.jpg"}, 21600))
    expected_query = parse_qs(expected_url.query)
    monkeypatch.setattr("time.time", datetime.fromisoformat(expected_query["X-Amz-Date"][0]).timestamp)

    url = urlsplit(S3Storage(session, "photos", public_endpoint_url=public_endpoint_url).create_signed_url("é c.jpg"))

    assert (url[:3], parse_qs(url.query)) == (expected_url[:3], expected_query)


async def test_unreachable_store_is_reported_as_unavailable(s3_session):
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        storage = S3Storage(s3_session, "photos", endpoint_url=f"http://127.0.0.1:{refusing_socket.getsockname()[1]}")

        with pytest.raises(StorageUnavailableError):
            await storage.put_object("a.jpg", b"content", "image/jpeg")
