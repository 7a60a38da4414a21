from uuid import uuid4

import pytest
from sqlalchemy import delete, select, update
from sqlalchemy.exc import IntegrityError

from gridoodle.albums.models import Album
from gridoodle.doodles.models import DoodleItem
from gridoodle.doodles.service import select_photo_authors
from gridoodle.photos.models import Photo
from tests.support.doodles import build_stroke, build_text

AUTHOR_ID, OTHER_ID = uuid4(), uuid4()


def build_row(photo, author_id=AUTHOR_ID, **columns):
    defaults = {"updated_by": author_id, "data": build_stroke(), "z": 1, "sequence": 1, "created_at": photo.added_at}
    return DoodleItem(id=uuid4(), album_id=photo.album_id, photo_id=photo.id, author_id=author_id, **defaults | columns)


@pytest.fixture
async def photo(factory):
    owner = await factory.create_user()
    return await factory.create_photo(await factory.create_album(owner), owner)


@pytest.fixture
async def item(factory, photo):
    item = build_row(photo)
    await factory.add_rows(item)
    return item


@pytest.fixture
def execute(session_factory):
    async def execute_statement(statement):
        async with session_factory.begin() as session:
            return await session.execute(statement)

    return execute_statement


async def test_an_insert_in_another_users_name_is_rejected(factory, photo):
    with pytest.raises(IntegrityError, match="is not the author"):
        await factory.add_rows(build_row(photo, updated_by=OTHER_ID))


async def test_the_author_changes_an_item(execute, factory, item):
    await execute(update(DoodleItem).values(data=build_text(), updated_by=AUTHOR_ID))

    assert (await factory.reload(item)).data == build_text()


@pytest.mark.parametrize("values", [{"updated_by": OTHER_ID}, {}], ids=["another user", "no user"])
async def test_a_change_by_anyone_else_is_rejected(execute, item, values):
    with pytest.raises(IntegrityError, match="is not the author"):
        await execute(update(DoodleItem).values(data=None, **values))


async def test_the_author_cannot_be_replaced(execute, item):
    with pytest.raises(IntegrityError, match="are fixed"):
        await execute(update(DoodleItem).values(author_id=OTHER_ID, updated_by=OTHER_ID))


async def test_a_tombstone_cannot_be_filled_again(execute, item):
    await execute(update(DoodleItem).values(data=None, updated_by=AUTHOR_ID))

    with pytest.raises(IntegrityError, match="is deleted"):
        await execute(update(DoodleItem).values(data=build_stroke(), updated_by=AUTHOR_ID))


async def test_a_row_is_renumbered_without_its_author(execute, factory, item):
    await execute(update(DoodleItem).values(sequence=9))

    assert (await factory.reload(item)).sequence == 9


async def test_a_direct_delete_is_rejected(execute, item):
    with pytest.raises(IntegrityError, match="only deleted together with its photo"):
        await execute(delete(DoodleItem))


@pytest.mark.parametrize("parent_model", [Photo, Album])
async def test_a_cascade_deletes_the_item(execute, factory, item, parent_model):
    await execute(delete(parent_model))

    assert await factory.reload(item) is None


async def test_photo_authors_lists_each_author_of_a_current_item_once(execute, factory, photo):
    rows = [build_row(photo), build_row(photo), build_row(photo, OTHER_ID), build_row(photo, uuid4(), data=None)]
    await factory.add_rows(*rows)

    pairs = await execute(select_photo_authors(select(Photo.id)))

    assert sorted(map(tuple, pairs)) == sorted([(photo.id, AUTHOR_ID), (photo.id, OTHER_ID)])
