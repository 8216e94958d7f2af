"""Parses one page of records and stores it in one transaction."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.bulletin.failures import RecordFailure, replace_failures
from namiar.bulletin.parsing.contract import parse_contract_notice
from namiar.bulletin.parsing.correction import parse_correction_notice
from namiar.bulletin.parsing.result import parse_result_notice
from namiar.bulletin.records import NoticeRecord, NoticeType
from namiar.bulletin.storage import (
    TenderCounts,
    store_contract_notices,
    store_correction_notices,
    store_result_notices,
)
from namiar.database import SessionFactory

IMPORT_LOCK_NAME = "bulletin_import"

Notice = TypeVar("Notice")


@dataclass(frozen=True, kw_only=True)
class ImportSummary:
    """`notice_count` includes unchanged and failed notices."""

    notice_count: int = 0
    failed_notice_count: int = 0
    created_tender_count: int = 0
    tender_update_count: int = 0

    def __add__(self, other: "ImportSummary") -> "ImportSummary":
        return ImportSummary(
            notice_count=self.notice_count + other.notice_count,
            failed_notice_count=self.failed_notice_count + other.failed_notice_count,
            created_tender_count=self.created_tender_count + other.created_tender_count,
            tender_update_count=self.tender_update_count + other.tender_update_count,
        )


@dataclass(frozen=True)
class NoticeHandler(Generic[Notice]):
    parse_record: Callable[[NoticeRecord], Notice]
    store_notices: Callable[[AsyncSession, Sequence[Notice]], Awaitable[TenderCounts]]


HANDLERS: dict[NoticeType, NoticeHandler[Any]] = {
    NoticeType.CONTRACT: NoticeHandler(parse_contract_notice, store_contract_notices),
    NoticeType.CORRECTION: NoticeHandler(parse_correction_notice, store_correction_notices),
    NoticeType.RESULT: NoticeHandler(parse_result_notice, store_result_notices),
}


async def import_page(
    *, session_factory: SessionFactory, notice_type: NoticeType, records: list[NoticeRecord]
) -> ImportSummary:
    handler = HANDLERS[notice_type]
    notices, failures = await asyncio.to_thread(_parse_records, handler.parse_record, records)
    async with session_factory.begin() as session:
        await acquire_import_lock(session)
        tender_counts = await handler.store_notices(session, notices)
        await replace_failures(session, notice_type=notice_type, records=records, failures=failures)
    return ImportSummary(
        notice_count=len(records),
        failed_notice_count=len(failures),
        created_tender_count=tender_counts.created_count,
        tender_update_count=tender_counts.updated_count,
    )


async def acquire_import_lock(session: AsyncSession) -> None:
    """Serialise importing transactions, so that tender revisions commit in increasing order.

    Matching reads the tenders above the last revision that it saw, and would miss a lower one
    that committed later.
    """
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(IMPORT_LOCK_NAME))))


def _parse_records(
    parse_record: Callable[[NoticeRecord], Notice], records: list[NoticeRecord]
) -> tuple[list[Notice], list[RecordFailure]]:
    notices = []
    failures: list[RecordFailure] = []
    for record in records:
        try:
            notices.append(parse_record(record))
        # Wider than `NoticeParseError`: a parser defect on one record must not stop every import.
        except Exception as error:
            failures.append((record, error))
    return notices, failures
