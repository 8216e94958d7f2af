"""The default engine: it runs in-process, with no language model, key or network."""

import asyncio
from collections.abc import Sequence

from namiar.ai.client import REASON_MAX_LENGTH, ProfileSuggestion, TenderScore
from namiar.explanations.rules.builder import build_explanation
from namiar.explanations.schemas import TenderExplanation
from namiar.language import Language
from namiar.relevance.candidates import MATCH_MIN_SCORE, Candidate, MatchingProfile
from namiar.relevance.reasons import ReasonWriter
from namiar.relevance.suggestions import build_suggestion
from namiar.relevance.tender_index import TenderIndex
from namiar.tenders.facts import TenderFacts
from namiar.text import truncate_text


class LexicalAiClient:
    @property
    def scoring_batch_size(self) -> None:
        return None

    async def score_tenders(
        self, *, profile: MatchingProfile, candidates: Sequence[Candidate]
    ) -> list[TenderScore]:
        """Return the candidates that are matches, with the score that the index gave them."""
        return await asyncio.to_thread(_describe_matches, profile, candidates)

    async def suggest_profile(
        self, *, sentence: str, tender_index: TenderIndex
    ) -> ProfileSuggestion:
        proposal = await asyncio.to_thread(build_suggestion, sentence, tender_index)
        return ProfileSuggestion(keywords=proposal.keywords, cpv_codes=proposal.cpv_codes)

    async def explain_tender(self, *, tender: TenderFacts, language: Language) -> TenderExplanation:
        return await asyncio.to_thread(build_explanation, tender=tender, language=language)


def _describe_matches(
    profile: MatchingProfile, candidates: Sequence[Candidate]
) -> list[TenderScore]:
    writer = ReasonWriter(profile)
    return [
        TenderScore(
            candidate.tender.id,
            candidate.lexical_score,
            truncate_text(writer.write_reason(candidate), REASON_MAX_LENGTH),
        )
        for candidate in candidates
        if candidate.lexical_score >= MATCH_MIN_SCORE
    ]
