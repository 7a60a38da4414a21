import json
import subprocess

import boto3
import pytest
from botocore.config import Config
from tenacity import Retrying, stop_after_delay, wait_fixed

from tests.support.ports import find_free_ports

PORT_OPTIONS = [f"-{name}.port{suffix}" for name in ("master", "volume", "filer", "s3") for suffix in ("", ".grpc")]
IDENTITY = {
    "name": "test",
    "credentials": [{"accessKey": "test-key", "secretKey": "test-secret"}],
    "actions": ["Admin", "Read", "Write", "List"],
}


@pytest.fixture(scope="session")
def s3_session():
    return boto3.Session("test-key", "test-secret", region_name="us-east-1")


@pytest.fixture(scope="session")
def s3_endpoint_url(tmp_path_factory, s3_session):
    """Run SeaweedFS (`weed` on PATH), which unlike moto verifies signatures and expiry. It has the bucket `photos`."""
    directory = tmp_path_factory.mktemp("seaweedfs")
    (directory / "s3.json").write_text(json.dumps({"identities": [IDENTITY]}))
    ports = dict(zip(PORT_OPTIONS, find_free_ports(len(PORT_OPTIONS)), strict=True))
    command = [
        *("weed", "server", "-s3", "-dir=.", "-s3.config=s3.json", "-ip=127.0.0.1", "-ip.bind=127.0.0.1"),
        *("-master.telemetry=false", "-master.volumeSizeLimitMB=16", "-volume.max=32", "-s3.port.iceberg=0"),
        *("-filer.localSocket=filer.sock", "-s3.localSocket=s3.sock"),
        *(f"{option}={port}" for option, port in ports.items()),
    ]
    endpoint_url = f"http://127.0.0.1:{ports['-s3.port']}"
    client = s3_session.client("s3", endpoint_url=endpoint_url, config=Config(retries={"total_max_attempts": 1}))
    wait_until_successful = Retrying(wait=wait_fixed(0.2), stop=stop_after_delay(90), reraise=True)
    with (
        (directory / "weed.log").open("w") as log,
        subprocess.Popen(command, cwd=directory, stdout=log, stderr=log) as process,
    ):
        try:
            wait_until_successful(client.create_bucket, Bucket="photos")
            wait_until_successful(client.put_object, Bucket="photos", Key="ready", Body=b"ready")
            yield endpoint_url
        finally:
            process.kill()
