import asyncio

import structlog
from sqlalchemy.ext.asyncio import AsyncEngine

from gridoodle.realtime.channel import SEND_PAYLOADS, Notification, encode_payloads

# One NOTIFY for each live message would queue behind every commit, and each would cost a frame for every peer.
# A flush costs one frame for each member of each album in it, so a busy process flushes less often, which leaves
# its time to the committed strokes.
MIN_FLUSH_INTERVAL_SECONDS = 0.033
MAX_FLUSH_INTERVAL_SECONDS = 0.1
FLUSH_INTERVAL_SECONDS_PER_ALBUM = 0.002
FLUSH_TIMEOUT_SECONDS = 5
MAX_PENDING_COUNT = 20_000

logger = structlog.get_logger()


class Relay:
    """Publishes live strokes and presence to every process in batches. They are never stored, and may be lost."""

    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine.execution_options(isolation_level="AUTOCOMMIT")
        self._pending: list[Notification] = []
        self._has_pending = asyncio.Event()

    def publish(self, notification: Notification) -> None:
        if len(self._pending) < MAX_PENDING_COUNT:
            self._pending.append(notification)
            self._has_pending.set()

    async def run(self) -> None:
        while True:
            await self._has_pending.wait()
            album_count = len({notification.album_id for notification in self._pending})
            await self.flush()
            interval = max(album_count * FLUSH_INTERVAL_SECONDS_PER_ALBUM, MIN_FLUSH_INTERVAL_SECONDS)
            await asyncio.sleep(min(interval, MAX_FLUSH_INTERVAL_SECONDS))

    async def flush(self) -> None:
        self._has_pending.clear()
        notifications, self._pending = self._pending, []
        if not notifications:
            return
        try:
            async with asyncio.timeout(FLUSH_TIMEOUT_SECONDS), self._engine.connect() as connection:
                await connection.execute(SEND_PAYLOADS, {"payloads": encode_payloads(notifications)})
        except Exception as error:
            logger.warning("relay_flush_failed", notification_count=len(notifications), error=repr(error))
