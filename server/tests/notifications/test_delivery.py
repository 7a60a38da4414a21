import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from gridoodle.auth.refresh_tokens import revoke_family
from gridoodle.notifications.delivery import send_mails, send_pushes
from gridoodle.notifications.models import PushToken
from gridoodle.notifications.queue import NotificationDraft, queue_mails, queue_pushes
from gridoodle.notifications.receipts import check_receipts
from gridoodle.notifications.senders import DeliveryStatus, DeliveryTicket
from gridoodle.users.models import User
from tests.support.api import register_push_token
from tests.support.database import count_rows, update_row

TOKEN = "ExponentPushToken[phone]"
MINUTE = timedelta(minutes=1)


@pytest.fixture
async def mia(factory, mia):
    await factory.create_push_token(mia, TOKEN)
    return mia


@pytest.fixture
def sender(backends, monkeypatch):
    for name in ("send_messages", "get_receipts"):
        monkeypatch.setattr(backends.push_sender, name, AsyncMock(wraps=getattr(backends.push_sender, name)))
    return backends.push_sender


@pytest.fixture
def queue_notifications(session_factory, clock):
    async def queue_for_user(user, count=1):
        drafts = [NotificationDraft(user.id, "Title", "Body", "/week")] * count
        async with session_factory.begin() as session:
            await queue_pushes(session, drafts, clock.now())
            await queue_mails(session, drafts[:1], clock.now())

    return queue_for_user


@pytest.fixture
def count_attempts(context, clock, sender):
    """Runs the push jobs after each delay in minutes, and returns the running number of send requests."""

    async def run_jobs_after(*minute_delays):
        counts = []
        for minute_count in minute_delays:
            clock.advance(minute_count * MINUTE)
            await check_receipts(context)
            await send_pushes(context)
            counts.append(sender.send_messages.call_count)
        return counts

    return run_jobs_after


async def test_push_goes_to_every_device_once(client, context, mia, sender, queue_notifications):
    for _ in range(2):
        await register_push_token(client, mia.access_token, "ExponentPushToken[tablet]")
    await queue_notifications(mia)

    await asyncio.gather(*(send_pushes(context) for _ in range(3)))

    assert sorted(message.token for message in sender.messages) == [TOKEN, "ExponentPushToken[tablet]"]


async def test_token_moves_to_the_account_that_registered_it_last(
    client, context, mia, jun, sender, queue_notifications
):
    await queue_notifications(mia, count=3)

    await register_push_token(client, jun.access_token, TOKEN)
    await queue_notifications(jun)
    await send_pushes(context)

    assert len(sender.messages) == 1


async def test_sign_out_during_the_push_request_is_harmless(context, session_factory, mia, sender, queue_notifications):
    async def sign_out(messages):
        async with session_factory.begin() as session:
            await revoke_family(session, mia.family_id)
        return [DeliveryTicket(DeliveryStatus.ACCEPTED, "receipt")]

    sender.send_messages.side_effect = sign_out
    await queue_notifications(mia)

    await send_pushes(context)

    assert (sender.send_messages.call_count, await count_rows(context, PushToken)) == (1, 0)


async def test_notification_toggle_stops_pushes_and_not_mail(
    client, context, backends, mia, sender, queue_notifications
):
    await client.patch("/me", json={"areNotificationsEnabled": False}, headers=mia.headers)
    await queue_notifications(mia)

    await send_pushes(context)
    await send_mails(context)

    assert (len(sender.messages), len(backends.mail_sender.messages)) == (0, 1)


async def test_user_without_an_address_gets_no_mail(context, backends, mia, queue_notifications):
    await update_row(context, User, mia.id, email=None)
    await queue_notifications(mia)

    await send_mails(context)

    assert backends.mail_sender.messages == []


async def test_requests_hold_at_most_100_messages(context, mia, sender, queue_notifications):
    await queue_notifications(mia, count=250)

    await send_pushes(context)

    assert [len(call.args[0]) for call in sender.send_messages.call_args_list] == [100, 100, 50]


async def test_retryable_failure_is_retried_with_backoff(mia, sender, queue_notifications, count_attempts):
    sender.send_messages.return_value = [DeliveryTicket(DeliveryStatus.RETRYABLE)]
    await queue_notifications(mia)

    assert await count_attempts(0, 1, 1, 3, 1) == [1, 1, 2, 2, 3]


async def test_rejected_push_is_never_retried(mia, sender, queue_notifications, count_attempts):
    sender.send_messages.return_value = [DeliveryTicket(DeliveryStatus.REJECTED)]
    await queue_notifications(mia)

    assert await count_attempts(0, 60) == [1, 1]


async def test_push_that_could_not_be_sent_for_three_days_is_dropped(mia, queue_notifications, count_attempts):
    await queue_notifications(mia)

    assert await count_attempts(3 * 24 * 60) == [0]


async def test_crash_while_sending_does_not_lose_the_push(context, mia, sender, queue_notifications, count_attempts):
    await queue_notifications(mia)
    sender.send_messages.side_effect = ConnectionError
    with pytest.raises(ConnectionError):
        await send_pushes(context)
    sender.send_messages.side_effect = None

    await count_attempts(2)

    assert len(sender.messages) == 1


async def test_unregistered_device_in_a_ticket_drops_the_token(context, mia, sender, queue_notifications):
    sender.send_messages.return_value = [DeliveryTicket(DeliveryStatus.DEVICE_NOT_REGISTERED)]
    await queue_notifications(mia)

    await send_pushes(context)

    assert await count_rows(context, PushToken) == 0


async def test_unregistered_device_in_a_receipt_drops_the_token_after_15_minutes(
    context, mia, sender, queue_notifications, count_attempts
):
    sender.get_receipts.side_effect = lambda ids: dict.fromkeys(ids, DeliveryStatus.DEVICE_NOT_REGISTERED)
    await queue_notifications(mia)

    await count_attempts(0, 14)
    assert await count_rows(context, PushToken) == 1
    await count_attempts(1)
    assert await count_rows(context, PushToken) == 0


async def test_rate_limit_in_a_receipt_sends_the_push_again(mia, sender, queue_notifications, count_attempts):
    sender.get_receipts.side_effect = lambda ids: dict.fromkeys(ids, DeliveryStatus.RETRYABLE)
    await queue_notifications(mia)

    assert await count_attempts(0, 15, 15) == [1, 1, 2]


async def test_missing_receipt_is_requested_for_one_day(mia, sender, queue_notifications, count_attempts):
    sender.get_receipts.return_value = {}
    await queue_notifications(mia)

    await count_attempts(0, 15, 15, 24 * 60, 60)

    assert sender.get_receipts.call_count == 3
