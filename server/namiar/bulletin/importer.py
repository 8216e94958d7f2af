"""The daily import and backfills.

Both read windows of consecutive publication days. Each page is stored in its own transaction,
and a checkpoint is saved only after every page of a window.
"""

from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import asdict, dataclass
from datetime import date, timedelta

import structlog

from namiar.bulletin import progress
from namiar.bulletin.page_import import ImportSummary, import_page
from namiar.bulletin.records import BulletinClient, BulletinError, NoticeType
from namiar.clock import get_current_date
from namiar.database import SessionFactory
from namiar.events.publisher import broadcast_event
from namiar.events.schemas import EventType

# 99.5% of recorded contract notices had their deadline within 60 days of publication.
INITIAL_IMPORT_PERIOD = timedelta(days=60)
# The time zone of the bulletin's date filter is undocumented.
OVERLAP = timedelta(days=1)

# A window costs at least three requests, so the window after a sparse one is longer.
WINDOW_DAY_COUNT = 7
MAX_WINDOW_DAY_COUNT = 366
WINDOW_GROWTH_FACTOR = 4
SPARSE_WINDOW_NOTICE_COUNT = 500

logger = structlog.get_logger()


@dataclass(frozen=True, kw_only=True)
class ImportProgress:
    """`completed_day_count` includes the days that an interrupted backfill completed."""

    completed_day_count: int
    total_day_count: int
    notice_count: int


ProgressCallback = Callable[[ImportProgress], None]


async def import_new_notices(
    *, session_factory: SessionFactory, bulletin_client: BulletinClient
) -> ImportSummary:
    """Import the notices published since the daily checkpoint, or raise `BulletinError`."""
    current_date = get_current_date()
    async with session_factory() as session:
        checkpoint = await progress.get_daily_checkpoint(session)
    if checkpoint is None:
        first_date = current_date - INITIAL_IMPORT_PERIOD
    else:
        first_date = min(checkpoint, current_date) - OVERLAP

    dates = _list_dates(first_date, current_date)
    async with _open_run(session_factory, bulletin_client, dates, on_progress=None) as run:
        while run.pending_dates:
            window = await run.import_next_window()
            async with session_factory.begin() as session:
                await progress.save_daily_checkpoint(session, last_read_date=window[-1])
        async with session_factory.begin() as session:
            await progress.record_successful_import(session)
    return run.summary


async def import_notices(
    *,
    session_factory: SessionFactory,
    bulletin_client: BulletinClient,
    first_date: date,
    last_date: date,
    on_progress: ProgressCallback | None = None,
) -> ImportSummary:
    """Import the notices published in the inclusive range, or raise `BulletinError`.

    The days that an interrupted backfill completed are skipped. A finished backfill deletes its
    checkpoints, so repeating it reads the range again.
    """
    dates = _list_dates(first_date, last_date)
    # Notices can still be published on this day and later ones, so they get no checkpoint.
    first_incomplete_date = get_current_date() - OVERLAP
    async with _open_run(session_factory, bulletin_client, dates, on_progress) as run:
        async with session_factory() as session:
            run.complete_dates(await progress.get_backfill_checkpoints(session))
        while run.pending_dates:
            window = await run.import_next_window()
            complete_dates = [day for day in window if day < first_incomplete_date]
            async with session_factory.begin() as session:
                await progress.save_backfill_checkpoints(session, dates=complete_dates)
        async with session_factory.begin() as session:
            await progress.delete_backfill_checkpoints(
                session, first_date=first_date, last_date=last_date
            )
    return run.summary


def _list_dates(first_date: date, last_date: date) -> list[date]:
    day_count = (last_date - first_date).days + 1
    return [first_date + timedelta(days=offset) for offset in range(day_count)]


class _ImportRun:
    def __init__(
        self,
        session_factory: SessionFactory,
        bulletin_client: BulletinClient,
        dates: list[date],
        on_progress: ProgressCallback | None,
    ) -> None:
        self.summary = ImportSummary()
        self.pending_dates = dates
        self._session_factory = session_factory
        self._bulletin_client = bulletin_client
        self._on_progress = on_progress
        self._total_day_count = len(dates)
        self._window_day_count = WINDOW_DAY_COUNT

    def complete_dates(self, dates: set[date]) -> None:
        self.pending_dates = [day for day in self.pending_dates if day not in dates]
        self._report_progress()

    async def import_next_window(self) -> list[date]:
        """Import the earliest consecutive pending dates, and return them."""
        window = [
            day
            for offset, day in enumerate(self.pending_dates[: self._window_day_count])
            if (day - self.pending_dates[0]).days == offset
        ]
        summary = await self._import_pages(first_date=window[0], last_date=window[-1])
        # A single failure is tolerated even when it is the only notice of a holiday.
        if summary.failed_notice_count > max(1, summary.notice_count / 2):
            raise BulletinError(
                f"{summary.failed_notice_count} of {summary.notice_count} notices published from"
                f" {window[0]} to {window[-1]} failed to parse; see the table failed_notices"
            )
        if summary.notice_count < SPARSE_WINDOW_NOTICE_COUNT:
            longer_day_count = self._window_day_count * WINDOW_GROWTH_FACTOR
            self._window_day_count = min(longer_day_count, MAX_WINDOW_DAY_COUNT)
        else:
            self._window_day_count = WINDOW_DAY_COUNT
        self.complete_dates(set(window))
        return window

    async def _import_pages(self, *, first_date: date, last_date: date) -> ImportSummary:
        window_summary = ImportSummary()
        for notice_type in NoticeType:
            async for records in self._bulletin_client.fetch_pages(
                notice_type=notice_type, first_date=first_date, last_date=last_date
            ):
                page_summary = await import_page(
                    session_factory=self._session_factory, notice_type=notice_type, records=records
                )
                window_summary += page_summary
                self.summary += page_summary
                self._report_progress()
        return window_summary

    def _report_progress(self) -> None:
        if self._on_progress is not None:
            self._on_progress(
                ImportProgress(
                    completed_day_count=self._total_day_count - len(self.pending_dates),
                    total_day_count=self._total_day_count,
                    notice_count=self.summary.notice_count,
                )
            )


@asynccontextmanager
async def _open_run(
    session_factory: SessionFactory,
    bulletin_client: BulletinClient,
    dates: list[date],
    on_progress: ProgressCallback | None,
) -> AsyncIterator[_ImportRun]:
    """Yield a run, then report the pages that it committed, also when it failed."""
    run = _ImportRun(session_factory, bulletin_client, dates, on_progress)
    try:
        yield run
    finally:
        logger.info(
            "notice_import_ended", unread_day_count=len(run.pending_dates), **asdict(run.summary)
        )
        # Once a run, because every connected app refetches its tenders on this event.
        if run.summary.tender_update_count:
            async with session_factory.begin() as session:
                await broadcast_event(session, event_type=EventType.TENDERS_CHANGED)
