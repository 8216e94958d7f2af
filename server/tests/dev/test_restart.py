from datetime import timedelta

import time_machine
from sqlalchemy import func, select

from dev.seed.database import seed_database
from namiar.clock import get_current_time
from namiar.tenders.models import Tender
from tests.dev.seeded_server import FREE_EMAIL


async def test_repeated_seed_changes_no_match(seeded_server):
    previous_matches = await seeded_server.fetch_matches(FREE_EMAIL)

    await seed_database(seeded_server.environment)

    assert await seeded_server.fetch_matches(FREE_EMAIL) == previous_matches


async def test_seed_on_a_later_day_adds_open_tenders(seeded_server):
    with time_machine.travel(timedelta(days=100)):
        await seed_database(seeded_server.environment)
        statement = select(func.count()).where(Tender.is_open_at(get_current_time()))

    async with seeded_server.environment.session_factory() as session:
        assert await session.scalar(statement) >= 120
