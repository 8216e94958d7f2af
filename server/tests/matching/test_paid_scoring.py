import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from namiar.ai.client import AiUnavailableError
from namiar.clock import get_current_time
from namiar.matching.paid_scoring import MAX_CONSECUTIVE_FAILED_ACCOUNTS
from tests.matching.harness import TIMEOUT_SECONDS, fail_scoring, suspend_scoring


@pytest.fixture
def ai_client(ai_client):
    ai_client.scoring_batch_size = 3
    ai_client.score_tenders = AsyncMock(side_effect=ai_client.score_tenders)
    return ai_client


async def test_several_tenders_share_a_request(harness, user, ai_client):
    await harness.create_tenders(*[80] * 7)

    await harness.run_daily_job()

    calls = ai_client.score_tenders.call_args_list
    assert [len(call.kwargs["candidates"]) for call in calls] == [3, 3, 1]


async def test_accounts_are_scored_concurrently(harness, user, ai_client):
    await harness.create_account()
    await harness.create_tenders(80)
    barrier = asyncio.Barrier(2)
    arrival_indexes = []

    async def wait_for_other_account(**_):
        arrival_indexes.append(await asyncio.wait_for(barrier.wait(), TIMEOUT_SECONDS))
        return []

    ai_client.score_tenders = wait_for_other_account

    await harness.run_daily_job()

    assert sorted(arrival_indexes) == [0, 1]


async def test_no_connection_is_held_during_a_request(harness, user, ai_client, session):
    await harness.create_tenders(80)
    await harness.queue_check(user)

    async with suspend_scoring(ai_client, harness.run_checks()):
        assert session.bind.pool.checkedout() == 0


async def test_account_deleted_during_a_request_does_not_fail_the_run(harness, user, ai_client):
    await harness.create_tenders(80)

    async with suspend_scoring(ai_client, harness.run_daily_job()):
        await harness.delete_account(user)

    assert (await harness.list_runs())[0].finished_at is not None


class TestStoredScores:
    async def test_recheck_uses_stored_scores(self, harness, user, ai_client):
        tender_ids = await harness.create_tenders(10, *range(61, 67))
        await harness.run_daily_job()

        await harness.queue_check(user)
        await harness.run_checks()

        assert sorted(ai_client.scored_tender_ids) == tender_ids
        assert await harness.get_hidden_ids(user) == {tender_ids[1]}

    async def test_moved_deadline_is_not_scored_again(self, harness, user, ai_client):
        [tender_id] = await harness.create_tenders(10)
        await harness.run_daily_job()
        deadline_at = get_current_time() + timedelta(days=20)
        await harness.update_tender(tender_id, deadline_at=deadline_at, raw_hash="corrected")

        await harness.run_daily_job()

        assert ai_client.scored_tender_ids == [tender_id]

    async def test_changed_scope_is_scored_again(self, harness, user, ai_client):
        [tender_id] = await harness.create_tenders(10)
        await harness.run_daily_job()
        await harness.update_tender(tender_id, scope="Wykonanie chodnika i zjazdów.")

        await harness.run_daily_job()

        assert ai_client.scored_tender_ids == [tender_id, tender_id]

    async def test_edit_rescores_only_tenders_that_were_not_shown(self, harness, user, ai_client):
        rejected_id, _ = await harness.create_tenders(10, 80)
        await harness.run_daily_job()
        ai_client.scored_tender_ids.clear()

        await harness.save_profile(user, keywords=["przebudowa drogi"])
        await harness.run_checks()

        assert ai_client.scored_tender_ids == [rejected_id]

    async def test_region_or_keyword_order_is_not_a_change(self, harness, user, ai_client):
        tender_ids = await harness.create_tenders(10)
        await harness.save_profile(user, keywords=["droga", "chodnik"])
        await harness.run_checks()

        await harness.save_profile(user, keywords=["chodnik", "droga"], regions=["PL14"])
        await harness.run_checks()

        assert ai_client.scored_tender_ids == tender_ids

    async def test_skipped_candidate_is_not_sent_again(self, harness, user, ai_client):
        ai_client.score_tenders = AsyncMock(return_value=[])
        await harness.create_tenders(80)
        await harness.run_daily_job()

        await harness.queue_check(user)
        await harness.run_checks()

        assert ai_client.score_tenders.call_count == 1

    async def test_simultaneous_check_and_run_score_a_pair_once(self, harness, user, ai_client):
        ai_client.delay_seconds = 0.5
        tender_ids = await harness.create_tenders(10)
        await harness.queue_check(user)

        await asyncio.gather(harness.run_checks(), harness.run_daily_job())

        assert ai_client.scored_tender_ids == tender_ids


class TestDailyCandidateLimit:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"ai_daily_candidate_limit": 2})

    async def test_best_lexical_scores_are_sent_first(self, harness, user, ai_client):
        await harness.create_tenders(80, title="Remont chodnika przy szkole", cpv_codes=[])
        best_ids = await harness.create_tenders(80, 80)

        await harness.run_daily_job()

        assert ai_client.scored_tender_ids == best_ids

    async def test_limit_spans_the_runs_and_edits_of_a_day(self, harness, user, ai_client):
        await harness.create_tenders(10, 10, 10)

        await harness.run_daily_job()
        await harness.run_daily_job()
        await harness.save_profile(user, keywords=["przebudowa drogi"])
        await harness.run_checks()

        assert len(ai_client.scored_tender_ids) == 2
        assert not (await harness.get_status(user)).is_checking

    async def test_later_day_scores_the_remaining_candidates(self, harness, user, time_machine):
        tender_ids = await harness.create_tenders(80, 80, 80)
        await harness.run_daily_job()
        time_machine.move_to(get_current_time() + timedelta(days=2))

        await harness.run_daily_job()

        assert await harness.get_visible_ids(user) == set(tender_ids)


class TestOutage:
    @pytest.fixture
    async def tender_ids(self, harness, user, ai_client):
        """Seven tenders, after a run in which the request for the best one failed."""
        tender_ids = await harness.create_tenders(*range(61, 68))
        failing_ids = {tender_ids[-1]}
        fail_scoring(
            ai_client,
            error=AiUnavailableError(),
            predicate=lambda _, candidates: candidates[0].tender.id in failing_ids,
        )
        with pytest.raises(AiUnavailableError):
            await harness.run_daily_job()
        failing_ids.clear()
        return tender_ids

    async def test_partly_scored_account_has_no_matches(self, harness, user, tender_ids):
        assert await harness.get_visible_ids(user) == set()

    async def test_retry_reveals_the_five_best(self, harness, user, tender_ids):
        await harness.run_daily_job()

        assert await harness.get_visible_ids(user) == set(tender_ids[2:])

    async def test_retry_keeps_the_paid_scores(self, harness, ai_client, tender_ids):
        await harness.run_daily_job()

        assert ai_client.scored_tender_ids == tender_ids

    async def test_circuit_breaker_stops_requests(self, harness, ai_client, settings):
        settings.ai_max_concurrent_requests = 1
        for _ in range(MAX_CONSECUTIVE_FAILED_ACCOUNTS + 2):
            await harness.create_account()
        await harness.create_tenders(80)
        ai_client.error = AiUnavailableError()

        with pytest.raises(AiUnavailableError):
            await harness.run_daily_job()

        assert ai_client.score_tenders.call_count == MAX_CONSECUTIVE_FAILED_ACCOUNTS
