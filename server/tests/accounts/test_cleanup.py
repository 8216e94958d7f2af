from datetime import timedelta

import pytest
from sqlalchemy import select

from namiar.accounts.cleanup import delete_expired_rows
from namiar.accounts.models import MagicLink, UserSession
from namiar.clock import get_current_time
from namiar.rate_limits.models import RateLimitCounter
from tests.accounts.requests import sign_in_by_link


@pytest.mark.parametrize(
    ("model", "age", "is_kept"),
    [
        (RateLimitCounter, timedelta(minutes=10), True),
        (RateLimitCounter, timedelta(hours=2), False),
        (MagicLink, timedelta(hours=2), True),
        (MagicLink, timedelta(days=2), False),
        (UserSession, timedelta(days=179), True),
        (UserSession, timedelta(days=181), False),
    ],
)
async def test_cleanup_deletes_rows_by_age(
    anonymous_client, mailer, session, time_machine, model, age, is_kept
):
    await sign_in_by_link(anonymous_client, mailer)
    time_machine.move_to(get_current_time() + age)

    await delete_expired_rows(session)

    assert (await session.scalar(select(model)) is not None) == is_kept
