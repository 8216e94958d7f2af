"""Tells amounts from the other numbers in free text: accounts, articles, dates and labels."""

import re
from collections.abc import Iterator
from decimal import Decimal
from typing import NamedTuple

from namiar.bulletin.parsing.amounts import (
    AMOUNT_LIMIT,
    AMOUNT_PATTERN,
    CURRENCY_PATTERN,
    convert_amount_match,
)
from namiar.bulletin.parsing.lot_labels import LotLabel
from namiar.bulletin.parsing.number_words import parse_number_words

_NUMBER = re.compile(rf"{AMOUNT_PATTERN}(?P<currency>{CURRENCY_PATTERN})?", re.IGNORECASE)
_INTRODUCTION = r"(?:wysoko[sś]ci|wys\.|kwo(?:cie|t[aęy])|wynosi|warto[sś]ci|wadium|pln)[\s:–-]*"
_LABEL_MASK = "\x00"
_AMOUNT_PREFIX = re.compile(rf"(?:{_INTRODUCTION}|{_LABEL_MASK}[ :–-]+)$", re.IGNORECASE)
# Without a currency, a number that is followed by a word counts something else, such as days.
_BARE_AMOUNT_SUFFIX = re.compile(r"[ ,;.–-]*(?:$|\n|\(|\x00)|[,;.]\s| z\b")
_OTHER_UNIT = re.compile(r"\s?(?:%|proc|eur|€|usd|gr\b|grosz)", re.IGNORECASE)
_WHOLE_AMOUNT = re.compile(r"\d{3}, ?00$")
_GROSZ_DIGITS = re.compile(r"\d, ?\d\d$")
_AMOUNT_IN_WORDS = re.compile(
    r"[\s.,;–-]*(?:brutto|netto)?[\s,(/\[]*(?:s[łl]ownie(?: z[łl]\w*| pln)?[\s:.–-]*)?(.{1,150})",
    re.IGNORECASE | re.DOTALL,
)
_WORDS_ONLY_AMOUNT = re.compile(rf"{_INTRODUCTION}(?=((?:[^\W\d]+ ){{1,8}})z[łl])", re.IGNORECASE)
_LIST_MARKER = re.compile(r"^\d{1,2}(?:\.\d{1,2})*[.)](?! ?0|\d)", re.MULTILINE)
_WRAPPED_NUMBER = re.compile(rf"({_INTRODUCTION}[\d ]*\d|\d(?=\n0))\n(?=\d{{3}}\b)", re.IGNORECASE)
_REFERENCE_NUMBER = re.compile(r"\bnr\.? ?\d+", re.IGNORECASE)
_ACCOUNT_NUMBER_LENGTH = 26


class AmountMention(NamedTuple):
    """`amount` is `None` when the digits are malformed or contradict the amount in words."""

    start: int
    end: int
    amount: Decimal | None


def remove_layout(text: str) -> str:
    """Remove list numbering and the line breaks inside numbers."""
    return _WRAPPED_NUMBER.sub(r"\1 ", _LIST_MARKER.sub("", text))


def find_amount_mentions(text: str, *, labels: list[LotLabel]) -> Iterator[AmountMention]:
    for match in _NUMBER.finditer(_mask_labels(text, labels)):
        if len(match["digits"]) >= _ACCOUNT_NUMBER_LENGTH:
            continue
        if match["currency"] or _is_amount_without_currency(match):
            amount = convert_amount_match(match)
            if amount != 0:
                yield AmountMention(*match.span(), _verify_against_words(amount, match))


def find_words_only_amount(text: str) -> Decimal | None:
    amounts = set(map(_parse_amount_in_words, _WORDS_ONLY_AMOUNT.findall(text))) - {None}
    return amounts.pop() if len(amounts) == 1 else None


def _mask_labels(text: str, labels: list[LotLabel]) -> str:
    """Overwrite `labels` and other numbering, so that `Część 1 500 zł` is not read as 1500."""
    for start, end, *_ in labels:
        text = text[:start] + _LABEL_MASK * (end - start) + text[end:]
    return _REFERENCE_NUMBER.sub(lambda number: "#" * len(number[0]), text)


def _is_amount_without_currency(match: re.Match[str]) -> bool:
    text, start, end = match.string, match.start(), match.end()
    if len(match[0]) < 3 or _OTHER_UNIT.match(text, end) or not convert_amount_match(match):
        return False
    if _WHOLE_AMOUNT.search(match[0]) or _find_following_words(match):
        return True
    is_introduced = start == 0 or _AMOUNT_PREFIX.search(text, max(start - 20, 0), start)
    is_complete = _GROSZ_DIGITS.search(match[0]) or _BARE_AMOUNT_SUFFIX.match(text, end)
    return bool(is_introduced and is_complete)


def _verify_against_words(amount: Decimal | None, match: re.Match[str]) -> Decimal | None:
    amount_in_words = _find_following_words(match)
    if amount is None or amount_in_words is None:
        return amount or amount_in_words
    return amount if int(amount) == amount_in_words else None


def _find_following_words(match: re.Match[str]) -> Decimal | None:
    words = _AMOUNT_IN_WORDS.match(match.string, match.end())
    return _parse_amount_in_words(words[1]) if words else None


def _parse_amount_in_words(text: str) -> Decimal | None:
    number = parse_number_words(text)
    return Decimal(number) if number and number < AMOUNT_LIMIT else None
