"""Rate limits of the account routes.

Sign-in and magic links have three limits each, applied in this order:

1. per client address, high enough for an office behind one address;
2. per e-mail and client address, the strict one;
3. per e-mail, against many addresses at once.

A refused request is not counted by the later limits, so one stranger exhausts only the limits of
their own address and cannot lock the owner out.
"""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from namiar.rate_limits.service import RateLimitRule, RateLimitSubject, enforce_rate_limit

SHORT_WINDOW = timedelta(minutes=15)
LONG_WINDOW = timedelta(hours=1)


@dataclass(frozen=True, kw_only=True)
class EmailRateLimits:
    per_client: RateLimitRule
    per_email_and_client: RateLimitRule
    per_email: RateLimitRule


SIGN_UP_LIMIT = RateLimitRule(name="sign_up", max_count=100, window=LONG_WINDOW)
PASSWORD_CHANGE_LIMIT = RateLimitRule(name="password_change", max_count=10, window=SHORT_WINDOW)
# Each language change rewrites the account's reasons.
LANGUAGE_CHANGE_LIMIT = RateLimitRule(name="language_change", max_count=30, window=LONG_WINDOW)
SIGN_IN_LIMITS = EmailRateLimits(
    per_client=RateLimitRule(name="sign_in_client", max_count=300, window=SHORT_WINDOW),
    per_email_and_client=RateLimitRule(name="sign_in", max_count=10, window=SHORT_WINDOW),
    per_email=RateLimitRule(name="sign_in_email", max_count=200, window=SHORT_WINDOW),
)
MAGIC_LINK_LIMITS = EmailRateLimits(
    per_client=RateLimitRule(name="magic_link_client", max_count=100, window=LONG_WINDOW),
    per_email_and_client=RateLimitRule(name="magic_link", max_count=5, window=SHORT_WINDOW),
    # The window equals a link's lifetime: while this limit holds, the mailbox has valid links.
    per_email=RateLimitRule(name="magic_link_email", max_count=15, window=SHORT_WINDOW),
)


async def enforce_email_rate_limits(
    session: AsyncSession, *, limits: EmailRateLimits, email: str, client_address: str
) -> None:
    for rule, subject in (
        (limits.per_client, RateLimitSubject(client_address=client_address)),
        (limits.per_email_and_client, RateLimitSubject(email=email, client_address=client_address)),
        (limits.per_email, RateLimitSubject(email=email)),
    ):
        await enforce_rate_limit(session, rule=rule, subject=subject)
