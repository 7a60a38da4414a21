import asyncio
from collections import deque
from contextlib import closing, suppress
from datetime import datetime
from typing import NamedTuple, Protocol

import structlog
from asyncpg import Connection, IntegrityConstraintViolationError

from gridoodle.clock import Clock
from gridoodle.dedicated_connection import DedicatedConnection
from gridoodle.doodles.batch_read import lock_albums, read_batch_state
from gridoodle.doodles.batch_write import StaleBatchError, write_changes
from gridoodle.doodles.errors import WriteUnavailableError
from gridoodle.doodles.rules import Origin, Request, apply_operation
from gridoodle.errors import ApiError, InvalidRequestError
from gridoodle.metrics import WRITER_BATCH_SECONDS, WRITER_BATCH_SIZE, WRITER_FAILURES
from gridoodle.priority import PriorityGate

MAX_BATCH_SIZE = 500
# A larger batch is more likely to conflict with another process, and gains little from saving round trips.
MAX_OPTIMISTIC_BATCH_SIZE = 64
BATCH_TIMEOUT_SECONDS = 15
# The writer keeps its priority for this long after its last batch, while that batch's notification is delivered.
IDLE_DELAY_SECONDS = 0.002

logger = structlog.get_logger()

# The album's sequence number after a committed operation, or the reason why it was not committed.
Outcome = int | ApiError


class Client(Protocol):
    @property
    def is_closing(self) -> bool: ...

    def report_outcome(self, operation_id: int, outcome: Outcome) -> None:
        """A client closes on WriteUnavailableError, so that no later operation commits before the failed one."""


class Submission(NamedTuple):
    client: Client
    request: Request


class DoodleWriter:
    """Commits whatever is queued as one transaction, so a batch grows with the load and needs no timer."""

    def __init__(self, database_url: str, clock: Clock, gate: PriorityGate) -> None:
        self._connection = DedicatedConnection(database_url, statement_timeout_seconds=BATCH_TIMEOUT_SECONDS)
        self._clock = clock
        self._gate = gate
        self._queue: deque[Submission] = deque()
        self._has_submissions = asyncio.Event()

    def submit(self, client: Client, request: Request) -> None:
        self._queue.append(Submission(client, request))
        self._has_submissions.set()

    async def run(self) -> None:
        with closing(self._connection):
            while True:
                await self._has_submissions.wait()
                with self._gate.pause_others():
                    await self._write_until_idle()

    async def _write_until_idle(self) -> None:
        while self._queue:
            batch_size = min(len(self._queue), MAX_BATCH_SIZE)
            await self._write_batch([self._queue.popleft() for _ in range(batch_size)])
            if not self._queue:
                self._has_submissions.clear()
                with suppress(TimeoutError):
                    async with asyncio.timeout(IDLE_DELAY_SECONDS):
                        await self._has_submissions.wait()

    async def _write_batch(self, batch: list[Submission]) -> None:
        # A closing client sends these again on its next connection, whose edits a late write could overwrite.
        batch = [submission for submission in batch if not submission.client.is_closing]
        if not batch:
            return
        outcomes: list[Outcome]
        WRITER_BATCH_SIZE.observe(len(batch))
        try:
            with WRITER_BATCH_SECONDS.time(), WRITER_FAILURES.count_exceptions():
                async with asyncio.timeout(BATCH_TIMEOUT_SECONDS):
                    outcomes = await self._commit_batch(batch)
        except Exception as error:
            # An OSError (connection refused, timeout) is not the fault of any one operation.
            if len(batch) > 1 and not isinstance(error, OSError):
                await self._write_batch(batch[: len(batch) // 2])
                await self._write_batch(batch[len(batch) // 2 :])
                return
            logger.exception("doodle_write_failed", operation_count=len(batch))
            if isinstance(error, IntegrityConstraintViolationError):
                item_id = batch[0].request.operation.id
                outcomes = [InvalidRequestError(f"The database rejected the doodle with id={item_id}")]
            else:
                outcomes = [WriteUnavailableError("The operation could not be stored; send it again")] * len(batch)
        for (client, request), outcome in zip(batch, outcomes, strict=True):
            client.report_outcome(request.operation.operation_id, outcome)

    async def _commit_batch(self, batch: list[Submission]) -> list[Outcome]:
        """Try without a transaction block, which takes two round trips. After a conflict, lock first, in five."""
        requests = [request for _, request in batch]
        now = self._clock.now()
        async with self._connection.acquire() as connection:
            if len(requests) <= MAX_OPTIMISTIC_BATCH_SIZE:
                with suppress(StaleBatchError):
                    return await _apply_requests(connection, requests, now)
            await connection.execute("BEGIN")
            await lock_albums(connection, requests)
            outcomes = await _apply_requests(connection, requests, now)
            await connection.execute("COMMIT")
            return outcomes


async def _apply_requests(connection: Connection, requests: list[Request], now: datetime) -> list[Outcome]:
    state = await read_batch_state(connection, requests, now)
    outcomes: list[Outcome] = []
    # After a retryable error, the same connection's later operations must not commit before the one that failed.
    retryable_errors: dict[Origin, WriteUnavailableError] = {}
    for request in requests:
        try:
            outcomes.append(retryable_errors.get(request.origin) or apply_operation(state, request))
        except ApiError as error:
            outcomes.append(error)
            if isinstance(error, WriteUnavailableError):
                retryable_errors[request.origin] = error
    await write_changes(connection, state)
    return outcomes
