import asyncio
import socket
from contextlib import asynccontextmanager
from dataclasses import dataclass

import uvicorn

from gridoodle.server import create_server_config


@dataclass(frozen=True)
class LiveServer:
    url: str
    websocket_url: str


@asynccontextmanager
async def serve_app(app):
    """Serve `app` on a free port in the current event loop. The caller runs the app's lifespan."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
        config = create_server_config(app, host="127.0.0.1", port=0)
        config.lifespan = "off"
        server = uvicorn.Server(config)
        task = asyncio.create_task(server.serve([listener]))
        address = f"127.0.0.1:{listener.getsockname()[1]}"
        try:
            yield LiveServer(url=f"http://{address}", websocket_url=f"ws://{address}")
        finally:
            server.should_exit = True
            await task
