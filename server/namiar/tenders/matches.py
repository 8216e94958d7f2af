"""The match list: the current matches, which the app caches, and the archive behind them."""

from datetime import timedelta
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import Result, bindparam, desc, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.clock import get_current_time
from namiar.matching.models import Match
from namiar.tenders.key_dates import get_bid_security_due_date, get_questions_due_date
from namiar.tenders.models import Tender, TenderChange
from namiar.tenders.schemas import BidSecurity, MatchPage, MatchSummary
from namiar.workspace.models import WorkspaceRow

RECENTLY_CLOSED_PERIOD = timedelta(days=7)
ARCHIVE_PAGE_SIZE = 50

_NOT_REQUIRED = BidSecurity(state="not_required", amount_pln=None, coverage="whole_tender")
_AMOUNT_NOT_STATED = BidSecurity(
    state="amount_not_stated", amount_pln=None, coverage="whole_tender"
)

# LEAST ignores NULL arguments.
_EARLIEST_DEADLINE_AT = func.least(
    Tender.original_deadline_at,
    Tender.deadline_at,
    select(func.min(TenderChange.new_deadline_at))
    .where(TenderChange.tender_id == Tender.id)
    .scalar_subquery(),
)
_SELECT_SUMMARIES = (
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
    .where(Match.user_id == bindparam("user_id"), Match.visible)
)
_IS_RECENT = func.least(Tender.deadline_at, Tender.cancelled_at) >= bindparam("closed_since")
_IS_TRACKED = Match.tender_id.in_(
    select(WorkspaceRow.tender_id).where(
        WorkspaceRow.user_id == bindparam("user_id"),
        WorkspaceRow.stage.is_not(None) | (WorkspaceRow.note != ""),
    )
)
# With OR instead of UNION ALL, PostgreSQL scans the whole `tenders` table. Descending tender ids
# are newest first, since an id is the year and a zero-padded serial number.
_SELECT_CURRENT = union_all(
    _SELECT_SUMMARIES.where(_IS_RECENT), _SELECT_SUMMARIES.where(~_IS_RECENT, _IS_TRACKED)
).order_by(desc("tender_id"))
_SELECT_ARCHIVED = _SELECT_SUMMARIES.where(~_IS_RECENT, ~_IS_TRACKED).order_by(desc("tender_id"))
_SELECT_FIRST_CURSOR = _SELECT_ARCHIVED.with_only_columns(Match.tender_id).limit(1)
_SELECT_ONE = _SELECT_SUMMARIES.where(Match.tender_id == bindparam("tender_id"))


async def list_current_matches(session: AsyncSession, *, user_id: UUID) -> MatchPage:
    parameters = _build_list_parameters(user_id)
    return MatchPage(
        matches=_build_summaries(await session.execute(_SELECT_CURRENT, parameters)),
        older_cursor=await session.scalar(_SELECT_FIRST_CURSOR, parameters),
    )


async def list_archived_matches(session: AsyncSession, *, user_id: UUID, cursor: str) -> MatchPage:
    """`cursor` is the tender id of the page's first match."""
    statement = _SELECT_ARCHIVED.where(Match.tender_id <= cursor).limit(ARCHIVE_PAGE_SIZE + 1)
    matches = _build_summaries(await session.execute(statement, _build_list_parameters(user_id)))
    older_cursor = matches.pop().tender_id if len(matches) > ARCHIVE_PAGE_SIZE else None
    return MatchPage(matches=matches, older_cursor=older_cursor)


async def get_match_summary(session: AsyncSession, *, match: Match) -> MatchSummary:
    parameters = {"user_id": match.user_id, "tender_id": match.tender_id}
    [summary] = _build_summaries(await session.execute(_SELECT_ONE, parameters))
    return summary


def _build_list_parameters(user_id: UUID) -> dict[str, object]:
    return {"user_id": user_id, "closed_since": get_current_time() - RECENTLY_CLOSED_PERIOD}


def _build_summaries(result: Result[*tuple[Any, ...]]) -> list[MatchSummary]:
    names = list(result.keys())
    return [_build_summary(dict(zip(names, row, strict=True))) for row in result]


def _build_summary(columns: dict[str, Any]) -> MatchSummary:
    bid_security = _build_bid_security(columns)
    is_required = bid_security.state != "not_required"
    return MatchSummary(
        **columns,
        bid_security=bid_security,
        questions_due_on=get_questions_due_date(columns["earliest_deadline_at"]),
        bid_security_due_on=(
            get_bid_security_due_date(columns["deadline_at"]) if is_required else None
        ),
    )


def _build_bid_security(columns: dict[str, Any]) -> BidSecurity:
    amount_pln = columns["bid_security_pln"]
    if amount_pln is None:
        return _AMOUNT_NOT_STATED if columns["bid_security_required"] else _NOT_REQUIRED
    coverage = _get_coverage(columns["lot_count"], columns["secured_lot_count"])
    return BidSecurity(state="amount_stated", amount_pln=amount_pln, coverage=coverage)


def _get_coverage(
    lot_count: int, secured_lot_count: int
) -> Literal["whole_tender", "every_lot", "some_lots"]:
    if secured_lot_count == 0:
        return "whole_tender"
    return "every_lot" if secured_lot_count == lot_count else "some_lots"
