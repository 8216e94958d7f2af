import pytest

from tests.accounts.requests import sign_up


@pytest.fixture
async def grant(anonymous_client):
    """The session of an account that signed up with `EMAIL` and `PASSWORD`."""
    return (await sign_up(anonymous_client)).raise_for_status().json()
