"""The durable queue of profile checks. A check matches one account with all open tenders."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.clock import get_current_time
from namiar.matching.models import MatchingState
from namiar.matching.quota import lock_accounts

CHECK_CHANNEL = "profile_checks"
# A claimed check that does not complete (an outage, a killed worker) is due again after this.
CHECK_LEASE = timedelta(seconds=60)


async def queue_check(session: AsyncSession, *, user_id: UUID) -> None:
    """Reset the account's watermark, and notify the workers when `session` commits."""
    await lock_accounts(session, user_ids=[user_id])
    queued_state = {"matched_revision": 0, "is_check_queued": True, "check_leased_until": None}
    await session.execute(
        insert(MatchingState)
        .values(user_id=user_id, check_request_count=1, **queued_state)
        .on_conflict_do_update(
            index_elements=[MatchingState.user_id],
            set_={"check_request_count": MatchingState.check_request_count + 1, **queued_state},
        )
    )
    await session.execute(select(func.pg_notify(CHECK_CHANNEL, "")))


async def claim_checks(session: AsyncSession, *, limit: int) -> Sequence[UUID]:
    """Lease up to `limit` queued checks, and return their user ids."""
    now = get_current_time()
    claimable = (
        select(MatchingState.user_id)
        .where(MatchingState.is_check_queued, (MatchingState.check_leased_until > now).is_not(True))
        .order_by(MatchingState.check_leased_until.nulls_first())
        .limit(limit)
        .with_for_update(skip_locked=True)
        .cte()
    )
    user_ids = await session.scalars(
        update(MatchingState)
        .where(MatchingState.user_id == claimable.c.user_id)
        .values(check_leased_until=now + CHECK_LEASE)
        .returning(MatchingState.user_id)
    )
    return user_ids.all()
