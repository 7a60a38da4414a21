"""Runs queued AI jobs. Every API process has one worker; PostgreSQL row locks and leases coordinate them."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from functools import partial

import anyio
import structlog
from sqlalchemy import or_, select, text, update

from gridoodle.ai.models import IS_UNFINISHED_SQL, AiJob, AiJobState
from gridoodle.ai.variants import generate_variants, preload_generator
from gridoodle.context import AppContext
from gridoodle.doodles.data import AiData
from gridoodle.doodles.points import decode_points
from gridoodle.metrics import JOB_FAILURES, JOB_SECONDS
from gridoodle.photos.models import Photo
from gridoodle.vision.process import RUN_TIMEOUT_SECONDS, run_in_worker_process

# The process that queues a job starts it at once. Polling only finds the jobs of a process that has stopped.
POLL_INTERVAL_SECONDS = 5
PRELOAD_DELAY_SECONDS = 3
LEASE_DURATION = timedelta(seconds=20)
# The app has stopped polling an older job, so running it would cost a use and show nothing.
MAX_JOB_AGE = timedelta(minutes=1)

logger = structlog.get_logger()


class AiJobWorker:
    def __init__(self, context: AppContext, run_timeout_seconds: float = RUN_TIMEOUT_SECONDS) -> None:
        self._context = context
        self._run_timeout_seconds = run_timeout_seconds
        self._is_job_queued = asyncio.Event()

    async def notify_job_queued(self) -> None:
        self._is_job_queued.set()

    async def run_forever(self) -> None:
        while True:
            with anyio.move_on_after(POLL_INTERVAL_SECONDS):
                await self._is_job_queued.wait()
            self._is_job_queued.clear()
            try:
                await self.run_pending_jobs()
            except Exception:
                logger.exception("ai_queue_unavailable")

    async def run_pending_jobs(self) -> None:
        while job := await self._claim_job():
            try:
                with JOB_SECONDS.labels("ai").time(), JOB_FAILURES.labels("ai").count_exceptions():
                    variants, state = await self._generate_variants(job), AiJobState.DONE
            except Exception:
                logger.exception("ai_job_failed", job_id=str(job.id))
                variants, state = [], AiJobState.FAILED
            await self._finish_job(job, state, variants)

    async def _claim_job(self) -> AiJob | None:
        now = self._context.clock.now()
        statement = (
            select(AiJob)
            .where(text(IS_UNFINISHED_SQL), or_(AiJob.lease_expires_at.is_(None), AiJob.lease_expires_at <= now))
            .order_by(AiJob.created_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        async with self._context.session_factory.begin() as session:
            job = await session.scalar(statement)
            if job is not None:
                job.state, job.lease_expires_at = AiJobState.RUNNING, now + LEASE_DURATION
            return job

    async def _generate_variants(self, job: AiJob) -> list[AiData]:
        remaining_time = job.created_at + MAX_JOB_AGE - self._context.clock.now()
        if remaining_time <= timedelta(0):
            raise TimeoutError(f"The job is older than MAX_JOB_AGE={MAX_JOB_AGE}")
        async with self._context.session_factory() as session:
            statement = select(Photo).where(Photo.id == job.photo_id, Photo.removed_at.is_(None))
            photo = (await session.scalars(statement)).one()
        with anyio.fail_after(remaining_time.total_seconds()):
            image_content = await self._context.storage.get_object(photo.thumbnail_key)
            points = decode_points(job.trace_points)
            generate = partial(generate_variants, self._context.backends.detector, image_content, points, job.id.int)
            return await run_in_worker_process(generate, self._run_timeout_seconds)

    async def _finish_job(self, job: AiJob, state: AiJobState, variants: list[AiData]) -> None:
        """Change nothing when another worker has claimed the job since, which replaces the lease."""
        statement = (
            update(AiJob)
            .where(AiJob.id == job.id, AiJob.lease_expires_at == job.lease_expires_at)
            .values(state=state, variants=[variant.model_dump(mode="json") for variant in variants])
        )
        async with self._context.session_factory.begin() as session:
            await session.execute(statement)


@asynccontextmanager
async def run_ai_worker(context: AppContext) -> AsyncIterator[AiJobWorker]:
    worker = AiJobWorker(context)
    tasks = [asyncio.create_task(worker.run_forever()), asyncio.create_task(_preload_worker_process(context))]
    try:
        yield worker
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)


async def _preload_worker_process(context: AppContext) -> None:
    """Start the worker process after the API's own startup, so that the first job does not wait for its imports."""
    await asyncio.sleep(PRELOAD_DELAY_SECONDS)
    try:
        await run_in_worker_process(partial(preload_generator, context.backends.detector))
    except Exception:
        logger.exception("ai_preload_failed")
