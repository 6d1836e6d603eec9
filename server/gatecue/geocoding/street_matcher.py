"""Aligns a street name with the start of the typed words, and lists how they differ."""

from collections.abc import Iterator, Sequence
from functools import lru_cache
from typing import NamedTuple

from rapidfuzz.distance import OSA

from gatecue.geocoding.differences import MAX_COST, Difference, Differences, sum_costs
from gatecue.geocoding.normalizer import Words, expand_word
from gatecue.geocoding.vocabulary import DIRECTIONALS, STREET_TYPES, get_spellings

# A shorter word without its last letter is just unfinished.
MIN_LENGTH_WITHOUT_LAST_LETTER = 4


class NameMatch(NamedTuple):
    differences: Differences
    # The typed words after the name, which may be a unit, city, state or ZIP code.
    remaining_words: Words


class NameWord(NamedTuple):
    text: str
    is_core: bool


class AlignmentStep(NamedTuple):
    """Consumes words from the start of the name and of the typed text."""

    name_word_count: int
    typed_word_count: int
    differences: Differences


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
def match_name(normalized_name: str, typed_words: Words) -> tuple[NameMatch, ...]:
    """Return the cheapest match for each position in `typed_words` at which the name can end."""
    words = normalized_name.split()
    core_range = get_core_range(words)
    name = [NameWord(word, index in core_range) for index, word in enumerate(words)]

    matches = list(_align_words(name, typed_words, ()))
    if len(typed_words) > 1 and expand_word(typed_words[0]) in DIRECTIONALS:
        matches += _align_words(name, typed_words[1:], (Difference.EXTRA_DIRECTIONAL,))
    if reordered_name := _move_directional(name):
        matches += _align_words(reordered_name, typed_words, (Difference.MISPLACED_DIRECTIONAL,))

    cheapest_matches: dict[Words, NameMatch] = {}
    for match in sorted(matches, key=lambda match: sum_costs(match.differences)):
        cheapest_matches.setdefault(match.remaining_words, match)
    return tuple(cheapest_matches.values())


def _move_directional(name: list[NameWord]) -> list[NameWord] | None:
    """Return `name` with its directional at the other end, or None if it has no directional."""
    first_word, last_word = name[0], name[-1]
    if not first_word.is_core:
        return [*name[1:], first_word]
    if not last_word.is_core and last_word.text in DIRECTIONALS:
        return [last_word, *name[:-1]]
    return None


def _align_words(
    name: list[NameWord], typed_words: Words, differences: Differences, has_core_match: bool = False
) -> Iterator[NameMatch]:
    """Yield each way to consume all of `name` that matches a core word and is within MAX_COST."""
    if sum_costs(differences) > MAX_COST:
        return
    if not name:
        if has_core_match:
            yield NameMatch(differences, typed_words)
        return
    for step in _list_steps(name, typed_words):
        yield from _align_words(
            name[step.name_word_count :],
            typed_words[step.typed_word_count :],
            differences + step.differences,
            has_core_match or (name[0].is_core and step.typed_word_count > 0),
        )


def _list_steps(name: list[NameWord], typed_words: Words) -> Iterator[AlignmentStep]:
    """Yield each way to consume `name[0]`: omitted, typed, split in two, or joined to the next."""
    name_word = name[0]
    yield AlignmentStep(1, 0, (_classify_omission(name_word, is_end_of_text=not typed_words),))
    if not typed_words:
        return

    differences = _compare_words(name_word, typed_words[0])
    if differences is not None:
        yield AlignmentStep(1, 1, differences)
    if len(typed_words) > 1 and typed_words[0] + typed_words[1] == name_word.text:
        yield AlignmentStep(1, 2, (Difference.MISPLACED_SPACE,))
    if len(name) > 1 and _is_concatenation(typed_words[0], name_word.text, name[1].text):
        yield AlignmentStep(2, 1, (Difference.MISPLACED_SPACE,))


def _classify_omission(name_word: NameWord, *, is_end_of_text: bool) -> Difference:
    if name_word.is_core:
        return Difference.UNTYPED_LAST_WORD if is_end_of_text else Difference.OMITTED_WORD
    if name_word.text in DIRECTIONALS:
        return Difference.OMITTED_DIRECTIONAL
    return Difference.OMITTED_STREET_TYPE


@lru_cache(maxsize=50_000)
def _compare_words(name_word: NameWord, typed_word: str) -> Differences | None:
    """Return how `typed_word` differs from `name_word`, or None if it is an unrelated word."""
    word, expanded_word = name_word.text, expand_word(typed_word)
    spellings = get_spellings(word)
    if typed_word in spellings or expanded_word == word:
        return ()
    # "4th" is another street than "5th" or "40th", not a misspelling of one.
    if typed_word[0].isdigit():
        is_unfinished_ordinal = typed_word == word[:-1] and not typed_word.isdigit()
        return (Difference.UNFINISHED_WORD,) if is_unfinished_ordinal else None
    if typed_word == word[:-1] and len(typed_word) >= MIN_LENGTH_WITHOUT_LAST_LETTER:
        return (Difference.MISSING_LAST_LETTER,)
    if any(spelling.startswith(typed_word) for spelling in spellings):
        return (Difference.UNFINISHED_WORD,)
    # Likewise "rd" is not a misspelled "dr", nor "ne" a misspelled "nw".
    if word in STREET_TYPES and expanded_word in STREET_TYPES:
        return None if name_word.is_core else (Difference.WRONG_STREET_TYPE,)
    if word in DIRECTIONALS and expanded_word in DIRECTIONALS:
        return None
    has_typo = any(_is_typo(typed_word, spelling) for spelling in spellings)
    return (Difference.TYPO,) if has_typo else None


def _is_typo(typed_word: str, spelling: str) -> bool:
    """Return whether one letter was inserted, deleted, replaced or transposed."""
    return (
        len(typed_word) > 1
        and len(spelling) > 1
        and spelling.isalpha()
        and OSA.distance(spelling, typed_word, score_cutoff=1) == 1
    )


def _is_concatenation(typed_word: str, first_word: str, second_word: str) -> bool:
    return any(
        typed_word.startswith(spelling)
        and typed_word.removeprefix(spelling) in get_spellings(second_word)
        for spelling in get_spellings(first_word)
    )
