import asyncio

from namiar.database import SessionFactory
from namiar.jobs.daily import DailyJob
from namiar.jobs.profile_checks import ProfileCheckRunner
from namiar.jobs.schedule import run_daily_schedule
from namiar.matching.index_cache import OpenTenderIndexCache
from namiar.services import Services
from namiar.settings import Settings


async def run_worker(
    *, session_factory: SessionFactory, services: Services, settings: Settings
) -> None:
    """Run the daily schedule and the profile checks concurrently, until cancelled."""
    async with OpenTenderIndexCache(session_factory) as index_cache, asyncio.TaskGroup() as tasks:
        daily_job = DailyJob(
            session_factory=session_factory,
            services=services,
            settings=settings,
            index_cache=index_cache,
        )
        check_runner = ProfileCheckRunner(
            session_factory=session_factory,
            services=services,
            settings=settings,
            index_cache=index_cache,
        )
        tasks.create_task(run_daily_schedule(daily_job))
        tasks.create_task(check_runner.run_forever())
