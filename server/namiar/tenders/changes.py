"""What corrections and results changed in tenders, newest first."""

from itertools import groupby
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Result, RowMapping, Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.awards.models import LotResult
from namiar.tenders.models import TenderChange
from namiar.tenders.schemas import ChangeSummary, LotResultSummary
from namiar.workspace.models import WorkspaceRow

CHANGE_MAX_COUNT = 200


def _select_changes(condition: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    """Select each change once per lot whose latest outcome its notice published, at least once."""
    changes = (
        select(TenderChange)
        .where(condition)
        .order_by(TenderChange.published_at.desc(), TenderChange.id.desc())
        .limit(CHANGE_MAX_COUNT)
        .subquery()
    )
    is_same_notice = (LotResult.tender_id == changes.c.tender_id) & (
        LotResult.notice_number == changes.c.notice_number
    )
    return (
        select(
            changes,
            LotResult.lot_number,
            LotResult.outcome,
            LotResult.offer_count,
            LotResult.winning_price_pln,
            LotResult.winner_name,
        )
        .outerjoin_from(changes, LotResult, is_same_notice)
        .order_by(changes.c.published_at.desc(), changes.c.id.desc(), LotResult.lot_number)
    )


_SELECT_STAGED_IDS = select(WorkspaceRow.tender_id).where(
    WorkspaceRow.user_id == bindparam("user_id"), WorkspaceRow.stage.is_not(None)
)
_SELECT_STAGED_CHANGES = _select_changes(TenderChange.tender_id.in_(_SELECT_STAGED_IDS))
_SELECT_TENDER_CHANGES = _select_changes(TenderChange.tender_id == bindparam("tender_id"))


async def list_staged_tender_changes(
    session: AsyncSession, *, user_id: UUID
) -> list[ChangeSummary]:
    return _build_changes(await session.execute(_SELECT_STAGED_CHANGES, {"user_id": user_id}))


async def list_tender_changes(session: AsyncSession, *, tender_id: str) -> list[ChangeSummary]:
    return _build_changes(await session.execute(_SELECT_TENDER_CHANGES, {"tender_id": tender_id}))


def _build_changes(result: Result[*tuple[Any, ...]]) -> list[ChangeSummary]:
    groups = groupby(result.mappings(), key=lambda row: row["id"])
    return [_build_change(list(rows)) for _, rows in groups]


def _build_change(rows: list[RowMapping]) -> ChangeSummary:
    lot_results = [LotResultSummary(**row) for row in rows if row["lot_number"] is not None]
    return ChangeSummary(**rows[0], lot_results=lot_results)
