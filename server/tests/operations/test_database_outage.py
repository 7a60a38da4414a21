import asyncio
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import func, make_url, select, text
from sqlalchemy.exc import DBAPIError

from gridoodle.albums.changes import lock_album
from gridoodle.database import create_engine, create_session_factory
from gridoodle.database_outages import is_database_outage
from tests.support.api import get_error
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture
async def database_proxy(database_url):
    url = make_url(database_url)
    async with TcpProxy(url.host, url.port or 5432) as proxy:
        proxy.database_url = url.set(host="127.0.0.1", port=proxy.port).render_as_string(hide_password=False)
        yield proxy


def start_outage(proxy):
    proxy.is_available = False
    proxy.drop_connections()


@pytest.fixture
def settings(settings, database_proxy):
    return settings.model_copy(update={"database_url": database_proxy.database_url})


@pytest.fixture
async def client(app, live_server):
    await app.state.realtime.listener.subscribed.wait()
    async with httpx.AsyncClient(base_url=live_server.url, timeout=30, trust_env=False) as client:
        yield client


@pytest.fixture
async def direct_session(database_url):
    engine = create_engine(database_url)
    async with create_session_factory(engine)() as session:
        yield session
    await engine.dispose()


async def wait_until_listener_is_lost(app):
    while app.state.realtime.listener.subscribed.is_set():  # noqa: ASYNC110 - An Event cannot signal that it is clear.
        await asyncio.sleep(0.01)


async def test_process_is_live_but_not_ready_during_an_outage(client, database_proxy):
    start_outage(database_proxy)

    assert (await client.get("/health")).status_code == 200
    assert get_error(await client.get("/ready")) == (503, "database_unavailable")


async def test_first_requests_after_a_restart_succeed(app, client, database_proxy, mia):
    start_outage(database_proxy)
    await wait_until_listener_is_lost(app)

    database_proxy.is_available = True
    await app.state.realtime.listener.subscribed.wait()

    assert [(await client.get(path, headers=mia.headers)).status_code for path in ("/me", "/ready")] == [200, 200]


async def test_write_during_an_outage_gets_503_and_succeeds_when_repeated(client, database_proxy, mia):
    request = client.build_request("POST", "/albums", json={"id": str(uuid4()), "title": "Porto"}, headers=mia.headers)
    start_outage(database_proxy)

    assert (await client.send(request)).json() == {
        "code": "database_unavailable",
        "message": "The database is unavailable; retry the request",
    }

    database_proxy.is_available = True
    assert (await client.send(request)).status_code == 201


async def test_request_interrupted_inside_its_transaction_gets_503_and_changes_nothing(
    client, database_proxy, direct_session, factory, album, mia
):
    await lock_album(direct_session, album.id)
    rename = asyncio.create_task(client.patch(f"/albums/{album.id}", json={"title": "Porto"}, headers=mia.headers))
    is_blocking = text("SELECT true FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
    while not await direct_session.scalar(is_blocking):
        assert not rename.done()

    database_proxy.drop_connections()

    assert get_error(await rename) == (503, "database_unavailable")
    await direct_session.rollback()
    assert (await factory.reload(album)).title == "Lisbon"


@pytest.mark.parametrize(
    ("statement", "is_outage"),
    [(select(func.pg_terminate_backend(func.pg_backend_pid())), True), (text("SELECT 1 / 0"), False)],
    ids=["server shutdown", "faulty statement"],
)
async def test_only_an_error_of_the_server_is_an_outage(direct_session, statement, is_outage):
    with pytest.raises(DBAPIError) as raised:
        await direct_session.execute(statement)

    assert is_database_outage(raised.value) is is_outage


async def test_database_url_may_have_libpq_parameters(database_url):
    engine = create_engine(f"{database_url.partition('?')[0]}?sslmode=prefer&application_name=api")

    async with engine.connect() as connection:
        assert await connection.scalar(text("SHOW application_name")) == "api"
    await engine.dispose()
