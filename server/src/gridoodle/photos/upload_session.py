from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

import anyio
from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.util import await_

from gridoodle.context import AppContext

MAX_LOCK_WAIT_SECONDS = 1
# A session does not pause beyond this age, because the other uploads wait for it and what it has read goes stale.
MAX_PAUSE_AGE_SECONDS = 0.025


@asynccontextmanager
async def acquire_upload_lock(context: AppContext) -> AsyncIterator[None]:
    """Run one upload's statements at a time.

    `upload_lock` protects no data. After MAX_LOCK_WAIT_SECONDS, an upload proceeds beside the one that is blocked.
    """
    async with AsyncExitStack() as stack:
        with anyio.move_on_after(MAX_LOCK_WAIT_SECONDS):
            await stack.enter_async_context(context.upload_lock)
        yield


@asynccontextmanager
async def open_upload_session(context: AppContext) -> AsyncIterator[AsyncSession]:
    """Let the doodle writer go first after each statement. Each commits by itself, so a pause holds no row lock."""
    await context.writer_gate.wait_until_open()
    pause_deadline = anyio.current_time() + MAX_PAUSE_AGE_SECONDS

    async def pause_for_writer() -> None:
        with anyio.CancelScope(deadline=pause_deadline):
            await context.writer_gate.wait_until_open()

    async with context.session_factory() as session:
        connection = await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        event.listen(connection.sync_connection, "after_cursor_execute", lambda *_: await_(pause_for_writer()))
        yield session
