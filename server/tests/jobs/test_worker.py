import asyncio
from datetime import UTC, datetime, timedelta

import psycopg
import pytest
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession
from structlog.testing import capture_logs

from namiar.clock import WARSAW
from namiar.jobs import profile_checks, schedule
from namiar.jobs.runs import is_run_due
from tests.database_proxy import open_database_proxy
from tests.matching.harness import TIMEOUT_SECONDS, CallBarrier, poll_until
from tests.servers import wait_until


@pytest.fixture(autouse=True)
def shorten_retry_delays(monkeypatch):
    monkeypatch.setattr(schedule, "INITIAL_RETRY_DELAY", timedelta(seconds=0.01))
    monkeypatch.setattr(schedule, "MAX_RETRY_DELAY", timedelta(seconds=0.04))


async def wait_for_log(logs, event):
    await wait_until(lambda: any(log["event"] == event for log in logs))


async def test_worker_runs_at_start_on_an_empty_database(harness):
    async with harness.start_worker():
        await harness.wait_for_finished_runs(1)

    assert [run.attempt_count for run in await harness.list_runs()] == [1]


async def test_worker_that_was_down_at_six_catches_up(harness, push_gateway, time_machine):
    time_machine.move_to(datetime(2030, 1, 14, 6, tzinfo=WARSAW))
    await harness.create_subscriber()
    await harness.run_daily_job()
    await harness.create_tenders(80)
    time_machine.move_to(datetime(2030, 1, 15, 9, tzinfo=WARSAW))

    async with harness.start_worker():
        await harness.wait_for_finished_runs(2)

    assert len(push_gateway.sends) == 1


@pytest.mark.parametrize(
    ("run_time", "current_time", "expected_is_due"),
    [
        ("2030-01-14T06:00+01:00", "2030-01-14T23:00+01:00", False),
        ("2030-01-14T06:00+01:00", "2030-01-15T05:59+01:00", False),
        ("2030-01-14T06:00+01:00", "2030-01-15T06:00+01:00", True),
        ("2030-01-14T05:00+01:00", "2030-01-14T06:00+01:00", True),
        ("2030-01-13T06:00+01:00", "2030-01-15T02:00+01:00", True),
        ("2030-03-30T06:00+01:00", "2030-03-31T06:00+02:00", True),
        ("2030-10-26T06:00+02:00", "2030-10-27T05:30+01:00", False),
    ],
)
async def test_run_is_due_once_after_each_six_o_clock(
    harness, session, time_machine, run_time, current_time, expected_is_due
):
    time_machine.move_to(datetime.fromisoformat(run_time))
    await harness.run_daily_job()

    time_machine.move_to(datetime.fromisoformat(current_time))

    assert await is_run_due(session) == expected_is_due


@pytest.mark.parametrize(
    "scheduled_time", [datetime(2030, 1, 15, 5, tzinfo=UTC), datetime(2030, 7, 15, 4, tzinfo=UTC)]
)
async def test_scheduler_starts_a_run_at_six_in_warsaw(harness, time_machine, scheduled_time):
    time_machine.move_to(scheduled_time - timedelta(hours=3))
    await harness.run_daily_job()
    time_machine.move_to(scheduled_time - timedelta(seconds=0.5))

    async with harness.start_worker():
        await harness.wait_for_finished_runs(2)

    assert (await harness.list_runs())[1].started_at >= scheduled_time


async def test_failed_run_is_retried_with_capped_backoff(harness, bulletin_client):
    bulletin_client.failure_count = 4

    with capture_logs() as logs:
        async with harness.start_worker():
            await harness.wait_for_finished_runs(1)

    delays = [log["retry_in_seconds"] for log in logs if log["event"] == "daily_run_failed"]
    assert delays == [0.01, 0.02, 0.04, 0.04]
    assert [run.attempt_count for run in await harness.list_runs()] == [5]


async def test_two_workers_perform_one_run(harness, ai_client, push_gateway, session):
    await harness.create_subscriber()
    tender_ids = await harness.create_tenders(80)
    barrier = CallBarrier(ai_client, "score_tenders")
    lock_count = text(
        "SELECT count(*) FROM pg_locks JOIN pg_database ON pg_database.oid = database"
        " WHERE locktype = 'advisory' AND datname = current_database()"
    )

    async with harness.start_worker(), harness.start_worker():
        await barrier.wait_for_call()
        await poll_until(lambda: session.scalar(lock_count), lambda count: count == 2)
        barrier.resume_call()
        await poll_until(lambda: session.scalar(lock_count), lambda count: count == 0)

    assert [run.attempt_count for run in await harness.list_runs()] == [1]
    assert ai_client.scored_tender_ids == tender_ids
    assert len(push_gateway.sends) == 1


