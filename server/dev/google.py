"""Signs ID tokens with a local key, which the real google-auth verification then checks."""

import json
import time
from dataclasses import dataclass
from typing import Any

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from google.auth import transport

from gridoodle.auth.google import GoogleOAuthClient

CLIENT_ID = "dev.apps.googleusercontent.com"
KEY_ID = "dev"


@dataclass
class CertificateResponse:
    data: bytes
    status: int = 200


class FakeGoogle(transport.Request):
    """Issues ID tokens, and answers google-auth's certificate request with the matching public key."""

    def __init__(self) -> None:
        self._private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    def __call__(self, *_: Any, **__: Any) -> CertificateResponse:
        public_key = self._private_key.public_key().public_bytes(
            serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
        )
        return CertificateResponse(json.dumps({KEY_ID: public_key.decode()}).encode())

    def create_id_token(self, subject: str, name: str, **claim_overrides: Any) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": "https://accounts.google.com",
            "aud": CLIENT_ID,
            "sub": subject,
            "name": name,
            "email": f"{subject}@example.com",
            "email_verified": True,
            "iat": issued_at,
            "exp": issued_at + 3600,
        }
        return jwt.encode(claims | claim_overrides, jwt.Key.load(self._private_key, "RS256"), headers={"kid": KEY_ID})

    def create_client(self) -> GoogleOAuthClient:
        return GoogleOAuthClient(client_id=CLIENT_ID, client_secret="", certificate_transport=self)
