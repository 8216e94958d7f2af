"""Whatever a record contains, a parser returns storable values or raises `NoticeParseError`."""

import re
from datetime import UTC, datetime
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic_core import to_json

from dev.notices.drafts import ContractDraft, CorrectionDraft, LotDraft, ResultDraft
from dev.notices.records import build_contract_record, build_correction_record, build_result_record
from namiar.bulletin.notices import NoticeParseError
from namiar.bulletin.parsing.contract import parse_contract_notice
from namiar.bulletin.parsing.correction import parse_correction_notice
from namiar.bulletin.parsing.result import parse_result_notice

CONTRACT = ContractDraft(lots=[LotDraft(bid_security_pln=Decimal(500)), LotDraft()])
CORRECTION = CorrectionDraft(new_deadline_at=datetime(2027, 1, 22, 10, tzinfo=UTC))
RECORDS_BY_PARSER = {
    parse_contract_notice: build_contract_record(CONTRACT),
    parse_correction_notice: build_correction_record(CORRECTION),
    parse_result_notice: build_result_record(ResultDraft(contract=CONTRACT)),
}
JSON_VALUES = st.recursive(
    st.none()
    | st.booleans()
    | st.integers()
    | st.floats()
    | st.text()
    | st.sampled_from(["\x00", "\ud800", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59Z"]),
    lambda values: st.lists(values) | st.dictionaries(st.just("contractorName"), values),
    max_leaves=3,
)
FRAGMENTS = st.sampled_from(
    [
        *("Część ", "II", "pıerwsza", " - ", "zł", ",", "9" * 5000, "٣", "²", "1", " "),
        *("&#0;", "&#xD800;", "\x00", "<br/>", "<h3>", "2027-02-31 10:00", "do ", " dni"),
    ]
)

pytestmark = pytest.mark.parametrize("parse_notice", RECORDS_BY_PARSER)


def assert_storable_or_rejected(parse_notice, **fields):
    try:
        result = parse_notice(RECORDS_BY_PARSER[parse_notice] | fields)
    except NoticeParseError as error:
        result = str(error)
    # `to_json` raises on a lone surrogate.
    assert rb"\u0000" not in to_json(result)


def test_unmodified_record_is_parsed(parse_notice):
    record = RECORDS_BY_PARSER[parse_notice]

    assert parse_notice(record).notice_number == record["noticeNumber"]


@given(data=st.data())
def test_truncated_body(parse_notice, data):
    html = RECORDS_BY_PARSER[parse_notice]["htmlBody"]
    length = data.draw(st.integers(0, len(html)))

    assert_storable_or_rejected(parse_notice, htmlBody=html[:length])


@given(data=st.data(), boundary=st.sampled_from(["(?=<)", "(?=<h[23])"]))
def test_rearranged_body(parse_notice, data, boundary):
    fragments = re.split(boundary, RECORDS_BY_PARSER[parse_notice]["htmlBody"])
    html = "".join(data.draw(st.permutations(fragments)))

    assert_storable_or_rejected(parse_notice, htmlBody=html)


@given(text=st.lists(FRAGMENTS | st.text(max_size=3), min_size=1).map("".join))
def test_unexpected_text_in_every_item(parse_notice, text):
    item_numbers = ["3.4.1", "4.1.5", "4.2.2", "4.2.10", "4.3.6", "6.1", "6.4.1", "8.1", "8.4"]
    items = "".join(f"<h3>{number}.) Pozycja</h3>{text}" for number in item_numbers)
    html = f"<h3>Część 1</h3>{items}{RECORDS_BY_PARSER[parse_notice]['htmlBody']}"

    assert_storable_or_rejected(parse_notice, htmlBody=html)


@given(data=st.data())
def test_null_or_mistyped_json_fields(parse_notice, data):
    field_names = st.sampled_from(list(RECORDS_BY_PARSER[parse_notice]))
    fields = data.draw(st.dictionaries(field_names, JSON_VALUES, max_size=3))

    assert_storable_or_rejected(parse_notice, **fields)
