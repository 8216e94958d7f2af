from dataclasses import replace
from itertools import permutations

import pytest

from dev.notices.drafts import ContractDraft, CorrectionDraft
from namiar.tenders.models import TenderChange
from tests.bulletin.importing.support import (
    get_only_tender,
    get_time,
    list_change_kinds,
    list_changes,
    list_rows,
)

ORIGINAL_DEADLINE = get_time(5)
EXTENDED_DEADLINE = get_time(12)
SHORTENED_DEADLINE = get_time(8)
LATEST_DEADLINE = get_time(20)

CONTRACT = ContractDraft(published_at=get_time(-9), deadline_at=ORIGINAL_DEADLINE)
EXTENSION = CorrectionDraft(
    contract=CONTRACT, published_at=get_time(-6), new_deadline_at=EXTENDED_DEADLINE
)
SHORTENING = CorrectionDraft(
    contract=CONTRACT,
    published_at=get_time(-4),
    previous_deadline_at=EXTENDED_DEADLINE,
    new_deadline_at=SHORTENED_DEADLINE,
)
TEXT_CORRECTION = CorrectionDraft(contract=CONTRACT, published_at=get_time(-2))


def build_fetched_contract(deadline_at):
    """Return `CONTRACT` as the bulletin serves it after a correction to `deadline_at`."""
    return replace(CONTRACT, deadline_at=deadline_at, original_deadline_at=ORIGINAL_DEADLINE)


async def test_correction_moves_the_deadline(session, import_drafts):
    await import_drafts(CONTRACT, EXTENSION)

    tender = await get_only_tender(session)
    assert tender.deadline_at == EXTENDED_DEADLINE
    assert tender.original_deadline_at == ORIGINAL_DEADLINE


@pytest.mark.parametrize(
    "fetched_deadline", [ORIGINAL_DEADLINE, SHORTENED_DEADLINE], ids=["stale", "current"]
)
@pytest.mark.parametrize("import_order", list(permutations(range(3))), ids=str)
async def test_latest_published_correction_wins_in_any_import_order(
    session, import_drafts, fetched_deadline, import_order
):
    drafts = [build_fetched_contract(fetched_deadline), EXTENSION, SHORTENING]

    await import_drafts(*(drafts[index] for index in import_order))

    assert (await get_only_tender(session)).deadline_at == SHORTENED_DEADLINE
    assert await list_changes(session) == [
        ("deadline_moved", ORIGINAL_DEADLINE, EXTENDED_DEADLINE),
        ("deadline_moved", EXTENDED_DEADLINE, SHORTENED_DEADLINE),
    ]


async def test_old_correction_does_not_move_a_fetched_deadline_back(session, import_drafts):
    await import_drafts(build_fetched_contract(LATEST_DEADLINE), EXTENSION, SHORTENING)

    assert (await get_only_tender(session)).deadline_at == LATEST_DEADLINE


async def test_correction_published_after_the_fetch_replaces_the_fetched_deadline(
    session, import_drafts
):
    later_correction = replace(EXTENSION, published_at=get_time(1))

    await import_drafts(build_fetched_contract(LATEST_DEADLINE), later_correction)

    assert (await get_only_tender(session)).deadline_at == EXTENDED_DEADLINE


async def test_replayed_correction_announces_its_own_previous_deadline(session, import_drafts):
    await import_drafts(build_fetched_contract(EXTENDED_DEADLINE), EXTENSION)

    assert await list_changes(session) == [("deadline_moved", ORIGINAL_DEADLINE, EXTENDED_DEADLINE)]


async def test_correction_that_repeats_the_deadline_is_not_a_move(session, import_drafts):
    repetition = replace(TEXT_CORRECTION, new_deadline_at=EXTENDED_DEADLINE)

    await import_drafts(CONTRACT, EXTENSION, repetition)

    assert await list_change_kinds(session) == ["deadline_moved", "corrected"]


async def test_text_correction_keeps_the_corrected_deadline(session, import_drafts):
    await import_drafts(EXTENSION, TEXT_CORRECTION, CONTRACT)

    assert (await get_only_tender(session)).deadline_at == EXTENDED_DEADLINE


async def test_reimported_contract_notice_does_not_undo_a_correction(session, import_drafts):
    await import_drafts(CONTRACT, EXTENSION, replace(CONTRACT, title="Budowa ronda"))

    tender = await get_only_tender(session)
    assert (tender.title, tender.deadline_at) == ("Budowa ronda", EXTENDED_DEADLINE)


@pytest.mark.parametrize("correction", [EXTENSION, TEXT_CORRECTION])
async def test_any_correction_increases_the_revision(session, import_drafts, correction):
    await import_drafts(CONTRACT)
    previous_revision = (await get_only_tender(session)).revision

    await import_drafts(correction)

    assert (await get_only_tender(session)).revision > previous_revision


async def test_extension_reopens_a_closed_tender(session, import_drafts):
    closed_contract = replace(CONTRACT, deadline_at=get_time(-1))

    await import_drafts(closed_contract, replace(EXTENSION, contract=closed_contract))

    assert (await get_only_tender(session)).deadline_at == EXTENDED_DEADLINE


async def test_correction_of_another_notice_type_is_ignored(session, import_drafts):
    correction = replace(EXTENSION, corrected_notice_name="Ogłoszenie o wyniku postępowania")

    await import_drafts(CONTRACT, correction)

    assert await list_changes(session) == []


async def test_higher_version_of_a_correction_sets_the_deadline(session, import_drafts):
    second_version = replace(EXTENSION, version=2, new_deadline_at=LATEST_DEADLINE)

    await import_drafts(CONTRACT, EXTENSION, second_version)

    assert (await get_only_tender(session)).deadline_at == LATEST_DEADLINE


async def test_later_correction_keeps_the_id_of_an_earlier_change(session, import_drafts):
    await import_drafts(CONTRACT, EXTENSION)
    (first_change,) = await list_rows(session, TenderChange)

    await import_drafts(SHORTENING)

    assert (await list_rows(session, TenderChange))[0] == first_change
