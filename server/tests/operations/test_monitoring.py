import json
import logging

import httpx
import pytest
from prometheus_client import REGISTRY
from sqlalchemy import select
from sqlalchemy.exc import DBAPIError
from structlog.processors import JSONRenderer

from gridoodle.albums.models import FailedInviteAttempt
from gridoodle.logs import create_log_formatter
from gridoodle.scheduler import Job, run_job
from tests.support.doodles import build_add
from tests.support.live_server import serve_app
from tests.support.sockets import SocketFactory


def read_metric(name, labels=None):
    return REGISTRY.get_sample_value(f"gridoodle_{name}", labels) or 0


async def test_socket_and_its_operations_are_counted(live_server, factory, album, mia):
    photo = await factory.create_photo(album, mia)
    operation_count = read_metric("writer_batch_size_sum")

    async with SocketFactory(live_server.websocket_url) as sockets:
        socket = await sockets.connect(mia, album)
        await socket.add_item(build_add(photo))

        assert (read_metric("open_sockets"), read_metric("writer_batch_size_sum") - operation_count) == (1, 1)


async def test_failed_job_is_counted_by_name(context):
    async def divide_by_zero(_):
        raise ZeroDivisionError

    with pytest.raises(ZeroDivisionError):
        await run_job(context, Job(divide_by_zero, "* * * * *"))

    labels = {"name": "divide_by_zero"}
    assert (read_metric("job_duration_seconds_count", labels), read_metric("job_failures_total", labels)) == (1, 1)


async def test_response_to_an_unhandled_exception_has_a_request_id(app, live_server):
    @app.get("/divide-by-zero")
    async def divide_by_zero():
        raise ZeroDivisionError

    async with httpx.AsyncClient(trust_env=False, timeout=30) as client:
        response = await client.get(f"{live_server.url}/divide-by-zero")

    assert (response.status_code, len(response.headers["X-Request-ID"])) == (500, 32)


@pytest.mark.parametrize("column", ["invite_code", "sequence"], ids=["duplicate key", "wrong type"])
@pytest.mark.usefixtures("album")
async def test_logged_database_error_has_no_column_value(factory, mia, column):
    secret = "K7QM2XWD"
    with pytest.raises(DBAPIError) as raised:
        await factory.create_album(mia, **{column: secret})
    record = logging.makeLogRecord({"msg": "failed", "exc_info": (raised.type, raised.value, raised.tb)})

    exception = json.loads(create_log_formatter(JSONRenderer()).format(record))["exception"]

    assert ("INSERT INTO albums" in exception, secret in exception) == (True, False)


@pytest.mark.parametrize(
    ("trusted_proxies", "expected_address"),
    [("127.0.0.0/8", "203.0.113.7"), ("192.0.2.1", "127.0.0.1")],
    ids=["trusted proxy", "untrusted peer"],
)
async def test_client_address_is_the_last_one_that_a_trusted_proxy_added(
    app, session_factory, monkeypatch, sam, trusted_proxies, expected_address
):
    monkeypatch.setenv("FORWARDED_ALLOW_IPS", trusted_proxies)
    headers = sam.headers | {"X-Forwarded-For": "198.51.100.1, 203.0.113.7"}

    async with serve_app(app) as server, httpx.AsyncClient(trust_env=False, timeout=30) as client:
        await client.post(f"{server.url}/albums/join", json={"inviteCode": "22222222"}, headers=headers)

    async with session_factory() as session:
        assert await session.scalar(select(FailedInviteAttempt.address)) == expected_address
