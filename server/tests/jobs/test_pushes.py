import asyncio
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import update
from structlog.testing import capture_logs

from namiar.accounts.models import User
from namiar.ai.client import AiUnavailableError
from namiar.jobs import pushes
from namiar.jobs.pushes import format_push_text
from namiar.language import Language
from namiar.notifications.interfaces import PushError
from tests.factories import create_entitlement
from tests.matching.harness import CallBarrier, fail_scoring
from tests.servers import wait_until


@pytest.mark.parametrize(
    ("language", "match_count", "expected_text"),
    [
        ("en", 1, "1 new tender matches your profile"),
        ("en", 8, "8 new tenders match your profile"),
        ("pl", 1, "1 nowy przetarg pasuje do Twojego profilu"),
        ("pl", 2, "2 nowe przetargi pasują do Twojego profilu"),
        ("pl", 5, "5 nowych przetargów pasuje do Twojego profilu"),
        ("pl", 12, "12 nowych przetargów pasuje do Twojego profilu"),
        ("pl", 21, "21 nowych przetargów pasuje do Twojego profilu"),
        ("pl", 22, "22 nowe przetargi pasują do Twojego profilu"),
    ],
)
def test_text_agrees_with_the_count(language, match_count, expected_text):
    assert format_push_text(match_count=match_count, language=Language(language)) == expected_text


async def test_subscriber_gets_one_push_in_the_account_language(harness, push_gateway, session):
    user = await harness.create_subscriber()
    await session.execute(update(User).values(language="en"))
    await session.commit()
    await harness.create_tenders(80, 80, 10)

    await harness.run_daily_job()

    assert push_gateway.sends == [(user.id, "2 new tenders match your profile")]


async def test_every_batch_of_pushes_is_sent(harness, push_gateway, monkeypatch):
    monkeypatch.setattr(pushes, "MAX_CONCURRENT_PUSHES", 2)
    user_ids = [(await harness.create_subscriber()).id for _ in range(5)]
    await harness.create_tenders(80)

    await harness.run_daily_job()

    assert sorted(send.user_id for send in push_gateway.sends) == sorted(user_ids)


async def test_matches_found_on_the_free_plan_are_never_pushed(harness, push_gateway, session):
    user = await harness.create_account()
    await harness.register_device(user)
    await harness.create_tenders(80)

    await harness.run_daily_job()
    await create_entitlement(session, user)
    await harness.run_daily_job()

    assert push_gateway.sends == []


async def test_run_without_matches_sends_no_push(harness, push_gateway):
    await harness.create_subscriber()
    await harness.create_tenders(10)

    await harness.run_daily_job()

    assert push_gateway.sends == []


async def test_matches_of_a_profile_check_are_not_pushed(harness, push_gateway):
    await harness.queue_check(await harness.create_subscriber())
    await harness.create_tenders(80)

    await harness.run_checks()
    await harness.run_daily_job()

    assert push_gateway.sends == []


async def test_later_run_of_the_day_pushes_only_its_own_matches(harness, push_gateway):
    await harness.create_subscriber()
    await harness.create_tenders(80, 80)
    await harness.run_daily_job()
    await harness.run_daily_job()
    await harness.create_tenders(80)

    await harness.run_daily_job()

    assert [send.text.split()[0] for send in push_gateway.sends] == ["2", "1"]


async def test_retried_run_sends_no_second_push(harness, push_gateway, ai_client):
    user = await harness.create_subscriber()
    deferred_user = await harness.create_subscriber(description="deferred")
    failing_descriptions = {"deferred"}
    fail_scoring(
        ai_client,
        error=AiUnavailableError(),
        predicate=lambda profile, _: profile.description in failing_descriptions,
    )
    await harness.create_tenders(80)
    with pytest.raises(AiUnavailableError):
        await harness.run_daily_job()
    failing_descriptions.clear()
    await harness.create_tenders(80)

    await harness.run_daily_job()

    assert [send.user_id for send in push_gateway.sends] == [user.id, deferred_user.id]


async def test_failed_push_is_logged_and_not_retried(harness, push_gateway):
    push_gateway.send_notification = AsyncMock(side_effect=PushError("the relay is down"))
    user = await harness.create_subscriber()
    await harness.create_tenders(80)

    with capture_logs() as logs:
        await harness.run_daily_job()
        await harness.run_daily_job()

    assert [log["user_id"] for log in logs if log["event"] == "push_failed"] == [str(user.id)]


async def test_slow_push_does_not_delay_another(harness, push_gateway):
    for _ in range(2):
        await harness.create_subscriber()
    await harness.create_tenders(80)
    barrier = CallBarrier(push_gateway, "send_notification")

    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(harness.run_daily_job())
        await wait_until(lambda: push_gateway.sends)
        barrier.resume_call()

    assert len(push_gateway.sends) == 2
