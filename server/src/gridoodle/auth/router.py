from fastapi import APIRouter

from gridoodle.auth.errors import InvalidRefreshTokenError
from gridoodle.auth.google import CALLBACK_PATH
from gridoodle.auth.refresh_tokens import IssuedToken, lock_token, revoke_family, rotate_token, start_family
from gridoodle.auth.schemas import (
    CodeExchangeRequest,
    IdTokenResponse,
    RefreshTokenRequest,
    SessionResponse,
    SignInRequest,
)
from gridoodle.auth.tokens import create_access_token
from gridoodle.context import AppContext
from gridoodle.dependencies import Context, Now, Session
from gridoodle.users.models import User
from gridoodle.users.schemas import UserResponse
from gridoodle.users.service import upsert_user

router = APIRouter(prefix="/auth", tags=["auth"])


def build_session_response(context: AppContext, user: User, issued_token: IssuedToken) -> SessionResponse:
    now = context.clock.now()
    return SessionResponse(
        access_token=create_access_token(context.settings, user_id=user.id, family_id=issued_token.family_id, now=now),
        refresh_token=issued_token.token,
        user=UserResponse.from_user(user, now),
    )


@router.post("/google/exchange")
async def exchange_google_code(body: CodeExchangeRequest, context: Context) -> IdTokenResponse:
    id_token = await context.backends.google.exchange_code(
        code=body.code, code_verifier=body.code_verifier, redirect_uri=context.settings.public_url + CALLBACK_PATH
    )
    return IdTokenResponse(id_token=id_token)


@router.post("/google")
async def sign_in_with_google(body: SignInRequest, context: Context, session: Session, now: Now) -> SessionResponse:
    identity = await context.backends.google.verify_id_token(body.id_token, body.nonce)
    user = await upsert_user(session, identity, body.timezone, now)
    return build_session_response(context, user, start_family(session, user.id, now))


@router.post("/refresh")
async def refresh_session(body: RefreshTokenRequest, context: Context, now: Now) -> SessionResponse:
    # The refusal is raised after the commit, so that the revocation of a reused token's family persists.
    async with context.session_factory.begin() as session:
        if issued_token := await rotate_token(session, body.refresh_token, now):
            return build_session_response(context, await session.get_one(User, issued_token.user_id), issued_token)
    raise InvalidRefreshTokenError("refreshToken is unknown, expired or revoked")


@router.post("/logout", status_code=204)
async def logout(body: RefreshTokenRequest, session: Session) -> None:
    """Revoke this phone's tokens. Succeeds for a revoked token, and fails with `account_deleted` as a refresh does."""
    if row := await lock_token(session, body.refresh_token):
        await revoke_family(session, row.family_id)
