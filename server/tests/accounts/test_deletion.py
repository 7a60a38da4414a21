import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import select, text

from gridoodle.accounts.service import delete_user_data
from gridoodle.albums.changes import lock_album
from gridoodle.albums.models import Album
from gridoodle.cleanup.objects import sweep_objects
from gridoodle.database import Base
from gridoodle.photos.models import Photo
from gridoodle.posters.generation import generate_posters
from gridoodle.storage.base import StorageUnavailableError
from gridoodle.users.models import User
from tests.support.api import (
    get_album,
    get_error,
    list_object_keys,
    list_posters,
    refresh_session,
    sign_in,
    upload_export,
    upload_poster_image,
)
from tests.support.database import count_rows, wait_for_blocked_query


@pytest.fixture
async def mia(factory):
    return await factory.create_user("Mia", google_subject="mia")


async def delete_account(client, user):
    (await client.delete("/me", headers=user.headers)).raise_for_status()


async def find_tables_containing(context, value):
    async with context.session_factory() as session:
        return [
            name
            for name in Base.metadata.tables
            if await session.scalar(text(f"SELECT true FROM {name} r WHERE r::text ~ :value"), {"value": str(value)})
        ]


async def test_earliest_remaining_member_becomes_the_owner_on_every_client(client, factory, sockets, mia, jun, sam):
    album = await factory.create_album(mia, members=[jun, sam])
    connections = [await sockets.connect(user, album) for user in (jun, sam)]

    await delete_account(client, mia)

    albums = [(await connection.receive("sync"))["album"] for connection in connections]
    assert [(body["ownerId"], len(body["members"])) for body in albums] == [(str(jun.id), 2)] * 2


@pytest.fixture
async def other_photo(factory, jun, album):
    return await factory.create_photo(album, jun)


@pytest.fixture
async def account_data(client, context, clock, factory, mia, jun, sam, album, other_photo):
    """Gives Mia one of everything, and a doodle on Jun's photo and poster."""
    own_photo = await factory.create_photo(album, mia)
    private_album = await factory.create_album(mia)
    await factory.create_photo(private_album, mia)
    await factory.create_photo(await factory.create_album(mia, deleted_at=clock.now()), mia, removed_at=clock.now())
    await factory.create_link(other_photo, mia, guests=[sam])
    await factory.create_doodle(own_photo, jun)
    await factory.create_doodle(other_photo, mia)
    await factory.create_push_token(mia)
    await factory.create_ai_job(mia)
    await client.post("/billing/purchases", json={"receipt": "dev:premium:1"}, headers=mia.headers)
    await upload_export(client, mia, album)
    clock.advance(timedelta(days=7))
    await generate_posters(context)
    for user in (mia, jun):
        await upload_poster_image(client, user, (await list_posters(client, user))[0])


@pytest.mark.usefixtures("account_data")
async def test_only_doodle_tombstones_reference_the_deleted_account(client, context, mia):
    await delete_account(client, mia)

    assert await find_tables_containing(context, mia.id) == ["doodle_items"]


@pytest.mark.usefixtures("account_data")
async def test_only_other_users_objects_remain(client, context, mia, other_photo):
    await delete_account(client, mia)

    assert await list_object_keys(context.storage) == {
        other_photo.thumbnail_key,
        other_photo.preview_key,
        other_photo.original_key,
    }


async def test_image_of_an_earlier_poster_revision_does_not_outlive_the_account(
    client, context, clock, factory, mia, album
):
    clock.advance(timedelta(days=7))
    for _ in range(2):
        await factory.create_photo(album, mia, added_at=album.created_at)
        await generate_posters(context)
        await upload_poster_image(client, mia, (await list_posters(client, mia))[0])

    await delete_account(client, mia)

    assert await list_object_keys(context.storage) == set()


async def test_doodles_are_deleted_from_other_users_photos(client, factory, mia, jun, album):
    photo = await factory.create_photo(album, jun)
    strokes = [await factory.create_doodle(photo, user) for user in (mia, jun)]

    await delete_account(client, mia)

    assert [(await factory.reload(stroke)).data is None for stroke in strokes] == [True, False]
    assert (await factory.reload(photo)).doodle_count == 1


async def test_doodles_are_deleted_from_other_users_posters(client, context, clock, factory, mia, jun, album):
    photo = await factory.create_photo(album, jun)
    for user in (mia, jun):
        await factory.create_doodle(photo, user)
    clock.advance(timedelta(days=7))
    await generate_posters(context)

    await delete_account(client, mia)

    [poster] = await list_posters(client, jun)
    assert (poster["revision"], [doodle["authorId"] for doodle in poster["heroDoodles"]]) == (2, [str(jun.id)])


