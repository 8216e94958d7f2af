from datetime import timedelta

from sqlalchemy import delete

from namiar.clock import get_current_date, get_current_time
from namiar.matching.quota import reveal_hidden_matches
from namiar.matching.router import RECHECK_RULE
from namiar.profiles.models import CompanyProfile
from tests.factories import create_entitlement


async def test_status_holds_only_counts_of_hidden_matches(harness, client):
    await harness.create_tenders(*[80] * 8, 10)
    await harness.run_daily_job()

    response = await client.get("/matches/status")

    assert response.json() == {
        "quotaDate": get_current_date().isoformat(),
        "visibleCount": 5,
        "hiddenCount": 3,
        "dailyLimit": 5,
        "checkedTenderCount": 9,
        "isChecking": False,
        "isRecheckOffered": False,
    }


async def test_standard_has_no_daily_limit(harness):
    user = await harness.create_subscriber()

    assert (await harness.get_status(user)).daily_limit is None


async def test_hidden_count_excludes_closed_tenders(harness, user):
    tender_ids = await harness.create_tenders(*range(61, 68))
    await harness.run_daily_job()

    await harness.update_tender(tender_ids[0], cancelled_at=get_current_time())

    assert (await harness.get_status(user)).hidden_count == 1


async def test_counts_are_zero_on_a_later_day(harness, user, time_machine):
    await harness.create_tenders(*[80] * 6)
    await harness.run_daily_job()

    time_machine.move_to(get_current_time() + timedelta(days=2))

    status = await harness.get_status(user)
    assert (status.visible_count, status.hidden_count) == (0, 0)


async def test_checked_count_is_null_while_nothing_is_imported(harness, user):
    await harness.queue_check(user)

    await harness.run_checks()

    status = await harness.get_status(user)
    assert (status.checked_tender_count, status.is_checking) == (None, False)


async def test_checked_count_includes_each_tender_of_the_day_once(harness, user):
    [corrected_id, _] = await harness.create_tenders(10, 10)
    await harness.run_daily_job()
    await harness.create_tenders(10)
    await harness.update_tender(corrected_id, title="Remont drogi")

    await harness.run_daily_job()

    assert (await harness.get_status(user)).checked_tender_count == 3


async def test_checked_count_covers_the_latest_day_with_a_check(harness, user, time_machine):
    await harness.create_tenders(10, 10)
    await harness.run_daily_job()
    time_machine.move_to(get_current_time() + timedelta(days=2))
    await harness.create_tenders(10)
    await harness.run_daily_job()
    time_machine.shift(timedelta(days=2))

    await harness.run_daily_job()

    assert (await harness.get_status(user)).checked_tender_count == 1


async def test_recheck_is_offered_from_an_upgrade_until_a_full_check(harness, user, session):
    await harness.create_tenders(80)
    await harness.run_daily_job()
    await create_entitlement(session, user)
    await reveal_hidden_matches(session, user_ids=[user.id])
    await session.commit()
    await harness.create_tenders(80)
    await harness.run_daily_job()
    assert (await harness.get_status(user)).is_recheck_offered

    await harness.queue_check(user)
    await harness.run_checks()

    assert not (await harness.get_status(user)).is_recheck_offered


async def test_recheck_request_queues_a_check(harness, client, user):
    response = await client.post("/matches/check")

    assert (response.status_code, response.json()["isChecking"]) == (202, True)
    assert await harness.run_checks() == [user.id]


async def test_recheck_request_needs_a_profile(client, session):
    await session.execute(delete(CompanyProfile))
    await session.commit()

    response = await client.post("/matches/check")

    assert response.json()["code"] == "not_found"


async def test_recheck_requests_are_rate_limited(client):
    responses = [await client.post("/matches/check") for _ in range(RECHECK_RULE.max_count + 1)]

    assert [response.status_code for response in responses[-2:]] == [202, 429]
