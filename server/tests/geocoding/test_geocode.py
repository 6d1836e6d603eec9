import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from gatecue.geocoding.repository import MAX_STREET_COUNT
from tests.support.town import EXAMPLETON, LAT, LNG, SAMPLEVILLE_FT, get_latitude, load_town


@pytest.fixture
def geocode(session, driver):
    load_town(session)

    def request_candidates(text, feet_north=None):
        position = {} if feet_north is None else {"lat": get_latitude(feet_north), "lng": LNG}
        return driver.get("/geocode", params={"q": text, **position}).raise_for_status().json()

    return request_candidates


def list_streets(candidates):
    return [candidate["street"] for candidate in candidates]


def test_candidate_has_label_street_and_position(geocode):
    assert geocode("124 Example St") == [
        {
            "label": "124 Example St, Exampleton, MA 01001",
            "street": "124 Example St",
            "lat": pytest.approx(get_latitude(200)),
            "lng": LNG,
        }
    ]


@pytest.mark.parametrize(
    ("text", "expected_street"),
    [
        pytest.param("120 EXAMPLE STREET", "120 Example St", id="full street type"),
        pytest.param("45 w. sample ave.", "45 West Sample Avenue", id="abbreviations"),
        pytest.param("45 east sample avenue", "45 E Sample Ave", id="full directional"),
        pytest.param("7 saint odile road", "7 St Odile Rd", id="saint"),
        pytest.param("7 st. odile", "7 St Odile Rd", id="st as saint"),
        pytest.param("9 5th st", "9 Fifth St", id="ordinal in digits"),
        pytest.param("9 forty-second street", "9 42nd St", id="ordinal in words"),
        pytest.param("9 42 st", "9 42nd St", id="ordinal without ending"),
        pytest.param("2 penn ave", "2 Pennsylvania Ave", id="state abbreviation"),
        pytest.param("60 pena way", "60 Peña Way", id="accent"),
        pytest.param("1420 map", "1420 Mapleglow Dr", id="unfinished name"),
        pytest.param("120 example cou", "120 Example Ct", id="unfinished street type"),
        pytest.param("1420 maple glow dr", "1420 Mapleglow Dr", id="extra space"),
        pytest.param("3 figln", "3 Fig Ln", id="missing space"),
        pytest.param("120 exmaple st", "120 Example St", id="transposed letters"),
        pytest.param("120 xample st", "120 Example St", id="missing first letter"),
        pytest.param("3 fgi ln", "3 Fig Ln", id="typo in a short name"),
        pytest.param("45 wset sample ave", "45 West Sample Avenue", id="typo in a directional"),
        pytest.param("120 example cuort", "120 Example Ct", id="typo in a street type"),
        pytest.param("3 fig st", "3 Fig Ln", id="wrong street type"),
        pytest.param("120 Example St #4", "120 Example St", id="unit"),
        pytest.param("120 Example St, Apt. 4-B", "120 Example St", id="apartment"),
        pytest.param("Unit 4, 120 Example St", "120 Example St", id="unit first"),
        pytest.param("Oak House, 120 Example St", "120 Example St", id="building name first"),
        pytest.param("11 quill rd", "11 Quill Rd", id="plain number"),
        pytest.param("11-A quill rd", "11-A Quill Rd", id="hyphenated letter"),
        pytest.param("11a quill rd", "11-A Quill Rd", id="attached letter"),
        pytest.param("11 a quill rd", "11-A Quill Rd", id="separate letter"),
        pytest.param("11½ quill rd", "11 1/2 Quill Rd", id="fraction"),
        pytest.param("14-16 quill rd", "14-16 Quill Rd", id="range"),
        pytest.param("two pennsylvania ave", "2 Pennsylvania Ave", id="number as a word"),
    ],
)
def test_ranks_the_intended_address_first(geocode, text, expected_street):
    assert geocode(text)[0]["street"] == expected_street


@pytest.mark.parametrize(
    ("text", "expected_street"),
    [("45 sample ave w", "45 West Sample Avenue"), ("3 n fig ln", "3 Fig Ln N")],
)
def test_directional_at_the_other_end_outranks_position(session, geocode, text, expected_street):
    load_town(session, [("3", "Fig Ln N", "", 20_000, *EXAMPLETON)])

    assert geocode(text, feet_north=3500)[0]["street"] == expected_street


@pytest.mark.parametrize(
    "locality",
    [
        ", Sampleville, NH 03001-1234, USA",
        " sampleville nh 03001",
        " sampleville",
        " samplev",
        " sampelville",
        " new hampshire",
        " 03001",
    ],
)
def test_typed_locality_outranks_position(geocode, locality):
    assert "Sampleville" in geocode(f"10 twin st{locality}", feet_north=0)[0]["label"]


