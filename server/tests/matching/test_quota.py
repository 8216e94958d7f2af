import asyncio
from datetime import datetime, timedelta

from sqlalchemy import text

from namiar.clock import WARSAW, get_current_time
from namiar.matching.quota import reveal_hidden_matches
from namiar.plans.models import CachedEntitlement
from tests.event_capture import capture_events
from tests.factories import create_entitlement
from tests.matching.harness import poll_until, suspend_scoring

EIGHT_ASCENDING_SCORES = range(61, 69)


async def store_upgrade(session, user):
    session.add(CachedEntitlement(user_id=user.id, plan="standard", status="active"))
    await reveal_hidden_matches(session, user_ids=[user.id])


async def commit_upgrade(session, user):
    await store_upgrade(session, user)
    await session.commit()


async def test_free_account_sees_the_five_best_matches(harness, user):
    tender_ids = await harness.create_tenders(*EIGHT_ASCENDING_SCORES)

    await harness.run_daily_job()

    assert await harness.get_visible_ids(user) == set(tender_ids[3:])
    assert await harness.get_hidden_ids(user) == set(tender_ids[:3])


async def test_earlier_deadline_breaks_a_tie_at_the_limit(harness, user):
    late_ids = await harness.create_tenders(80, deadline_at=get_current_time() + timedelta(days=30))
    await harness.create_tenders(*[80] * 5)

    await harness.run_daily_job()

    assert await harness.get_hidden_ids(user) == set(late_ids)


async def test_standard_account_sees_every_match(harness):
    user = await harness.create_subscriber()
    tender_ids = await harness.create_tenders(*EIGHT_ASCENDING_SCORES)

    await harness.run_daily_job()

    assert await harness.get_visible_ids(user) == set(tender_ids)


async def test_cancelled_plan_is_free_after_its_period(harness, user, session):
    await create_entitlement(
        session, user, status="cancelled", current_period_end=get_current_time()
    )
    await harness.create_tenders(*EIGHT_ASCENDING_SCORES)

    await harness.run_daily_job()

    assert len(await harness.get_visible_ids(user)) == 5


async def test_second_run_fills_only_the_remaining_quota(harness, user):
    first_ids = await harness.create_tenders(61, 62, 63)
    await harness.run_daily_job()
    second_ids = await harness.create_tenders(99, 98, 97)

    await harness.run_daily_job()

    assert await harness.get_visible_ids(user) == {*first_ids, *second_ids[:2]}


async def test_concurrent_runs_and_checks_reveal_five_matches(harness, user):
    async def import_and_check():
        await harness.create_tenders(80, 90)
        await harness.queue_check(user)
        await asyncio.gather(harness.run_checks(), harness.run_daily_job())

    await asyncio.gather(*(import_and_check() for _ in range(4)))

    status = await harness.get_status(user)
    assert (status.visible_count, status.hidden_count) == (5, 3)
    assert len(await harness.get_visible_ids(user)) == 5


async def test_quota_resets_at_warsaw_midnight(harness, user, time_machine):
    time_machine.move_to(datetime(2030, 7, 1, 23, 55, tzinfo=WARSAW))
    first_ids = await harness.create_tenders(*EIGHT_ASCENDING_SCORES)
    await harness.run_daily_job()
    time_machine.shift(timedelta(minutes=10))
    second_ids = await harness.create_tenders(60)

    await harness.run_daily_job()

    assert await harness.get_visible_ids(user) == {*first_ids[3:], *second_ids}


async def test_upgrade_reveals_the_hidden_matches_of_the_day(harness, user, session):
    tender_ids = await harness.create_tenders(*EIGHT_ASCENDING_SCORES)
    await harness.run_daily_job()

    await commit_upgrade(session, user)

    assert await harness.get_visible_ids(user) == set(tender_ids)
    assert (await harness.get_status(user)).visible_count == 8


async def test_upgrade_does_not_reveal_an_earlier_day(harness, user, session, time_machine):
    await harness.create_tenders(*EIGHT_ASCENDING_SCORES)
    await harness.run_daily_job()
    time_machine.move_to(get_current_time() + timedelta(days=2))

    await commit_upgrade(session, user)

    assert len(await harness.get_visible_ids(user)) == 5


async def test_upgrade_does_not_reveal_a_closed_tender(harness, user, session):
    cancelled_id, *open_ids = await harness.create_tenders(*EIGHT_ASCENDING_SCORES)
    await harness.run_daily_job()
    await harness.update_tender(cancelled_id, cancelled_at=get_current_time())

    await commit_upgrade(session, user)

    assert await harness.get_visible_ids(user) == set(open_ids)


async def test_upgrade_does_not_reveal_matches_of_other_accounts(harness, user, session):
    other_user = await harness.create_account()
    await harness.create_tenders(*EIGHT_ASCENDING_SCORES)
    await harness.run_daily_job()

    await commit_upgrade(session, user)

    assert len(await harness.get_visible_ids(other_user)) == 5


async def test_upgrade_publishes_matches_changed(user, session, database_url):
    async with capture_events(database_url) as events:
        await commit_upgrade(session, user)

    assert events == [("matches_changed", [user.id])]


async def test_upgrade_during_scoring_leaves_no_hidden_match(harness, user, session, ai_client):
    tender_ids = await harness.create_tenders(*EIGHT_ASCENDING_SCORES)

    async with suspend_scoring(ai_client, harness.run_daily_job()):
        await commit_upgrade(session, user)

    assert await harness.get_visible_ids(user) == set(tender_ids)


async def test_run_waits_for_an_uncommitted_upgrade(harness, user, session):
    tender_ids = await harness.create_tenders(*EIGHT_ASCENDING_SCORES)
    blocked_count = text(
        "SELECT count(*) FROM pg_locks"
        " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    await store_upgrade(session, user)

    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(harness.run_daily_job())
        await poll_until(lambda: session.scalar(blocked_count), bool)
        await session.commit()

    assert await harness.get_visible_ids(user) == set(tender_ids)
