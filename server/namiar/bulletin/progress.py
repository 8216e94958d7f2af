"""Import checkpoints. The daily import and backfills have separate ones."""

from collections.abc import Iterable
from datetime import date, datetime

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.bulletin.models import BackfillCheckpoint, DailyImportState
from namiar.clock import get_current_time


async def get_last_successful_import_time(session: AsyncSession) -> datetime | None:
    """Return when a daily import last read every day up to the current one."""
    return await session.scalar(select(DailyImportState.succeeded_at))


async def record_successful_import(session: AsyncSession) -> None:
    await session.execute(update(DailyImportState).values(succeeded_at=get_current_time()))


async def get_daily_checkpoint(session: AsyncSession) -> date | None:
    return (await session.scalars(select(DailyImportState.last_read_date))).one_or_none()


async def save_daily_checkpoint(session: AsyncSession, *, last_read_date: date) -> None:
    await session.execute(
        insert(DailyImportState)
        .values(last_read_date=last_read_date)
        .on_conflict_do_update(
            index_elements=[DailyImportState.id],
            set_={"last_read_date": last_read_date},
        )
    )


async def get_backfill_checkpoints(session: AsyncSession) -> set[date]:
    return set(await session.scalars(select(BackfillCheckpoint.publication_date)))


async def save_backfill_checkpoints(session: AsyncSession, *, dates: Iterable[date]) -> None:
    if rows := [{"publication_date": publication_date} for publication_date in dates]:
        await session.execute(insert(BackfillCheckpoint).on_conflict_do_nothing(), rows)


async def delete_backfill_checkpoints(
    session: AsyncSession, *, first_date: date, last_date: date
) -> None:
    is_in_range = BackfillCheckpoint.publication_date.between(first_date, last_date)
    await session.execute(delete(BackfillCheckpoint).where(is_in_range))
