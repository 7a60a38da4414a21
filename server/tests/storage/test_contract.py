"""What the server relies on from object storage, checked against a real S3 server and the disk stand-in."""

import asyncio
from datetime import UTC, datetime, timedelta

import httpx
import pytest
from fastapi import FastAPI

from dev.disk_storage import DiskStorage
from gridoodle.clock import SystemClock
from gridoodle.error_handlers import add_error_handlers
from gridoodle.storage.base import SIGNED_URL_LIFETIME, ObjectNotFoundError
from gridoodle.storage.s3 import S3Storage
from tests.support.api import list_object_keys
from tests.support.live_server import serve_app

KEY = "photos/1/preview.jpg"


@pytest.fixture
def url_lifetime():
    return SIGNED_URL_LIFETIME


@pytest.fixture(params=["disk", pytest.param("s3", marks=pytest.mark.s3)])
async def storage(request, tmp_path, url_lifetime):
    if request.param == "s3":
        session, endpoint_url = request.getfixturevalue("s3_session"), request.getfixturevalue("s3_endpoint_url")
        storage = S3Storage(session, "photos", endpoint_url=endpoint_url, url_lifetime=url_lifetime)
        await storage.delete_objects(list(await list_object_keys(storage)))
        yield storage
    else:
        app = FastAPI()
        add_error_handlers(app)
        async with serve_app(app) as server:
            storage = DiskStorage(tmp_path, server.url, "secret", SystemClock(), url_lifetime)
            app.include_router(storage.create_router())
            yield storage


@pytest.fixture(autouse=True)
async def stored_object(storage):
    await storage.put_object(KEY, b"content", "image/jpeg")


async def fetch_url(url):
    async with httpx.AsyncClient(trust_env=False, timeout=30) as client:
        return await client.get(url)


async def test_stored_content_is_read_back(storage):
    assert await storage.get_object(KEY) == b"content"


async def test_missing_object_raises(storage):
    with pytest.raises(ObjectNotFoundError):
        await storage.get_object("photos/missing.jpg")


async def test_listing_has_keys_and_modification_times(storage):
    [stored_object] = [item async for item in storage.list_objects()]

    assert stored_object.key == KEY
    assert abs(stored_object.modified_at - datetime.now(UTC)) < timedelta(hours=1)


async def test_delete_accepts_missing_keys_and_more_than_1000(storage):
    await storage.put_object("photos/remaining.jpg", b"content", "image/jpeg")

    await storage.delete_objects([*(f"photos/missing-{index}.jpg" for index in range(1000)), KEY])

    assert await list_object_keys(storage) == {"photos/remaining.jpg"}


async def test_signed_url_serves_the_content_with_its_type(storage):
    response = await fetch_url(storage.create_signed_url(KEY))

    assert (response.content, response.headers["Content-Type"]) == (b"content", "image/jpeg")


async def test_signed_url_of_a_deleted_object_is_not_found(storage):
    await storage.delete_objects([KEY])

    assert (await fetch_url(storage.create_signed_url(KEY))).status_code == 404


async def test_url_without_a_signature_is_refused(storage):
    assert (await fetch_url(storage.create_signed_url(KEY).partition("?")[0])).status_code == 403


async def test_signature_of_another_key_is_refused(storage):
    url = storage.create_signed_url("photos/2/preview.jpg").replace("photos/2/", "photos/1/")

    assert (await fetch_url(url)).status_code == 403


@pytest.mark.parametrize("url_lifetime", [timedelta(seconds=1)])
async def test_expired_url_is_refused(storage):
    url = storage.create_signed_url(KEY)
    await asyncio.sleep(2)

    assert (await fetch_url(url)).status_code == 403
