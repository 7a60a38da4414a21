import json
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL_NAME = "gridoodle"


async def notify_album_changed(session: AsyncSession, *, album_id: UUID, sequence: int) -> None:
    """On commit, make every process re-read the album, recheck access and send its connections a catch-up."""
    payload = json.dumps({"albumId": str(album_id), "sequence": sequence})
    await session.execute(select(func.pg_notify(CHANNEL_NAME, payload)))
