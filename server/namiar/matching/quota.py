"""The free plan's daily limit. Matches are stored hidden, and only this module reveals them."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Subquery, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.accounts.models import User
from namiar.clock import get_current_time, get_warsaw_date
from namiar.events.publisher import publish_event
from namiar.events.schemas import EventType
from namiar.matching.bulk_rows import unnest_rows
from namiar.matching.models import DailyQuota, Match, MatchingState
from namiar.plans.limits import FREE_DAILY_MATCH_LIMIT
from namiar.plans.models import CachedEntitlement
from namiar.tenders.models import Tender

_LOCK_STATEMENT = (
    select(User.id)
    .where(User.id.in_(bindparam("user_ids", expanding=True)))
    .order_by(User.id)
    .with_for_update(key_share=True)
)


async def lock_accounts(session: AsyncSession, *, user_ids: Sequence[UUID]) -> Sequence[UUID]:
    """Lock the accounts until `session` commits, and return the ids that still exist.

    It serialises changes to an account's matches, quota and matching state, and blocks the
    account's deletion. The fixed order prevents deadlocks.
    """
    return (await session.scalars(_LOCK_STATEMENT, {"user_ids": user_ids})).all()


async def reveal_hidden_matches(session: AsyncSession, *, user_ids: Sequence[UUID]) -> None:
    """Reveal today's hidden matches and offer a recheck, after `session` stored an upgrade."""
    user_ids = await lock_accounts(session, user_ids=user_ids)
    if not user_ids:
        return
    await reveal_matches_within_limit(session, user_ids=user_ids, now=get_current_time())
    await session.execute(
        insert(MatchingState).on_conflict_do_update(
            index_elements=[MatchingState.user_id], set_={"is_recheck_offered": True}
        ),
        [{"user_id": user_id, "is_recheck_offered": True} for user_id in user_ids],
    )
    await publish_event(session, event_type=EventType.MATCHES_CHANGED, user_ids=user_ids)


async def reveal_matches_within_limit(
    session: AsyncSession, *, user_ids: Sequence[UUID], now: datetime
) -> Counter[UUID]:
    """Reveal the day's best hidden matches that each plan allows, and count them per account.

    The caller holds the lock of `lock_accounts`.
    """
    hidden = _select_hidden_matches(user_ids=user_ids, now=now)
    revealed_counts = Counter(
        await session.scalars(
            update(Match)
            .where(Match.user_id == hidden.c.user_id, Match.tender_id == hidden.c.tender_id)
            .where(hidden.c.is_within_limit)
            .values(visible=True)
            .returning(Match.user_id)
            .execution_options(synchronize_session=False)
        )
    )
    increments = unnest_rows(
        [DailyQuota.user_id, DailyQuota.quota_date, DailyQuota.used],
        [(user_id, get_warsaw_date(now), count) for user_id, count in revealed_counts.items()],
    )
    upsert = insert(DailyQuota).from_select(increments.c.keys(), select(increments))
    await session.execute(
        upsert.on_conflict_do_update(
            index_elements=[DailyQuota.user_id, DailyQuota.quota_date],
            set_={"used": DailyQuota.used + upsert.excluded.used},
        )
    )
    return revealed_counts


def _select_hidden_matches(*, user_ids: Sequence[UUID], now: datetime) -> Subquery:
    today = get_warsaw_date(now)
    rank = func.row_number().over(
        partition_by=Match.user_id, order_by=(Match.score.desc(), Tender.deadline_at, Tender.id)
    )
    is_within_limit = CachedEntitlement.is_standard_at(now) | (
        func.coalesce(DailyQuota.used, 0) + rank <= FREE_DAILY_MATCH_LIMIT
    )
    return (
        select(Match.user_id, Match.tender_id, is_within_limit.label("is_within_limit"))
        .join(Tender)
        .outerjoin(CachedEntitlement, CachedEntitlement.user_id == Match.user_id)
        .outerjoin(
            DailyQuota, (DailyQuota.user_id == Match.user_id) & (DailyQuota.quota_date == today)
        )
        .where(Match.user_id.in_(user_ids), ~Match.visible, Match.matched_on == today)
        .where(Tender.is_open_at(now))
        .subquery()
    )
