from datetime import timedelta

from sqlalchemy import delete, exists

from gridoodle.ai.models import AiJob
from gridoodle.albums.expiry import WARNING_PERIOD
from gridoodle.albums.models import FailedInviteAttempt
from gridoodle.auth.models import DeletedAccountToken, RefreshToken
from gridoodle.batches import BULK_OPTIONS
from gridoodle.context import AppContext
from gridoodle.notifications.models import Notification, PushToken

INVITE_ATTEMPT_RETENTION = timedelta(days=1)
# Longer than any billing period, because the AI quota counts these rows.
AI_JOB_RETENTION = timedelta(days=62)


async def delete_stale_rows(context: AppContext) -> None:
    now = context.clock.now()
    has_active_family = exists().where(RefreshToken.family_id == PushToken.family_id)
    for statement in (
        delete(RefreshToken).where(RefreshToken.expires_at <= now),
        delete(PushToken).where(~has_active_family),
        delete(DeletedAccountToken).where(DeletedAccountToken.expires_at <= now),
        delete(FailedInviteAttempt).where(FailedInviteAttempt.attempted_at <= now - INVITE_ATTEMPT_RETENTION),
        delete(Notification).where(Notification.sent_at <= now - WARNING_PERIOD),
        delete(AiJob).where(AiJob.created_at <= now - AI_JOB_RETENTION),
    ):
        async with context.session_factory.begin() as session:
            await session.execute(statement, execution_options=BULK_OPTIONS)
