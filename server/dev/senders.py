"""Push and mail senders that record and log each message instead of sending it."""

from collections.abc import Sequence
from uuid import uuid4

import structlog

from gridoodle.notifications.senders import DeliveryStatus, DeliveryTicket, MailMessage, PushMessage

logger = structlog.get_logger()


class RecordingPushSender:
    def __init__(self) -> None:
        self.messages: list[PushMessage] = []

    async def send_messages(self, messages: Sequence[PushMessage]) -> list[DeliveryTicket]:
        for message in messages:
            logger.info("push_recorded", title=message.title, body=message.body, url=message.url)
        self.messages.extend(messages)
        return [DeliveryTicket(DeliveryStatus.ACCEPTED, receipt_id=str(uuid4())) for _ in messages]

    async def get_receipts(self, receipt_ids: Sequence[str]) -> dict[str, DeliveryStatus]:
        return dict.fromkeys(receipt_ids, DeliveryStatus.ACCEPTED)


class RecordingMailSender:
    def __init__(self) -> None:
        self.messages: list[MailMessage] = []

    async def send_message(self, message: MailMessage) -> DeliveryStatus:
        logger.info("mail_recorded", recipient=message.recipient, subject=message.subject)
        self.messages.append(message)
        return DeliveryStatus.ACCEPTED
