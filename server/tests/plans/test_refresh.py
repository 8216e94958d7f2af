import asyncio
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import delete, select

from dev.stand_ins.entitlements import STANDARD_ENTITLEMENT
from namiar.accounts.models import User
from namiar.clock import get_current_time
from namiar.matching.models import Match
from namiar.plans import service
from namiar.plans.interfaces import Entitlement, EntitlementError
from tests.event_capture import capture_events
from tests.factories import create_entitlement, create_match, create_tender, create_user


async def refresh_plan(client):
    response = await client.post("/plan/refresh")
    assert response.status_code == 200, response.text
    return response.json()


async def raise_entitlement_error(email):
    raise EntitlementError("connection refused")


@pytest.fixture
async def subscribers(session, entitlement_service):
    """Accounts that have Standard on the website and nothing in the cache."""
    users = [await create_user(session) for _ in range(40)]
    entitlement_service.entitlements_by_email = {user.email: STANDARD_ENTITLEMENT for user in users}
    return users


@pytest.fixture
def refresh_subscribers(session_factory, entitlement_service, subscribers):
    return lambda: service.refresh_entitlements(
        session_factory=session_factory,
        entitlement_service=entitlement_service,
        user_ids=[user.id for user in subscribers],
    )


async def list_standard_users(session, users):
    return [user for user in users if await service.has_standard_plan(session, user_id=user.id)]


async def test_new_account_has_the_free_plan(client):
    assert await refresh_plan(client) == {
        "name": "free",
        "status": "active",
        "currentPeriodEnd": None,
        "dailyMatchLimit": 5,
        "isStandardAvailable": True,
        "isPushAvailable": False,
    }


@pytest.mark.parametrize("entitlement_service", [None])
async def test_standard_is_unavailable_without_an_entitlement_service(client):
    assert (await refresh_plan(client))["isStandardAvailable"] is False


@pytest.mark.parametrize(
    ("status", "remaining_days", "expected_plan"),
    [
        ("active", None, ("standard", None)),
        ("active", -1, ("standard", None)),
        ("past_due", 1, ("standard", None)),
        ("cancelled", 1, ("standard", None)),
        ("past_due", -1, ("free", 5)),
        ("cancelled", -1, ("free", 5)),
        ("cancelled", None, ("free", 5)),
    ],
)
async def test_standard_applies_while_active_or_until_the_period_ends(
    client, user, entitlement_service, status, remaining_days, expected_plan
):
    period_end = remaining_days and get_current_time() + timedelta(days=remaining_days)
    entitlement_service.entitlements_by_email[user.email] = Entitlement(
        plan="standard", status=status, current_period_end=period_end
    )

    plan = await refresh_plan(client)

    assert (plan["name"], plan["dailyMatchLimit"]) == expected_plan


async def test_cached_standard_plan_lapses_without_a_refresh(session, user):
    period_end = get_current_time() + timedelta(days=1)
    await create_entitlement(session, user, status="cancelled", current_period_end=period_end)

    with time_machine.travel(period_end + timedelta(seconds=1)):
        assert not await service.has_standard_plan(session, user_id=user.id)


async def test_upgrade_reveals_hidden_matches(client, session, user, entitlement_service):
    await create_match(session, user, await create_tender(session), visible=False)
    entitlement_service.entitlements_by_email[user.email] = STANDARD_ENTITLEMENT

    await refresh_plan(client)

    assert await session.scalar(select(Match.visible)) is True


async def test_payment_after_a_lapse_is_an_upgrade(client, session, user, entitlement_service):
    await create_entitlement(
        session, user, status="past_due", current_period_end=get_current_time()
    )
    await create_match(session, user, await create_tender(session), visible=False)
    entitlement_service.entitlements_by_email[user.email] = STANDARD_ENTITLEMENT

    await refresh_plan(client)

    assert await session.scalar(select(Match.visible)) is True


async def test_downgrade_keeps_visible_matches(client, session, user):
    await create_entitlement(session, user)
    await create_match(session, user, await create_tender(session))

    assert (await refresh_plan(client))["name"] == "free"
    assert await session.scalar(select(Match.visible)) is True


