"""The conditions on the people and the equipment that a firm must have."""

import re

from namiar.bulletin.parsing.terms import ItemNumber
from namiar.explanations.rules.findings import Finding
from namiar.explanations.rules.mentions import Mention, Notice
from namiar.explanations.rules.wording import Text, format_list
from namiar.explanations.subjects import Subject
from namiar.tenders.facts import OrderType

_CONDITIONS = ItemNumber.PARTICIPATION_CONDITIONS
# The specialities of Polish construction licences.
_SPECIALITIES = {
    r"konstrukcyjno|ogólnobudowlanej": Text("konstrukcyjno-budowlanymi", "structural"),
    r"drogow(?:ej|ą|a)\b|robót drogowych": Text("drogowymi", "road"),
    r"mostow(?:ej|ą|a)\b": Text("mostowymi", "bridge"),
    r"kolejow(?:ej|ą|a)\b": Text("kolejowymi", "railway"),
    r"hydrotechniczn": Text("hydrotechnicznymi", "hydraulic"),
    r"(?<!kanalizacji )sanitarn|cieplnych|wodociągowych|kanalizacyjnych": Text(
        "sanitarnymi", "sanitary"
    ),
    r"elektryczn|elektroenerget": Text("elektrycznymi", "electrical"),
    r"telekomunikac": Text("telekomunikacyjnymi", "telecom"),
    r"architektoniczn": Text("architektonicznymi", "architectural"),
}
_LICENCE = (
    r"\b(?:uprawnie[nń]\w* (?:budowlan|do (?:kierowania|projektowania))|specjalnoś[cć]"
    r"|kierownik\w* (?:budowy|robót)|instalacyjnej w zakresie)"
)
_SPECIALITY_LIST = r"\bspecjalnoś\w+ ?:$"
_SPECIALITY_LIST_ITEM = r"^(?:\W|\w\)) (?:inżynieryjnej |konstrukcyjno\W+)?\w+ej\b"
# What follows these words describes the person's past projects or the law, not the licence.
_LICENCE_END = re.compile(r"doświadcz|pełnił|kierował|polegając|\bustaw|rozporządz", re.IGNORECASE)
_LICENCE_MAX_LENGTH = 200
_ANY_SPECIALITY = "|".join(_SPECIALITIES)
_ALTERNATIVE_SPECIALITIES = re.compile(
    rf"(?:{_ANY_SPECIALITY})(?:\w*|\W+budowlanej),? (?:lub|albo|bądź) (?:\w+ ){{0,3}}"
    rf"(?:{_ANY_SPECIALITY})",
    re.IGNORECASE,
)
_PEOPLE = (
    r"\b(?:(?<!do )dyspon|skieruj|zatrudnia)\w*.{0,100}?\b(?:osob[aąęy]\b|osób|osobami"
    r"|pracownik|zespoł|kierowc|kierownik|lekarz|personel|kadr"
    r"|(?:z|posiadając\w+) (?:\S+ ){0,3}(?:doświadczeni|uprawnieni|kwalifikacj|wykształceni))"
)
_EQUIPMENT = (
    r"\b(?:dyspon|posiada)\w* (?:\S+ ){0,8}?(?:pojazd|samoch[oó]d|autobus|autokar|sprzęt|kopar"
    r"|ciągnik|równiar|maszyn|środk\w+ transportu)"
)


def find_staff(notice: Notice) -> Finding | None:
    has_speciality_list = notice.find_mention(_SPECIALITY_LIST, _CONDITIONS)
    pattern = f"{_LICENCE}|{_SPECIALITY_LIST_ITEM}" if has_speciality_list else _LICENCE
    licences = list(filter(_find_specialities, notice.find_mentions(pattern, _CONDITIONS)))
    if licences:
        text = _describe_licences(notice, licences)
        return Finding(Subject.STAFF, licences[0].build_quotation(), prepare=text)
    mention = notice.find_mention(_PEOPLE, _CONDITIONS) or notice.find_mention(
        r"\bwykaz\w* osób", ItemNumber.CONDITION_DOCUMENTS
    )
    if mention is None:
        return None
    text = Text("Wykaz osób z wymaganymi kwalifikacjami", "List of suitably qualified staff")
    return Finding(Subject.STAFF, mention.build_quotation(), prepare=text)


def find_equipment(notice: Notice) -> Finding | None:
    conditions = (
        mention
        for mention in notice.find_mentions(_EQUIPMENT, _CONDITIONS)
        if not mention.has_pattern(r"licencj|zezwoleni|doświadcz|uprawnie")
    )
    mention = next(conditions, None) or notice.find_mention(
        r"\bwykaz\w* (?:narzędzi|sprzętu|pojazdów)", ItemNumber.CONDITION_DOCUMENTS
    )
    if mention is None:
        return None
    text = Text("Wykaz wymaganego sprzętu lub pojazdów", "List of required equipment or vehicles")
    return Finding(Subject.EQUIPMENT, mention.build_quotation(), prepare=text)


def _find_specialities(mention: Mention) -> list[Text]:
    """Return one text per required licence. Alternative specialities share a text."""
    text = _LICENCE_END.split(mention.sentence[mention.match.start() :])[0][:_LICENCE_MAX_LENGTH]
    alternatives = _ALTERNATIVE_SPECIALITIES.search(text)
    match _match_specialities(alternatives[0] if alternatives else ""):
        case [first, second]:
            return [first + Text(" lub ", " or ") + second]
        case _:
            return _match_specialities(text)


def _match_specialities(text: str) -> list[Text]:
    return [
        name for pattern, name in _SPECIALITIES.items() if re.search(pattern, text, re.IGNORECASE)
    ]


def _describe_licences(notice: Notice, licences: list[Mention]) -> Text:
    specialities = dict.fromkeys(name for item in licences for name in _find_specialities(item))
    role = _get_role(notice, licences) if len(specialities) == 1 else Text("Osoby", "Staff")
    return Text("{role} z uprawnieniami {names}", "{role} licensed for {names} work").format(
        role=role, names=format_list(specialities)
    )


def _get_role(notice: Notice, licences: list[Mention]) -> Text:
    is_designer = any(mention.has_pattern(r"projektant|do projektowania") for mention in licences)
    is_manager = any(mention.has_pattern(r"kierownik|kierowania") for mention in licences)
    if is_designer and is_manager:
        return Text("Projektant i kierownik", "Designer and site manager")
    if is_designer:
        return Text("Projektant", "Designer")
    if notice.tender.order_type == OrderType.WORKS:
        return Text("Kierownik", "Site manager")
    return Text("Osoba", "Person")
