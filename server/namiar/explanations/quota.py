"""The free plan's daily limit on explanations."""

import math
from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.clock import WARSAW, get_current_date, get_current_time
from namiar.errors import DomainError, ErrorCode
from namiar.explanations.models import ExplanationQuota
from namiar.plans.limits import FREE_DAILY_EXPLANATION_LIMIT
from namiar.plans.service import has_standard_plan


async def reserve_explanation(session: AsyncSession, *, user_id: UUID) -> date | None:
    """Count one explanation and return its quota date, or `None` on the Standard plan.

    One statement checks and increments, so concurrent requests cannot exceed the limit.
    """
    if await has_standard_plan(session, user_id=user_id):
        return None
    quota_date = get_current_date()
    statement = (
        insert(ExplanationQuota)
        .values(user_id=user_id, quota_date=quota_date, used=1)
        .on_conflict_do_update(
            index_elements=[ExplanationQuota.user_id, ExplanationQuota.quota_date],
            set_={"used": ExplanationQuota.used + 1},
            where=ExplanationQuota.used < FREE_DAILY_EXPLANATION_LIMIT,
        )
        .returning(ExplanationQuota.used)
    )
    if await session.scalar(statement) is None:
        resets_at = datetime.combine(quota_date + timedelta(days=1), time.min, WARSAW)
        raise DomainError(
            ErrorCode.EXPLANATION_LIMIT_REACHED,
            f"the free plan allows {FREE_DAILY_EXPLANATION_LIMIT} explanations a day",
            retry_after_seconds=math.ceil((resets_at - get_current_time()).total_seconds()),
        )
    return quota_date


async def release_explanation(
    session: AsyncSession, *, user_id: UUID, quota_date: date | None
) -> None:
    """Undo the `reserve_explanation` call that returned `quota_date`."""
    if quota_date is not None:
        await session.execute(
            update(ExplanationQuota)
            .where(ExplanationQuota.user_id == user_id, ExplanationQuota.quota_date == quota_date)
            .values(used=ExplanationQuota.used - 1)
        )
