"""The interface of the scoring, suggestion and explanation engines."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple, Protocol

from namiar.explanations.schemas import TenderExplanation
from namiar.language import Language
from namiar.relevance.candidates import Candidate, MatchingProfile
from namiar.relevance.tender_index import TenderIndex
from namiar.tenders.facts import TenderFacts

REASON_MAX_LENGTH = 300


class TenderScore(NamedTuple):
    tender_id: str
    score: int
    reason: str


@dataclass(frozen=True, kw_only=True)
class ProfileSuggestion:
    """Both lists are empty when nothing fits the sentence."""

    keywords: list[str]
    cpv_codes: list[str]


class AiError(Exception):
    """The model gave no usable reply."""


class AiUnavailableError(AiError):
    """The model's endpoint is down, slow or refusing requests. A later attempt may succeed."""


class AiClient(Protocol):
    @property
    def scoring_batch_size(self) -> int | None:
        """Candidates per paid request, or `None` when scoring is free and in-process.

        With a batch size, the caller caps the daily volume and stores every score.
        """
        ...

    async def score_tenders(
        self, *, profile: MatchingProfile, candidates: Sequence[Candidate]
    ) -> list[TenderScore]:
        """Score `candidates`. A candidate that is absent from the result is not a match."""
        ...

    async def suggest_profile(
        self, *, sentence: str, tender_index: TenderIndex
    ) -> ProfileSuggestion:
        """Propose Polish keywords and existing CPV codes for a Polish or English `sentence`."""
        ...

    async def explain_tender(
        self, *, tender: TenderFacts, language: Language
    ) -> TenderExplanation: ...
