import asyncio
import threading
import weakref
from datetime import timedelta

import pytest

from namiar.clock import get_current_time
from namiar.matching import index_cache as index_cache_module
from namiar.matching.index_cache import OpenTenderIndexCache
from namiar.relevance.tender_index import TenderIndex
from namiar.tenders.facts import MatchableTender
from tests.factories import build_lot, create_tender
from tests.matching.harness import TIMEOUT_SECONDS, poll_until


@pytest.fixture
def index_cache(session_factory):
    return OpenTenderIndexCache(session_factory)


async def test_index_holds_the_stored_fields(index_cache, session):
    tender = await create_tender(session, lots=[build_lot(value_pln="1200.50")])

    index = await index_cache.get_index()

    assert list(index.tenders) == [MatchableTender.model_validate(tender)]


async def test_import_of_closed_tenders_does_not_rebuild_the_index(index_cache, session):
    await create_tender(session)
    index = await index_cache.get_index()
    await create_tender(session, deadline_at=get_current_time())

    await index_cache.refresh_index()

    assert await index_cache.get_index() is index


async def test_replaced_index_is_freed(index_cache, session):
    await create_tender(session)
    first_index_reference = weakref.ref(await index_cache.get_index())
    await create_tender(session)

    await index_cache.refresh_index()

    assert first_index_reference() is None


async def test_index_is_refreshed_in_the_background(index_cache, session, monkeypatch):
    monkeypatch.setattr(index_cache_module, "REFRESH_INTERVAL_SECONDS", 0.01)
    await create_tender(session)
    async with index_cache:
        first_index = await index_cache.get_index()

        await create_tender(session)
        await poll_until(index_cache.get_index, lambda index: index is not first_index)

        assert len((await index_cache.get_index()).tenders) == 2


async def test_earlier_index_is_served_during_a_rebuild(index_cache, session, monkeypatch):
    await create_tender(session)
    first_index = await index_cache.get_index()
    await create_tender(session)
    barrier = threading.Barrier(2, timeout=TIMEOUT_SECONDS)

    def build_index_between_barriers(tenders):
        barrier.wait()
        barrier.wait()
        return TenderIndex(tenders)

    monkeypatch.setattr(index_cache_module, "TenderIndex", build_index_between_barriers)
    refresh_task = asyncio.create_task(index_cache.refresh_index())
    await asyncio.to_thread(barrier.wait)
    served_index = await index_cache.get_index()
    await asyncio.to_thread(barrier.wait)
    await refresh_task

    assert served_index is first_index


async def test_open_tenders_include_the_latest_import(index_cache, harness):
    tender_ids = await harness.create_tenders(80)
    await index_cache.refresh_index()
    tender_ids += await harness.create_tenders(80)

    open_tenders = await index_cache.load_open_tenders()

    assert {tender.id for tender in open_tenders.select_index_after(0).tenders} == set(tender_ids)


async def test_open_tenders_exclude_those_closed_since_the_build(
    index_cache, harness, time_machine
):
    deadline_at = get_current_time() + timedelta(hours=1)
    await harness.create_tenders(80, deadline_at=deadline_at)
    cancelled_id, open_id = await harness.create_tenders(80, 80)
    await index_cache.refresh_index()
    await harness.update_tender(cancelled_id, cancelled_at=get_current_time())
    time_machine.move_to(deadline_at)

    open_tenders = await index_cache.load_open_tenders()

    assert {tender.id for tender in open_tenders.select_index_after(0).tenders} == {open_id}
