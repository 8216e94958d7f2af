"""Reduces words to stems, which are compared with each other and never shown."""

import re
from functools import lru_cache

import Stemmer

from namiar.text import fold_text

_STEM_CACHE_SIZE = 30_000
_WORD = re.compile(r"[^\W_]+")

# The Snowball stemmer for Polish needs diacritics, and users often type without them.
# These rules work on folded words, so both spellings have the same stem.
_POLISH_ENDINGS = re.compile(r"(?<=...)(?:ami|ach|ego|ej|em|om|ow|[iy]ch|[iy]m|[aeiouy])+$")
_POLISH_ALTERNATIONS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"(?<=..o)dz$", "g"),  # drodze, droga
        (r"rz$", "r"),  # papierze, papier
        (r"jm$", "j"),  # wynajmu, wynajem
        (r"yjn$", "j"),  # wentylacyjny, wentylacja
        (r"nicz$", "n"),  # pralniczy, pralnia
        (r"(?<=..[lsw])n$", ""),  # szkolny, szkoła
        (r"(?<=...)(?:czn|c)$", "k"),  # mleczny, mleko
        (r"(?<=..)i?e([kl])$", r"\1"),  # mebel, meble
        (r"(?<=.[kg])ien+$", "n"),  # okien, okno
    )
]


def split_words(text: str) -> list[str]:
    """Return the words and numbers of `text` in lower case without diacritics."""
    return _WORD.findall(fold_text(text))


@lru_cache(maxsize=_STEM_CACHE_SIZE)
def stem_polish_word(word: str) -> str:
    """`word` is an element of `split_words`."""
    stem = _POLISH_ENDINGS.sub("", word)
    for pattern, replacement in _POLISH_ALTERNATIONS:
        stem = pattern.sub(replacement, stem)
    return stem


@lru_cache(maxsize=_STEM_CACHE_SIZE)
def stem_english_word(word: str) -> str:
    """`word` is an element of `split_words`."""
    # Threads must not share a `Stemmer` instance.
    stem: str = Stemmer.Stemmer("english").stemWord(word)
    return stem
