import re

import pytest

from tests.support.api import get_error


@pytest.fixture
async def photo(factory, album, mia, jun):
    await factory.create_photo(album, jun)
    return await factory.create_photo(album, mia)


async def create_link(client, user, photo):
    return (await client.post(f"/photos/{photo.id}/link", headers=user.headers)).json()


async def accept_link(client, user, token):
    return await client.post("/links/accept", json={"token": token}, headers=user.headers)


async def list_shared_photos(client, user):
    return (await client.get("/shared-photos", headers=user.headers)).json()


async def test_link_has_a_128_bit_token(client, photo, mia):
    link = await create_link(client, mia, photo)

    assert re.fullmatch("[0-9a-f]{32}", link["token"])
    assert link["url"] == f"https://gridoodle.test/d/{link['token']}"


async def test_repeated_request_returns_the_same_link(client, photo, mia):
    assert await create_link(client, mia, photo) == await create_link(client, mia, photo)


async def test_guest_finds_the_photo_once_after_accepting_several_links(client, photo, mia, jun, sam):
    for sharer in (mia, mia, jun):
        await accept_link(client, sam, (await create_link(client, sharer, photo))["token"])

    assert [shared["photo"]["id"] for shared in await list_shared_photos(client, sam)] == [str(photo.id)]


async def test_guest_learns_nothing_about_the_album(client, album, photo, mia, jun, sam):
    response = await accept_link(client, sam, (await create_link(client, mia, photo))["token"])

    shared = response.json()
    assert (shared["albumId"], shared["photo"]["originalUrl"], shared["photo"]["cellIndex"]) == (None, None, 0)
    secrets = [str(album.id), album.title, album.invite_code, str(jun.id), "Jun", "@example.com"]
    assert [secret for secret in secrets if secret in response.text] == []


async def test_authors_are_those_of_the_shared_photo(client, factory, photo, mia, jun, sam):
    await factory.create_link(photo, mia, guests=[sam])
    await factory.create_doodle(photo, jun)

    [shared] = await list_shared_photos(client, sam)

    assert [(author["displayName"], author["colorIndex"]) for author in shared["authors"]] == [("Jun", 1), ("Mia", 0)]


async def test_member_who_opens_a_link_gets_the_album_and_is_no_guest(client, album, photo, mia, jun):
    response = await accept_link(client, jun, (await create_link(client, mia, photo))["token"])

    assert response.json()["albumId"] == str(album.id)
    assert await list_shared_photos(client, jun) == []


async def test_unknown_token_is_refused(client, sam):
    assert get_error(await accept_link(client, sam, "0" * 32)) == (404, "invalid_link")


@pytest.mark.parametrize("path", ["/photos/{photo.id}/link", "/photos/{photo.id}", "/albums/{photo.album_id}"])
async def test_deleting_the_link_photo_or_album_ends_guest_access(client, factory, photo, mia, sam, path):
    link = await factory.create_link(photo, mia, guests=[sam])

    await client.delete(path.format(photo=photo), headers=mia.headers)

    assert await list_shared_photos(client, sam) == []
    assert get_error(await accept_link(client, sam, link.token)) == (404, "invalid_link")


async def test_participant_revokes_only_their_own_link(client, factory, photo, mia, jun, sam):
    links = [await factory.create_link(photo, creator) for creator in (mia, jun)]

    await client.delete(f"/photos/{photo.id}/link", headers=jun.headers)

    assert [(await accept_link(client, sam, link.token)).status_code for link in links] == [200, 404]


async def test_owner_revokes_every_link(client, factory, photo, mia, jun, sam):
    links = [await factory.create_link(photo, creator) for creator in (mia, jun)]

    await client.delete(f"/photos/{photo.id}/link", headers=mia.headers)

    assert [(await accept_link(client, sam, link.token)).status_code for link in links] == [404, 404]


async def test_guest_removes_the_photo_only_from_their_own_list(client, factory, photo, mia, sam):
    other_guest = await factory.create_user("Kai")
    await factory.create_link(photo, mia, guests=[sam, other_guest])

    await client.delete(f"/shared-photos/{photo.id}", headers=sam.headers)

    assert [len(await list_shared_photos(client, guest)) for guest in (sam, other_guest)] == [0, 1]


async def test_photo_of_a_purged_album_is_read_only_for_free_guests(client, factory, clock, mia, sam):
    photo = await factory.create_photo(await factory.create_album(mia, originals_purged_at=clock.now()), mia)
    guests = [sam, await factory.create_user("Kai", is_premium=True)]
    await factory.create_link(photo, mia, guests=guests)

    assert [(await list_shared_photos(client, guest))[0]["isReadOnly"] for guest in guests] == [True, False]
