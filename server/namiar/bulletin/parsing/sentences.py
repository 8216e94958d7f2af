"""Splits a notice's free text into sentences and list items."""

import re

_UPPERCASE = "A-ZĄĆĘŁŃÓŚŹŻ"
_LOWERCASE = "a-ząćęłńóśźż"
LIST_MARKER = re.compile(
    r"(?:(?:\d{1,2}(?:\.\d{1,2})*(?:\.?\)|[./])(?!\d)"
    rf"|\d{{1,2}}(?:\.\d{{1,2}})+(?= [{_UPPERCASE}])|\d(?=[{_UPPERCASE}][{_LOWERCASE}])"
    r"|\(?[a-z]\)|[a-h][./] |[IVX]{1,4}\.|[-–—−•●▪·*]) ?)+"
)
# Text pasted from a PDF has line breaks inside sentences.
_CONTINUATION_START = re.compile(rf"[{_LOWERCASE}\d(,]")
_UNFINISHED_END = re.compile(
    r"[wzio]|na|do|dla|od|po|przy|przez|oraz|lub|ze|we|nr|ul\.|im\.|pn\.:?|terenie"
    r"|miejscowości|gminy|rzecz",
    re.IGNORECASE,
)
_ABBREVIATIONS = (
    "ul al pl os im św ks gen dr prof gm woj pow dz nr art ust pkt poz zał rozdz tj tzn tzw np "
    "pn pt in min max maks ok tys sp ds dot cz ww ew ewid obr dł kat msc"
)
_NO_ABBREVIATION = "".join(rf"(?<!\b(?i:{word})\.)" for word in _ABBREVIATIONS.split())
_SENTENCE_END = re.compile(
    rf"\.(?<!\b[{_UPPERCASE}m]\.)(?<!^[\da-z]\.)(?<![ .]\d\.)(?<!^\d\d\.){_NO_ABBREVIATION}"
    rf" (?!Prawo|Kodeks|Dz\.)(?=(?:\d{{1,2}}[.)] ?)*[{_UPPERCASE}])"
    r"|; |[,.:] (?=(?:\d{1,2}|[a-z])\) |[-•] )|- (?=• )"
)


def split_sentences(text: str) -> list[str]:
    """Joining the result with spaces gives `text` with its line breaks replaced by spaces."""
    paragraphs: list[str] = []
    for line in text.splitlines():
        if paragraphs and _is_continuation(line, previous_text=paragraphs[-1]):
            paragraphs[-1] += f" {line}"
        else:
            paragraphs.append(line)
    return [
        sentence
        for paragraph in paragraphs
        for sentence in _SENTENCE_END.sub(lambda end: f"{end[0][0]}\n", paragraph).splitlines()
    ]


def remove_list_marker(sentence: str) -> str:
    marker = LIST_MARKER.match(sentence)
    return sentence[marker.end() :] if marker else sentence


def _is_continuation(line: str, *, previous_text: str) -> bool:
    if LIST_MARKER.match(line):
        return False
    last_word = previous_text.rpartition(" ")[2]
    if last_word.isalpha() and previous_text[-12:].isupper() and line[:6].isupper():
        return True
    return bool(_CONTINUATION_START.match(line) or _UNFINISHED_END.fullmatch(last_word))
