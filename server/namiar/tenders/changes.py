"""What corrections and results changed in tenders, newest first."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.awards.models import LotResult
from namiar.tenders.models import TenderChange
from namiar.tenders.schemas import ChangeSummary, LotResultSummary
from namiar.workspace.models import WorkspaceRow

CHANGE_MAX_COUNT = 200


async def list_staged_tender_changes(
    session: AsyncSession, *, user_id: UUID
) -> list[ChangeSummary]:
    staged_tender_ids = select(WorkspaceRow.tender_id).where(
        WorkspaceRow.user_id == user_id, WorkspaceRow.stage.is_not(None)
    )
    return await _list_changes(session, TenderChange.tender_id.in_(staged_tender_ids))


async def list_tender_changes(session: AsyncSession, *, tender_id: str) -> list[ChangeSummary]:
    return await _list_changes(session, TenderChange.tender_id == tender_id)


async def _list_changes(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[ChangeSummary]:
    statement = (
        select(TenderChange)
        .where(condition)
        .order_by(TenderChange.published_at.desc(), TenderChange.id.desc())
        .limit(CHANGE_MAX_COUNT)
    )
    changes = (await session.scalars(statement)).all()
    lot_results = await _load_lot_results(session, change_ids=[change.id for change in changes])
    return [
        ChangeSummary(
            id=change.id,
            tender_id=change.tender_id,
            kind=change.kind,
            published_at=change.published_at,
            previous_deadline_at=change.previous_deadline_at,
            new_deadline_at=change.new_deadline_at,
            lot_results=lot_results[change.id],
        )
        for change in changes
    ]


async def _load_lot_results(
    session: AsyncSession, *, change_ids: Sequence[int]
) -> defaultdict[int, list[LotResultSummary]]:
    """Return, by change id, the lots whose latest outcome that change's notice published."""
    is_same_notice = (LotResult.tender_id == TenderChange.tender_id) & (
        LotResult.notice_number == TenderChange.notice_number
    )
    statement = (
        select(
            TenderChange.id.label("change_id"),
            LotResult.lot_number,
            LotResult.outcome,
            LotResult.offer_count,
            LotResult.winning_price_pln,
            LotResult.winner_name,
        )
        .join_from(TenderChange, LotResult, is_same_notice)
        .where(TenderChange.id.in_(change_ids))
        .order_by(LotResult.lot_number)
    )
    lot_results = defaultdict(list)
    for row in await session.execute(statement):
        lot_results[row.change_id].append(LotResultSummary.model_validate(row))
    return lot_results
