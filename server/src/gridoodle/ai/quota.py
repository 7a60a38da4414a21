from dataclasses import dataclass
from datetime import datetime

from dateutil.relativedelta import relativedelta
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.ai.models import AiJob, AiJobState
from gridoodle.users.models import User

JOBS_PER_PERIOD = 10


@dataclass(frozen=True)
class AiQuota:
    uses_left: int
    resets_at: datetime | None


async def get_ai_quota(session: AsyncSession, user: User, now: datetime) -> AiQuota:
    """Count queued and running jobs as used, so that a job reserves its use until it fails."""
    if user.premium_since is None or not user.is_premium(now):
        return AiQuota(uses_left=0, resets_at=None)
    period_start, period_end = get_billing_period(user.premium_since, now)
    statement = select(func.count()).where(
        AiJob.user_id == user.id, AiJob.created_at >= period_start, AiJob.state != AiJobState.FAILED
    )
    used_count = (await session.execute(statement)).scalar_one()
    return AiQuota(uses_left=max(0, JOBS_PER_PERIOD - used_count), resets_at=period_end)


def get_billing_period(premium_since: datetime, now: datetime) -> tuple[datetime, datetime]:
    """Offset both bounds from `premium_since`, so that a renewal on the 31st returns to the 31st after February."""
    elapsed = relativedelta(max(now, premium_since), premium_since)
    month_count = elapsed.years * 12 + elapsed.months
    return premium_since + relativedelta(months=month_count), premium_since + relativedelta(months=month_count + 1)
