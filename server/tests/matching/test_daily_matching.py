from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import event, select
from structlog.testing import capture_logs

from namiar.ai.lexical import LexicalAiClient
from namiar.clock import get_current_date, get_current_time
from namiar.matching import matcher
from namiar.matching.models import Match
from namiar.relevance.tender_index import TenderIndex
from tests.event_capture import capture_events
from tests.matching.harness import CLEANING_TENDER_FIELDS, fail_scoring, suspend_scoring


async def test_match_stores_score_reason_and_day(harness, user, session):
    await harness.create_tenders(73)

    await harness.run_daily_job()

    match = await session.scalar(select(Match))
    assert (match.score, match.reason, match.matched_on) == (73, "Pasuje.", get_current_date())


async def test_minimum_score_is_60(harness, user):
    _, expected_id = await harness.create_tenders(59, 60)

    await harness.run_daily_job()

    assert await harness.get_visible_ids(user) == {expected_id}


async def test_only_pre_filter_candidates_are_scored(harness, user, ai_client):
    road_ids = await harness.create_tenders(80)
    await harness.create_tenders(80, **CLEANING_TENDER_FIELDS)

    await harness.run_daily_job()

    assert ai_client.scored_tender_ids == road_ids


async def test_lexical_engine_matches_a_tender_of_the_same_trade(harness, user):
    road_ids = await harness.create_tenders(0)
    await harness.create_tenders(0, **CLEANING_TENDER_FIELDS)
    harness.services = replace(harness.services, ai_client=LexicalAiClient())

    await harness.run_daily_job()

    assert await harness.get_visible_ids(user) == set(road_ids)


async def test_region_filter_passes_a_tender_without_a_region(harness):
    user = await harness.create_account(regions=["PL12"])
    await harness.create_tenders(80, voivodeship="PL14")
    expected_ids = await harness.create_tenders(80, voivodeship="PL12")
    expected_ids += await harness.create_tenders(80, voivodeship=None)

    await harness.run_daily_job()

    assert await harness.get_visible_ids(user) == set(expected_ids)


@pytest.mark.parametrize("column", ["deadline_at", "cancelled_at"])
async def test_closed_tender_is_not_scored(harness, user, ai_client, column):
    await harness.create_tenders(80, **{column: get_current_time()})

    await harness.run_daily_job()

    assert ai_client.scored_tender_ids == []


async def test_tender_cancelled_during_scoring_is_not_stored(harness, user, ai_client):
    cancelled_id, open_id = await harness.create_tenders(90, 80)

    async with suspend_scoring(ai_client, harness.run_daily_job()):
        await harness.update_tender(cancelled_id, cancelled_at=get_current_time())

    assert await harness.get_visible_ids(user) | await harness.get_hidden_ids(user) == {open_id}


async def test_later_run_scores_only_tenders_above_the_watermark(harness, user, ai_client):
    first_ids = await harness.create_tenders(10)
    await harness.run_daily_job()
    second_ids = await harness.create_tenders(10)

    await harness.run_daily_job()

    assert ai_client.scored_tender_ids == first_ids + second_ids


async def test_accounts_in_one_batch_keep_their_own_watermarks(harness, user, ai_client):
    [first_id] = await harness.create_tenders(80)
    await harness.run_daily_job()
    [second_id] = await harness.create_tenders(80)
    new_user = await harness.create_account()
    ai_client.scored_tender_ids.clear()

    await harness.run_daily_job()

    assert sorted(ai_client.scored_tender_ids) == [first_id, second_id, second_id]
    assert await harness.get_visible_ids(new_user) == {first_id, second_id}


async def test_tender_reopened_by_an_extension_is_matched(harness, user):
    [reopened_id] = await harness.create_tenders(80, deadline_at=get_current_time())
    await harness.create_tenders(10)
    await harness.run_daily_job()
    await harness.update_tender(reopened_id, deadline_at=get_current_time() + timedelta(days=3))

    await harness.run_daily_job()

    assert await harness.get_visible_ids(user) == {reopened_id}


async def test_correction_keeps_the_existing_match(harness, user, ai_client, session):
    [tender_id] = await harness.create_tenders(80)
    await harness.run_daily_job()
    await harness.update_tender(tender_id, title="Przebudowa drogi powiatowej")
    ai_client.scores_by_tender_id[tender_id] = 65

    await harness.run_daily_job()

    assert await session.scalar(select(Match.score)) == 80
    assert (await harness.get_status(user)).visible_count == 1


async def test_every_batch_of_accounts_is_matched(harness, monkeypatch):
    monkeypatch.setattr(matcher, "ACCOUNTS_PER_BATCH", 2)
    users = [await harness.create_account() for _ in range(5)]
    [tender_id] = await harness.create_tenders(80)

    await harness.run_daily_job()

    assert [await harness.get_visible_ids(user) for user in users] == [{tender_id}] * 5


async def test_statement_count_is_independent_of_the_batch_length(harness, session):
    statements = []
    event.listen(session.bind.sync_engine, "before_cursor_execute", lambda *_: statements.append(1))
    await harness.run_daily_job()
    statement_counts = []
    for row_count in (1, 8):
        for _ in range(row_count):
            await harness.create_account()
        await harness.create_tenders(*[80] * row_count)
        statements.clear()
        await harness.run_daily_job()
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]


async def test_run_publishes_matches_changed(harness, user, database_url):
    await harness.create_tenders(80)

    async with capture_events(database_url) as events:
        await harness.run_daily_job()

    assert events == [("matches_changed", [user.id])]


async def test_account_deleted_during_the_run_does_not_affect_others(harness, user, ai_client):
    deleted_user = await harness.create_account()
    [tender_id] = await harness.create_tenders(80)

    async with suspend_scoring(ai_client, harness.run_daily_job()):
        await harness.delete_account(deleted_user)

    assert await harness.get_visible_ids(deleted_user) == set()
    assert await harness.get_visible_ids(user) == {tender_id}


class TestProfileThatRaises:
    @pytest.fixture(params=["pre_filter", "scorer"])
    async def failing_user(self, request, harness, ai_client, monkeypatch):
        find_candidates = TenderIndex.find_candidates

        def find_or_raise(index, profiles):
            if any(profile.description == "raises" for profile in profiles):
                raise ValueError
            return find_candidates(index, profiles)

        if request.param == "pre_filter":
            monkeypatch.setattr(TenderIndex, "find_candidates", find_or_raise)
        else:
            fail_scoring(
                ai_client,
                error=ValueError(),
                predicate=lambda profile, _: profile.description == "raises",
            )
        await harness.create_tenders(80)
        return await harness.create_account(description="raises")

    async def test_other_profiles_are_matched(self, harness, user, failing_user):
        await harness.run_daily_job()

        assert len(await harness.get_visible_ids(user)) == 1

    async def test_failure_is_logged_once_per_run(self, harness, user, failing_user):
        with capture_logs() as logs:
            await harness.run_daily_job()
            await harness.run_daily_job()

        failed_ids = [log["user_id"] for log in logs if log["log_level"] == "error"]
        assert failed_ids == [str(failing_user.id)] * 2

    async def test_check_is_not_retried(self, harness, failing_user):
        await harness.queue_check(failing_user)

        await harness.run_checks()

        assert not (await harness.get_status(failing_user)).is_checking
