import uvicorn
from fastapi import FastAPI

from gridoodle.realtime.messages import MAX_MESSAGE_BYTES

SHUTDOWN_TIMEOUT_SECONDS = 10


def create_server_config(app: FastAPI, *, host: str, port: int) -> uvicorn.Config:
    return uvicorn.Config(
        app,
        host=host,
        port=port,
        # The access log would record OAuth codes, invite codes and link tokens, which are parts of URLs.
        access_log=False,
        ws_max_size=MAX_MESSAGE_BYTES,
        # Compression doubles the memory of an idle connection, and points are already packed.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
