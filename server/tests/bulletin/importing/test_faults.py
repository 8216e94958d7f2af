from decimal import Decimal

import httpx
import pytest

from dev.notices.drafts import ContractDraft, CorrectionDraft, ResultDraft, ResultLotDraft
from namiar.awards.models import LotResult
from namiar.bulletin.models import FailedNotice
from namiar.bulletin.progress import get_last_successful_import_time
from namiar.bulletin.records import BulletinError
from tests.bulletin.importing.support import (
    build_contract_records,
    build_record,
    count_tenders,
    get_only_tender,
    list_change_kinds,
    list_rows,
)

TWO_PAGE_RECORD_COUNT = 103


def raise_timeout():
    raise httpx.ReadTimeout("simulated timeout")


def raise_connection_error():
    raise httpx.ConnectError("simulated refusal")


TRANSIENT_FAULTS = {
    "403": lambda: httpx.Response(403, html="<h1>Forbidden</h1>"),
    "500": lambda: httpx.Response(500),
    "timeout": raise_timeout,
    "connection_error": raise_connection_error,
    "object_body": lambda: httpx.Response(200, json={"error": "unavailable"}),
    "null_body": lambda: httpx.Response(200, text="null"),
    "html_body": lambda: httpx.Response(200, html="<h1>Przerwa techniczna</h1>"),
    "truncated_body": lambda: httpx.Response(200, text='[{"objectId": "0'),
}
FAULTS = TRANSIENT_FAULTS | {"404": lambda: httpx.Response(404, json=[])}


@pytest.fixture(scope="module")
def two_page_records():
    return build_contract_records(TWO_PAGE_RECORD_COUNT, day_offset=-5)


def is_next_page(request):
    return "SearchAfter" in request.url.params


@pytest.mark.parametrize("fault_name", TRANSIENT_FAULTS)
async def test_transient_fault_is_retried_within_the_run(
    session, stand_in, transport, run_daily_import, fault_name
):
    stand_in.publish_records(build_contract_records(2, day_offset=-59))
    pending_faults = [FAULTS[fault_name]] * 2
    transport.inject_fault = lambda request: pending_faults.pop()() if pending_faults else None

    await run_daily_import()

    assert await count_tenders(session) == 2


@pytest.mark.parametrize("fault_name", FAULTS)
async def test_next_run_completes_a_day_that_failed_between_two_pages(
    session, stand_in, transport, run_daily_import, two_page_records, fault_name
):
    stand_in.publish_records(two_page_records)
    transport.inject_fault = lambda request: FAULTS[fault_name]() if is_next_page(request) else None
    with pytest.raises(BulletinError):
        await run_daily_import()
    transport.inject_fault = None

    summary = await run_daily_import()

    assert summary.created_tender_count == 3
    assert await count_tenders(session) == TWO_PAGE_RECORD_COUNT


async def test_next_run_completes_a_day_whose_cursor_did_not_advance(
    session, stand_in, transport, run_daily_import, two_page_records
):
    def ignore_cursor(request):
        request.url = request.url.copy_remove_param("SearchAfter")

    stand_in.publish_records(two_page_records)
    transport.inject_fault = ignore_cursor
    with pytest.raises(BulletinError, match="cursor did not advance"):
        await run_daily_import()
    transport.inject_fault = None

    await run_daily_import()

    assert await count_tenders(session) == TWO_PAGE_RECORD_COUNT


async def test_record_repeated_in_one_reply_is_stored_once(session, transport, run_daily_import):
    contract = ContractDraft()
    drafts = [contract, CorrectionDraft(contract=contract), ResultDraft(contract=contract)]
    records_by_type = {record["noticeType"]: record for record in map(build_record, drafts)}

    def repeat_record(request):
        record = records_by_type[request.url.params["NoticeType"]]
        return httpx.Response(200, json=[] if is_next_page(request) else [record, record])

    transport.inject_fault = repeat_record

    await run_daily_import()

    assert await count_tenders(session) == 1
    assert len(await list_rows(session, LotResult)) == 1
    assert await list_change_kinds(session) == ["corrected", "result_published"]


async def test_nul_characters_are_removed(session, stand_in, run_daily_import):
    contract = ContractDraft(title="Remont\x00 mostu", description="Wymiana\x00 barier.")
    result = ResultDraft(contract=contract, lots=[ResultLotDraft(winner_name="Most\x00-Bud")])
    stand_in.publish_records(map(build_record, [contract, result]))

    await run_daily_import()

    tender = await get_only_tender(session)
    (lot_result,) = await list_rows(session, LotResult)
    assert (tender.title, tender.scope) == ("Remont mostu", "Wymiana barier.")
    assert lot_result.winner_name == "Most-Bud"


async def test_unparsable_notice_is_recorded_and_the_rest_is_imported(
    session, stand_in, run_daily_import
):
    broken_record, *records = build_contract_records(3)
    stand_in.publish_records([broken_record | {"htmlBody": None}, *records])

    summary = await run_daily_import()

    (failure,) = await list_rows(session, FailedNotice)
    assert failure.record_id == broken_record["noticeNumber"]
    assert (summary.failed_notice_count, await count_tenders(session)) == (1, 2)


async def test_only_notice_of_a_run_being_unparsable_does_not_fail_the_run(
    session, stand_in, run_daily_import
):
    stand_in.publish_records([build_record(ContractDraft()) | {"htmlBody": None}])

    await run_daily_import()

    assert await get_last_successful_import_time(session) is not None


async def test_numbers_beyond_the_column_ranges_do_not_fail_the_page(
    session, stand_in, run_daily_import
):
    out_of_range_lot = ResultLotDraft(winning_price_pln=Decimal(10**15), offer_count=2**31)
    stand_in.publish_records(
        map(build_record, [ResultDraft(lots=[out_of_range_lot]), ResultDraft()])
    )

    await run_daily_import()

    assert len(await list_rows(session, LotResult)) == 2


async def test_failure_is_deleted_when_the_notice_is_imported(session, stand_in, run_backfill):
    (record,) = build_contract_records(1)
    stand_in.publish_records([record | {"htmlBody": None}])
    await run_backfill()
    stand_in.publish_records([record])

    await run_backfill()

    assert await list_rows(session, FailedNotice) == []


async def test_day_with_mostly_unparsable_notices_fails_the_run_and_is_read_again(
    session, stand_in, run_daily_import
):
    records = build_contract_records(5, day_offset=-5)
    stand_in.publish_records(records + [record | {"htmlBody": None} for record in records[:3]])
    with pytest.raises(BulletinError, match="3 of 5 notices"):
        await run_daily_import()
    stand_in.publish_records(records)

    await run_daily_import()

    assert await count_tenders(session) == 5
