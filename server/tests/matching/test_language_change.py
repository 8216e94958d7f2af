from sqlalchemy import delete, select

from namiar.clock import get_current_time
from namiar.matching.models import Match
from namiar.profiles.models import CompanyProfile


async def get_english_reason(client, session):
    await client.put("/account/language", json={"language": "en"})
    return await session.scalar(select(Match.reason))


async def test_reason_follows_the_language(harness, client, session):
    await harness.create_tenders(90)
    await harness.run_daily_job()

    assert (await get_english_reason(client, session)).startswith("Your speciality")


async def test_reason_of_a_closed_tender_follows_the_language(harness, client, session):
    [tender_id] = await harness.create_tenders(90)
    await harness.run_daily_job()
    await harness.update_tender(tender_id, cancelled_at=get_current_time())

    assert (await get_english_reason(client, session)).startswith("Your speciality")


async def test_match_of_an_earlier_profile_gets_a_general_reason(harness, client, session, user):
    await harness.create_tenders(90)
    await harness.run_daily_job()
    await harness.save_profile(user, keywords=["sprzątanie"])

    assert await get_english_reason(client, session) == "The scope fits your profile."


async def test_account_without_a_profile_can_change_its_language(client, session):
    await session.execute(delete(CompanyProfile))
    await session.commit()

    response = await client.put("/account/language", json={"language": "en"})

    assert response.json()["language"] == "en"
