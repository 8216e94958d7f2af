"""The daily job: import, match, push and clean up. Every step can be repeated safely."""

from dataclasses import asdict

import structlog

from namiar.accounts.cleanup import delete_expired_rows
from namiar.ai.client import AiUnavailableError
from namiar.bulletin.importer import import_new_notices
from namiar.clock import get_current_time
from namiar.database import SessionFactory
from namiar.jobs.pushes import send_queued_pushes
from namiar.jobs.runs import acquire_daily_job_lock, finish_run, is_run_due, start_or_resume_run
from namiar.matching.cleanup import delete_expired_matching_rows
from namiar.matching.index_cache import OpenTenderIndexCache
from namiar.matching.matcher import Matcher
from namiar.matching.scoring import ScoringOutcome
from namiar.services import Services
from namiar.settings import Settings
from namiar.workspace.service import delete_expired_edits

logger = structlog.get_logger()


async def run_daily_job(
    *, session_factory: SessionFactory, services: Services, settings: Settings
) -> None:
    """Run the job now, after any run in progress.

    Raises `BulletinError` or `AiUnavailableError` when the run needs a retry.
    """
    job = DailyJob(
        session_factory=session_factory,
        services=services,
        settings=settings,
        index_cache=OpenTenderIndexCache(session_factory),
    )
    await job.run_now()


class DailyJob:
    def __init__(
        self,
        *,
        session_factory: SessionFactory,
        services: Services,
        settings: Settings,
        index_cache: OpenTenderIndexCache,
    ) -> None:
        self._session_factory = session_factory
        self._services = services
        self._settings = settings
        self._index_cache = index_cache

    async def run_now(self) -> None:
        async with acquire_daily_job_lock(self._session_factory):
            await self._run_attempt()

    async def run_if_due(self) -> None:
        """Do nothing if this or another worker has finished the latest scheduled run."""
        async with acquire_daily_job_lock(self._session_factory):
            async with self._session_factory() as session:
                if not await is_run_due(session):
                    return
            await self._run_attempt()

    async def _run_attempt(self) -> None:
        started_at = get_current_time()
        async with self._session_factory.begin() as session:
            run = await start_or_resume_run(session)
        summary = {"run_id": run.id, "attempt_count": run.attempt_count, "is_finished": False}
        try:
            await self._run_steps(summary)
            async with self._session_factory.begin() as session:
                await finish_run(session, run_id=run.id)
            summary["is_finished"] = True
        finally:
            duration_seconds = round((get_current_time() - started_at).total_seconds(), 1)
            logger.info("daily_run_ended", duration_seconds=duration_seconds, **summary)

    async def _run_steps(self, summary: dict[str, int]) -> None:
        """Add each step's counts to `summary`, so that a failed attempt logs its progress."""
        summary |= asdict(
            await import_new_notices(
                session_factory=self._session_factory,
                bulletin_client=self._services.bulletin_client,
            )
        )

        matcher = Matcher(
            session_factory=self._session_factory,
            services=self._services,
            settings=self._settings,
            open_tenders=await self._index_cache.load_open_tenders(),
            should_queue_pushes=self._services.push_gateway is not None,
        )
        await matcher.match_outdated_accounts()
        summary |= matcher.get_summary()

        if self._services.push_gateway is not None:
            summary |= asdict(
                await send_queued_pushes(
                    session_factory=self._session_factory, push_gateway=self._services.push_gateway
                )
            )

        for delete_rows in (
            delete_expired_rows,
            delete_expired_edits,
            delete_expired_matching_rows,
        ):
            async with self._session_factory.begin() as session:
                await delete_rows(session)

        if deferred_count := matcher.outcome_counts[ScoringOutcome.DEFERRED]:
            raise AiUnavailableError(
                f"the language model is unavailable: deferred_profile_count={deferred_count}"
            )
