import asyncio
from collections import Counter
from dataclasses import replace
from datetime import timedelta
from threading import Event
from uuid import uuid4

import pytest
from sqlalchemy import delete

from gridoodle.ai.models import AiJob
from gridoodle.ai.worker import AiJobWorker
from gridoodle.doodles.points import encode_points
from gridoodle.photos.models import Photo
from tests.support.api import get_error
from tests.support.database import count_rows
from tests.vision.fake_detector import FakeDetector

POINTS = encode_points([(500, 2000), (3500, 1500)])


class BlockingDetector(FakeDetector):
    def detect_faces(self, image):
        Event().wait()


@pytest.fixture
async def user(factory):
    return await factory.create_user(is_premium=True)


@pytest.fixture
async def photo(factory, user):
    return await factory.create_photo(await factory.create_album(user), user)


@pytest.fixture
def add_jobs(factory, clock, user, photo):
    async def insert_jobs(count, state, **columns):
        defaults = {"user_id": user.id, "photo_id": photo.id, "trace_points": POINTS, "created_at": clock.now()}
        jobs = [AiJob(id=uuid4(), state=state, **defaults | columns) for _ in range(count)]
        await factory.add_rows(*jobs)
        return jobs

    return insert_jobs


async def post_job(client, user, photo, job_id=None, points=POINTS):
    body = {"id": str(job_id or uuid4()), "photoId": str(photo.id), "traceData": {"points": points}}
    return await client.post("/ai/jobs", json=body, headers=user.headers)


async def wait_for_job(client, user, job_id):
    async with asyncio.timeout(60):
        while True:
            job = (await client.get(f"/ai/jobs/{job_id}", headers=user.headers)).json()
            if job["state"] in ("done", "failed"):
                return job
            await asyncio.sleep(0.05)


async def get_uses_left(client, user):
    return (await client.get("/billing/status", headers=user.headers)).json()["aiUsesLeft"]


async def test_job_is_queued_and_finishes_with_three_variants(client, user, photo):
    response = await post_job(client, user, photo)
    job = await wait_for_job(client, user, response.json()["id"])

    assert (response.status_code, response.json()["state"], response.json()["variants"]) == (202, "queued", [])
    assert (job["state"], [variant["type"] for variant in job["variants"]]) == ("done", ["ai", "ai", "ai"])
    assert await get_uses_left(client, user) == 9


async def test_acceptance_check_7_eleventh_job_is_refused(client, context, user, photo, add_jobs):
    """acceptance check 7: a premium user with 10 AI uses this period is refused another"""
    await add_jobs(10, "done")

    response = await post_job(client, user, photo)

    assert response.status_code == 403
    assert response.json() == {"code": "ai_limit_reached", "message": "Monthly AI limit reached."}
    assert await count_rows(context, AiJob) == 10


async def test_twenty_concurrent_requests_start_exactly_ten_jobs(client, context, user, photo):
    responses = await asyncio.gather(*(post_job(client, user, photo) for _ in range(20)))

    assert Counter(response.status_code for response in responses) == {202: 10, 403: 10}
    assert await count_rows(context, AiJob) == 10


async def test_repeated_id_succeeds_without_a_second_use(client, context, user, photo, add_jobs):
    await add_jobs(9, "done")
    job_id = uuid4()

    responses = await asyncio.gather(*(post_job(client, user, photo, job_id) for _ in range(3)))

    assert [response.status_code for response in responses] == [202, 202, 202]
    assert await count_rows(context, AiJob) == 10


async def test_uses_reset_on_the_renewal_date(client, clock, user, photo, add_jobs):
    await add_jobs(10, "done")

    clock.advance(timedelta(days=31, seconds=-1))
    assert (await post_job(client, user, photo)).status_code == 403
    clock.advance(timedelta(seconds=1))
    assert (await post_job(client, user, photo)).status_code == 202


