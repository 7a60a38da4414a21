import time
from http import HTTPStatus

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from gridoodle.metrics import HTTP_REQUEST_SECONDS, OPEN_SOCKETS

logger = structlog.get_logger()


class MonitoringMiddleware:
    """Logs and measures requests by route template, because URLs hold OAuth codes, invite codes and link tokens."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        match scope["type"]:
            case "http":
                await self.monitor_request(scope, receive, send)
            case "websocket":
                with OPEN_SOCKETS.track_inprogress():
                    await self.app(scope, receive, send)
            case _:
                await self.app(scope, receive, send)

    async def monitor_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()
        status = HTTPStatus.INTERNAL_SERVER_ERROR.value

        async def record_status_and_send(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, record_status_and_send)
        finally:
            seconds = time.perf_counter() - start_time
            route = scope["route"].path if "route" in scope else "unmatched"
            labels = {"method": scope["method"], "route": route, "status": status}
            HTTP_REQUEST_SECONDS.labels(**labels).observe(seconds)
            logger.info("http_request", **labels, duration_ms=round(seconds * 1000, 1))
