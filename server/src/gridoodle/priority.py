"""Gives the doodle writer priority over uploads, which would otherwise delay it in every turn of the event loop."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial

from starlette.types import ASGIApp, Message, Receive, Scope, Send

# Also bounds the delay of a writer that is waiting for a paused upload's album lock.
MAX_PAUSE_SECONDS = 0.01


class PriorityGate:
    def __init__(self, max_pause_seconds: float = MAX_PAUSE_SECONDS) -> None:
        self._max_pause_seconds = max_pause_seconds
        self._opened = asyncio.Event()
        self._opened.set()

    @contextmanager
    def pause_others(self) -> Iterator[None]:
        """Hold the callers of `wait_until_open` until the block ends, for at most `max_pause_seconds`."""
        self._opened.clear()
        timer = asyncio.get_running_loop().call_later(self._max_pause_seconds, self._opened.set)
        try:
            yield
        finally:
            timer.cancel()
            self._opened.set()

    async def wait_until_open(self) -> None:
        if not self._opened.is_set():
            await self._opened.wait()
            # The tasks that the block has woken run first.
            await asyncio.sleep(0)


class BodyPriorityMiddleware:
    """Waits for the gate before each part of a request body is parsed."""

    def __init__(self, app: ASGIApp, gate: PriorityGate) -> None:
        self.app = app
        self.gate = gate

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        await self.app(scope, partial(self.receive_when_open, receive) if scope["type"] == "http" else receive, send)

    async def receive_when_open(self, receive: Receive) -> Message:
        message = await receive()
        await self.gate.wait_until_open()
        return message
