"""Starts the daily job at 06:00 Europe/Warsaw, at worker start-up, and after a failure."""

import asyncio
from datetime import timedelta

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from namiar.clock import WARSAW, get_current_time
from namiar.jobs.daily import DailyJob
from namiar.jobs.runs import DAILY_RUN_HOUR
from namiar.matching.concurrency import raise_if_cancelled

INITIAL_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(minutes=30)

logger = structlog.get_logger()


async def run_daily_schedule(job: DailyJob) -> None:
    """Run until cancelled.

    The scheduler only sets an event. The job runs in this task, because APScheduler's shutdown
    does not wait for a cancelled coroutine to release its connections.
    """
    run_requested = asyncio.Event()

    async def request_run() -> None:
        run_requested.set()

    scheduler = AsyncIOScheduler(timezone=WARSAW, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(request_run, "cron", hour=DAILY_RUN_HOUR)
    scheduler.start()
    retry_delay = INITIAL_RETRY_DELAY
    try:
        while True:
            try:
                await job.run_if_due()
                retry_delay = INITIAL_RETRY_DELAY
            except Exception:
                raise_if_cancelled()
                logger.exception("daily_run_failed", retry_in_seconds=retry_delay.total_seconds())
                retry_at = get_current_time() + retry_delay
                scheduler.add_job(
                    request_run, "date", run_date=retry_at, id="retry", replace_existing=True
                )
                retry_delay = min(retry_delay * 2, MAX_RETRY_DELAY)
            await run_requested.wait()
            run_requested.clear()
    finally:
        scheduler.shutdown()
