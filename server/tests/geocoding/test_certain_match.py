import pytest

from gatecue.geocoding.query_parser import parse_query
from gatecue.geocoding.service import find_certain_match
from tests.support.town import get_latitude, load_town


@pytest.fixture(autouse=True)
def town(session):
    load_town(session)


@pytest.mark.parametrize(
    ("text", "expected_feet_north"),
    [
        pytest.param("124 example street", 200, id="exact"),
        pytest.param("3 fig", 6000, id="street type omitted"),
        pytest.param("124 Example St 4B", 200, id="bare unit"),
        pytest.param("10 twin st exampleton", 9000, id="city singles it out"),
        pytest.param("10 twin st, MA 1001", 9000, id="ZIP code without its zero"),
        pytest.param("124 example st, Old Quarter, 01001", 200, id="district with the ZIP code"),
        pytest.param("124 exmaple st, exampleton", 200, id="typo with the city"),
        pytest.param("500 campus loop apt 9", 7600, id="unit singles it out"),
    ],
)
def test_is_certain(session, text, expected_feet_north):
    match = find_certain_match(session, parse_query(text))

    assert match.point.position.lat == pytest.approx(get_latitude(expected_feet_north))


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("126 example st", id="unknown number"),
        pytest.param("11-B quill rd", id="unknown letter"),
        pytest.param("example st", id="no number"),
        pytest.param("120 example", id="two street types"),
        pytest.param("45 sample ave", id="two directionals"),
        pytest.param("124 example st n", id="extra directional"),
        pytest.param("10 twin st", id="two cities"),
        pytest.param("12 twin st", id="the street is in two cities"),
        pytest.param("12 twin st exampleton", id="number only in another city"),
        pytest.param("500 campus loop", id="two buildings"),
        pytest.param("124 example st, elsewhere", id="unknown city"),
        pytest.param("124 example st 99999", id="another ZIP code"),
        pytest.param("124 example st, exampleton, TX", id="another state"),
        pytest.param("124 example ave, exampleton", id="another street type"),
        pytest.param("124 exmaple st", id="typo without a city"),
        pytest.param("13 quill rd, exampleton", id="number only on a similar street"),
        pytest.param("13 quilk rd, exampleton", id="typo of two streets"),
        pytest.param("1420 map", id="unfinished"),
    ],
)
def test_is_not_certain(session, text):
    assert find_certain_match(session, parse_query(text)) is None
