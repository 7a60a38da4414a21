from collections.abc import Callable
from typing import TypeVar

import anyio
import anyio.to_process
import cv2

Result = TypeVar("Result")

TIMEOUT_SECONDS = 20


async def run_in_worker_process(function: Callable[[], Result], timeout_seconds: float = TIMEOUT_SECONDS) -> Result:
    """Run the picklable `function` outside this process, so that it never holds the event loop's GIL.

    Raises TimeoutError after `timeout_seconds` and kills the worker process; the next call starts a new one.
    """
    with anyio.fail_after(timeout_seconds):
        return await anyio.to_process.run_sync(_run_single_threaded, function, cancellable=True)


def _run_single_threaded(function: Callable[[], Result]) -> Result:
    cv2.setNumThreads(1)
    return function()
