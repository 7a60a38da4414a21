from dataclasses import dataclass

from gridoodle.auth.google import GoogleClient
from gridoodle.billing.verifier import PurchaseVerifier
from gridoodle.clock import Clock
from gridoodle.notifications.senders import MailSender, PushSender
from gridoodle.storage.base import ObjectStorage
from gridoodle.vision.detector import Detector


@dataclass(frozen=True, kw_only=True)
class Backends:
    """Everything outside the process except PostgreSQL. Each entry point passes its own implementations."""

    clock: Clock
    storage: ObjectStorage
    google: GoogleClient
    push_sender: PushSender
    mail_sender: MailSender
    purchase_verifier: PurchaseVerifier
    detector: Detector
