"""Rewrites the stored reasons of an account that has changed its language."""

import asyncio
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.events.publisher import publish_event
from namiar.events.schemas import EventType
from namiar.matching.accounts import load_accounts
from namiar.matching.bulk_rows import unnest_rows
from namiar.matching.index_cache import MATCHABLE_COLUMNS
from namiar.matching.models import Match
from namiar.matching.quota import lock_accounts
from namiar.relevance.candidates import Candidate, MatchingProfile
from namiar.relevance.reasons import ReasonWriter
from namiar.relevance.tender_index import TenderIndex
from namiar.tenders.facts import MatchableTender
from namiar.tenders.models import Tender

# Keeps the request well within the app's timeout.
REWRITTEN_MATCH_MAX_COUNT = 1000


async def rewrite_reasons(session: AsyncSession, *, user_id: UUID) -> None:
    """Use the lexical engine also when a language model is configured. Commits `session`."""
    accounts = await load_accounts(session, user_ids=[user_id])
    statement = (
        select(Match.score, *MATCHABLE_COLUMNS)
        .join_from(Match, Tender)
        .where(Match.user_id == user_id)
        .order_by(Tender.deadline_at.desc())
        .limit(REWRITTEN_MATCH_MAX_COUNT)
    )
    match_rows = (await session.execute(statement)).all()
    await session.commit()
    if not accounts or not match_rows:
        return

    reasons = await asyncio.to_thread(_write_reasons, accounts[0].profile, match_rows)
    rows = unnest_rows([Match.tender_id, Match.reason], reasons.items())
    await lock_accounts(session, user_ids=[user_id])
    await session.execute(
        update(Match)
        .where(Match.user_id == user_id, Match.tender_id == rows.c.tender_id)
        .values(reason=rows.c.reason)
        .execution_options(synchronize_session=False)
    )
    await publish_event(session, event_type=EventType.MATCHES_CHANGED, user_ids=[user_id])


def _write_reasons(
    profile: MatchingProfile, match_rows: Sequence[Row[*tuple[Any, ...]]]
) -> dict[str, str]:
    """Return reasons by tender id. A match of an earlier profile may have no keyword locations."""
    tenders = [MatchableTender.model_validate(row._asdict()) for row in match_rows]
    [candidates] = TenderIndex(tenders).find_candidates([profile])
    locations_by_id = {item.tender.id: item.keyword_locations for item in candidates}
    writer = ReasonWriter(profile)
    return {
        row.id: writer.write_reason(Candidate(tender, row.score, locations_by_id.get(row.id, ())))
        for row, tender in zip(match_rows, tenders, strict=True)
    }
