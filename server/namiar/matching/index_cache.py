"""Keeps a `TenderIndex` of the open tenders in the memory of an API or worker process."""

import asyncio
import gc
from bisect import bisect_right
from dataclasses import dataclass
from functools import cached_property
from typing import Self

import structlog
from sqlalchemy import func, select

from namiar.clock import get_current_time
from namiar.database import SessionFactory
from namiar.matching.concurrency import raise_if_cancelled
from namiar.relevance.tender_index import TenderIndex
from namiar.tenders.facts import MatchableTender
from namiar.tenders.models import Tender

REFRESH_INTERVAL_SECONDS = 10
ROWS_PER_PARTITION = 100
MATCHABLE_COLUMNS = [getattr(Tender, name) for name in MatchableTender.model_fields]

logger = structlog.get_logger()


@dataclass(frozen=True)
class OpenTenders:
    """The tenders that were open at one moment. `index` may also hold closed ones."""

    index: TenderIndex
    revisions_by_id: dict[str, int]

    @cached_property
    def latest_revision(self) -> int:
        return max(self.revisions_by_id.values(), default=0)

    def select_index_after(self, revision: int) -> TenderIndex:
        tender_ids = {
            tender_id
            for tender_id, tender_revision in self.revisions_by_id.items()
            if tender_revision > revision
        }
        return self.index.select_tenders(tender_ids)

    def count_tenders_after(self, revision: int) -> int:
        return len(self._sorted_revisions) - bisect_right(self._sorted_revisions, revision)

    @cached_property
    def _sorted_revisions(self) -> list[int]:
        return sorted(self.revisions_by_id.values())


class OpenTenderIndexCache:
    """As a context manager, builds the index at once and refreshes it in the background."""

    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory
        self._cached = OpenTenders(TenderIndex([]), {})
        self._refresh_lock = asyncio.Lock()

    async def __aenter__(self) -> Self:
        self._refresh_task = asyncio.create_task(self._refresh_periodically())
        return self

    async def __aexit__(self, *exception_info: object) -> None:
        self._refresh_task.cancel()
        await asyncio.wait([self._refresh_task])

    async def get_index(self) -> TenderIndex:
        """Return the cached index, waiting for a refresh only while it is empty.

        It lacks the tenders imported since its build and holds those closed since, so the caller
        confirms in the database that a tender is open.
        """
        if not self._cached.revisions_by_id:
            await self.refresh_index()
        return self._cached.index

    async def load_open_tenders(self) -> OpenTenders:
        """Return the tenders that are open now, waiting for a refresh if one is needed."""
        await self.refresh_index()
        cached = self._cached
        async with self._session_factory() as session:
            statement = select(Tender.id).where(Tender.is_open_at(get_current_time()))
            open_ids = cached.revisions_by_id.keys() & await session.scalars(statement)
        return OpenTenders(
            cached.index, {tender_id: cached.revisions_by_id[tender_id] for tender_id in open_ids}
        )

    async def refresh_index(self) -> None:
        """Rebuild the index if an open tender was imported or changed since its build."""
        async with self._refresh_lock:
            if await self._find_unindexed_revision() is not None:
                tenders, revisions_by_id = await self._load_tenders()
                index = await asyncio.to_thread(TenderIndex, tenders)
                self._cached = OpenTenders(index, revisions_by_id)
                # A full garbage collection that traverses the index pauses the process for about
                # 300 ms. A frozen index is skipped, and reference counting still frees it.
                gc.collect()
                gc.freeze()

    async def _refresh_periodically(self) -> None:
        """Debounce rebuilds, which take seconds: an import commits its pages one at a time."""
        previous_revision = None
        while True:
            try:
                revision = await self._find_unindexed_revision()
                if revision and (revision == previous_revision or not self._cached.revisions_by_id):
                    await self.refresh_index()
                previous_revision = revision
            except Exception:
                raise_if_cancelled()
                logger.exception("tender_index_refresh_failed")
            await asyncio.sleep(REFRESH_INTERVAL_SECONDS)

    async def _find_unindexed_revision(self) -> int | None:
        """Return the latest revision of an open tender, if it is newer than the index."""
        statement = select(func.max(Tender.revision)).where(
            Tender.revision > self._cached.latest_revision, Tender.is_open_at(get_current_time())
        )
        async with self._session_factory() as session:
            return (await session.scalars(statement)).one()

    async def _load_tenders(self) -> tuple[list[MatchableTender], dict[str, int]]:
        """Stream the open tenders in small partitions, which keeps the event loop responsive."""
        is_open = Tender.is_open_at(get_current_time())
        statement = select(Tender.revision, *MATCHABLE_COLUMNS).where(is_open)
        tenders = []
        revisions_by_id: dict[str, int] = {}
        async with self._session_factory() as session:
            result = await session.stream(statement.execution_options(yield_per=ROWS_PER_PARTITION))
            async for rows in result.partitions():
                tenders += [MatchableTender.model_validate(row._asdict()) for row in rows]
                revisions_by_id |= {row.id: row.revision for row in rows}
        return tenders, revisions_by_id
