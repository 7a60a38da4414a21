from datetime import timedelta
from uuid import uuid4

import pytest

from gridoodle.ai.models import AiJob, AiJobState
from gridoodle.albums.models import FailedInviteAttempt
from gridoodle.auth.models import DeletedAccountToken, RefreshToken
from gridoodle.cleanup.stale_rows import delete_stale_rows
from gridoodle.notifications.models import Notification

DAY = timedelta(days=1)


def build_refresh_token(user_id, timestamp):
    return RefreshToken(
        token_hash=uuid4().bytes, user_id=user_id, family_id=uuid4(), generation=0, expires_at=timestamp
    )


def build_deleted_account_token(user_id, timestamp):
    return DeletedAccountToken(token_hash=uuid4().bytes, expires_at=timestamp)


def build_invite_attempt(user_id, timestamp):
    return FailedInviteAttempt(user_id=user_id, address="127.0.0.1", attempted_at=timestamp)


def build_notification(user_id, timestamp):
    return Notification(user_id=user_id, title="", body="", url="", sent_at=timestamp, created_at=timestamp)


def build_ai_job(user_id, timestamp):
    return AiJob(id=uuid4(), user_id=user_id, trace_points="", state=AiJobState.DONE, created_at=timestamp)


@pytest.mark.parametrize(
    ("build_row", "retention_days"),
    [
        (build_refresh_token, 0),
        (build_deleted_account_token, 0),
        (build_invite_attempt, 1),
        (build_notification, 7),
        (build_ai_job, 62),
    ],
)
async def test_stale_row_is_deleted_after_its_retention(context, clock, factory, mia, build_row, retention_days):
    cutoff = clock.now() - retention_days * DAY
    rows = [build_row(mia.id, cutoff), build_row(mia.id, cutoff + timedelta(seconds=1))]
    await factory.add_rows(*rows)

    await delete_stale_rows(context)

    assert [await factory.reload(row) is not None for row in rows] == [False, True]
