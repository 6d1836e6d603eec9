"""Scores the words that follow the street against a city, state and ZIP code."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

from rapidfuzz.distance import OSA

from gatecue.geocoding.normalizer import expand_word, normalize_street
from gatecue.geocoding.records import Street
from gatecue.geocoding.vocabulary import DIRECTIONALS, STATE_CODES_BY_NAME, STREET_TYPES

INEXACT_CITY_COST = 3
BARE_UNIT_COST = 1
UNVERIFIED_ZIP_COST = 1
# People often take the ZIP code of a neighbouring area, which shares its first three digits.
NEIGHBOURING_ZIP_COST = 3
WRONG_ZIP_COST = 10
UNKNOWN_WORDS_COST = 13

_COUNTRY_NAMES = ("united states of america", "united states", "usa", "us")
_STREET_WORDS = STREET_TYPES | DIRECTIONALS
_UNIT_WORDS = {"rear", "front", "basement", "bsmt", "upper", "lower", "apt", "unit", "suite"}

Words = tuple[str, ...]


@dataclass(frozen=True)
class LocalityMatch:
    cost: int
    # The text names this city or ZIP code.
    is_confirmed: bool
    # The text has words or a ZIP code that may name another locality.
    is_contradicted: bool
    unmatched_words: Words


def match_locality(street: Street, typed_words: Words) -> LocalityMatch:
    """Match `typed_words`, read from the end as "[unit] [city] [state] [ZIP code] [country]"."""
    words = _remove_ending(typed_words, _COUNTRY_NAMES)
    zip_code = None
    if words and _is_zip_code(words[-1], street):
        words, zip_code = words[:-1], words[-1].zfill(5)
    words, city_cost = _remove_city_and_state(words, street.normalized_city, street.region)

    has_unknown_words = not all(_is_unit_word(word) for word in words)
    cost = city_cost or 0
    if words:
        cost += UNKNOWN_WORDS_COST if has_unknown_words else BARE_UNIT_COST
    if zip_code is not None:
        cost += _get_zip_cost(zip_code, street.postcode)

    has_same_zip = zip_code == street.postcode
    is_confirmed = has_same_zip or city_cost == 0
    if zip_code is None or has_same_zip:
        has_other_zip = False
    else:
        has_other_zip = street.postcode != "" or not is_confirmed
    # A street type or directional that is left over belongs to the name of another street.
    has_street_words = any(expand_word(word) in _STREET_WORDS for word in words)
    is_contradicted = has_other_zip or has_street_words or (has_unknown_words and not has_same_zip)
    return LocalityMatch(cost, is_confirmed, is_contradicted, words)


def _get_zip_cost(zip_code: str, postcode: str) -> int:
    if zip_code == postcode:
        return 0
    if not postcode:
        return UNVERIFIED_ZIP_COST
    return NEIGHBOURING_ZIP_COST if zip_code[:3] == postcode[:3] else WRONG_ZIP_COST


def _is_zip_code(word: str, street: Street) -> bool:
    # Spreadsheets drop the leading zeros of a ZIP code.
    return word.isdigit() and (len(word) == 5 or word.zfill(5) == street.postcode)


def _is_unit_word(word: str) -> bool:
    is_identifier = len(word) == 1 or (len(word) <= 4 and not word.isalpha())
    return word in _UNIT_WORDS or (is_identifier and expand_word(word) not in DIRECTIONALS)


# A query's streets lie in few cities, so the same words are matched many times.
@lru_cache(maxsize=1000)
def _remove_city_and_state(words: Words, city: str, region: str) -> tuple[Words, int | None]:
    # A city can share its state's name ("New York"), so the state is optional.
    return min(
        _remove_city(_remove_ending(words, _list_state_names(region)), city),
        _remove_city(words, city),
        key=lambda result: (len(result[0]), result[1] is None),
    )


@lru_cache(maxsize=100)
def _list_state_names(region: str) -> tuple[str, ...]:
    code = STATE_CODES_BY_NAME.get(region.lower(), region.lower())
    return (*(name for name, other in STATE_CODES_BY_NAME.items() if other == code), code)


def _remove_ending(words: Words, endings: Sequence[str]) -> Words:
    for ending in endings:
        ending_words = tuple(ending.split())
        if ending_words and words[-len(ending_words) :] == ending_words:
            return words[: -len(ending_words)]
    return words


def _remove_city(words: Words, city: str) -> tuple[Words, int | None]:
    """Return the words before the city and the city's cost, or (`words`, None) without a city."""
    for word_count in range(min(len(words), city.count(" ") + 2), 0, -1):
        typed_city = " ".join(words[-word_count:])
        if normalize_street(typed_city) == city:
            return words[:-word_count], 0
        if city.startswith(typed_city) or (
            len(city) > 3 and OSA.distance(city, typed_city, score_cutoff=1) == 1
        ):
            return words[:-word_count], INEXACT_CITY_COST
    return words, None
