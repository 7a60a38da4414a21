from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gridoodle.ai.errors import AiJobNotFoundError, AiLimitReachedError
from gridoodle.ai.models import AiJob
from gridoodle.ai.quota import get_ai_quota
from gridoodle.ai.schemas import CreateAiJobRequest
from gridoodle.billing.errors import PremiumRequiredError
from gridoodle.errors import IdConflictError
from gridoodle.photos.access import get_accessible_photo
from gridoodle.users.models import User


async def enqueue_job(session: AsyncSession, user: User, request: CreateAiJobRequest, now: datetime) -> AiJob:
    """Reserve one use and queue a job. Idempotent for a repeated `request.id` from the same user."""
    # The row lock serializes the user's requests, so that each one counts the jobs of all earlier ones.
    await session.refresh(user, with_for_update={"key_share": True})
    if existing_job := await _find_own_job(session, request.id, user.id):
        return existing_job
    await get_accessible_photo(session, request.photo_id, user.id)
    # An album is read-only for free users only, so this check covers that rule too.
    if not user.is_premium(now):
        raise PremiumRequiredError("AI doodles require Premium")
    if (await get_ai_quota(session, user, now)).uses_left == 0:
        raise AiLimitReachedError("Monthly AI limit reached.")
    statement = insert(AiJob).values(
        id=request.id,
        user_id=user.id,
        photo_id=request.photo_id,
        trace_points=request.trace_data.points,
        created_at=now,
    )
    job = await session.scalar(statement.on_conflict_do_nothing().returning(AiJob))
    if job is None:
        raise IdConflictError(f"id={request.id} is already in use")
    return job


async def get_own_job(session: AsyncSession, job_id: UUID, user_id: UUID) -> AiJob:
    job = await _find_own_job(session, job_id, user_id)
    if job is None:
        raise AiJobNotFoundError(f"The user has no AI job with id={job_id}")
    return job


async def _find_own_job(session: AsyncSession, job_id: UUID, user_id: UUID) -> AiJob | None:
    return await session.scalar(select(AiJob).where(AiJob.id == job_id, AiJob.user_id == user_id))
