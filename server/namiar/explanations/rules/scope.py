"""Summarises what a tender covers in a few sentences."""

import re
from itertools import takewhile

from namiar.bulletin.parsing.sentences import LIST_MARKER
from namiar.bulletin.parsing.statements import extract_statement
from namiar.bulletin.parsing.terms import ItemNumber
from namiar.cpv.vocabulary import get_cpv_label
from namiar.explanations.rules.mentions import Notice
from namiar.explanations.rules.wording import Text, format_amount, format_date, format_duration
from namiar.language import Language
from namiar.tenders.facts import Period, TenderFacts
from namiar.text import truncate_text

_SUBJECT_MAX_LENGTH = 220
_SUBJECT_MIN_LENGTH = 30
_LIST_ITEM_MAX_LENGTH = 80
_LIST_ITEM_MAX_COUNT = 4
_SEARCHED_SENTENCE_COUNT = 8
_SUBJECT_SENTENCE = re.compile(r"^[\W\d]*przedmiotem (?:\S+ ){0,4}(?:jest|są)\b", re.IGNORECASE)
_OPTIONAL_CLAUSE = re.compile(r",? (?:\(|w ramach|wraz z|zgodnie z|w celu|w tym)|, (?:któr|\w+ąc)")
_LIST_INTRODUCTION = re.compile(
    r"\b(?:zakres\b|obejm|składa się|polega\b|przewiduje się).*:$", re.IGNORECASE
)


def build_scope(notice: Notice, language: Language) -> str:
    tender = notice.tender
    texts = [
        _describe_subject(notice),
        _describe_lots(notice),
        _describe_duration(tender),
        _describe_value(tender),
    ]
    return " ".join(text.get_translation(language) for text in texts if text)


def _describe_subject(notice: Notice) -> Text:
    """The notice is Polish, so the English text has the CPV labels and quotes the subject."""
    tender = notice.tender
    sentences = [] if tender.lots else notice.get_sentences(ItemNumber.DESCRIPTION)
    subject = _shorten_subject(_find_subject(tender, sentences))
    polish = _end_sentence(subject)
    if work_items := _find_work_items(sentences):
        polish += _end_sentence(f" W zakresie m.in.: {'; '.join(work_items)}")
    english = f"In the notice's words: “{subject}”."
    cpv_codes = tender.cpv_codes[:_LIST_ITEM_MAX_COUNT]
    if labels := [label for code in cpv_codes if (label := get_cpv_label(code, Language.ENGLISH))]:
        english = f"{'; '.join([labels[0], *map(_lower_initial, labels[1:])])}. {english}"
    return Text(polish, english)


def _find_subject(tender: TenderFacts, sentences: list[str]) -> str:
    """Return the description's own statement of the subject, or else the title."""
    for index, sentence in enumerate(sentences[:_SEARCHED_SENTENCE_COUNT]):
        statement = extract_statement(sentence)
        is_plain_opening = index == 0 and sentence.startswith(statement)
        is_complete = len(statement) >= _SUBJECT_MIN_LENGTH and not sentence.endswith(":")
        if is_complete and (is_plain_opening or _SUBJECT_SENTENCE.match(sentence)):
            return statement
    return extract_statement(tender.title) or tender.title


def _shorten_subject(subject: str) -> str:
    """Drop whole trailing clauses where possible, so that the result is still a sentence."""
    if len(subject) <= _SUBJECT_MAX_LENGTH:
        return subject
    clauses = list(_OPTIONAL_CLAUSE.finditer(subject, 2 * _SUBJECT_MIN_LENGTH, _SUBJECT_MAX_LENGTH))
    return (
        subject[: clauses[-1].start()] if clauses else truncate_text(subject, _SUBJECT_MAX_LENGTH)
    )


def _find_work_items(sentences: list[str]) -> list[str]:
    """Return the short items of the first list that follows a phrase like `Zakres obejmuje:`."""
    for index, sentence in enumerate(sentences[:_SEARCHED_SENTENCE_COUNT]):
        if _LIST_INTRODUCTION.search(sentence):
            list_items = takewhile(LIST_MARKER.match, sentences[index + 1 :])
            statements = map(extract_statement, (item for item in list_items if ":" not in item))
            items = list(takewhile(lambda item: 0 < len(item) <= _LIST_ITEM_MAX_LENGTH, statements))
            if len(items) > 1:
                return [_lower_initial(item) for item in items[:_LIST_ITEM_MAX_COUNT]]
    return []


def _describe_lots(notice: Notice) -> Text | None:
    lot_count = len(notice.tender.lots)
    if lot_count < 2:
        return None
    return Text(
        "Zamówienie ma {lot_count} części, o które można ubiegać się osobno.",
        "There are {lot_count} lots, which you can bid for separately.",
    ).format(lot_count=lot_count)


def _describe_duration(tender: TenderFacts) -> Text | None:
    if len({lot.duration for lot in tender.lots if lot.duration}) > 1:
        return Text("Czas realizacji zależy od części.", "The duration depends on the lot.")
    match tender.duration:
        case Period(count=int(count), unit=unit) if unit:
            text = Text("Czas realizacji: {duration}.", "Duration: {duration}.")
            return text.format(duration=format_duration(count, unit))
        case Period(starts_on=starts_on, ends_on=ends_on) if starts_on and ends_on:
            text = Text("Realizacja od {start} do {end}.", "Runs from {start} to {end}.")
            return text.format(start=format_date(starts_on), end=format_date(ends_on))
        case Period(ends_on=ends_on) if ends_on:
            return Text("Realizacja do {end}.", "Runs until {end}.").format(
                end=format_date(ends_on)
            )
    return None


def _describe_value(tender: TenderFacts) -> Text | None:
    if tender.value_pln is None:
        return None
    text = Text("Szacowana wartość: {amount} netto.", "Estimated value: {amount} net.")
    return text.format(amount=format_amount(tender.value_pln))


def _end_sentence(text: str) -> str:
    return text if text.endswith(("…", ".")) else f"{text}."


def _lower_initial(text: str) -> str:
    """An initial abbreviation such as `LED` keeps its case."""
    return text if text[:2].isupper() else text[0].lower() + text[1:]
