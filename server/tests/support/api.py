"""Requests that the tests of several domains share."""

from uuid import uuid4

from tests.support.images import create_jpeg


def get_error(response):
    return response.status_code, response.json()["code"]


def create_auth_headers(access_token):
    return {"Authorization": f"Bearer {access_token}"}


async def sign_in(client, google, subject="mia"):
    """Return the body of the session response."""
    response = await client.post("/auth/google", json={"idToken": google.create_id_token(subject, subject.title())})
    return response.raise_for_status().json()


async def refresh_session(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def register_push_token(client, access_token, token):
    return await client.put("/me/push-tokens", json={"token": token}, headers=create_auth_headers(access_token))


async def get_album(client, user, album):
    response = await client.get(f"/albums/{album.id}", headers=user.headers)
    return response.raise_for_status().json()


async def upload_photo(client, user, album, content=None, *, original=None, file_name="a.jpg", **fields):
    files = {"preview": (file_name, create_jpeg() if content is None else content, "image/jpeg")}
    if original is not None:
        files["original"] = (file_name, original, "image/jpeg")
    data = {"id": uuid4(), "albumId": album.id, "source": "library"} | fields
    return await client.post(
        "/photos", data={name: str(value) for name, value in data.items()}, files=files, headers=user.headers
    )


async def join_album(client, user, invite_code):
    return await client.post("/albums/join", json={"inviteCode": invite_code}, headers=user.headers)


async def upload_export(client, user, album, content=None, **fields):
    defaults = {"id": str(uuid4()), "albumId": str(album.id), "format": "collage", "resolution": "standard"}
    files = {"image": content or create_jpeg()}
    return await client.post("/exports", data=defaults | fields, files=files, headers=user.headers)


async def list_posters(client, user):
    response = await client.get("/posters", headers=user.headers)
    return response.raise_for_status().json()["items"]


async def upload_poster_image(client, user, poster, content=None):
    return await client.put(
        f"/posters/{poster['id']}/image",
        data={"revision": poster["revision"]},
        files={"image": content or create_jpeg(1080, 1920)},
        headers=user.headers,
    )


async def list_object_keys(storage):
    return {stored_object.key async for stored_object in storage.list_objects()}


async def upload_original(client, user, photo_id, content):
    return await client.put(f"/photos/{photo_id}/original", files={"original": content}, headers=user.headers)


def get_uploaded_photo(response):
    """Return an upload's photo as an album lists it."""
    return {name: value for name, value in response.json().items() if name != "change"}
