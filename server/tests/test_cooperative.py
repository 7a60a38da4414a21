import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from gridoodle import cooperative
from gridoodle.posters.generation import generate_posters
from tests.support.api import upload_export


@pytest.fixture
async def listed_content(client, context, clock, factory, mia, jun, album):
    """Three of each thing that Mia can list: own photos, exports and shared photos."""
    other_album = await factory.create_album(jun)
    for _ in range(3):
        await factory.create_photo(album, mia, original_key=None)
        await upload_export(client, mia, album)
        await factory.create_link(await factory.create_photo(other_album, jun), jun, guests=[mia])
    clock.advance(timedelta(days=7))
    await generate_posters(context)


@pytest.mark.usefixtures("listed_content")
@pytest.mark.parametrize("path", ["/albums", "/albums/{album_id}/exports", "/shared-photos", "/posters"])
async def test_listing_yields_to_the_event_loop_while_it_signs_urls(client, storage, mia, album, monkeypatch, path):
    url_counts, loop_iteration = Counter(), asyncio.Event()

    def count_signing(_key):
        nonlocal loop_iteration
        if loop_iteration.is_set():
            loop_iteration = asyncio.Event()
        url_counts[loop_iteration] += 1
        asyncio.get_running_loop().call_soon(loop_iteration.set)
        return "https://media.invalid"

    monkeypatch.setattr(storage, "create_signed_url", count_signing)
    monkeypatch.setattr(cooperative, "TIME_SLICE_SECONDS", 0)

    await client.get(path.format(album_id=album.id), headers=mia.headers)

    assert list(url_counts.values()) == [2, 2, 2]
