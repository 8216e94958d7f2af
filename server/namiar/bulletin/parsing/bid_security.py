"""Reads the bid security (wadium) from the free text of item 6.4.1."""

import re
from decimal import Decimal
from typing import NamedTuple

from namiar.bulletin.parsing.amount_mentions import (
    AmountMention,
    find_amount_mentions,
    find_words_only_amount,
    remove_layout,
)
from namiar.bulletin.parsing.lot_labels import LotLabel, find_lot_labels

_BID_SECURITY_CLAUSE = re.compile(
    r"wadium(?:(?!\.\s+(?-i:[A-ZŁŚŻ])).)*$", re.IGNORECASE | re.DOTALL
)
_EXEMPTION = re.compile(
    r"\b(?:nie (?:jest )?wymag|nie żąda|nie dotyczy|brak\b|bez wadium)[^.,;\n]*|\s0(?:,00)? ?zł",
    re.IGNORECASE,
)
_CONTEXT_LENGTH = 120


class BidSecurity(NamedTuple):
    """`amount` is the single amount or the smallest per-lot amount."""

    amount: Decimal | None
    amounts_by_lot: dict[int, Decimal]


def parse_bid_security(text: str, *, lot_numbers: list[int]) -> BidSecurity:
    """`lot_numbers` is empty for an undivided tender."""
    text = remove_layout(text)
    labels = find_lot_labels(text, all_lot_numbers=lot_numbers) if lot_numbers else []
    mentions = list(find_amount_mentions(text, labels=labels))
    if not mentions:
        return BidSecurity(find_words_only_amount(text), {})

    # Before different amounts, `dla każdej części` only introduces their list.
    if len({mention.amount for mention in mentions}) > 1:
        labels = [label for label in labels if label.lot_numbers != lot_numbers]
    amounts_by_label = _assign_amounts_to_lots(text, mentions, labels)
    if amounts_by_label and amounts_by_label.keys() <= set(lot_numbers):
        return _summarize_lots(amounts_by_label)

    # Lots are also listed by name, and a repeated procedure keeps the earlier one's numbering.
    amounts = list(amounts_by_label.values()) or [mention.amount for mention in mentions]
    if len(amounts) == len(lot_numbers):
        return _summarize_lots(dict(zip(lot_numbers, amounts, strict=True)))
    if amounts_by_label:
        return BidSecurity(_summarize_lots(amounts_by_label).amount, {})
    return BidSecurity(_select_single_amount(text, mentions), {})


def _assign_amounts_to_lots(
    text: str, mentions: list[AmountMention], labels: list[LotLabel]
) -> dict[int, Decimal | None]:
    """A label of one lot overrides a label of several lots, which can introduce their total."""
    pairs = _pair_trailing_labels(text, mentions, labels)
    pairs = pairs or _pair_leading_labels(text, mentions, labels)
    amounts: dict[int, Decimal | None] = {}
    for label, mention in sorted(pairs, key=lambda pair: len(pair[0].lot_numbers)):
        for lot_number in label.lot_numbers:
            amounts.setdefault(lot_number, mention.amount)
    return amounts


def _pair_leading_labels(
    text: str, mentions: list[AmountMention], labels: list[LotLabel]
) -> list[tuple[LotLabel, AmountMention]]:
    """Pair `Część 1: 500 zł`. A total that precedes the first label stays unpaired."""
    pairs: list[tuple[LotLabel, AmountMention]] = []

    def rank_label(label: LotLabel) -> tuple[bool, ...]:
        is_new = all(label.lot_numbers != paired_label.lot_numbers for paired_label, _ in pairs)
        return len(label.lot_numbers) == 1, is_new, label.is_statutory

    start = 0
    for mention in mentions:
        for exemption in _EXEMPTION.finditer(text, start, mention.start):
            start = exemption.end()
        if candidates := [label for label in labels if start <= label.start < mention.start]:
            # `max` keeps the first of equal labels. A later one is part of the lot's name.
            pairs.append((max(candidates, key=rank_label), mention))
        start = mention.end
    return pairs


def _pair_trailing_labels(
    text: str, mentions: list[AmountMention], labels: list[LotLabel]
) -> list[tuple[LotLabel, AmountMention]]:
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


def _select_single_amount(text: str, mentions: list[AmountMention]) -> Decimal | None:
    amounts = {mention.amount for mention in mentions}
    if len(amounts) > 1:
        amounts = {
            amount
            for start, _, amount in mentions
            if _BID_SECURITY_CLAUSE.search(text, max(start - _CONTEXT_LENGTH, 0), start)
        }
    return amounts.pop() if len(amounts) == 1 else None
