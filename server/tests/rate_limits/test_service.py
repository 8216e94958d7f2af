import asyncio
from datetime import timedelta

from namiar.clock import get_current_time
from namiar.errors import DomainError
from namiar.rate_limits.service import RateLimitRule, enforce_user_rate_limit
from tests.factories import create_user

RULE = RateLimitRule(name="example", max_count=3, window=timedelta(minutes=10))


async def get_retry_delay(session_factory, user):
    """Count one request. Return `None` if it is allowed, and else the seconds to wait."""
    async with session_factory() as session:
        try:
            await enforce_user_rate_limit(session, rule=RULE, user_id=user.id)
        except DomainError as error:
            return error.retry_after_seconds
    return None


async def count_allowed_requests(session_factory, user):
    delays = await asyncio.gather(*(get_retry_delay(session_factory, user) for _ in range(6)))
    return delays.count(None)


async def test_concurrent_requests_do_not_exceed_the_limit(session_factory, user):
    assert await count_allowed_requests(session_factory, user) == 3


async def test_each_account_has_its_own_counter(session_factory, session, user):
    await count_allowed_requests(session_factory, user)

    assert await count_allowed_requests(session_factory, await create_user(session)) == 3


async def test_limit_applies_anew_in_the_next_window(session_factory, user, time_machine):
    await count_allowed_requests(session_factory, user)

    time_machine.move_to(get_current_time() + RULE.window)

    assert await count_allowed_requests(session_factory, user) == 3


async def test_retry_delay_is_the_rest_of_the_window(session_factory, user, time_machine):
    time_machine.move_to(get_current_time().replace(microsecond=0), tick=False)
    await count_allowed_requests(session_factory, user)

    time_machine.shift(timedelta(minutes=4))

    assert await get_retry_delay(session_factory, user) == 360
