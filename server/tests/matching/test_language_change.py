from dataclasses import replace

from sqlalchemy import delete, select

from namiar.ai.lexical import LexicalAiClient
from namiar.matching.models import Match
from namiar.profiles.models import CompanyProfile


async def test_reason_of_a_visible_match_follows_the_language(harness, client, session):
    await harness.create_tenders(0)
    harness.services = replace(harness.services, ai_client=LexicalAiClient())
    await harness.run_daily_job()

    await client.put("/account/language", json={"language": "en"})
    await harness.run_checks()

    assert (await session.scalar(select(Match.reason))).startswith("Your speciality")


async def test_account_without_a_profile_queues_no_check(harness, client, session):
    await session.execute(delete(CompanyProfile))
    await session.commit()

    await client.put("/account/language", json={"language": "en"})

    assert await harness.run_checks() == []
