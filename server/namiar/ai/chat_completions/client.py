"""The `AiClient` for any OpenAI-compatible Chat Completions endpoint."""

from collections.abc import Sequence

import httpx
import structlog
from pydantic import SecretStr

from namiar.ai.chat_completions.endpoint import (
    ChatCompletionsEndpoint,
    InvalidOutputError,
    OutputT,
    Prompt,
)
from namiar.ai.chat_completions.explanations import convert_explanation
from namiar.ai.chat_completions.outputs import ExplanationOutput, ScoringOutput, SuggestionOutput
from namiar.ai.chat_completions.prompts import (
    build_explanation_prompt,
    build_scoring_prompt,
    build_suggestion_prompt,
)
from namiar.ai.client import REASON_MAX_LENGTH, ProfileSuggestion, TenderScore
from namiar.cpv.vocabulary import get_cpv_category
from namiar.explanations.schemas import TenderExplanation
from namiar.input_limits import KEYWORD_MAX_LENGTH, KEYWORD_MIN_LENGTH
from namiar.language import Language
from namiar.relevance.candidates import Candidate, MatchingProfile
from namiar.relevance.tender_index import TenderIndex
from namiar.tenders.facts import MatchableTender, TenderFacts
from namiar.text import truncate_text

SUGGESTION_MAX_COUNT = 12

logger = structlog.get_logger(__name__)


class ChatCompletionsAiClient:
    scoring_batch_size = 10

    def __init__(
        self,
        *,
        http_client: httpx.AsyncClient,
        base_url: str,
        model: str,
        api_key: SecretStr | None,
        max_concurrent_requests: int,
    ) -> None:
        self._endpoint = ChatCompletionsEndpoint(
            http_client=http_client,
            base_url=base_url,
            model=model,
            api_key=api_key,
            max_concurrent_requests=max_concurrent_requests,
        )

    async def score_tenders(
        self, *, profile: MatchingProfile, candidates: Sequence[Candidate]
    ) -> list[TenderScore]:
        tenders = [candidate.tender for candidate in candidates]
        scores = []
        for start in range(0, len(tenders), self.scoring_batch_size):
            batch = tenders[start : start + self.scoring_batch_size]
            scores += await self._score_batch(profile, batch)
        return scores

    async def suggest_profile(
        self, *, sentence: str, tender_index: TenderIndex
    ) -> ProfileSuggestion:
        output = await self._request_with_retry(build_suggestion_prompt(sentence), SuggestionOutput)
        keywords = {
            keyword.casefold(): keyword
            for keyword in output.keywords
            if KEYWORD_MIN_LENGTH <= len(keyword) <= KEYWORD_MAX_LENGTH
        }
        # The look-up ignores the check digit, which a model cannot compute.
        codes = [category.code for category in map(get_cpv_category, output.cpv_codes) if category]
        return ProfileSuggestion(
            keywords=list(keywords.values())[:SUGGESTION_MAX_COUNT],
            cpv_codes=list(dict.fromkeys(codes))[:SUGGESTION_MAX_COUNT],
        )

    async def explain_tender(self, *, tender: TenderFacts, language: Language) -> TenderExplanation:
        prompt = build_explanation_prompt(tender, language)
        output = await self._request_with_retry(prompt, ExplanationOutput)
        return convert_explanation(output, tender)

    async def _score_batch(
        self, profile: MatchingProfile, tenders: Sequence[MatchableTender]
    ) -> list[TenderScore]:
        scores_by_id = await self._request_scores(profile, tenders)
        for tender in tenders:
            # Each retry has one tender, so a notice that the model refuses affects no other.
            if tender.id not in scores_by_id:
                scores_by_id |= await self._request_scores(profile, [tender])
            if tender.id not in scores_by_id:
                logger.warning("candidate_skipped", tender_id=tender.id)
        return list(scores_by_id.values())

    async def _request_scores(
        self, profile: MatchingProfile, tenders: Sequence[MatchableTender]
    ) -> dict[str, TenderScore]:
        """Return the valid scores of `tenders` by tender id."""
        prompt = build_scoring_prompt(profile, tenders)
        try:
            output = await self._endpoint.request_output(prompt, ScoringOutput)
        except InvalidOutputError as error:
            logger.warning("model_output_invalid", error=str(error))
            return {}
        tender_ids = {tender.id for tender in tenders}
        return {
            entry.tender_id: TenderScore(
                entry.tender_id, entry.score, truncate_text(entry.reason, REASON_MAX_LENGTH)
            )
            for entry in output.scores
            if entry.tender_id in tender_ids and 0 <= entry.score <= 100 and entry.reason
        }

    async def _request_with_retry(self, prompt: Prompt, output_type: type[OutputT]) -> OutputT:
        try:
            return await self._endpoint.request_output(prompt, output_type)
        except InvalidOutputError as error:
            logger.warning("model_output_invalid", error=str(error))
            return await self._endpoint.request_output(prompt, output_type)
