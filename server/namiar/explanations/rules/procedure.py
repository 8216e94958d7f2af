"""Risks in the procedure itself: who may bid, the site visit, the deadline and the lots."""

from namiar.bulletin.parsing.terms import ItemNumber
from namiar.clock import get_warsaw_date
from namiar.explanations.rules.findings import Finding
from namiar.explanations.rules.mentions import Notice
from namiar.explanations.rules.wording import Text, format_duration
from namiar.explanations.subjects import Subject
from namiar.tenders.facts import DurationUnit, OrderType, ProcedureType

# The statutory minimum is 7 days, and 14 for works (Prawo zamówień publicznych, art. 283).
_SHORT_DEADLINE_MAX_DAYS = 8
_SHORT_WORKS_DEADLINE_MAX_DAYS = 14

_SITE_VISIT = r"\bwizj[aąięe] (?:lokaln|w terenie)"
_OPTIONAL_WORDS = (
    r"\b(?:zalec|wskazane|pożądane|możliwoś|mo(?:że|gą)\b|dopuszcza|umożliwi|chc[eą]|zainteresowan)"
)
_OPTIONAL_VISIT = rf"{_OPTIONAL_WORDS}.{{0,120}}{_SITE_VISIT}"
_MANDATORY_VISIT = (
    rf"\b(?:wymaga|musi|obowiąz[ek]|zobligowan|zobowiązan).{{0,80}}{_SITE_VISIT}"
    rf"|{_SITE_VISIT}.{{0,40}}(?:obowiązkow|obligatoryjn|wymagan[ae]\b)"
    rf"|\bbez .{{0,20}}{_SITE_VISIT}.*odrzuc"
)
_SITE_VISIT_ITEMS = (
    ItemNumber.DESCRIPTION,
    ItemNumber.PARTICIPATION_CONDITIONS,
    ItemNumber.OTHER_DOCUMENTS,
    ItemNumber.ADDITIONAL_INFORMATION,
)
_NEGOTIATION_RISKS = {
    ProcedureType.BASIC_WITH_OPTIONAL_NEGOTIATION: Text(
        "Negocjacje są możliwe, ale niepewne, więc od razu podaj dobrą cenę.",
        "The authority may skip negotiations, so offer a good price from the start.",
    ),
    ProcedureType.BASIC_WITH_NEGOTIATION: Text(
        "Po pierwszej ofercie czekają Cię negocjacje i oferta ostateczna.",
        "Negotiations and a final offer follow your first offer.",
    ),
}


def find_site_visit(notice: Notice) -> Finding | None:
    requirements = [
        *notice.find_mentions(_MANDATORY_VISIT, *_SITE_VISIT_ITEMS),
        # A confirmation of the visit among the offer's documents implies the visit.
        *notice.find_mentions(rf"{_SITE_VISIT}(?!.*dotyczy)", ItemNumber.OTHER_DOCUMENTS),
    ]
    for requirement in requirements:
        if not requirement.has_pattern(_OPTIONAL_VISIT):
            return Finding(
                Subject.SITE_VISIT,
                requirement.build_quotation(),
                prepare=Text("Udział w wizji lokalnej", "Attend the site visit"),
                risk=Text(
                    "Wizja lokalna jest obowiązkowa. Bez niej oferta może zostać odrzucona.",
                    "The site visit is mandatory. Without it, your offer can be rejected.",
                ),
            )
    mention = notice.find_mention(_OPTIONAL_VISIT, *_SITE_VISIT_ITEMS)
    if mention is None:
        return None
    text = Text(
        "Przed wyceną warto skorzystać z wizji lokalnej.",
        "A site visit is possible and worth making before you set a price.",
    )
    return Finding(Subject.SITE_VISIT, mention.build_quotation(), risk=text)


def find_short_deadline(notice: Notice) -> Finding | None:
    """Count from the publication date rather than from today, because explanations are cached."""
    tender = notice.tender
    day_count = (get_warsaw_date(tender.deadline_at) - get_warsaw_date(tender.published_at)).days
    is_works = tender.order_type == OrderType.WORKS
    max_day_count = _SHORT_WORKS_DEADLINE_MAX_DAYS if is_works else _SHORT_DEADLINE_MAX_DAYS
    if not 0 < day_count <= max_day_count:
        return None
    text = Text(
        "Mało czasu na ofertę: {duration} od ogłoszenia.",
        "Little time for the offer: {duration} from publication.",
    ).format(duration=format_duration(day_count, DurationUnit.DAYS))
    return Finding(Subject.SHORT_DEADLINE, risk=text)


def find_lot_limit(notice: Notice) -> Finding | None:
    if mention := notice.find_mention("jedną część", ItemNumber.LOTS_PER_OFFER):
        text = Text("Ofertę możesz złożyć tylko na jedną część.", "You can bid for one lot only.")
        return Finding(Subject.LOTS, mention.build_quotation(), risk=text)
    mention = notice.find_mention(r"\b[1-9][0-9]{0,3}$", ItemNumber.LOTS_PER_CONTRACTOR)
    lot_count = len(notice.tender.lots)
    if mention is None or int(mention.match[0]) >= lot_count:
        return None
    text = Text(
        "Możesz wygrać najwyżej {limit} z {lot_count} części.",
        "You can win at most {limit} of the {lot_count} lots.",
    ).format(limit=mention.match[0], lot_count=lot_count)
    return Finding(Subject.LOTS, mention.build_quotation(), risk=text)


def find_negotiation(notice: Notice) -> Finding | None:
    text = _NEGOTIATION_RISKS.get(notice.tender.procedure_type)
    return Finding(Subject.NEGOTIATION, risk=text) if text else None


def find_reservation(notice: Notice) -> Finding | None:
    quotation = notice.quote_item(ItemNumber.RESERVED_FOR_SHELTERED_EMPLOYERS) or notice.quote_item(
        ItemNumber.RESERVED_FOR_SOCIAL_ENTERPRISES
    )
    if quotation is None:
        return None
    text = Text(
        "Zamówienie jest zastrzeżone, np. dla zakładów pracy chronionej i spółdzielni socjalnych.",
        "The contract is reserved for bidders such as sheltered workshops and social enterprises.",
    )
    return Finding(Subject.RESERVED_CONTRACT, quotation, risk=text)
