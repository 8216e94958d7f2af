"""The matching pipeline that the daily run and the profile check share."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from namiar.database import SessionFactory
from namiar.matching.accounts import MatchingAccount, list_profile_user_ids, load_accounts
from namiar.matching.index_cache import OpenTenders
from namiar.matching.plan_refresh import PlanRefresher
from namiar.matching.push_queue import queue_pushes
from namiar.matching.scoring import BatchScorer, ScoringOutcome
from namiar.matching.storage import store_results
from namiar.services import Services
from namiar.settings import Settings

# Bounds the memory of a daily run and the time for which a transaction locks accounts.
ACCOUNTS_PER_BATCH = 200


class Matcher:
    """Matches accounts with one snapshot of the open tenders, and counts the results."""

    def __init__(
        self,
        *,
        session_factory: SessionFactory,
        services: Services,
        settings: Settings,
        open_tenders: OpenTenders,
        should_queue_pushes: bool,
    ) -> None:
        self._session_factory = session_factory
        self._open_tenders = open_tenders
        self._should_queue_pushes = should_queue_pushes
        self._scorer = BatchScorer(
            session_factory=session_factory,
            ai_client=services.ai_client,
            settings=settings,
            open_tenders=open_tenders,
        )
        self._plan_refresher = PlanRefresher(
            session_factory=session_factory, entitlement_service=services.entitlement_service
        )
        self.outcome_counts: Counter[ScoringOutcome] = Counter()
        self._visible_match_count = 0

    async def match_outdated_accounts(self) -> None:
        """Match every account that has open tenders above its watermark."""
        after_user_id = UUID(int=0)
        latest_revision = self._open_tenders.latest_revision
        while True:
            async with self._session_factory() as session:
                user_ids = await list_profile_user_ids(
                    session, after_user_id=after_user_id, limit=ACCOUNTS_PER_BATCH
                )
                if not user_ids:
                    return
                accounts = await load_accounts(session, user_ids=user_ids)
            if outdated := [item for item in accounts if item.matched_revision < latest_revision]:
                await self.match_accounts(outdated)
            after_user_id = user_ids[-1]

    async def match_accounts(self, accounts: Sequence[MatchingAccount]) -> None:
        results = await self._scorer.score_accounts(accounts)
        await self._plan_refresher.refresh_plans(results)
        async with self._session_factory.begin() as session:
            match_counts = await store_results(
                session, results=results, open_tenders=self._open_tenders
            )
            if self._should_queue_pushes:
                await queue_pushes(session, match_counts=match_counts)
        self.outcome_counts.update(result.outcome for result in results)
        self._visible_match_count += match_counts.total()

    def get_summary(self) -> dict[str, int]:
        profile_counts = {
            f"{outcome}_profile_count": self.outcome_counts[outcome] for outcome in ScoringOutcome
        }
        return {**profile_counts, "visible_match_count": self._visible_match_count}
