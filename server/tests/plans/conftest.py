import asyncio

import pytest

from dev.stand_ins.entitlements import FakeEntitlementService


class InstrumentedEntitlementService(FakeEntitlementService):
    """Counts requests, and awaits `before_reply(email)` after it has selected the reply."""

    def __init__(self):
        super().__init__()
        self.request_count = 0
        self.before_reply = lambda email: asyncio.sleep(0)

    async def get_entitlement(self, **account):
        self.request_count += 1
        entitlement = await super().get_entitlement(**account)
        await self.before_reply(account["email"])
        return entitlement


@pytest.fixture
def entitlement_service():
    return InstrumentedEntitlementService()
