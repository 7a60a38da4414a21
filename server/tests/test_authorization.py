"""Every HTTP route, called by users who are not members of the album. A new route fails here until it is listed."""

import re
from dataclasses import dataclass, field
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from gridoodle.doodles.points import encode_points
from gridoodle.posters.generation import generate_posters
from gridoodle.routes import create_api_router
from tests.support.api import get_album, list_posters
from tests.support.images import create_jpeg

PUBLIC_ROUTES = {
    "GET /health",
    "GET /ready",
    "POST /auth/google/exchange",
    "GET /auth/google/callback",
    "POST /auth/google",
    "POST /auth/refresh",
    "POST /auth/logout",
    "GET /join/{text}",
    "GET /d/{token}",
    "GET /delete-account",
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
}


@dataclass(frozen=True)
class Case:
    """The expected statuses of one route. Paths and bodies refer to the `resources` fixture as `{name}`."""

    owner: int
    unrelated_user: int = 404
    removed_member: int = 404
    link_guest: int = 404
    body: dict | None = None
    files: dict = field(default_factory=dict)


def expect_for_everyone(status_code, body=None):
    return Case(status_code, status_code, status_code, status_code, body)


TRACE = {"points": encode_points([(100, 100), (900, 900)])}
CASES = {
    "GET /me": expect_for_everyone(200),
    "PATCH /me": expect_for_everyone(200, {"timezone": "Asia/Tokyo"}),
    "DELETE /me": expect_for_everyone(204),
    "GET /me/blocks": expect_for_everyone(200),
    "PUT /me/blocks/{userId}": expect_for_everyone(204),
    "DELETE /me/blocks/{userId}": expect_for_everyone(204),
    "PUT /me/push-tokens": expect_for_everyone(204, {"token": "ExponentPushToken[phone]"}),
    "GET /billing/status": expect_for_everyone(200),
    "POST /billing/purchases": expect_for_everyone(402, {"receipt": "forged"}),
    "GET /albums": expect_for_everyone(200),
    "POST /albums": Case(201, 409, 409, 409, {"id": "{albumId}", "title": "Mine"}),
    "POST /albums/join": expect_for_everyone(404, {"inviteCode": "{albumId}"}),
    "GET /albums/{albumId}": Case(200),
    "PATCH /albums/{albumId}": Case(200, body={"title": "Mine"}),
    "DELETE /albums/{albumId}": Case(204),
    "POST /albums/{albumId}/keep": Case(200),
    "POST /albums/{albumId}/invite-code": Case(200),
    "DELETE /albums/{albumId}/members/{userId}": Case(200),
    "POST /albums/{albumId}/swap": Case(
        200, body={"photoId": "{photoId}", "cellIndex": 1, "otherPhotoId": "{otherPhotoId}", "otherCellIndex": 0}
    ),
    "GET /albums/{albumId}/doodles": Case(200),
    "GET /albums/{albumId}/exports": Case(200),
    "POST /exports": Case(
        200,
        body={"id": "{newId}", "albumId": "{albumId}", "format": "collage", "resolution": "standard"},
        files={"image": create_jpeg()},
    ),
    "POST /photos": Case(
        201, body={"id": "{newId}", "albumId": "{albumId}", "source": "camera"}, files={"preview": create_jpeg()}
    ),
    "PUT /photos/{photoId}/original": Case(200, files={"original": create_jpeg()}),
    "PATCH /photos/{photoId}": Case(200, body={"cropOffset": 0}),
    "DELETE /photos/{photoId}": Case(200),
    "POST /photos/{photoId}/restore": Case(200),
    "GET /photos/{photoId}/doodles": Case(200, link_guest=200),
    "POST /photos/{photoId}/link": Case(200),
    "DELETE /photos/{photoId}/link": Case(204),
    "POST /links/accept": Case(200, unrelated_user=200, link_guest=200, body={"token": "{linkToken}"}),
    "GET /shared-photos": expect_for_everyone(200),
    "DELETE /shared-photos/{photoId}": expect_for_everyone(204),
    "POST /media/urls": expect_for_everyone(200, {"keys": ["{otherPreviewKey}"]}),
    "POST /reports": Case(204, link_guest=204, body={"photoId": "{photoId}", "reason": "Spam"}),
    "GET /posters": expect_for_everyone(200),
    "GET /posters/{posterId}": Case(200),
    "PUT /posters/{posterId}/image": Case(200, body={"revision": "1"}, files={"image": create_jpeg(1080, 1920)}),
    "POST /ai/jobs": Case(202, link_guest=202, body={"id": "{newId}", "photoId": "{photoId}", "traceData": TRACE}),
    "GET /ai/jobs/{jobId}": Case(200),
}
NON_MEMBER_ROLES = ("unrelated_user", "removed_member", "link_guest")
SHARED_PHOTO_ROUTES = [route for route, case in CASES.items() if case.unrelated_user == 404 and case.link_guest != 404]


