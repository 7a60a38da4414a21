from functools import partial

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from gridoodle.priority import PriorityGate
from gridoodle.request_limits import is_upload_request


class UploadPriorityMiddleware:
    """Waits for the gate before each part of an upload's body is parsed."""

    def __init__(self, app: ASGIApp, gate: PriorityGate) -> None:
        self.app = app
        self.gate = gate

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_upload = scope["type"] == "http" and is_upload_request(Headers(scope=scope))
        await self.app(scope, partial(self.receive_when_open, receive) if is_upload else receive, send)

    async def receive_when_open(self, receive: Receive) -> Message:
        message = await receive()
        await self.gate.wait_until_open()
        return message
