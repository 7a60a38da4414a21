import asyncio
from uuid import UUID

from gridoodle.context import AppContext
from gridoodle.doodles.rules import Actor
from gridoodle.realtime.snapshot import Snapshot, load_snapshot

# Leaves pooled connections for requests when every socket catches up at once.
MAX_CONCURRENT_READS = 4


class SnapshotReader:
    """Reads one snapshot for all members of an album who catch up from the same cursor, as they do after a change."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._semaphore = asyncio.Semaphore(MAX_CONCURRENT_READS)
        # By album ID and cursor. A result of None means that the read failed, was refused or was cancelled.
        self._queued_reads: dict[tuple[UUID, int | None], asyncio.Future[Snapshot | None]] = {}

    async def read_snapshot(self, actor: Actor, cursor: int | None) -> Snapshot:
        """Like `load_snapshot`. The snapshot is always taken after this call has begun."""
        if actor.guest_photo_id is None:
            queued_read = self._queued_reads.get((actor.album_id, cursor))
            if queued_read is None:
                return await self._read_shared_snapshot(actor, cursor)
            snapshot = await asyncio.shield(queued_read)
            if snapshot is not None and snapshot.has_member(actor.user_id):
                return snapshot
        async with self._semaphore:
            return await load_snapshot(self._context, actor, cursor)

    async def _read_shared_snapshot(self, actor: Actor, cursor: int | None) -> Snapshot:
        key, snapshot = (actor.album_id, cursor), None
        result = self._queued_reads[key] = asyncio.get_running_loop().create_future()
        try:
            # The other connections that the same change has woken join during this turn of the event loop.
            await asyncio.sleep(0)
            async with self._semaphore:
                # A later caller may be catching up on a change that this snapshot precedes.
                del self._queued_reads[key]
                snapshot = await load_snapshot(self._context, actor, cursor)
                return snapshot
        finally:
            if self._queued_reads.get(key) is result:
                del self._queued_reads[key]
            result.set_result(snapshot)
