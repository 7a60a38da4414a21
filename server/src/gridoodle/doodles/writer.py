import asyncio
from typing import NamedTuple, Protocol

import structlog
from sqlalchemy.exc import IntegrityError

from gridoodle.clock import Clock
from gridoodle.database import SessionFactory
from gridoodle.doodles.batch import lock_and_read_state, write_changes
from gridoodle.doodles.errors import WriteUnavailableError
from gridoodle.doodles.rules import Actor, apply_operation
from gridoodle.doodles.schemas import Operation
from gridoodle.errors import ApiError, InvalidRequestError
from gridoodle.metrics import WRITER_BATCH_SECONDS, WRITER_BATCH_SIZE, WRITER_FAILURES

MAX_BATCH_SIZE = 500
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

    def __init__(self, session_factory: SessionFactory, clock: Clock) -> None:
        self._session_factory = session_factory
        self._clock = clock
        self._queue: asyncio.Queue[Submission] = asyncio.Queue()

    def submit(self, client: Client, operation: Operation) -> None:
        self._queue.put_nowait(Submission(client, operation))

    async def run(self) -> None:
        while True:
            batch = [await self._queue.get()]
            while len(batch) < MAX_BATCH_SIZE and not self._queue.empty():
                batch.append(self._queue.get_nowait())
            await self._write_batch(batch)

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
            if isinstance(error, IntegrityError):
                outcomes = [InvalidRequestError(f"The database rejected the doodle with id={batch[0].operation.id}")]
            else:
                outcomes = [WriteUnavailableError("The operation could not be stored; send it again")] * len(batch)
        for (client, operation), outcome in zip(batch, outcomes, strict=True):
            client.report_outcome(operation.operation_id, outcome)

    async def _commit_batch(self, batch: list[Submission]) -> list[Outcome]:
        requests = [(client.actor, operation) for client, operation in batch]
        outcomes: list[Outcome] = []
        async with self._session_factory.begin() as session:
            state = await lock_and_read_state(session, requests, self._clock.now())
            for actor, operation in requests:
                try:
                    outcomes.append(apply_operation(state, actor, operation))
                except ApiError as error:
                    outcomes.append(error)
            await write_changes(session, state)
        return outcomes
