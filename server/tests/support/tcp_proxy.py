import asyncio
from contextlib import suppress


class TcpProxy:
    """Forwards a loopback port to a server. While `is_available` is false, that server appears to be down."""

    def __init__(self, target_host, target_port):
        self.is_available = True
        self._target = (target_host, target_port)
        self._writers = set()

    async def __aenter__(self):
        self._server = await asyncio.start_server(self._forward_connection, "127.0.0.1", 0)
        self.port = self._server.sockets[0].getsockname()[1]
        return self

    async def __aexit__(self, *_):
        self._server.close()
        self.drop_connections()
        await self._server.wait_closed()

    def drop_connections(self):
        for writer in self._writers:
            writer.transport.abort()
        self._writers.clear()

    async def _forward_connection(self, client_reader, client_writer):
        if not self.is_available:
            client_writer.transport.abort()
            return
        server_reader, server_writer = await asyncio.open_connection(*self._target)
        self._writers |= {client_writer, server_writer}
        await asyncio.gather(copy_stream(client_reader, server_writer), copy_stream(server_reader, client_writer))


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(65536):
            writer.write(chunk)
            await writer.drain()
    writer.close()
