"""Updates tenders and their changes to agree with the stored corrections and results."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import asdict
from typing import TypeVar

from sqlalchemy import delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import load_only

from namiar.awards.models import LotResult
from namiar.bulletin.bid_security_corrections import apply_bid_security_corrections
from namiar.bulletin.history import Change, TenderHistory, derive_history, get_publication_order
from namiar.bulletin.models import Correction
from namiar.tenders.models import Tender, TenderChange

TenderRow = TypeVar("TenderRow", Correction, LotResult, TenderChange)


async def reconcile_tenders(session: AsyncSession, *, tender_ids: Collection[str]) -> set[str]:
    """Return the ids of the tenders that changed. Ids of unknown tenders are ignored."""
    corrections = await _load_rows_by_tender_id(session, Correction, tender_ids)
    lot_results = await _load_rows_by_tender_id(session, LotResult, tender_ids)
    change_rows = await _load_rows_by_tender_id(session, TenderChange, tender_ids)
    await apply_bid_security_corrections(session, corrections_by_tender_id=corrections)

    changed_histories: dict[str, TenderHistory] = {}
    for tender in await _load_tenders(session, tender_ids):
        history = derive_history(
            tender=tender, corrections=corrections[tender.id], lot_results=lot_results[tender.id]
        )
        stored_history = TenderHistory(
            deadline_at=tender.deadline_at,
            cancelled_at=tender.cancelled_at,
            changes=frozenset(map(_get_change, change_rows[tender.id])),
        )
        if history != stored_history:
            changed_histories[tender.id] = history

    if changed_histories:
        await _update_tenders(session, changed_histories)
        await _update_changes(session, changed_histories, change_rows)
    return set(changed_histories)


async def _load_tenders(session: AsyncSession, tender_ids: Collection[str]) -> Sequence[Tender]:
    history_columns = load_only(
        Tender.deadline_at,
        Tender.original_deadline_at,
        Tender.cancelled_at,
        Tender.imported_at,
        Tender.lot_count,
        raiseload=True,
    )
    statement = select(Tender).options(history_columns).where(Tender.id.in_(tender_ids))
    return (await session.scalars(statement)).all()


async def _load_rows_by_tender_id(
    session: AsyncSession, model: type[TenderRow], tender_ids: Collection[str]
) -> dict[str | None, list[TenderRow]]:
    rows_by_tender_id: dict[str | None, list[TenderRow]] = defaultdict(list)
    for row in await session.scalars(select(model).where(model.tender_id.in_(tender_ids))):
        rows_by_tender_id[row.tender_id].append(row)
    return rows_by_tender_id


def _get_change(row: TenderChange) -> Change:
    return Change(
        notice_number=row.notice_number,
        kind=row.kind,
        published_at=row.published_at,
        previous_deadline_at=row.previous_deadline_at,
        new_deadline_at=row.new_deadline_at,
    )


async def _update_tenders(session: AsyncSession, histories: dict[str, TenderHistory]) -> None:
    """Update every tender in `histories`, which increases `revision` even for equal values."""
    rows = [
        {"id": tender_id, "deadline_at": history.deadline_at, "cancelled_at": history.cancelled_at}
        for tender_id, history in histories.items()
    ]
    await session.execute(update(Tender), rows)


async def _update_changes(
    session: AsyncSession,
    histories: dict[str, TenderHistory],
    change_rows: dict[str | None, list[TenderChange]],
) -> None:
    """Keep the rows that are still valid, because accounts store the last id that they read."""
    obsolete_ids = []
    new_rows = []
    for tender_id, history in histories.items():
        stored_ids = {_get_change(row): row.id for row in change_rows[tender_id]}
        obsolete_ids += [stored_ids[change] for change in stored_ids.keys() - history.changes]
        new_changes = sorted(history.changes.difference(stored_ids), key=get_publication_order)
        new_rows += [{"tender_id": tender_id, **asdict(change)} for change in new_changes]

    await session.execute(delete(TenderChange).where(TenderChange.id.in_(obsolete_ids)))
    if new_rows:
        await session.execute(insert(TenderChange).execution_options(render_nulls=True), new_rows)
