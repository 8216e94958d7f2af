"""Stores the entitlement service's replies, and applies the plan changes that they cause."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.clock import get_current_time
from namiar.events.publisher import publish_event
from namiar.events.schemas import EventType
from namiar.matching.quota import lock_accounts, reveal_hidden_matches
from namiar.plans.interfaces import FREE_ENTITLEMENT, Entitlement
from namiar.plans.models import CachedEntitlement

_SELECT_PLANS = select(
    CachedEntitlement.__table__,
    CachedEntitlement.is_standard_at(bindparam("current_time")).label("is_standard"),
).where(CachedEntitlement.user_id.in_(bindparam("user_ids")))


class CachedPlan(NamedTuple):
    entitlement: Entitlement
    is_standard: bool


async def load_cached_plans(
    session: AsyncSession, *, user_ids: Sequence[UUID]
) -> dict[UUID, CachedPlan]:
    parameters = {"user_ids": user_ids, "current_time": get_current_time()}
    result = await session.execute(_SELECT_PLANS, parameters)
    default_plans = dict.fromkeys(user_ids, CachedPlan(FREE_ENTITLEMENT, is_standard=False))
    return default_plans | {
        row["user_id"]: CachedPlan(Entitlement(**row), row["is_standard"])
        for row in result.mappings()
    }


async def store_entitlements(
    session: AsyncSession, *, entitlements: Mapping[UUID, Entitlement], fetched_at: datetime
) -> None:
    """Cache the replies that differ from the cached ones, and reveal upgraded accounts' matches.

    `fetched_at` is when the requests started, so that a slow reply cannot replace a newer one.
    """
    user_ids = await lock_accounts(session, user_ids=list(entitlements))
    previous_plans = await load_cached_plans(session, user_ids=user_ids)
    rows = [
        {"user_id": user_id, "fetched_at": fetched_at, **dict(entitlements[user_id])}
        for user_id in user_ids
        if entitlements[user_id] != previous_plans[user_id].entitlement
    ]
    if not rows:
        return

    statement = insert(CachedEntitlement).values(rows)
    upsert = statement.on_conflict_do_update(
        index_elements=[CachedEntitlement.user_id],
        set_={name: statement.excluded[name] for name in [*Entitlement.model_fields, "fetched_at"]},
        where=CachedEntitlement.fetched_at <= fetched_at,
    ).returning(CachedEntitlement.user_id, CachedEntitlement.is_standard_at(get_current_time()))
    changed_plans = (await session.execute(upsert)).all()

    upgraded_user_ids = [
        user_id
        for user_id, is_standard in changed_plans
        if is_standard and not previous_plans[user_id].is_standard
    ]
    if upgraded_user_ids:
        await reveal_hidden_matches(session, user_ids=upgraded_user_ids)
    changed_user_ids = [user_id for user_id, _ in changed_plans]
    await publish_event(session, event_type=EventType.PLAN_CHANGED, user_ids=changed_user_ids)
