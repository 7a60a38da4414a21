"""Periodic jobs. Each finds whatever is due, so a missed, repeated or interrupted run changes no outcome."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.cron import CronTrigger
from sqlalchemy import func, select

from gridoodle.cleanup.deletion import purge_removed_content
from gridoodle.cleanup.objects import sweep_objects
from gridoodle.cleanup.originals import expire_originals
from gridoodle.cleanup.stale_rows import delete_stale_rows
from gridoodle.context import AppContext, create_context
from gridoodle.metrics import JOB_FAILURES, JOB_SECONDS
from gridoodle.notifications.delivery import send_mails, send_pushes
from gridoodle.notifications.receipts import check_receipts
from gridoodle.posters.cutouts import compute_cutouts
from gridoodle.posters.generation import generate_posters


@dataclass(frozen=True)
class Job:
    function: Callable[[AppContext], Awaitable[None]]
    crontab: str
    # False lets every process share the work.
    is_exclusive: bool = True

    async def run(self, context: AppContext) -> None:
        name = self.function.__name__
        with JOB_SECONDS.labels(name).time(), JOB_FAILURES.labels(name).count_exceptions():
            await self.function(context)


# In dependency order, which `run_all_jobs` follows. Times are in UTC.
JOBS = (
    Job(compute_cutouts, "* * * * *", is_exclusive=False),
    Job(generate_posters, "* * * * *"),
    Job(expire_originals, "10 * * * *"),
    Job(purge_removed_content, "20 * * * *"),
    Job(send_pushes, "* * * * *"),
    Job(send_mails, "* * * * *"),
    Job(check_receipts, "*/5 * * * *"),
    Job(delete_stale_rows, "40 3 * * *"),
    Job(sweep_objects, "50 3 * * *"),
)


@asynccontextmanager
async def run_scheduler(app_context: AppContext) -> AsyncIterator[None]:
    # A separate connection pool keeps long jobs from starving requests.
    context = create_context(app_context.settings, app_context.backends)
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None, "coalesce": True})
    for job in JOBS:
        trigger = CronTrigger.from_crontab(job.crontab, timezone=UTC)
        scheduler.add_job(run_job, trigger, args=(context, job), name=job.function.__name__)
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
        await context.engine.dispose()


async def run_job(context: AppContext, job: Job) -> None:
    """Run `job`, unless it is exclusive and another process is running it."""
    if not job.is_exclusive:
        await job.run(context)
        return
    lock_key = func.hashtext(job.function.__name__)
    # A session lock outside any transaction does not hold back vacuum, and a crash releases it.
    async with context.engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        if await connection.scalar(select(func.pg_try_advisory_lock(lock_key))):
            try:
                await job.run(context)
            finally:
                await connection.execute(select(func.pg_advisory_unlock(lock_key)))


async def run_all_jobs(context: AppContext) -> None:
    """Run every job now. This takes no advisory lock, which only saves repeated work: row locks keep jobs correct."""
    for job in JOBS:
        await job.run(context)
