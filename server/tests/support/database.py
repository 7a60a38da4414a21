import asyncio

from sqlalchemy import func, select, text, update


async def update_row(context, model, row_id, **values):
    async with context.session_factory.begin() as session:
        await session.execute(update(model).where(model.id == row_id).values(**values))


async def count_rows(context, model):
    async with context.session_factory() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def wait_for_blocked_query(context, *, query_count=1):
    """Return once `query_count` other connections to the test database are waiting for a lock."""
    query = text(
        "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    async with asyncio.timeout(30):
        while True:
            async with context.session_factory() as session:
                if await session.scalar(query) >= query_count:
                    return
            await asyncio.sleep(0.01)
