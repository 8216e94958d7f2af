"""Suggestions and the live count for a profile that is being edited. Nothing is stored."""

import asyncio

import structlog
from sqlalchemy import Text, any_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.ai.client import AiClient, AiError
from namiar.clock import get_current_time
from namiar.cpv.service import describe_cpv_codes
from namiar.errors import DomainError, ErrorCode
from namiar.language import Language
from namiar.matching.index_cache import OpenTenderIndexCache
from namiar.profiles.criteria import normalize_criteria, split_keywords
from namiar.profiles.schemas import ProfileCriteria, ProfilePreview, Suggestion
from namiar.relevance.candidates import MATCH_MIN_SCORE
from namiar.tenders.models import Tender

SUGGESTION_TIMEOUT_SECONDS = 20

logger = structlog.get_logger()


async def suggest_criteria(
    *, ai_client: AiClient, index_cache: OpenTenderIndexCache, sentence: str, language: Language
) -> Suggestion:
    if not sentence:
        return Suggestion(keywords=[], cpv_codes=[])
    tender_index = await index_cache.get_index()
    try:
        async with asyncio.timeout(SUGGESTION_TIMEOUT_SECONDS):
            suggestion = await ai_client.suggest_profile(
                sentence=sentence, tender_index=tender_index
            )
    except (AiError, TimeoutError) as error:
        logger.warning("profile_suggestion_failed", error=repr(error))
        raise DomainError(
            ErrorCode.AI_UNAVAILABLE, f"suggest_profile failed with {type(error).__name__}"
        ) from error
    return Suggestion(
        keywords=split_keywords(suggestion.keywords),
        cpv_codes=describe_cpv_codes(suggestion.cpv_codes, language),
    )


async def count_matching_tenders(
    session: AsyncSession, *, index_cache: OpenTenderIndexCache, criteria: ProfileCriteria
) -> ProfilePreview:
    """Count by lexical score, also when a language model is configured."""
    profile = normalize_criteria(criteria)
    tender_index = await index_cache.get_index()
    [candidates] = await asyncio.to_thread(tender_index.find_candidates, [profile])
    matching_ids = [item.tender.id for item in candidates if item.lexical_score >= MATCH_MIN_SCORE]
    is_matching = Tender.id == any_(literal(matching_ids, ARRAY(Text)))
    rows = await session.execute(
        select(func.count().filter(is_matching), func.count()).where(
            Tender.is_open_at(get_current_time())
        )
    )
    matching_count, open_count = rows.one()
    return ProfilePreview(matching_tender_count=matching_count, open_tender_count=open_count)
