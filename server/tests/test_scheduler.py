import asyncio
from datetime import timedelta

import pytest
from apscheduler.triggers.interval import IntervalTrigger

from gridoodle import scheduler
from gridoodle.context import create_context
from gridoodle.scheduler import Job, run_all_jobs, run_job, run_scheduler


@pytest.fixture
async def other_context(settings, backends):
    """The context of a second process."""
    context = create_context(settings, backends)
    yield context
    await context.engine.dispose()


@pytest.mark.parametrize(("is_exclusive", "expected_run_count"), [(True, 1), (False, 2)])
async def test_running_job_excludes_other_processes_if_exclusive(
    context, other_context, is_exclusive, expected_run_count
):
    contexts = []

    async def start_second_run(job_context):
        contexts.append(job_context)
        if job_context is context:
            await run_job(other_context, job)

    job = Job(start_second_run, "* * * * *", is_exclusive)
    await run_job(context, job)

    assert len(contexts) == expected_run_count


async def test_failed_job_releases_its_lock(context, other_context):
    async def raise_error(job_context):
        raise ConnectionError

    for job_context in (context, other_context):
        with pytest.raises(ConnectionError):
            await run_job(job_context, Job(raise_error, "* * * * *"))


async def test_scheduler_runs_a_job_again_after_it_fails(context, monkeypatch):
    runs = asyncio.Queue()

    async def record_and_fail(job_context):
        runs.put_nowait(job_context.clock)
        raise ConnectionError

    monkeypatch.setattr(scheduler, "JOBS", [Job(record_and_fail, "* * * * *", is_exclusive=False)])
    monkeypatch.setattr(scheduler.CronTrigger, "from_crontab", lambda *_, **__: IntervalTrigger(seconds=0.05))

    async with asyncio.timeout(30), run_scheduler(context):
        assert [await runs.get(), await runs.get()] == [context.clock, context.clock]


async def test_one_pass_of_all_jobs_delivers_what_it_finds_due(context, clock, backends, factory, mia):
    await factory.create_push_token(mia)
    album = await factory.create_album(mia, last_edit_at=clock.now() - timedelta(days=38))
    await factory.create_photo(album, mia, added_at=clock.now() - timedelta(days=7))

    await run_all_jobs(context)

    assert sorted(push.title for push in backends.push_sender.messages) == [
        "An album's original photos expire in 7 days",
        "Your week in photos is ready",
    ]
    assert len(backends.mail_sender.messages) == 1
