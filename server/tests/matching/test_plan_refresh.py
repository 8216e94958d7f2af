from unittest.mock import AsyncMock

import pytest

from dev.stand_ins.entitlements import STANDARD_ENTITLEMENT, FakeEntitlementService
from namiar.matching import matcher
from namiar.plans import service as plan_service
from namiar.plans.interfaces import EntitlementError
from tests.matching.harness import CallBarrier


@pytest.fixture
def entitlement_service():
    service = FakeEntitlementService()
    service.get_entitlement = AsyncMock(side_effect=service.get_entitlement)
    return service


async def test_upgrade_on_the_website_applies_to_the_run(harness, user, entitlement_service):
    entitlement_service.entitlements_by_email[user.email] = STANDARD_ENTITLEMENT
    await harness.create_tenders(*[80] * 6)

    await harness.run_daily_job()

    assert len(await harness.get_visible_ids(user)) == 6


async def test_downgrade_on_the_website_applies_to_the_run(harness):
    user = await harness.create_subscriber()
    await harness.create_tenders(*[80] * 6)

    await harness.run_daily_job()

    assert len(await harness.get_visible_ids(user)) == 5


async def test_within_the_limit_only_an_account_with_a_device_is_refreshed(
    harness, user, entitlement_service
):
    await harness.create_account()
    await harness.register_device(user)
    await harness.create_tenders(*[80] * 5)

    await harness.run_daily_job()

    calls = entitlement_service.get_entitlement.call_args_list
    assert [call.kwargs["user_id"] for call in calls] == [user.id]


async def test_outage_uses_the_cached_plan(harness, entitlement_service):
    entitlement_service.get_entitlement.side_effect = EntitlementError()
    user = await harness.create_subscriber()
    await harness.create_tenders(*[80] * 6)

    await harness.run_daily_job()

    assert len(await harness.get_visible_ids(user)) == 6


async def test_timeout_uses_the_cached_plan(harness, entitlement_service, monkeypatch):
    monkeypatch.setattr(plan_service, "REQUEST_TIMEOUT_SECONDS", 0.01)
    CallBarrier(entitlement_service, "get_entitlement")
    user = await harness.create_subscriber()
    await harness.create_tenders(*[80] * 6)

    await harness.run_daily_job()

    assert len(await harness.get_visible_ids(user)) == 6


async def test_outage_stops_requests_for_later_batches(harness, entitlement_service, monkeypatch):
    monkeypatch.setattr(plan_service, "MAX_CONSECUTIVE_FAILURES", 1)
    monkeypatch.setattr(matcher, "ACCOUNTS_PER_BATCH", 1)
    entitlement_service.get_entitlement.side_effect = EntitlementError()
    for _ in range(3):
        await harness.create_subscriber()
    await harness.create_tenders(80)

    await harness.run_daily_job()

    assert entitlement_service.get_entitlement.call_count == 1
