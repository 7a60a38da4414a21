from datetime import timedelta

from gridoodle.albums.models import Album
from gridoodle.cleanup.deletion import purge_removed_content
from gridoodle.doodles.models import DoodleItem
from gridoodle.photos.models import Photo
from tests.support.api import list_object_keys, upload_export
from tests.support.database import count_rows, update_row

DAY = timedelta(days=1)


async def test_removed_photo_is_deleted_with_its_doodles_after_30_days(context, clock, storage, factory, mia, album):
    expired = await factory.create_photo(album, mia, removed_at=clock.now() - 30 * DAY)
    recent = await factory.create_photo(album, mia, removed_at=clock.now() - 29 * DAY)
    await factory.create_doodle(expired, mia)

    await purge_removed_content(context)

    assert (await count_rows(context, Photo), await count_rows(context, DoodleItem)) == (1, 0)
    assert await list_object_keys(storage) == {recent.thumbnail_key, recent.preview_key, recent.original_key}


async def test_deleted_album_is_deleted_with_its_objects_after_30_days(client, context, clock, factory, mia, album):
    await factory.create_photo(album, mia)
    await upload_export(client, mia, album)
    await update_row(context, Album, album.id, deleted_at=clock.now())

    counts = []
    for duration in (29 * DAY, DAY):
        clock.advance(duration)
        await purge_removed_content(context)
        counts.append((await count_rows(context, Album), len(await list_object_keys(context.storage))))

    assert counts == [(1, 5), (0, 0)]
