import asyncio
import time
from datetime import date
from itertools import pairwise
from types import SimpleNamespace

import httpx
import pytest

from namiar.bulletin.records import BulletinError, NoticeType
from tests.bulletin.importing.support import build_contract_records, get_date


async def fetch_records(bulletin_client, *, first_date=None, last_date=None):
    pages = bulletin_client.fetch_pages(
        notice_type=NoticeType.CONTRACT,
        first_date=first_date or get_date(-7),
        last_date=last_date or get_date(0),
    )
    return [record async for page in pages for record in page]


@pytest.fixture
def simulated_clock(monkeypatch):
    """Makes `asyncio.sleep` advance `time.monotonic` without waiting."""
    clock = SimpleNamespace(seconds=time.monotonic())

    async def advance_clock(seconds):
        clock.seconds += seconds

    monkeypatch.setattr(asyncio, "sleep", advance_clock)
    monkeypatch.setattr(time, "monotonic", lambda: clock.seconds)
    return clock


async def test_first_request_has_only_the_required_parameters(bulletin_client, transport):
    await fetch_records(bulletin_client, first_date=date(2026, 3, 2), last_date=date(2026, 3, 4))

    assert dict(transport.requests[0].url.params) == {
        "NoticeType": "ContractNotice",
        "PublicationDateFrom": "2026-03-02",
        "PublicationDateTo": "2026-03-04",
        "PageSize": "100",
    }


async def test_user_agent_is_the_product_name(bulletin_client, transport):
    await fetch_records(bulletin_client)

    assert transport.requests[0].headers["User-Agent"] == "Namiar"


@pytest.mark.parametrize("record_count", [0, 1, 100, 201])
async def test_every_page_is_fetched(bulletin_client, stand_in, record_count):
    records = build_contract_records(record_count)
    stand_in.publish_records(records)

    expected_records = sorted(records, key=lambda record: record["objectId"])
    assert await fetch_records(bulletin_client) == expected_records


async def test_short_page_does_not_end_paging(bulletin_client, stand_in, transport):
    def lower_page_size(request):
        request.url = request.url.copy_set_param("PageSize", 2)

    stand_in.publish_records(build_contract_records(5))
    transport.inject_fault = lower_page_size

    assert len(await fetch_records(bulletin_client)) == 5


async def test_full_page_without_object_ids_is_an_error(bulletin_client, transport):
    transport.inject_fault = lambda request: httpx.Response(200, json=[{"objectId": None}] * 100)

    with pytest.raises(BulletinError, match="cursor did not advance"):
        await fetch_records(bulletin_client)


async def test_short_page_without_object_ids_ends_paging(bulletin_client, transport):
    transport.inject_fault = lambda request: httpx.Response(200, json=[{"objectId": None}])

    assert await fetch_records(bulletin_client) == [{"objectId": None}]


@pytest.mark.parametrize("status_code", [204, 301, 400, 404])
async def test_permanent_error_is_not_retried(bulletin_client, transport, status_code):
    transport.inject_fault = lambda request: httpx.Response(status_code)

    with pytest.raises(BulletinError, match=f"HTTP {status_code}"):
        await fetch_records(bulletin_client)

    assert len(transport.requests) == 1


@pytest.mark.parametrize("request_interval_seconds", [2.1])
async def test_requests_are_one_interval_apart(simulated_clock, bulletin_client, transport):
    request_times = []
    transport.inject_fault = lambda request: request_times.append(simulated_clock.seconds)

    for _ in range(3):
        await fetch_records(bulletin_client)

    intervals = [later - earlier for earlier, later in pairwise(request_times)]
    assert intervals == pytest.approx([2.1, 2.1])


@pytest.mark.parametrize("request_interval_seconds", [2.1])
async def test_backoff_outlasts_a_five_minute_rate_limit(
    simulated_clock, bulletin_client, stand_in, transport
):
    stand_in.publish_records(build_contract_records(1))
    end_time = simulated_clock.seconds + 300
    transport.inject_fault = lambda request: (
        httpx.Response(403) if simulated_clock.seconds < end_time else None
    )

    assert len(await fetch_records(bulletin_client)) == 1
