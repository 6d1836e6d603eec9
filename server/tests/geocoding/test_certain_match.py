import pytest

from gatecue.geocoding.certain_match import find_certain_match
from gatecue.geocoding.query_parser import parse_query
from tests.support.town import EXAMPLETON, get_latitude, load_town


@pytest.fixture(autouse=True)
def town(session):
    load_town(session)


def find_match(session, text):
    return find_certain_match(session, parse_query(text))


@pytest.mark.parametrize(
    ("text", "expected_feet_north"),
    [
        pytest.param("124 example street", 200, id="exact"),
        pytest.param("3 fig", 6000, id="street type omitted"),
        pytest.param("124 Example St 4B", 200, id="bare unit"),
        pytest.param("124 Example St 2nd Fl", 200, id="floor"),
        pytest.param("1,420 Mapleglow Dr", 5500, id="thousands separator"),
        pytest.param("124 example st, exampelton 01001", 200, id="city typo with the ZIP code"),
        pytest.param("10 twin st exampleton", 9000, id="city singles it out"),
        pytest.param("10 twin st, MA 1001", 9000, id="ZIP code without its zero"),
        pytest.param("124 example st, Old Quarter, 01001", 200, id="district with the ZIP code"),
        pytest.param("124 exmaple st, exampleton", 200, id="typo with the city"),
        pytest.param("500 campus loop apt 9", 7600, id="unit singles it out"),
    ],
)
def test_is_certain(session, text, expected_feet_north):
    match = find_match(session, text)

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
        pytest.param("124 example st, examplet", id="start of the city"),
        pytest.param("124 example st, exampleson", id="similar city"),
        pytest.param("124 example business school 01001", id="start of another name"),
        pytest.param("45 sample ave w", id="directional at the other end"),
        pytest.param("500 campus loop bldg 9", id="building with an apartment's number"),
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
    assert find_match(session, text) is None


@pytest.mark.parametrize(("text", "other_name"), [("3 fig ln", "Fig Ln N"), ("3 fig", "E Fig Ct")])
def test_is_not_certain_if_a_directional_may_be_omitted(session, text, other_name):
    load_town(session, [("3", other_name, "", 20_000, *EXAMPLETON)])

    assert find_match(session, text) is None


def test_zip_code_rules_out_an_omitted_directional(session):
    load_town(session, [("3", "Fig Ln N", "", 20_000, "Exampleton", "MA", "01002")])

    assert find_match(session, "3 fig ln 01001").point.street.name == "Fig Ln"


def test_name_without_its_last_word_is_not_certain(session):
    load_town(session, [("8", "County Road 12", "", 20_000, *EXAMPLETON)])

    assert find_match(session, "8 county road") is None


def test_name_of_another_street_in_the_city_is_not_a_typo(session):
    load_town(session, [("3", "Fir Ln", "", 20_000, "Exampleton", "MA", "01901")])

    assert find_match(session, "3 fig ln, exampleton 01901") is None


def test_typed_state_is_accepted_when_the_source_has_none(session):
    load_town(session, [("8", "Yew Ln", "", 20_000, "Exampleton", "", "")])

    assert find_match(session, "8 yew ln, exampleton, ma").point.street.name == "Yew Ln"


def test_street_type_is_not_read_as_a_state_that_the_source_lacks(session):
    load_town(session, [("8", "Yew Ln", "", 20_000, "Exampleton", "", "")])

    assert find_match(session, "8 yew ct") is None
