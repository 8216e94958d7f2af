"""Parses items 4.2 and 4.3, which a contract notice repeats for every lot."""

import re
from decimal import Decimal

from namiar.bulletin.parsing.amounts import parse_amount
from namiar.bulletin.parsing.body import NoticeBody
from namiar.bulletin.parsing.lot_titles import LOT_TITLE_MAX_LENGTH, build_lot_titles
from namiar.bulletin.parsing.values import find_cpv_codes, parse_period
from namiar.tenders.facts import Criterion, Lot
from namiar.text import collapse_whitespace, truncate_text

_WEIGHT = re.compile(r"([0-9]{1,3}(?:[.,][0-9]+)?) ?(?:%|pkt)?")


def parse_lots(bodies: dict[int, NoticeBody], *, bid_securities: dict[int, Decimal]) -> list[Lot]:
    """Both arguments are keyed by lot number."""
    descriptions = {number: get_description(body) for number, body in bodies.items()}
    titles = build_lot_titles(descriptions)
    return [
        Lot(
            number=number,
            title=titles[number] or _get_main_cpv_label(body),
            description=descriptions[number],
            value_pln=parse_amount(body.get_value("4.2.5")) or None,
            main_cpv_code=next(iter(find_cpv_codes(body.get_value("4.2.6"))), None),
            cpv_codes=get_cpv_codes(body),
            criteria=parse_criteria(body),
            bid_security_pln=bid_securities.get(number),
            duration=parse_period(body.get_value("4.2.10")),
        )
        for number, body in bodies.items()
    ]


def get_description(body: NoticeBody) -> str:
    """A procedure with mandatory negotiation describes its needs in 4.2.3 instead of 4.2.2."""
    return body.get_value("4.2.2") or body.get_value("4.2.3")


def get_cpv_codes(body: NoticeBody) -> list[str]:
    return find_cpv_codes(body.get_value("4.2.6"), body.get_value("4.2.7"))


def parse_criteria(body: NoticeBody) -> list[Criterion]:
    """Weights stay as stated, also where they do not add up to 100."""
    criteria: list[Criterion] = []
    for heading in body.headings:
        if heading.item_number == "4.3.5":
            name = collapse_whitespace(heading.get_value())
            criteria.append(Criterion(name=name, weight_pct=None))
        elif heading.item_number == "4.3.6" and criteria:
            weight = _parse_weight(heading.get_value())
            criteria[-1] = Criterion(name=criteria[-1].name, weight_pct=weight)
    return criteria


def _get_main_cpv_label(body: NoticeBody) -> str:
    return truncate_text(body.get_line("4.2.6").partition(" - ")[2], LOT_TITLE_MAX_LENGTH)


def _parse_weight(text: str) -> float | None:
    match = _WEIGHT.fullmatch(text)
    return float(match[1].replace(",", ".")) if match else None
