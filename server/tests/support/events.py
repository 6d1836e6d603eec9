import json
from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.support.processes import TIMEOUT_SECONDS


def open_socket(server):
    return connect(f"{server.url.replace('http', 'ws')}/events", proxy=None)


def receive_event(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closed:
        receive_event(socket)
    return closed.value.rcvd.code


@contextmanager
def subscribe_to_events(server, driver):
    with open_socket(server) as socket:
        socket.send(json.dumps({"token": driver.token}))
        assert receive_event(socket) == {"type": "ready"}
        yield socket
