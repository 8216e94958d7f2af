"""Finds references to lots in free text: `Część nr II`, `dla I części`, `pakiety 1-3`."""

import re
from typing import NamedTuple

from namiar.bulletin.parsing.amounts import CURRENCY_PATTERN

LOT_NOUN_PATTERN = (
    r"(?:cz[eę][sś][cć]\w{0,4}|cz\.|zada[nń]\w{0,4}|zad\.|pakie[tc]\w{0,3}|modu[łl]\w{0,3}"
    r"|grup[ayę]|rejon\w{0,2}|sektor\w{0,2})"
)
_ORDINAL_STEMS = (
    "pierwsz",
    "drug",
    "trzec",
    "czwart",
    "piąt",
    "szóst",
    "siódm",
    "ósm",
    "dziewiąt",
    "dziesiąt",
)
_ORDINAL = rf"(?:{'|'.join(_ORDINAL_STEMS)})i?(?:a|ej|ego|e|ą|y)?\b"
_ROMAN = r"\b(?-i:[IVXL]{1,7})\b"
# In `zadania 5 000 zł` the digit starts an amount, and in `Część 1 500 zł` it is a lot number.
_ARABIC = r"[0-9]{1,3}(?![0-9]|[ ,]0[0-9]|\.[0-9]{3}| ?(?:z[łl]|złotych|pln|tys)\b)"
LOT_NUMBER_PATTERN = rf"(?:{_ARABIC}|{_ROMAN}|{_ORDINAL})"
LOT_QUALIFIER_PATTERN = r"(?:\s(?:częściow\w+|zamówienia|postępowania))?\s?(?:(?:nr|numer)\.?\s?)?"

# In `Pakiet 1 - 2 057,00 zł` and `Pakiet 3 - 37,50 zł` the dash does not start a range.
_NEXT_NUMBER = (
    rf"(?:, ?| i | oraz | do | ?[-–] ?)(?:nr )?{LOT_NUMBER_PATTERN}"
    rf"(?! [0-9]{{3}}|[0-9., ]*{CURRENCY_PATTERN})"
)
_LABEL = re.compile(
    rf"\b(?P<noun>{LOT_NOUN_PATTERN}){LOT_QUALIFIER_PATTERN}(?:od )?"
    rf"(?P<numbers>{LOT_NUMBER_PATTERN}(?:{_NEXT_NUMBER})*)(?! SI?WZ| specyfikacji)"
    rf"|(?P<leading_number>{_ROMAN}|\b{_ORDINAL}|(?:(?<=dla )|(?<=na ))[0-9]{{1,2}})"
    rf" (?P<trailing_noun>{LOT_NOUN_PATTERN})(?!\w| nr)"
    rf"|\b(?P<every_lot>każd\w+ (?:ze? )?(?:\w+ )?{LOT_NOUN_PATTERN})",
    re.IGNORECASE,
)
_NUMBER_OR_RANGE = re.compile(
    rf"({LOT_NUMBER_PATTERN})(?:(?: do | ?[-–] ?)({LOT_NUMBER_PATTERN}))?", re.IGNORECASE
)
_ROMAN_DIGITS = {"I": 1, "V": 5, "X": 10, "L": 50}


class LotLabel(NamedTuple):
    """`is_statutory` marks the noun `część`, which outranks a `zadanie` inside a lot's name."""

    start: int
    end: int
    lot_numbers: list[int]
    is_statutory: bool


def find_lot_labels(text: str, *, all_lot_numbers: list[int]) -> list[LotLabel]:
    labels = []
    for match in _LABEL.finditer(text):
        numbers = match["numbers"] or match["leading_number"]
        noun = match["noun"] or match["trailing_noun"] or ""
        lot_numbers = _expand_numbers(numbers) if numbers else all_lot_numbers
        labels.append(LotLabel(*match.span(), lot_numbers, noun.lower().startswith("cz")))
    return labels


def _expand_numbers(text: str) -> list[int]:
    lot_numbers: list[int] = []
    for first, last in _NUMBER_OR_RANGE.findall(text):
        first_number = _parse_lot_number(first)
        lot_numbers += range(first_number, max(first_number, _parse_lot_number(last or first)) + 1)
    return lot_numbers


def _parse_lot_number(text: str) -> int:
    if text.isdigit():
        return int(text)
    for number, stem in enumerate(_ORDINAL_STEMS, start=1):
        if re.match(stem, text, re.IGNORECASE):
            return number
    digits = [_ROMAN_DIGITS[letter] for letter in text]
    next_digits = [*digits[1:], 0]
    return sum(
        -digit if digit < next_digit else digit
        for digit, next_digit in zip(digits, next_digits, strict=True)
    )
