import pytest


@pytest.fixture
async def photo(factory, album, mia):
    return await factory.create_photo(album, mia)


@pytest.fixture
async def guest(factory, photo, mia):
    guest = await factory.create_user("Sam")
    await factory.create_link(photo, mia, guests=[guest])
    return guest


@pytest.fixture
async def mia_socket(sockets, mia, album, photo):
    return await sockets.connect(mia, album)


@pytest.fixture
async def jun_socket(sockets, jun, album, photo):
    return await sockets.connect(jun, album)
