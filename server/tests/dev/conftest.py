import pytest

from tests.dev.seeded_server import run_seeded_server


@pytest.fixture(scope="module")
async def seeded_server():
    """Seeding takes seconds, so the tests of a module share one server."""
    async with run_seeded_server() as server:
        yield server
