"""Limits the guessing of invite codes, by user and by network address."""

from datetime import datetime, timedelta
from ipaddress import IPv6Address, ip_address, ip_network
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.errors import TooManyInviteAttemptsError
from gridoodle.albums.models import FailedInviteAttempt
from gridoodle.database import acquire_transaction_lock

MAX_FAILED_ATTEMPT_COUNT = 20
FAILED_ATTEMPT_WINDOW = timedelta(hours=1)


def normalize_address(host: str) -> str:
    """One IPv6 subscriber controls a whole /64 network, which therefore counts as one address."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((int(address), 64), strict=False))
    return host


async def ensure_attempt_allowed(session: AsyncSession, user_id: UUID, address: str, now: datetime) -> None:
    for column, value in ((FailedInviteAttempt.user_id, user_id), (FailedInviteAttempt.address, address)):
        # Without the lock, concurrent guesses would all read the same count.
        await acquire_transaction_lock(session, f"invite-attempts:{value}")
        is_recent = FailedInviteAttempt.attempted_at > now - FAILED_ATTEMPT_WINDOW
        failure_count = (await session.scalars(select(func.count()).where(column == value, is_recent))).one()
        if failure_count >= MAX_FAILED_ATTEMPT_COUNT:
            raise TooManyInviteAttemptsError(f"{failure_count} invite codes failed within the last hour")
