import io
import logging

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DataError

from gatecue.logs import RedactingFormatter
from gatecue.worker import celery_app
from tests.support.drivers import Driver
from tests.support.events import subscribe_to_events
from tests.support.mailbox import post_link_token, request_link_token
from tests.support.processes import wait_until


@pytest.fixture
def log_output(monkeypatch):
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(RedactingFormatter())
    monkeypatch.setattr(logging.root, "handlers", [handler])
    return handler.stream


def test_server_log_has_no_tokens_codes_search_text_or_coordinates(live_server, mailbox):
    mailbox.refusals_remaining = 1
    link_token = request_link_token(live_server.client, mailbox, "logged@example.com")
    driver = Driver(live_server.client, post_link_token(live_server.client, link_token))
    with subscribe_to_events(live_server, driver):
        driver.save_address(gateCode="secretcode", lat=12.34567, shared=True)
    driver.put_address(gateCode="secretcode" * 5)
    driver.search_entries("secretstreet", lat=12.34567, lng=0)
    driver.get("/geocode/reverse", params={"lat": 12.34567, "lng": 0})

    wait_until(lambda: '"GET /geocode/reverse HTTP/1.1" 200' in live_server.log_path.read_text())

    log = live_server.log_path.read_text()
    secrets = [link_token, driver.token, driver.email, "secretcode", "secretstreet", "12.34567"]
    assert [secret for secret in secrets if secret in log] == []


def test_logged_sql_error_has_its_type_and_not_its_values(session, log_output):
    gate_code = "secretcode"
    with pytest.raises(DataError) as raised:
        session.execute(text("SELECT CAST(:code AS integer)"), {"code": gate_code})

    logging.getLogger("uvicorn.error").error("Request failed", exc_info=raised.value)

    assert "psycopg.errors.InvalidTextRepresentation" in log_output.getvalue()
    assert gate_code not in log_output.getvalue()


def test_logged_task_failure_omits_the_exception_message(settings, log_output):
    gate_code = "secretcode"

    @celery_app.task
    def parse_gate_code():
        int(gate_code)

    parse_gate_code.apply()

    assert "ValueError" in log_output.getvalue()
    assert gate_code not in log_output.getvalue()


def test_logged_task_retry_names_the_exception_type(client, mailbox, log_output):
    mailbox.refusals_remaining = 1

    request_link_token(client, mailbox, "logged@example.com")

    assert "smtplib.SMTPDataError" in log_output.getvalue()
