import asyncio
from datetime import timedelta

from namiar.ai.client import AiUnavailableError
from namiar.clock import get_current_time
from namiar.matching.check_queue import CHECK_LEASE, claim_checks
from tests.matching.harness import CLEANING_TENDER_FIELDS, suspend_scoring


async def test_edit_matches_tenders_below_the_earlier_watermark(harness, user):
    cleaning_ids = await harness.create_tenders(80, **CLEANING_TENDER_FIELDS)
    await harness.run_daily_job()

    await harness.save_profile(user, keywords=["sprzątanie"])
    await harness.run_checks()

    assert await harness.get_visible_ids(user) == set(cleaning_ids)


async def test_edit_replaces_hidden_matches_and_keeps_visible_ones(harness, user):
    road_ids = await harness.create_tenders(*range(61, 68))
    cleaning_ids = await harness.create_tenders(99, **CLEANING_TENDER_FIELDS)
    await harness.run_daily_job()

    await harness.save_profile(user, keywords=["sprzątanie"])
    await harness.run_checks()

    assert await harness.get_visible_ids(user) == set(road_ids[2:])
    assert await harness.get_hidden_ids(user) == set(cleaning_ids)


async def test_check_keeps_hidden_matches_that_still_fit(harness, user):
    tender_ids = await harness.create_tenders(*range(61, 68))
    await harness.run_daily_job()

    await harness.queue_check(user)
    await harness.run_checks()

    assert await harness.get_hidden_ids(user) == set(tender_ids[:2])


async def test_check_counts_earlier_hidden_matches_as_todays(harness, user, time_machine):
    tender_ids = await harness.create_tenders(*range(61, 68))
    await harness.run_daily_job()
    time_machine.move_to(get_current_time() + timedelta(days=2))

    await harness.queue_check(user)
    await harness.run_checks()

    assert await harness.get_visible_ids(user) == set(tender_ids)
    assert (await harness.get_status(user)).visible_count == 2


async def test_save_during_a_check_supersedes_it(harness, user, ai_client):
    await harness.create_tenders(80)
    cleaning_ids = await harness.create_tenders(80, **CLEANING_TENDER_FIELDS)
    await harness.queue_check(user)

    async with suspend_scoring(ai_client, harness.run_checks()):
        await harness.save_profile(user, keywords=["sprzątanie"])
    await harness.run_checks()

    assert await harness.get_visible_ids(user) == set(cleaning_ids)


async def test_save_during_the_daily_run_stays_queued(harness, user, ai_client):
    await harness.create_tenders(80)

    async with suspend_scoring(ai_client, harness.run_daily_job()):
        await harness.save_profile(user, keywords=["sprzątanie"])

    status = await harness.get_status(user)
    assert (status.is_checking, status.visible_count) == (True, 0)


async def test_slow_check_does_not_overwrite_a_newer_daily_run(harness, user, ai_client):
    await harness.create_tenders(*[80] * 5)
    await harness.queue_check(user)

    async with suspend_scoring(ai_client, harness.run_checks()):
        newer_ids = await harness.create_tenders(70)
        await harness.run_daily_job()

    assert await harness.get_hidden_ids(user) == set(newer_ids)


async def test_two_workers_claim_a_check_once(harness, user):
    await harness.queue_check(user)

    claims = await asyncio.gather(harness.run_checks(), harness.run_checks())

    assert sorted(claims) == [[], [user.id]]


async def test_abandoned_check_is_claimed_after_its_lease(harness, user, session, time_machine):
    await harness.queue_check(user)
    await claim_checks(session, limit=1)
    await session.commit()
    assert await harness.run_checks() == []

    time_machine.move_to(get_current_time() + CHECK_LEASE)

    assert await harness.run_checks() == [user.id]


async def test_check_is_retried_after_a_model_outage(harness, user, ai_client, time_machine):
    tender_ids = await harness.create_tenders(80)
    await harness.queue_check(user)
    ai_client.error = AiUnavailableError()
    await harness.run_checks()
    ai_client.error = None
    time_machine.move_to(get_current_time() + CHECK_LEASE)

    await harness.run_checks()

    assert await harness.get_visible_ids(user) == set(tender_ids)
