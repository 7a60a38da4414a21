from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.auth.errors import InvalidTokenError
from gridoodle.auth.google import GoogleIdentity
from gridoodle.users.models import User


async def get_signed_in_user(session: AsyncSession, user_id: UUID) -> User:
    """Load the user named by a verified access token, which can outlive a deleted account."""
    user = await session.get(User, user_id)
    if user is None:
        raise InvalidTokenError("The access token belongs to a deleted account")
    return user


async def get_user_by_email(session: AsyncSession, email: str) -> User:
    """Refuse an address that several accounts share, which is possible because Google identifies them by subject."""
    users = (await session.scalars(select(User).where(func.lower(User.email) == func.lower(email)))).all()
    if len(users) != 1:
        raise LookupError(f"email={email!r} matches {len(users)} accounts, not 1")
    return users[0]


async def upsert_user(session: AsyncSession, identity: GoogleIdentity, timezone: str | None, now: datetime) -> User:
    profile = {
        "display_name": identity.display_name,
        "email": identity.verified_email,
        "avatar_url": identity.avatar_url,
    }
    if timezone is not None:
        profile["timezone"] = timezone
    statement = (
        insert(User)
        .values(google_subject=identity.subject, created_at=now, **profile)
        .on_conflict_do_update(index_elements=[User.google_subject], set_=profile)
        .returning(User)
    )
    return (await session.scalars(statement)).one()