async def test_deleting_the_photo_does_not_refund_a_use(client, session_factory, user, add_jobs):
    await add_jobs(2, "done")

    async with session_factory.begin() as session:
        await session.execute(delete(Photo))

    assert await get_uses_left(client, user) == 8


async def test_free_user_is_refused(client, factory):
    user = await factory.create_user("Jun")
    photo = await factory.create_photo(await factory.create_album(user), user)

    assert get_error(await post_job(client, user, photo)) == (403, "premium_required")


async def test_stranger_is_refused(client, factory, photo):
    stranger = await factory.create_user("Sam", is_premium=True)

    assert get_error(await post_job(client, stranger, photo)) == (404, "photo_not_found")


async def test_premium_link_guest_can_start_a_job(client, factory, user, photo):
    guest = await factory.create_user("Sam", is_premium=True)
    await factory.create_link(photo, user, guests=[guest])

    assert (await post_job(client, guest, photo)).status_code == 202


async def test_job_of_another_user_is_not_found(client, factory, add_jobs):
    [job] = await add_jobs(1, "done")
    stranger = await factory.create_user("Sam", is_premium=True)

    assert get_error(await client.get(f"/ai/jobs/{job.id}", headers=stranger.headers)) == (404, "ai_job_not_found")


async def test_id_of_another_users_job_is_a_conflict(client, factory, add_jobs):
    [job] = await add_jobs(1, "done")
    other_user = await factory.create_user("Sam", is_premium=True)
    other_photo = await factory.create_photo(await factory.create_album(other_user), other_user)

    assert get_error(await post_job(client, other_user, other_photo, job.id)) == (409, "id_conflict")


@pytest.mark.parametrize("points", ["", "not base64", encode_points([(0, 5000)])])
async def test_malformed_stroke_is_refused(client, user, photo, points):
    assert get_error(await post_job(client, user, photo, points=points)) == (422, "invalid_request")


async def test_failed_job_is_not_counted(client, storage, user, photo):
    await storage.delete_objects([photo.thumbnail_key])

    job = await wait_for_job(client, user, (await post_job(client, user, photo)).json()["id"])

    assert (job["state"], job["variants"]) == ("failed", [])
    assert await get_uses_left(client, user) == 10


async def test_timed_out_job_is_not_counted(client, context, factory, user, add_jobs):
    [job] = await add_jobs(1, "queued")
    blocking_context = replace(context, backends=replace(context.backends, detector=BlockingDetector()))

    await AiJobWorker(blocking_context, run_timeout_seconds=0.2).run_pending_jobs()

    assert (await factory.reload(job)).state == "failed"
    assert await get_uses_left(client, user) == 10


async def test_job_of_a_stopped_process_runs_after_its_lease_expires(client, clock, context, factory, user, add_jobs):
    [job] = await add_jobs(1, "running", lease_expires_at=clock.now() + timedelta(seconds=20))

    await AiJobWorker(context).run_pending_jobs()
    assert (await factory.reload(job)).state == "running"

    clock.advance(timedelta(seconds=20))
    await AiJobWorker(context).run_pending_jobs()
    assert (await wait_for_job(client, user, job.id))["state"] == "done"


async def test_job_that_the_app_no_longer_waits_for_fails(client, clock, context, user, add_jobs):
    [job] = await add_jobs(1, "queued", created_at=clock.now() - timedelta(seconds=61))

    await AiJobWorker(context).run_pending_jobs()

    assert (await wait_for_job(client, user, job.id))["state"] == "failed"


async def test_concurrent_workers_run_each_job_once(context, storage, add_jobs, monkeypatch):
    await add_jobs(6, "queued")
    requested_keys = []

    async def record_request(key):
        requested_keys.append(key)
        raise OSError("The object store is unavailable")

    monkeypatch.setattr(storage, "get_object", record_request)

    await asyncio.gather(*(AiJobWorker(context).run_pending_jobs() for _ in range(3)))

    assert len(requested_keys) == 6
