"""The wheel, installed outside the checkout and run by its own command with production settings."""

import asyncio
import errno
import json
import socket
import subprocess
import sys
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import httpx
import pytest
from tenacity import retry, stop_after_delay, wait_fixed

from dev.database import create_database_if_missing, create_temporary_database_url, drop_database
from dev.settings import SERVER_DIRECTORY, DevSettings
from tests.support.ports import find_free_ports
from tests.support.production import PRODUCTION_ENVIRONMENT

retry_until_successful = retry(wait=wait_fixed(0.1), stop=stop_after_delay(120), reraise=True)


@dataclass(frozen=True)
class InstalledServer:
    process: asyncio.subprocess.Process
    client: httpx.AsyncClient
    metrics_url: str
    log_path: Path

    @retry_until_successful
    async def wait_until_ready(self):
        (await self.client.get("/ready")).raise_for_status()

    @retry_until_successful
    async def wait_until_connections_are_refused(self):
        with socket.socket() as probe:
            assert probe.connect_ex(("127.0.0.1", self.client.base_url.port)) == errno.ECONNREFUSED

    @retry_until_successful
    async def wait_for_log_record(self, response):
        records = [json.loads(line) for line in self.log_path.read_text().splitlines()]
        [record] = [record for record in records if record.get("request_id") == response.headers["X-Request-ID"]]
        return record


@pytest.fixture(scope="module")
def package_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("package")
    options = ["--no-index", "--no-deps", "--no-build-isolation", "--no-compile", "--disable-pip-version-check"]
    subprocess.run(
        [sys.executable, "-m", "pip", "install", *options, "--target", directory, SERVER_DIRECTORY], check=True
    )
    return directory


@pytest.fixture(scope="module")
async def environment(package_directory, migrated_database_url):
    """An empty database, so that the package's own migrations create the schema."""
    database_url = create_temporary_database_url(migrated_database_url)
    await create_database_if_missing(database_url)
    yield PRODUCTION_ENVIRONMENT | {
        "PYTHONPATH": str(package_directory),
        "DATABASE_URL": database_url,
        "SEGMENTATION_MODEL_PATH": str(DevSettings().segmentation_model_path),
        "FACE_MODEL_PATH": str(DevSettings().face_model_path),
    }
    await drop_database(database_url)


@asynccontextmanager
async def run_installed_server(directory, environment):
    port, metrics_port, unused_port = find_free_ports(3)
    environment = environment | {
        "API_PORT": str(port),
        "METRICS_PORT": str(metrics_port),
        "S3_ENDPOINT_URL": f"http://127.0.0.1:{unused_port}",
    }
    log_path = directory / f"{port}.log"
    with log_path.open("w") as log:
        process = await asyncio.create_subprocess_exec(
            sys.executable, "bin/gridoodle", "serve", cwd=directory, env=environment, stdout=log, stderr=log
        )
    try:
        async with httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=30, trust_env=False) as client:
            server = InstalledServer(process, client, f"http://127.0.0.1:{metrics_port}/metrics", log_path)
            await server.wait_until_ready()
            yield server
    finally:
        if process.returncode is None:
            process.terminate()
        await process.wait()


@pytest.fixture(scope="module")
async def server(package_directory, environment):
    command = [sys.executable, "bin/gridoodle", "migrate"]
    await asyncio.to_thread(subprocess.run, command, cwd=package_directory, env=environment, check=True)
    async with run_installed_server(package_directory, environment) as server:
        yield server


def list_files(directory):
    paths = (path for path in directory.rglob("*") if path.is_file() and path.suffix != ".pyc")
    return sorted(path.relative_to(directory) for path in paths)


def test_wheel_has_every_source_and_data_file(package_directory):
    assert list_files(package_directory / "gridoodle") == list_files(SERVER_DIRECTORY / "src" / "gridoodle")


def test_wheel_has_no_dev_code(package_directory):
    assert sorted(path.parent.name for path in package_directory.glob("*/__init__.py")) == ["gridoodle"]


def test_installed_package_takes_precedence_over_the_checkout(package_directory, environment):
    command = [sys.executable, "-c", "import gridoodle; print(gridoodle.__path__[0], end='')"]

    assert subprocess.check_output(command, env=environment, text=True) == str(package_directory / "gridoodle")


async def test_server_queries_the_schema_that_it_migrated(server):
    response = await server.client.post("/auth/refresh", json={"refreshToken": "unknown"})

    assert response.json()["code"] == "invalid_refresh_token"


@pytest.mark.parametrize("route", ["POST /dev/id-token", "GET /dev/logins", "GET /metrics", "GET /openapi.json"])
async def test_public_port_has_no_internal_route(server, route):
    assert (await server.client.request(*route.split())).status_code == 404


async def test_metrics_port_reports_requests_by_route_template(server):
    await server.wait_for_log_record(await server.client.get(f"/albums/{uuid4()}"))

    metrics = (await server.client.get(server.metrics_url)).text

    assert '_duration_seconds_count{method="GET",route="/albums/{albumId}",status="401"} 1.0' in metrics


async def test_request_is_logged_as_json_with_the_id_from_the_load_balancer(server):
    response = await server.client.get("/health", headers={"X-Request-ID": "0123456789abcdef" * 2})

    record = await server.wait_for_log_record(response)

    assert record | {"timestamp": None, "duration_ms": None} == {
        "event": "http_request",
        "level": "info",
        "logger": "gridoodle.monitoring",
        "request_id": "0123456789abcdef0123456789abcdef",
        "method": "GET",
        "route": "/health",
        "status": 200,
        "timestamp": None,
        "duration_ms": None,
    }


@pytest.mark.parametrize(
    ("path", "secret", "expected_route"),
    [
        ("/join/{}", "K7QM2XWD", "/join/{text}"),
        ("/d/{}", "feedface" * 4, "/d/{token}"),
        ("/auth/google/callback?code={}", "authorization-code", "/auth/google/callback"),
        ("/unknown/{0}?X-Amz-Signature={0}", "signature-value", "unmatched"),
    ],
)
async def test_secret_in_a_url_or_header_is_not_logged(server, path, secret, expected_route):
    response = await server.client.get(path.format(secret), headers={"Authorization": f"Bearer {secret}"})

    assert (await server.wait_for_log_record(response))["route"] == expected_route
    assert secret not in server.log_path.read_text()


@pytest.mark.usefixtures("server")
async def test_sigterm_refuses_new_connections_and_finishes_a_request_in_progress(package_directory, environment):
    body = b'{"refreshToken": "unknown"}'
    async with run_installed_server(package_directory, environment) as server:
        reader, writer = await asyncio.open_connection("127.0.0.1", server.client.base_url.port)
        writer.write(
            b"POST /auth/refresh HTTP/1.1\r\nHost: gridoodle.test\r\nContent-Type: application/json\r\n"
            b"Expect: 100-continue\r\nContent-Length: %d\r\n\r\n" % len(body)
        )
        assert await reader.readuntil(b"\r\n\r\n") == b"HTTP/1.1 100 Continue\r\n\r\n"

        server.process.terminate()
        await server.wait_until_connections_are_refused()
        writer.write(body)

        assert b"invalid_refresh_token" in await reader.read()
        writer.close()
        await server.process.wait()
        assert '"level": "error"' not in server.log_path.read_text()
