"""Reads and refreshes plans. While the entitlement service fails, the cached plan applies."""

import asyncio
from collections.abc import Sequence
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.accounts.models import User
from namiar.clock import get_current_time
from namiar.database import SessionFactory
from namiar.plans.cache import CachedPlan, load_cached_plans, store_entitlements
from namiar.plans.interfaces import Entitlement, EntitlementError, EntitlementService, PlanName
from namiar.plans.limits import FREE_DAILY_MATCH_LIMIT
from namiar.plans.schemas import Plan
from namiar.services import Services

REQUEST_TIMEOUT_SECONDS = 3.0
MAX_CONCURRENT_REQUESTS = 8
MAX_CONSECUTIVE_FAILURES = 16
USERS_PER_TRANSACTION = 200

logger = structlog.get_logger()


async def has_standard_plan(session: AsyncSession, *, user_id: UUID) -> bool:
    return (await _load_cached_plan(session, user_id=user_id)).is_standard


async def refresh_plan(session: AsyncSession, *, user: User, services: Services) -> Plan:
    """Query the entitlement service for `user`, and return the plan in effect."""
    fetched_at = get_current_time()
    entitlement = None
    if services.entitlement_service is not None:
        await session.commit()
        entitlement = await _fetch_entitlement(services.entitlement_service, user)

    cached_plan = await _load_cached_plan(session, user_id=user.id)
    # Nearly every reply equals the cached one, and then needs no lock and no write.
    if entitlement is not None and entitlement != cached_plan.entitlement:
        await store_entitlements(
            session, entitlements={user.id: entitlement}, fetched_at=fetched_at
        )
        cached_plan = await _load_cached_plan(session, user_id=user.id)

    return Plan(
        name=PlanName.STANDARD if cached_plan.is_standard else PlanName.FREE,
        status=cached_plan.entitlement.status,
        current_period_end=cached_plan.entitlement.current_period_end,
        daily_match_limit=None if cached_plan.is_standard else FREE_DAILY_MATCH_LIMIT,
        is_standard_available=services.entitlement_service is not None,
        is_push_available=services.push_gateway is not None,
    )


async def refresh_entitlements(
    *,
    session_factory: SessionFactory,
    entitlement_service: EntitlementService,
    user_ids: Sequence[UUID],
) -> bool:
    """Refresh the cached plans of `user_ids`. Return false if an outage stopped the refresh."""
    fetcher = _BulkFetcher(entitlement_service)
    for start in range(0, len(user_ids), USERS_PER_TRANSACTION):
        statement = select(User).where(User.id.in_(user_ids[start : start + USERS_PER_TRANSACTION]))
        async with session_factory() as session:
            users = (await session.scalars(statement)).all()
        fetched_at = get_current_time()
        entitlements = await fetcher.fetch_entitlements(users)
        async with session_factory.begin() as session:
            await store_entitlements(session, entitlements=entitlements, fetched_at=fetched_at)
        if fetcher.has_detected_outage:
            logger.warning("entitlement_refresh_stopped", failure_count=MAX_CONSECUTIVE_FAILURES)
            return False
    return True


class _BulkFetcher:
    """Fetches with bounded concurrency until `MAX_CONSECUTIVE_FAILURES` requests have failed."""

    def __init__(self, entitlement_service: EntitlementService) -> None:
        self._entitlement_service = entitlement_service
        self._semaphore = asyncio.Semaphore(MAX_CONCURRENT_REQUESTS)
        self._failure_count = 0
        self.has_detected_outage = False

    async def fetch_entitlements(self, users: Sequence[User]) -> dict[UUID, Entitlement]:
        replies = await asyncio.gather(*map(self._fetch_unless_outage, users))
        return {user.id: reply for user, reply in zip(users, replies, strict=True) if reply}

    async def _fetch_unless_outage(self, user: User) -> Entitlement | None:
        async with self._semaphore:
            if self.has_detected_outage:
                return None
            entitlement = await _fetch_entitlement(self._entitlement_service, user)
            self._failure_count = self._failure_count + 1 if entitlement is None else 0
            if self._failure_count >= MAX_CONSECUTIVE_FAILURES:
                self.has_detected_outage = True
            return entitlement


async def _fetch_entitlement(
    entitlement_service: EntitlementService, user: User
) -> Entitlement | None:
    """Return `None` when the service fails or exceeds `REQUEST_TIMEOUT_SECONDS`."""
    try:
        async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
            return await entitlement_service.get_entitlement(
                user_id=user.id, email=user.email, email_verified=user.email_verified
            )
    except (EntitlementError, TimeoutError) as error:
        logger.warning("entitlement_request_failed", user_id=str(user.id), error=repr(error))
        return None


async def _load_cached_plan(session: AsyncSession, *, user_id: UUID) -> CachedPlan:
    return (await load_cached_plans(session, user_ids=[user_id]))[user_id]
