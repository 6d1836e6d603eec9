"""Compares the words that follow a street name with the street's city, state and ZIP code."""

from collections.abc import Sequence
from enum import Enum, auto
from functools import lru_cache
from typing import NamedTuple

from rapidfuzz.distance import OSA

from gatecue.geocoding.differences import Difference, Differences
from gatecue.geocoding.normalizer import Words, expand_word, normalize_street
from gatecue.geocoding.records import Street
from gatecue.geocoding.vocabulary import DIRECTIONALS, STATE_CODES_BY_NAME, STREET_TYPES

_COUNTRY_NAMES = ("united states of america", "united states", "usa", "us")
_STREET_WORDS = STREET_TYPES | DIRECTIONALS
_UNIT_WORDS = {"rear", "front", "basement", "bsmt", "upper", "lower", "apt", "unit", "suite"}


class CityMatch(Enum):
    EXACT = auto()
    INEXACT = auto()
    ABSENT = auto()


class LocalityMatch(NamedTuple):
    differences: Differences
    has_same_city: bool
    has_same_zip: bool
    unmatched_words: Words

    @property
    def is_confirmed(self) -> bool:
        return self.has_same_city or self.has_same_zip


def match_locality(street: Street, typed_words: Words) -> LocalityMatch:
    """Match `typed_words`, read from the end as "[unit] [city] [state] [ZIP code] [country]"."""
    differences: list[Difference] = []
    words = _remove_ending(typed_words, _COUNTRY_NAMES)

    zip_code = None
    if words and _is_zip_code(words[-1], street.postcode):
        words, zip_code = words[:-1], words[-1].zfill(5)
        if zip_code != street.postcode:
            differences.append(_classify_other_zip(zip_code, street.postcode))

    words, city_match = _remove_city_and_state(words, street.normalized_city, street.region)
    if city_match is CityMatch.INEXACT:
        differences.append(Difference.INEXACT_CITY)
    if words:
        differences.append(_classify_unmatched_words(words))

    return LocalityMatch(
        tuple(differences),
        has_same_city=city_match is CityMatch.EXACT,
        has_same_zip=zip_code == street.postcode,
        unmatched_words=words,
    )


def _is_zip_code(word: str, postcode: str) -> bool:
    # Spreadsheets drop the leading zeros of a ZIP code.
    return word.isdigit() and (len(word) == 5 or _is_same_zip_area(word.zfill(5), postcode))


def _is_same_zip_area(zip_code: str, postcode: str) -> bool:
    return len(zip_code) == len(postcode) and zip_code[:3] == postcode[:3]


def _classify_other_zip(zip_code: str, postcode: str) -> Difference:
    if not postcode:
        return Difference.UNVERIFIED_ZIP
    if _is_same_zip_area(zip_code, postcode):
        return Difference.NEIGHBOURING_ZIP
    return Difference.WRONG_ZIP


def _classify_unmatched_words(words: Words) -> Difference:
    if any(expand_word(word) in _STREET_WORDS for word in words):
        return Difference.EXTRA_STREET_WORDS
    if all(_is_unit_word(word) for word in words):
        return Difference.BARE_UNIT
    return Difference.UNKNOWN_WORDS


def _is_unit_word(word: str) -> bool:
    is_identifier = len(word) == 1 or (len(word) <= 4 and not word.isalpha())
    return is_identifier or word in _UNIT_WORDS


# A query's streets lie in few cities, so the same words are matched many times.
@lru_cache(maxsize=1000)
def _remove_city_and_state(words: Words, city: str, region: str) -> tuple[Words, CityMatch]:
    """Return the words before the city and state, either of which may be absent."""
    words_before_state = _remove_ending(words, _list_state_names(region))
    remaining_words, city_match = _remove_city(words_before_state, city)
    # With no city before it, what looks like a state may be the city ("New York"). If the source
    # has no state to compare with, it may also be a street type ("Ct").
    if city_match is CityMatch.ABSENT and (not region or city in _list_state_names(region)):
        return _remove_city(words, city)
    return remaining_words, city_match


@lru_cache(maxsize=100)
def _list_state_names(region: str) -> tuple[str, ...]:
    """Return the names and code of `region`, or those of every state if it is empty."""
    if not region:
        # Longest first, so that "west virginia" is not read as "virginia".
        return (*sorted(STATE_CODES_BY_NAME, key=len, reverse=True), *STATE_CODES_BY_NAME.values())
    region_code = STATE_CODES_BY_NAME.get(region.lower(), region.lower())
    names = [name for name, code in STATE_CODES_BY_NAME.items() if code == region_code]
    return (*names, region_code)


def _remove_ending(words: Words, endings: Sequence[str]) -> Words:
    """Return `words` without the first of `endings` that they end with."""
    for ending in endings:
        ending_words = tuple(ending.split())
        if words[-len(ending_words) :] == ending_words:
            return words[: -len(ending_words)]
    return words


def _remove_city(words: Words, city: str) -> tuple[Words, CityMatch]:
    # One word more than the city has allows for a stray space.
    max_word_count = min(len(words), len(city.split()) + 1)
    for word_count in range(max_word_count, 0, -1):
        typed_city = " ".join(words[-word_count:])
        if normalize_street(typed_city) == city:
            return words[:-word_count], CityMatch.EXACT
        # A single letter is more likely a unit or a directional.
        is_unfinished = len(typed_city) > 1 and city.startswith(typed_city)
        has_typo = len(city) > 3 and OSA.distance(city, typed_city, score_cutoff=1) == 1
        if is_unfinished or has_typo:
            return words[:-word_count], CityMatch.INEXACT
    return words, CityMatch.ABSENT