async def test_notification_starts_a_check_without_polling(harness, monkeypatch):
    monkeypatch.setattr(profile_checks, "POLL_INTERVAL_SECONDS", 3600)
    user = await harness.create_account()

    async with harness.start_worker():
        await harness.wait_for_finished_runs(1)
        tender_ids = await harness.create_tenders(80)
        await harness.queue_check(user)
        await harness.wait_for_check(user)

    assert await harness.get_visible_ids(user) == set(tender_ids)


async def test_check_queued_while_the_worker_was_down_runs_at_start(harness):
    await harness.run_daily_job()
    user = await harness.create_account()
    tender_ids = await harness.create_tenders(80)
    await harness.queue_check(user)

    async with harness.start_worker():
        await harness.wait_for_check(user)

    assert await harness.get_visible_ids(user) == set(tender_ids)


async def test_check_runs_while_the_daily_run_waits_for_a_slow_model(harness, ai_client):
    ai_client.scoring_batch_size = 10
    await harness.create_account()
    tender_ids = await harness.create_tenders(80)
    barrier = CallBarrier(ai_client, "score_tenders")

    async with harness.start_worker():
        await barrier.wait_for_call()
        user = await harness.create_account()
        await harness.queue_check(user)
        await harness.wait_for_check(user)

    assert await harness.get_visible_ids(user) == set(tender_ids)


async def test_worker_stops_when_a_database_error_replaces_its_cancellation(harness, monkeypatch):
    waiting_tasks = []

    async def fail_when_cancelled(*_, **__):
        waiting_tasks.append(asyncio.current_task())
        try:
            await asyncio.Event().wait()
        except asyncio.CancelledError:
            raise psycopg.OperationalError("the connection is lost") from None

    for method_name in ("scalars", "connection"):
        monkeypatch.setattr(AsyncSession, method_name, fail_when_cancelled)
    monkeypatch.setattr(psycopg.AsyncConnection, "connect", fail_when_cancelled)
    # The index refresh, the daily schedule and the listener run beside the consumers.
    expected_task_count = profile_checks.CONSUMER_COUNT + 3

    async with asyncio.timeout(TIMEOUT_SECONDS), harness.start_worker():
        await wait_until(lambda: len(waiting_tasks) == expected_task_count)

    assert all(task.cancelled() for task in waiting_tasks)


class TestDatabaseRestart:
    @pytest.fixture(autouse=True)
    def shorten_poll_interval(self, monkeypatch):
        monkeypatch.setattr(profile_checks, "POLL_INTERVAL_SECONDS", 0.1)

    @pytest.fixture
    async def proxy(self, database_url):
        async with open_database_proxy(database_url) as proxy:
            yield proxy

    @pytest.fixture
    def settings(self, settings, proxy):
        return settings.model_copy(update={"database_url": proxy.database_url})

    async def test_interrupted_run_is_resumed(self, harness, ai_client, push_gateway, proxy):
        user = await harness.create_subscriber()
        tender_ids = await harness.create_tenders(80)
        barrier = CallBarrier(ai_client, "score_tenders")

        with capture_logs() as logs:
            async with harness.start_worker():
                await barrier.wait_for_call()
                proxy.stop_listening()
                barrier.resume_call()
                await wait_for_log(logs, "daily_run_failed")
                await proxy.start_listening()
                await harness.wait_for_finished_runs(1)

        assert await harness.get_visible_ids(user) == set(tender_ids)
        assert len(push_gateway.sends) == 1

    async def test_checks_continue(self, harness, proxy):
        user = await harness.create_account()

        with capture_logs() as logs:
            async with harness.start_worker():
                await harness.wait_for_finished_runs(1)
                proxy.stop_listening()
                await wait_for_log(logs, "check_listener_disconnected")
                await wait_for_log(logs, "database_unavailable")
                await proxy.start_listening()
                tender_ids = await harness.create_tenders(80)
                await harness.queue_check(user)
                await harness.wait_for_check(user)

        assert await harness.get_visible_ids(user) == set(tender_ids)
