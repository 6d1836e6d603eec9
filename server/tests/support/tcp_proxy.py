import asyncio
from contextlib import contextmanager, suppress
from urllib.parse import urlsplit

from anyio.from_thread import start_blocking_portal

from tests.support.processes import HOST, find_free_port


class TcpProxy:
    """Forwards to a service, so that a test can cause an outage without stopping the service."""

    def __init__(self, portal, target_url, default_port):
        self.portal = portal
        self.port = find_free_port()
        target = urlsplit(target_url)
        self.target_address = (target.hostname or HOST, target.port or default_port)
        credentials, separator, _ = target.netloc.rpartition("@")
        self.url = target._replace(netloc=f"{credentials}{separator}{HOST}:{self.port}").geturl()
        self.writers = []

    def start(self):
        self.listener = self.portal.call(
            asyncio.start_server, self.forward_connection, HOST, self.port
        )

    def stop(self):
        self.portal.call(self.close_connections)

    async def close_connections(self):
        self.listener.close()
        for writer in self.writers:
            writer.transport.abort()

    async def forward_connection(self, client_reader, client_writer):
        self.writers.append(client_writer)
        target_reader, target_writer = await asyncio.open_connection(*self.target_address)
        self.writers.append(target_writer)
        await asyncio.gather(
            copy_stream(client_reader, target_writer), copy_stream(target_reader, client_writer)
        )


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
    writer.close()


@contextmanager
def run_tcp_proxy(target_url, default_port):
    with start_blocking_portal() as portal:
        proxy = TcpProxy(portal, target_url, default_port)
        proxy.start()
        try:
            yield proxy
        finally:
            proxy.stop()
