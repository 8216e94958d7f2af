import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select
from structlog.testing import capture_logs

from dev.notices.drafts import ContractDraft
from dev.notices.records import build_contract_record
from namiar.accounts.models import UserSession
from namiar.bulletin.records import BulletinError
from namiar.clock import get_current_time
from namiar.matching.models import DailyQuota, PaidScore


async def test_imported_notice_becomes_a_match(harness, bulletin_client):
    user = await harness.create_account()
    draft = ContractDraft()
    bulletin_client.contract_records = [build_contract_record(draft)]

    await harness.run_daily_job()

    assert await harness.get_visible_ids(user) == {draft.tender_id}


async def test_run_logs_one_summary(harness, bulletin_client):
    await harness.create_subscriber()
    bulletin_client.contract_records = [build_contract_record(ContractDraft()) for _ in range(2)]

    with capture_logs() as logs:
        await harness.run_daily_job()

    [summary] = [log for log in logs if log["event"] == "daily_run_ended"]
    expected_fields = {
        "is_finished": True,
        "created_tender_count": 2,
        "complete_profile_count": 1,
        "visible_match_count": 2,
        "push_count": 1,
    }
    assert summary.items() >= expected_fields.items()


async def test_failed_import_is_not_followed_by_matching(harness, bulletin_client):
    user = await harness.create_account()
    await harness.create_tenders(80)
    bulletin_client.failure_count = 1

    with pytest.raises(BulletinError):
        await harness.run_daily_job()

    assert await harness.get_visible_ids(user) == set()


async def test_simultaneous_runs_do_not_overlap(harness):
    await asyncio.gather(harness.run_daily_job(), harness.run_daily_job())

    first_run, second_run = await harness.list_runs()
    assert first_run.finished_at <= second_run.started_at


class TestCleanup:
    @pytest.fixture
    async def user(self, harness, ai_client, time_machine):
        """An account with six matches from a run ten years before the latest run."""
        ai_client.scoring_batch_size = 10
        user = await harness.create_account()
        await harness.register_device(user)
        await harness.create_tenders(*[80] * 6)
        await harness.run_daily_job()
        time_machine.move_to(get_current_time() + timedelta(days=3650))
        await harness.run_daily_job()
        return user

    async def test_only_visible_matches_remain(self, harness, user):
        assert len(await harness.get_visible_ids(user)) == 5
        assert await harness.get_hidden_ids(user) == set()

    @pytest.mark.parametrize("model", [DailyQuota, PaidScore, UserSession])
    async def test_expired_rows_are_deleted(self, user, session, model):
        assert await session.scalar(select(func.count()).select_from(model)) == 0
