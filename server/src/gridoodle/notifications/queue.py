"""Queues notifications in the caller's transaction, so that they exist exactly when their cause does."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.batches import equals_any
from gridoodle.notifications.models import Notification, PushToken


@dataclass(frozen=True)
class NotificationDraft:
    user_id: UUID
    title: str
    body: str
    url: str
    warned_album_id: UUID | None = None


async def queue_pushes(session: AsyncSession, drafts: Sequence[NotificationDraft], now: datetime) -> None:
    """Queue each draft once for every device of its user."""
    push_tokens = await session.execute(
        select(PushToken.user_id, PushToken.token)
        .where(equals_any(PushToken.user_id, {draft.user_id for draft in drafts}))
        .with_for_update(read=True, key_share=True)
    )
    tokens_by_user_id = defaultdict(list)
    for user_id, token in push_tokens:
        tokens_by_user_id[user_id].append(token)
    deliveries = [(draft, token) for draft in drafts for token in tokens_by_user_id[draft.user_id]]
    await insert_notifications(session, deliveries, now)


async def queue_mails(session: AsyncSession, drafts: Sequence[NotificationDraft], now: datetime) -> None:
    await insert_notifications(session, [(draft, None) for draft in drafts], now)


async def insert_notifications(
    session: AsyncSession, deliveries: Sequence[tuple[NotificationDraft, str | None]], now: datetime
) -> None:
    rows = [vars(draft) | {"push_token": token, "due_at": now, "created_at": now} for draft, token in deliveries]
    if rows:
        await session.execute(insert(Notification), rows)
