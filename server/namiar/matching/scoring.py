"""Runs the pre-filter and the `AiClient` for a batch of accounts."""

import asyncio
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import lru_cache

import structlog

from namiar.ai.client import AiClient, AiUnavailableError, TenderScore
from namiar.database import DATABASE_UNAVAILABLE_ERRORS, SessionFactory
from namiar.matching.accounts import MatchingAccount
from namiar.matching.concurrency import gather_to_completion
from namiar.matching.index_cache import OpenTenders
from namiar.matching.paid_scoring import PaidScorer
from namiar.relevance.candidates import MATCH_MIN_SCORE, Candidate
from namiar.relevance.tender_index import TenderIndex
from namiar.settings import Settings

CACHED_SELECTION_COUNT = 4

logger = structlog.get_logger()


class ScoringOutcome(StrEnum):
    COMPLETE = auto()
    # `ai_daily_candidate_limit` left candidates unscored. The next daily run continues with them.
    CAPPED = auto()
    # The profile raised an exception. The next daily run tries it again.
    FAILED = auto()
    # The language model is unavailable. Nothing is stored, and the run or check is retried.
    DEFERRED = auto()


@dataclass(frozen=True)
class ScoringResult:
    account: MatchingAccount
    outcome: ScoringOutcome
    matches: Sequence[TenderScore] = ()


class BatchScorer:
    def __init__(
        self,
        *,
        session_factory: SessionFactory,
        ai_client: AiClient,
        settings: Settings,
        open_tenders: OpenTenders,
    ) -> None:
        self._ai_client = ai_client
        # Nearly all accounts share a few watermarks, so batches reuse their selections.
        self._select_index = lru_cache(CACHED_SELECTION_COUNT)(open_tenders.select_index_after)
        self._paid_scorer = None
        if ai_client.scoring_batch_size is not None:
            self._paid_scorer = PaidScorer(
                session_factory=session_factory,
                ai_client=ai_client,
                batch_size=ai_client.scoring_batch_size,
                settings=settings,
            )

    async def score_accounts(self, accounts: Sequence[MatchingAccount]) -> list[ScoringResult]:
        """Score each account against the open tenders above its watermark."""
        candidates = await asyncio.to_thread(self._find_candidates, accounts)
        return await gather_to_completion(
            self._score_account(account, candidates.get(account)) for account in accounts
        )

    def _find_candidates(
        self, accounts: Sequence[MatchingAccount]
    ) -> dict[MatchingAccount, list[Candidate]]:
        accounts_by_revision = defaultdict(list)
        for account in accounts:
            accounts_by_revision[account.matched_revision].append(account)
        candidates: dict[MatchingAccount, list[Candidate]] = {}
        for revision, group in accounts_by_revision.items():
            candidates |= _run_pre_filter(self._select_index(revision), group)
        return candidates

    async def _score_account(
        self, account: MatchingAccount, candidates: list[Candidate] | None
    ) -> ScoringResult:
        if candidates is None:
            return ScoringResult(account, ScoringOutcome.FAILED)
        if not candidates:
            return ScoringResult(account, ScoringOutcome.COMPLETE)
        try:
            return await self._score_candidates(account, candidates)
        except AiUnavailableError:
            return ScoringResult(account, ScoringOutcome.DEFERRED)
        except DATABASE_UNAVAILABLE_ERRORS:
            # An unavailable database is no fault of the profile: the caller retries the batch.
            raise
        except Exception:
            logger.exception("profile_scoring_failed", user_id=str(account.user_id))
            return ScoringResult(account, ScoringOutcome.FAILED)

    async def _score_candidates(
        self, account: MatchingAccount, candidates: list[Candidate]
    ) -> ScoringResult:
        is_capped = False
        if self._paid_scorer is None:
            scores = await self._ai_client.score_tenders(
                profile=account.profile, candidates=candidates
            )
        else:
            scores, is_capped = await self._paid_scorer.score_candidates(account, candidates)
        return ScoringResult(
            account,
            ScoringOutcome.CAPPED if is_capped else ScoringOutcome.COMPLETE,
            [score for score in scores if score.score >= MATCH_MIN_SCORE],
        )


def _run_pre_filter(
    index: TenderIndex, accounts: Sequence[MatchingAccount]
) -> dict[MatchingAccount, list[Candidate]]:
    """An account whose profile raises is absent from the result. Bisection isolates it."""
    try:
        candidate_lists = index.find_candidates([account.profile for account in accounts])
    except Exception:
        if len(accounts) == 1:
            logger.exception("profile_pre_filter_failed", user_id=str(accounts[0].user_id))
            return {}
    else:
        return dict(zip(accounts, candidate_lists, strict=True))
    middle = len(accounts) // 2
    return _run_pre_filter(index, accounts[:middle]) | _run_pre_filter(index, accounts[middle:])
