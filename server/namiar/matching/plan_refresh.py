"""Refreshes the cached plans that decide the visibility of new matches and their push."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.accounts.models import User, UserSession
from namiar.clock import get_current_time, get_warsaw_date
from namiar.database import SessionFactory
from namiar.matching.models import DailyQuota
from namiar.matching.scoring import ScoringResult
from namiar.notifications.models import PushDevice
from namiar.plans.interfaces import EntitlementService
from namiar.plans.limits import FREE_DAILY_MATCH_LIMIT
from namiar.plans.models import CachedEntitlement
from namiar.plans.service import refresh_entitlements


class PlanRefresher:
    """After an outage of the entitlement service, every later batch uses the cached plans."""

    def __init__(
        self, *, session_factory: SessionFactory, entitlement_service: EntitlementService | None
    ) -> None:
        self._session_factory = session_factory
        self._entitlement_service = entitlement_service
        self._is_service_available = True

    async def refresh_plans(self, results: Sequence[ScoringResult]) -> None:
        if self._entitlement_service is None or not self._is_service_available:
            return
        match_counts = {
            result.account.user_id: len(result.matches) for result in results if result.matches
        }
        async with self._session_factory() as session:
            user_ids = await _find_plan_dependent_accounts(session, match_counts=match_counts)
        self._is_service_available = await refresh_entitlements(
            session_factory=self._session_factory,
            entitlement_service=self._entitlement_service,
            user_ids=user_ids,
        )


async def _find_plan_dependent_accounts(
    session: AsyncSession, *, match_counts: dict[UUID, int]
) -> list[UUID]:
    """Omit free accounts that stay within the limit and have no push device.

    Their result is the same on either plan, so they need no request.
    """
    now = get_current_time()
    has_push_device = exists().where(
        UserSession.user_id == User.id, PushDevice.session_id == UserSession.id
    )
    rows = await session.execute(
        select(
            User.id,
            CachedEntitlement.is_standard_at(now) | has_push_device,
            func.coalesce(DailyQuota.used, 0),
        )
        .outerjoin(CachedEntitlement, CachedEntitlement.user_id == User.id)
        .outerjoin(
            DailyQuota,
            (DailyQuota.user_id == User.id) & (DailyQuota.quota_date == get_warsaw_date(now)),
        )
        .where(User.id.in_(match_counts))
    )
    return [
        user_id
        for user_id, is_standard_or_has_device, used in rows
        if is_standard_or_has_device or used + match_counts[user_id] > FREE_DAILY_MATCH_LIMIT
    ]
