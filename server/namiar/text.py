"""Text normalisation shared by API input, the notice parser and matching."""

import re
import unicodedata

_UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")
_COMBINING_MARKS = re.compile(r"[\u0300-\u036f]")


def remove_unstorable_characters(text: str) -> str:
    """Remove NUL and unpaired surrogates, which PostgreSQL rejects."""
    return _UNSTORABLE_CHARACTERS.sub("", text)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def fold_text(text: str) -> str:
    """Return `text` in lower case without diacritics. Unicode has no decomposition for `ł`."""
    return _COMBINING_MARKS.sub("", unicodedata.normalize("NFD", text.lower())).replace("ł", "l")


def truncate_text(text: str, max_length: int) -> str:
    """Cut `text` at a word boundary to `max_length` characters, including the ellipsis."""
    if len(text) <= max_length:
        return text
    return text[:max_length].rsplit(" ", 1)[0][: max_length - 1].rstrip(" ,;:-–") + "…"
