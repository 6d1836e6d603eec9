"""The index keys that select the streets worth scoring for a query.

A street is selected if it shares a key with the query. "Bay Rd" is indexed under these:

- Each core word and its single-letter deletions: "bay", "ay", "by", "ba". Two words that are one
  typo apart always share such a key, which trigrams do not guarantee for short names ("bya").
- The prefixes of each core word, for unfinished text: "^ba", "^bay".
- The first two words joined, for a missing space: "bayroad", "bayrd".
"""

from gatecue.geocoding.normalizer import Words, expand_word
from gatecue.geocoding.street_matcher import get_core_range
from gatecue.geocoding.vocabulary import (
    DIRECTIONALS,
    STREET_TYPES,
    TITLES_BY_ABBREVIATION,
    get_spellings,
)

MIN_PREFIX_LENGTH = 2
MAX_KEY_LENGTH = 24


def build_street_keys(normalized_name: str) -> list[str]:
    """Return the keys under which the street `normalized_name` is indexed."""
    words = normalized_name.split()
    keys: set[str] = set()
    for index in get_core_range(words):
        for spelling in get_spellings(words[index]):
            keys |= _get_typo_keys(spelling)
            keys |= {
                _get_prefix_key(spelling[:length])
                for length in range(MIN_PREFIX_LENGTH, len(spelling) + 1)
            }
    if len(words) > 1:
        keys |= {
            first + second
            for first in get_spellings(words[0])
            for second in get_spellings(words[1])
        }
    return _truncate_keys(keys)


def build_query_keys(words: Words) -> list[str]:
    """Return the keys to look up for the typed `words` that follow the house number."""
    first_word = words[0]
    starts_with_qualifier = (
        expand_word(first_word) in DIRECTIONALS or first_word in TITLES_BY_ABBREVIATION
    )
    possible_core_words = words[:2] if starts_with_qualifier else words[:1]
    # The first two words may be one word with a stray space.
    keys = {"".join(words[:2])}
    for word in possible_core_words:
        keys |= _get_typo_keys(word) | {expand_word(word), _get_prefix_key(word)}
    # The first word may be a misspelled directional, which is not indexed.
    if len(words) > 1 and expand_word(words[1]) not in STREET_TYPES:
        keys.add(expand_word(words[1]))
    return _truncate_keys(keys)


def _get_typo_keys(word: str) -> set[str]:
    if len(word) < 3 or word[0].isdigit():
        return {word}
    return {word} | {word[:index] + word[index + 1 :] for index in range(len(word))}


def _get_prefix_key(prefix: str) -> str:
    return f"^{prefix}"


def _truncate_keys(keys: set[str]) -> list[str]:
    return sorted({key[:MAX_KEY_LENGTH] for key in keys})
