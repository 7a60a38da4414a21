"""Rotating refresh tokens.

A token works until one of its successors is first used, so a lost response signs nobody out. Presenting it after
that means that two parties hold tokens of the family, and revokes the family.
"""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.auth.models import RefreshToken
from gridoodle.database import acquire_transaction_lock
from gridoodle.users.models import User

REFRESH_TOKEN_LIFETIME = timedelta(days=180)


@dataclass(frozen=True)
class IssuedToken:
    user_id: UUID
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
    return IssuedToken(user_id, token)


def start_token_family(session: AsyncSession, user_id: UUID, now: datetime) -> IssuedToken:
    return add_token(session, user_id=user_id, family_id=uuid4(), generation=0, now=now)


async def lock_token_family(session: AsyncSession, token: str) -> RefreshToken | None:
    """Return the row of `token` as it is once no other transaction is changing its family."""
    token_hash = hash_token(token)
    family_id = await session.scalar(
        select(RefreshToken.family_id)
        .join(User)
        .where(RefreshToken.token_hash == token_hash)
        # Account deletion locks the user and then the tokens. The opposite order would deadlock with it.
        .with_for_update(of=User, read=True, key_share=True)
    )
    if family_id is None:
        return None
    await acquire_transaction_lock(session, f"refresh-token-family:{family_id}")
    return await session.get(RefreshToken, token_hash)


async def delete_token_family(session: AsyncSession, row: RefreshToken) -> None:
    await session.execute(delete(RefreshToken).where(RefreshToken.family_id == row.family_id))


async def rotate_token(session: AsyncSession, token: str, now: datetime) -> IssuedToken | None:
    """Return a successor of `token`, or None to refuse it. The caller must commit in both cases."""
    row = await lock_token_family(session, token)
    if row is None or row.expires_at <= now:
        return None
    is_superseded = exists().where(
        RefreshToken.family_id == row.family_id,
        RefreshToken.generation >= row.generation,
        RefreshToken.token_hash != row.token_hash,
        RefreshToken.is_used,
    )
    if await session.scalar(select(is_superseded)):
        await delete_token_family(session, row)
        return None
    row.is_used = True
    return add_token(session, user_id=row.user_id, family_id=row.family_id, generation=row.generation + 1, now=now)
