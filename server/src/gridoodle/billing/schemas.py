from datetime import datetime
from typing import Literal

from pydantic import Field

from gridoodle.schemas import ApiModel


class PurchaseRequest(ApiModel):
    receipt: str = Field(min_length=1, max_length=65536)


class BillingStatus(ApiModel):
    tier: Literal["free", "premium"]
    premium_until: datetime | None
    ai_uses_left: int
    ai_uses_reset_at: datetime | None
