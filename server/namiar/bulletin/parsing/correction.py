"""Parses a `NoticeUpdateNotice` record."""

import re
from datetime import datetime
from typing import NamedTuple

from namiar.bulletin.notices import CorrectionNotice
from namiar.bulletin.parsing.body import NoticeBody, parse_notice_body
from namiar.bulletin.parsing.fields import find_bzp_number, parse_record_fields, require_value
from namiar.bulletin.parsing.values import TIMESTAMP, find_timestamp
from namiar.bulletin.records import NoticeRecord
from namiar.text import collapse_whitespace

# A passage ends where another date starts: the opening time, the offer validity, an old deadline.
_DEADLINE_PASSAGE = re.compile(
    r"termin\w* (?:składania|złożenia) (?:(?:i|oraz) otwarcia )?ofert(.*?)"
    r"(?=otwarci|związan|dotychczas|zamiast|poprzedni|termin\w* (?:składania|złożenia)|$)"
)
_NEW_VALUE_MARKER = re.compile(
    r"po zmianie|(?:po)?winno być|otrzymuje brzmienie|nowy termin|\bjest:|\bna(?: dzień)?:? (?=\d)"
)
_PREVIOUS_VALUE_MARKER = re.compile(r"przed zmianą|było|\bz(?: dnia)? \d|bez zmian|nie ulega")


class _ItemChange(NamedTuple):
    previous_text: str
    new_text: str


class _DeadlineChange(NamedTuple):
    previous_deadline_at: datetime | None = None
    new_deadline_at: datetime | None = None


def parse_correction_notice(record: NoticeRecord) -> CorrectionNotice:
    """Return what `record` corrects, or raise `NoticeParseError`."""
    fields = parse_record_fields(record)
    body = parse_notice_body(fields.html_body)
    corrects_contract_notice = body.get_line("3.1").lower().startswith("ogłoszenie o zamówieniu")
    change = _find_deadline_change(body) if corrects_contract_notice else _DeadlineChange()
    bid_security_required, bid_security_text = _find_bid_security_change(body)
    return CorrectionNotice(
        notice_number=fields.notice_number,
        published_at=fields.publication_date,
        corrected_bzp_number=require_value(find_bzp_number(body.get_value("3.2")), "item 3.2"),
        corrects_contract_notice=corrects_contract_notice,
        previous_deadline_at=change.previous_deadline_at,
        new_deadline_at=change.new_deadline_at,
        bid_security_required=bid_security_required,
        bid_security_text=bid_security_text,
    )


def _find_item_change(body: NoticeBody, item_number: str) -> _ItemChange | None:
    for heading in body.headings:
        text = heading.get_value()
        if heading.item_number == "3.4.1" and re.match(
            rf"{re.escape(item_number)}\b(?!\.\d)", text
        ):
            previous_text, _, new_text = text.partition("Po zmianie")
            return _ItemChange(previous_text, new_text.lstrip(":").strip())
    return None


def _find_bid_security_change(body: NoticeBody) -> tuple[bool | None, str]:
    """Return whether a bid security is now required, and the new text of item 6.4.1."""
    text_change = _find_item_change(body, "6.4.1")
    new_text = text_change.new_text if text_change else ""
    if requirement_change := _find_item_change(body, "6.4"):
        is_required = requirement_change.new_text == "Tak"
        return is_required, new_text if is_required else ""
    return (True, new_text) if text_change else (None, "")


def _find_deadline_change(body: NoticeBody) -> _DeadlineChange:
    """Read the change of item 8.1, or else the free text of section IV."""
    if change := _find_item_change(body, "8.1"):
        return _DeadlineChange(
            find_timestamp(change.previous_text), find_timestamp(change.new_text)
        )
    return _parse_free_text(collapse_whitespace(body.get_section_text("IV")).lower())


def _parse_free_text(text: str) -> _DeadlineChange:
    passages = [match for match in _DEADLINE_PASSAGE.finditer(text) if TIMESTAMP.search(match[1])]
    if not passages:
        return _DeadlineChange()
    last_passage = passages[-1][1]
    *earlier_texts, new_text = _NEW_VALUE_MARKER.split(last_passage)
    if len(TIMESTAMP.findall(new_text)) != 1 or _PREVIOUS_VALUE_MARKER.search(new_text):
        return _DeadlineChange()
    if len(passages) == 1:
        return _DeadlineChange(find_timestamp(" ".join(earlier_texts)), find_timestamp(new_text))
    # Each version of the text lists all of its dates, with the marker between the versions.
    if _NEW_VALUE_MARKER.search(text, passages[0].start(1), passages[-1].end()):
        return _DeadlineChange(find_timestamp(passages[0][1]), find_timestamp(new_text))
    return _DeadlineChange()
