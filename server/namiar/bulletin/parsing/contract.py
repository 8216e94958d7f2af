"""Parses a `ContractNotice` record."""

import hashlib
import json
import re
from decimal import Decimal
from urllib.parse import quote

from namiar.bulletin.parsing.amounts import parse_amount
from namiar.bulletin.parsing.bid_security import parse_bid_security
from namiar.bulletin.parsing.body import NoticeBody, parse_notice_body
from namiar.bulletin.parsing.fields import RecordFields, parse_record_fields, require_value
from namiar.bulletin.parsing.lots import get_cpv_codes, get_description, parse_criteria, parse_lots
from namiar.bulletin.parsing.terms import (
    ItemNumber,
    get_other_terms,
    get_participation_conditions,
    get_required_documents,
)
from namiar.bulletin.parsing.values import (
    find_cpv_codes,
    find_timestamp,
    find_web_address,
    parse_period,
)
from namiar.bulletin.records import NoticeRecord
from namiar.tenders.facts import OrderType, ProcedureType, TenderFacts, Voivodeship, get_tender_id
from namiar.text import fold_text

NOTICE_PAGE_URL = "https://ezamowienia.gov.pl/mo-client-board/bzp/notice-details/id/"

# Keyed by the JSON field's values and by the values of item 4.1.3.
_ORDER_TYPES = {
    "Works": OrderType.WORKS,
    "Roboty budowlane": OrderType.WORKS,
    "Delivery": OrderType.SUPPLIES,
    "Dostawy": OrderType.SUPPLIES,
    "Services": OrderType.SERVICES,
    "Usługi": OrderType.SERVICES,
}
_PROCEDURE_TYPES = {
    "1.1.1": ProcedureType.BASIC_WITHOUT_NEGOTIATION,
    "1.1.2": ProcedureType.BASIC_WITH_OPTIONAL_NEGOTIATION,
    "1.1.3": ProcedureType.BASIC_WITH_NEGOTIATION,
    "1.2": ProcedureType.INNOVATION_PARTNERSHIP,
}
_BASIC_PROCEDURE_BASIS = re.compile(r"art\. 275 pkt ([123])\b")


def parse_contract_notice(record: NoticeRecord) -> TenderFacts:
    """Return the facts that `record` states, or raise `NoticeParseError`."""
    fields = parse_record_fields(record)
    body = parse_notice_body(fields.html_body)
    # Without this item, a truncated body would read as "no bid security required".
    require_value(body.get_value("6.4"), "item 6.4")

    lot_bodies = body.split_lots()
    first_lot_body = next(iter(lot_bodies.values()), body)
    bid_security_required = body.is_affirmed("6.4")
    bid_security = parse_bid_security(
        body.get_value(ItemNumber.BID_SECURITY) if bid_security_required else "",
        lot_numbers=list(lot_bodies),
    )
    lots = parse_lots(lot_bodies, bid_securities=bid_security.amounts_by_lot)
    descriptions = [lot.description for lot in lots] or [get_description(body)]
    body_cpv_codes = [code for lot in lots for code in lot.cpv_codes] or get_cpv_codes(body)
    cpv_codes = find_cpv_codes(*body_cpv_codes, fields.cpv_code)
    # Corrections overwrite the JSON deadline, while item 8.1 keeps the original one.
    original_deadline_at = find_timestamp(body.get_value("8.1"))
    deadline_at = require_value(
        fields.submitting_offers_date or original_deadline_at, "submittingOffersDate or item 8.1"
    )

    return TenderFacts(
        id=get_tender_id(fields.bzp_number),
        notice_number=fields.notice_number,
        version=fields.version,
        procedure_id=fields.tender_id or body.get_line("2.4") or None,
        title=require_value(fields.order_object or body.get_line("2.3"), "orderObject or item 2.3"),
        scope="\n".join(dict.fromkeys(descriptions)),
        order_type=_ORDER_TYPES.get(fields.order_type or body.get_value("4.1.3")),
        authority_name=require_value(
            fields.organization_name or body.get_line("1.2"), "organizationName or item 1.2"
        ),
        authority_city=fields.organization_city or body.get_line("1.5.2") or None,
        voivodeship=_get_voivodeship(fields, body),
        procedure_type=_get_procedure_type(fields, body),
        published_at=fields.publication_date,
        deadline_at=deadline_at,
        original_deadline_at=original_deadline_at or deadline_at,
        value_pln=_get_estimated_value(body),
        currency="PLN",
        main_cpv_code=next(iter(cpv_codes), None),
        cpv_codes=cpv_codes,
        lots=lots,
        bid_security_required=bid_security_required,
        bid_security_pln=bid_security.amount,
        criteria=parse_criteria(first_lot_body),
        duration=parse_period(first_lot_body.get_value("4.2.10")),
        participation_conditions=get_participation_conditions(body),
        required_documents=get_required_documents(body),
        other_terms=get_other_terms(body),
        performance_bond_required=body.is_affirmed(ItemNumber.PERFORMANCE_BOND),
        offer_validity=parse_period(body.get_value("8.4")),
        procedure_url=find_web_address(body.get_value("3.1")),
        notice_url=NOTICE_PAGE_URL + quote(require_value(fields.object_id, "objectId"), safe=""),
        raw_hash=hashlib.sha256(json.dumps(record, sort_keys=True).encode()).hexdigest(),
    )


def _get_estimated_value(body: NoticeBody) -> Decimal | None:
    """Return the stated value of this procedure. Lot values are never added up.

    When the purchase is split into several procedures (4.1.4), item 4.1.5 can cover all of them.
    """
    item_numbers = ["4.1.6", "4.1.7"] if body.is_affirmed("4.1.4") else ["4.1.6", "4.1.5", "4.1.7"]
    amounts = (parse_amount(body.get_value(number)) for number in item_numbers)
    return next(filter(None, amounts), None)


def _get_voivodeship(fields: RecordFields, body: NoticeBody) -> Voivodeship | None:
    try:
        return Voivodeship(fields.organization_province)
    except ValueError:
        name = re.sub(r"\W+", "_", fold_text(body.get_value("1.5.4"))).upper()
        return Voivodeship.__members__.get(name)


def _get_procedure_type(fields: RecordFields, body: NoticeBody) -> ProcedureType:
    """A framework agreement has its own `tenderType` codes, and item 2.17 instead of 2.16."""
    if fields.tender_type in _PROCEDURE_TYPES:
        return _PROCEDURE_TYPES[fields.tender_type]
    legal_basis = _BASIC_PROCEDURE_BASIS.search(body.get_line("2.16") or body.get_line("2.17"))
    return _PROCEDURE_TYPES[f"1.1.{legal_basis[1]}"] if legal_basis else ProcedureType.OTHER
