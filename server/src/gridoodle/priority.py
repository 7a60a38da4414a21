"""Gives the doodle writer priority over uploads, which would otherwise delay it in every turn of the event loop."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

# Longer than a usual run of batches. A writer that is busy for longer loses its priority until it is next idle.
MAX_PAUSE_SECONDS = 0.1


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
        while not self._opened.is_set():
            await self._opened.wait()
