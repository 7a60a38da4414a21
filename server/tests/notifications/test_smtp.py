import asyncio
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP
from fastapi_mail import ConnectionConfig

from gridoodle.notifications.senders import DeliveryStatus, MailMessage
from gridoodle.notifications.smtp import SmtpMailSender

REPLY_BY_RECIPIENT = {
    "unknown@example.com": "550 No such user",
    "busy@example.com": "451 Try again later",
    "remote@example.com": "554 5.7.1 Relay access denied",
}


class Inbox:
    def __init__(self):
        self.envelopes = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802 - aiosmtpd's hook name.
        envelope.rcpt_tos.append(address)
        return REPLY_BY_RECIPIENT.get(address, "250 OK")

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's hook name.
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
async def smtp_server(inbox):
    loop = asyncio.get_running_loop()
    async with await loop.create_server(lambda: SMTP(inbox, hostname="localhost"), "127.0.0.1", 0) as server:
        yield server


@pytest.fixture
def sender(smtp_server):
    config = ConnectionConfig(
        MAIL_SERVER="127.0.0.1",
        MAIL_PORT=smtp_server.sockets[0].getsockname()[1],
        MAIL_FROM="gridoodle@example.com",
        MAIL_USERNAME="",
        MAIL_PASSWORD="",
        MAIL_STARTTLS=False,
        MAIL_SSL_TLS=False,
        USE_CREDENTIALS=False,
        LOCAL_HOSTNAME="localhost",
    )
    return SmtpMailSender(config)


async def test_markup_in_the_body_arrives_as_plain_text(sender, inbox):
    body = "“<b>Lisbon</b>” {{ 1 + 1 }} 你好"

    status = await sender.send_message(MailMessage("mia@example.com", "Subject", body))

    [part] = message_from_bytes(inbox.envelopes[0].content, policy=policy.default).iter_parts()
    assert (status, part.get_content_type(), part.get_content()) == (DeliveryStatus.ACCEPTED, "text/plain", body)


@pytest.mark.parametrize(
    ("subject", "expected_subject"),
    [
        ("Lisbon\r\nBcc: sam@example.com", "Lisbon Bcc: sam@example.com"),
        ("=?utf-8?q?Paris?=", "=?utf-8?q?Paris?="),
        pytest.param("你好" * 40, "你好" * 40, id="long"),
    ],
)
async def test_subject_stays_text(sender, inbox, subject, expected_subject):
    await sender.send_message(MailMessage("mia@example.com", subject, "Body"))

    [envelope] = inbox.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)
    assert (message["Subject"], message["Bcc"], envelope.rcpt_tos) == (expected_subject, None, ["mia@example.com"])


@pytest.mark.parametrize(
    ("recipient", "expected_status"),
    [
        ("unknown@example.com", DeliveryStatus.REJECTED),
        ("busy@example.com", DeliveryStatus.RETRYABLE),
        ("remote@example.com", DeliveryStatus.RETRYABLE),
        ("mia@example.com\r\nBcc: sam@example.com", DeliveryStatus.REJECTED),
    ],
)
async def test_refused_recipient_is_classified(sender, inbox, recipient, expected_status):
    assert (await sender.send_message(MailMessage(recipient, "Subject", "Body")), inbox.envelopes) == (
        expected_status,
        [],
    )


async def test_unreachable_server_is_retryable(sender, smtp_server):
    smtp_server.close()

    assert await sender.send_message(MailMessage("mia@example.com", "Subject", "Body")) is DeliveryStatus.RETRYABLE
