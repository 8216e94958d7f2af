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

_DEADLINE_ITEM = re.compile(r"8\.1\b(?!\.\d)")
# A passage ends where the opening time or the offer validity starts: their dates look alike.
_DEADLINE_PASSAGE = re.compile(
    r"termin\w* (?:składania|złożenia) (?:(?:i|oraz) otwarcia )?ofert(.*?)(?=otwarci|związan|$)"
)
_NEW_VALUE_MARKER = re.compile(
    r"po zmianie|(?:po)?winno być|otrzymuje brzmienie|nowy termin|\bjest:|\bna(?: dzień)?:? (?=\d)"
)
_PREVIOUS_VALUE_MARKER = re.compile(r"przed zmianą|było|\bz dnia \d|bez zmian|nie ulega")


class _DeadlineChange(NamedTuple):
    previous_deadline_at: datetime | None = None
    new_deadline_at: datetime | None = None


def parse_correction_notice(record: NoticeRecord) -> CorrectionNotice:
    """Return what `record` corrects, or raise `NoticeParseError`."""
    fields = parse_record_fields(record)
    body = parse_notice_body(fields.html_body)
    corrects_contract_notice = body.get_line("3.1").lower().startswith("ogłoszenie o zamówieniu")
    change = _find_deadline_change(body) if corrects_contract_notice else _DeadlineChange()
    return CorrectionNotice(
        notice_number=fields.notice_number,
        published_at=fields.publication_date,
        corrected_bzp_number=require_value(find_bzp_number(body.get_value("3.2")), "item 3.2"),
        corrects_contract_notice=corrects_contract_notice,
        previous_deadline_at=change.previous_deadline_at,
        new_deadline_at=change.new_deadline_at,
    )


def _find_deadline_change(body: NoticeBody) -> _DeadlineChange:
    """Read the change of item 8.1, or else the free text of section IV."""
    changes = [heading.get_value() for heading in body.headings if heading.item_number == "3.4.1"]
    for text in [*filter(_DEADLINE_ITEM.match, changes), body.get_section_text("IV")]:
        change = _parse_deadline_change(collapse_whitespace(text).lower())
        if change.new_deadline_at:
            return change
    return _DeadlineChange()


def _parse_deadline_change(text: str) -> _DeadlineChange:
    passage = " ".join(_DEADLINE_PASSAGE.findall(text))
    timestamps = [find_timestamp(match[0]) for match in TIMESTAMP.finditer(passage)]
    markers = [
        marker
        for marker in _NEW_VALUE_MARKER.finditer(passage)
        if TIMESTAMP.search(passage, marker.end())
    ]
    if markers:
        boundary = markers[-1].end()
        return _DeadlineChange(
            find_timestamp(passage[:boundary]), find_timestamp(passage[boundary:])
        )
    # The marker is outside the passages when each version lists all of its dates together.
    if len(timestamps) == 2 and _NEW_VALUE_MARKER.search(text):
        return _DeadlineChange(*timestamps)
    if len(timestamps) == 1 and not _PREVIOUS_VALUE_MARKER.search(passage):
        return _DeadlineChange(new_deadline_at=timestamps[0])
    return _DeadlineChange()
