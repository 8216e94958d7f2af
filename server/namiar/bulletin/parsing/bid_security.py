"""Reads the bid security (wadium) from the free text of item 6.4.1."""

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
from namiar.bulletin.parsing.lot_labels import LotLabel, find_lot_labels
from namiar.bulletin.parsing.number_words import parse_number_words

_NUMBER = re.compile(rf"{AMOUNT_PATTERN}(?P<currency>{CURRENCY_PATTERN})?", re.IGNORECASE)
_INTRODUCTION = r"(?:wysoko[sś]ci|wys\.|kwo(?:cie|t[aęy])|wynosi|warto[sś]ci|wadium|pln)[\s:–-]*"
_LABEL_MASK = "\x00"
_AMOUNT_PREFIX = re.compile(rf"(?:{_INTRODUCTION}|{_LABEL_MASK}[ :–-]+)$", re.IGNORECASE)
# Without a currency, a number that is followed by a word or a bracket counts something else.
_BARE_AMOUNT_SUFFIX = re.compile(r"[ ,;.–-]*(?:$|\n|\(|\x00)|[,;.]\s| z\b")
_OTHER_UNIT = re.compile(r"\s?(?:%|proc|eur|€|usd|gr\b|grosz)", re.IGNORECASE)
_GROSZ_DIGITS = re.compile(r"\d, ?\d\d$")
_AMOUNT_IN_WORDS = re.compile(
    r"[\s.,;–-]*(?:brutto|netto)?[\s,(/\[]*(?:s[łl]ownie(?: z[łl]\w*| pln)?[\s:.–-]*)?(.{1,150})",
    re.IGNORECASE | re.DOTALL,
)
_WORDS_ONLY_AMOUNT = re.compile(rf"{_INTRODUCTION}((?:[^\W\d]+ ){{1,8}})z[łl]", re.IGNORECASE)
_LIST_MARKER = re.compile(r"^\d{1,2}(?:\.\d{1,2})*[.)](?! ?0|\d)", re.MULTILINE)
_BID_SECURITY_CLAUSE = re.compile(
    r"wadium(?:(?!\.\s+(?-i:[A-ZŁŚŻ])).)*$", re.IGNORECASE | re.DOTALL
)
_CONTEXT_LENGTH = 120


class BidSecurity(NamedTuple):
    """`amount` is the single amount or the smallest per-lot amount."""

    amount: Decimal | None
    amounts_by_lot: dict[int, Decimal]


class _Mention(NamedTuple):
    """`amount` is `None` when the digits are malformed or contradict the amount in words."""

    start: int
    end: int
    amount: Decimal | None


def parse_bid_security(text: str, *, lot_numbers: list[int]) -> BidSecurity:
    """`lot_numbers` is empty for an undivided tender."""
    text = _LIST_MARKER.sub("", text)
    labels = find_lot_labels(text, all_lot_numbers=lot_numbers) if lot_numbers else []
    mentions = list(_find_mentions(_mask_labels(text, labels)))
    if not mentions:
        return BidSecurity(_find_words_only_amount(text), {})

    pairs = _pair_trailing_labels(text, mentions, labels) or _pair_leading_labels(mentions, labels)
    amounts_by_label: dict[int, Decimal | None] = {}
    for label, mention in pairs:
        for lot_number in label.lot_numbers:
            amounts_by_label.setdefault(lot_number, mention.amount)
    if amounts_by_label and amounts_by_label.keys() <= set(lot_numbers):
        return _summarize_lots(amounts_by_label)

    # Lots are also listed by name, and a repeated procedure keeps the earlier one's numbering.
    amounts = list(amounts_by_label.values()) or [mention.amount for mention in mentions]
    if len(amounts) == len(lot_numbers):
        return _summarize_lots(dict(zip(lot_numbers, amounts, strict=True)))
    if amounts_by_label:
        return BidSecurity(_summarize_lots(amounts_by_label).amount, {})
    return BidSecurity(_select_single_amount(text, mentions), {})


