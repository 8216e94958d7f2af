"""The match list: the current matches, which the app caches, and the archive behind them."""

from datetime import datetime, timedelta
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.clock import get_current_time
from namiar.matching.models import Match
from namiar.tenders.key_dates import get_bid_security_due_date, get_questions_due_date
from namiar.tenders.models import Tender, TenderChange
from namiar.tenders.schemas import BidSecurity, MatchPage, MatchSummary
from namiar.workspace.models import WorkspaceRow

RECENTLY_CLOSED_PERIOD = timedelta(days=7)
ARCHIVE_PAGE_SIZE = 50

# LEAST ignores NULL arguments.
_CLOSED_AT = func.least(Tender.deadline_at, Tender.cancelled_at)
_EARLIEST_DEADLINE_AT = func.least(
    Tender.original_deadline_at,
    Tender.deadline_at,
    select(func.min(TenderChange.new_deadline_at))
    .where(TenderChange.tender_id == Tender.id)
    .scalar_subquery(),
)
_VISIBLE_SUMMARIES = (
    select(
        Match.tender_id,
        Match.score,
        Match.reason,
        Match.matched_on,
        Tender.revision,
        Tender.title,
        Tender.authority_name,
        Tender.published_at,
        Tender.deadline_at,
        _EARLIEST_DEADLINE_AT.label("earliest_deadline_at"),
        Tender.cancelled_at.is_not(None).label("is_cancelled"),
        Tender.value_pln,
        Tender.bid_security_required,
        Tender.bid_security_pln,
        Tender.lot_count,
        Tender.secured_lot_count,
    )
    .join_from(Match, Tender)
    .where(Match.visible)
)

SummaryRow = Row[*tuple[Any, ...]]


async def list_current_matches(session: AsyncSession, *, user_id: UUID) -> MatchPage:
    is_current = _is_current_at(get_current_time(), user_id=user_id)
    summaries = _select_summaries(user_id)
    rows = await session.execute(summaries.where(is_current))
    older_cursor = await session.scalar(
        summaries.with_only_columns(Match.tender_id).where(~is_current).limit(1)
    )
    return MatchPage(matches=[_build_summary(row) for row in rows], older_cursor=older_cursor)


async def list_archived_matches(session: AsyncSession, *, user_id: UUID, cursor: str) -> MatchPage:
    """`cursor` is the tender id of the page's first match."""
    statement = (
        _select_summaries(user_id)
        .where(~_is_current_at(get_current_time(), user_id=user_id), Match.tender_id <= cursor)
        .limit(ARCHIVE_PAGE_SIZE + 1)
    )
    matches = [_build_summary(row) for row in await session.execute(statement)]
    older_cursor = matches.pop().tender_id if len(matches) > ARCHIVE_PAGE_SIZE else None
    return MatchPage(matches=matches, older_cursor=older_cursor)


async def get_match_summary(session: AsyncSession, *, match: Match) -> MatchSummary:
    statement = _select_summaries(match.user_id).where(Match.tender_id == match.tender_id)
    return _build_summary((await session.execute(statement)).one())


def _select_summaries(user_id: UUID) -> Select[*tuple[Any, ...]]:
    """Newest first: a tender id is the year and a zero-padded serial number of publication."""
    return _VISIBLE_SUMMARIES.where(Match.user_id == user_id).order_by(Match.tender_id.desc())


def _is_current_at(timestamp: datetime, *, user_id: UUID) -> ColumnElement[bool]:
    tracked_tender_ids = select(WorkspaceRow.tender_id).where(
        WorkspaceRow.user_id == user_id, WorkspaceRow.stage.is_not(None) | (WorkspaceRow.note != "")
    )
    is_recent = timestamp - RECENTLY_CLOSED_PERIOD <= _CLOSED_AT
    return is_recent | Match.tender_id.in_(tracked_tender_ids)


def _build_summary(row: SummaryRow) -> MatchSummary:
    bid_security = _build_bid_security(row)
    has_bid_security = bid_security.state != "not_required"
    return MatchSummary(
        tender_id=row.tender_id,
        revision=row.revision,
        title=row.title,
        authority_name=row.authority_name,
        published_at=row.published_at,
        deadline_at=row.deadline_at,
        is_cancelled=row.is_cancelled,
        value_pln=row.value_pln,
        bid_security=bid_security,
        questions_due_on=get_questions_due_date(row.earliest_deadline_at),
        bid_security_due_on=get_bid_security_due_date(row.deadline_at)
        if has_bid_security
        else None,
        score=row.score,
        reason=row.reason,
        matched_on=row.matched_on,
    )


def _build_bid_security(row: SummaryRow) -> BidSecurity:
    if row.bid_security_pln is None:
        return BidSecurity(
            state="amount_not_stated" if row.bid_security_required else "not_required",
            amount_pln=None,
            coverage="whole_tender",
        )
    return BidSecurity(
        state="amount_stated", amount_pln=row.bid_security_pln, coverage=_get_coverage(row)
    )


def _get_coverage(row: SummaryRow) -> Literal["whole_tender", "every_lot", "some_lots"]:
    if row.secured_lot_count == 0:
        return "whole_tender"
    return "every_lot" if row.secured_lot_count == row.lot_count else "some_lots"
