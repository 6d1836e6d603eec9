"""The street normalizer that the geocoder, the Hub search and the spreadsheet import share."""

import re

from anyascii import anyascii

from gatecue.geocoding.vocabulary import (
    DIRECTIONALS,
    DIRECTIONALS_BY_ABBREVIATION,
    ORDINALS_BY_WORD,
    STREET_TYPES_BY_VARIANT,
    TENS,
    TITLES_BY_ABBREVIATION,
)

_FULL_FORMS = STREET_TYPES_BY_VARIANT | DIRECTIONALS_BY_ABBREVIATION | ORDINALS_BY_WORD
_FRACTION_CHARACTER = re.compile("[¼½¾]")
_WORD = re.compile(r"[a-z0-9]+")
# Separators inside what counts as one word: "o'brien", "j.f.k.", "11-a".
_INNER_SEPARATOR = re.compile(
    r"['`]"
    r"|(?<=\b[a-z])\.(?=[a-z]\b)"
    r"|(?<=\d)-(?=[a-z]\b)"
)
_COMPOUND_ORDINAL = re.compile(rf"\b({'|'.join(TENS)})[ -]([a-z]+)")
_COMPOUND_DIRECTIONAL = re.compile(r"\b(north|south)[ -](east|west)\b")

Words = tuple[str, ...]


def fold_text(text: str) -> str:
    """Return `text` in lowercase ASCII, with "12½" as "12 1/2"."""
    return anyascii(_FRACTION_CHARACTER.sub(r" \g<0>", text)).lower()


def split_words(text: str) -> list[str]:
    """Return the folded words of `text`, without punctuation and with abbreviations as typed."""
    folded_text = _INNER_SEPARATOR.sub("", fold_text(text))
    folded_text = _COMPOUND_ORDINAL.sub(_join_compound_ordinal, folded_text)
    return _WORD.findall(_COMPOUND_DIRECTIONAL.sub(r"\1\2", folded_text))


def expand_word(word: str) -> str:
    """Return the canonical form of a folded word: "ave" is "avenue" and "fifth" is "5th"."""
    return _FULL_FORMS.get(word, word)


def normalize_street(text: str) -> str:
    """Return the canonical words of `text`, separated by single spaces.

    Abbreviations are expanded rather than contracted, so that an unfinished word remains a
    prefix of its canonical form: "45 W. St Paul Ave" is "45 west saint paul avenue".
    """
    words = split_words(text)
    return " ".join(
        TITLES_BY_ABBREVIATION[word] if _is_title(words, index) else expand_word(word)
        for index, word in enumerate(words)
    )


def _join_compound_ordinal(match: re.Match[str]) -> str:
    joined_word = match[1] + match[2]
    return joined_word if joined_word in ORDINALS_BY_WORD else match[0]


def _is_title(words: list[str], index: int) -> bool:
    """Return whether `words[index]` is "st" or "dr" in front of a name rather than after one."""
    if words[index] not in TITLES_BY_ABBREVIATION or index == len(words) - 1:
        return False
    next_word = expand_word(words[index + 1])
    if not next_word.isalpha() or next_word in DIRECTIONALS:
        return False
    if index == 0:
        return True
    previous_word = expand_word(words[index - 1])
    is_house_number = index == 1 and re.fullmatch(r"\d+[a-z]?", previous_word) is not None
    return is_house_number or previous_word in DIRECTIONALS | {"mount", "port", "fort"}
