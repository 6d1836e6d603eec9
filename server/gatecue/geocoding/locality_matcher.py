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
_UNIT_WORDS = {"rear", "front", "basement", "bsmt", "upper", "lower", "apt", "unit", "suite"}


@dataclass(frozen=True)
class LocalityMatch:
    cost: int
    # The text names this city or ZIP code.
    is_confirmed: bool
    # The text has words or a ZIP code that may name another locality.
    is_contradicted: bool
    unmatched_words: list[str]


def match_locality(street: Street, typed_words: Sequence[str]) -> LocalityMatch:
    """Match `typed_words`, read from the end as "[unit] [city] [state] [ZIP code] [country]"."""
    words = _remove_ending(list(typed_words), _COUNTRY_NAMES)
    zip_code = words.pop().zfill(5) if words and _is_zip_code(words[-1], street) else None
    has_same_zip = zip_code == street.postcode
    has_other_zip = zip_code is not None and not has_same_zip and street.postcode != ""

    # A city can share its state's name ("New York"), so the state is optional.
    words, city_cost = min(
        _remove_city(_remove_ending(words, _list_state_names(street.region)), street),
        _remove_city(words, street),
        key=lambda result: (len(result[0]), result[1] is None),
    )
    has_unknown_words = not all(_is_unit_word(word) for word in words)

    cost = city_cost or 0
    if words:
        cost += UNKNOWN_WORDS_COST if has_unknown_words else BARE_UNIT_COST
    if zip_code is not None:
        cost += _get_zip_cost(zip_code, street.postcode)
    is_confirmed = has_same_zip or city_cost == 0
    # A street type or directional that is left over belongs to the name of another street.
    has_street_words = any(expand_word(word) in STREET_TYPES | DIRECTIONALS for word in words)
    return LocalityMatch(
        cost=cost,
        is_confirmed=is_confirmed,
        is_contradicted=has_other_zip
        or has_street_words
        or (has_unknown_words and not has_same_zip)
        or (zip_code is not None and not is_confirmed),
        unmatched_words=words,
    )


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


@lru_cache(maxsize=100)
def _list_state_names(region: str) -> tuple[str, ...]:
    code = STATE_CODES_BY_NAME.get(region.lower(), region.lower())
    return (*(name for name, other in STATE_CODES_BY_NAME.items() if other == code), code)


def _remove_ending(words: list[str], endings: Sequence[str]) -> list[str]:
    for ending in endings:
        ending_words = ending.split()
        if ending_words and words[-len(ending_words) :] == ending_words:
            return words[: -len(ending_words)]
    return words


def _remove_city(words: list[str], street: Street) -> tuple[list[str], int | None]:
    """Return the words before the city and the city's cost, or (`words`, None) without a city."""
    city = street.normalized_city
    for word_count in range(min(len(words), city.count(" ") + 2), 0, -1):
        typed_city = " ".join(words[-word_count:])
        if normalize_street(typed_city) == city:
            return words[:-word_count], 0
        if city.startswith(typed_city) or (
            len(city) > 3 and OSA.distance(city, typed_city, score_cutoff=1) == 1
        ):
            return words[:-word_count], INEXACT_CITY_COST
    return words, None
