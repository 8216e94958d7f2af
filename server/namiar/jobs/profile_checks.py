"""Runs queued profile checks as soon as PostgreSQL announces them."""

import asyncio
from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

import psycopg
import structlog

from namiar.database import CONNECTION_PARAMETERS, DATABASE_UNAVAILABLE_ERRORS, SessionFactory
from namiar.matching.accounts import load_accounts
from namiar.matching.check_queue import CHECK_CHANNEL, claim_checks
from namiar.matching.concurrency import raise_if_cancelled
from namiar.matching.index_cache import OpenTenderIndexCache
from namiar.matching.matcher import Matcher
from namiar.services import Services
from namiar.settings import Settings

# Polling finds expired leases, and checks that were queued while the listener was disconnected.
POLL_INTERVAL_SECONDS = 5
# Several consumers, so that a check that waits for a language model does not delay the next.
CONSUMER_COUNT = 4
CHECKS_PER_BATCH = 10

logger = structlog.get_logger()


class ProfileCheckRunner:
    def __init__(
        self,
        *,
        session_factory: SessionFactory,
        services: Services,
        settings: Settings,
        index_cache: OpenTenderIndexCache,
    ) -> None:
        self._session_factory = session_factory
        self._services = services
        self._settings = settings
        self._index_cache = index_cache
        self._check_queued = asyncio.Event()

    async def run_forever(self) -> None:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(self._listen_for_checks())
            for _ in range(CONSUMER_COUNT):
                tasks.create_task(self._consume_checks())

    async def run_next_batch(self) -> Sequence[UUID]:
        """Claim and run a batch of queued checks. Return their user ids."""
        async with self._session_factory.begin() as session:
            user_ids = await claim_checks(session, limit=CHECKS_PER_BATCH)
            if not user_ids:
                return []
            accounts = await load_accounts(session, user_ids=user_ids)
        matcher = Matcher(
            session_factory=self._session_factory,
            services=self._services,
            settings=self._settings,
            open_tenders=await self._index_cache.load_open_tenders(),
            should_queue_pushes=False,
        )
        await matcher.match_accounts(accounts)
        logger.info("profile_checks_ended", **matcher.get_summary())
        return user_ids

    async def _consume_checks(self) -> None:
        while True:
            self._check_queued.clear()
            try:
                if await self.run_next_batch():
                    continue
            except DATABASE_UNAVAILABLE_ERRORS as error:
                logger.warning("database_unavailable", error_type=type(error).__name__)
            except Exception:
                logger.exception("profile_checks_failed")
            raise_if_cancelled()
            with suppress(TimeoutError):
                async with asyncio.timeout(POLL_INTERVAL_SECONDS):
                    await self._check_queued.wait()

    async def _listen_for_checks(self) -> None:
        while True:
            try:
                async with await psycopg.AsyncConnection.connect(
                    self._settings.database_url, autocommit=True, **CONNECTION_PARAMETERS
                ) as connection:
                    await connection.execute(f"LISTEN {CHECK_CHANNEL}")
                    self._check_queued.set()
                    async for _ in connection.notifies():
                        self._check_queued.set()
            except psycopg.Error as error:
                logger.warning("check_listener_disconnected", error_type=type(error).__name__)
            raise_if_cancelled()
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
