from datetime import timedelta

import httpx
from sqlalchemy import select

from dev.notices.drafts import ContractDraft, CorrectionDraft, ResultDraft, get_warsaw_time
from dev.notices.records import build_contract_record, build_correction_record, build_result_record
from namiar.clock import get_current_date
from namiar.metadata import metadata
from namiar.tenders.models import Tender, TenderChange

RECORD_BUILDERS = {
    ContractDraft: build_contract_record,
    CorrectionDraft: build_correction_record,
    ResultDraft: build_result_record,
}


class FaultInjectingTransport(httpx.ASGITransport):
    """Records requests. A response from `inject_fault(request)` replaces the application's."""

    def __init__(self, app):
        super().__init__(app)
        self.requests = []
        self.inject_fault = None

    async def handle_async_request(self, request):
        self.requests.append(request)
        response = self.inject_fault and self.inject_fault(request)
        return response or await super().handle_async_request(request)


def get_date(day_offset):
    return get_current_date() + timedelta(days=day_offset)


def get_time(day_offset):
    return get_warsaw_time(get_date(day_offset), hour=10)


def build_record(draft):
    return RECORD_BUILDERS[type(draft)](draft)


def build_contract_records(record_count, *, day_offset=-3):
    published_at = get_time(day_offset)
    return [build_record(ContractDraft(published_at=published_at)) for _ in range(record_count)]


async def list_rows(session, model):
    table = model.__table__
    return (await session.execute(select(table).order_by(*table.primary_key))).all()


async def count_tenders(session):
    return len(await list_rows(session, Tender))


async def get_only_tender(session):
    (tender,) = await list_rows(session, Tender)
    return tender


async def list_changes(session):
    """Return `(kind, previous_deadline_at, new_deadline_at)` in the order of publication."""
    rows = sorted(await list_rows(session, TenderChange), key=lambda row: row.published_at)
    return [(row.kind, row.previous_deadline_at, row.new_deadline_at) for row in rows]


async def list_change_kinds(session):
    return [kind for kind, _, _ in await list_changes(session)]


async def dump_database(session):
    return {
        table.name: (await session.execute(select(table).order_by(*table.primary_key))).all()
        for table in metadata.sorted_tables
    }
