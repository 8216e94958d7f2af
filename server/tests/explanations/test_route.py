import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import delete, func, select

from namiar.accounts.models import User
from namiar.ai.client import AiError
from namiar.clock import get_current_date
from namiar.explanations import service
from namiar.explanations.models import CachedExplanation, ExplanationQuota
from namiar.language import Language
from namiar.plans.limits import FREE_DAILY_EXPLANATION_LIMIT
from tests.factories import commit_row, create_entitlement, create_match, create_tender, create_user


@pytest.fixture
async def tender(session, user):
    return await create_matched_tender(session, user)


async def create_matched_tender(session, user, *, visible=True):
    tender = await create_tender(session)
    await create_match(session, user, tender, visible=visible)
    return tender


async def create_quota(session, user, *, remaining_count, days_ago=0):
    quota_date = get_current_date() - timedelta(days=days_ago)
    used = FREE_DAILY_EXPLANATION_LIMIT - remaining_count
    await commit_row(session, ExplanationQuota(user_id=user.id, quota_date=quota_date, used=used))


async def get_used_count(session):
    return await session.scalar(select(ExplanationQuota.used))


async def request_explanation(client, tender):
    return await client.post(f"/tenders/{tender.id}/explanation")


def run_during_model_call(ai_client, callback):
    async def explain_tender(**_):
        await callback()
        return ai_client.explanation

    ai_client.explain_tender = explain_tender


async def test_returns_the_models_explanation(client, tender, ai_client):
    response = await request_explanation(client, tender)

    assert response.json() == ai_client.explanation.model_dump(by_alias=True)


async def test_hidden_match_is_not_explained(client, session, user):
    tender = await create_matched_tender(session, user, visible=False)

    assert (await request_explanation(client, tender)).status_code == 404


async def test_prepare_points_become_checklist_items(client, tender):
    await request_explanation(client, tender)

    (entry,) = (await client.get("/workspace")).json()
    assert [item["text"] for item in entry["checklist"]] == ["Formularz oferty"]


async def test_second_request_is_served_from_the_cache(client, tender, ai_client):
    await request_explanation(client, tender)
    await request_explanation(client, tender)

    assert ai_client.explained_tender_ids == [tender.id]


async def test_cache_is_per_account(client, session, tender):
    await request_explanation(client, tender)
    other_user = await create_user(session)

    assert await service.get_cached_explanation(session, user=other_user, tender=tender) is None


async def test_cache_is_per_language(client, session, user, tender, ai_client):
    await request_explanation(client, tender)
    user.language = Language.ENGLISH
    await session.commit()

    await request_explanation(client, tender)

    assert len(ai_client.explained_tender_ids) == 2


async def test_changed_tender_is_explained_once_more(client, session, tender, ai_client):
    await request_explanation(client, tender)
    tender.deadline_at += timedelta(days=3)
    await session.commit()

    await request_explanation(client, tender)
    await request_explanation(client, tender)

    assert len(ai_client.explained_tender_ids) == 2


async def test_model_error_gives_502(client, tender, ai_client):
    ai_client.error = AiError()

    response = await request_explanation(client, tender)

    assert (response.status_code, response.json()["code"]) == (502, "ai_unavailable")


async def test_timeout_gives_502(client, tender, ai_client, monkeypatch):
    monkeypatch.setattr(service, "EXPLANATION_TIMEOUT_SECONDS", 0)
    ai_client.delay_seconds = 60

    response = await request_explanation(client, tender)

    assert (response.status_code, response.json()["code"]) == (502, "ai_unavailable")


async def test_failure_saves_nothing(client, session, tender, ai_client):
    ai_client.error = AiError()

    await request_explanation(client, tender)

    assert await session.scalar(select(func.count()).select_from(CachedExplanation)) == 0


async def test_failure_does_not_count(client, session, tender, ai_client):
    ai_client.error = AiError()

    await request_explanation(client, tender)

    assert await get_used_count(session) == 0


async def test_free_plan_is_refused_at_the_limit(client, session, user, tender):
    await create_quota(session, user, remaining_count=0)

    response = await request_explanation(client, tender)

    assert (response.status_code, response.json()["code"]) == (429, "explanation_limit_reached")


async def test_cached_explanation_is_served_at_the_limit(client, session, user, tender):
    await create_quota(session, user, remaining_count=1)
    await request_explanation(client, tender)

    assert (await request_explanation(client, tender)).status_code == 200


async def test_limit_is_per_day(client, session, user, tender):
    await create_quota(session, user, remaining_count=0, days_ago=1)

    assert (await request_explanation(client, tender)).status_code == 200


async def test_standard_plan_has_no_limit(client, session, user, tender):
    await create_quota(session, user, remaining_count=0)
    await create_entitlement(session, user)

    assert (await request_explanation(client, tender)).status_code == 200


async def test_concurrent_requests_cannot_exceed_the_limit(client, session, user):
    await create_quota(session, user, remaining_count=2)
    tenders = [await create_matched_tender(session, user) for _ in range(5)]

    responses = await asyncio.gather(*(request_explanation(client, tender) for tender in tenders))

    assert sorted(response.status_code for response in responses) == [200, 200, 429, 429, 429]


async def test_concurrent_requests_for_one_tender_count_once(client, session, tender, ai_client):
    run_during_model_call(ai_client, asyncio.Barrier(2).wait)

    await asyncio.gather(request_explanation(client, tender), request_explanation(client, tender))

    assert await get_used_count(session) == 1


async def test_no_connection_is_held_during_the_model_call(session, user, tender, ai_client):
    connection_counts = []

    async def record_connection_count():
        connection_counts.append(session.bind.pool.checkedout())

    run_during_model_call(ai_client, record_connection_count)

    await service.explain_tender(session, user=user, tender_id=tender.id, ai_client=ai_client)

    assert connection_counts == [0]


async def test_account_deleted_during_the_model_call_gives_401(client, session, tender, ai_client):
    async def delete_account():
        await session.execute(delete(User))
        await session.commit()

    run_during_model_call(ai_client, delete_account)

    assert (await request_explanation(client, tender)).status_code == 401
