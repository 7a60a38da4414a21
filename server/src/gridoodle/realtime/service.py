import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from gridoodle.context import AppContext
from gridoodle.database import create_engine, create_session_factory
from gridoodle.doodles.writer import BATCH_TIMEOUT_SECONDS, DoodleWriter
from gridoodle.realtime.hub import Hub
from gridoodle.realtime.listener import Listener
from gridoodle.realtime.relay import Relay

# Leaves pooled connections for requests when every socket catches up at once.
MAX_CONCURRENT_CATCH_UPS = 4


@dataclass(frozen=True)
class Realtime:
    """The objects that all sockets of a process share."""

    context: AppContext
    hub: Hub
    listener: Listener
    relay: Relay
    writer: DoodleWriter
    catch_up_semaphore: asyncio.Semaphore


def create_dedicated_engine(database_url: str) -> AsyncEngine:
    """One connection for one task, which therefore never waits for requests or prepares its statements again."""
    # SQLAlchemy defers cancellation during COMMIT, so only the driver's timeout ends one that gets no reply.
    return create_engine(database_url, pool_size=1, max_overflow=0, command_timeout_seconds=BATCH_TIMEOUT_SECONDS)


@asynccontextmanager
async def run_realtime(context: AppContext) -> AsyncIterator[Realtime]:
    database_url = context.settings.database_url
    writer_engine, relay_engine = create_dedicated_engine(database_url), create_dedicated_engine(database_url)
    relay = Relay(relay_engine)
    hub = Hub(relay)
    listener = Listener(database_url, on_notification=hub.dispatch, on_subscribe=hub.resynchronize)
    writer = DoodleWriter(create_session_factory(writer_engine), context.clock)
    loops = (listener.run, relay.run, writer.run, hub.run_live_delivery, hub.run_presence_refresh)
    tasks = [asyncio.create_task(run()) for run in loops]
    try:
        yield Realtime(context, hub, listener, relay, writer, asyncio.Semaphore(MAX_CONCURRENT_CATCH_UPS))
    finally:
        # uvicorn has closed every socket by now, and their clients resend what was not acknowledged.
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
        await relay.flush()
        await writer_engine.dispose()
        await relay_engine.dispose()
