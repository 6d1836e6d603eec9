"""Splits a typed address into its house number, unit and remaining words.

Where the street ends and the city begins is left to the matcher, which knows the real names.
"""

import re
from dataclasses import dataclass

from gatecue.geocoding.differences import Difference, Differences
from gatecue.geocoding.normalizer import Words, fold_text, split_words

MAX_WORD_COUNT = 16

# "Apt 4", "Suite 4" and "#4" are one unit, but building 4 and floor 4 are others.
_KEYS_BY_DESIGNATOR = {
    **dict.fromkeys(("apartment", "apt", "apto", "dept", "depto", "unit", "suite", "ste"), ""),
    **dict.fromkeys(("room", "rm", "lot", "trailer", "trlr", "space", "spc", "no"), ""),
    **dict.fromkeys(("building", "bldg"), "building"),
    **dict.fromkeys(("floor", "fl"), "floor"),
}
_DESIGNATOR = "|".join(_KEYS_BY_DESIGNATOR)
# "4", "4-b", "ph2", "1-12" or "c". Five digits are a ZIP code: "Miami FL 33101" has no floor.
_UNIT_IDENTIFIER = r"(?:[a-z]{0,2}-?\d{1,4}(?:-?[a-z]\d{0,3}|-\d{1,4})?|[a-z])\b"
_UNIT = re.compile(
    rf"""
      \b(?:{_DESIGNATOR}) (?:\.?\s*\#\s* | \.\s* | \s+ | (?=\d)) {_UNIT_IDENTIFIER}  # apt. 4-b
    | \#\s* (?:{_UNIT_IDENTIFIER} | [a-z0-9-]+)                                     # #4
    | \b\d{{1,3}}(?:st|nd|rd|th) \s+ (?:floor | fl(?!\W*\d{{5}})) \b                # 2nd floor
    """,
    re.VERBOSE,
)
_HOUSE_NUMBER = re.compile(
    r"""
    (?:^|,) \W*                          # at the start, or after a name: "oak house, 120 ..."
    (?P<number>
        [a-z]?\d{1,7}                    # 120, or n120 on a grid
        (?!\d | (?:st|nd|rd|th)\b)       # not an ordinal, which is a street name
        (?: [\s-]+ \d/\d [a-z]?\b        # 11 1/2
          | \s*-\s* \d{1,7} [a-z]?\b     # 14-16
          | -?[a-z] \d{0,5}\b            # 11-a
        )?
    )
    (?=[^,]*[a-z] | \s*,\s*[a-z])        # a street name follows
    """,
    re.VERBOSE,
)
# In "#120 Example St" and "No. 120 Example St", the sign marks the house number and not a unit.
_LEADING_NUMBER_SIGN = re.compile(r"^\W*(?:no\b\W*)?(?=\d+\s+[a-z]{2})")
_THOUSANDS_SEPARATOR = re.compile(r"^(\s*\d{1,2}),(?=\d{3}\b)")
_ZIP_EXTENSION = re.compile(r"\b(\d{5})-\d{4}\b")
_NUMBER_WORDS = ("one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten")
_NUMBERS_BY_WORD = {word: str(number) for number, word in enumerate(_NUMBER_WORDS, start=1)}


@dataclass(frozen=True)
class Interpretation:
    """One way to divide the text between the house number and the words after it."""

    number_key: str | None
    words: Words
    differences: Differences = ()


@dataclass(frozen=True)
class AddressQuery:
    # The digits of the house number, by which points are indexed: 11 for "11-A".
    base_number: int | None
    units: tuple[str, ...]
    # "11 E Main St" has two: 11 on "E Main St", and 11-E on "Main St".
    interpretations: tuple[Interpretation, ...]


def parse_query(text: str) -> AddressQuery:
    """Parse `text`. There is no interpretation if `text` has no word that could name a street."""
    folded_text = _LEADING_NUMBER_SIGN.sub("", fold_text(text))
    folded_text = _THOUSANDS_SEPARATOR.sub(r"\1", folded_text)
    folded_text = _ZIP_EXTENSION.sub(r"\1", folded_text)
    units = tuple(normalize_unit(unit) for unit in _UNIT.findall(folded_text))
    folded_text = _UNIT.sub(" ", folded_text)

    number_match = _HOUSE_NUMBER.search(folded_text)
    number_key = normalize_house_number(number_match["number"]) if number_match else None
    street_text = folded_text[number_match.end() :] if number_match else folded_text
    words = tuple(split_words(street_text)[:MAX_WORD_COUNT])
    if not words:
        return AddressQuery(base_number=None, units=units, interpretations=())

    interpretations = [Interpretation(number_key, words)]
    if len(words) > 1 and (joined_key := _join_word_to_number(number_key, words[0])):
        number_key = joined_key
        interpretations.append(Interpretation(number_key, words[1:], (Difference.DETACHED_NUMBER,)))
    base_number = get_base_number(number_key) if number_key else None
    return AddressQuery(base_number, units, tuple(interpretations))


def _join_word_to_number(number_key: str | None, word: str) -> str | None:
    """Return the number key that results if `word` belongs to the house number, or None."""
    if number_key is None:
        return _NUMBERS_BY_WORD.get(word)
    return number_key + word if len(word) == 1 and word.isalpha() else None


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
    tokens = re.findall(r"[a-z]+|[0-9]+", fold_text(unit))
    return "".join(_KEYS_BY_DESIGNATOR.get(token, token) for token in tokens)
