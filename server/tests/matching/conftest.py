import pytest

from tests.matching.harness import MatchingHarness


@pytest.fixture
def harness(session_factory, services, settings):
    return MatchingHarness(session_factory=session_factory, services=services, settings=settings)


@pytest.fixture
async def user(harness):
    return await harness.create_account()
