"""Terms of the contract that affect the price of an offer."""

from collections.abc import Iterator
from typing import NamedTuple

from namiar.bulletin.parsing.terms import ItemNumber
from namiar.explanations.rules.findings import Finding
from namiar.explanations.rules.mentions import Notice
from namiar.explanations.rules.wording import Text
from namiar.explanations.subjects import Subject
from namiar.tenders.facts import OrderType

_FREE_TEXT_ITEMS = [ItemNumber.DESCRIPTION, ItemNumber.ADDITIONAL_INFORMATION]


class _Term(NamedTuple):
    subject: Subject
    item_numbers: list[ItemNumber]
    pattern: str
    risk: Text


_TERMS = (
    _Term(
        Subject.DESIGN_AND_BUILD,
        [ItemNumber.DESCRIPTION],
        r"\bzaprojektuj\W+(?:i )?(?:wy|z)?buduj",
        Text(
            "To „zaprojektuj i wybuduj”: w cenie uwzględnij też projekt.",
            "This is design and build: include the design in your price.",
        ),
    ),
    _Term(
        Subject.LUMP_SUM,
        _FREE_TEXT_ITEMS,
        r"\b(?:wynagrodzeni|cen[aąęy]\b)(?:(?!jednostk).){0,40}\bryczałt",
        Text(
            "Wynagrodzenie jest ryczałtowe: za to, co pominiesz w wycenie, nie będzie dopłaty.",
            "Payment is a lump sum: what you leave out of the price is not paid extra.",
        ),
    ),
    _Term(
        Subject.ELECTRONIC_AUCTION,
        [ItemNumber.ELECTRONIC_AUCTION],
        r"aukcj",
        Text("Po ofertach odbędzie się aukcja elektroniczna.", "An e-auction follows the offers."),
    ),
    _Term(
        Subject.EMPLOYMENT,
        [ItemNumber.PERFORMANCE_REQUIREMENTS, *_FREE_TEXT_ITEMS],
        r"\bzatrudni.{0,100}na (?:podstawie )?(?:stosunku pracy|umow[yę] o pracę)",
        Text(
            "Osoby wykonujące wskazane prace muszą mieć umowę o pracę.",
            "The people who do the listed work need employment contracts.",
        ),
    ),
    _Term(
        Subject.OPTIONS,
        [ItemNumber.OPTIONS],
        r"\bopcj|\bzwiększ|\bzmniejsz",
        Text(
            "Część zamówienia to opcja, z której zamawiający nie musi skorzystać.",
            "Part of the contract is an option that the authority need not use.",
        ),
    ),
    _Term(
        Subject.CONDITIONAL_FUNDING,
        [ItemNumber.CONDITIONAL_FUNDING],
        r"unieważni",
        Text(
            "Przetarg może zostać unieważniony, jeśli zamawiający nie dostanie środków.",
            "The tender can be cancelled if the authority does not get its funding.",
        ),
    ),
)


def find_contract_terms(notice: Notice) -> Iterator[Finding]:
    is_works = notice.tender.order_type == OrderType.WORKS
    for subject, item_numbers, pattern, risk in _TERMS:
        # A service contract that names the formula only supervises or prepares such works.
        if subject == Subject.DESIGN_AND_BUILD and not is_works:
            continue
        if mention := notice.find_mention(pattern, *item_numbers):
            yield Finding(subject, mention.build_quotation(), risk=risk)
