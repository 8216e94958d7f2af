from dataclasses import replace
from decimal import Decimal
from itertools import permutations

import pytest

from dev.notices.drafts import ContractDraft, CorrectionDraft, LotDraft
from tests.bulletin.importing.support import dump_database, get_only_tender, get_time

REQUIREMENT_LABEL = "6.4. Zamawiający wymaga wadium"
TEXT_LABEL = "6.4.1. Informacje dotyczące wadium"

CONTRACT = ContractDraft(published_at=get_time(-9), bid_security_pln=Decimal(30_000))


def build_correction(new_item_texts, *, day_offset=-6):
    return CorrectionDraft(
        contract=CONTRACT, published_at=get_time(day_offset), new_item_texts=new_item_texts
    )


REDUCTION = build_correction({TEXT_LABEL: "Wadium wynosi 12 000,00 zł."})
LATER_REDUCTION = build_correction({TEXT_LABEL: "Wadium wynosi 8 000,00 zł."}, day_offset=-3)


@pytest.mark.parametrize("drafts", list(permutations([CONTRACT, REDUCTION, LATER_REDUCTION])))
async def test_latest_amount_applies_in_any_import_order(session, import_drafts, drafts):
    await import_drafts(*drafts)

    assert (await get_only_tender(session)).bid_security_pln == 8000


async def test_correction_waives_the_bid_security(session, import_drafts):
    await import_drafts(CONTRACT, build_correction({REQUIREMENT_LABEL: "Nie", TEXT_LABEL: ""}))

    tender = await get_only_tender(session)
    assert (tender.bid_security_required, tender.bid_security_pln) == (False, None)


async def test_corrected_text_without_an_amount_removes_the_earlier_one(session, import_drafts):
    await import_drafts(CONTRACT, build_correction({TEXT_LABEL: "Kwotę podaje zmieniona SWZ."}))

    tender = await get_only_tender(session)
    assert (tender.bid_security_required, tender.bid_security_pln) == (True, None)


async def test_correction_sets_the_amount_of_each_lot(session, import_drafts):
    await import_drafts(
        replace(CONTRACT, lots=[LotDraft(), LotDraft()]),
        build_correction({TEXT_LABEL: "Część 1: 3 000 zł, część 2: 5 000 zł"}),
    )

    assert [lot.bid_security_pln for lot in (await get_only_tender(session)).lots] == [3000, 5000]


async def test_correction_replaces_the_text_that_explanations_quote(session, import_drafts):
    await import_drafts(CONTRACT, REDUCTION)

    items = (await get_only_tender(session)).other_terms
    assert [item.text for item in items if item.item_number == "6.4.1"] == [
        "Wadium wynosi 12 000,00 zł."
    ]


async def test_correction_of_another_item_keeps_the_amount(session, import_drafts):
    await import_drafts(CONTRACT, build_correction({}))

    assert (await get_only_tender(session)).bid_security_pln == 30_000


async def test_repeated_import_changes_nothing(session, import_drafts, run_backfill):
    await import_drafts(CONTRACT, REDUCTION)
    expected_rows = await dump_database(session)

    await run_backfill()

    assert await dump_database(session) == expected_rows
