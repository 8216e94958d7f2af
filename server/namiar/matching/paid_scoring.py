"""Bounds the cost of a language model: it stores every score and caps each account's volume."""

import asyncio
import hashlib
import json
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID
from weakref import WeakValueDictionary

import structlog
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from namiar.ai.client import AiClient, AiUnavailableError, TenderScore
from namiar.clock import get_current_date
from namiar.database import SessionFactory
from namiar.matching.accounts import MatchingAccount
from namiar.matching.concurrency import gather_to_completion
from namiar.matching.models import Match, PaidScore
from namiar.matching.quota import lock_accounts
from namiar.relevance.candidates import Candidate, MatchingProfile
from namiar.settings import Settings

# The circuit breaker's threshold. One account whose requests fail does not stop the others.
MAX_CONSECUTIVE_FAILED_ACCOUNTS = 5

# A profile check and the daily run can reach one account at the same time. The second to acquire
# its lock reads the scores that the first has stored.
_locks_by_user_id: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()

logger = structlog.get_logger()


class PaidScores(NamedTuple):
    scores: list[TenderScore]
    is_capped: bool


class _AccountHistory(NamedTuple):
    scores_by_tender_id: dict[str, TenderScore]
    shown_tender_ids: set[str]
    scored_today_count: int


class PaidScorer:
    """Scores for one attempt of a daily run or profile check."""

    def __init__(
        self,
        *,
        session_factory: SessionFactory,
        ai_client: AiClient,
        batch_size: int,
        settings: Settings,
    ) -> None:
        self._session_factory = session_factory
        self._ai_client = ai_client
        self._batch_size = batch_size
        self._daily_limit = settings.ai_daily_candidate_limit
        # Keeps the client's request queue short, so a profile check does not wait for a daily run.
        self._account_semaphore = asyncio.Semaphore(settings.ai_max_concurrent_requests)
        self._failed_account_count = 0

    async def score_candidates(
        self, account: MatchingAccount, candidates: Sequence[Candidate]
    ) -> PaidScores:
        """Score `candidates`, which are ordered by descending lexical score, up to the cap."""
        account_lock = _locks_by_user_id.setdefault(account.user_id, asyncio.Lock())
        async with self._account_semaphore, account_lock:
            input_hashes = await asyncio.to_thread(_hash_inputs, account.profile, candidates)
            history = await self._load_history(account.user_id, input_hashes)
            known_ids = history.scores_by_tender_id.keys() | history.shown_tender_ids
            unscored = [item for item in candidates if item.tender.id not in known_ids]
            remaining_count = max(self._daily_limit - history.scored_today_count, 0)
            scores = await self._request_scores(account, unscored[:remaining_count], input_hashes)
        return PaidScores(
            scores=[*history.scores_by_tender_id.values(), *scores],
            is_capped=len(unscored) > remaining_count,
        )

    async def _load_history(self, user_id: UUID, input_hashes: dict[str, str]) -> _AccountHistory:
        async with self._session_factory() as session:
            score_rows = await session.execute(
                select(PaidScore.tender_id, PaidScore.score, PaidScore.reason).where(
                    PaidScore.user_id == user_id, PaidScore.input_hash.in_(input_hashes.values())
                )
            )
            shown_tender_ids = await session.scalars(
                select(Match.tender_id).where(
                    Match.user_id == user_id, Match.tender_id.in_(input_hashes), Match.visible
                )
            )
            scored_today_counts = await session.scalars(
                select(func.count()).where(
                    PaidScore.user_id == user_id, PaidScore.scored_on == get_current_date()
                )
            )
        return _AccountHistory(
            scores_by_tender_id={row.tender_id: TenderScore(*row) for row in score_rows},
            shown_tender_ids=set(shown_tender_ids),
            scored_today_count=scored_today_counts.one(),
        )

    async def _request_scores(
        self, account: MatchingAccount, candidates: list[Candidate], input_hashes: dict[str, str]
    ) -> list[TenderScore]:
        if not candidates:
            return []
        if self._failed_account_count >= MAX_CONSECUTIVE_FAILED_ACCOUNTS:
            raise AiUnavailableError(f"requests failed for {self._failed_account_count} accounts")
        requests = [
            self._request_batch(account, candidates[start : start + self._batch_size], input_hashes)
            for start in range(0, len(candidates), self._batch_size)
        ]
        try:
            # A failed request must not cancel the others, whose scores are already paid for.
            replies = await gather_to_completion(requests)
        except AiUnavailableError as error:
            logger.warning("model_unavailable", user_id=str(account.user_id), error=str(error))
            self._failed_account_count += 1
            raise
        self._failed_account_count = 0
        return [score for reply in replies for score in reply]

    async def _request_batch(
        self, account: MatchingAccount, candidates: list[Candidate], input_hashes: dict[str, str]
    ) -> list[TenderScore]:
        scores = await self._ai_client.score_tenders(profile=account.profile, candidates=candidates)
        # A candidate that the client skipped is stored with score 0, so it is not sent again.
        skipped_ids = {item.tender.id for item in candidates} - {item.tender_id for item in scores}
        rows = [
            {"input_hash": input_hashes[score.tender_id], **score._asdict()}
            for score in [*scores, *(TenderScore(tender_id, 0, "") for tender_id in skipped_ids)]
        ]
        statement = insert(PaidScore).values(user_id=account.user_id, scored_on=get_current_date())
        async with self._session_factory.begin() as session:
            if await lock_accounts(session, user_ids=[account.user_id]):
                await session.execute(statement.on_conflict_do_nothing(), rows)
        return scores


def _hash_inputs(profile: MatchingProfile, candidates: Sequence[Candidate]) -> dict[str, str]:
    """Return, by tender id, a digest of what a score depends on.

    It excludes the profile's regions, which only filter, and the tender's deadline.
    """
    term_lists = (profile.keywords, profile.excluded_keywords, profile.cpv_codes)
    profile_json = json.dumps([profile.description, profile.language, *map(sorted, term_lists)])
    return {
        tender.id: hashlib.sha256((profile_json + tender.model_dump_json()).encode()).hexdigest()
        for tender in (candidate.tender for candidate in candidates)
    }
