"""Sends queued notifications. A row is claimed by postponing `due_at`, so a crash while sending causes a retry."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.models import Album
from gridoodle.batches import equals_any, stream_id_batches, update_rows
from gridoodle.context import AppContext
from gridoodle.notifications.models import Notification, PushToken
from gridoodle.notifications.receipts import RECEIPT_DELAY
from gridoodle.notifications.senders import (
    MAX_PUSH_BATCH_SIZE,
    DeliveryStatus,
    DeliveryTicket,
    MailMessage,
    PushMessage,
)
from gridoodle.notifications.service import delete_unregistered_tokens
from gridoodle.users.models import User

PUSH_TIME_TO_LIVE = timedelta(days=3)
FIRST_RETRY_DELAY = timedelta(minutes=2)
MAX_RETRY_EXPONENT = 7
# Each mail of a batch has its own SMTP connection.
MAIL_BATCH_SIZE = 5

Delivery = tuple[Notification, User]
SendBatch = Callable[[AppContext, Sequence[Delivery]], Awaitable[list[DeliveryTicket]]]


async def send_pushes(context: AppContext) -> None:
    await send_due_notifications(context, Notification.push_token.is_not(None), MAX_PUSH_BATCH_SIZE, send_push_batch)


async def send_mails(context: AppContext) -> None:
    await send_due_notifications(context, Notification.push_token.is_(None), MAIL_BATCH_SIZE, send_mail_batch)


async def send_push_batch(context: AppContext, deliveries: Sequence[Delivery]) -> list[DeliveryTicket]:
    messages = [
        PushMessage(str(row.push_token), row.title, row.body, row.url, PUSH_TIME_TO_LIVE) for row, _ in deliveries
    ]
    return await context.backends.push_sender.send_messages(messages)


async def send_mail_batch(context: AppContext, deliveries: Sequence[Delivery]) -> list[DeliveryTicket]:
    messages = [MailMessage(str(user.email), row.title, row.body) for row, user in deliveries]
    statuses = await asyncio.gather(*map(context.backends.mail_sender.send_message, messages))
    return [DeliveryTicket(status) for status in statuses]


async def send_due_notifications(
    context: AppContext, is_in_channel: ColumnElement[bool], batch_size: int, send_batch: SendBatch
) -> None:
    is_due = and_(is_in_channel, Notification.due_at <= context.clock.now(), Notification.sent_at.is_(None))
    async for ids in stream_id_batches(context.session_factory, select(Notification.id).where(is_due), batch_size):
        deliveries = await claim_deliveries(context, and_(equals_any(Notification.id, ids), is_due))
        if not deliveries:
            continue
        tickets = await send_batch(context, deliveries)
        async with context.session_factory.begin() as session:
            await record_tickets(session, [row for row, _ in deliveries], tickets, context.clock.now())
        # The service is down or rate limiting, so leave the remaining rows to the next run.
        if all(ticket.status is DeliveryStatus.RETRYABLE for ticket in tickets):
            return


async def claim_deliveries(context: AppContext, condition: ColumnElement[bool]) -> list[Delivery]:
    """Claim the rows that match `condition`, and discard the obsolete ones among them."""
    now = context.clock.now()
    async with context.session_factory.begin() as session:
        result = await session.execute(
            select(Notification, User, PushToken.user_id, Album)
            .join(User, User.id == Notification.user_id)
            .outerjoin(PushToken, PushToken.token == Notification.push_token)
            .outerjoin(Album, Album.id == Notification.warned_album_id)
            .where(condition)
            .with_for_update(of=Notification, skip_locked=True)
        )
        deliveries = []
        for row, user, token_user_id, album in result:
            if is_reachable(row, user, token_user_id) and is_current(row, album, now):
                row.due_at = now + FIRST_RETRY_DELAY * 2 ** min(row.attempt_count, MAX_RETRY_EXPONENT)
                row.attempt_count += 1
                deliveries.append((row, user))
            else:
                await session.delete(row)
        return deliveries


def is_reachable(notification: Notification, user: User, token_user_id: UUID | None) -> bool:
    """The user's toggle covers pushes only: mail carries nothing but the notice that precedes a loss of data."""
    if notification.push_token is None:
        return user.email is not None
    return user.are_notifications_enabled and token_user_id == user.id


def is_current(notification: Notification, warned_album: Album | None, now: datetime) -> bool:
    """A cleanup warning is retried for as long as it applies, because the purge waits for it."""
    if warned_album is None:
        return now - notification.created_at < PUSH_TIME_TO_LIVE
    return warned_album.deleted_at is None and warned_album.purge_warned_at == notification.created_at


async def record_tickets(
    session: AsyncSession, notifications: Sequence[Notification], tickets: Sequence[DeliveryTicket], now: datetime
) -> None:
    outcomes = list(zip(notifications, tickets, strict=True))
    await delete_unregistered_tokens(session, [(row, ticket.status) for row, ticket in outcomes])
    rows = [
        {
            "id": row.id,
            "sent_at": now,
            "receipt_id": ticket.receipt_id,
            "due_at": now + RECEIPT_DELAY if ticket.receipt_id else None,
        }
        for row, ticket in outcomes
        if ticket.status is not DeliveryStatus.RETRYABLE
    ]
    await update_rows(session, Notification, rows)
