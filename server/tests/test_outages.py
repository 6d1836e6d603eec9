import json
import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import httpx2
import pytest

from tests.support.drivers import get_error, get_values, sign_up_driver
from tests.support.events import open_socket, receive_close_code, receive_event, subscribe_to_events
from tests.support.processes import HOST, find_free_port, run_server, wait_until
from tests.support.tcp_proxy import run_tcp_proxy

# The app abandons a request after this time.
APP_TIMEOUT_SECONDS = 10


@pytest.fixture
def database_proxy(live_database_url):
    with run_tcp_proxy(live_database_url, default_port=5432) as proxy:
        yield proxy


@pytest.fixture
def proxied_server(database_proxy):
    with run_server(database_proxy.url) as server:
        yield server


@pytest.fixture(params=["refusing", "unresponsive"])
def failed_port(request):
    if request.param == "refusing":
        yield find_free_port()
    else:
        with socket.create_server((HOST, 0)) as listener:
            yield listener.getsockname()[1]


def post_magic_link(server, email):
    return server.client.post("/auth/magic", json={"email": email}, timeout=APP_TIMEOUT_SECONDS)


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_is_204_while_the_database_is_up(client, method):
    assert client.request(method, "/health").status_code == 204


def test_requests_get_503_while_the_database_is_down(database_proxy, proxied_server):
    driver = sign_up_driver(proxied_server.client)

    database_proxy.stop()

    responses = [driver.put_address(), driver.get("/addresses"), driver.get("/health")]
    assert {get_error(response) for response in responses} == {(503, "service_unavailable")}


def test_first_request_after_a_database_restart_succeeds(database_proxy, proxied_server):
    driver = sign_up_driver(proxied_server.client)
    address = driver.save_address()

    database_proxy.stop()
    database_proxy.start()

    assert driver.pull_changes()["addresses"] == [address]


def test_open_socket_is_told_to_pull_after_a_database_restart(
    database_proxy, proxied_server, live_driver
):
    with subscribe_to_events(proxied_server, live_driver) as events_socket:
        # A delivered hint shows that the server's first LISTEN has completed.
        live_driver.save_address()
        wait_until(lambda: receive_event(events_socket) == {"type": "addresses_changed"})

        database_proxy.stop()
        database_proxy.start()

        event_types = {receive_event(events_socket)["type"] for _ in range(2)}
        assert event_types == {"addresses_changed", "account_changed"}


def test_socket_is_told_to_retry_while_the_database_is_down(
    database_proxy, proxied_server, live_driver
):
    database_proxy.stop()

    with open_socket(proxied_server) as events_socket:
        events_socket.send(json.dumps({"token": live_driver.token}))

        assert receive_close_code(events_socket) == 1013


def test_acknowledged_writes_survive_a_killed_server(live_database_url, live_server):
    acknowledged_ids = []

    def write_until_killed():
        with suppress(httpx2.TransportError):
            while True:
                acknowledged_ids.append(driver.save_address()["id"])

    with run_server(live_database_url) as server, ThreadPoolExecutor() as executor:
        driver = sign_up_driver(server.client)
        executor.submit(write_until_killed)
        wait_until(lambda: len(acknowledged_ids) >= 5)
        server.process.kill()

    driver.client = live_server.client
    assert set(acknowledged_ids) <= set(get_values(driver.pull_changes()["addresses"], "id"))


def test_addresses_sync_while_smtp_is_down(live_database_url, failed_port):
    with run_server(live_database_url, SMTP_HOST=HOST, SMTP_PORT=failed_port) as server:
        driver = sign_up_driver(server.client)
        post_magic_link(server, driver.email).raise_for_status()

        address = driver.save_address()

        assert driver.pull_changes()["addresses"] == [address]
        server.process.kill()  # A graceful shutdown would wait for the mail's retries.


def test_only_links_fail_while_redis_is_down(live_database_url, failed_port):
    with run_server(live_database_url, REDIS_URL=f"redis://{HOST}:{failed_port}") as server:
        driver = sign_up_driver(server.client)

        assert get_error(post_magic_link(server, driver.email)) == (503, "service_unavailable")
        assert driver.put_address().status_code == 200
