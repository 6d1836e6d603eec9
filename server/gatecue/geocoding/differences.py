"""The ways in which typed text can differ from an address, and what each costs.

A match's cost is the sum over its differences, so an exact match costs 0.
"""

from collections.abc import Iterable
from enum import StrEnum, auto

# A match that costs more is discarded.
MAX_COST = 20


class Difference(StrEnum):
    """Each example is typed for 120 W Old Forge Rd, Exampleton 01001."""

    # House number
    DETACHED_NUMBER = auto()  # "120 a" read as 120-A, or "two" as 2
    OTHER_NUMBER = auto()  # 122, offered in place of 120

    # Street name
    UNTYPED_LAST_WORD = auto()  # "w old", where the text ends
    MISPLACED_SPACE = auto()  # "w oldforge rd"
    OMITTED_STREET_TYPE = auto()  # "w old forge"
    MISPLACED_DIRECTIONAL = auto()  # "old forge rd w"
    MISSING_LAST_LETTER = auto()  # "w old forg rd"
    TYPO = auto()  # "w old froge rd"
    UNFINISHED_WORD = auto()  # "w old fo"
    OMITTED_DIRECTIONAL = auto()  # "old forge rd"
    OMITTED_WORD = auto()  # "w forge rd"
    WRONG_STREET_TYPE = auto()  # "w old forge st"
    EXTRA_DIRECTIONAL = auto()  # "n w old forge rd"

    # Words after the street name
    BARE_UNIT = auto()  # "4b", without "apt" or "#"
    UNVERIFIED_ZIP = auto()  # any ZIP code, where the source has none
    INEXACT_CITY = auto()  # "examplet" or "exampelton"
    NEIGHBOURING_ZIP = auto()  # "01002", which shares the first three digits
    WRONG_ZIP = auto()  # "99999"
    UNKNOWN_WORDS = auto()  # "old quarter"
    EXTRA_STREET_WORDS = auto()  # "ct" or "n", which belong to the name of another street


COSTS = {
    Difference.DETACHED_NUMBER: 1,
    # Below a typo: a street typed exactly outranks a similar one that has the number.
    Difference.OTHER_NUMBER: 5,
    Difference.UNTYPED_LAST_WORD: 1,
    Difference.MISPLACED_SPACE: 2,
    Difference.OMITTED_STREET_TYPE: 4,
    Difference.MISPLACED_DIRECTIONAL: 4,
    # Below a typo: a driver who is still typing more likely means the longer name.
    Difference.MISSING_LAST_LETTER: 5,
    Difference.TYPO: 6,
    Difference.UNFINISHED_WORD: 7,
    Difference.OMITTED_DIRECTIONAL: 7,
    Difference.OMITTED_WORD: 9,
    Difference.WRONG_STREET_TYPE: 12,
    Difference.EXTRA_DIRECTIONAL: 12,
    Difference.BARE_UNIT: 1,
    Difference.UNVERIFIED_ZIP: 1,
    Difference.INEXACT_CITY: 3,
    Difference.NEIGHBOURING_ZIP: 3,
    Difference.WRONG_ZIP: 10,
    Difference.UNKNOWN_WORDS: 13,
    Difference.EXTRA_STREET_WORDS: 13,
}

Differences = tuple[Difference, ...]


def sum_costs(differences: Iterable[Difference]) -> int:
    return sum(COSTS[difference] for difference in differences)
