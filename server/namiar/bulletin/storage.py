"""Stores parsed notices. Storing the same notices again writes nothing."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.awards.lot_results import link_lot_results, store_lot_results
from namiar.bulletin.models import Correction
from namiar.bulletin.notices import CorrectionNotice, ResultNotice
from namiar.bulletin.reconciliation import reconcile_tenders
from namiar.tenders.facts import TenderFacts, get_tender_id
from namiar.tenders.models import Tender, get_tender_columns


@dataclass(frozen=True, kw_only=True)
class TenderCounts:
    created_count: int = 0
    updated_count: int = 0


async def store_contract_notices(
    session: AsyncSession, notices: Sequence[TenderFacts]
) -> TenderCounts:
    facts_by_id = {facts.id: facts for facts in sorted(notices, key=lambda facts: facts.version)}
    stored_tenders = await session.execute(
        select(Tender.id, Tender.version, Tender.raw_hash).where(Tender.id.in_(facts_by_id))
    )
    created_ids = set(facts_by_id)
    for stored_tender in stored_tenders:
        created_ids.remove(stored_tender.id)
        facts = facts_by_id[stored_tender.id]
        if facts.version < stored_tender.version or facts.raw_hash == stored_tender.raw_hash:
            del facts_by_id[stored_tender.id]
    if not facts_by_id:
        return TenderCounts()

    await _upsert_tenders(session, [get_tender_columns(facts) for facts in facts_by_id.values()])
    linked_ids = await link_lot_results(
        session,
        procedure_ids=[facts.procedure_id for facts in facts_by_id.values() if facts.procedure_id],
        cited_tender_ids=facts_by_id,
    )
    reconciled_ids = await reconcile_tenders(session, tender_ids=linked_ids.union(facts_by_id))
    updated_ids = reconciled_ids.union(facts_by_id) - created_ids
    return TenderCounts(created_count=len(created_ids), updated_count=len(updated_ids))


async def _upsert_tenders(session: AsyncSession, rows: list[dict[str, object]]) -> None:
    statement = insert(Tender).execution_options(render_nulls=True)
    # ON CONFLICT DO UPDATE ignores `onupdate`, so `revision` takes the proposed row's default.
    column_names = [*rows[0], "imported_at", "revision"]
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[Tender.id],
            set_={name: statement.excluded[name] for name in column_names if name != "id"},
        ),
        rows,
    )


async def store_correction_notices(
    session: AsyncSession, notices: Sequence[CorrectionNotice]
) -> TenderCounts:
    corrections = [notice for notice in notices if notice.corrects_contract_notice]
    if not corrections:
        return TenderCounts()
    await session.execute(
        insert(Correction).on_conflict_do_nothing().execution_options(render_nulls=True),
        [_get_correction_columns(correction) for correction in corrections],
    )
    tender_ids = {get_tender_id(correction.corrected_bzp_number) for correction in corrections}
    return TenderCounts(updated_count=len(await reconcile_tenders(session, tender_ids=tender_ids)))


def _get_correction_columns(notice: CorrectionNotice) -> dict[str, object]:
    return {
        "notice_number": notice.notice_number,
        "tender_id": get_tender_id(notice.corrected_bzp_number),
        "published_at": notice.published_at,
        "previous_deadline_at": notice.previous_deadline_at,
        "new_deadline_at": notice.new_deadline_at,
        "bid_security_required": notice.bid_security_required,
        "bid_security_text": notice.bid_security_text,
    }


async def store_result_notices(
    session: AsyncSession, notices: Sequence[ResultNotice]
) -> TenderCounts:
    procedure_ids = await store_lot_results(session, notices=notices)
    tender_ids = await link_lot_results(session, procedure_ids=procedure_ids)
    return TenderCounts(updated_count=len(await reconcile_tenders(session, tender_ids=tender_ids)))
