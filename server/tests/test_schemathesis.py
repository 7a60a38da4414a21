"""Seeded valid and invalid requests for every operation of openapi.json, sent by a premium owner of real resources."""

import asyncio
import json
from dataclasses import replace

import httpx
import hypothesis
import pytest
import requests
import schemathesis
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.settings import SERVER_DIRECTORY
from gridoodle.doodles.points import encode_points
from gridoodle.posters.generation import generate_posters
from tests.support.api import list_posters
from tests.support.images import create_jpeg

EXAMPLE_COUNT_PER_MODE = 8
DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
METHODS_BY_OPERATION_ID = {
    operation["operationId"]: method for path in DOCUMENT["paths"].values() for method, operation in path.items()
}
# A deletion needs resources of its own. The other operations share theirs, which saves most of the setup time.
OPERATION_GROUPS = {
    "all but deletions": [name for name, method in METHODS_BY_OPERATION_ID.items() if method != "delete"],
    **{name: [name] for name, method in METHODS_BY_OPERATION_ID.items() if method == "delete"},
}


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_dict(DOCUMENT)


@pytest.fixture
def backends(backends):
    token_transport = httpx.MockTransport(lambda _: httpx.Response(200, json={"id_token": "id-token"}))
    return replace(backends, google=replace(backends.google, token_transport=token_transport))


@pytest.fixture
async def mia(factory):
    return await factory.create_user("Mia", is_premium=True)


@pytest.fixture
async def real_values(client, context, factory, clock, google, album, mia, jun):
    """Values that generation cannot guess, by field name."""
    last_week = clock.now().replace(month=2, day=24)
    photo, other_photo = [await factory.create_photo(album, mia, added_at=last_week) for _ in range(2)]
    job = await factory.create_ai_job(mia)
    await generate_posters(context)
    id_token = google.create_id_token("sam", "Sam")
    return {
        "albumId": str(album.id),
        "photoId": str(photo.id),
        "otherPhotoId": str(other_photo.id),
        "userId": str(jun.id),
        "reportedUserId": str(jun.id),
        "jobId": str(job.id),
        "posterId": (await list_posters(client, mia))[0]["id"],
        "title": "Porto",
        "inviteCode": album.invite_code,
        "token": (await factory.create_link(photo, jun)).token,
        "idToken": id_token,
        "refreshToken": (await client.post("/auth/google", json={"idToken": id_token})).json()["refreshToken"],
        "traceData": {"points": encode_points([(100, 100), (900, 900)])},
        "preview": create_jpeg(),
        "original": create_jpeg(),
        "image": create_jpeg(1080, 1920),
    }


def send_generated_requests(operation, mode, base_url, headers, real_values):
    """Return the statuses. A body is sent as generated, and again with real values in the fields that take them."""
    status_codes = set()
    path_parameters = {parameter.name: real_values[parameter.name] for parameter in operation.path_parameters}

    @hypothesis.seed(1)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT_PER_MODE,
        phases=[hypothesis.Phase.generate],
        deadline=None,
        database=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(case=operation.as_strategy(mode, path_parameters=path_parameters, headers=headers))
    def send_request(case):
        bodies = [case.body]
        if isinstance(case.body, dict) and case.body.keys() & real_values.keys():
            bodies.append({name: real_values.get(name, value) for name, value in case.body.items()})
        for case.body in bodies:
            response = case.call(base_url, session, headers, timeout=60)
            case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])
            status_codes.add(response.status_code)

    with requests.Session() as session:
        session.trust_env = False
        send_request()
    return status_codes


@pytest.mark.parametrize("group_name", OPERATION_GROUPS)
async def test_generated_requests_cause_no_server_error(schema, live_server, mia, real_values, group_name):
    for operation_id in OPERATION_GROUPS[group_name]:
        operation = schema.find_operation_by_id(operation_id)
        modes = list(GenerationMode) if operation.body or operation.query else [GenerationMode.POSITIVE]
        status_codes = set()

        for mode in modes:
            arguments = (operation, mode, live_server.url, mia.headers, real_values)
            status_codes |= await asyncio.to_thread(send_generated_requests, *arguments)

        assert status_codes - {400, 401, 404, 422}, f"No request to {operation_id} passed validation and access checks"
