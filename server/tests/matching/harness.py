"""Runs matching and reads its results, for the matching and job tests."""

import asyncio
from contextlib import asynccontextmanager

from sqlalchemy import delete, select, update

from namiar.accounts.models import User
from namiar.accounts.sessions import create_user_session
from namiar.jobs.daily import run_daily_job
from namiar.jobs.models import DailyRun
from namiar.jobs.profile_checks import ProfileCheckRunner
from namiar.jobs.worker import run_worker
from namiar.matching.check_queue import queue_check
from namiar.matching.index_cache import OpenTenderIndexCache
from namiar.matching.models import Match
from namiar.matching.status import load_match_status
from namiar.notifications.models import PushDevice
from namiar.profiles.schemas import ProfileInput
from namiar.profiles.service import save_profile
from namiar.tenders.models import Tender
from tests.factories import (
    commit_row,
    create_entitlement,
    create_profile,
    create_tender,
    create_user,
)

TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.02
CLEANING_TENDER_FIELDS = {
    "title": "Sprzątanie pomieszczeń biurowych",
    "scope": "Codzienne sprzątanie biur i mycie okien.",
    "order_type": "services",
    "cpv_codes": ["90910000-9"],
}


class MatchingHarness:
    def __init__(self, *, session_factory, services, settings):
        self.session_factory = session_factory
        self.services = services
        self.settings = settings

    async def create_account(self, **profile_fields):
        """Create a free account with a road builder's profile."""
        async with self.session_factory() as session:
            user = await create_user(session)
            await create_profile(session, user, **profile_fields)
        return user

    async def create_subscriber(self, **profile_fields):
        """Create a Standard account with a push device."""
        user = await self.create_account(**profile_fields)
        async with self.session_factory() as session:
            await create_entitlement(session, user)
        await self.register_device(user)
        return user

    async def register_device(self, user):
        async with self.session_factory() as session:
            user_session = await create_user_session(session, user_id=user.id)
            device = PushDevice(token=str(user.id), session_id=user_session.id, platform="ios")
            await commit_row(session, device)

    async def create_tenders(self, *scores, **fields):
        """Create a road tender for each of the fake client's `scores`, and return their ids."""
        async with self.session_factory() as session:
            tender_ids = [(await create_tender(session, **fields)).id for _ in scores]
        self.services.ai_client.scores_by_tender_id.update(zip(tender_ids, scores, strict=True))
        return tender_ids

    async def update_tender(self, tender_id, **columns):
        async with self.session_factory.begin() as session:
            await session.execute(update(Tender).where(Tender.id == tender_id).values(columns))

    async def delete_account(self, user):
        async with self.session_factory.begin() as session:
            await session.execute(delete(User).where(User.id == user.id))

    async def save_profile(self, user, **fields):
        profile_input = ProfileInput(name="Drobex", **fields)
        async with self.session_factory.begin() as session:
            await save_profile(session, user=user, profile_input=profile_input)

    async def queue_check(self, user):
        async with self.session_factory.begin() as session:
            await queue_check(session, user_id=user.id)

    async def run_daily_job(self):
        await run_daily_job(**self._get_job_arguments())

    async def run_checks(self):
        index_cache = OpenTenderIndexCache(self.session_factory)
        runner = ProfileCheckRunner(index_cache=index_cache, **self._get_job_arguments())
        return await runner.run_next_batch()

    @asynccontextmanager
    async def start_worker(self):
        async with asyncio.TaskGroup() as tasks:
            task = tasks.create_task(run_worker(**self._get_job_arguments()))
            yield
            task.cancel()

    async def get_status(self, user):
        async with self.session_factory() as session:
            return await load_match_status(session, user_id=user.id)

    async def get_visible_ids(self, user):
        return await self._get_tender_ids(user, Match.visible)

    async def get_hidden_ids(self, user):
        return await self._get_tender_ids(user, ~Match.visible)

    async def list_runs(self):
        async with self.session_factory() as session:
            return (await session.scalars(select(DailyRun).order_by(DailyRun.id))).all()

    async def wait_for_check(self, user):
        await poll_until(lambda: self.get_status(user), lambda status: not status.is_checking)

    async def wait_for_finished_runs(self, run_count):
        await poll_until(
            self.list_runs, lambda runs: sum(bool(run.finished_at) for run in runs) >= run_count
        )

    async def _get_tender_ids(self, user, condition):
        async with self.session_factory() as session:
            statement = select(Match.tender_id).where(Match.user_id == user.id, condition)
            return set(await session.scalars(statement))

    def _get_job_arguments(self):
        return {
            "session_factory": self.session_factory,
            "services": self.services,
            "settings": self.settings,
        }


async def poll_until(load_value, predicate):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not predicate(await load_value()):  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


class CallBarrier:
    """Suspends the first call of `target.<method_name>` until `resume_call`."""

    def __init__(self, target, method_name):
        self._called = asyncio.Event()
        self._resumed = asyncio.Event()
        method = getattr(target, method_name)

        async def suspend_call(**arguments):
            setattr(target, method_name, method)
            self._called.set()
            await self._resumed.wait()
            return await method(**arguments)

        setattr(target, method_name, suspend_call)

    async def wait_for_call(self):
        await asyncio.wait_for(self._called.wait(), TIMEOUT_SECONDS)

    def resume_call(self):
        self._resumed.set()


@asynccontextmanager
async def suspend_scoring(ai_client, coroutine):
    """Run the block while `coroutine` waits in its first `score_tenders`, then let it finish."""
    barrier = CallBarrier(ai_client, "score_tenders")
    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(coroutine)
        await barrier.wait_for_call()
        yield
        barrier.resume_call()


def fail_scoring(ai_client, *, error, predicate):
    """Make `score_tenders` raise `error` while `predicate(profile, candidates)` is true."""
    score_tenders = ai_client.score_tenders

    async def score_or_raise(*, profile, candidates):
        if predicate(profile, candidates):
            raise error
        return await score_tenders(profile=profile, candidates=candidates)

    ai_client.score_tenders = score_or_raise
