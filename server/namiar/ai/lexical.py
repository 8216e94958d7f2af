"""The default engine: it runs in-process, with no language model, key or network."""

import asyncio
from collections.abc import Sequence

from namiar.ai.client import ProfileSuggestion, TenderScore
from namiar.cpv.search import find_codes_by_label
from namiar.explanations.rules.builder import build_explanation
from namiar.explanations.schemas import TenderExplanation
from namiar.language import Language
from namiar.relevance.candidates import Candidate, MatchingProfile
from namiar.relevance.tender_index import TenderIndex
from namiar.tenders.facts import TenderFacts


class LexicalAiClient:
    @property
    def scoring_batch_size(self) -> None:
        return None

    async def score_tenders(
        self, *, profile: MatchingProfile, candidates: Sequence[Candidate]
    ) -> list[TenderScore]:
        is_polish = profile.language == Language.POLISH
        reason = "Pasuje do Twojego profilu." if is_polish else "Fits your profile."
        return [
            TenderScore(candidate.tender.id, candidate.lexical_score, reason)
            for candidate in candidates
        ]

    async def suggest_profile(
        self, *, sentence: str, tender_index: TenderIndex
    ) -> ProfileSuggestion:
        codes = await asyncio.to_thread(find_codes_by_label, sentence)
        return ProfileSuggestion(keywords=[], cpv_codes=codes[:5])

    async def explain_tender(self, *, tender: TenderFacts, language: Language) -> TenderExplanation:
        return build_explanation(tender=tender, language=language)
