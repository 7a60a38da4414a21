import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.api import get_album, get_error, upload_photo


@pytest.fixture
def create_grid(factory, album, mia):
    """Fill the album from a string with one character a cell, where "." is empty."""

    async def create_photos(cells):
        return {
            name: await factory.create_photo(album, mia, cell_index=index, preview_key=name)
            for index, name in enumerate(cells)
            if name != "."
        }

    return create_photos


def describe_grid(response):
    album = response.raise_for_status().json()
    names = {photo["cellIndex"]: photo["previewKey"] for photo in album["photos"]}
    assert len(names) == album["photoCount"]
    return "".join(names.get(index, ".") for index in range(album["layout"]))


async def remove_photo(client, user, photo):
    return await client.delete(f"/photos/{photo.id}", headers=user.headers)


async def restore_photo(client, user, photo):
    return await client.post(f"/photos/{photo.id}/restore", headers=user.headers)


async def swap_photos(client, user, photo, other_photo, **overrides):
    body = {
        "photoId": str(photo.id),
        "cellIndex": other_photo.cell_index,
        "otherPhotoId": str(other_photo.id),
        "otherCellIndex": photo.cell_index,
    }
    return await client.post(f"/albums/{photo.album_id}/swap", json=body | overrides, headers=user.headers)


@pytest.mark.parametrize(
    ("cells", "preferred_index", "expected_index"),
    [("ABCDE", 7, 7), ("ABCD..E", 6, 7), ("ABCD....E", 8, 4), ("A", 9, 1), ("ABCD", 0, 4)],
    ids=["free", "occupied", "wraps around", "outside the layout", "layout grows"],
)
async def test_cell_index_is_a_preference(client, album, mia, create_grid, cells, preferred_index, expected_index):
    await create_grid(cells)

    response = await upload_photo(client, mia, album, cellIndex=preferred_index)

    assert response.json()["cellIndex"] == expected_index


@pytest.mark.parametrize(
    ("cells", "expected_cells"),
    [("ABCDEF", "A.CDEF..."), ("ABCD", "ACD"), ("E.B.A.C.D", "EACD"), ("B", ".")],
)
async def test_removal_compacts_cells_only_when_the_layout_shrinks(client, mia, create_grid, cells, expected_cells):
    photos = await create_grid(cells)

    assert describe_grid(await remove_photo(client, mia, photos["B"])) == expected_cells


@pytest.mark.parametrize("cells", ["B", "BA", "AB", "ABCD", "ABCDE....", "ACDEF..B.", "ABCDEFGHIJ......"])
async def test_restore_undoes_a_removal(client, mia, create_grid, cells):
    photos = await create_grid(cells)
    await remove_photo(client, mia, photos["B"])

    assert describe_grid(await restore_photo(client, mia, photos["B"])) == cells


async def test_repeated_removal_and_restore_take_one_sequence_number_each(client, mia, create_grid):
    photo = (await create_grid("AB"))["A"]

    responses = [await send(client, mia, photo) for send in (remove_photo, remove_photo, restore_photo, restore_photo)]

    assert [response.json()["sequence"] for response in responses] == [1, 1, 2, 2]


async def test_restore_into_an_album_that_filled_up_is_refused(client, factory, album, mia):
    photos = await factory.create_photos(album, mia, 16)
    await remove_photo(client, mia, photos[0])
    await upload_photo(client, mia, album)

    assert get_error(await restore_photo(client, mia, photos[0])) == (409, "album_full")


async def test_restore_moves_the_photos_doodles_above_every_cursor(client, factory, album, mia, jun):
    photo = await factory.create_photo(album, mia)
    doodle = await factory.create_doodle(photo, jun)
    cursor = (await remove_photo(client, mia, photo)).json()["sequence"]

    album_sequence = (await restore_photo(client, mia, photo)).json()["sequence"]

    assert cursor < (await factory.reload(doodle)).sequence <= album_sequence


async def test_owner_and_adder_can_remove_a_photo(client, factory, album, mia, jun):
    first_photo, second_photo = await factory.create_photos(album, jun, 2)

    await remove_photo(client, mia, first_photo)
    await remove_photo(client, jun, second_photo)

    assert (await get_album(client, mia, album))["photoCount"] == 0


async def test_participant_cannot_remove_another_members_photo(client, jun, create_grid):
    assert get_error(await remove_photo(client, jun, (await create_grid("A"))["A"])) == (403, "foreign_photo")


async def test_any_member_can_swap_and_a_retry_changes_nothing(client, jun, create_grid):
    photos = await create_grid("ABCD")

    responses = [await swap_photos(client, jun, photos["A"], photos["C"]) for _ in range(2)]

    assert [(describe_grid(response), response.json()["sequence"]) for response in responses] == [("CBAD", 1)] * 2


async def test_swap_from_a_stale_grid_keeps_one_photo_in_each_cell(client, mia, jun, create_grid):
    photos = await create_grid("ABCD")
    await swap_photos(client, mia, photos["A"], photos["B"])

    assert describe_grid(await swap_photos(client, jun, photos["A"], photos["D"])) == "DBCA"


async def test_swap_outside_the_layout_is_refused(client, mia, create_grid):
    photos = await create_grid("AB")

    response = await swap_photos(client, mia, photos["A"], photos["B"], otherCellIndex=2)

    assert get_error(response) == (409, "cell_out_of_range")


async def test_swap_with_a_photo_of_another_album_is_refused(client, factory, mia, create_grid):
    photos = await create_grid("AB")
    other_photo = await factory.create_photo(await factory.create_album(mia), mia)

    assert get_error(await swap_photos(client, mia, photos["B"], other_photo)) == (404, "photo_not_found")


async def test_any_member_can_move_the_crop(client, album, mia, jun, create_grid):
    photo = (await create_grid("A"))["A"]

    await client.patch(f"/photos/{photo.id}", json={"cropOffset": 0.25}, headers=jun.headers)

    assert (await get_album(client, mia, album))["photos"][0]["cropOffset"] == 0.25


@pytest.mark.parametrize("crop_offset", [-0.1, 1.1, "NaN", None])
async def test_crop_offset_outside_0_to_1_is_refused(client, mia, create_grid, crop_offset):
    photo = (await create_grid("A"))["A"]

    response = await client.patch(f"/photos/{photo.id}", json={"cropOffset": crop_offset}, headers=mia.headers)

    assert get_error(response) == (422, "invalid_request")


async def test_database_rejects_two_photos_in_one_cell(factory, album, mia):
    await factory.create_photo(album, mia, cell_index=0)

    with pytest.raises(IntegrityError, match="ex_photos_cell"):
        await factory.create_photo(album, mia, cell_index=0)