async def test_concurrent_refreshes_publish_an_upgrade_once(
    client, database_url, user, entitlement_service
):
    entitlement_service.entitlements_by_email[user.email] = STANDARD_ENTITLEMENT

    async with capture_events(database_url) as events:
        await asyncio.gather(*(refresh_plan(client) for _ in range(4)))

    assert sorted(events) == [("matches_changed", [user.id]), ("plan_changed", [user.id])]


async def test_renewal_is_not_an_upgrade(client, database_url, session, user, entitlement_service):
    await create_entitlement(session, user, current_period_end=get_current_time())
    entitlement_service.entitlements_by_email[user.email] = STANDARD_ENTITLEMENT

    async with capture_events(database_url) as events:
        await refresh_plan(client)

    assert events == [("plan_changed", [user.id])]


async def test_unchanged_plan_publishes_no_event(client, database_url):
    async with capture_events(database_url) as events:
        await refresh_plan(client)

    assert events == []


async def test_unreachable_service_gives_the_cached_plan(
    client, session, user, entitlement_service
):
    await create_entitlement(session, user)
    entitlement_service.before_reply = raise_entitlement_error

    assert (await refresh_plan(client))["name"] == "standard"


async def test_timeout_gives_the_cached_plan(
    client, session, user, entitlement_service, monkeypatch
):
    monkeypatch.setattr(service, "REQUEST_TIMEOUT_SECONDS", 0.01)
    await create_entitlement(session, user)
    entitlement_service.before_reply = lambda email: asyncio.Event().wait()

    assert (await refresh_plan(client))["name"] == "standard"


async def test_request_holds_no_database_connection(app, client, entitlement_service):
    pool = app.state.session_factory.kw["bind"].pool
    connection_counts = []

    async def record_connection_count(email):
        connection_counts.append(pool.checkedout())

    entitlement_service.before_reply = record_connection_count

    await refresh_plan(client)

    assert connection_counts == [0]


async def test_delayed_reply_does_not_undo_a_later_upgrade(client, user, entitlement_service):
    async def upgrade_during_first_request(email):
        if entitlement_service.request_count == 1:
            entitlement_service.entitlements_by_email[email] = STANDARD_ENTITLEMENT
            await refresh_plan(client)

    entitlement_service.before_reply = upgrade_during_first_request

    assert (await refresh_plan(client))["name"] == "standard"


async def test_bulk_refresh_caches_every_account(
    session, subscribers, refresh_subscribers, monkeypatch
):
    monkeypatch.setattr(service, "USERS_PER_TRANSACTION", 15)

    assert await refresh_subscribers() is True
    assert await list_standard_users(session, subscribers) == subscribers


async def test_bulk_refresh_bounds_its_concurrency(entitlement_service, refresh_subscribers):
    pending_emails = set()
    pending_counts = []

    async def record_pending_count(email):
        pending_emails.add(email)
        await asyncio.sleep(0)
        pending_counts.append(len(pending_emails))
        pending_emails.remove(email)

    entitlement_service.before_reply = record_pending_count

    await refresh_subscribers()

    assert max(pending_counts) == service.MAX_CONCURRENT_REQUESTS


async def test_bulk_refresh_stops_in_an_outage(entitlement_service, refresh_subscribers):
    entitlement_service.before_reply = raise_entitlement_error

    assert await refresh_subscribers() is False
    request_limit = service.MAX_CONSECUTIVE_FAILURES + service.MAX_CONCURRENT_REQUESTS
    assert entitlement_service.request_count < request_limit


async def test_bulk_refresh_continues_after_isolated_failures(
    session, subscribers, entitlement_service, refresh_subscribers
):
    async def fail_every_second_request(email):
        if entitlement_service.request_count % 2:
            await raise_entitlement_error(email)

    entitlement_service.before_reply = fail_every_second_request

    assert await refresh_subscribers() is True
    assert len(await list_standard_users(session, subscribers)) == len(subscribers) // 2


async def test_bulk_refresh_skips_an_account_deleted_during_its_request(
    session, subscribers, entitlement_service, refresh_subscribers
):
    async def delete_first_subscriber(email):
        if email == subscribers[0].email:
            await session.execute(delete(User).where(User.email == email))
            await session.commit()

    entitlement_service.before_reply = delete_first_subscriber

    await refresh_subscribers()

    assert await list_standard_users(session, subscribers) == subscribers[1:]
