"""Dev routes that move the clock, run the jobs, change plans and show the recorded notifications."""

from datetime import UTC, timedelta

from fastapi import APIRouter
from pydantic import AwareDatetime, Field
from sqlalchemy import select

from dev.clock import AdjustableClock
from dev.senders import RecordingMailSender, RecordingPushSender
from gridoodle.billing.schemas import BillingStatus
from gridoodle.billing.service import add_premium_time, build_billing_status
from gridoodle.dependencies import Context, Now, Session
from gridoodle.errors import InvalidRequestError
from gridoodle.notifications.senders import MailMessage, PushMessage
from gridoodle.posters.weeks import get_local_day
from gridoodle.scheduler import run_all_jobs
from gridoodle.schemas import ApiModel
from gridoodle.users.models import User
from gridoodle.users.timezones import TimezoneName


class ClockTime(ApiModel):
    now: AwareDatetime


class SundayRequest(ApiModel):
    timezone: TimezoneName = "UTC"


class PremiumRequest(ApiModel):
    subject: str
    days: int = Field(ge=-3650, le=3650, description="Days to add. Zero or less ends the plan that many days ago.")


class RecordedNotifications(ApiModel):
    pushes: list[PushMessage]
    mails: list[MailMessage]


def create_job_router(
    clock: AdjustableClock, push_sender: RecordingPushSender, mail_sender: RecordingMailSender
) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/clock")
    async def get_clock() -> ClockTime:
        return ClockTime(now=clock.now())

    @router.post("/clock")
    async def set_clock(body: ClockTime) -> ClockTime:
        clock.set_time(body.now.astimezone(UTC))
        return body

    @router.post("/clock/sunday")
    async def advance_to_sunday(body: SundayRequest, context: Context) -> ClockTime:
        """Move to 19:00 on this week's Sunday, unless that has passed, and run the jobs."""
        clock.set_time(max(clock.now(), get_local_day(clock.now(), body.timezone).poster_due_at))
        await run_all_jobs(context)
        return ClockTime(now=clock.now())

    @router.post("/jobs/run", status_code=204)
    async def run_jobs(context: Context) -> None:
        await run_all_jobs(context)

    @router.get("/notifications")
    async def list_notifications() -> RecordedNotifications:
        return RecordedNotifications(pushes=push_sender.messages, mails=mail_sender.messages)

    @router.post("/premium")
    async def set_premium(body: PremiumRequest, session: Session, now: Now) -> BillingStatus:
        user = await session.scalar(select(User).where(User.google_subject == body.subject))
        if user is None:
            raise InvalidRequestError(f"No user with subject={body.subject!r} has signed in")
        if body.days > 0:
            add_premium_time(user, timedelta(days=body.days), now)
        else:
            user.premium_until = now + timedelta(days=body.days)
        return await build_billing_status(session, user, now)

    return router
