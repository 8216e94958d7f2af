"""A loopback TCP proxy in front of PostgreSQL. Stopping and starting it simulates a restart."""

import asyncio
from contextlib import asynccontextmanager, suppress

from sqlalchemy import make_url

CHUNK_BYTES = 65_536
POSTGRESQL_DEFAULT_PORT = 5432


class DatabaseProxy:
    def __init__(self, target_url):
        self._target_url = make_url(target_url)
        self._port = 0
        self._listener = None
        self._writers = set()

    @property
    def database_url(self):
        url = self._target_url.set(host="127.0.0.1", port=self._port)
        return url.render_as_string(hide_password=False)

    async def start_listening(self):
        self._listener = await asyncio.start_server(self._relay_connection, "127.0.0.1", self._port)
        self._port = self._listener.sockets[0].getsockname()[1]

    def stop_listening(self):
        """Refuse new connections and reset the open ones."""
        self._listener.close()
        for writer in self._writers:
            writer.transport.abort()

    async def _relay_connection(self, client_reader, client_writer):
        self._writers.add(client_writer)
        server_reader, server_writer = await asyncio.open_connection(
            self._target_url.host, self._target_url.port or POSTGRESQL_DEFAULT_PORT
        )
        await asyncio.gather(
            _copy_stream(client_reader, server_writer), _copy_stream(server_reader, client_writer)
        )
        self._writers.remove(client_writer)


async def _copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(CHUNK_BYTES):
            writer.write(chunk)
            await writer.drain()
    writer.close()


@asynccontextmanager
async def open_database_proxy(database_url):
    proxy = DatabaseProxy(database_url)
    await proxy.start_listening()
    try:
        yield proxy
    finally:
        proxy.stop_listening()
