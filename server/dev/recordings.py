"""Reads recorded API records, and shifts their dates so that the tenders are open."""

import gzip
import json
import re
from datetime import date, datetime, timedelta
from pathlib import Path

from dev.notices.form_values import format_json_time
from dev.samples.schedule import RESULT_HISTORY_DAYS
from namiar.bulletin.records import NoticeRecord, NoticeType
from namiar.clock import WARSAW, get_warsaw_date

BODY_DATE_FORMATS = {
    re.compile(r"(?<![\d-])\d{4}-\d\d-\d\d(?!\d)"): "%Y-%m-%d",
    re.compile(r"(?<![\d.])\d\d\.\d\d\.\d{4}(?!\d)"): "%d.%m.%Y",
}
# A date that precedes the publication by more than this is a citation, such as that of an act.
MAX_SHIFTED_DATE_AGE = timedelta(days=180)
PROCEDURE_REFERENCE = re.compile(r"\d{4}/BZP \d{8}|ocds-[0-9a-f-]+")
ONE_WEEK = timedelta(weeks=1)


def read_recordings(directory: Path) -> list[NoticeRecord]:
    """Return the records of each `<NoticeType>.jsonl.gz` file in `directory`."""
    paths = [directory / f"{notice_type}.jsonl.gz" for notice_type in NoticeType]
    return [
        json.loads(line)
        for path in paths
        if path.exists()
        for line in gzip.decompress(path.read_bytes()).splitlines()
    ]


def shift_recordings(records: list[NoticeRecord], *, today: date) -> list[NoticeRecord]:
    """Move contract notices into the last week, and spread results over the last 24 months."""
    contracts, corrections, results = (
        [record for record in records if record["noticeType"] == notice_type]
        for notice_type in (NoticeType.CONTRACT, NoticeType.CORRECTION, NoticeType.RESULT)
    )
    # The versions and corrections of one procedure share an offset, so their deadlines agree.
    procedures: dict[str, list[NoticeRecord]] = {}
    for record in contracts + corrections:
        procedures.setdefault(record.get("tenderId") or record["bzpNumber"], []).append(record)

    shifted_records = []
    for procedure_records in procedures.values():
        offset = _get_procedure_offset(procedure_records, today)
        shifted_records += [_shift_record(record, offset) for record in procedure_records]
    for index, record in enumerate(results):
        day = today - timedelta(days=1 + index * RESULT_HISTORY_DAYS // len(results))
        offset = day - _parse_date(record["publicationDate"])
        shifted_records.append(_shift_record(_unlink_result(record), offset))
    return shifted_records


def _get_procedure_offset(records: list[NoticeRecord], today: date) -> timedelta:
    """Prefer whole weeks, which keep a deadline on its weekday, unless that closes the tender."""
    last_publication_date = max(_parse_date(record["publicationDate"]) for record in records)
    max_offset = today - timedelta(days=1) - last_publication_date
    week_offset = max_offset // ONE_WEEK * ONE_WEEK
    deadlines = filter(None, (record.get("submittingOffersDate") for record in records))
    is_open = all(_parse_date(deadline) + week_offset > today for deadline in deadlines)
    return week_offset if is_open else max_offset


def _unlink_result(record: NoticeRecord) -> NoticeRecord:
    """Remove the references with which a result would close its reopened tender."""
    return record | {"tenderId": None, "htmlBody": PROCEDURE_REFERENCE.sub("", record["htmlBody"])}


def _shift_record(record: NoticeRecord, offset: timedelta) -> NoticeRecord:
    # Warsaw arithmetic keeps the time of day, and so agrees with the body across a DST change.
    timestamps = {
        name: format_json_time(datetime.fromisoformat(record[name]).astimezone(WARSAW) + offset)
        for name in ("publicationDate", "submittingOffersDate")
        if record.get(name)
    }
    first_date = _parse_date(record["publicationDate"]) - MAX_SHIFTED_DATE_AGE
    body = _shift_body_dates(record["htmlBody"], offset=offset, first_date=first_date)
    return record | timestamps | {"htmlBody": body}


def _shift_body_dates(body: str, *, offset: timedelta, first_date: date) -> str:
    def shift_date(match: re.Match[str]) -> str:
        date_format = BODY_DATE_FORMATS[match.re]
        try:
            day = datetime.strptime(match[0], date_format).replace(tzinfo=WARSAW).date()
            return (day + offset).strftime(date_format) if day >= first_date else match[0]
        except (ValueError, OverflowError):
            # Reference numbers can have the shape of a date.
            return match[0]

    for pattern in BODY_DATE_FORMATS:
        body = pattern.sub(shift_date, body)
    return body


def _parse_date(timestamp: str) -> date:
    return get_warsaw_date(datetime.fromisoformat(timestamp))