def _mask_labels(text: str, labels: list[LotLabel]) -> str:
    """Overwrite `labels` in place, so that `Część 1 500 zł` is not read as 1500."""
    for start, end, *_ in labels:
        text = text[:start] + _LABEL_MASK * (end - start) + text[end:]
    return text


def _find_mentions(text: str) -> Iterator[_Mention]:
    for match in _NUMBER.finditer(text):
        if match["currency"] or _is_amount_without_currency(match):
            amount = convert_amount_match(match)
            if amount != 0:
                yield _Mention(*match.span(), _verify_against_words(amount, match))


def _is_amount_without_currency(match: re.Match[str]) -> bool:
    text, start, end = match.string, match.start(), match.end()
    if len(match[0]) < 3 or _OTHER_UNIT.match(text, end) or not convert_amount_match(match):
        return False
    if _GROSZ_DIGITS.search(match[0]) and match[0].endswith("00"):
        return True
    is_introduced = start == 0 or _AMOUNT_PREFIX.search(text, max(start - 20, 0), start)
    is_complete = _GROSZ_DIGITS.search(match[0]) or _BARE_AMOUNT_SUFFIX.match(text, end)
    return bool(is_introduced and is_complete)


def _verify_against_words(amount: Decimal | None, match: re.Match[str]) -> Decimal | None:
    words = _AMOUNT_IN_WORDS.match(match.string, match.end())
    amount_in_words = _parse_amount_in_words(words[1]) if words else None
    if amount is None or amount_in_words is None:
        return amount or amount_in_words
    return amount if int(amount) == amount_in_words else None


def _find_words_only_amount(text: str) -> Decimal | None:
    amounts = set(map(_parse_amount_in_words, _WORDS_ONLY_AMOUNT.findall(text))) - {None}
    return amounts.pop() if len(amounts) == 1 else None


def _parse_amount_in_words(text: str) -> Decimal | None:
    number = parse_number_words(text)
    return Decimal(number) if number and number < AMOUNT_LIMIT else None


def _pair_leading_labels(
    mentions: list[_Mention], labels: list[LotLabel]
) -> list[tuple[LotLabel, _Mention]]:
    """Pair `Część 1: 500 zł`. A total that precedes the first label stays unpaired."""
    pairs = []
    previous_end = 0
    for mention in mentions:
        candidates = [label for label in labels if previous_end <= label.start < mention.start]
        if candidates:
            nearest = max(candidates, key=lambda label: (label.is_statutory, label.start))
            pairs.append((nearest, mention))
        previous_end = mention.end
    return pairs


def _pair_trailing_labels(
    text: str, mentions: list[_Mention], labels: list[LotLabel]
) -> list[tuple[LotLabel, _Mention]]:
    """Pair `500 zł dla części 1`. The result is empty unless every amount has that form."""
    first_line_start = text.rfind("\n", 0, mentions[0].start)
    if any(first_line_start < label.start < mentions[0].start for label in labels):
        return []
    pairs = []
    next_starts = [*(mention.start for mention in mentions[1:]), len(text)]
    for mention, next_start in zip(mentions, next_starts, strict=True):
        limit = min(next_start, mention.end + _CONTEXT_LENGTH)
        label = next((label for label in labels if mention.end <= label.start < limit), None)
        if label is None or "\n" in text[mention.end : label.start]:
            return []
        pairs.append((label, mention))
    return pairs


def _summarize_lots(amounts_by_lot: dict[int, Decimal | None]) -> BidSecurity:
    """The smallest amount is unknown when any lot's amount is unreadable."""
    readable = {number: amount for number, amount in amounts_by_lot.items() if amount}
    is_complete = len(readable) == len(amounts_by_lot)
    return BidSecurity(min(readable.values()) if is_complete else None, readable)


def _select_single_amount(text: str, mentions: list[_Mention]) -> Decimal | None:
    amounts = {mention.amount for mention in mentions}
    if len(amounts) > 1:
        amounts = {
            amount
            for start, _, amount in mentions
            if _BID_SECURITY_CLAUSE.search(text, max(start - _CONTEXT_LENGTH, 0), start)
        }
    return amounts.pop() if len(amounts) == 1 else None
