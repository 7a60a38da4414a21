import asyncio
import time
from collections.abc import AsyncIterator, Iterable
from typing import TypeVar

TIME_SLICE_SECONDS = 0.005

Item = TypeVar("Item")


async def iterate_cooperatively(items: Iterable[Item]) -> AsyncIterator[Item]:
    """Yield `items`, and let other tasks run whenever the consumer has held the event loop for a time slice.

    For long loops of pure Python, such as signing URLs. In a thread they would contend with the event loop for the GIL.
    """
    deadline = time.monotonic() + TIME_SLICE_SECONDS
    for item in items:
        if time.monotonic() >= deadline:
            await asyncio.sleep(0)
            deadline = time.monotonic() + TIME_SLICE_SECONDS
        yield item
