import httpx
import pytest

from gridoodle.dependencies import Session
from gridoodle.photos.models import Photo
from tests.support.api import get_error


async def test_health_needs_no_token(client):
    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_unknown_path_has_the_error_shape(client):
    response = await client.get("/unknown")

    assert (response.status_code, response.json()) == (404, {"code": "not_found", "message": "Not Found"})


async def test_validation_error_names_the_field(client, mia):
    response = await client.post("/albums", json={"title": "Porto"}, headers=mia.headers)

    assert response.json() == {"code": "invalid_request", "message": "body.id: Field required"}


@pytest.mark.parametrize("content", [b"{", b"[]", b'{"refreshToken": "\\ud800"}', b'{"refreshToken": "\\u0000"}'])
async def test_malformed_json_is_an_invalid_request(client, content):
    response = await client.post("/auth/refresh", content=content, headers={"Content-Type": "application/json"})

    assert get_error(response) == (422, "invalid_request")


async def test_failed_commit_is_an_internal_error_and_not_a_success(app, factory, album, mia):
    photo, _ = await factory.create_photos(album, mia, 2)

    @app.post("/violate-deferred-constraint")
    async def violate_deferred_constraint(session: Session):
        (await session.get(Photo, photo.id)).cell_index = 1

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport, base_url="http://test") as client:
        response = await client.post("/violate-deferred-constraint")

    assert response.json() == {"code": "internal_error", "message": "The server failed to process the request"}
