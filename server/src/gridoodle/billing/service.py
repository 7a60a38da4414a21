from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.ai.quota import get_ai_quota
from gridoodle.billing.errors import ReceiptAlreadyUsedError
from gridoodle.billing.models import Purchase
from gridoodle.billing.schemas import BillingStatus
from gridoodle.billing.verifier import VerifiedPurchase
from gridoodle.users.models import User
from gridoodle.users.schemas import get_tier
from gridoodle.users.service import get_user_by_email


async def build_billing_status(session: AsyncSession, user: User, now: datetime) -> BillingStatus:
    quota = await get_ai_quota(session, user, now)
    return BillingStatus(
        tier=get_tier(user, now),
        premium_until=user.premium_until,
        ai_uses_left=quota.uses_left,
        ai_uses_reset_at=quota.resets_at,
    )


async def apply_purchase(session: AsyncSession, user: User, purchase: VerifiedPurchase, now: datetime) -> None:
    """Grant what `purchase` paid for. A transaction that `user` has already submitted changes nothing."""
    await session.refresh(user, with_for_update={"key_share": True})
    inserted_id = await session.scalar(
        insert(Purchase)
        .values(transaction_id=purchase.transaction_id, user_id=user.id, expires_at=purchase.expires_at, created_at=now)
        .on_conflict_do_nothing()
        .returning(Purchase.transaction_id)
    )
    if inserted_id is not None:
        extend_premium(user, purchase.expires_at, now)
    elif (await session.get_one(Purchase, purchase.transaction_id)).user_id != user.id:
        raise ReceiptAlreadyUsedError("The receipt belongs to another account")


async def grant_premium_by_email(session: AsyncSession, email: str, duration: timedelta, now: datetime) -> User:
    user = await get_user_by_email(session, email)
    await session.refresh(user, with_for_update={"key_share": True})
    add_premium_time(user, duration, now)
    return user


def add_premium_time(user: User, duration: timedelta, now: datetime) -> None:
    extend_premium(user, max(user.premium_until or now, now) + duration, now)


def extend_premium(user: User, until: datetime, now: datetime) -> None:
    """Never shorten a plan. `premium_since` restarts only after a lapse, so that a renewal keeps the AI period."""
    if until <= max(user.premium_until or now, now):
        return
    if not user.is_premium(now):
        user.premium_since = now
    user.premium_until = until
