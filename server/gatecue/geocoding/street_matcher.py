"""Scores typed words against a street name. A cost of 0 is an exact match."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from enum import IntEnum
from functools import lru_cache

from rapidfuzz.distance import OSA

from gatecue.geocoding.normalizer import expand_word
from gatecue.geocoding.vocabulary import (
    DIRECTIONALS,
    DIRECTIONALS_BY_ABBREVIATION,
    ORDINALS_BY_WORD,
    STATE_CODES_BY_NAME,
    STREET_TYPES,
    STREET_TYPES_BY_ABBREVIATION,
    TITLES_BY_ABBREVIATION,
)


class Cost(IntEnum):
    """What each difference between the typed text and an address adds to a match's cost."""

    UNTYPED_ENDING = 1
    MISPLACED_SPACE = 2
    OMITTED_STREET_TYPE = 4
    MISSING_LAST_LETTER = 5
    TYPO = 6
    UNFINISHED_WORD = 7
    OMITTED_DIRECTIONAL = 7
    OMITTED_WORD = 9
    WRONG_STREET_TYPE = 12
    EXTRA_DIRECTIONAL = 12


def _build_spellings() -> dict[str, tuple[str, ...]]:
    spellings: defaultdict[str, list[str]] = defaultdict(list, center=["centre"])
    for table in (
        STREET_TYPES_BY_ABBREVIATION,
        DIRECTIONALS_BY_ABBREVIATION,
        TITLES_BY_ABBREVIATION,
        ORDINALS_BY_WORD,
    ):
        for spelling, word in table.items():
            spellings[word].append(spelling)
    # Streets named after a state take its traditional abbreviation: "Mass Ave", "Penn Ave".
    for name, code in STATE_CODES_BY_NAME.items():
        spellings[name].extend(
            other_name
            for other_name, other_code in STATE_CODES_BY_NAME.items()
            if other_code == code and len(other_name) == 4 and name.startswith(other_name)
        )
    return {word: tuple(word_spellings) for word, word_spellings in spellings.items()}


_SPELLINGS_BY_WORD = _build_spellings()


def get_spellings(word: str) -> set[str]:
    """Return the correct ways to type the canonical `word`: "5th", "fifth" or "5"."""
    spellings = {word, *_SPELLINGS_BY_WORD.get(word, ())}
    if word[:-2].isdigit() and word.endswith(("st", "nd", "rd", "th")):
        spellings.add(word[:-2])
    return spellings


def get_core_range(name_words: Sequence[str]) -> range:
    """Return the indexes of the words that identify a street: "elm" in "north elm street"."""
    start, end = 0, len(name_words)
    if end - start > 1 and name_words[end - 1] in DIRECTIONALS:
        end -= 1
    if end - start > 1 and name_words[end - 1] in STREET_TYPES:
        end -= 1
    if end - start > 1 and name_words[start] in DIRECTIONALS:
        start += 1
    return range(start, end)


# Many of a query's streets share a name and differ only in their city.
@lru_cache(maxsize=1000)
def match_street(normalized_name: str, typed_words: tuple[str, ...]) -> tuple[tuple[int, int], ...]:
    """Align `normalized_name` with the start of `typed_words`.

    Returns (word count, lowest cost) for each number of typed words that the name can account
    for. An alignment counts only if it matches at least one core word of the name.
    """
    name_words = normalized_name.split()
    core_range = get_core_range(name_words)
    # costs[name_index] maps (typed_index, has_core_match) to the lowest cost of reaching it.
    costs: list[dict[tuple[int, bool], int]] = [{} for _ in range(len(name_words) + 1)]
    costs[0][0, False] = 0
    if len(typed_words) > 1 and expand_word(typed_words[0]) in DIRECTIONALS:
        costs[0][1, False] = Cost.EXTRA_DIRECTIONAL

    for name_index in range(len(name_words)):
        is_core = name_index in core_range
        for (typed_index, has_core_match), cost in costs[name_index].items():
            steps = _list_steps(name_words[name_index:], typed_words[typed_index:], is_core)
            for name_count, typed_count, step_cost in steps:
                state = (typed_index + typed_count, has_core_match or (is_core and typed_count > 0))
                next_costs = costs[name_index + name_count]
                next_costs[state] = min(cost + step_cost, next_costs.get(state, cost + step_cost))

    return tuple(
        (typed_count, cost)
        for (typed_count, has_core_match), cost in costs[-1].items()
        if has_core_match
    )


def _list_steps(
    name_words: Sequence[str], typed_words: Sequence[str], is_core: bool
) -> Iterator[tuple[int, int, int]]:
    """Yield (name word count, typed word count, cost) for each way to consume `name_words[0]`."""
    name_word = name_words[0]
    if is_core:
        yield 1, 0, Cost.OMITTED_WORD if typed_words else Cost.UNTYPED_ENDING
    elif name_word in DIRECTIONALS:
        yield 1, 0, Cost.OMITTED_DIRECTIONAL
    else:
        yield 1, 0, Cost.OMITTED_STREET_TYPE
    if not typed_words:
        return

    typed_word = typed_words[0]
    word_cost = compare_words(name_word, typed_word)
    if word_cost is not None:
        yield 1, 1, word_cost
    elif not is_core and name_word in STREET_TYPES and expand_word(typed_word) in STREET_TYPES:
        yield 1, 1, Cost.WRONG_STREET_TYPE

    if len(typed_words) > 1 and typed_word + typed_words[1] == name_word:
        yield 1, 2, Cost.MISPLACED_SPACE
    if len(name_words) > 1 and _is_concatenation(typed_word, name_word, name_words[1]):
        yield 2, 1, Cost.MISPLACED_SPACE


@lru_cache(maxsize=50_000)
def compare_words(name_word: str, typed_word: str) -> int | None:
    """Return the cost of reading `typed_word` as the canonical `name_word`, or None."""
    spellings = get_spellings(name_word)
    if typed_word in spellings or expand_word(typed_word) == name_word:
        return 0
    # "4th" is another street than "5th" or "40th", not a misspelling of one.
    if typed_word[0].isdigit():
        is_unfinished_ordinal = name_word[:-1] == typed_word and not typed_word.isdigit()
        return Cost.UNFINISHED_WORD if is_unfinished_ordinal else None
    if len(typed_word) >= 4 and typed_word == name_word[:-1]:
        return Cost.MISSING_LAST_LETTER
    if any(spelling.startswith(typed_word) for spelling in spellings):
        return Cost.UNFINISHED_WORD
    # Likewise "rd" is not a misspelled "dr", nor "west" a misspelled "east".
    if _is_same_category(name_word, expand_word(typed_word)):
        return None
    has_typo = any(
        len(spelling) > 1
        and len(typed_word) > 1
        and spelling.isalpha()
        and OSA.distance(spelling, typed_word, score_cutoff=1) == 1
        for spelling in spellings
    )
    return Cost.TYPO if has_typo else None


def _is_same_category(first_word: str, second_word: str) -> bool:
    return any(
        first_word in category and second_word in category
        for category in (STREET_TYPES, DIRECTIONALS)
    )


def _is_concatenation(typed_word: str, first_word: str, second_word: str) -> bool:
    return any(
        typed_word.startswith(spelling)
        and typed_word.removeprefix(spelling) in get_spellings(second_word)
        for spelling in get_spellings(first_word)
    )
