from dataclasses import replace
from decimal import Decimal
from itertools import permutations

import pytest

from dev.notices.drafts import ContractDraft, LotDraft, ResultDraft, ResultLotDraft
from namiar.awards.models import LotResult
from namiar.bulletin.notices import LotOutcome
from namiar.tenders.models import Tender
from tests.bulletin.importing.support import (
    build_record,
    get_only_tender,
    get_time,
    list_change_kinds,
    list_rows,
)

CONTRACT = ContractDraft(published_at=get_time(-9))
TWO_LOT_CONTRACT = replace(CONTRACT, lots=[LotDraft(), LotDraft(cpv_codes=["90910000-9"])])


def build_result(contract, day_offset, outcomes_by_lot_number):
    lots = [
        ResultLotDraft(number=number, outcome=LotOutcome(outcome))
        for number, outcome in outcomes_by_lot_number.items()
    ]
    return ResultDraft(contract=contract, published_at=get_time(day_offset), lots=lots)


async def list_lot_values(session, column_name):
    return [getattr(row, column_name) for row in await list_rows(session, LotResult)]


async def test_each_lot_is_stored_with_its_own_values(session, import_drafts):
    await import_drafts(build_result(TWO_LOT_CONTRACT, -3, {1: "cancelled", 2: "awarded"}))

    assert [
        (lot.lot_number, lot.outcome, lot.main_cpv_code, lot.winning_price_pln, lot.winner_name)
        for lot in await list_rows(session, LotResult)
    ] == [
        (1, "cancelled", "45233120-6", None, None),
        (2, "awarded", "90910000-9", 480_000, "Trakt-Bud sp. z o.o."),
    ]


async def test_award_is_a_published_result(session, import_drafts):
    await import_drafts(CONTRACT, build_result(CONTRACT, -3, {1: "awarded"}))

    assert await list_change_kinds(session) == ["result_published"]
    assert (await get_only_tender(session)).cancelled_at is None


async def test_cancellation_closes_the_tender(session, import_drafts):
    await import_drafts(CONTRACT, build_result(CONTRACT, -3, {1: "cancelled"}))

    assert await list_change_kinds(session) == ["cancelled"]
    assert (await get_only_tender(session)).cancelled_at == get_time(-3)


async def test_cancellation_of_some_lots_leaves_the_tender_open(session, import_drafts):
    await import_drafts(TWO_LOT_CONTRACT, build_result(TWO_LOT_CONTRACT, -3, {1: "cancelled"}))

    assert (await get_only_tender(session)).cancelled_at is None


@pytest.mark.parametrize("import_order", list(permutations(range(3))), ids=str)
async def test_notices_that_together_cancel_all_lots_close_the_tender_in_any_import_order(
    session, import_drafts, import_order
):
    drafts = [
        TWO_LOT_CONTRACT,
        build_result(TWO_LOT_CONTRACT, -5, {1: "cancelled"}),
        build_result(TWO_LOT_CONTRACT, -3, {2: "cancelled"}),
    ]

    await import_drafts(*(drafts[index] for index in import_order))

    assert await list_change_kinds(session) == ["result_published", "cancelled"]
    assert (await get_only_tender(session)).cancelled_at == get_time(-3)


async def test_reimported_contract_notice_does_not_undo_a_cancellation(session, import_drafts):
    cancellation = build_result(CONTRACT, -3, {1: "cancelled"})

    await import_drafts(CONTRACT, cancellation, replace(CONTRACT, title="Budowa ronda"))

    assert (await get_only_tender(session)).cancelled_at == get_time(-3)


@pytest.mark.parametrize("order_drafts", [list, reversed])
@pytest.mark.parametrize(
    ("earlier_outcome", "later_outcome", "expected_outcome"),
    [
        ("undecided", "awarded", "awarded"),
        ("cancelled", "awarded", "awarded"),
        ("awarded", "undecided", "awarded"),
    ],
)
async def test_lot_has_its_latest_decided_outcome(
    session, import_drafts, order_drafts, earlier_outcome, later_outcome, expected_outcome
):
    earlier_result = build_result(CONTRACT, -5, {1: earlier_outcome})
    later_result = build_result(CONTRACT, -3, {1: later_outcome})

    await import_drafts(*order_drafts([earlier_result, later_result]))

    assert await list_lot_values(session, "outcome") == [expected_outcome]


@pytest.mark.parametrize("order_drafts", [list, reversed])
async def test_only_the_highest_version_of_a_result_counts(session, import_drafts, order_drafts):
    first_version = build_result(TWO_LOT_CONTRACT, -3, {1: "awarded", 2: "awarded"})
    corrected_lot = ResultLotDraft(number=2, winning_price_pln=Decimal(1000))
    second_version = replace(first_version, version=2, lots=[corrected_lot])

    await import_drafts(TWO_LOT_CONTRACT, *order_drafts([first_version, second_version]))

    assert await list_lot_values(session, "winning_price_pln") == [1000]
    assert await list_change_kinds(session) == ["result_published"]


@pytest.mark.parametrize("order_drafts", [list, reversed])
async def test_procedure_id_takes_precedence_over_the_cited_notice(
    session, import_drafts, order_drafts
):
    cited_contract = ContractDraft(published_at=get_time(-7))
    misquoted_contract = replace(CONTRACT, bzp_number=cited_contract.bzp_number)
    cancellation = build_result(misquoted_contract, -3, {1: "cancelled"})

    await import_drafts(*order_drafts([CONTRACT, cited_contract, cancellation]))

    tenders = await list_rows(session, Tender)
    assert [tender.id for tender in tenders if tender.cancelled_at] == [CONTRACT.tender_id]


async def test_result_without_a_procedure_id_is_linked_by_the_cited_notice(
    session, stand_in, run_backfill, import_drafts
):
    stand_in.publish_records(
        [build_record(ResultDraft(contract=replace(CONTRACT, procedure_id="")))]
    )
    await run_backfill()

    await import_drafts(CONTRACT)

    assert await list_lot_values(session, "tender_id") == [CONTRACT.tender_id]


async def test_cancellation_does_not_close_a_later_tender_of_the_procedure(session, import_drafts):
    later_contract = ContractDraft(procedure_id=CONTRACT.procedure_id, published_at=get_time(-1))

    await import_drafts(build_result(CONTRACT, -3, {1: "cancelled"}), later_contract)

    assert (await get_only_tender(session)).cancelled_at is None
