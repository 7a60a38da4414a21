from datetime import timedelta

from gridoodle.cleanup import objects
from gridoodle.cleanup.objects import KEY_COLUMNS, sweep_objects
from gridoodle.database import Base
from gridoodle.posters.generation import generate_posters
from tests.support.api import list_object_keys, list_posters, upload_export, upload_poster_image

DAY = timedelta(days=1)


async def test_sweep_deletes_unreferenced_objects_older_than_24_hours(context, clock, storage, monkeypatch):
    monkeypatch.setattr(objects, "BATCH_SIZE", 2)
    for index in range(5):
        await storage.put_object(f"photos/old-{index}.jpg", b"x", "image/jpeg")
    clock.advance(timedelta(hours=2))
    await storage.put_object("photos/recent.jpg", b"x", "image/jpeg")
    clock.advance(timedelta(hours=23))

    await sweep_objects(context)

    assert await list_object_keys(storage) == {"photos/recent.jpg"}


async def test_sweep_keeps_photos_exports_and_posters(client, context, clock, storage, factory, mia, album):
    await factory.create_photo(album, mia)
    await upload_export(client, mia, album)
    clock.advance(7 * DAY)
    await generate_posters(context)
    await upload_poster_image(client, mia, (await list_posters(client, mia))[0])
    clock.advance(7 * DAY)

    await sweep_objects(context)

    assert len(await list_object_keys(storage)) == 6


def test_sweep_checks_every_column_that_holds_an_object_key():
    columns = {column for table in Base.metadata.sorted_tables for column in table.c if column.name.endswith("_key")}

    assert {str(column) for column in columns} == {str(column.expression) for column in KEY_COLUMNS}
