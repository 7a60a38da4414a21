import asyncio
from contextlib import suppress

import asyncpg
import structlog

from gridoodle.realtime.channel import CHANNEL_NAME, decode_payload
from gridoodle.realtime.hub import Hub

APPLICATION_NAME = "gridoodle-listener"
HEALTH_CHECK_INTERVAL_SECONDS = 10
QUERY_TIMEOUT_SECONDS = 5
RECONNECT_DELAY_SECONDS = 0.5

logger = structlog.get_logger()


class Listener:
    """Holds this process's LISTEN connection. Notifications are lost while it is down, so the hub resynchronizes."""

    def __init__(self, database_url: str, process_id: str, hub: Hub) -> None:
        self._database_url = database_url
        self._process_id = process_id
        self._hub = hub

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
            self._hub.listening.set()
            self._hub.resynchronize()
            while True:
                with suppress(TimeoutError):
                    await asyncio.wait_for(terminated.wait(), HEALTH_CHECK_INTERVAL_SECONDS)
                # Raises on a terminated connection, and times out on one that died silently.
                await connection.execute("SELECT 1")
        finally:
            self._hub.listening.clear()
            connection.terminate()

    def _handle_payload(self, _connection: object, _pid: int, _channel: str, payload: object) -> None:
        for notification in decode_payload(str(payload), self._process_id):
            self._hub.dispatch(notification)
