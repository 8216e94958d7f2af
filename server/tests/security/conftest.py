import pytest

from dev.stand_ins.entitlements import FakeEntitlementService
from dev.stand_ins.push import RecordingPushGateway
from tests.factories import create_tender
from tests.security.account_data import populate_account


@pytest.fixture
def push_gateway(session_factory):
    return RecordingPushGateway(session_factory)


@pytest.fixture
def entitlement_service():
    return FakeEntitlementService()


@pytest.fixture
async def tender(session):
    return await create_tender(session)


@pytest.fixture
async def populated_user(client, session, user, tender):
    await populate_account(client, session, user=user, tender=tender)
    return user
