"""S3Storage signs without a request, so these tests need no server."""

import time
from urllib.parse import parse_qs, urlsplit

import boto3
import pytest

from gridoodle.storage.s3 import S3Storage


@pytest.fixture
def session():
    return boto3.Session("first-key", "secret", region_name="eu-west-1")


@pytest.fixture
def signed_paths(session):
    paths = []
    session.events.register("before-sign.s3", lambda request, **_: paths.append(urlsplit(request.url).path))
    return paths


def test_url_is_signed_for_the_public_endpoint_and_six_hours(session):
    storage = S3Storage(
        session, "photos", endpoint_url="http://s3.invalid", public_endpoint_url="https://media.invalid"
    )

    address, query = storage.create_signed_url("a.jpg").split("?")

    assert (address, parse_qs(query)["X-Amz-Expires"]) == ("https://media.invalid/photos/a.jpg", ["21600"])


def test_each_key_is_signed_once(session, signed_paths):
    storage = S3Storage(session, "photos")

    for key in ("a.jpg", "b.jpg", "a.jpg"):
        storage.create_signed_url(key)

    assert signed_paths == ["/a.jpg", "/b.jpg"]


def test_key_is_signed_again_after_an_hour(session, signed_paths):
    storage = S3Storage(session, "photos")
    storage.create_signed_url("a.jpg")

    storage._signed_urls.expire(time.monotonic() + 3600)
    storage.create_signed_url("a.jpg")

    assert signed_paths == ["/a.jpg", "/a.jpg"]


def test_url_is_not_reused_after_the_credentials_change(session):
    storage = S3Storage(session, "photos")
    storage.create_signed_url("a.jpg")

    session.get_credentials().access_key = "second-key"

    assert "X-Amz-Credential=second-key" in storage.create_signed_url("a.jpg")
