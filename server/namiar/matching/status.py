from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BindParameter, Executable, bindparam, case, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.accounts.models import User
from namiar.clock import get_current_time, get_warsaw_date
from namiar.matching.models import DailyQuota, Match, MatchingState
from namiar.matching.schemas import MatchStatus
from namiar.plans.limits import FREE_DAILY_MATCH_LIMIT
from namiar.plans.models import CachedEntitlement
from namiar.tenders.models import Tender


def _build_status_statement() -> Executable:
    user_id: BindParameter[UUID] = bindparam("user_id")
    now: BindParameter[datetime] = bindparam("now")
    today: BindParameter[date] = bindparam("today")
    is_standard = CachedEntitlement.is_standard_at(now)
    hidden_count = (
        select(func.count())
        .join_from(Match, Tender)
        .where(Match.user_id == user_id, ~Match.visible, Match.matched_on == today)
        .where(Tender.is_open_at(now))
    )
    checked_tender_count = case(
        (exists(Tender.id), func.coalesce(MatchingState.checked_tender_count, 0))
    )
    return (
        select(
            func.coalesce(DailyQuota.used, 0).label("visible_count"),
            hidden_count.label("hidden_count"),
            case((~is_standard, FREE_DAILY_MATCH_LIMIT)).label("daily_limit"),
            checked_tender_count.label("checked_tender_count"),
            MatchingState.is_check_queued.is_(True).label("is_checking"),
            (MatchingState.is_recheck_offered.is_(True) & is_standard).label("is_recheck_offered"),
        )
        .select_from(User)
        .outerjoin(DailyQuota, (DailyQuota.user_id == User.id) & (DailyQuota.quota_date == today))
        .outerjoin(MatchingState, MatchingState.user_id == User.id)
        .outerjoin(CachedEntitlement, CachedEntitlement.user_id == User.id)
        .where(User.id == user_id)
    )


# Built once, because the app requests the status on every return to the foreground.
_STATUS_STATEMENT = _build_status_statement()


async def load_match_status(session: AsyncSession, *, user_id: UUID) -> MatchStatus:
    """Read every field in one statement, so that a finished check never shows earlier counts."""
    now = get_current_time()
    today = get_warsaw_date(now)
    rows = await session.execute(
        _STATUS_STATEMENT, {"user_id": user_id, "now": now, "today": today}
    )
    return MatchStatus(quota_date=today, **rows.mappings().one())
