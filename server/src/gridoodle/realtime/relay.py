import asyncio

import structlog

from gridoodle.dedicated_connection import CompiledQuery, DedicatedConnection
from gridoodle.realtime.channel import SEND_PAYLOADS, Notification, encode_payloads

# One NOTIFY for each live message would queue behind every commit.
FLUSH_INTERVAL_SECONDS = 0.033
FLUSH_TIMEOUT_SECONDS = 5
MAX_PENDING_COUNT = 20_000
SEND_PAYLOADS_QUERY = CompiledQuery(SEND_PAYLOADS)

logger = structlog.get_logger()


class Relay:
    """Publishes live strokes and presence to every process in batches. They are never stored, and may be lost.

    This process also receives its own through the channel, so that none overtakes the removal of a member.
    """

    def __init__(self, database_url: str) -> None:
        self._connection = DedicatedConnection(database_url, statement_timeout_seconds=FLUSH_TIMEOUT_SECONDS)
        self._pending: list[Notification] = []
        self._has_pending = asyncio.Event()

    def publish(self, notification: Notification) -> None:
        if len(self._pending) < MAX_PENDING_COUNT:
            self._pending.append(notification)
            self._has_pending.set()

    async def run(self) -> None:
        while True:
            await self._has_pending.wait()
            await self._flush()
            await asyncio.sleep(FLUSH_INTERVAL_SECONDS)

    async def close(self) -> None:
        await self._flush()
        self._connection.close()

    async def _flush(self) -> None:
        self._has_pending.clear()
        notifications, self._pending = self._pending, []
        if not notifications:
            return
        try:
            async with asyncio.timeout(FLUSH_TIMEOUT_SECONDS), self._connection.acquire() as connection:
                await SEND_PAYLOADS_QUERY.fetch_rows(connection, {"payloads": encode_payloads(notifications)})
        except Exception as error:
            logger.warning("relay_flush_failed", notification_count=len(notifications), error=repr(error))
