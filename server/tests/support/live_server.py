import asyncio
import socket
from contextlib import asynccontextmanager
from dataclasses import dataclass

import uvicorn


@dataclass(frozen=True)
class LiveServer:
    url: str
    websocket_url: str


@asynccontextmanager
async def serve_app(app):
    """Serve `app` on a free port in the current event loop. The caller runs the app's lifespan."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        config = uvicorn.Config(app, lifespan="off", log_config=None, timeout_graceful_shutdown=1)
        server = uvicorn.Server(config)
        task = asyncio.create_task(server.serve([listener]))
        address = f"127.0.0.1:{listener.getsockname()[1]}"
        try:
            yield LiveServer(url=f"http://{address}", websocket_url=f"ws://{address}")
        finally:
            server.should_exit = True
            await task
