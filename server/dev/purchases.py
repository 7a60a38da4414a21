import re
from datetime import timedelta

from gridoodle.billing.errors import PurchaseRefusedError
from gridoodle.billing.verifier import VerifiedPurchase
from gridoodle.clock import Clock

RECEIPT_PATTERN = re.compile(r"dev:(?P<outcome>premium|expired):(?P<transaction_id>[\w-]+)")
REMAINING_TIME_BY_OUTCOME = {"premium": timedelta(days=30), "expired": timedelta(days=-1)}


class FakePurchaseVerifier:
    """Accepts the receipts of the app's fake billing: `dev:premium:<ID>` and `dev:expired:<ID>`."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock

    async def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise PurchaseRefusedError(f"receipt does not match {RECEIPT_PATTERN.pattern}")
        expires_at = self._clock.now() + REMAINING_TIME_BY_OUTCOME[match["outcome"]]
        return VerifiedPurchase(transaction_id=match["transaction_id"], expires_at=expires_at)
