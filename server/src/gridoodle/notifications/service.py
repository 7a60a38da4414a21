from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.batches import equals_any
from gridoodle.notifications.models import Notification, PushToken
from gridoodle.notifications.senders import DeliveryStatus

MAX_TOKENS_PER_USER = 20


async def save_push_token(session: AsyncSession, token: str, *, user_id: UUID, family_id: UUID, now: datetime) -> None:
    """Assign `token` to `user_id`, taking it from any other account, and keep the user's most recent tokens."""
    values = {"user_id": user_id, "family_id": family_id, "registered_at": now}
    statement = insert(PushToken).values(token=token, **values)
    await session.execute(statement.on_conflict_do_update(index_elements=[PushToken.token], set_=values))
    excess_tokens = (
        select(PushToken.token)
        .where(PushToken.user_id == user_id, PushToken.token != token)
        .order_by(PushToken.registered_at.desc())
        .offset(MAX_TOKENS_PER_USER - 1)
    )
    await session.execute(delete(PushToken).where(PushToken.token.in_(excess_tokens)))


async def delete_unregistered_tokens(
    session: AsyncSession, outcomes: Sequence[tuple[Notification, DeliveryStatus]]
) -> None:
    tokens = [row.push_token for row, status in outcomes if status is DeliveryStatus.DEVICE_NOT_REGISTERED]
    if tokens:
        await session.execute(delete(PushToken).where(equals_any(PushToken.token, tokens)))
