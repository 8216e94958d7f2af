from datetime import date, timedelta

import httpx
import psycopg
import pytest

from dev.notices.drafts import ContractDraft, CorrectionDraft
from namiar.bulletin.importer import ImportProgress
from namiar.bulletin.progress import get_last_successful_import_time
from namiar.bulletin.records import BulletinError
from namiar.clock import get_current_time
from namiar.events.publisher import EVENT_CHANNEL, EventNotification
from tests.bulletin.importing.support import (
    build_contract_records,
    build_record,
    count_tenders,
    get_date,
    get_time,
)


def get_requested_range(request):
    names = ("PublicationDateFrom", "PublicationDateTo")
    return tuple(date.fromisoformat(request.url.params[name]) for name in names)


async def interrupt_run(run_import, transport, *, failing_date):
    """Call `run_import` while the request for the results of `failing_date` fails."""

    def fail_request(request):
        first_date, last_date = get_requested_range(request)
        is_result_request = request.url.params["NoticeType"] == "TenderResultNotice"
        if is_result_request and first_date <= failing_date <= last_date:
            return httpx.Response(500)

    transport.inject_fault = fail_request
    with pytest.raises(BulletinError):
        await run_import()
    transport.inject_fault = None
    transport.requests.clear()


@pytest.fixture
def advance_days(time_machine):
    return lambda day_count: time_machine.move_to(get_current_time() + timedelta(days=day_count))


@pytest.fixture
async def list_events(database_url):
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as connection:
        await connection.execute(f"LISTEN {EVENT_CHANNEL}")

        async def list_received_events():
            return [
                EventNotification.model_validate_json(notification.payload).type
                async for notification in connection.notifies(timeout=0.3)
            ]

        yield list_received_events


def publish_corrected_contract(stand_in, *, day_offset):
    contract = ContractDraft(published_at=get_time(day_offset))
    correction = CorrectionDraft(contract=contract, published_at=get_time(day_offset))
    stand_in.publish_records(map(build_record, [contract, correction]))


async def test_first_daily_import_reads_sixty_days(session, stand_in, run_daily_import):
    for day_offset in range(-62, 1):
        stand_in.publish_records(build_contract_records(1, day_offset=day_offset))

    await run_daily_import()

    assert await count_tenders(session) == len(range(-60, 1))


async def test_daily_import_overlaps_the_last_successful_day(
    transport, run_daily_import, advance_days
):
    await run_daily_import()
    transport.requests.clear()
    advance_days(1)

    await run_daily_import()

    assert set(map(get_requested_range, transport.requests)) == {(get_date(-2), get_date(0))}


async def test_daily_import_reads_every_missed_day(
    session, stand_in, run_daily_import, advance_days
):
    await run_daily_import()
    advance_days(90)
    for day_offset in (-90, -70, -1):
        stand_in.publish_records(build_contract_records(1, day_offset=day_offset))

    await run_daily_import()

    assert await count_tenders(session) == 3


async def test_failed_daily_import_keeps_the_last_success_time(
    session, transport, run_daily_import, advance_days
):
    await run_daily_import()
    success_time = await get_last_successful_import_time(session)
    advance_days(20)

    await interrupt_run(run_daily_import, transport, failing_date=get_date(0))

    assert success_time is not None
    assert await get_last_successful_import_time(session) == success_time


async def test_backfill_does_not_shorten_the_first_daily_import(
    session, stand_in, run_backfill, run_daily_import
):
    stand_in.publish_records(build_contract_records(1, day_offset=-20))
    await run_backfill(first_date=get_date(-2))

    await run_daily_import()

    assert await count_tenders(session) == 1


async def test_backfill_does_not_move_the_daily_checkpoint(
    transport, run_backfill, run_daily_import
):
    await run_daily_import()
    await run_backfill(first_date=get_date(-400), last_date=get_date(-390))
    transport.requests.clear()

    await run_daily_import()

    assert get_requested_range(transport.requests[0]) == (get_date(-1), get_date(0))


async def test_backfill_resumes_after_the_completed_days(
    session, stand_in, transport, run_backfill
):
    stand_in.publish_records(build_contract_records(2, day_offset=-30))
    stand_in.publish_records(build_contract_records(1, day_offset=-3))
    await interrupt_run(run_backfill, transport, failing_date=get_date(-3))

    summary = await run_backfill()

    assert (summary.notice_count, await count_tenders(session)) == (1, 3)


async def test_resumed_backfill_with_a_wider_range_skips_only_the_completed_days(
    stand_in, transport, run_backfill
):
    for day_offset in (-31, -30, -3):
        stand_in.publish_records(build_contract_records(1, day_offset=day_offset))
    await interrupt_run(run_backfill, transport, failing_date=get_date(-3))

    summary = await run_backfill(first_date=get_date(-32))

    assert summary.notice_count == 2


async def test_resumed_backfill_reads_the_current_day_again(
    session, stand_in, transport, run_backfill
):
    def run_from_current_day():
        return run_backfill(first_date=get_date(0), last_date=get_date(20))

    await interrupt_run(run_from_current_day, transport, failing_date=get_date(20))
    stand_in.publish_records(build_contract_records(1, day_offset=0))

    await run_from_current_day()

    assert await count_tenders(session) == 1


async def test_backfill_of_empty_years_needs_few_requests(transport, run_backfill):
    await run_backfill(first_date=get_date(-6 * 365))

    assert len(transport.requests) <= 30


async def test_backfill_reports_its_progress(stand_in, run_backfill):
    stand_in.publish_records(build_contract_records(2))
    reports = []

    await run_backfill(on_progress=reports.append)

    assert reports[0] == ImportProgress(completed_day_count=0, total_day_count=31, notice_count=0)
    assert reports[-1] == ImportProgress(completed_day_count=31, total_day_count=31, notice_count=2)


async def test_changed_tenders_are_broadcast_once_a_run(stand_in, run_backfill, list_events):
    publish_corrected_contract(stand_in, day_offset=-30)
    publish_corrected_contract(stand_in, day_offset=-3)

    await run_backfill()

    assert await list_events() == ["tenders_changed"]


async def test_failed_run_broadcasts_its_committed_changes(
    stand_in, transport, run_backfill, list_events
):
    publish_corrected_contract(stand_in, day_offset=-3)

    await interrupt_run(run_backfill, transport, failing_date=get_date(-3))

    assert await list_events() == ["tenders_changed"]


async def test_new_tenders_are_not_broadcast(stand_in, run_backfill, list_events):
    stand_in.publish_records(build_contract_records(2))

    await run_backfill()

    assert await list_events() == []
