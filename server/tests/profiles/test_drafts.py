from dataclasses import replace

import pytest

from namiar.ai.client import AiError, AiUnavailableError
from namiar.clock import get_current_time
from namiar.profiles import drafts, router
from tests.factories import create_tender
from tests.matching.harness import CLEANING_TENDER_FIELDS

ROAD_CRITERIA = {"keywords": ["przebudowa drogi, chodnik"], "cpvCodes": ["45233120"]}


async def post_suggestion(client, sentence="Budujemy drogi"):
    return await client.post("/profile/suggestions", json={"sentence": sentence})


async def post_preview(client, criteria=ROAD_CRITERIA):
    return await client.post("/profile/preview", json=criteria)


async def test_suggestion_has_keywords_and_labelled_codes(client):
    assert (await post_suggestion(client)).json() == {
        "keywords": ["droga"],
        "cpvCodes": [{"code": "45233120-6", "label": "Roboty w zakresie budowy dróg"}],
    }


async def test_blank_sentence_has_an_empty_suggestion(client):
    assert (await post_suggestion(client, "  ")).json() == {"keywords": [], "cpvCodes": []}


@pytest.mark.parametrize("error", [AiError(), AiUnavailableError()])
async def test_suggestion_failure_is_ai_unavailable(client, ai_client, error):
    ai_client.error = error

    response = await post_suggestion(client)

    assert (response.status_code, response.json()["code"]) == (502, "ai_unavailable")


async def test_suggestion_timeout_is_ai_unavailable(client, ai_client, monkeypatch):
    monkeypatch.setattr(drafts, "SUGGESTION_TIMEOUT_SECONDS", 0.01)
    ai_client.delay_seconds = 60

    response = await post_suggestion(client)

    assert (response.status_code, response.json()["code"]) == (502, "ai_unavailable")


async def test_preview_counts_without_the_language_model(client, session, ai_client):
    ai_client.error = AiUnavailableError()
    await create_tender(session)
    await create_tender(session, **CLEANING_TENDER_FIELDS)

    assert (await post_preview(client)).json() == {"matchingTenderCount": 1, "openTenderCount": 2}


async def test_preview_of_empty_criteria_is_zero(client, session):
    await create_tender(session)

    response = await post_preview(client, {})

    assert response.json() == {"matchingTenderCount": 0, "openTenderCount": 1}


@pytest.mark.parametrize("fields", [{"regions": ["PL02"]}, {"excludedKeywords": ["gminna"]}])
async def test_preview_applies_regions_and_excluded_keywords(client, session, fields):
    await create_tender(session)

    response = await post_preview(client, ROAD_CRITERIA | fields)

    assert response.json()["matchingTenderCount"] == 0


@pytest.mark.parametrize("column", ["deadline_at", "cancelled_at"])
async def test_preview_excludes_a_tender_closed_since_indexing(client, session, column):
    tender = await create_tender(session)
    await post_preview(client)
    setattr(tender, column, get_current_time())
    await session.commit()

    assert (await post_preview(client)).json() == {"matchingTenderCount": 0, "openTenderCount": 0}


@pytest.mark.parametrize(
    ("rule_name", "post_request"),
    [("SUGGESTION_RULE", post_suggestion), ("PREVIEW_RULE", post_preview)],
)
async def test_requests_are_rate_limited(client, monkeypatch, rule_name, post_request):
    monkeypatch.setattr(router, rule_name, replace(getattr(router, rule_name), max_count=1))

    responses = [await post_request(client) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 429]
