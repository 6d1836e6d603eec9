"""Splits a typed address into its house number, unit and remaining words.

Where the street ends and the city begins is left to the matcher, which knows the real names.
"""

import re
from dataclasses import dataclass

from gatecue.geocoding.normalizer import fold_text, split_words

MAX_WORD_COUNT = 16

_UNIT_DESIGNATOR = (
    r"(?:apartment|apto?|depto?|unit|suite|ste|building|bldg|floor|fl|room|rm|lot|trailer|trlr"
    r"|space|spc|no)"
)
# Five digits are a ZIP code: in "Miami FL 33101", "fl" is not a floor.
_UNIT_IDENTIFIER = r"(?:[a-z]{0,2}-?\d{1,4}(?:-?[a-z]\d{0,3}|-\d{1,4})?|[a-z])\b"
_UNIT = re.compile(
    rf"(?:\b{_UNIT_DESIGNATOR}(?:\.?\s*#\s*|\.\s*|\s+|(?=\d))|#\s*){_UNIT_IDENTIFIER}"
    r"|#\s*[a-z0-9-]+"
    r"|\b\d{1,3}(?:st|nd|rd|th)\s+(?:floor|fl(?!\W*(?:\d{5}|$)))\b"
)
# A house number starts the text, or follows a comma as in "Oak Apartments, 120 Example St".
_HOUSE_NUMBER = re.compile(
    r"(?:^|,)\W*"
    r"(?P<number>[a-z]?\d{1,7}(?!\d|(?:st|nd|rd|th)\b)"
    r"(?:[\s-]+\d/\d[a-z]?\b|\s*-\s*\d{1,7}[a-z]?\b|-?[a-z]\d{0,5}\b)?)"
    r"(?=[^,]*[a-z]|\s*,\s*[a-z])"
)
_LEADING_MARKER = re.compile(r"^\W*(?:no\b\W*)?(?=\d+\s+[a-z]{2})")
_ZIP_EXTENSION = re.compile(r"\b(\d{5})-\d{4}\b")
_NUMBERS_BY_WORD = {"one": "1", "two": "2", "three": "3", "four": "4", "five": "5", "ten": "10"}


@dataclass(frozen=True)
class Reading:
    """One way to divide the text between the house number and the words after it."""

    number_key: str | None
    words: tuple[str, ...]


@dataclass(frozen=True)
class AddressQuery:
    """A parsed query. "11 E Main St" has two readings: 11 on "E Main St" and 11-E on "Main St"."""

    base_number: int | None
    units: tuple[str, ...]
    readings: tuple[Reading, ...]


def parse_query(text: str) -> AddressQuery:
    """Parse `text`. The query has no readings if `text` has no word that could name a street."""
    folded_text = _ZIP_EXTENSION.sub(r"\1", _LEADING_MARKER.sub("", fold_text(text)))
    units = tuple(normalize_unit(unit) for unit in _UNIT.findall(folded_text))
    folded_text = _UNIT.sub(" ", folded_text)

    number_match = _HOUSE_NUMBER.search(folded_text)
    number_key = normalize_house_number(number_match["number"]) if number_match else None
    street_text = folded_text[number_match.end() :] if number_match else folded_text
    words = tuple(split_words(street_text)[:MAX_WORD_COUNT])
    if not words:
        return AddressQuery(base_number=None, units=units, readings=())

    readings = [Reading(number_key, words)]
    first_word, other_words = words[0], words[1:]
    if other_words and number_key is None and first_word in _NUMBERS_BY_WORD:
        number_key = _NUMBERS_BY_WORD[first_word]
        readings.append(Reading(number_key, other_words))
    elif other_words and number_key and len(first_word) == 1 and first_word.isalpha():
        readings.append(Reading(number_key + first_word, other_words))
    base_number = get_base_number(number_key) if number_key else None
    return AddressQuery(base_number, units, tuple(readings))


def normalize_house_number(number: str) -> str:
    """Return the comparison key of `number`: "11-A" is "11a" and "11 ½" is "11-1/2"."""
    hyphenated_number = re.sub(r"[\s-]+", "-", fold_text(number).strip())
    return re.sub(r"-(?=[a-z])", "", hyphenated_number).lstrip("0") or "0"


def get_base_number(number: str) -> int | None:
    """Return the first run of up to seven digits in `number`, or None if it has no digit."""
    match = re.search(r"[0-9]{1,7}", number)
    return int(match[0]) if match else None


def normalize_unit(unit: str) -> str:
    """Return the comparison key of `unit`: "Apt. 4-B" and "#4B" are both "4b"."""
    return re.sub(rf"^\W*{_UNIT_DESIGNATOR}(?![a-z])|[^a-z0-9]", "", fold_text(unit))
