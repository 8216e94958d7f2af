"""Reduces a sentence of a description to what it says about the subject of the contract."""

import re

from namiar.bulletin.parsing.lot_labels import (
    LOT_NOUN_PATTERN,
    LOT_NUMBER_PATTERN,
    LOT_QUALIFIER_PATTERN,
)
from namiar.bulletin.parsing.sentences import remove_list_marker
from namiar.text import collapse_whitespace

_PUNCTUATION = " .,:;–—-"
_LOT_LABEL = (
    rf"(?:dla |w zakresie |zakres )?(?:{LOT_NOUN_PATTERN}{LOT_QUALIFIER_PATTERN}"
    rf"(?:{LOT_NUMBER_PATTERN}|\b(?-i:[A-H])\b)|{LOT_NUMBER_PATTERN} {LOT_NOUN_PATTERN}(?!\w))\)?"
    r"(?: zamówienia| postępowania)?(?: tj\.| pn\.)?"
)
_OPENING = (
    r"(?:przedmiotem|zakresem) (?:\S+ ){0,6}?(?:jest|są)\b"
    r"|(?:(?:przedmiot|zakres|zamówienie|zadanie) (?:\S+ ){0,4}?)?(?:obejmuje|stanowi)\b"
    r"(?: swoim zakresem| w szczególności| m\. ?in\.)?"
    r"|(?:krótki )?(?:nazwa|opis|przedmiot) (?:przedmiotu )?(?:zamówienia|zadania) ?(?:[:–-]|\.?$)"
)
_PREFIXES = re.compile(
    rf"(?:(?:{_LOT_LABEL}|{_OPENING}|\([^)]*\))[{_PUNCTUATION}]*)*", re.IGNORECASE
)
_DOCUMENT = re.compile(r"\b(?:si?wz|opz|idw|zał\.|załącznik|formularz|specyfikacj)", re.IGNORECASE)
_DOCUMENT_REFERENCE = re.compile(
    r"(?:\b(?:któr\w+ )?szczegółow[yeao]\b|\bzgodn\w+ z|\bwg\b|\bwedług|\bopis\w* |\bokreślon"
    r"|\bw asortymencie|\bw ilościach|\bwyszczególnion|\bwskazan|\bwymienion|\(|^(?:zał|formularz))"
    rf"(?=.*{_DOCUMENT.pattern}|.{{0,30}}(?:opis|zakres))",
    re.IGNORECASE,
)
_STOCK_ENDING = re.compile(
    r",? (?:w tym|(?:z podziałem|w podziale) na (?:\S+ )?(?:części|zada\w+|pakiet\w+)"
    r"|Zakres (?:\w+ )?obejmuje.*)$"
)
# The object of `obejmuje` is accusative: `dostawę i instalację` becomes `dostawa i instalacja`.
_LEADING_ACCUSATIVES = re.compile(r"^(?:\w+ą )?\w+ę\b(?:(?:,| i| oraz| lub) \w+)*")
_QUOTATION_MARKS = re.compile(r'[„”“"]|,,|’’')


def extract_statement(sentence: str) -> str:
    """Remove numbering, lot labels, stock openings and references to the tender documents.

    The result is empty when `sentence` consists of those alone.
    """
    text = collapse_whitespace(_QUOTATION_MARKS.sub("", remove_list_marker(sentence)))
    text = _PREFIXES.sub("", text.lstrip(_PUNCTUATION), count=1)
    text = _DOCUMENT_REFERENCE.split(text, maxsplit=1)[0].strip(_PUNCTUATION)
    text = _STOCK_ENDING.sub("", text)
    text = _LEADING_ACCUSATIVES.sub(lambda words: re.sub(r"[ąę]\b", "a", words[0]), text)
    if len(text) < 3 or _DOCUMENT.search(text):
        return ""
    return text[0].upper() + text[1:]
