from datetime import timedelta

import jwt
import pytest
from sqlalchemy import select, update

from gatecue.accounts.models import AuthSession, User
from gatecue.accounts.tasks import delete_expired_credentials
from tests.support.drivers import Driver, get_error, post_signin, post_signup


def age_sessions(session, days):
    session.execute(
        update(AuthSession).values(last_used_at=AuthSession.last_used_at - timedelta(days=days))
    )


def test_signup_returns_a_token_for_the_new_account(client):
    response = post_signup(client, email="dana@example.com")

    assert response.status_code == 201
    assert Driver(client, response).get("/account").json() == response.json()["user"]


def test_signup_applies_the_default_settings_in_the_given_language(client):
    assert post_signup(client, language="es").json()["user"]["settings"] == {
        "language": "es",
        "appearance": "system",
        "voiceEnabled": True,
        "speakWhenSilenced": False,
        "defaultAlertFt": 528,
        "units": "imperial",
    }


def test_signup_rejects_a_taken_email_in_any_case(client, driver):
    assert get_error(post_signup(client, email=driver.email.upper())) == (409, "email_taken")


@pytest.mark.parametrize(
    "changes",
    [
        {"email": "dana"},
        {"email": "dana@example.com\r\nBcc: other@example.com"},
        {"password": "x" * 7},
        {"password": "x" * 129},
        {"displayName": " D "},
        {"displayName": "x" * 31},
    ],
)
def test_signup_rejects_an_invalid_field(client, changes):
    assert get_error(post_signup(client, **changes)) == (422, "validation_failed")


def test_password_is_stored_as_an_argon2_hash(session, driver):
    assert session.scalar(select(User.password_hash)).startswith("$argon2id$")


def test_signin_ignores_the_case_and_padding_of_the_email(client, driver):
    response = post_signin(client, f"  {driver.email.upper()} ")

    assert response.json()["user"]["id"] == driver.id


def test_signin_rejects_a_wrong_password(client, driver):
    response = post_signin(client, driver.email, "wrong password")

    assert get_error(response) == (401, "invalid_credentials")


def test_signin_answers_an_unknown_email_like_a_wrong_password(client, driver):
    wrong_password_response = post_signin(client, driver.email, "wrong password")

    assert post_signin(client, "nobody@example.com").json() == wrong_password_response.json()


def test_signout_revokes_the_token(driver):
    driver.post("/auth/signout")

    assert get_error(driver.get("/account")) == (401, "unauthorized")


def test_signout_keeps_other_sessions(driver):
    second_phone = driver.open_second_session()

    driver.post("/auth/signout")

    assert second_phone.get("/account").status_code == 200


def test_token_signed_with_another_key_is_rejected(driver):
    claims = jwt.decode(driver.token, options={"verify_signature": False})
    forged_token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"), "HS256")

    response = driver.get("/account", headers={"Authorization": f"Bearer {forged_token}"})

    assert get_error(response) == (401, "unauthorized")


def test_session_expires_after_90_days_without_use(session, driver):
    age_sessions(session, days=91)

    assert get_error(driver.get("/account")) == (401, "unauthorized")


def test_use_extends_a_session(session, driver):
    age_sessions(session, days=89)
    driver.get("/account")
    age_sessions(session, days=89)

    assert driver.get("/account").status_code == 200


def test_cleanup_deletes_only_expired_sessions(session, create_driver):
    create_driver()
    age_sessions(session, days=91)
    active_driver = create_driver()

    delete_expired_credentials()

    assert [str(user_id) for user_id in session.scalars(select(AuthSession.user_id))] == [
        active_driver.id
    ]
