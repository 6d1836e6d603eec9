from datetime import UTC, datetime, timedelta
from functools import partial
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.drivers import build_address, format_time, get_error, get_values


def test_put_stores_every_field(driver):
    fields = build_address(
        unitInfo="Building B",
        extraCodes=[{"label": "Lobby", "code": "0042*"}],
        instructions="Leave at the door.\nDo not ring.",
        privateNotes="Perro grande 🐕",
        alertEnabled=False,
        alertDistanceFt=1320,
        updatedAt=format_time(1.234),
    )
    address_id = str(uuid4())

    driver.save_address(address_id, **fields)

    server_fields = {"id": address_id, "ownerId": driver.id, "shared": False, "sharedEntryId": None}
    assert driver.pull_changes()["addresses"] == [fields | server_fields]


def test_put_trims_codes(driver):
    address = driver.save_address(gateCode=" #1 2 ", extraCodes=[{"label": "A", "code": " 07 "}])

    assert (address["gateCode"], address["extraCodes"][0]["code"]) == ("#1 2", "07")


@pytest.mark.parametrize(
    ("seconds", "expected_code"), [(0.999, "stored"), (1, "stored"), (1.001, "written")]
)
def test_put_wins_only_with_a_later_time(driver, seconds, expected_code):
    address = driver.save_address(gateCode="stored", updatedAt=format_time(1))

    winner = driver.save_address(address["id"], gateCode="written", updatedAt=format_time(seconds))

    assert winner["gateCode"] == expected_code
    assert driver.pull_changes()["addresses"] == [winner]


def test_put_converts_times_to_utc(driver):
    address = driver.save_address(updatedAt="2026-01-01T01:00:00.123456+01:00")

    assert address["updatedAt"] == "2026-01-01T00:00:00.123Z"


@pytest.mark.parametrize(("minutes_ahead", "is_clamped"), [(4, False), (6, True)])
def test_time_more_than_5_minutes_ahead_is_clamped(driver, minutes_ahead, is_clamped):
    client_time = datetime.now(UTC) + timedelta(minutes=minutes_ahead)

    address = driver.save_address(updatedAt=client_time.isoformat())

    assert (datetime.fromisoformat(address["updatedAt"]) <= datetime.now(UTC)) == is_clamped


def test_concurrent_puts_keep_the_latest_version(live_driver):
    put_version = partial(live_driver.save_address, uuid4())

    run_concurrently([partial(put_version, updatedAt=format_time(index)) for index in range(10)])

    assert get_values(live_driver.pull_changes()["addresses"], "updatedAt") == [format_time(9)]


def test_delete_can_be_repeated(driver):
    address = driver.save_address()

    responses = [driver.delete_address(address["id"], format_time(1)) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]


def test_delete_defaults_to_the_current_time(driver):
    address = driver.save_address()

    driver.delete(f"/addresses/{address['id']}")

    assert driver.pull_changes()["deletedIds"] == [address["id"]]


def test_delete_time_far_ahead_does_not_block_a_later_edit(driver):
    address_id = driver.save_address()["id"]
    driver.delete_address(address_id, "2999-01-01T00:00:00Z")

    edit_time = datetime.now(UTC) + timedelta(minutes=1)

    assert driver.put_address(address_id, updatedAt=edit_time.isoformat()).status_code == 200


@pytest.mark.parametrize("seconds", [1, 2])
def test_delete_loses_to_an_edit_that_is_not_older(driver, seconds):
    address = driver.save_address(updatedAt=format_time(2))

    response = driver.delete_address(address["id"], format_time(seconds))

    assert get_error(response) == (409, "address_changed")
    assert driver.pull_changes()["addresses"] == [address]


@pytest.mark.parametrize("seconds", [1, 2])
def test_edit_that_is_not_newer_than_a_delete_does_not_restore_the_address(driver, seconds):
    address = driver.save_address()
    driver.delete_address(address["id"], format_time(2))

    response = driver.put_address(address["id"], updatedAt=format_time(seconds))

    assert get_error(response) == (410, "address_deleted")
    assert driver.pull_changes()["addresses"] == []


def test_delete_that_overtakes_the_first_put_wins(driver):
    address_id = uuid4()
    driver.delete_address(address_id, format_time(1))

    assert driver.put_address(address_id).status_code == 410


@pytest.mark.parametrize("delete_seconds", [(1, 3), (3, 1)])
def test_tombstone_keeps_the_time_of_the_latest_delete(driver, delete_seconds):
    address = driver.save_address()
    for seconds in delete_seconds:
        driver.delete_address(address["id"], format_time(seconds))

    assert driver.put_address(address["id"], updatedAt=format_time(2)).status_code == 410


def test_later_edit_restores_a_deleted_address_as_private(driver):
    address = driver.save_address(shared=True)
    driver.delete_address(address["id"], format_time(1))

    driver.save_address(address["id"], shared=True, updatedAt=format_time(2))

    changes = driver.pull_changes()
    assert (get_values(changes["addresses"], "shared"), changes["deletedIds"]) == ([False], [])


def test_put_does_not_change_the_address_of_another_user(driver, other_driver):
    address = driver.save_address()

    other_driver.put_address(address["id"], gateCode="0000", updatedAt=format_time(1))

    assert driver.pull_changes()["addresses"] == [address]


def test_stale_put_does_not_return_the_address_of_another_user(driver, other_driver):
    address = driver.save_address(gateCode="secret", updatedAt=format_time(1))

    assert "secret" not in other_driver.put_address(address["id"]).text


def test_delete_does_not_remove_the_address_of_another_user(driver, other_driver):
    address = driver.save_address()

    other_driver.delete_address(address["id"], format_time(1))

    assert driver.pull_changes()["addresses"] == [address]
