"""The indexed text of the Hub search, and the LIKE patterns that match it.

The text is a list of words with a space on both sides of each, so "% oak %" matches a whole word
and "% oak%" a prefix. A trigram index serves both, also for one or two characters.
"""

from dataclasses import dataclass

from gatecue.geocoding.normalizer import expand_word, fold_text, normalize_street, split_words
from gatecue.geocoding.vocabulary import TITLES_BY_ABBREVIATION

MAX_QUERY_WORD_COUNT = 12

# Every clause must match. A clause matches if any of its patterns does.
Clauses = list[tuple[str, ...]]


@dataclass(frozen=True)
class QueryPatterns:
    whole_word_clauses: Clauses
    prefix_clauses: Clauses


def find_literal_tokens(text: str) -> list[str]:
    """Return the tokens with % or _, which the normalizer would drop as punctuation."""
    return [token for token in fold_text(text).split() if "%" in token or "_" in token]


def escape_like_pattern(text: str) -> str:
    return text.replace("\\", r"\\").replace("%", r"\%").replace("_", r"\_")


def build_search_text(*texts: str) -> str:
    words: list[str] = []
    for text in texts:
        typed_words = split_words(text)
        words += normalize_street(text).split()
        words += [*typed_words, *map(expand_word, typed_words), *find_literal_tokens(text)]
    return f" {' '.join(dict.fromkeys(words))} "


def build_query_patterns(query: str) -> QueryPatterns:
    literal_clauses: Clauses = [
        (f"%{escape_like_pattern(token)}%",) for token in find_literal_tokens(query)
    ]
    typed_words = split_words(query)[:MAX_QUERY_WORD_COUNT]
    canonical_words = normalize_street(query).split()[:MAX_QUERY_WORD_COUNT]
    prefix_clauses = [
        build_prefix_clause(word, canonical_words, is_last=index == len(typed_words) - 1)
        for index, word in enumerate(typed_words)
    ]
    return QueryPatterns(
        whole_word_clauses=[(f"% {word} %",) for word in canonical_words] + literal_clauses,
        prefix_clauses=prefix_clauses + literal_clauses,
    )


def build_prefix_clause(word: str, canonical_words: list[str], *, is_last: bool) -> tuple[str, ...]:
    """Match `word` as the start of a word, or as the abbreviation that it may be."""
    if word.isdigit() and not is_last:
        return (f"% {word} %",)  # "45 oak" must not find 450 Oak Street.
    full_forms = [expand_word(word)]
    if TITLES_BY_ABBREVIATION.get(word) in canonical_words:
        full_forms.append(TITLES_BY_ABBREVIATION[word])
    return (f"% {word}%", *(f"% {form} %" for form in full_forms if not form.startswith(word)))
