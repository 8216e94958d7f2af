"""The condition on a firm's own past contracts."""

import re
from collections.abc import Iterator

from namiar.bulletin.parsing.terms import ItemNumber
from namiar.explanations.rules.findings import Finding
from namiar.explanations.rules.mentions import Mention, Notice
from namiar.explanations.rules.wording import Text, format_amount
from namiar.explanations.subjects import Subject
from namiar.tenders.facts import OrderType

_COUNT_PATTERNS = {
    1: r"jed(?:en|n[aąoe]|nej|nego|nym)",
    2: r"dw(?:a|ie|óch|u|oma|iema)",
    3: r"trz(?:y|ech|ema)",
    4: r"czter(?:y|ech|ema)",
    5: r"pię(?:ć|ciu|cioma)",
}
_COUNT_NAMES = {
    2: Text("dwóch", "two"),
    3: Text("trzech", "three"),
    4: Text("czterech", "four"),
    5: Text("pięciu", "five"),
}
_COUNT = rf"(?P<count>[1-9][0-9]{{0,2}}|{'|'.join(_COUNT_PATTERNS.values())})"
_REQUIRED_CONTRACTS = (
    r"(?:\b(?:(?:co ?|przy)najmniej|minimum|min\.?|nie mniej niż|(?:wykona|zrealizowa)(?:ł|li)"
    r"|należycie)|(?<=w tym okresie)|(?<=^[-•–])|(?<=^\w\)))"
    rf"[ :,–-]{{0,4}}{_COUNT}(?: ?\([^)]{{1,25}}\))? (?:\w+[nw](?:e|ą|ej|ych|ego),? ){{0,2}}"
    r"(?:rob[oó]t|usług|dostaw|zamówie|zada[nń]|um[oó]w|kontrakt|inwestycj|dokumentacj"
    r"|projekt(?!an)|realizacj|opracowa|prac[eę]?\b|(?:prze|roz)?budow[ęy]\b|świadcze|wdroże"
    r"|obiekt)"
)
# The useful part of a condition follows its stock clause on firms with a shorter history.
_PAST_CONTRACTS = (
    r"(?:\b(?:wykona|zrealizowa)(?:ł|li)\b|(?<=w tym okresie)[ ,–-]+(?=\w))"
    r"(?!.*jest krótszy|wraz z)(?=.{50})"
)
_EXPERIENCE = (
    r"\b(?:wykona|zrealizowa)(?:ł|li)\b|\bw (?:okresie|ciągu) ostatnich (?!.*(?:przych|obr[oó]t))"
)
_CONTRACT_LIST = r"\bwykaz\w* (?:\w+ ){0,3}?(?:robót|usług|dostaw)\b(?! lub robót)"
_FIRM_SUBJECT = (
    r"jest krótszy|wykonawc\w+ [^,]{0,30},? (?:że|iż) (?:\w+ )?(?:wykona|zrealiz|w okresie)"
)
_SUBJECT = re.compile(
    rf"{_FIRM_SUBJECT}|(?P<person>\bosob[aąęy]\b|osobami|kierownik|projektant)", re.IGNORECASE
)
_OTHER_CONDITION = r"odpowiedzialności cywilnej|\bpolis|środk\w+ finansow|kredytow|\bdysponuj"
# In design and supervision, the amount is often the value of the works rather than the fee.
_VALUE_OF_WORKS = r"(?:wartoś|kwot|kwoci)\w+ (?:\w+ )?(?:robót|inwestycji)|\bnadz[oó]r"
_LOOKBACK_PERIOD = re.compile(rf"ostatnich {_COUNT}\S{{0,4}}(?: \([^)]*\))? lat", re.IGNORECASE)
# The Polish forms are genitive, as both `wykaz` and `potrzebujesz` require.
_CONTRACT_NAMES = {
    OrderType.WORKS: (
        Text("jednej podobnej roboty", "one similar works contract"),
        Text("robót", "works contracts"),
    ),
    OrderType.SUPPLIES: (
        Text("jednej podobnej dostawy", "one similar supply contract"),
        Text("dostaw", "supply contracts"),
    ),
    OrderType.SERVICES: (
        Text("jednej podobnej usługi", "one similar service contract"),
        Text("usług", "service contracts"),
    ),
    None: (
        Text("jednego podobnego zamówienia", "one similar contract"),
        Text("zamówień", "contracts"),
    ),
}


