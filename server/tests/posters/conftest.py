from datetime import UTC, datetime
from unittest.mock import AsyncMock

import pytest

from gridoodle.notifications.delivery import send_pushes
from gridoodle.posters import cutouts
from gridoodle.posters.generation import generate_posters
from gridoodle.vision.schemas import Cutout


@pytest.fixture
async def mia(factory, mia):
    await factory.create_push_token(mia)
    return mia


@pytest.fixture
async def album(factory, mia):
    return await factory.create_album(mia)


@pytest.fixture
def pushes(backends):
    return backends.push_sender.messages


@pytest.fixture
def run_poster_job(context, clock):
    """Runs at the given time, by default Sunday 19:00 UTC of the test clock's first week."""

    async def run_job_at(time="2027-03-07T19:00"):
        clock.set(datetime.fromisoformat(time).replace(tzinfo=UTC))
        await generate_posters(context)
        await send_pushes(context)

    return run_job_at


@pytest.fixture
def create_cutout(monkeypatch):
    cutout = Cutout.model_validate({"kind": "subject", "outline": [[0, 0], [4096, 0], [0, 4096]]})
    mock = AsyncMock(return_value=cutout)
    monkeypatch.setattr(cutouts, "create_cutout", mock)
    return mock
