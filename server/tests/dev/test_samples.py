from collections import Counter
from datetime import date, timedelta

import pytest

from dev.notices.drafts import ContractDraft, CorrectionDraft, ResultDraft
from dev.notices.records import build_record
from dev.samples.catalogue import TRADES_BY_NAME
from dev.samples.schedule import draft_scheduled_notices
from namiar.bulletin.parsing.contract import parse_contract_notice
from namiar.bulletin.parsing.correction import parse_correction_notice
from namiar.bulletin.parsing.result import parse_result_notice
from namiar.cpv.vocabulary import get_cpv_category

TODAY = date(2027, 3, 24)


def group_drafts_by_type(today):
    drafts = list(draft_scheduled_notices(today))
    return {
        draft_type: [draft for draft in drafts if isinstance(draft, draft_type)]
        for draft_type in (ContractDraft, CorrectionDraft, ResultDraft)
    }


@pytest.fixture(scope="module")
def drafts_by_type():
    return group_drafts_by_type(TODAY)


@pytest.fixture
def contracts(drafts_by_type):
    return drafts_by_type[ContractDraft]


def test_titles_are_distinct(contracts):
    assert len({contract.title for contract in contracts}) == len(contracts) >= 120


def test_notice_numbers_are_distinct(drafts_by_type):
    numbers = [draft.bzp_number for drafts in drafts_by_type.values() for draft in drafts]

    assert len(set(numbers)) == len(numbers)


def test_every_tender_is_open(contracts):
    assert all(
        contract.published_at.date() < TODAY < contract.deadline_at.date() for contract in contracts
    )


def test_cpv_codes_exist(contracts):
    parts = [part for contract in contracts for part in (contract, *contract.lots)]

    assert all(get_cpv_category(code).code == code for part in parts for code in part.cpv_codes)


def test_contracts_parse_to_their_drafts(contracts):
    for contract in contracts:
        tender = parse_contract_notice(build_record(contract))

        assert tender.title == contract.title
        assert tender.deadline_at == contract.deadline_at
        assert tender.value_pln == contract.value_pln
        assert tender.procedure_url == contract.procedure_url
        assert tender.participation_conditions == contract.participation_conditions
        assert {
            item.name: item.weight_pct for item in tender.criteria
        } == contract.criterion_weights


def test_bid_security_parses_to_its_draft(contracts):
    for contract in contracts:
        lot_amounts = [lot.bid_security_pln for lot in contract.lots]
        expected_amount = min(filter(None, lot_amounts), default=contract.bid_security_pln)

        tender = parse_contract_notice(build_record(contract))

        assert tender.bid_security_required == bool(expected_amount or contract.bid_security_text)
        assert tender.bid_security_pln == expected_amount
        assert [lot.bid_security_pln for lot in tender.lots] == lot_amounts


def test_correction_parses_to_its_draft(drafts_by_type):
    draft = drafts_by_type[CorrectionDraft][0]

    correction = parse_correction_notice(build_record(draft))

    assert correction.corrected_bzp_number == draft.contract.bzp_number
    assert correction.previous_deadline_at == draft.contract.deadline_at
    assert correction.new_deadline_at == draft.new_deadline_at


@pytest.mark.parametrize("lot_count", [1, 3])
def test_result_parses_to_its_draft(drafts_by_type, lot_count):
    draft = next(draft for draft in drafts_by_type[ResultDraft] if len(draft.lots) == lot_count)

    result = parse_result_notice(build_record(draft))

    assert [(lot.offer_count, lot.winning_price_pln, lot.winner_name) for lot in result.lots] == [
        (lot.offer_count, lot.winning_price_pln, lot.winner_name) for lot in draft.lots
    ]


def test_only_translation_has_too_few_results_for_statistics(drafts_by_type):
    counts = Counter(draft.contract.cpv_codes[0][:5] for draft in drafts_by_type[ResultDraft])

    assert {
        name
        for name, trade in TRADES_BY_NAME.items()
        if any(counts[sample.cpv_codes[0][:5]] < 3 for sample in trade.tenders)
    } == {"translation"}


def test_later_day_repeats_a_notice_with_the_same_body(contracts):
    bodies = {contract.bzp_number: build_record(contract)["htmlBody"] for contract in contracts}

    later_contracts = group_drafts_by_type(TODAY + timedelta(days=4))[ContractDraft]

    assert {
        build_record(contract)["htmlBody"] == bodies[contract.bzp_number]
        for contract in later_contracts
        if contract.bzp_number in bodies
    } == {True}
