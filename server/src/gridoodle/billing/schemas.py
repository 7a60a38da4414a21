from datetime import datetime

from pydantic import Field

from gridoodle.schemas import ApiModel
from gridoodle.users.schemas import Tier


class PurchaseRequest(ApiModel):
    receipt: str = Field(min_length=1, max_length=65536)


class BillingStatus(ApiModel):
    tier: Tier
    premium_until: datetime | None
    ai_uses_left: int
    ai_uses_reset_at: datetime | None
