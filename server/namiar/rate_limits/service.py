"""Fixed-window rate limits. The counters are in PostgreSQL, so every API process shares them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.clock import get_current_time
from namiar.errors import DomainError, ErrorCode
from namiar.rate_limits.models import RateLimitCounter


@dataclass(frozen=True, kw_only=True)
class RateLimitRule:
    """Allows `max_count` requests in a `window` that starts with the first of them."""

    name: str
    max_count: int
    window: timedelta


@dataclass(frozen=True, kw_only=True)
class RateLimitSubject:
    """Whose requests are counted. Each combination of values has its own counter."""

    user_id: UUID | None = None
    email: str | None = None
    client_address: str | None = None

    def compute_hash(self) -> str:
        key = f"{self.user_id} {self.email} {self.client_address}"
        return hashlib.sha256(key.encode()).hexdigest()


async def enforce_rate_limit(
    session: AsyncSession, *, rule: RateLimitRule, subject: RateLimitSubject
) -> None:
    """Count one request, and raise `rate_limited` when it exceeds `rule.max_count`.

    Commits `session`, so that the count survives a request that fails later.
    """
    now = get_current_time()
    window_end = now + rule.window
    is_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(
            rule_name=rule.name,
            subject_hash=subject.compute_hash(),
            user_id=subject.user_id,
            email=subject.email,
            request_count=1,
            expires_at=window_end,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.rule_name, RateLimitCounter.subject_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    request_count, expires_at = (await session.execute(statement)).one()
    await session.commit()
    if request_count > rule.max_count:
        raise DomainError(
            ErrorCode.RATE_LIMITED,
            f"rule {rule.name} allows {rule.max_count} requests in {rule.window}",
            retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
        )


async def enforce_user_rate_limit(
    session: AsyncSession, *, rule: RateLimitRule, user_id: UUID
) -> None:
    """Apply `enforce_rate_limit` to a signed-in account. Commits `session`."""
    await enforce_rate_limit(session, rule=rule, subject=RateLimitSubject(user_id=user_id))


async def reset_rate_limit(
    session: AsyncSession, *, rule: RateLimitRule, subject: RateLimitSubject
) -> None:
    await session.execute(
        delete(RateLimitCounter).where(
            RateLimitCounter.rule_name == rule.name,
            RateLimitCounter.subject_hash == subject.compute_hash(),
        )
    )
