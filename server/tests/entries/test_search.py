import pytest

from gatecue.entries import search
from tests.support.drivers import LAT, LNG, get_error, get_values, offset_latitude


@pytest.mark.parametrize(
    ("street", "query"),
    [
        ("45 West Sample Avenue", "45 w sample ave"),
        ("45 W. Sample Ave.", "45 WEST SAMPLE AVENUE"),
        ("45 W Sample Ave", "sample aven"),
        ("45 West Sample Avenue", "sa"),
        ("45 West Sample Avenue", "sample 45"),
        ("7 Sample Boulevard", "sam blvd"),
        ("12 Calle Peñón", "penon"),
        ("12 Calle Penon", "Peñón"),
        ("3 Stanford Road", "sta"),
        ("8 Saint Paul Street", "st paul st"),
        ("8 St Paul Street", "saint paul"),
        ("8 Saint Paul Street", "st pa"),
        ("14 County Road 9", "14 county rd 9"),
        ("20 Fifth Avenue", "20 5th ave"),
        ("6 O'Brien Highway", "obrien"),
        ("100% Plaza", "100%"),
        ("Dock a_b", "a_b"),
    ],
)
def test_query_finds_the_street(driver, other_driver, street, query):
    driver.share_address(street=street)

    assert get_values(other_driver.search_entries(query), "street") == [street]


@pytest.mark.parametrize(
    "query",
    ["%%", "__", "sam%", "s_mple", "sam%\\", "..", "46 sample", "4 sample", "45 sample road"],
)
def test_query_does_not_find_45_west_sample_avenue(driver, other_driver, query):
    driver.share_address(street="45 West Sample Avenue")

    assert other_driver.search_entries(query) == []


def test_search_covers_building_info(driver, other_driver):
    entry = driver.share_address(unitInfo="Riverside Towers")

    assert get_values(other_driver.search_entries("riverside"), "id") == [entry["id"]]


def test_search_does_not_cover_codes(driver, other_driver):
    driver.share_address(gateCode="4821")

    assert other_driver.search_entries("4821") == []


def test_search_covers_the_labels_of_own_entries(driver):
    entry = driver.share_address(label="Café Olé")

    assert get_values(driver.search_entries("cafe"), "id") == [entry["id"]]


def test_own_label_ranks_above_a_newer_street_match(driver, other_driver):
    own_entry = driver.share_address(label="Oak House")
    other_entry = other_driver.share_address(street="2 Oak Road")

    assert get_values(driver.search_entries("oak"), "id") == [own_entry["id"], other_entry["id"]]


def test_entry_that_matches_by_label_and_street_appears_once(driver):
    driver.share_address(label="Sample House", street="45 Sample Avenue")

    assert len(driver.search_entries("sample")) == 1


@pytest.mark.parametrize("query", ["a", " a "])
def test_query_needs_two_characters(driver, query):
    assert get_error(driver.get("/entries", params={"q": query})) == (422, "validation_failed")


def test_search_returns_at_most_50_entries(driver):
    for _ in range(51):
        driver.share_address()

    assert len(driver.search_entries("sample", limit=100)) == 50


def test_whole_word_ranks_above_a_nearer_prefix(driver):
    driver.share_address(street="1 Oakland Road", lat=offset_latitude(1))
    driver.share_address(street="2 Oak Road", lat=offset_latitude(5))

    entries = driver.search_entries("oak", lat=LAT, lng=LNG)

    assert get_values(entries, "street") == ["2 Oak Road", "1 Oakland Road"]


@pytest.mark.parametrize(
    ("max_sorted_count", "max_scanned_count"),
    [
        pytest.param(100, 100, id="rare text"),
        pytest.param(2, 100, id="common text"),
        pytest.param(2, 2, id="text that is common elsewhere"),
    ],
)
class TestOrder:
    @pytest.fixture(autouse=True)
    def share_addresses(self, driver, monkeypatch, max_sorted_count, max_scanned_count):
        monkeypatch.setattr(search, "MAX_SORTED_MATCH_COUNT", max_sorted_count)
        monkeypatch.setattr(search, "MAX_SCANNED_ENTRY_COUNT", max_scanned_count)
        for miles in (30, 2, 400, 1):
            driver.share_address(street=f"{miles} Oak Road", lat=offset_latitude(miles))
        driver.share_address(street="1 Elm Road")

    def test_equal_matches_rank_nearest_first(self, driver):
        entries = driver.search_entries("oak", lat=LAT, lng=LNG, limit=2)

        assert get_values(entries, "street") == ["1 Oak Road", "2 Oak Road"]

    def test_equal_matches_rank_newest_first_without_a_position(self, driver):
        entries = driver.search_entries("oak", limit=2)

        assert get_values(entries, "street") == ["1 Oak Road", "400 Oak Road"]
