"""The outbox that gives each account at most one push per daily run, across its retries."""

from collections.abc import Mapping
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.accounts.models import User
from namiar.clock import get_current_time
from namiar.language import Language
from namiar.matching.bulk_rows import unnest_rows
from namiar.matching.models import MatchPush
from namiar.plans.models import CachedEntitlement


class ClaimedPush(NamedTuple):
    user_id: UUID
    language: Language
    match_count: int


async def queue_pushes(session: AsyncSession, *, match_counts: Mapping[UUID, int]) -> None:
    """Add each account's count, which is above zero, to its push."""
    increments = unnest_rows([MatchPush.user_id, MatchPush.match_count], match_counts.items())
    upsert = insert(MatchPush).from_select(increments.c.keys(), select(increments))
    await session.execute(
        upsert.on_conflict_do_update(
            index_elements=[MatchPush.user_id],
            set_={"match_count": MatchPush.match_count + upsert.excluded.match_count},
        )
    )


async def delete_free_plan_pushes(session: AsyncSession) -> None:
    is_standard = exists().where(
        CachedEntitlement.user_id == MatchPush.user_id,
        CachedEntitlement.is_standard_at(get_current_time()),
    )
    statement = delete(MatchPush).where(~MatchPush.is_claimed, ~is_standard)
    await session.execute(statement.execution_options(synchronize_session=False))


async def claim_pushes(session: AsyncSession, *, limit: int) -> list[ClaimedPush]:
    """Mark up to `limit` pushes as claimed. The caller commits before it sends them."""
    language = select(User.language).where(User.id == MatchPush.user_id).scalar_subquery()
    rows = await session.execute(
        select(MatchPush.user_id, language, MatchPush.match_count)
        .where(~MatchPush.is_claimed)
        .order_by(MatchPush.user_id)
        .limit(limit)
        .with_for_update(skip_locked=True)
    )
    pushes = [ClaimedPush(*row) for row in rows]
    user_ids = [push.user_id for push in pushes]
    await session.execute(
        update(MatchPush).where(MatchPush.user_id.in_(user_ids)).values(is_claimed=True)
    )
    return pushes


async def delete_claimed_pushes(session: AsyncSession) -> None:
    """Let a new run push to every account. An abandoned run's unsent counts carry over."""
    await session.execute(delete(MatchPush).where(MatchPush.is_claimed))
