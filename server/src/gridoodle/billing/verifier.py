from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from gridoodle.billing.errors import PurchasesUnavailableError


@dataclass(frozen=True)
class VerifiedPurchase:
    transaction_id: str
    expires_at: datetime


class PurchaseVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        """Return the purchase that `receipt` proves, or raise an ApiError."""


class RefusingPurchaseVerifier:
    """The production verifier: with no billing vendor, no receipt proves a purchase."""

    async def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        raise PurchasesUnavailableError("This server has no billing vendor and accepts no purchases")
