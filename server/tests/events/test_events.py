import pytest

from tests.support.drivers import sign_up_driver
from tests.support.events import open_socket, receive_close_code, receive_event, subscribe_to_events
from tests.support.processes import run_server


def test_address_write_sends_a_hint_without_contents(live_server, live_driver):
    with subscribe_to_events(live_server, live_driver) as socket:
        live_driver.save_address()

        assert receive_event(socket) == {"type": "addresses_changed"}


def test_account_update_sends_a_hint(live_server, live_driver):
    with subscribe_to_events(live_server, live_driver) as socket:
        live_driver.patch("/account", json={"displayName": "Dana R."})

        assert receive_event(socket) == {"type": "account_changed"}


def test_write_by_another_user_sends_no_hint(live_server, live_driver):
    with subscribe_to_events(live_server, live_driver) as socket:
        sign_up_driver(live_server.client).save_address()
        live_driver.patch("/account", json={"displayName": "Dana R."})

        assert receive_event(socket) == {"type": "account_changed"}


def test_hint_crosses_server_processes(live_database_url, live_server):
    with run_server(live_database_url) as second_server:
        driver = sign_up_driver(second_server.client)
        with subscribe_to_events(live_server, driver) as socket:
            driver.save_address()

            assert receive_event(socket) == {"type": "addresses_changed"}


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "not JSON", "{}", b"\xff"])
def test_invalid_first_message_closes_the_socket(live_server, message):
    with open_socket(live_server) as socket:
        socket.send(message)

        assert receive_close_code(socket) == 4401


def test_socket_without_a_token_is_closed_after_the_timeout(client, monkeypatch):
    monkeypatch.setattr("gatecue.events.router.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/events") as socket:
        assert socket.receive()["code"] == 1013


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/signout"), ("DELETE", "/account")])
def test_revoking_the_session_closes_its_socket(live_server, live_driver, method, path):
    with subscribe_to_events(live_server, live_driver) as socket:
        live_driver.request(method, path)

        assert receive_close_code(socket) == 4401


def test_signout_of_another_session_keeps_the_socket_open(live_server, live_driver):
    with subscribe_to_events(live_server, live_driver) as socket:
        live_driver.open_second_session().post("/auth/signout")
        live_driver.save_address()

        assert receive_event(socket) == {"type": "addresses_changed"}


def test_hint_arrives_when_database_url_has_an_unescaped_space(live_database_url, live_driver):
    separator = "&" if "?" in live_database_url else "?"
    with (
        run_server(f"{live_database_url}{separator}application_name=gate cue") as server,
        subscribe_to_events(server, live_driver) as socket,
    ):
        live_driver.save_address()

        assert receive_event(socket) == {"type": "addresses_changed"}
