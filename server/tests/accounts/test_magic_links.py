from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from gatecue.accounts.models import MagicLink
from gatecue.accounts.tasks import delete_expired_credentials
from tests.support.concurrency import run_concurrently
from tests.support.drivers import PASSWORD, Driver, get_error, post_signin
from tests.support.mailbox import post_link_token, request_link_token

EMAIL = "rosa.marquez@example.com"


@pytest.fixture
def token(client, mailbox):
    return request_link_token(client, mailbox, EMAIL)


def age_links(session, minutes):
    session.execute(
        update(MagicLink).values(expires_at=MagicLink.expires_at - timedelta(minutes=minutes))
    )


def test_request_is_answered_alike_with_and_without_an_account(client, mailbox, driver):
    responses = [
        client.post("/auth/magic", json={"email": email}) for email in (driver.email, EMAIL)
    ]

    assert [(response.status_code, response.text) for response in responses] == [(202, "")] * 2


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("en", "Your GateCue sign-in link"), ("es", "Tu enlace para entrar en GateCue")],
)
def test_mail_is_in_the_requested_language(client, mailbox, language, expected_subject):
    client.post("/auth/magic", json={"email": EMAIL, "language": language})

    assert mailbox.pop_message()["Subject"] == expected_subject


def test_mail_defaults_to_the_language_of_the_account(client, mailbox, create_driver):
    driver = create_driver(language="es")

    client.post("/auth/magic", json={"email": driver.email})

    assert "Iniciar sesión" in mailbox.pop_message().get_body("html").get_content()


def test_mail_links_to_the_public_url(client, mailbox, settings, monkeypatch):
    monkeypatch.setattr(settings, "public_url", "https://api.example.com/")

    client.post("/auth/magic", json={"email": EMAIL})

    html = mailbox.pop_message().get_body("html").get_content()
    assert 'href="https://api.example.com/auth/link#token=' in html


def test_mail_is_retried_after_a_temporary_refusal(client, mailbox):
    mailbox.refusals_remaining = 2

    client.post("/auth/magic", json={"email": EMAIL})

    assert len(mailbox.messages) == 1


def test_token_is_not_stored_in_plain_text(session, token):
    assert token not in str(session.execute(select(MagicLink.__table__)).one())


def test_landing_page_opens_the_app(client):
    assert "gatecue://auth/verify?token=" in client.get("/auth/link").text


def test_link_creates_an_account_without_a_password(client, token):
    user = post_link_token(client, token).json()["user"]

    assert (user["email"], user["hasPassword"]) == (EMAIL, False)


def test_new_display_name_is_not_taken_from_the_email(client, token):
    assert post_link_token(client, token).json()["user"]["displayName"].startswith("Driver ")


def test_new_account_takes_the_language_of_the_link(client, mailbox):
    client.post("/auth/magic", json={"email": EMAIL, "language": "es"})

    user = post_link_token(client, mailbox.pop_link_token()).json()["user"]

    assert user["settings"]["language"] == "es"


def test_link_is_single_use(client, token):
    post_link_token(client, token)

    assert get_error(post_link_token(client, token)) == (401, "link_invalid")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (15, 401)])
def test_link_is_valid_for_15_minutes(client, session, token, age_minutes, expected_status):
    age_links(session, age_minutes)

    assert post_link_token(client, token).status_code == expected_status


def test_link_verified_concurrently_signs_in_once(live_server, mailbox):
    token = request_link_token(live_server.client, mailbox, f"{uuid4().hex}@example.com")

    responses = run_concurrently([partial(post_link_token, live_server.client, token)] * 8)

    assert sorted(response.status_code for response in responses) == [200] + [401] * 7


def test_first_link_revokes_other_sessions(client, mailbox, driver):
    post_link_token(client, request_link_token(client, mailbox, driver.email))

    assert get_error(driver.get("/account")) == (401, "unauthorized")


def test_first_link_removes_the_password(client, mailbox, driver):
    response = post_link_token(client, request_link_token(client, mailbox, driver.email))

    assert response.json()["passwordRemoved"] is True
    assert post_signin(client, driver.email).status_code == 401


def test_later_link_keeps_the_password_and_other_sessions(client, mailbox, token):
    driver = Driver(client, post_link_token(client, token))
    driver.put("/account/password", json={"password": PASSWORD})

    response = post_link_token(client, request_link_token(client, mailbox, EMAIL))

    assert response.json()["passwordRemoved"] is False
    assert driver.get("/account").json()["hasPassword"] is True


def test_cleanup_deletes_only_expired_links(client, session, mailbox, token):
    age_links(session, minutes=15)
    request_link_token(client, mailbox, "fresh@example.com")

    delete_expired_credentials()

    assert session.scalars(select(MagicLink.email)).all() == ["fresh@example.com"]
