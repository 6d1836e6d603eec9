import pytest

from tests.imports.files import list_statuses, run_import
from tests.support.town import LNG, SAMPLEVILLE_FT, get_latitude, load_town

FIG_LANE = {"street": "3 Fig Ln", "lat": get_latitude(6000), "lng": LNG, "gateCode": "4821"}


@pytest.fixture(autouse=True)
def town(session):
    load_town(session)


def test_certain_match_is_ready_at_its_building(driver):
    [row] = run_import(driver, b"address\n3 FIG LANE\n")["rows"]

    assert (row["matchStatus"], row["lat"]) == ("ready", pytest.approx(get_latitude(6000)))


def test_uncertain_match_needs_a_pin_and_has_no_coordinates(driver):
    [row] = run_import(driver, b"address\n5 Fig Ln\n")["rows"]

    assert (row["matchStatus"], row["lat"], row["lng"]) == ("needs_pin", None, None)


def test_coordinates_in_the_file_win_over_the_geocoder(driver):
    [row] = run_import(driver, b"address,lat,lng\n3 Fig Ln,10.5,20.5\n")["rows"]

    assert (row["lat"], row["lng"]) == (10.5, 20.5)


def test_unit_column_selects_the_building(driver):
    [row] = run_import(driver, b"address,unit\n500 Campus Loop,#9\n")["rows"]

    assert row["lat"] == pytest.approx(get_latitude(7600))


@pytest.mark.parametrize(
    "line", ["3 Fig Ln,,4821", "3 FIG LANE,,4821", '"3 fig, exampleton ma",,4821']
)
def test_same_street_unit_and_code_is_already_saved(driver, line):
    driver.save_address(**FIG_LANE)

    assert list_statuses(run_import(driver, f"address,unit,code\n{line}\n")) == ["already_saved"]


def test_unit_counts_the_same_in_the_street_and_in_its_column(driver):
    driver.save_address(**FIG_LANE, unitInfo="Apt 4-B")

    assert list_statuses(run_import(driver, "address,code\n3 Fig Ln #4b,4821")) == ["already_saved"]


@pytest.mark.parametrize(
    "line",
    [
        pytest.param("3 Fig Ln,,#4821,", id="code"),
        pytest.param("3 Fig Ln,2,4821,", id="unit"),
        pytest.param("3 Fig Ln 2,,4821,", id="bare unit"),
        pytest.param("3 Fig Ln,,4821,99", id="extra code"),
    ],
)
def test_any_difference_is_not_already_saved(driver, line):
    driver.save_address(**FIG_LANE)

    assert list_statuses(run_import(driver, f"address,unit,code,extra code\n{line}\n")) == ["ready"]


def test_same_street_in_another_town_is_not_already_saved(driver):
    driver.save_address(street="10 Twin St", lat=get_latitude(SAMPLEVILLE_FT), lng=LNG, gateCode="")

    assert list_statuses(run_import(driver, "address,city\n10 Twin St,Exampleton\n")) == ["ready"]


def test_another_drivers_address_is_not_already_saved(driver, other_driver):
    other_driver.save_address(**FIG_LANE)

    assert list_statuses(run_import(driver, "address,code\n3 Fig Ln,4821\n")) == ["ready"]


def test_repeat_of_an_earlier_row_is_already_saved(driver):
    job = run_import(driver, "address,code\n3 Fig Ln,4821\n3 fig lane,4821\n")

    assert list_statuses(job) == ["ready", "already_saved"]


def test_second_import_of_a_file_adds_nothing(driver):
    content = "address,code,lat,lng\n3 fig lane #2,1,,\n8 Unmapped Way,2,,\n,3,42.5,-71.5\n"
    for row in run_import(driver, content)["rows"]:
        position = {"lat": row["lat"] or 42.1, "lng": row["lng"] or -71.1}
        driver.save_address(**row | position)

    assert list_statuses(run_import(driver, content)) == ["already_saved"] * 3
