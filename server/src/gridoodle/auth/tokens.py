"""Access tokens: short-lived JWTs that any process can verify without a query."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from gridoodle.auth.errors import InvalidTokenError, TokenExpiredError
from gridoodle.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(hours=1)
ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    # The refresh token family of the sign-in, which may have been revoked since.
    family_id: UUID
    expires_at: datetime


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.jwt_secret.get_secret_value(), ALGORITHM)


def create_access_token(settings: Settings, *, user_id: UUID, family_id: UUID, now: datetime) -> str:
    claims = {"sub": str(user_id), "sid": str(family_id), "exp": now + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def verify_access_token(settings: Settings, token: str, now: datetime) -> AccessClaims:
    try:
        # PyJWT would compare `exp` with the system time, not with `now`.
        payload = jwt.decode(
            token,
            load_signing_key(settings),
            [ALGORITHM],
            options={"require": ["sub", "sid", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError("The access token is missing, malformed or has an invalid signature") from error
    claims = AccessClaims(
        user_id=UUID(payload["sub"]),
        family_id=UUID(payload["sid"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )
    if claims.expires_at <= now:
        raise TokenExpiredError(f"The access token expired at {claims.expires_at.isoformat()}")
    return claims
