import gc
import socket

import uvicorn
from asgi_correlation_id import CorrelationIdMiddleware
from fastapi import FastAPI

from gridoodle.monitoring import MonitoringMiddleware
from gridoodle.realtime.messages import MAX_MESSAGE_BYTES

SHUTDOWN_TIMEOUT_SECONDS = 10
# Longer than a load balancer's usual 60 s, so that it never reuses a connection that this server is closing.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
# At the default of 700 allocations, a batch of strokes in flight is promoted, which causes frequent full collections.
YOUNG_COLLECTION_THRESHOLD = 20_000


class ApiServer(uvicorn.Server):
    async def startup(self, sockets: list[socket.socket] | None = None) -> None:
        await super().startup(sockets)
        # A full collection would otherwise traverse every imported module, and pause all sockets for over 100 ms.
        gc.freeze()
        gc.set_threshold(YOUNG_COLLECTION_THRESHOLD)


def create_server_config(app: FastAPI, *, host: str, port: int) -> uvicorn.Config:
    return uvicorn.Config(
        # Outside FastAPI's own middleware, so that the response to an unhandled exception has a request ID too.
        CorrelationIdMiddleware(MonitoringMiddleware(app)),
        host=host,
        port=port,
        # The access log would record OAuth codes, invite codes and link tokens, which are parts of URLs.
        access_log=False,
        log_config=None,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        ws_max_size=MAX_MESSAGE_BYTES,
        # Compression doubles the memory of an idle connection, and points are already packed.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
