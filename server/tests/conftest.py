import asyncio
import os

import httpx
import pytest
import structlog

from dev.database import DEFAULT_DATABASE_URL, create_temporary_database
from dev.disk_storage import DiskStorage
from dev.google import CLIENT_ID, FakeGoogle
from dev.purchases import FakePurchaseVerifier
from dev.senders import RecordingMailSender, RecordingPushSender
from gridoodle.albums.models import Album
from gridoodle.backends import Backends
from gridoodle.database import Base, create_engine
from gridoodle.main import create_app
from gridoodle.migrate import migrate_database
from gridoodle.settings import Settings
from tests.support.clock import FrozenClock
from tests.support.factory import Factory
from tests.support.live_server import serve_app
from tests.support.sockets import SocketFactory
from tests.vision.fake_detector import FakeDetector

PUBLIC_URL = "https://gridoodle.test"

# The default renderer formats every local variable of a traceback, which blocks the event loop for seconds.
structlog.configure(processors=[structlog.processors.format_exc_info, structlog.dev.ConsoleRenderer(colors=False)])


@pytest.fixture(scope="session")
async def migrated_database_url():
    async with create_temporary_database(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)) as url:
        await asyncio.to_thread(migrate_database, url)
        yield url


@pytest.fixture
async def database_url(migrated_database_url):
    """The worker's temporary database, emptied. Tests commit for real, so that races and triggers are real too."""
    engine = create_engine(migrated_database_url)
    async with engine.begin() as connection:
        # DELETE is much faster than TRUNCATE on small tables. Doodles can only be deleted through their album.
        for table in (Album.__table__, *reversed(Base.metadata.sorted_tables)):
            await connection.execute(table.delete())
    await engine.dispose()
    return migrated_database_url


@pytest.fixture
def settings(database_url):
    return Settings(
        database_url=database_url,
        public_url=PUBLIC_URL,
        jwt_secret="a-test-secret-of-at-least-32-characters",
        google_client_id=CLIENT_ID,
    )


@pytest.fixture
def clock():
    return FrozenClock()


@pytest.fixture
def storage(tmp_path, clock):
    return DiskStorage(tmp_path / "objects", PUBLIC_URL, "storage-secret", clock)


@pytest.fixture(scope="session")
def google():
    return FakeGoogle()


@pytest.fixture
def backends(clock, storage, google):
    return Backends(
        clock=clock,
        storage=storage,
        google=google.create_client(),
        detector=FakeDetector(),
        push_sender=RecordingPushSender(),
        mail_sender=RecordingMailSender(),
        purchase_verifier=FakePurchaseVerifier(clock),
    )


@pytest.fixture
async def app(settings, backends, storage):
    app = create_app(settings, backends)
    app.include_router(storage.create_router())
    is_started, is_finished = asyncio.Event(), asyncio.Event()

    # A fixture's setup and teardown run in different tasks, but a task group must exit in the task that entered it.
    async def run_lifespan():
        async with app.router.lifespan_context(app):
            is_started.set()
            await is_finished.wait()

    lifespan_task = asyncio.create_task(run_lifespan())
    lifespan_task.add_done_callback(lambda _: is_started.set())
    await is_started.wait()
    yield app
    is_finished.set()
    await lifespan_task


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def session_factory(context):
    return context.session_factory


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
async def client(app):
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=PUBLIC_URL) as client:
        yield client


@pytest.fixture
async def live_server(app):
    async with serve_app(app) as server:
        yield server


@pytest.fixture
async def sockets(live_server):
    async with SocketFactory(live_server.websocket_url) as sockets:
        yield sockets


@pytest.fixture
async def mia(factory):
    return await factory.create_user("Mia")


@pytest.fixture
async def jun(factory):
    return await factory.create_user("Jun")


@pytest.fixture
async def sam(factory):
    return await factory.create_user("Sam")


@pytest.fixture
async def album(factory, mia, jun):
    """Mia owns it, Jun is a participant, and Sam is not a member."""
    return await factory.create_album(mia, members=[jun], invite_code="K7QM2XWD")
