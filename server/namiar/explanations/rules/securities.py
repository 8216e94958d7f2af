"""The bid security and the performance bond."""

from decimal import Decimal

from namiar.bulletin.parsing.terms import ItemNumber
from namiar.explanations.rules.findings import Finding
from namiar.explanations.rules.mentions import Notice
from namiar.explanations.rules.wording import Text, format_amount, format_number
from namiar.explanations.subjects import Subject
from namiar.tenders.facts import TenderFacts

_BID_SECURITY_AMOUNT = r"(?:wadium.{0,80}?)?\d[\d .]{0,15}(?:,\d\d\b| ?(?:zł|złotych|pln)\b)"
_BOND_PERCENTAGE = (
    r"\bzabezpieczeni\w+ należytego wykonania.{0,120}?"
    r"(?<![\d,.])(?P<percentage>10|[0-9](?:,[0-9])?) ?%"
)


def find_bid_security(notice: Notice) -> Finding | None:
    if not notice.tender.bid_security_required:
        return None
    mention = notice.find_mention(_BID_SECURITY_AMOUNT, ItemNumber.BID_SECURITY)
    return Finding(
        Subject.BID_SECURITY,
        mention.build_quotation() if mention else notice.quote_item(ItemNumber.BID_SECURITY),
        prepare=_describe_bid_security(notice.tender),
        risk=Text(
            "Wadium musi dotrzeć do zamawiającego przed terminem składania ofert.",
            "The bid security must reach the authority before the offer deadline.",
        ),
    )


def find_performance_bond(notice: Notice) -> Finding | None:
    if not notice.tender.performance_bond_required:
        return None
    mention = notice.find_mention(
        _BOND_PERCENTAGE, ItemNumber.ADDITIONAL_INFORMATION, ItemNumber.DESCRIPTION
    )
    if mention is None:
        text = Text(
            "Po wygranej trzeba wnieść zabezpieczenie umowy.",
            "The winner must provide a performance bond.",
        )
        quotation = notice.quote_item(ItemNumber.PERFORMANCE_BOND)
        return Finding(Subject.PERFORMANCE_BOND, quotation, risk=text)
    text = Text(
        "Po wygranej trzeba wnieść zabezpieczenie umowy: {percentage}% ceny.",
        "The winner must provide a performance bond of {percentage}% of the price.",
    ).format(percentage=format_number(Decimal(mention.match["percentage"].replace(",", "."))))
    return Finding(Subject.PERFORMANCE_BOND, mention.build_quotation(), risk=text)


def _describe_bid_security(tender: TenderFacts) -> Text:
    if tender.bid_security_pln is None:
        return Text("Wadium (kwotę sprawdź w SWZ)", "Bid security (see the SWZ for the amount)")
    lot_amounts = {lot.number: lot.bid_security_pln for lot in tender.lots if lot.bid_security_pln}
    amount = format_amount(tender.bid_security_pln)
    if len(set(lot_amounts.values())) > 1:
        return Text(
            "Wadium od {smallest} do {largest}, zależnie od części",
            "Bid security from {smallest} to {largest}, depending on the lot",
        ).format(smallest=amount, largest=format_amount(max(lot_amounts.values())))
    text = Text("Wadium {amount}", "Bid security of {amount}").format(amount=amount)
    if not lot_amounts:
        return text
    if len(lot_amounts) == len(tender.lots):
        return text + Text(" na każdą część", " for each lot")
    if len(lot_amounts) == 1:
        return text + Text(" na część {number}", " for lot {number}").format(
            number=min(lot_amounts)
        )
    return text + Text(" na niektóre części", " for some lots")
