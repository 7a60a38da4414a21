from datetime import timedelta

from tests.support.api import get_album


async def sign_urls(client, user, keys):
    response = await client.post("/media/urls", json={"keys": keys}, headers=user.headers)
    return {image["key"]: image["url"] for image in response.json()}


def get_keys(photo):
    return [photo.thumbnail_key, photo.preview_key, photo.original_key]


async def test_expired_url_can_be_signed_again(client, factory, clock, album, mia):
    photo = await factory.create_photo(album, mia)
    old_url = (await get_album(client, mia, album))["photos"][0]["previewUrl"]
    clock.advance(timedelta(hours=7))

    new_url = (await sign_urls(client, mia, [photo.preview_key]))[photo.preview_key]

    assert [(await client.get(url)).status_code for url in (old_url, new_url)] == [403, 200]


async def test_member_gets_every_image_of_a_photo_and_no_unknown_key(client, factory, album, mia, jun):
    keys = get_keys(await factory.create_photo(album, mia))

    assert set(await sign_urls(client, jun, [*keys, "photos/unknown.jpg"])) == set(keys)


async def test_guest_gets_only_the_shared_photo_without_its_original(client, factory, album, mia, sam):
    shared_photo, other_photo = await factory.create_photos(album, mia, 2)
    await factory.create_link(shared_photo, mia, guests=[sam])

    urls = await sign_urls(client, sam, get_keys(shared_photo) + get_keys(other_photo))

    assert set(urls) == {shared_photo.thumbnail_key, shared_photo.preview_key}