@pytest.fixture
async def users(factory):
    """All are premium, so that no refusal is due to the plan."""
    return {role: await factory.create_user(role, is_premium=True) for role in ("owner", "member", *NON_MEMBER_ROLES)}


@pytest.fixture
async def album(factory, users):
    return await factory.create_album(users["owner"], members=[users["member"], users["removed_member"]])


@pytest.fixture
async def resources(client, context, factory, clock, album, users):
    owner, last_week = users["owner"], clock.now().replace(month=2, day=24)
    photo, other_photo = [await factory.create_photo(album, owner, added_at=last_week) for _ in range(2)]
    await factory.create_doodle(other_photo, users["member"])
    link = await factory.create_link(photo, owner, guests=[users["link_guest"]])
    await client.delete(f"/albums/{album.id}/members/{users['removed_member'].id}", headers=owner.headers)
    job = await factory.create_ai_job(owner)
    await generate_posters(context)
    [poster] = await list_posters(client, owner)
    return {
        "albumId": album.id,
        "photoId": photo.id,
        "otherPhotoId": other_photo.id,
        "otherPreviewKey": other_photo.preview_key,
        "userId": users["member"].id,
        "linkToken": link.token,
        "posterId": poster["id"],
        "jobId": job.id,
        "newId": uuid4(),
    }


def format_template(template, resources):
    if isinstance(template, dict):
        return {name: format_template(value, resources) for name, value in template.items()}
    if isinstance(template, list):
        return [format_template(value, resources) for value in template]
    return template.format(**resources) if isinstance(template, str) else template


async def call_route(client, route, resources, headers):
    method, path = format_template(route, resources).split()
    case = CASES[route]
    body = format_template(case.body, resources)
    content = {"data": body, "files": case.files} if case.files else {"json": body}
    return await client.request(method, path, headers=headers, **content)


def test_every_http_route_is_listed():
    routes = iter_route_contexts(create_api_router().routes)

    route_names = {f"{method} {route.path}" for route in routes for method in route.methods or ()}

    assert route_names == PUBLIC_ROUTES | set(CASES)


async def test_every_other_route_needs_an_access_token(client, resources):
    status_codes = {route: (await call_route(client, route, resources, {})).status_code for route in CASES}

    assert status_codes == dict.fromkeys(CASES, 401)


@pytest.mark.parametrize("route", CASES)
async def test_only_the_owner_gets_or_changes_the_album(client, album, users, resources, route):
    async def get_album_content():
        return await get_album(client, users["owner"], album) | {"sequence": None}

    content_before = await get_album_content()
    secrets = [album.title, album.invite_code, str(resources["otherPhotoId"]), str(users["member"].id)]

    for role in NON_MEMBER_ROLES:
        response = await call_route(client, route, resources, users[role].headers)
        assert (role, response.status_code) == (role, getattr(CASES[route], role))
        assert not re.search("|".join(secrets), response.text)

    assert await get_album_content() == content_before
    # The same request succeeds for the owner, so the refusals above are not due to a malformed request.
    owner_response = await call_route(client, route, resources | {"newId": uuid4()}, users["owner"].headers)
    assert owner_response.status_code == CASES[route].owner


@pytest.mark.parametrize("route", SHARED_PHOTO_ROUTES)
async def test_link_guest_cannot_access_the_albums_other_photos(client, users, resources, route):
    other_resources = resources | {"photoId": resources["otherPhotoId"]}

    response = await call_route(client, route, other_resources, users["link_guest"].headers)

    assert response.status_code == 404
