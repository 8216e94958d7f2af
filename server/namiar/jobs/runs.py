"""The daily job's lock and run records."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime, time, timedelta

from sqlalchemy import exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.clock import WARSAW, get_current_time, get_warsaw_date
from namiar.database import SessionFactory
from namiar.jobs.models import DailyRun
from namiar.matching.push_queue import delete_claimed_pushes

DAILY_RUN_HOUR = 6
DAILY_JOB_LOCK_NAME = "daily_job"


@asynccontextmanager
async def acquire_daily_job_lock(session_factory: SessionFactory) -> AsyncIterator[None]:
    """Wait for the advisory lock. PostgreSQL also releases it when the process is killed."""
    async with session_factory() as session:
        connection = await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        try:
            lock_key = func.hashtext(DAILY_JOB_LOCK_NAME)
            await connection.execute(select(func.pg_advisory_lock(lock_key)))
            yield
        finally:
            # Closes the connection, so that it cannot return to the pool with the lock held.
            await session.invalidate()


async def is_run_due(session: AsyncSession) -> bool:
    """Return whether no run has started and finished since the latest scheduled time."""
    finished_run_exists = exists().where(
        DailyRun.started_at >= _get_latest_scheduled_time(), DailyRun.finished_at.is_not(None)
    )
    return not await session.scalar(select(finished_run_exists))


async def start_or_resume_run(session: AsyncSession) -> DailyRun:
    """Resume the unfinished run since the latest scheduled time, or else start a new one."""
    run = await session.scalar(
        select(DailyRun).where(
            DailyRun.started_at >= _get_latest_scheduled_time(), DailyRun.finished_at.is_(None)
        )
    )
    if run is None:
        run = DailyRun()
        session.add(run)
        await delete_claimed_pushes(session)
    else:
        run.attempt_count += 1
    return run


async def finish_run(session: AsyncSession, *, run_id: int) -> None:
    await session.execute(
        update(DailyRun).where(DailyRun.id == run_id).values(finished_at=get_current_time())
    )


def _get_latest_scheduled_time() -> datetime:
    now = get_current_time()
    scheduled_time = datetime.combine(get_warsaw_date(now), time(DAILY_RUN_HOUR), WARSAW)
    return scheduled_time if scheduled_time <= now else scheduled_time - timedelta(days=1)