async def test_only_albums_with_another_member_remain(client, factory, mia, album):
    private_album = await factory.create_album(mia)

    await delete_account(client, mia)

    assert [await factory.reload(row) is not None for row in (album, private_album)] == [True, False]


async def test_remaining_photos_are_compacted(client, factory, mia, jun, album):
    for user in (mia, jun, mia, mia, jun):
        await factory.create_photo(album, user)

    await delete_account(client, mia)

    body = await get_album(client, jun, album)
    assert (body["layout"], [photo["cellIndex"] for photo in body["photos"]]) == (2, [0, 1])


async def test_photos_are_deleted_from_an_album_that_the_user_has_left(client, context, factory, mia, jun):
    await factory.create_photo(await factory.create_album(jun), mia)

    await delete_account(client, mia)

    assert (await count_rows(context, Photo), await list_object_keys(context.storage)) == (0, set())


async def test_member_and_guest_sockets_close(client, factory, sockets, mia, jun, album):
    shared_photo = await factory.create_photo(await factory.create_album(jun), jun)
    await factory.create_link(shared_photo, jun, guests=[mia])
    targets = (album, await factory.create_album(mia), shared_photo)
    connections = [await sockets.connect(mia, target) for target in targets]

    await delete_account(client, mia)

    assert [await connection.receive_close_code() for connection in connections] == [4404, 4404, 4404]


async def test_access_token_stops_working(client, mia):
    await delete_account(client, mia)

    assert (await client.get("/me", headers=mia.headers)).status_code == 401


@pytest.mark.parametrize("path", ["/auth/refresh", "/auth/logout"])
async def test_refresh_token_is_refused_as_that_of_a_deleted_account(client, google, mia, path):
    refresh_token = (await sign_in(client, google))["refreshToken"]

    await delete_account(client, mia)

    assert get_error(await client.post(path, json={"refreshToken": refresh_token})) == (401, "account_deleted")


async def test_revoked_token_of_another_account_is_not_reported_as_deleted(client, google, mia):
    refresh_token = (await sign_in(client, google, "jun"))["refreshToken"]

    await delete_account(client, mia)
    await client.post("/auth/logout", json={"refreshToken": refresh_token})

    assert get_error(await refresh_session(client, refresh_token)) == (401, "invalid_refresh_token")


async def test_repeated_request_succeeds(client, mia, album):
    responses = await asyncio.gather(*(client.delete("/me", headers=mia.headers) for _ in range(3)))

    assert [response.status_code for response in responses] == [204, 204, 204]


async def test_both_members_deleting_at_once_leave_no_album(client, context, factory, mia, jun, album):
    await factory.create_album(jun, members=[mia])

    await asyncio.gather(delete_account(client, mia), delete_account(client, jun))

    assert await count_rows(context, Album) == 0


async def test_photo_added_while_the_deletion_waits_is_deleted_too(client, context, factory, mia, album):
    async with context.session_factory.begin() as session:
        await lock_album(session, album.id)
        deletion = asyncio.create_task(delete_account(client, mia))
        await wait_for_blocked_query(context)
        await factory.create_photo(album, mia)

    await deletion

    assert (await count_rows(context, Photo), await list_object_keys(context.storage)) == (0, set())


async def test_refresh_during_the_deletion_is_refused_without_a_deadlock(client, context, clock, google, mia):
    refresh_token = (await sign_in(client, google))["refreshToken"]

    async with context.session_factory.begin() as session:
        await session.execute(select(User).where(User.id == mia.id).with_for_update())
        refresh = asyncio.create_task(refresh_session(client, refresh_token))
        await wait_for_blocked_query(context)
        await delete_user_data(session, mia.id, clock.now())

    assert get_error(await refresh) == (401, "account_deleted")


async def test_poster_job_during_the_deletion_finishes_without_the_users_doodles(
    client, context, clock, factory, mia, jun, album
):
    photo = await factory.create_photo(album, jun)
    for user in (mia, jun):
        await factory.create_doodle(photo, user)
    clock.advance(timedelta(days=7))

    async with context.session_factory.begin() as session, asyncio.timeout(30):
        await delete_user_data(session, mia.id, clock.now())
        await generate_posters(context)

    [poster] = await list_posters(client, jun)
    assert [doodle["authorId"] for doodle in poster["heroDoodles"]] == [str(jun.id)]


async def test_storage_outage_leaves_the_objects_to_the_sweep(client, context, clock, factory, mia, album, monkeypatch):
    await factory.create_photo(album, mia)
    with monkeypatch.context() as patch:
        patch.setattr(context.storage, "delete_objects", AsyncMock(side_effect=StorageUnavailableError))
        await delete_account(client, mia)
    clock.advance(timedelta(days=2))

    await sweep_objects(context)

    assert await list_object_keys(context.storage) == set()
