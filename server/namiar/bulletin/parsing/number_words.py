"""Parses Polish cardinal numbers that are written in words."""

import re

from namiar.text import fold_text

_UNITS = "jeden dwa trzy cztery piec szesc siedem osiem dziewiec"
_TEENS = (
    "dziesiec jedenascie dwanascie trzynascie czternascie pietnascie szesnascie siedemnascie "
    "osiemnascie dziewietnascie"
)
_TENS = (
    "dwadziescia trzydziesci czterdziesci piecdziesiat szescdziesiat siedemdziesiat "
    "osiemdziesiat dziewiecdziesiat"
)
_HUNDREDS = "sto dwiescie trzysta czterysta piecset szescset siedemset osiemset dziewiecset"
_WORD_VALUES = {
    **dict(zip(_UNITS.split(), range(1, 10), strict=True)),
    **dict(zip(_TEENS.split(), range(10, 20), strict=True)),
    **dict(zip(_TENS.split(), range(20, 100, 10), strict=True)),
    **dict(zip(_HUNDREDS.split(), range(100, 1000, 100), strict=True)),
}
_MULTIPLIERS = {
    **dict.fromkeys(("tysiac", "tysiace", "tysiecy", "tys"), 1_000),
    **dict.fromkeys(("milion", "miliony", "milionow"), 1_000_000),
}
_NUMBER_END = re.compile(r"\b(?:zl|zlot\w+|pln)\b|[\d()/;]")


def parse_number_words(text: str) -> int | None:
    """Parse the whole złoty that `text` starts with. Any unknown word gives `None`."""
    words = re.findall(r"\w+", _NUMBER_END.split(fold_text(text), maxsplit=1)[0])
    total = group = 0
    for word in words:
        if word in _WORD_VALUES:
            group += _WORD_VALUES[word]
        elif word in _MULTIPLIERS:
            total += (group or 1) * _MULTIPLIERS[word]
            group = 0
        else:
            return None
    return total + group or None
