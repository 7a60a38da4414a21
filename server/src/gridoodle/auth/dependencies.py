from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from gridoodle.auth.errors import InvalidTokenError
from gridoodle.auth.tokens import AccessClaims, verify_access_token
from gridoodle.dependencies import Context, Session
from gridoodle.users.models import User
from gridoodle.users.service import get_signed_in_user

bearer_scheme = HTTPBearer(auto_error=False)


async def get_current_claims(
    context: Context, credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]
) -> AccessClaims:
    if credentials is None:
        raise InvalidTokenError("The Authorization header has no bearer token")
    return verify_access_token(context.settings, credentials.credentials, context.clock.now())


CurrentClaims = Annotated[AccessClaims, Depends(get_current_claims)]


async def get_current_user_id(claims: CurrentClaims) -> UUID:
    return claims.user_id


# Runs no query, for routes that must not hold a connection while they process or store a file.
CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]


async def get_current_user(user_id: CurrentUserId, session: Session) -> User:
    return await get_signed_in_user(session, user_id)


CurrentUser = Annotated[User, Depends(get_current_user)]
