import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from gatecue.geocoding.normalizer import normalize_street


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("45 W. Sample Ave", "45 west sample avenue"),
        ("45 WEST SAMPLE AV", "45 west sample avenue"),
        ("Example Pk", "example park"),
        ("Mt Example Blvd N.W.", "mount example boulevard northwest"),
        ("North East Example Rd", "northeast example road"),
    ],
)
def test_expands_abbreviations(text, expected):
    assert normalize_street(text) == expected


def test_removes_accents():
    assert normalize_street("Calle Peña Ávila") == "calle pena avila"


@pytest.mark.parametrize("text", ["O'Example", "O\u2019Example", "OExample"])
def test_ignores_apostrophes(text):
    assert normalize_street(text) == "oexample"


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Fifth", "5th"), ("Twelfth", "12th"), ("Twenty-First", "21st"), ("forty second", "42nd")],
)
def test_writes_ordinals_as_digits(text, expected):
    assert normalize_street(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("St Anne St", "saint anne street"),
        ("12 N St. Anne Rd", "12 north saint anne road"),
        ("12 E St NW", "12 east street northwest"),
        ("12 Example St Apt 4", "12 example street apt 4"),
    ],
)
def test_reads_st_as_saint_only_in_front_of_a_name(text, expected):
    assert normalize_street(text) == expected


def test_keeps_spanish_words_that_usps_lists_as_abbreviations():
    assert normalize_street("Via La Muestra") == "via la muestra"


@settings(derandomize=True, max_examples=200, deadline=None, database=None)
@given(st.text(max_size=40))
def test_output_has_only_lowercase_ascii_words(text):
    assert set(normalize_street(text)) <= set("abcdefghijklmnopqrstuvwxyz0123456789 ")
