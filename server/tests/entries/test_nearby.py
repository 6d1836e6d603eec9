import pytest
from sqlalchemy import text

from tests.support.drivers import LAT, LNG, get_error, get_values, offset_latitude


def share_at_distances(driver, *distances_mi):
    for miles in distances_mi:
        driver.share_address(street=f"{miles} mi", lat=offset_latitude(miles))


def test_nearby_lists_the_entry_at_1_mile_and_not_at_3(driver, other_driver):
    share_at_distances(driver, 1, 3)

    assert get_values(other_driver.list_nearby_entries(), "street") == ["1 mi"]


def test_nearby_ends_at_2_miles(driver):
    share_at_distances(driver, 1.999, 2.001)

    assert get_values(driver.list_nearby_entries(), "street") == ["1.999 mi"]


def test_nearby_lists_nearest_first(driver):
    share_at_distances(driver, 1.5, 0.1, -0.7)

    assert get_values(driver.list_nearby_entries(), "street") == ["0.1 mi", "-0.7 mi", "1.5 mi"]


def test_nearby_accepts_a_wider_radius(driver):
    share_at_distances(driver, 9, 11)

    assert get_values(driver.list_nearby_entries(radiusMi=10), "street") == ["9 mi"]


def test_nearby_keeps_the_nearest_50(driver):
    share_at_distances(driver, 1.5, *[1] * 50)

    assert get_values(driver.list_nearby_entries(), "street") == ["1 mi"] * 50


def test_nearby_crosses_the_antimeridian(driver):
    driver.share_address(lng=-179.999)

    assert len(driver.list_nearby_entries(lng=179.999)) == 1


@pytest.mark.parametrize(
    ("lat", "entry_lng", "query_lng"),
    [(0, 0, 1e-13), (-16.8, 180, -180), (90, 0, 45), (-90, 0, 45)],
)
def test_nearby_lists_an_entry_at_almost_the_same_point(session, driver, lat, entry_lng, query_lng):
    driver.share_address(lat=lat, lng=entry_lng)
    session.execute(text("SET LOCAL enable_sort = off"))  # Selects the plan of a large table.

    assert len(driver.list_nearby_entries(lat=lat, lng=query_lng)) == 1


@pytest.mark.parametrize(
    "changes",
    [{"radiusMi": 10.1}, {"radiusMi": 0}, {"radiusMi": "nan"}, {"lat": 91}, {"lng": "inf"}],
)
def test_nearby_rejects_an_out_of_range_parameter(driver, changes):
    response = driver.get("/entries/nearby", params={"lat": LAT, "lng": LNG, **changes})

    assert get_error(response) == (422, "validation_failed")
