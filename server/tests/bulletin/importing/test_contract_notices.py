import asyncio
from dataclasses import replace

import pytest
from sqlalchemy import text

from dev.notices.drafts import ContractDraft, CorrectionDraft, ResultDraft
from namiar.bulletin.page_import import acquire_import_lock
from namiar.matching.models import Match
from namiar.workspace.models import Stage, WorkspaceRow
from tests.bulletin.importing.support import (
    build_contract_records,
    build_record,
    count_tenders,
    dump_database,
    get_only_tender,
    get_time,
    list_rows,
)
from tests.factories import commit_row, create_match

CONTRACT = ContractDraft(published_at=get_time(-9))
SECOND_VERSION = replace(CONTRACT, version=2, title="Budowa ronda w Zalesiu")


async def wait_until_blocking(session):
    statement = text("SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
    async with asyncio.timeout(30):
        while not await session.scalar(statement):
            pass


@pytest.mark.parametrize("drafts", [(CONTRACT, SECOND_VERSION), (SECOND_VERSION, CONTRACT)])
async def test_highest_version_is_stored(session, import_drafts, drafts):
    await import_drafts(*drafts)

    tender = await get_only_tender(session)
    assert (tender.version, tender.title) == (2, SECOND_VERSION.title)


async def test_lower_version_in_another_page_is_ignored(session, import_drafts):
    await import_drafts(replace(SECOND_VERSION, published_at=get_time(-5)), CONTRACT)

    assert (await get_only_tender(session)).version == 2


async def test_changed_notice_updates_the_tender_and_its_revision(session, import_drafts):
    await import_drafts(CONTRACT)
    previous_revision = (await get_only_tender(session)).revision

    await import_drafts(replace(CONTRACT, title="Budowa ronda"))

    tender = await get_only_tender(session)
    assert tender.title == "Budowa ronda"
    assert tender.revision > previous_revision


async def test_overwritten_deadline_field_updates_the_deadline(session, import_drafts):
    extended = replace(
        CONTRACT, deadline_at=get_time(20), original_deadline_at=CONTRACT.deadline_at
    )

    await import_drafts(CONTRACT, extended)

    assert (await get_only_tender(session)).deadline_at == get_time(20)


@pytest.mark.parametrize(
    "later_draft",
    [
        SECOND_VERSION,
        CorrectionDraft(contract=CONTRACT, published_at=get_time(-2), new_deadline_at=get_time(20)),
        ResultDraft(contract=CONTRACT, published_at=get_time(-2)),
    ],
)
async def test_update_keeps_matches_stages_and_notes(session, user, import_drafts, later_draft):
    await import_drafts(CONTRACT)
    tender = await get_only_tender(session)
    await create_match(session, user, tender)
    entry = WorkspaceRow(
        user_id=user.id, tender_id=tender.id, stage=Stage.PREPARING, note="Kosztorys"
    )
    await commit_row(session, entry)

    await import_drafts(later_draft)

    (stored_entry,) = await list_rows(session, WorkspaceRow)
    assert (stored_entry.stage, stored_entry.note) == (Stage.PREPARING, "Kosztorys")
    assert len(await list_rows(session, Match)) == 1


async def test_second_run_changes_no_row(session, stand_in, run_backfill):
    correction = CorrectionDraft(contract=CONTRACT, new_deadline_at=get_time(20))
    drafts = [CONTRACT, SECOND_VERSION, correction, ResultDraft(contract=CONTRACT), ResultDraft()]
    stand_in.publish_records(map(build_record, drafts))
    await run_backfill()
    expected_rows = await dump_database(session)

    summary = await run_backfill()

    assert summary.notice_count == len(drafts)
    assert await dump_database(session) == expected_rows


async def test_concurrent_runs_create_each_tender_once(stand_in, run_backfill, run_daily_import):
    stand_in.publish_records(build_contract_records(20))

    summaries = await asyncio.gather(run_backfill(), run_backfill(), run_daily_import())

    assert sum(summary.created_tender_count for summary in summaries) == 20


async def test_import_waits_for_another_importing_transaction(session, stand_in, run_backfill):
    stand_in.publish_records(build_contract_records(1))
    await acquire_import_lock(session)

    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(run_backfill())
        await wait_until_blocking(session)
        assert await count_tenders(session) == 0
        await session.commit()

    assert await count_tenders(session) == 1
