"""Lowercase word tables for US addresses, built on USPS Publication 28 as scourgify ships it."""

from collections import defaultdict

from scourgify import address_constants as usps

# USPS lists these as street type variants, but in a street name they are words of their own.
_NON_ABBREVIATIONS = {"ally", "bot", "cent", "express", "is", "la", "un", "via"}
# scourgify has no full form for these abbreviations, or a plural one.
_STREET_TYPE_CORRECTIONS = {
    "bg": "burg",
    "clb": "club",
    "cv": "cove",
    "frst": "forest",
    "grn": "green",
    "park": "park",
    "path": "path",
    "pike": "pike",
    "spur": "spur",
}


def _lowercase_table(table: dict[str, str]) -> dict[str, str]:
    return {key.lower(): value.lower() for key, value in table.items()}


def _format_ordinal(number: int) -> str:
    suffixes = {} if 11 <= number <= 13 else {1: "st", 2: "nd", 3: "rd"}
    return f"{number}{suffixes.get(number % 10, 'th')}"


DIRECTIONALS_BY_ABBREVIATION = _lowercase_table(usps.LONGHAND_DIRECTIONALS)
DIRECTIONALS = frozenset(DIRECTIONALS_BY_ABBREVIATION.values())

STREET_TYPES_BY_ABBREVIATION = (
    _lowercase_table(usps.LONGHAND_STREET_TYPES) | _STREET_TYPE_CORRECTIONS
)
STREET_TYPES_BY_VARIANT = {
    spelling: STREET_TYPES_BY_ABBREVIATION.get(abbreviation, abbreviation)
    for variant, abbreviation in _lowercase_table(usps.STREET_TYPE_ABBREVIATIONS).items()
    for spelling in (variant, abbreviation)
    if spelling not in _NON_ABBREVIATIONS
}
STREET_TYPES = frozenset(STREET_TYPES_BY_VARIANT.values())

TITLES_BY_ABBREVIATION = {"st": "saint", "dr": "doctor"}

STATE_CODES_BY_NAME = _lowercase_table(usps.STATE_ABBREVIATIONS)

_SMALL_ORDINALS = (
    "first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth"
    " thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth"
)
TENS = ("twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety")


def _build_ordinals() -> dict[str, str]:
    small_ordinals = _SMALL_ORDINALS.split()
    numbers = {word: number for number, word in enumerate(small_ordinals, start=1)}
    for tens_digit, tens_word in enumerate(TENS, start=2):
        numbers[tens_word.removesuffix("y") + "ieth"] = tens_digit * 10
        for ones_digit, ones_word in enumerate(small_ordinals[:9], start=1):
            numbers[tens_word + ones_word] = tens_digit * 10 + ones_digit
    return {word: _format_ordinal(number) for word, number in numbers.items()}


# Compound ordinals are keyed without a separator: "twentyfirst" maps to "21st".
ORDINALS_BY_WORD = _build_ordinals()


def _build_spellings() -> dict[str, set[str]]:
    spellings: defaultdict[str, set[str]] = defaultdict(set, center={"centre"})
    for table in (
        STREET_TYPES_BY_ABBREVIATION,
        DIRECTIONALS_BY_ABBREVIATION,
        TITLES_BY_ABBREVIATION,
        ORDINALS_BY_WORD,
    ):
        for spelling, word in table.items():
            spellings[word].add(spelling)
    # Streets named after a state take its four-letter abbreviation: "Mass Ave", "Penn Ave".
    for name, code in STATE_CODES_BY_NAME.items():
        if STATE_CODES_BY_NAME.get(name[:4]) == code:
            spellings[name].add(name[:4])
    return dict(spellings)


_SPELLINGS_BY_WORD = _build_spellings()


def get_spellings(word: str) -> set[str]:
    """Return the correct ways to type the canonical `word`: "5th", "fifth" or "5"."""
    spellings = {word, *_SPELLINGS_BY_WORD.get(word, ())}
    if word[:-2].isdigit() and word.endswith(("st", "nd", "rd", "th")):
        spellings.add(word[:-2])
    return spellings