def find_references(notice: Notice) -> Finding | None:
    requirements = list(_find_firm_mentions(notice, _REQUIRED_CONTRACTS))
    mention = (
        next(iter(requirements), None)
        or next(_find_firm_mentions(notice, _PAST_CONTRACTS), None)
        or next(_find_firm_mentions(notice, _EXPERIENCE), None)
        or notice.find_mention(_CONTRACT_LIST, ItemNumber.CONDITION_DOCUMENTS)
    )
    if mention is None:
        return None
    _, contracts = _CONTRACT_NAMES[notice.tender.order_type]
    prepare = Text("Wykaz {contracts} z referencjami", "List of past {contracts} with references")
    return Finding(
        Subject.REFERENCES,
        mention.build_quotation(),
        prepare=prepare.format(contracts=contracts),
        risk=_describe_requirements(notice, requirements),
    )


def _find_firm_mentions(notice: Notice, pattern: str) -> Iterator[Mention]:
    """Skip the experience that is required of a site manager or another person."""
    for mention in notice.find_mentions(pattern, ItemNumber.PARTICIPATION_CONDITIONS):
        subjects = list(_SUBJECT.finditer(_get_preceding_text(notice, mention)))
        if not subjects or not subjects[-1]["person"] or mention.has_pattern(_FIRM_SUBJECT):
            yield mention


def _get_preceding_text(notice: Notice, mention: Mention) -> str:
    sentences = notice.get_sentences(ItemNumber.PARTICIPATION_CONDITIONS)
    earlier_sentences = sentences[: sentences.index(mention.sentence)]
    return " ".join([*earlier_sentences, mention.sentence[: mention.match.end()]])


def _describe_requirements(notice: Notice, requirements: list[Mention]) -> Text:
    """Give a count and an amount only when the notice has exactly one requirement."""
    if len({mention.sentence[mention.match.start() :] for mention in requirements}) == 1:
        return _describe_single_requirement(notice, requirements[0])
    _, contracts = _CONTRACT_NAMES[notice.tender.order_type]
    text = Text(
        "Potrzebujesz referencji z podobnych {contracts}.",
        "You need references from similar {contracts}.",
    ).format(contracts=contracts)
    if not requirements:
        return text
    if notice.tender.lots:
        return text + Text(
            " Sprawdź wymagania dla swojej części.", " Check what your lot requires."
        )
    return text + Text(
        " Ogłoszenie stawia tu kilka wymagań.", " The notice sets several conditions."
    )


def _describe_single_requirement(notice: Notice, mention: Mention) -> Text:
    single_contract, contracts = _CONTRACT_NAMES[notice.tender.order_type]
    count = _parse_count(mention.match["count"])
    several_contracts = Text("{count} podobnych {contracts}", "{count} similar {contracts}").format(
        count=_COUNT_NAMES.get(count, count), contracts=contracts
    )
    text = Text("Potrzebujesz ", "You need ")
    text += single_contract if count == 1 else several_contracts
    year_counts = _LOOKBACK_PERIOD.findall(_get_preceding_text(notice, mention))
    if year_counts := year_counts[-1:] or _LOOKBACK_PERIOD.findall(mention.sentence):
        period = Text(" z ostatnich {years} lat", " from the last {years} years")
        text += period.format(years=_parse_count(year_counts[0]))
    amounts = mention.find_amounts(stop_pattern=_OTHER_CONDITION)
    is_service = notice.tender.order_type == OrderType.SERVICES
    if len(amounts) == 1 and not (is_service and mention.has_pattern(_VALUE_OF_WORKS)):
        text += _get_amount_template(mention, count).format(amount=format_amount(amounts.pop()))
    return text + Text(".", ".")


def _get_amount_template(mention: Mention, count: int) -> Text:
    is_total = mention.has_pattern(r"\błączn\w+ (?:\w+ )?(?:warto|kwo)|wartoś\w+ łączn")
    is_each = mention.has_pattern(r"\bkażd[aey]")
    if count > 1 and is_total and not is_each:
        return Text(", łącznie za co najmniej {amount}", ", worth at least {amount} in total")
    if count > 1 and is_each and not is_total:
        return Text(", po co najmniej {amount}", ", worth at least {amount} each")
    return Text(" za co najmniej {amount}", ", worth at least {amount}")


def _parse_count(text: str) -> int:
    for count, pattern in _COUNT_PATTERNS.items():
        if re.fullmatch(pattern, text, re.IGNORECASE):
            return count
    return int(text)
