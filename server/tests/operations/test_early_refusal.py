"""Input past a limit is refused before the server buffers or decodes it. test_request_limits.py covers body sizes."""

import struct
from uuid import uuid4

import pytest

from tests.support.doodles import build_add, build_stroke, build_text
from tests.support.sockets import SocketFactory

MASKED_TEXT_FRAME_WITH_64_BIT_LENGTH = b"\x81\xff"


@pytest.fixture
async def socket(live_server, album, mia):
    async with SocketFactory(live_server.websocket_url) as sockets:
        yield await sockets.connect(mia, album)


async def test_frame_that_declares_over_256_kb_is_refused_from_its_header(socket):
    socket.websocket.transport.write(MASKED_TEXT_FRAME_WITH_64_BIT_LENGTH + struct.pack("!Q", 256 * 1024 + 1))

    assert await socket.receive_close_code() == 1009


@pytest.mark.parametrize(
    ("data", "expected_message"),
    [
        (build_stroke([(1, 1)] * 20_000), "at most 32000 characters"),
        (build_text("a" * 200_000), "at most 6400 characters"),
    ],
    ids=["points", "text"],
)
async def test_long_doodle_field_is_refused_by_its_length_undecoded(
    socket, factory, album, mia, data, expected_message
):
    await socket.send(build_add(await factory.create_photo(album, mia), data))

    assert expected_message in (await socket.receive("error"))["message"]


async def test_long_title_is_refused_by_its_length_unsegmented(client, mia):
    response = await client.post("/albums", json={"id": str(uuid4()), "title": "a" * 900_000}, headers=mia.headers)

    assert response.json()["message"] == "body.title: String should have at most 1000 characters"
