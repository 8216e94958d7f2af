from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.clock import get_current_time, get_warsaw_date
from namiar.matching.models import DailyQuota, Match, PaidScore
from namiar.tenders.models import Tender

# An extension can reopen a tender shortly after its deadline.
PAID_SCORE_RETENTION_AFTER_DEADLINE = timedelta(days=14)


async def delete_expired_matching_rows(session: AsyncSession) -> None:
    """Delete earlier days' hidden matches and quotas, and the scores of long-closed tenders."""
    now = get_current_time()
    today = get_warsaw_date(now)
    statements = (
        delete(Match).where(~Match.visible, Match.matched_on < today),
        delete(DailyQuota).where(DailyQuota.quota_date < today),
        delete(PaidScore).where(
            PaidScore.tender_id == Tender.id,
            Tender.deadline_at < now - PAID_SCORE_RETENTION_AFTER_DEADLINE,
        ),
    )
    for statement in statements:
        await session.execute(statement.execution_options(synchronize_session=False))
