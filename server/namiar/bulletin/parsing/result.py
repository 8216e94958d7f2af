"""Parses a `TenderResultNotice` record."""

from namiar.bulletin.notices import LotOutcome, ResultLot, ResultNotice
from namiar.bulletin.parsing.amounts import parse_amount
from namiar.bulletin.parsing.body import NoticeBody, parse_notice_body
from namiar.bulletin.parsing.fields import (
    RecordFields,
    find_bzp_number,
    parse_record_fields,
    require_value,
)
from namiar.bulletin.parsing.values import find_cpv_codes, parse_count
from namiar.bulletin.records import NoticeRecord
from namiar.text import fold_text

# Substrings of a `procedureResult` segment and of the value of item 5.1.
_OUTCOME_MARKERS = {
    "zawarcie": LotOutcome.AWARDED,
    "uniewaznienie": LotOutcome.CANCELLED,
    "rozstrzygnieto": LotOutcome.UNDECIDED,
}


def parse_result_notice(record: NoticeRecord) -> ResultNotice:
    """Return the lots that `record` covers, or raise `NoticeParseError`.

    An undivided procedure has the single lot 1.
    """
    fields = parse_record_fields(record)
    body = parse_notice_body(fields.html_body)
    lots = [
        _parse_lot(fields, lot_body, lot_number=lot_number, outcome=outcome)
        for lot_number, lot_body in (body.split_lots() or {1: body}).items()
        if (outcome := _get_outcome(fields, lot_body, lot_number=lot_number))
    ]
    return ResultNotice(
        notice_number=fields.notice_number,
        bzp_number=fields.bzp_number,
        version=fields.version,
        published_at=fields.publication_date,
        title=require_value(fields.order_object or body.get_line("2.3"), "orderObject or item 2.3"),
        procedure_id=fields.tender_id or body.get_line("2.4") or None,
        contract_bzp_number=find_bzp_number(body.get_value("2.14")),
        lots=require_value(lots, "procedureResult or item 5.1"),
    )


def _get_outcome(fields: RecordFields, body: NoticeBody, *, lot_number: int) -> LotOutcome | None:
    """Return `None` for a lot that this notice does not cover."""
    segments = dict(enumerate(fields.procedure_result.split(";"), start=1))
    text = fold_text(segments.get(lot_number) or body.get_value("5.1"))
    return next((outcome for marker, outcome in _OUTCOME_MARKERS.items() if marker in text), None)


def _parse_lot(
    fields: RecordFields, body: NoticeBody, *, lot_number: int, outcome: LotOutcome
) -> ResultLot:
    # A cancelled lot can state a winning price too.
    is_awarded = outcome is LotOutcome.AWARDED
    return ResultLot(
        lot_number=lot_number,
        outcome=outcome,
        main_cpv_code=next(iter(find_cpv_codes(body.get_value("4.5.3"))), None),
        offer_count=parse_count(body.get_value("6.1")),
        winning_price_pln=(parse_amount(body.get_value("6.4")) or None) if is_awarded else None,
        winner_name=_get_winner_name(fields, body, lot_number=lot_number) if is_awarded else None,
    )


def _get_winner_name(fields: RecordFields, body: NoticeBody, *, lot_number: int) -> str | None:
    """For a consortium, return its leader: further lines of 7.3.1 list the other members."""
    contractor = dict(enumerate(fields.contractors or [], start=1)).get(lot_number)
    json_name = contractor.contractor_name if contractor else ""
    return json_name or body.get_value("7.3.1").partition("\n")[0] or None
