"""Sends queued notifications. A row is claimed by postponing `due_at`, so a crash while sending causes a retry."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, case, delete, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.albums.models import Album
from gridoodle.batches import equals_any
from gridoodle.context import AppContext
from gridoodle.notifications.models import Notification, PushToken
from gridoodle.notifications.senders import (
    MAX_PUSH_BATCH_SIZE,
    MAX_RECEIPT_BATCH_SIZE,
    DeliveryStatus,
    DeliveryTicket,
    MailMessage,
    PushMessage,
)
from gridoodle.users.models import User

PUSH_TIME_TO_LIVE = timedelta(days=3)
FIRST_RETRY_DELAY = timedelta(minutes=2)
MAX_RETRY_EXPONENT = 7
RECEIPT_DELAY = timedelta(minutes=15)
RECEIPT_LIFETIME = timedelta(hours=24)
MAIL_BATCH_SIZE = 5

Delivery = tuple[Notification, User]
SendBatch = Callable[[AppContext, Sequence[Delivery]], Awaitable[list[DeliveryTicket]]]


async def send_pushes(context: AppContext) -> None:
    await send_due(context, Notification.push_token.is_not(None), MAX_PUSH_BATCH_SIZE, send_push_batch)


async def send_mails(context: AppContext) -> None:
    await send_due(context, Notification.push_token.is_(None), MAIL_BATCH_SIZE, send_mail_batch)


async def send_push_batch(context: AppContext, deliveries: Sequence[Delivery]) -> list[DeliveryTicket]:
    messages = [
        PushMessage(str(row.push_token), row.title, row.body, row.url, PUSH_TIME_TO_LIVE) for row, _ in deliveries
    ]
    return await context.backends.push_sender.send_messages(messages)


async def send_mail_batch(context: AppContext, deliveries: Sequence[Delivery]) -> list[DeliveryTicket]:
    messages = [MailMessage(str(user.email), row.title, row.body) for row, user in deliveries]
    statuses = await asyncio.gather(*map(context.backends.mail_sender.send_message, messages))
    return [DeliveryTicket(status) for status in statuses]


async def send_due(context: AppContext, channel: ColumnElement[bool], batch_size: int, send_batch: SendBatch) -> None:
    while (deliveries := await claim_deliveries(context, channel, batch_size)) is not None:
        if not deliveries:
            continue
        tickets = await send_batch(context, deliveries)
        async with context.session_factory.begin() as session:
            await record_tickets(session, [row for row, _ in deliveries], tickets, context.clock.now())
        # The service is down or rate limiting, so leave the remaining rows to the next run.
        if all(ticket.status is DeliveryStatus.RETRYABLE for ticket in tickets):
            return


async def claim_deliveries(context: AppContext, channel: ColumnElement[bool], batch_size: int) -> list[Delivery] | None:
    """Claim due rows and discard the obsolete ones among them. Return None when no row is due."""
    now = context.clock.now()
    async with context.session_factory.begin() as session:
        result = await session.execute(
            select(Notification, User, PushToken.user_id, Album)
            .join(User, User.id == Notification.user_id)
            .outerjoin(PushToken, PushToken.token == Notification.push_token)
            .outerjoin(Album, Album.id == Notification.warned_album_id)
            .where(channel, Notification.due_at <= now, Notification.sent_at.is_(None))
            .order_by(Notification.due_at)
            .limit(batch_size)
            .with_for_update(of=Notification, skip_locked=True)
        )
        rows = result.all()
        deliveries = []
        for row, user, token_user_id, album in rows:
            if is_reachable(row, user, token_user_id) and is_current(row, album, now):
                row.due_at = now + FIRST_RETRY_DELAY * 2 ** min(row.attempt_count, MAX_RETRY_EXPONENT)
                row.attempt_count += 1
                deliveries.append((row, user))
            else:
                await session.delete(row)
        return deliveries if rows else None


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
    await update_notifications(session, rows)


async def check_receipts(context: AppContext) -> None:
    while notifications := await claim_receipt_checks(context):
        receipts = await context.backends.push_sender.get_receipts([str(row.receipt_id) for row in notifications])
        outcomes = [(row, receipts[row.receipt_id]) for row in notifications if row.receipt_id in receipts]
        rows = [
            {"id": row.id, "sent_at": None, "due_at": row.due_at}
            if status is DeliveryStatus.RETRYABLE
            else {"id": row.id, "sent_at": row.sent_at, "due_at": None}
            for row, status in outcomes
        ]
        async with context.session_factory.begin() as session:
            await delete_unregistered_tokens(session, outcomes)
            await update_notifications(session, rows)


async def claim_receipt_checks(context: AppContext) -> Sequence[Notification]:
    now = context.clock.now()
    due_ids = (
        select(Notification.id)
        .where(Notification.due_at <= now, Notification.sent_at.is_not(None))
        .order_by(Notification.due_at)
        .limit(MAX_RECEIPT_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    next_check_at = case((Notification.sent_at > now - RECEIPT_LIFETIME, now + RECEIPT_DELAY))
    async with context.session_factory.begin() as session:
        claimed_ids = await session.scalars(due_ids)
        statement = update(Notification).where(equals_any(Notification.id, claimed_ids)).values(due_at=next_check_at)
        return (await session.scalars(statement.returning(Notification))).all()


async def delete_unregistered_tokens(
    session: AsyncSession, outcomes: Sequence[tuple[Notification, DeliveryStatus]]
) -> None:
    tokens = [row.push_token for row, status in outcomes if status is DeliveryStatus.DEVICE_NOT_REGISTERED]
    if tokens:
        await session.execute(delete(PushToken).where(equals_any(PushToken.token, tokens)))


async def update_notifications(session: AsyncSession, rows: Sequence[dict[str, Any]]) -> None:
    """Update by `id`. The WHERE clause lets rows be missing, as they are after a sign-out during the request."""
    if rows:
        statement = update(Notification).where(true()).execution_options(synchronize_session=False)
        await session.execute(statement, rows)
