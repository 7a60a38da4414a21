import os
from collections.abc import Callable
from typing import TypeVar

import anyio
import anyio.to_process
import cv2

Result = TypeVar("Result")

RUN_TIMEOUT_SECONDS = 15
# A new worker process imports the whole application, which can take longer than any single call.
STARTUP_TIMEOUT_SECONDS = 120
# The API and PostgreSQL preempt the worker, which keeps about a tenth of a busy core and so meets its timeout.
WORKER_NICENESS = 10

# Serializes calls, so that AI jobs and cut-outs share one worker process and occupy at most one core.
_worker_lock = anyio.Lock()


async def run_in_worker_process(function: Callable[[], Result], timeout_seconds: float = RUN_TIMEOUT_SECONDS) -> Result:
    """Run the picklable `function` outside this process, so that it never holds the event loop's GIL.

    Raises TimeoutError when it runs for `timeout_seconds`, and kills the worker process; the next call starts another.
    """
    async with _worker_lock:
        with anyio.fail_after(STARTUP_TIMEOUT_SECONDS):
            await anyio.to_process.run_sync(_configure_worker_process, cancellable=True)
        with anyio.fail_after(timeout_seconds):
            return await anyio.to_process.run_sync(function, cancellable=True)


def _configure_worker_process() -> None:
    cv2.setNumThreads(1)
    os.setpriority(os.PRIO_PROCESS, 0, max(WORKER_NICENESS, os.getpriority(os.PRIO_PROCESS, 0)))
