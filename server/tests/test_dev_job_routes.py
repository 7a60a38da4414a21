import pytest

from dev.clock import AdjustableClock
from dev.job_routes import create_job_router
from tests.support.api import list_posters


@pytest.fixture
def clock(clock):
    adjustable_clock = AdjustableClock()
    adjustable_clock.set_time(clock.now())
    return adjustable_clock


@pytest.fixture
def app(app, clock, backends):
    app.include_router(create_job_router(clock, backends.push_sender, backends.mail_sender))
    return app


async def test_jump_to_sunday_makes_and_announces_the_poster(client, factory):
    mia = await factory.create_user("Mia", timezone="Europe/Paris")
    await factory.create_push_token(mia)
    await factory.create_photo(await factory.create_album(mia), mia)

    response = await client.post("/dev/clock/sunday", json={"timezone": "Europe/Paris"})

    [poster] = await list_posters(client, mia)
    [push] = (await client.get("/dev/notifications")).json()["pushes"]
    assert (response.json()["now"][:13], push["url"]) == ("2027-03-07T18", f"/week?posterId={poster['id']}")


async def test_jobs_run_at_the_time_that_the_clock_was_set_to(client, factory):
    await factory.create_album(await factory.create_user("Mia"))

    await client.post("/dev/clock", json={"now": "2027-04-11T12:00:00Z"})
    await client.post("/dev/jobs/run")

    assert [mail["recipient"] for mail in (await client.get("/dev/notifications")).json()["mails"]] == [
        "mia@example.com"
    ]


async def test_premium_can_be_granted_and_ended(client, factory):
    await factory.create_user("Mia", google_subject="mia")

    responses = [await client.post("/dev/premium", json={"subject": "mia", "days": days}) for days in (30, 0)]

    assert [response.json()["tier"] for response in responses] == ["premium", "free"]
