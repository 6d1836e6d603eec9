from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.drivers import format_time, get_error, sign_up_driver

EXTRA_CODES = [{"label": "Lobby", "code": "11"}, {"label": "Lift", "code": "22"}]


@pytest.fixture
def entry(driver):
    return driver.share_address(extraCodes=EXTRA_CODES)


@pytest.fixture
def reporters(create_driver):
    return [create_driver() for _ in range(3)]


@pytest.fixture
def hidden_entry(entry, reporters):
    for reporter in reporters:
        reporter.report_entry(entry["id"]).raise_for_status()
    return entry


def edit_source_address(driver, entry, seconds=1, **changes):
    fields = {"extraCodes": EXTRA_CODES, "updatedAt": format_time(seconds), **changes}
    return driver.save_address(entry["sourceAddressId"], **fields)


def test_confirmations_count_distinct_users(entry, other_driver, create_driver):
    other_driver.confirm_entry(entry["id"])

    assert create_driver().confirm_entry(entry["id"]).json()["confirmations"] == 2


def test_confirming_again_refreshes_the_date_and_not_the_count(entry, other_driver):
    first = other_driver.confirm_entry(entry["id"]).json()

    second = other_driver.confirm_entry(entry["id"]).json()

    assert second["lastConfirmedAt"] > first["lastConfirmedAt"]
    assert second["confirmations"] == 1


def test_entry_tells_each_viewer_what_they_have_done(entry, driver, reporters):
    confirmer, reporter, _ = reporters
    confirmer.confirm_entry(entry["id"])
    reporter.report_entry(entry["id"])

    views = [viewer.get_entry(entry["id"]) for viewer in (driver, confirmer, reporter)]

    assert [(view["isOwn"], view["confirmedByMe"], view["reportedByMe"]) for view in views] == [
        (True, False, False),
        (False, True, False),
        (False, False, True),
    ]


def test_owner_cannot_confirm(entry, driver):
    assert get_error(driver.confirm_entry(entry["id"])) == (403, "own_entry")


def test_owner_cannot_report(entry, driver):
    assert get_error(driver.report_entry(entry["id"])) == (403, "own_entry")


def test_report_rejects_an_unknown_reason(entry, other_driver):
    assert get_error(other_driver.report_entry(entry["id"], "spam")) == (422, "validation_failed")


def test_report_hides_entry_at_third_distinct_user(entry, driver, reporters):
    statuses = []
    for reporter in reporters:
        reporter.report_entry(entry["id"])
        statuses.append(driver.get_entry(entry["id"])["status"])

    assert statuses == ["active", "active", "hidden"]


def test_repeated_reports_count_once(entry, driver, other_driver):
    for reason in ("wrong", "outdated", "abusive"):
        other_driver.report_entry(entry["id"], reason).raise_for_status()

    assert driver.get_entry(entry["id"])["reports"] == 1


def test_report_that_hid_the_entry_can_be_repeated(hidden_entry, reporters):
    assert reporters[-1].report_entry(hidden_entry["id"]).status_code == 204


@pytest.mark.parametrize(
    ("reporter_count", "expected"), [(2, ("active", 2)), (3, ("hidden", 3)), (5, ("hidden", 3))]
)
def test_concurrent_reports_hide_at_exactly_three_distinct_users(
    live_server, live_driver, reporter_count, expected
):
    entry_id = live_driver.share_address()["id"]
    reporters = [sign_up_driver(live_server.client) for _ in range(reporter_count)]

    run_concurrently([partial(reporter.report_entry, entry_id) for reporter in reporters] * 2)

    entry = live_driver.get_entry(entry_id)
    assert (entry["status"], entry["reports"]) == expected


def test_hidden_entry_is_absent_from_search(hidden_entry, other_driver):
    assert other_driver.search_entries("sample") == []


def test_hidden_entry_is_absent_from_its_owners_label_search(hidden_entry, driver):
    assert driver.search_entries("maple court") == []


def test_hidden_entry_is_absent_from_nearby(hidden_entry, other_driver):
    assert other_driver.list_nearby_entries() == []


def test_hidden_entry_is_absent_by_id(hidden_entry, other_driver):
    assert get_error(other_driver.get(f"/entries/{hidden_entry['id']}")) == (404, "not_found")


def test_hidden_entry_cannot_be_confirmed(hidden_entry, other_driver):
    assert get_error(other_driver.confirm_entry(hidden_entry["id"])) == (404, "not_found")


def test_hidden_entry_cannot_be_reported(hidden_entry, other_driver):
    assert get_error(other_driver.report_entry(hidden_entry["id"])) == (404, "not_found")


@pytest.mark.parametrize(
    ("changes", "expected_count"),
    [
        ({"gateCode": "9999"}, 0),
        ({"extraCodes": EXTRA_CODES[:1]}, 0),
        ({"extraCodes": EXTRA_CODES[::-1]}, 1),
        ({"instructions": "Ring twice."}, 1),
    ],
)
def test_only_a_changed_code_clears_confirmations(
    entry, driver, other_driver, changes, expected_count
):
    other_driver.confirm_entry(entry["id"])

    edit_source_address(driver, entry, **changes)

    assert driver.get_entry(entry["id"])["confirmations"] == expected_count


@pytest.mark.parametrize(
    ("reason", "expected_count"), [("wrong", 0), ("outdated", 0), ("abusive", 1)]
)
def test_changed_code_keeps_only_abuse_reports(entry, driver, other_driver, reason, expected_count):
    other_driver.report_entry(entry["id"], reason)

    edit_source_address(driver, entry, gateCode="9999")

    assert driver.get_entry(entry["id"])["reports"] == expected_count


def test_edit_never_unhides_an_entry(hidden_entry, driver):
    edit_source_address(driver, hidden_entry, gateCode="9999", shared=True)

    assert driver.get_entry(hidden_entry["id"])["status"] == "hidden"


def test_sharing_again_starts_a_new_entry(hidden_entry, driver, other_driver):
    edit_source_address(driver, hidden_entry, seconds=1, shared=False)

    address = edit_source_address(driver, hidden_entry, seconds=2, shared=True)

    assert other_driver.get_entry(address["sharedEntryId"])["reports"] == 0


def test_deleted_account_no_longer_counts(entry, driver, other_driver):
    other_driver.confirm_entry(entry["id"])
    other_driver.report_entry(entry["id"])

    other_driver.delete("/account")

    assert driver.get_entry(entry["id"]) == entry


def test_entry_stays_hidden_when_a_reporter_deletes_their_account(hidden_entry, driver, reporters):
    reporters[0].delete("/account")

    entry = driver.get_entry(hidden_entry["id"])
    assert (entry["status"], entry["reports"]) == ("hidden", 2)
