"""Generates explanations and caches them per account, tender and language."""

import asyncio

import structlog
from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.accounts.models import User
from namiar.ai.client import AiClient, AiError
from namiar.clock import get_current_time
from namiar.errors import DomainError, ErrorCode
from namiar.explanations.models import CachedExplanation
from namiar.explanations.quota import release_explanation, reserve_explanation
from namiar.explanations.schemas import TenderExplanation
from namiar.language import Language
from namiar.tenders.access import get_matched_tender
from namiar.tenders.facts import TenderFacts
from namiar.tenders.models import Tender
from namiar.workspace.checklist import replace_suggested_items

EXPLANATION_TIMEOUT_SECONDS = 20

_SELECT_CONTENT = select(CachedExplanation.content).where(
    CachedExplanation.user_id == bindparam("user_id"),
    CachedExplanation.tender_id == bindparam("tender_id"),
    CachedExplanation.language == bindparam("language"),
    CachedExplanation.tender_revision == bindparam("tender_revision"),
)

logger = structlog.get_logger()


async def get_cached_explanation(
    session: AsyncSession, *, user: User, tender: Tender
) -> TenderExplanation | None:
    parameters = {
        "user_id": user.id,
        "tender_id": tender.id,
        "language": user.language,
        "tender_revision": tender.revision,
    }
    return await session.scalar(_SELECT_CONTENT, parameters)


async def explain_tender(
    session: AsyncSession, *, user: User, tender_id: str, ai_client: AiClient
) -> TenderExplanation:
    """Return the cached or a new explanation, and copy its `prepare` points to the checklist."""
    tender, _ = await get_matched_tender(session, user_id=user.id, tender_id=tender_id)
    explanation = await get_cached_explanation(session, user=user, tender=tender)
    if explanation is None:
        explanation = await _create_explanation(
            session, user=user, tender=tender, ai_client=ai_client
        )
    await replace_suggested_items(
        session, user_id=user.id, tender_id=tender.id, points=explanation.prepare
    )
    return explanation


async def _create_explanation(
    session: AsyncSession, *, user: User, tender: Tender, ai_client: AiClient
) -> TenderExplanation:
    quota_date = await reserve_explanation(session, user_id=user.id)
    # The commit returns the connection to the pool for the duration of the model call.
    await session.commit()
    try:
        explanation = await _request_explanation(ai_client, tender=tender, language=user.language)
    except BaseException:
        await release_explanation(session, user_id=user.id, quota_date=quota_date)
        await session.commit()
        raise
    if not await _save_explanation(session, user=user, tender=tender, explanation=explanation):
        await release_explanation(session, user_id=user.id, quota_date=quota_date)
    return explanation


async def _request_explanation(
    ai_client: AiClient, *, tender: Tender, language: Language
) -> TenderExplanation:
    facts = TenderFacts.model_validate(tender)
    try:
        async with asyncio.timeout(EXPLANATION_TIMEOUT_SECONDS):
            return await ai_client.explain_tender(tender=facts, language=language)
    except (AiError, TimeoutError) as error:
        logger.warning("explanation_failed", tender_id=tender.id, error=repr(error))
        raise DomainError(
            ErrorCode.AI_UNAVAILABLE, f"the model gave no explanation for tender_id={tender.id!r}"
        ) from error


async def _save_explanation(
    session: AsyncSession, *, user: User, tender: Tender, explanation: TenderExplanation
) -> bool:
    """Return false when a concurrent request has already saved this or a later revision."""
    values = {
        "tender_revision": tender.revision,
        "content": explanation,
        "created_at": get_current_time(),
    }
    statement = (
        insert(CachedExplanation)
        .values(user_id=user.id, tender_id=tender.id, language=user.language, **values)
        .on_conflict_do_update(
            index_elements=["user_id", "tender_id", "language"],
            set_=values,
            where=CachedExplanation.tender_revision < tender.revision,
        )
        .returning(CachedExplanation.tender_id)
    )
    return await session.scalar(statement) is not None
