import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from PIL import Image

from gridoodle.exports.models import Export
from gridoodle.users.models import User
from tests.support.api import get_error, list_object_keys, upload_export
from tests.support.database import count_rows, update_row
from tests.support.images import create_jpeg, decode_image, encode_image


async def test_export_is_stored_at_full_size_with_a_thumbnail(client, mia, album):
    content = encode_image(Image.new("RGB", (1024, 2048), "teal"), "PNG")

    export = (await upload_export(client, mia, album, content, format="scrapbook")).json()

    sizes = [decode_image((await client.get(export[name])).content).size for name in ("imageUrl", "thumbnailUrl")]
    assert (export["format"], export["width"], export["height"]) == ("scrapbook", 1024, 2048)
    assert sizes == [(1024, 2048), (512, 1024)]


async def test_members_see_all_exports_of_the_album_newest_first(client, clock, factory, mia, jun, album):
    await upload_export(client, mia, await factory.create_album(mia))
    for user in (mia, jun):
        clock.advance(timedelta(minutes=1))
        await upload_export(client, user, album)

    exports = (await client.get(f"/albums/{album.id}/exports", headers=mia.headers)).json()

    assert [export["createdBy"] for export in exports] == [str(jun.id), str(mia.id)]


async def test_resent_export_returns_the_first_and_stores_nothing(client, storage, mia, album):
    first = (await upload_export(client, mia, album)).json()

    second = (await upload_export(client, mia, album, id=first["id"])).json()

    assert (second, len(await list_object_keys(storage))) == (first, 2)


async def test_concurrent_uploads_of_one_id_make_one_export(client, context, mia, album):
    export_id = str(uuid4())

    responses = await asyncio.gather(*(upload_export(client, mia, album, id=export_id) for _ in range(5)))

    assert (len({response.json()["imageKey"] for response in responses}), await count_rows(context, Export)) == (1, 1)


async def test_concurrent_uploads_of_one_id_leave_only_its_objects(client, storage, mia, album):
    export_id = str(uuid4())

    response, *_ = await asyncio.gather(*(upload_export(client, mia, album, id=export_id) for _ in range(5)))

    assert await list_object_keys(storage) == {response.json()["imageKey"], response.json()["thumbnailKey"]}


async def test_account_deleted_during_the_upload_leaves_no_object(client, storage, jun, album, monkeypatch):
    put_object = storage.put_object

    async def delete_account_and_put(*arguments):
        await client.delete("/me", headers=jun.headers)
        await put_object(*arguments)

    monkeypatch.setattr(storage, "put_object", delete_account_and_put)

    response = await upload_export(client, jun, album)

    assert (response.status_code, await list_object_keys(storage)) == (404, set())


async def test_id_of_another_members_export_is_a_conflict(client, mia, jun, album):
    export = (await upload_export(client, mia, album)).json()

    response = await upload_export(client, jun, album, id=export["id"])

    assert get_error(response) == (409, "id_conflict")


async def test_non_member_can_neither_add_nor_list_exports(client, album, sam):
    upload_response = await upload_export(client, sam, album)
    list_response = await client.get(f"/albums/{album.id}/exports", headers=sam.headers)

    assert (upload_response.status_code, list_response.status_code) == (404, 404)


async def test_only_members_can_sign_an_exports_keys(client, mia, jun, sam, album):
    export = (await upload_export(client, mia, album)).json()
    body = {"keys": [export["imageKey"], export["thumbnailKey"]]}

    responses = [await client.post("/media/urls", json=body, headers=user.headers) for user in (jun, sam)]

    assert [len(response.json()) for response in responses] == [2, 0]


@pytest.mark.parametrize(("days_left", "expected_status"), [(1, 200), (-29, 200), (-30, 403), (None, 403)])
async def test_high_resolution_needs_a_plan_that_ended_under_30_days_ago(
    client, context, clock, mia, album, days_left, expected_status
):
    await update_row(context, User, mia.id, premium_until=days_left and clock.now() + timedelta(days=days_left))

    response = await upload_export(client, mia, album, create_jpeg(4096, 64), resolution="high")

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("content", "expected_status"),
    [(create_jpeg(2049, 64), 422), (create_jpeg(640, 480)[:2000], 422), (b"plain text", 415)],
    ids=["too_large", "truncated", "not_an_image"],
)
async def test_invalid_image_is_refused_and_changes_nothing(client, context, mia, album, content, expected_status):
    response = await upload_export(client, mia, album, content)

    assert response.status_code == expected_status
    assert (await count_rows(context, Export), await list_object_keys(context.storage)) == (0, set())


async def test_purged_album_can_still_be_exported(client, clock, factory, mia):
    album = await factory.create_album(mia, originals_purged_at=clock.now())

    assert (await upload_export(client, mia, album)).status_code == 200
