from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.accounts.models import MagicLink, UserSession
from namiar.clock import get_current_time
from namiar.rate_limits.models import RateLimitCounter

# While its row exists, a link is reported as expired or used instead of invalid.
EXPIRED_LINK_RETENTION = timedelta(days=1)


async def delete_expired_rows(session: AsyncSession) -> None:
    """Delete expired sessions, magic links and rate limit counters. The caller commits."""
    now = get_current_time()
    link_cutoff = now - EXPIRED_LINK_RETENTION
    await session.execute(delete(MagicLink).where(MagicLink.expires_at <= link_cutoff))
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))
    await session.execute(delete(UserSession).where(UserSession.expires_at <= now))
