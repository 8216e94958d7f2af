"""Stores a batch of scoring results with a fixed number of statements."""

from collections import Counter
from collections.abc import Sequence
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, false, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.accounts.models import User
from namiar.clock import get_current_time, get_warsaw_date
from namiar.events.publisher import publish_event
from namiar.events.schemas import EventType
from namiar.matching.bulk_rows import unnest_rows
from namiar.matching.index_cache import OpenTenders
from namiar.matching.models import Match, MatchingState
from namiar.matching.quota import lock_accounts, reveal_matches_within_limit
from namiar.matching.scoring import ScoringOutcome, ScoringResult
from namiar.tenders.models import Tender


class _StateColumns(NamedTuple):
    """The columns of `MatchingState` that depend on a result."""

    user_id: UUID
    matched_revision: int
    checked_on: date | None
    checked_after_revision: int
    checked_tender_count: int
    is_recheck_offered: bool


async def store_results(
    session: AsyncSession, *, results: Sequence[ScoringResult], open_tenders: OpenTenders
) -> Counter[UUID]:
    """Store matches, quotas and watermarks. Return each account's count of newly visible matches.

    Results are discarded for an account that was deleted, queued a check or was matched with
    newer tenders while they were computed.
    """
    results = [result for result in results if result.outcome != ScoringOutcome.DEFERRED]
    states = await _lock_states(session, user_ids=[result.account.user_id for result in results])
    results = [
        result
        for result in results
        if (state := states.get(result.account.user_id))
        and state.check_request_count == result.account.check_request_count
        and state.matched_revision <= open_tenders.latest_revision
    ]
    if not results:
        return Counter()
    user_ids = [result.account.user_id for result in results]
    now = get_current_time()

    await _delete_rescored_hidden_matches(session, user_ids=user_ids)
    await _insert_hidden_matches(session, results=results, now=now)
    revealed_counts = await reveal_matches_within_limit(session, user_ids=user_ids, now=now)
    next_states = [
        _get_next_state(states[result.account.user_id], result.outcome, open_tenders, now=now)
        for result in results
    ]
    await _update_states(session, next_states=next_states)
    await publish_event(session, event_type=EventType.MATCHES_CHANGED, user_ids=user_ids)
    return revealed_counts


async def _lock_states(
    session: AsyncSession, *, user_ids: Sequence[UUID]
) -> dict[UUID, MatchingState]:
    user_ids = await lock_accounts(session, user_ids=user_ids)
    await session.execute(
        insert(MatchingState)
        .from_select([MatchingState.user_id], select(User.id).where(User.id.in_(user_ids)))
        .on_conflict_do_nothing()
    )
    states = await session.scalars(select(MatchingState).where(MatchingState.user_id.in_(user_ids)))
    return {state.user_id: state for state in states}


async def _delete_rescored_hidden_matches(
    session: AsyncSession, *, user_ids: Sequence[UUID]
) -> None:
    """Delete the hidden matches above each watermark. Those that still fit are inserted again."""
    tender_revision = select(Tender.revision).where(Tender.id == Match.tender_id)
    watermark = select(MatchingState.matched_revision).where(MatchingState.user_id == Match.user_id)
    await session.execute(
        delete(Match)
        .where(Match.user_id.in_(user_ids), ~Match.visible)
        .where(tender_revision.scalar_subquery() > watermark.scalar_subquery())
        .execution_options(synchronize_session=False)
    )


async def _insert_hidden_matches(
    session: AsyncSession, *, results: Sequence[ScoringResult], now: datetime
) -> None:
    """Skip tenders that closed during scoring, and keep existing visible matches unchanged."""
    rows = unnest_rows(
        [Match.user_id, Match.tender_id, Match.score, Match.reason],
        [
            (result.account.user_id, match.tender_id, match.score, match.reason)
            for result in results
            for match in result.matches
        ],
    )
    new_matches = (
        select(rows, literal(get_warsaw_date(now)).label("matched_on"), false().label("visible"))
        .join_from(rows, Tender, Tender.id == rows.c.tender_id)
        .where(Tender.is_open_at(now))
    )
    await session.execute(
        insert(Match)
        .from_select(new_matches.selected_columns.keys(), new_matches)
        .on_conflict_do_nothing()
    )


def _get_next_state(
    state: MatchingState, outcome: ScoringOutcome, open_tenders: OpenTenders, *, now: datetime
) -> _StateColumns:
    columns = _StateColumns._make(getattr(state, name) for name in _StateColumns._fields)
    if outcome == ScoringOutcome.FAILED:
        return columns

    today = get_warsaw_date(now)
    checked_after_revision = state.matched_revision
    if state.checked_on == today:
        checked_after_revision = min(checked_after_revision, state.checked_after_revision)
    is_complete = outcome == ScoringOutcome.COMPLETE
    is_full_check = state.matched_revision == 0
    return columns._replace(
        matched_revision=open_tenders.latest_revision if is_complete else state.matched_revision,
        checked_on=today,
        checked_after_revision=checked_after_revision,
        checked_tender_count=open_tenders.count_tenders_after(checked_after_revision),
        is_recheck_offered=state.is_recheck_offered and not is_full_check,
    )


async def _update_states(session: AsyncSession, *, next_states: Sequence[_StateColumns]) -> None:
    column_names = _StateColumns._fields
    rows = unnest_rows([getattr(MatchingState, name) for name in column_names], next_states)
    assignments = {name: rows.c[name] for name in column_names if name != "user_id"}
    await session.execute(
        update(MatchingState)
        .where(MatchingState.user_id == rows.c.user_id)
        .values(is_check_queued=False, **assignments)
        .execution_options(synchronize_session=False)
    )
