from datetime import timedelta

import pytest
from sqlalchemy import delete, select, update

from gatecue.accounts.models import AuthSession, User
from gatecue.database import Base
from tests.support.drivers import PASSWORD, Driver, format_time, get_error, post_signin
from tests.support.mailbox import post_link_token, request_link_token

NEW_PASSWORD = "a different password"


@pytest.fixture
def link_driver(client, mailbox):
    return Driver(
        client, post_link_token(client, request_link_token(client, mailbox, "rosa@example.com"))
    )


def put_password(driver, **fields):
    return driver.put("/account/password", json={"password": NEW_PASSWORD, **fields})


def age_sessions(session, minutes):
    session.execute(
        update(AuthSession).values(created_at=AuthSession.created_at - timedelta(minutes=minutes))
    )


def test_update_changes_only_the_given_settings(driver):
    original_settings = driver.get("/account").json()["settings"]

    driver.patch("/account", json={"settings": {"units": "metric"}})
    driver.patch("/account", json={"settings": {"voiceEnabled": False}})

    expected_settings = original_settings | {"units": "metric", "voiceEnabled": False}
    assert driver.get("/account").json()["settings"] == expected_settings


def test_update_rejects_an_alert_distance_that_is_not_an_option(driver):
    response = driver.patch("/account", json={"settings": {"defaultAlertFt": 529}})

    assert get_error(response) == (422, "validation_failed")


def test_password_change_replaces_the_password(client, driver):
    put_password(driver, currentPassword=PASSWORD)

    assert post_signin(client, driver.email, NEW_PASSWORD).status_code == 200
    assert post_signin(client, driver.email, PASSWORD).status_code == 401


@pytest.mark.parametrize("fields", [{}, {"currentPassword": "wrong password"}])
def test_password_change_requires_the_current_password(driver, fields):
    assert get_error(put_password(driver, **fields)) == (403, "wrong_password")


def test_password_change_revokes_only_the_other_sessions(driver):
    second_phone = driver.open_second_session()

    put_password(driver, currentPassword=PASSWORD)

    assert [phone.get("/account").status_code for phone in (driver, second_phone)] == [200, 401]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 204), (16, 403)])
def test_link_replaces_the_current_password_for_15_minutes(
    session, link_driver, age_minutes, expected_status
):
    put_password(link_driver)
    age_sessions(session, age_minutes)

    assert put_password(link_driver).status_code == expected_status


def test_first_password_can_be_set_at_any_time(session, link_driver):
    age_sessions(session, minutes=60)

    assert put_password(link_driver).status_code == 204


def test_deletion_makes_signin_fail(client, driver):
    driver.delete("/account")

    assert get_error(post_signin(client, driver.email)) == (401, "invalid_credentials")


def test_deletion_is_reported_to_other_phones(driver):
    second_phone = driver.open_second_session()

    driver.delete("/account")

    assert get_error(second_phone.get("/addresses")) == (401, "account_deleted")


def test_missing_account_is_not_reported_as_deleted(session, driver):
    session.execute(delete(User))

    assert get_error(driver.get("/addresses")) == (401, "unauthorized")


def test_deletion_removes_entries_from_the_hub(driver, other_driver):
    driver.share_address()

    driver.delete("/account")

    assert other_driver.search_entries("sample") == []


def test_deletion_leaves_no_row_of_the_user(client, session, mailbox, driver, other_driver):
    driver.share_address()
    driver.delete_address(driver.save_address()["id"], format_time(1))
    other_entry = other_driver.share_address()
    driver.confirm_entry(other_entry["id"])
    driver.report_entry(other_entry["id"])
    driver.post("/imports", files={"file": ("stops.csv", b"address\n1 Oak St")}).raise_for_status()
    request_link_token(client, mailbox, driver.email)

    driver.delete("/account")

    dump = str([session.execute(select(table)).all() for table in Base.metadata.sorted_tables])
    assert other_driver.id in dump
    assert driver.id not in dump
    assert driver.email not in dump
