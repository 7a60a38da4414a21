from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from uuid import UUID

import anyio
from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.util import await_

from gridoodle.context import AppContext

MAX_LOCK_WAIT_SECONDS = 1
# A transaction does not pause beyond this age, because another process's writer may be waiting for its album.
MAX_PAUSE_AGE_SECONDS = 0.025


@asynccontextmanager
async def begin_upload_transaction(
    context: AppContext, *, locked_album_id: UUID | None = None
) -> AsyncIterator[AsyncSession]:
    """Run one upload's transaction at a time, and let the doodle writer go first after each of its statements.

    `locked_album_id` is the album that the block locks.
    `upload_lock` protects no data. After MAX_LOCK_WAIT_SECONDS, an upload proceeds beside the one that is blocked.
    """
    async with AsyncExitStack() as stack:
        with anyio.move_on_after(MAX_LOCK_WAIT_SECONDS):
            await stack.enter_async_context(context.upload_lock)
        await context.writer_gate.wait_until_open()
        pause_deadline = anyio.current_time() + MAX_PAUSE_AGE_SECONDS

        async def pause_for_writer() -> None:
            with anyio.CancelScope(deadline=pause_deadline):
                await context.writer_gate.wait_until_open(locked_album_id)

        session = await stack.enter_async_context(context.session_factory.begin())
        connection = (await session.connection()).sync_connection
        event.listen(connection, "after_cursor_execute", lambda *_: await_(pause_for_writer()))
        yield session
