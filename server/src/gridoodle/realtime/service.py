import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from gridoodle.context import AppContext
from gridoodle.doodles.writer import DoodleWriter
from gridoodle.realtime.hub import Hub
from gridoodle.realtime.listener import Listener
from gridoodle.realtime.relay import Relay
from gridoodle.realtime.snapshot_reader import SnapshotReader


@dataclass(frozen=True)
class Realtime:
    """The objects that all sockets of a process share."""

    context: AppContext
    hub: Hub
    listener: Listener
    relay: Relay
    writer: DoodleWriter
    snapshot_reader: SnapshotReader


@asynccontextmanager
async def run_realtime(context: AppContext) -> AsyncIterator[Realtime]:
    database_url = context.settings.database_url
    relay = Relay(database_url)
    hub = Hub(relay)
    listener = Listener(database_url, on_notification=hub.dispatch, on_subscribe=hub.resynchronize)
    writer = DoodleWriter(database_url, context.clock, context.writer_gate)
    loops = (listener.run, relay.run, writer.run, hub.run_presence_refresh)
    tasks = [asyncio.create_task(run()) for run in loops]
    try:
        yield Realtime(context, hub, listener, relay, writer, SnapshotReader(context))
    finally:
        # uvicorn has closed every socket by now, and their clients resend what was not acknowledged.
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
        await relay.close()
