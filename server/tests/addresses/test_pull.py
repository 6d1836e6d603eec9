from concurrent.futures import ThreadPoolExecutor

from gatecue.addresses import service
from tests.support.drivers import format_time, get_error, get_values


def get_cursor_of_lost_write(session, driver):
    """Save and pull an address, then roll the database back, as a restore from a backup does."""
    backup = session.connection().begin_nested()
    driver.save_address()
    cursor = driver.pull_changes()["cursor"]
    backup.rollback()
    return cursor


def test_pull_returns_only_changes_after_the_cursor(driver):
    driver.save_address()
    cursor = driver.pull_changes()["cursor"]

    new_address = driver.save_address(updatedAt=format_time(-1000))

    assert driver.pull_changes(cursor)["addresses"] == [new_address]


def test_pull_without_changes_keeps_the_cursor(driver):
    driver.save_address()
    cursor = driver.pull_changes()["cursor"]

    expected = {"addresses": [], "deletedIds": [], "cursor": cursor, "hasMore": False}
    assert driver.pull_changes(cursor) == expected


def test_pull_pages_through_edits_and_deletes_in_order(driver, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 2)
    first_id, deleted_id = driver.save_address()["id"], driver.save_address()["id"]
    driver.delete_address(deleted_id, format_time(1))
    last_ids = [driver.save_address()["id"], driver.save_address()["id"]]

    first_page = driver.pull_changes()
    last_page = driver.pull_changes(first_page["cursor"])

    assert [
        (get_values(page["addresses"], "id"), page["deletedIds"], page["hasMore"])
        for page in (first_page, last_page)
    ] == [([first_id], [deleted_id], True), (last_ids, [], False)]


def test_pull_excludes_the_changes_of_another_user(driver, other_driver):
    other_driver.save_address()
    other_driver.delete_address(other_driver.save_address()["id"], format_time(1))
    own_addresses = [driver.save_address() for _ in range(3)]

    changes = driver.pull_changes()

    assert (changes["addresses"], changes["deletedIds"]) == (own_addresses, [])


def test_cursor_ahead_of_a_restored_database_pulls_everything(session, driver):
    address = driver.save_address()

    lost_cursor = get_cursor_of_lost_write(session, driver)

    assert driver.pull_changes(lost_cursor)["addresses"] == [address]


def test_cursor_from_before_a_restore_skips_no_later_write(session, driver):
    lost_cursor = get_cursor_of_lost_write(session, driver)

    addresses = [driver.save_address(), driver.save_address()]

    assert driver.pull_changes(lost_cursor)["addresses"] == addresses


def test_pull_rejects_a_time_as_the_cursor(driver):
    response = driver.get("/addresses", params={"since": format_time()})

    assert get_error(response) == (422, "validation_failed")


def test_concurrent_writes_never_make_a_pull_skip_a_row(live_driver):
    def write_address(index):
        address_id = live_driver.save_address()["id"]
        if index % 2:
            live_driver.delete_address(address_id, format_time(1)).raise_for_status()
        return address_id, "deleted" if index % 2 else "saved"

    pulled_states = {}
    cursor = None
    with ThreadPoolExecutor(8) as executor:
        writes = [executor.submit(write_address, index) for index in range(100)]
        is_last_pull = False
        while not is_last_pull:
            is_last_pull = all(write.done() for write in writes)
            changes = live_driver.pull_changes(cursor)
            cursor = changes["cursor"]
            pulled_states |= dict.fromkeys(get_values(changes["addresses"], "id"), "saved")
            pulled_states |= dict.fromkeys(changes["deletedIds"], "deleted")

    assert pulled_states == dict(write.result() for write in writes)
