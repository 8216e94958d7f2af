"""Applies corrections of items 6.4 and 6.4.1, which a contract notice's own body never shows."""

from collections.abc import Mapping, Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.bulletin.history import get_publication_order
from namiar.bulletin.models import Correction
from namiar.bulletin.parsing.bid_security import parse_bid_security
from namiar.bulletin.parsing.terms import ItemNumber
from namiar.tenders.facts import NoticeItem
from namiar.tenders.models import Tender


async def apply_bid_security_corrections(
    session: AsyncSession, *, corrections_by_tender_id: Mapping[str | None, Sequence[Correction]]
) -> None:
    """Give each tender the bid security of its latest correction that changes it."""
    latest_corrections = {
        tender_id: correction
        for tender_id, corrections in corrections_by_tender_id.items()
        for correction in sorted(corrections, key=get_publication_order)
        if correction.bid_security_required is not None
    }
    for tender in await session.scalars(select(Tender).where(Tender.id.in_(latest_corrections))):
        _apply_correction(tender, latest_corrections[tender.id])
    await session.flush()


def _apply_correction(tender: Tender, correction: Correction) -> None:
    text = correction.bid_security_text
    amount, amounts_by_lot = parse_bid_security(
        text, lot_numbers=[lot.number for lot in tender.lots]
    )
    tender.bid_security_required = bool(correction.bid_security_required)
    tender.bid_security_pln = amount
    tender.secured_lot_count = len(amounts_by_lot)
    tender.lots = [
        lot.model_copy(update={"bid_security_pln": amounts_by_lot.get(lot.number)})
        for lot in tender.lots
    ]

    # Explanations quote this item.
    other_terms = [
        item for item in tender.other_terms if item.item_number != ItemNumber.BID_SECURITY
    ]
    if text:
        other_terms.append(NoticeItem(item_number=ItemNumber.BID_SECURITY.value, text=text))
    tender.other_terms = other_terms
