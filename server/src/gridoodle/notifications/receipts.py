"""Reads the receipts of sent pushes, which report the failures that a ticket cannot."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, and_, case, select, update

from gridoodle.batches import equals_any, stream_id_batches, update_rows
from gridoodle.context import AppContext
from gridoodle.notifications.models import Notification
from gridoodle.notifications.senders import MAX_RECEIPT_BATCH_SIZE, DeliveryStatus
from gridoodle.notifications.service import delete_unregistered_tokens

RECEIPT_DELAY = timedelta(minutes=15)
RECEIPT_LIFETIME = timedelta(hours=24)


async def check_receipts(context: AppContext) -> None:
    is_due = and_(Notification.due_at <= context.clock.now(), Notification.sent_at.is_not(None))
    due_ids = select(Notification.id).where(is_due)
    async for ids in stream_id_batches(context.session_factory, due_ids, MAX_RECEIPT_BATCH_SIZE):
        notifications = await claim_receipt_checks(context, and_(equals_any(Notification.id, ids), is_due))
        if not notifications:
            continue
        receipts = await context.backends.push_sender.get_receipts([str(row.receipt_id) for row in notifications])
        outcomes = [(row, receipts[row.receipt_id]) for row in notifications if row.receipt_id in receipts]
        # Clearing `sent_at` turns the next receipt check into another send attempt.
        rows = [
            {"id": row.id, "sent_at": None, "due_at": context.clock.now() + RECEIPT_DELAY}
            if status is DeliveryStatus.RETRYABLE
            else {"id": row.id, "sent_at": row.sent_at, "due_at": None}
            for row, status in outcomes
        ]
        async with context.session_factory.begin() as session:
            await delete_unregistered_tokens(session, outcomes)
            await update_rows(session, Notification, rows)


async def claim_receipt_checks(context: AppContext, condition: ColumnElement[bool]) -> Sequence[Notification]:
    """Schedule the next check of each row, unless the push service no longer keeps its receipt."""
    now = context.clock.now()
    next_check_at = case((Notification.sent_at > now - RECEIPT_LIFETIME, now + RECEIPT_DELAY))
    statement = update(Notification).where(condition).values(due_at=next_check_at).returning(Notification)
    async with context.session_factory.begin() as session:
        return (await session.scalars(statement)).all()