def test_typed_city_outranks_position_when_the_source_has_no_state(session, geocode):
    rows = [("8", "Yew Ln", "", 0, "Ashby", "", ""), ("8", "Yew Ln", "", 9000, "Burgh", "", "")]
    load_town(session, rows)

    assert geocode("8 yew ln, burgh, ma", feet_north=0)[0]["label"] == "8 Yew Ln, Burgh"


@pytest.mark.parametrize(
    ("feet_north", "expected_city"), [(0, "Exampleton"), (SAMPLEVILLE_FT, "Sampleville")]
)
def test_position_breaks_ties(geocode, feet_north, expected_city):
    assert expected_city in geocode("10 twin st", feet_north)[0]["label"]


@pytest.mark.parametrize(
    ("text", "feet_north"),
    [("1 main st", 7_000_000), ("1 main st town70", 0), ("1 main st 20070", 0), ("71 main st", 0)],
)
def test_finds_a_street_whose_name_exceeds_the_street_limit(session, geocode, text, feet_north):
    rows = [
        (number, "Main St", "", index * 100_000, f"Town{index}", "MA", f"200{index:02}")
        for index in range(MAX_STREET_COUNT + 20)
        for number in (1, index + 1)
    ]
    load_town(session, rows)

    assert "Town70" in geocode(text, feet_north)[0]["label"]


def test_units_within_100_ft_give_one_candidate(geocode):
    assert list_streets(geocode("120 example st")) == ["120 Example St"]


def test_buildings_that_share_a_number_are_separate_candidates(geocode):
    assert list_streets(geocode("500 campus loop")) == ["500 Campus Loop", "500 Campus Loop"]


def test_unit_selects_its_building(geocode):
    candidates = geocode("500 campus loop #9", feet_north=7000)

    assert [candidate["lat"] for candidate in candidates] == [pytest.approx(get_latitude(7600))]


def test_unknown_number_offers_the_nearest_real_ones(geocode):
    candidates = geocode("126 example st")

    assert list_streets(candidates) == ["124 Example St", "130 Example St", "120 Example St"]


def test_street_typed_exactly_outranks_a_similar_one_with_the_number(geocode):
    streets = list_streets(geocode("13 quill rd"))

    assert (streets[0], streets[-1]) == ("14-16 Quill Rd", "13 Quilt Rd")


def test_unfinished_word_outranks_a_typo(session, geocode):
    load_town(session, [("27", name, "", 0, *EXAMPLETON) for name in ("Zare St", "Zarren St")])

    assert geocode("27 zarre")[0]["street"] == "27 Zarren St"


def test_offers_local_numbers_when_the_typed_one_is_far_away(geocode):
    assert list_streets(geocode("12 twin st", feet_north=0)) == ["12 Twin St", "10 Twin St"]


def test_street_without_a_number_offers_its_first_addresses(geocode):
    assert list_streets(geocode("mapleglow")) == ["1420 Mapleglow Dr"]


def test_another_ordinal_is_not_a_typo(geocode):
    assert geocode("9 43rd st") == []


@pytest.mark.parametrize("text", ["", "120", "%_", "asdf qwer", "120 xyzzy st", "fog of war", "\0"])
def test_nonsense_returns_nothing(geocode, text):
    assert geocode(text) == []


@settings(
    derandomize=True,
    max_examples=60,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(number=st.integers(0, 10**12), rest=st.text(max_size=60))
def test_any_text_gives_at_most_five_candidates(geocode, number, rest):
    assert len(geocode(f"{number} example {rest}")) <= 5


def test_returns_nothing_without_address_data(driver):
    assert driver.get("/geocode", params={"q": "120 example st"}).json() == []


def test_reverse_lists_buildings_within_300_ft_nearest_first(session, driver):
    load_town(session)

    response = driver.get("/geocode/reverse", params={"lat": get_latitude(340), "lng": LNG})

    assert list_streets(response.json()) == ["130 Example St", "124 Example St", "120 Example St"]


def test_reverse_returns_nothing_beyond_300_ft(session, driver):
    load_town(session)

    response = driver.get("/geocode/reverse", params={"lat": get_latitude(-310), "lng": LNG})

    assert response.json() == []


def test_reverse_rejects_an_impossible_latitude(driver):
    assert driver.get("/geocode/reverse", params={"lat": 91, "lng": LNG}).status_code == 422


@pytest.mark.parametrize("path", ["/geocode", "/geocode/reverse"])
def test_requires_a_session(client, path):
    assert client.get(path, params={"q": "x", "lat": LAT, "lng": LNG}).status_code == 401
