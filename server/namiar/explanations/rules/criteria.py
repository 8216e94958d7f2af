"""How offers are evaluated."""

import re

from namiar.bulletin.parsing.sentences import remove_list_marker
from namiar.bulletin.parsing.terms import ItemNumber
from namiar.explanations.rules.findings import Finding
from namiar.explanations.rules.mentions import QUOTATION_MAX_LENGTH, Notice
from namiar.explanations.rules.wording import Text, format_list, format_number
from namiar.explanations.subjects import Subject
from namiar.tenders.facts import Criterion, NoticeItem
from namiar.text import truncate_text

_PRICE = Text("cena", "price")
_COMMON_NAMES = {
    r"^(?:\w+ )?(?:cena|koszt)(?: (?:ofert\w+|brutto|całkowita|zamówienia))*\W*\w?\W*$": _PRICE,
    r"(?:okres|termin|długość|wydłużenie) (?:\w+ ){0,2}(?:gwarancji|rękojmi)|^gwarancj|^rękojm": (
        Text("okres gwarancji", "warranty period")
    ),
    r"doświadczeni": Text("doświadczenie", "experience"),
    r"termin\w* (?:płatności|zapłaty)": Text("termin płatności", "payment term"),
    r"reklamac": Text("czas obsługi reklamacji", "complaint handling time"),
    r"(?:termin|czas) (?:realizacji )?(?:dostaw|dowozu)": Text("termin dostawy", "delivery time"),
    r"(?:termin|czas)\w* (?:realizacji|wykonania)": Text("termin realizacji", "completion time"),
    r"czas\w* (?:reakcji|podstawienia|przystąpienia|dojazdu|rozpoczęcia)": Text(
        "czas reakcji", "response time"
    ),
    r"(?:termin|czas) (?:usunięcia|naprawy)": Text("czas naprawy", "repair time"),
    r"(?:termin|czas) wymiany": Text("czas wymiany towaru", "replacement time"),
    r"parametry techniczn": Text("parametry techniczne", "technical parameters"),
    r"^jakość": Text("jakość", "quality"),
    r"\bkar\w* umown": Text("wysokość kar umownych", "contractual penalties"),
    r"(?:aspekt|kryteri|klauzul)\w* społeczn": Text("aspekty społeczne", "social aspects"),
    r"środowiskow|ekologiczn|emisj": Text("aspekty środowiskowe", "environmental aspects"),
}
_NAME_MAX_LENGTH = 60
_LISTED_MAX_COUNT = 4


def find_criteria(notice: Notice) -> Finding | None:
    criteria = notice.tender.criteria
    if not criteria:
        return None
    text = _describe_criteria(criteria)
    if any(lot.criteria and _describe_criteria(lot.criteria) != text for lot in notice.tender.lots):
        text += Text(
            " Dotyczy to pierwszej części; nie wszystkie są oceniane tak samo.",
            " This is for the first lot; not all lots are scored alike.",
        )
    quoted_name = truncate_text(criteria[-1].name, QUOTATION_MAX_LENGTH).removesuffix("…")
    quotation = NoticeItem(item_number=ItemNumber.CRITERION_NAME.value, text=quoted_name)
    return Finding(Subject.CRITERIA, quotation, risk=text)


def _describe_criteria(criteria: list[Criterion]) -> Text:
    if len(criteria) == 1:
        return Text("Liczy się tylko {name}.", "Only {name} counts.").format(
            name=_get_short_name(criteria[0])
        )
    names = [_describe_criterion(criterion) for criterion in criteria[:_LISTED_MAX_COUNT]]
    if len(criteria) > _LISTED_MAX_COUNT:
        names.append(Text("inne kryteria", "other criteria"))
    text = Text("O wyborze decydują: {names}.", "Offers are scored on {names}.")
    weights = [criterion.weight_pct for criterion in criteria if criterion.weight_pct is not None]
    if len(weights) == len(criteria) and round(sum(weights)) != 100:
        text += Text(
            " Wagi nie sumują się do 100, więc sprawdź je w SWZ.",
            " The weights do not add up to 100, so check them in the SWZ.",
        )
    return text.format(names=format_list(names))


def _describe_criterion(criterion: Criterion) -> Text:
    name = _get_short_name(criterion)
    if criterion.weight_pct is None:
        return name
    weight = format_number(criterion.weight_pct)
    return name + Text(" ({weight}%)", " ({weight}%)").format(weight=weight)


def _get_short_name(criterion: Criterion) -> Text:
    """An uncommon name is quoted in Polish in both languages."""
    name = remove_list_marker(criterion.name).strip('„”" .:•')
    for pattern, common_name in _COMMON_NAMES.items():
        if re.search(pattern, name, re.IGNORECASE):
            return common_name
    return Text("„{name}”", "“{name}”").format(
        name=truncate_text(name.partition(":")[0].strip(), _NAME_MAX_LENGTH)
    )
