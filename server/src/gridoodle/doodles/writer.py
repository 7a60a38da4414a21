import asyncio
from collections import deque
from contextlib import closing, suppress
from typing import NamedTuple, Protocol

import structlog
from asyncpg import Connection, ForeignKeyViolationError, IntegrityConstraintViolationError

from gridoodle.clock import Clock
from gridoodle.dedicated_connection import DedicatedConnection
from gridoodle.doodles.batch_read import Request, lock_albums, read_batch_state
from gridoodle.doodles.batch_write import StaleBatchError, write_changes
from gridoodle.doodles.errors import WriteUnavailableError
from gridoodle.doodles.rules import Actor, BatchState, apply_operation
from gridoodle.doodles.schemas import Operation
from gridoodle.errors import ApiError, InvalidRequestError
from gridoodle.metrics import WRITER_BATCH_SECONDS, WRITER_BATCH_SIZE, WRITER_FAILURES
from gridoodle.priority import PriorityGate

MAX_BATCH_SIZE = 500
# A larger batch is more likely to conflict with another process, and gains little from saving round trips.
MAX_OPTIMISTIC_BATCH_SIZE = 64
BATCH_TIMEOUT_SECONDS = 15

logger = structlog.get_logger()

# The album's sequence number after a committed operation, or the reason why it was not committed.
Outcome = int | ApiError


class Client(Protocol):
    actor: Actor

    @property
    def is_closed(self) -> bool: ...

    def report_outcome(self, operation_id: int, outcome: Outcome) -> None:
        """A client closes on WriteUnavailableError, so that its later operations cannot overtake the failed one."""


class Submission(NamedTuple):
    client: Client
    operation: Operation


class DoodleWriter:
    """Commits whatever is queued as one transaction, so a batch grows with the load and needs no timer."""

    def __init__(self, database_url: str, clock: Clock, gate: PriorityGate) -> None:
        self._connection = DedicatedConnection(database_url, statement_timeout_seconds=BATCH_TIMEOUT_SECONDS)
        self._clock = clock
        self._gate = gate
        self._queue: deque[Submission] = deque()
        self._has_submissions = asyncio.Event()

    def submit(self, client: Client, operation: Operation) -> None:
        self._queue.append(Submission(client, operation))
        self._has_submissions.set()

    async def run(self) -> None:
        with closing(self._connection):
            while True:
                await self._has_submissions.wait()
                with self._gate.pause_others():
                    while self._queue:
                        batch_size = min(len(self._queue), MAX_BATCH_SIZE)
                        await self._write_batch([self._queue.popleft() for _ in range(batch_size)])
                self._has_submissions.clear()

    async def _write_batch(self, batch: list[Submission]) -> None:
        # A closed client sends these again on its next connection, which a late write could overtake.
        batch = [submission for submission in batch if not submission.client.is_closed]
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
                outcomes = [InvalidRequestError(f"The database rejected the doodle with id={batch[0].operation.id}")]
            else:
                outcomes = [WriteUnavailableError("The operation could not be stored; send it again")] * len(batch)
        for (client, operation), outcome in zip(batch, outcomes, strict=True):
            client.report_outcome(operation.operation_id, outcome)

    async def _commit_batch(self, batch: list[Submission]) -> list[Outcome]:
        """Try without a transaction block, which takes two round trips. After a conflict, lock first, in five."""
        requests = [(client.actor, operation) for client, operation in batch]
        now = self._clock.now()
        async with self._connection.acquire() as connection:
            first_state = None
            if len(requests) <= MAX_OPTIMISTIC_BATCH_SIZE:
                first_state = await read_batch_state(connection, requests, now)
                # The permanent deletion of a removed photo takes no sequence number, and shows as a key violation.
                with suppress(StaleBatchError, ForeignKeyViolationError):
                    return await _apply_requests(connection, first_state, requests, overtaken_actors=set())
            await connection.execute("BEGIN")
            await lock_albums(connection, requests)
            state = await read_batch_state(connection, requests, now)
            overtaken_actors = _find_overtaken_actors(requests, first_state or state, state)
            outcomes = await _apply_requests(connection, state, requests, overtaken_actors)
            await connection.execute("COMMIT")
            return outcomes


def _find_overtaken_actors(requests: list[Request], first_state: BatchState, state: BatchState) -> set[Actor]:
    """An item that changed between the reads was written by a newer connection, whose edit must not be undone."""
    return {
        actor
        for actor, operation in requests
        if first_state.stored_item_sequences.get(operation.id) != state.stored_item_sequences.get(operation.id)
    }


async def _apply_requests(
    connection: Connection, state: BatchState, requests: list[Request], overtaken_actors: set[Actor]
) -> list[Outcome]:
    outcomes: list[Outcome] = []
    for actor, operation in requests:
        if actor in overtaken_actors:
            outcomes.append(WriteUnavailableError("Another connection changed an item; send the operation again"))
            continue
        try:
            outcomes.append(apply_operation(state, actor, operation))
        except ApiError as error:
            outcomes.append(error)
    await write_changes(connection, state)
    return outcomes
