"""Stores the lots of result notices and links them to their tenders."""

from collections.abc import Collection, Sequence

from sqlalchemy import ScalarSelect, delete, func, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from namiar.awards.models import LotResult
from namiar.bulletin.notices import LotOutcome, ResultLot, ResultNotice
from namiar.tenders.facts import get_tender_id
from namiar.tenders.models import Tender

VERSION_SUFFIX_LENGTH = len("/01")


async def store_lot_results(session: AsyncSession, *, notices: Sequence[ResultNotice]) -> set[str]:
    """Keep one row for each lot of a procedure, and return the procedure ids of `notices`."""
    procedure_ids = {_get_procedure_id(notice) for notice in notices}
    if rows := [_get_lot_columns(notice, lot) for notice in notices for lot in notice.lots]:
        await _upsert_lots(session, rows)
        await _delete_lots_of_replaced_versions(session, procedure_ids)
    return procedure_ids


def _get_procedure_id(notice: ResultNotice) -> str:
    return notice.procedure_id or notice.contract_bzp_number or notice.bzp_number


def _get_lot_columns(notice: ResultNotice, lot: ResultLot) -> dict[str, object]:
    return {
        "procedure_id": _get_procedure_id(notice),
        "lot_number": lot.lot_number,
        "cited_tender_id": notice.contract_bzp_number and get_tender_id(notice.contract_bzp_number),
        "notice_number": notice.notice_number,
        "published_at": notice.published_at,
        "title": notice.title,
        "outcome": lot.outcome,
        "main_cpv_code": lot.main_cpv_code,
        "offer_count": lot.offer_count,
        "winning_price_pln": lot.winning_price_pln,
        "winner_name": lot.winner_name,
    }


async def _upsert_lots(session: AsyncSession, rows: list[dict[str, object]]) -> None:
    """A decided outcome takes precedence, then the later notice, then the higher version."""
    statement = insert(LotResult).execution_options(render_nulls=True)
    proposed_precedence, stored_precedence = (
        tuple_(columns.outcome != LotOutcome.UNDECIDED, columns.published_at, columns.notice_number)
        for columns in (statement.excluded, statement.table.columns)
    )
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[LotResult.procedure_id, LotResult.lot_number],
            set_={name: statement.excluded[name] for name in rows[0]},
            where=proposed_precedence > stored_precedence,
        ),
        rows,
    )


async def _delete_lots_of_replaced_versions(
    session: AsyncSession, procedure_ids: Collection[str]
) -> None:
    """Delete the lots that a higher version of the same notice no longer lists."""
    replacement = aliased(LotResult)
    await session.execute(
        delete(LotResult).where(
            LotResult.procedure_id.in_(procedure_ids),
            replacement.procedure_id == LotResult.procedure_id,
            replacement.notice_number > LotResult.notice_number,
            func.left(replacement.notice_number, -VERSION_SUFFIX_LENGTH)
            == func.left(LotResult.notice_number, -VERSION_SUFFIX_LENGTH),
        )
    )


async def link_lot_results(
    session: AsyncSession, *, procedure_ids: Collection[str], cited_tender_ids: Collection[str] = ()
) -> set[str]:
    """Set `tender_id` of the selected lots, and return its previous and new values."""
    is_selected = LotResult.procedure_id.in_(procedure_ids) | LotResult.cited_tender_id.in_(
        cited_tender_ids
    )
    previous_ids = await session.scalars(select(LotResult.tender_id).where(is_selected))
    linked_id = _select_linked_tender_id()
    new_ids = await session.scalars(
        update(LotResult)
        .where(is_selected, LotResult.tender_id.is_distinct_from(linked_id))
        .values(tender_id=linked_id)
        .returning(LotResult.tender_id)
    )
    return {tender_id for tender_id in (*previous_ids, *new_ids) if tender_id is not None}


def _select_linked_tender_id() -> ScalarSelect[str]:
    """The procedure id takes precedence, because the bulletin assigns it and not the authority."""
    is_cited = Tender.id == LotResult.cited_tender_id
    # A result does not settle a later contract notice of the same procedure.
    is_same_procedure = (Tender.procedure_id == LotResult.procedure_id) & (
        Tender.published_at <= LotResult.published_at
    )
    return (
        select(Tender.id)
        .where(is_same_procedure | is_cited)
        .order_by(
            is_same_procedure.desc().nulls_last(), is_cited.desc(), Tender.published_at.desc()
        )
        .limit(1)
        .scalar_subquery()
    )
