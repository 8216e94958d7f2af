import pytest

from dev.stand_ins.push import RecordingPushGateway
from tests.jobs.bulletin_fake import FakeBulletinClient
from tests.matching.harness import MatchingHarness


@pytest.fixture
def bulletin_client():
    return FakeBulletinClient()


@pytest.fixture
def push_gateway(session_factory):
    return RecordingPushGateway(session_factory)


@pytest.fixture
def harness(session_factory, services, settings):
    return MatchingHarness(session_factory=session_factory, services=services, settings=settings)
