import httpx
import pytest
from typer.testing import CliRunner

from dev.app import DEV_SECRET
from dev.google import CLIENT_ID
from gridoodle.cli import cli
from gridoodle.production import create_production_app
from tests.support.production import PRODUCTION_ENVIRONMENT


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    for name, value in PRODUCTION_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "JWT_SECRET", "GOOGLE_CLIENT_ID", "GOOGLE_CLIENT_SECRET", "S3_BUCKET", "MAIL_SERVER"]
)
def test_serve_refuses_to_start_without_a_setting(monkeypatch, name):
    monkeypatch.delenv(name)

    result = CliRunner().invoke(cli, ["serve"])

    assert (result.exit_code, result.output) == (1, f"{name}: Field required\n")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", "changethis"),
        ("JWT_SECRET", DEV_SECRET),
        ("GOOGLE_CLIENT_ID", CLIENT_ID),
        ("PUBLIC_URL", "http://gridoodle.test"),
        ("FACE_MODEL_PATH", "missing.tflite"),
    ],
)
def test_serve_refuses_a_placeholder_without_printing_it(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    result = CliRunner().invoke(cli, ["serve"])

    assert (result.exit_code, result.output.partition(":")[0]) == (1, name)
    assert value not in result.output


async def test_production_app_has_no_dev_sign_in():
    transport = httpx.ASGITransport(create_production_app())
    async with httpx.AsyncClient(transport=transport, base_url="https://gridoodle.test") as client:
        responses = [
            await client.get("/health"),
            await client.post("/dev/id-token", json={"subject": "a", "name": "A"}),
        ]

    assert [response.status_code for response in responses] == [200, 404]
