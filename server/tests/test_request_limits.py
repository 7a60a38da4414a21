import pytest

from tests.support.api import get_error

MEGABYTE = 1024 * 1024
MULTIPART = {"Content-Type": "multipart/form-data; boundary=x"}


class CountingBody:
    """An infinite request body that counts the megabytes read from it."""

    def __init__(self):
        self.megabyte_count = 0

    async def __aiter__(self):
        yield b'--x\r\nContent-Disposition: form-data; name="preview"; filename="a.jpg"\r\n\r\n'
        while True:
            self.megabyte_count += 1
            yield bytes(MEGABYTE)


@pytest.fixture
def body():
    return CountingBody()


@pytest.mark.parametrize("content_type", ["multipart/form-data; boundary=x", "Multipart/Form-Data; boundary=x"])
async def test_anonymous_upload_is_refused_unread(client, body, content_type):
    response = await client.post("/photos", content=body, headers={"Content-Type": content_type})

    assert (get_error(response), body.megabyte_count) == ((401, "invalid_token"), 0)


async def test_upload_that_declares_over_60_megabytes_is_refused_unread(client, mia, body):
    headers = MULTIPART | mia.headers | {"Content-Length": str(60 * MEGABYTE + 1)}

    response = await client.post("/photos", content=body, headers=headers)

    assert (get_error(response), body.megabyte_count) == ((413, "request_too_large"), 0)


async def test_chunked_upload_is_aborted_at_60_megabytes(client, mia, body):
    response = await client.post("/photos", content=body, headers=MULTIPART | mia.headers)

    assert (get_error(response), body.megabyte_count) == ((413, "request_too_large"), 60)


async def test_chunked_json_is_aborted_at_one_megabyte(client, body):
    response = await client.post("/auth/google", content=body, headers={"Content-Type": "application/json"})

    assert (get_error(response), body.megabyte_count) == ((413, "request_too_large"), 1)
