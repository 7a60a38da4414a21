"""The interfaces through which notifications leave the server."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from enum import Enum, auto
from typing import Protocol

MAX_PUSH_BATCH_SIZE = 100
MAX_RECEIPT_BATCH_SIZE = 1000


class DeliveryStatus(Enum):
    ACCEPTED = auto()
    RETRYABLE = auto()
    REJECTED = auto()
    DEVICE_NOT_REGISTERED = auto()


@dataclass(frozen=True)
class PushMessage:
    token: str
    title: str
    body: str
    url: str
    time_to_live: timedelta


@dataclass(frozen=True)
class DeliveryTicket:
    status: DeliveryStatus
    # Set for an accepted push.
    receipt_id: str | None = None


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    body: str


class PushSender(Protocol):
    async def send_messages(self, messages: Sequence[PushMessage]) -> list[DeliveryTicket]:
        """Return one ticket for each of at most MAX_PUSH_BATCH_SIZE messages, in the same order."""

    async def get_receipts(self, receipt_ids: Sequence[str]) -> dict[str, DeliveryStatus]:
        """Return the final status of at most MAX_RECEIPT_BATCH_SIZE messages, without those that are still pending."""


class MailSender(Protocol):
    async def send_message(self, message: MailMessage) -> DeliveryStatus:
        """Send `message` as plain text."""
