from dataclasses import replace
from unittest.mock import Mock
from urllib.parse import parse_qsl

import httpx
import pytest
from fastapi import FastAPI, Response
from google.auth.exceptions import TransportError
from starlette.concurrency import run_in_threadpool

from gridoodle.auth.errors import GoogleUnavailableError
from gridoodle.auth.google import create_certificate_transport
from tests.support.api import get_error
from tests.support.live_server import serve_app


class TokenEndpoint:
    def __init__(self):
        self.requests = []
        self.outcome = httpx.Response(200, json={"id_token": "id-token", "access_token": "google-access-token"})

    def __call__(self, request):
        self.requests.append(request)
        if isinstance(self.outcome, Exception):
            raise self.outcome
        return self.outcome


@pytest.fixture
def token_endpoint():
    return TokenEndpoint()


@pytest.fixture
def backends(backends, token_endpoint):
    google = replace(backends.google, client_secret="secret", token_transport=httpx.MockTransport(token_endpoint))
    return replace(backends, google=google)


async def exchange_code(client):
    return await client.post("/auth/google/exchange", json={"code": "4/code", "codeVerifier": "verifier"})


async def test_exchange_sends_the_verifier_secret_and_fixed_redirect_uri(client, token_endpoint):
    await exchange_code(client)

    [request] = token_endpoint.requests
    assert request.url == "https://oauth2.googleapis.com/token"
    assert dict(parse_qsl(request.content.decode())) == {
        "grant_type": "authorization_code",
        "code": "4/code",
        "code_verifier": "verifier",
        "redirect_uri": "https://gridoodle.test/auth/google/callback",
        "client_id": "dev.apps.googleusercontent.com",
        "client_secret": "secret",
    }


async def test_exchanges_share_one_http_client(client, monkeypatch):
    create_client = Mock(wraps=httpx.AsyncClient)
    monkeypatch.setattr(httpx, "AsyncClient", create_client)

    for _ in range(2):
        await exchange_code(client)

    assert create_client.call_count == 1


async def test_exchange_returns_only_the_id_token(client):
    assert (await exchange_code(client)).json() == {"idToken": "id-token"}


@pytest.mark.parametrize(
    ("outcome", "expected_error"),
    [
        (httpx.Response(400, json={"error": "invalid_grant"}), (401, "sign_in_failed")),
        (httpx.Response(200, json={"access_token": "no-openid-scope"}), (401, "sign_in_failed")),
        (httpx.Response(502, text="Bad Gateway"), (503, "google_unavailable")),
        (httpx.ConnectTimeout("timeout"), (503, "google_unavailable")),
    ],
)
async def test_exchange_distinguishes_a_refusal_from_an_outage(client, token_endpoint, outcome, expected_error):
    token_endpoint.outcome = outcome

    assert get_error(await exchange_code(client)) == expected_error


async def test_unreachable_certificates_are_an_outage(google):
    def fail_request(*_, **__):
        raise TransportError

    client = replace(google.create_client(), certificate_transport=fail_request)

    with pytest.raises(GoogleUnavailableError):
        await client.verify_id_token(google.create_id_token("mia", "Mia"), None)


async def test_certificates_are_fetched_once_within_their_max_age():
    certificate_server, requests = FastAPI(), []

    @certificate_server.get("/certs")
    async def get_certificates():
        requests.append("/certs")
        return Response("{}", headers={"Cache-Control": "public, max-age=3600"})

    transport = create_certificate_transport()
    async with serve_app(certificate_server) as server:
        for _ in range(3):
            await run_in_threadpool(transport, f"{server.url}/certs")

    assert requests == ["/certs"]
