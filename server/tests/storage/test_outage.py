"""The API on SeaweedFS, behind a proxy that can cut it off."""

from dataclasses import replace
from urllib.parse import urlsplit
from uuid import uuid4

import pytest

from gridoodle.storage.s3 import S3Storage
from tests.support.api import get_album, get_error, upload_photo
from tests.support.images import create_jpeg
from tests.support.tcp_proxy import TcpProxy

pytestmark = pytest.mark.s3


@pytest.fixture
async def proxy(s3_endpoint_url):
    async with TcpProxy("127.0.0.1", urlsplit(s3_endpoint_url).port) as proxy:
        yield proxy


@pytest.fixture
def backends(backends, s3_session, proxy):
    return replace(backends, storage=S3Storage(s3_session, "photos", endpoint_url=f"http://127.0.0.1:{proxy.port}"))


async def test_upload_during_an_outage_gets_503_and_is_stored_when_repeated(client, context, proxy, album, mia):
    photo_id, content = uuid4(), create_jpeg()
    proxy.is_available = False
    proxy.drop_connections()

    response = await upload_photo(client, mia, album, original=content, id=photo_id)
    assert get_error(response) == (503, "storage_unavailable")

    proxy.is_available = True
    await upload_photo(client, mia, album, original=content, id=photo_id)
    [photo] = (await get_album(client, mia, album))["photos"]
    assert await context.storage.get_object(photo["originalKey"]) == content


async def test_albums_and_readiness_are_unaffected_by_an_outage(app, client, factory, proxy, album, mia):
    await factory.create_photo(album, mia)
    await app.state.realtime.listener.subscribed.wait()

    proxy.is_available = False
    proxy.drop_connections()

    assert (await get_album(client, mia, album))["photoCount"] == 1
    assert (await client.get("/ready")).status_code == 200
