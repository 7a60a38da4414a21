"""Gives the doodle writer priority over uploads, which would otherwise delay it in every turn of the event loop."""

import asyncio
from collections.abc import Iterator, Set
from contextlib import contextmanager
from uuid import UUID

# Longer than a usual run of batches. A writer that is busy for longer loses its priority until it is next idle.
MAX_PAUSE_SECONDS = 0.1


class PriorityGate:
    def __init__(self, max_pause_seconds: float = MAX_PAUSE_SECONDS) -> None:
        self._max_pause_seconds = max_pause_seconds
        self._is_open = True
        self._needed_album_ids: Set[UUID] = frozenset()
        self._changed = asyncio.Event()

    @contextmanager
    def pause_others(self) -> Iterator[None]:
        """Hold the callers of `wait_until_open` until the block ends, for at most `max_pause_seconds`."""
        self._is_open = False
        timer = asyncio.get_running_loop().call_later(self._max_pause_seconds, self._open)
        try:
            yield
        finally:
            timer.cancel()
            self._open()

    def set_needed_albums(self, album_ids: Set[UUID]) -> None:
        """Name the albums that the block locks next. A caller that has locked one of them is not held."""
        self._needed_album_ids = album_ids
        self._wake_callers()

    async def wait_until_open(self, locked_album_id: UUID | None = None) -> None:
        if self._is_open:
            return
        while not self._is_open and locked_album_id not in self._needed_album_ids:
            await self._changed.wait()
        # The tasks that the block has woken run first.
        await asyncio.sleep(0)

    def _open(self) -> None:
        self._is_open = True
        self._wake_callers()

    def _wake_callers(self) -> None:
        self._changed.set()
        self._changed.clear()
