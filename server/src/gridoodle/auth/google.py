"""The two calls to Google that sign-in needs: the code exchange and the verification of the ID token."""

import asyncio
from dataclasses import dataclass
from functools import cached_property
from typing import Protocol

import httpx
import requests
from cachecontrol import CacheControl
from google.auth import exceptions, transport
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token

from gridoodle.auth.errors import GoogleUnavailableError, SignInFailedError

TOKEN_ENDPOINT = "https://oauth2.googleapis.com/token"
CALLBACK_PATH = "/auth/google/callback"
CLOCK_SKEW_SECONDS = 30


@dataclass(frozen=True)
class GoogleIdentity:
    subject: str
    display_name: str
    verified_email: str | None
    avatar_url: str | None


class GoogleClient(Protocol):
    async def exchange_code(self, *, code: str, code_verifier: str, redirect_uri: str) -> str:
        """Return the ID token for an authorization code."""

    async def verify_id_token(self, id_token: str, nonce: str | None) -> GoogleIdentity: ...


def create_certificate_transport() -> transport.Request:
    """google-auth fetches Google's certificates on every call unless its transport honours Cache-Control."""
    return Request(CacheControl(requests.Session()))


@dataclass(frozen=True)
class GoogleOAuthClient:
    client_id: str
    client_secret: str
    certificate_transport: transport.Request
    token_transport: httpx.AsyncBaseTransport | None = None

    @cached_property
    def http_client(self) -> httpx.AsyncClient:
        """Shared, because a new client blocks the event loop for about 30 ms while it loads the CA certificates."""
        return httpx.AsyncClient(transport=self.token_transport)

    async def exchange_code(self, *, code: str, code_verifier: str, redirect_uri: str) -> str:
        form = {
            "grant_type": "authorization_code",
            "code": code,
            "code_verifier": code_verifier,
            "redirect_uri": redirect_uri,
            "client_id": self.client_id,
            "client_secret": self.client_secret,
        }
        try:
            response = await self.http_client.post(TOKEN_ENDPOINT, data=form)
        except httpx.TransportError as error:
            raise GoogleUnavailableError("Google's token endpoint is unreachable") from error
        if response.is_server_error:
            raise GoogleUnavailableError(f"Google's token endpoint returned status {response.status_code}")
        if not response.is_success or "id_token" not in response.json():
            raise SignInFailedError(f"Google returned no ID token for the code (status {response.status_code})")
        return str(response.json()["id_token"])

    async def verify_id_token(self, id_token: str, nonce: str | None) -> GoogleIdentity:
        try:
            claims = await asyncio.to_thread(
                verify_oauth2_token,
                id_token,
                self.certificate_transport,
                audience=self.client_id,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except exceptions.TransportError as error:
            raise GoogleUnavailableError("Google's certificates could not be fetched") from error
        except (ValueError, exceptions.GoogleAuthError) as error:
            raise SignInFailedError("idToken has an invalid signature, audience, issuer or expiry") from error
        if claims.get("nonce") != nonce:
            raise SignInFailedError("nonce differs from the nonce claim of idToken")
        return GoogleIdentity(
            subject=claims["sub"],
            display_name=claims.get("name") or "Friend",
            verified_email=claims.get("email") if claims.get("email_verified") is True else None,
            avatar_url=claims.get("picture"),
        )
