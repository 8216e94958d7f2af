import pytest

from tests.factories import create_match, create_tender


@pytest.fixture
async def tender(session, user):
    """A tender for which `user` has a visible match."""
    tender = await create_tender(session)
    await create_match(session, user, tender)
    return tender
