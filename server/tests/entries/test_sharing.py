from datetime import UTC, datetime, timedelta

import pytest

from tests.support.drivers import LAT, LNG, format_time, get_error, get_values

PUBLISHED_FIELDS = {
    "street": "9 Oak Lane",
    "lat": 57.64911,
    "lng": 10.40744,
    "unitInfo": "Building B",
    "gateCode": "#0482*",
    "extraCodes": [{"label": "Lobby", "code": "77"}],
    "instructions": "Use the left keypad.",
}
PRIVATE_MARKERS = ["zebralabel", "zebranotes", "zebramail"]


@pytest.fixture
def marked_entry(create_driver):
    owner = create_driver(email="zebramail@example.com")
    return owner.share_address(label="zebralabel", privateNotes="zebranotes")


def test_other_driver_finds_the_published_fields_by_street(driver, other_driver):
    driver.share_address(**PUBLISHED_FIELDS)

    [entry] = other_driver.search_entries("9 oak lane")

    assert {name: entry[name] for name in PUBLISHED_FIELDS} == PUBLISHED_FIELDS


def test_entry_carries_its_geohash(driver):
    assert driver.share_address(**PUBLISHED_FIELDS)["geohash5"] == "u4pru"


def test_private_fields_reach_no_response_to_another_user(marked_entry, other_driver):
    position = {"lat": LAT, "lng": LNG}
    entry_path = f"/entries/{marked_entry['id']}"
    responses = [
        other_driver.get("/entries", params={"q": "sample"}),
        other_driver.get("/entries/nearby", params=position),
        other_driver.get(entry_path),
        other_driver.put(entry_path, json=position),
        other_driver.delete(entry_path),
        other_driver.confirm_entry(marked_entry["id"]),
        other_driver.report_entry(marked_entry["id"]),
        other_driver.post("/entries", json={"sourceAddressId": marked_entry["sourceAddressId"]}),
        other_driver.put_address(marked_entry["sourceAddressId"], updatedAt=format_time(-1)),
        other_driver.get("/addresses"),
        other_driver.get("/geocode", params={"q": "45 west sample"}),
        other_driver.get("/geocode/reverse", params=position),
    ]

    text = " ".join(response.text for response in responses)
    assert marked_entry["id"] in text
    assert [marker for marker in PRIVATE_MARKERS if marker in text] == []


@pytest.mark.parametrize("marker", PRIVATE_MARKERS)
def test_search_for_a_private_field_finds_nothing(marked_entry, other_driver, marker):
    assert other_driver.search_entries(marker) == []


def test_private_address_is_not_published(driver, other_driver):
    driver.save_address()

    assert other_driver.list_nearby_entries() == []


def test_edit_reaches_the_entry(driver, other_driver):
    entry = driver.share_address()

    driver.save_address(entry["sourceAddressId"], street="9 Oak Lane", updatedAt=format_time(1))

    assert get_values(other_driver.search_entries("oak"), "id") == [entry["id"]]


def test_edit_of_private_fields_leaves_the_entry_unchanged(driver):
    entry = driver.share_address()

    driver.save_address(entry["sourceAddressId"], privateNotes="Dog", updatedAt=format_time(1))

    assert driver.get_entry(entry["id"]) == entry


def test_changed_display_name_reaches_the_entry(driver, other_driver):
    entry = driver.share_address()

    driver.patch("/account", json={"displayName": "Dana R."})

    assert other_driver.get_entry(entry["id"])["contributorName"] == "Dana R."


def test_unsharing_removes_the_entry(driver):
    entry = driver.share_address()

    driver.save_address(entry["sourceAddressId"], shared=False, updatedAt=format_time(1))

    assert get_error(driver.get(f"/entries/{entry['id']}")) == (404, "not_found")


def test_deleting_the_address_removes_the_entry(driver):
    entry = driver.share_address()

    driver.delete_address(entry["sourceAddressId"], format_time(1))

    assert get_error(driver.get(f"/entries/{entry['id']}")) == (404, "not_found")


def test_stale_phone_that_edits_a_note_does_not_share_again(driver):
    address_id = driver.save_address(shared=True)["id"]
    driver.save_address(address_id, shared=False, updatedAt=format_time(1))

    address = driver.save_address(address_id, privateNotes="Dog", updatedAt=format_time(2))

    assert address["shared"] is False


def test_write_that_loses_does_not_share(driver, other_driver):
    address = driver.save_address(updatedAt=format_time(1))

    driver.save_address(address["id"], shared=True)

    assert other_driver.list_nearby_entries() == []


def test_post_shares_the_source_address(driver):
    address = driver.save_address()
    cursor = driver.pull_changes()["cursor"]

    response = driver.post("/entries", json={"sourceAddressId": address["id"]})

    assert response.status_code == 201
    assert get_values(driver.pull_changes(cursor)["addresses"], "sharedEntryId") == [
        response.json()["id"]
    ]


def test_repeated_post_returns_the_same_entry(driver):
    entry = driver.share_address()

    assert (
        driver.post("/entries", json={"sourceAddressId": entry["sourceAddressId"]}).json() == entry
    )


def test_put_changes_only_the_published_fields_of_the_source_address(driver):
    address = driver.save_address(shared=True, privateNotes="Dog")

    driver.put(f"/entries/{address['sharedEntryId']}", json=PUBLISHED_FIELDS | {"label": "Other"})

    [stored_address] = driver.pull_changes()["addresses"]
    assert stored_address == address | PUBLISHED_FIELDS | {"updatedAt": stored_address["updatedAt"]}


def test_delete_makes_the_source_address_private(driver):
    entry = driver.share_address()

    driver.delete(f"/entries/{entry['id']}")

    assert get_values(driver.pull_changes()["addresses"], "shared") == [False]


def test_entry_write_advances_an_update_time_that_is_ahead_of_the_server(driver):
    future_time = datetime.now(UTC) + timedelta(minutes=4)
    address = driver.save_address(shared=True, updatedAt=future_time.isoformat())

    driver.delete(f"/entries/{address['sharedEntryId']}")

    assert driver.pull_changes()["addresses"][0]["updatedAt"] > address["updatedAt"]


def test_user_cannot_share_the_address_of_another_user(driver, other_driver):
    response = other_driver.post("/entries", json={"sourceAddressId": driver.save_address()["id"]})

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_user_cannot_change_the_entry_of_another_user(driver, other_driver, method):
    entry = driver.share_address()

    response = other_driver.request(method, f"/entries/{entry['id']}", json=PUBLISHED_FIELDS)

    assert get_error(response) == (404, "not_found")
    assert driver.get_entry(entry["id"]) == entry
