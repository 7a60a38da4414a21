"""Setup and queries that the tests of the scheduled jobs share."""

import asyncio
from uuid import uuid4

from sqlalchemy import func, select, text, update

from gridoodle.doodles.models import DoodleItem
from gridoodle.notifications.models import PushToken
from gridoodle.photos.models import Photo
from tests.support.doodles import build_stroke
from tests.support.images import create_jpeg


async def update_row(context, model, row_id, **values):
    async with context.session_factory.begin() as session:
        await session.execute(update(model).where(model.id == row_id).values(**values))


async def count_rows(context, model):
    async with context.session_factory() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def list_keys(storage):
    return {stored_object.key async for stored_object in storage.list_objects()}


async def add_push_token(factory, user, token="ExponentPushToken[phone]"):
    await factory.add_rows(PushToken(token=token, user_id=user.id, registered_at=factory.context.clock.now()))


async def add_stroke(factory, photo, author):
    z = await count_rows(factory.context, DoodleItem) + 1
    item = DoodleItem(
        id=uuid4(),
        album_id=photo.album_id,
        photo_id=photo.id,
        author_id=author.id,
        updated_by=author.id,
        data=build_stroke(),
        z=z,
        sequence=0,
        created_at=factory.context.clock.now(),
    )
    await factory.add_rows(item)
    await update_row(factory.context, Photo, photo.id, doodle_count=Photo.doodle_count + 1)
    return item


async def list_posters(client, user):
    response = await client.get("/posters", headers=user.headers)
    return response.raise_for_status().json()["items"]


async def upload_poster_image(client, user, poster, content=None):
    return await client.put(
        f"/posters/{poster['id']}/image",
        data={"revision": poster["revision"]},
        files={"image": content or create_jpeg(1080, 1920)},
        headers=user.headers,
    )


async def upload_export(client, user, album, content=None, **fields):
    defaults = {"id": str(uuid4()), "albumId": str(album.id), "format": "collage", "resolution": "standard"}
    files = {"image": content or create_jpeg()}
    return await client.post("/exports", data=defaults | fields, files=files, headers=user.headers)


async def wait_for_blocked_query(context):
    """Return once another connection to the test database is waiting for a lock."""
    query = text(
        "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    async with asyncio.timeout(30):
        while True:
            async with context.session_factory() as session:
                if await session.scalar(query):
                    return
            await asyncio.sleep(0.01)
