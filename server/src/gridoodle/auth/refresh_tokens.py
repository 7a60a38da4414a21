"""Rotating refresh tokens.

A token works until one of its successors is first used, so a lost response signs nobody out. Presenting it after
that means that two parties hold tokens of the family, and revokes the family.
"""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.auth.errors import AccountDeletedError, InvalidTokenError
from gridoodle.auth.models import DeletedAccountToken, RefreshToken
from gridoodle.database import acquire_transaction_lock
from gridoodle.notifications.models import PushToken
from gridoodle.users.models import User

REFRESH_TOKEN_LIFETIME = timedelta(days=180)


@dataclass(frozen=True)
class IssuedToken:
    user_id: UUID
    family_id: UUID
    token: str


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def add_token(session: AsyncSession, *, user_id: UUID, family_id: UUID, generation: int, now: datetime) -> IssuedToken:
    token = secrets.token_urlsafe(32)
    session.add(
        RefreshToken(
            token_hash=hash_token(token),
            user_id=user_id,
            family_id=family_id,
            generation=generation,
            expires_at=now + REFRESH_TOKEN_LIFETIME,
        )
    )
    return IssuedToken(user_id, family_id, token)


def start_family(session: AsyncSession, user_id: UUID, now: datetime) -> IssuedToken:
    return add_token(session, user_id=user_id, family_id=uuid4(), generation=0, now=now)


async def lock_family(session: AsyncSession, *, user_id: UUID, family_id: UUID) -> None:
    # Account deletion locks the user and then the tokens. The opposite order would deadlock with it.
    await session.execute(select(User.id).where(User.id == user_id).with_for_update(read=True, key_share=True))
    await acquire_transaction_lock(session, f"refresh-token-family:{family_id}")


async def lock_token(session: AsyncSession, token: str) -> RefreshToken | None:
    """Return the row of `token` as it is once no other transaction is changing its family.

    Raise AccountDeletedError for a token of a deleted account, and return None for any other unknown token.
    """
    token_hash = hash_token(token)
    if row := await session.get(RefreshToken, token_hash):
        await lock_family(session, user_id=row.user_id, family_id=row.family_id)
        row = await session.get(RefreshToken, token_hash, populate_existing=True)
    if row is None and await session.get(DeletedAccountToken, token_hash) is not None:
        raise AccountDeletedError("refreshToken belongs to a deleted account")
    return row


async def record_deleted_account_tokens(session: AsyncSession, user_id: UUID) -> None:
    """The user must be locked, so that no refresh adds a token afterwards."""
    tokens = select(RefreshToken.token_hash, RefreshToken.expires_at).where(RefreshToken.user_id == user_id)
    await session.execute(insert(DeletedAccountToken).from_select(["token_hash", "expires_at"], tokens))


async def ensure_family_active(session: AsyncSession, *, user_id: UUID, family_id: UUID) -> None:
    """Refuse an access token that has outlived its family. The family cannot be revoked until the transaction ends."""
    await lock_family(session, user_id=user_id, family_id=family_id)
    if not await session.scalar(select(exists().where(RefreshToken.family_id == family_id))):
        raise InvalidTokenError("The access token belongs to a revoked sign-in")


async def revoke_family(session: AsyncSession, family_id: UUID) -> None:
    """Also delete the family's push tokens, which a phone that is signed out by force cannot unregister."""
    await session.execute(delete(RefreshToken).where(RefreshToken.family_id == family_id))
    await session.execute(delete(PushToken).where(PushToken.family_id == family_id))


async def rotate_token(session: AsyncSession, token: str, now: datetime) -> IssuedToken | None:
    """Return a successor of `token`, or revoke its family and return None. The caller must commit in both cases."""
    row = await lock_token(session, token)
    if row is None:
        return None
    is_superseded = exists().where(
        RefreshToken.family_id == row.family_id,
        RefreshToken.generation >= row.generation,
        RefreshToken.token_hash != row.token_hash,
        RefreshToken.is_used,
    )
    if row.expires_at <= now or await session.scalar(select(is_superseded)):
        await revoke_family(session, row.family_id)
        return None
    row.is_used = True
    return add_token(session, user_id=row.user_id, family_id=row.family_id, generation=row.generation + 1, now=now)
