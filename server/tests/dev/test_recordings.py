import gzip
import json
from dataclasses import replace
from datetime import date

from dev.notices.drafts import ContractDraft, CorrectionDraft, ResultDraft, get_warsaw_time
from dev.notices.records import build_record
from dev.recordings import read_recordings, shift_recordings
from namiar.bulletin.parsing.contract import parse_contract_notice
from namiar.bulletin.parsing.correction import parse_correction_notice
from namiar.bulletin.parsing.result import parse_result_notice

# A Wednesday in summer time. The contract is from winter time, with its deadline on a Friday.
TODAY = date(2027, 7, 14)
CONTRACT = ContractDraft(
    published_at=get_warsaw_time(date(2024, 1, 15), hour=12),
    deadline_at=get_warsaw_time(date(2024, 1, 26), hour=10),
)


def shift_drafts(*drafts):
    return shift_recordings([build_record(draft) for draft in drafts], today=TODAY)


def test_directory_needs_only_one_notice_type(tmp_path):
    record = build_record(CONTRACT)
    (tmp_path / "ContractNotice.jsonl.gz").write_bytes(gzip.compress(json.dumps(record).encode()))

    assert read_recordings(tmp_path) == [record]


def test_deadline_keeps_its_weekday_and_hour_in_the_record_and_the_body():
    tender = parse_contract_notice(*shift_drafts(CONTRACT))

    expected_deadline = get_warsaw_time(date(2027, 7, 23), hour=10)
    assert tender.deadline_at == tender.original_deadline_at == expected_deadline


def test_tender_with_a_short_offer_period_is_open():
    contract = replace(CONTRACT, published_at=get_warsaw_time(date(2024, 1, 24), hour=12))

    assert parse_contract_notice(*shift_drafts(contract)).deadline_at.date() > TODAY


def test_only_current_dates_in_free_text_are_shifted():
    contract = replace(CONTRACT, description="Wizja 19.01.2024, akt z 11.09.2019, znak 27.15.2024.")

    tender = parse_contract_notice(*shift_drafts(contract))

    assert tender.scope == "Wizja 16.07.2027, akt z 11.09.2019, znak 27.15.2024."


def test_correction_is_shifted_with_its_contract():
    correction = CorrectionDraft(
        contract=CONTRACT,
        published_at=get_warsaw_time(date(2024, 1, 22), hour=12),
        new_deadline_at=get_warsaw_time(date(2024, 1, 30), hour=10),
    )

    contract_record, correction_record = shift_drafts(CONTRACT, correction)

    previous_deadline_at = parse_correction_notice(correction_record).previous_deadline_at
    assert previous_deadline_at == parse_contract_notice(contract_record).deadline_at


def test_result_does_not_refer_to_its_reopened_tender():
    result = parse_result_notice(*shift_drafts(ResultDraft(contract=CONTRACT)))

    assert (result.procedure_id, result.contract_bzp_number) == (None, None)
