import asyncio
import os
import socket
import sys
from contextlib import asynccontextmanager
from dataclasses import dataclass
from types import SimpleNamespace

import httpx
from tenacity import retry, retry_if_exception_type, stop_after_delay, wait_fixed

from dev.settings import SERVER_DIRECTORY
from tests.support.sockets import SocketFactory


@dataclass(frozen=True)
class ServerProcess:
    process: asyncio.subprocess.Process
    client: httpx.AsyncClient
    sockets: SocketFactory

    async def sign_in(self, subject):
        response = await self.client.post("/dev/id-token", json={"subject": subject, "name": subject})
        response = await self.client.post("/auth/google", json=response.json())
        return SimpleNamespace(access_token=response.json()["accessToken"])

    async def connect(self, subject, album):
        return await self.sockets.connect(await self.sign_in(subject), album)


@retry(retry=retry_if_exception_type(httpx.ConnectError), wait=wait_fixed(0.2), stop=stop_after_delay(90), reraise=True)
async def wait_until_listening(client):
    await client.get("/health")


@asynccontextmanager
async def run_server_process(database_url, data_directory):
    """Run the dev entry, without its seed, as a separate process on a free loopback port."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    environment = os.environ | {
        "DATABASE_URL": database_url,
        "API_HOST": "127.0.0.1",
        "API_PORT": str(port),
        "DEV_DATA_DIRECTORY": str(data_directory),
        "DEV_SEED": "0",
    }
    process = await asyncio.create_subprocess_exec(sys.executable, "-m", "dev", cwd=SERVER_DIRECTORY, env=environment)
    try:
        async with (
            httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=30, trust_env=False) as client,
            SocketFactory(f"ws://127.0.0.1:{port}") as sockets,
        ):
            await wait_until_listening(client)
            yield ServerProcess(process, client, sockets)
    finally:
        if process.returncode is None:
            process.kill()
        await process.wait()
