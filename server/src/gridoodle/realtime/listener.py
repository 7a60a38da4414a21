import asyncio
from collections.abc import Callable
from contextlib import suppress

import asyncpg
import structlog

from gridoodle.realtime.channel import CHANNEL_NAME, Notification, decode_payload

APPLICATION_NAME = "gridoodle-listener"
HEALTH_CHECK_INTERVAL_SECONDS = 10
QUERY_TIMEOUT_SECONDS = 5
RECONNECT_DELAY_SECONDS = 0.5

logger = structlog.get_logger()


class Listener:
    """Holds this process's LISTEN connection. Notifications are lost while it is down, hence `on_subscribe`."""

    def __init__(
        self, database_url: str, *, on_notification: Callable[[Notification], None], on_subscribe: Callable[[], None]
    ) -> None:
        self.subscribed = asyncio.Event()
        self._database_url = database_url
        self._on_notification = on_notification
        self._on_subscribe = on_subscribe

    async def run(self) -> None:
        while True:
            try:
                await self._listen_until_lost()
            except Exception as error:
                logger.warning("listen_connection_lost", error=repr(error))
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_lost(self) -> None:
        connection = await asyncpg.connect(
            self._database_url,
            timeout=QUERY_TIMEOUT_SECONDS,
            command_timeout=QUERY_TIMEOUT_SECONDS,
            server_settings={"application_name": APPLICATION_NAME},
        )
        try:
            terminated = asyncio.Event()
            connection.add_termination_listener(lambda _connection: terminated.set())
            await connection.add_listener(CHANNEL_NAME, self._handle_payload)
            self._on_subscribe()
            self.subscribed.set()
            while True:
                with suppress(TimeoutError):
                    await asyncio.wait_for(terminated.wait(), HEALTH_CHECK_INTERVAL_SECONDS)
                # Raises on a terminated connection, and times out on one that died silently.
                await connection.execute("SELECT 1")
        finally:
            self.subscribed.clear()
            connection.terminate()

    def _handle_payload(self, _connection: object, _pid: int, _channel: str, payload: object) -> None:
        for notification in decode_payload(str(payload)):
            self._on_notification(notification)
