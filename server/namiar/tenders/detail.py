"""Everything that the tender detail screen shows."""

from sqlalchemy.ext.asyncio import AsyncSession

from namiar.accounts.models import User
from namiar.cpv.service import describe_cpv_codes
from namiar.explanations.service import get_cached_explanation
from namiar.language import Language
from namiar.tenders.access import get_matched_tender
from namiar.tenders.changes import list_tender_changes
from namiar.tenders.facts import Lot
from namiar.tenders.matches import get_match_summary
from namiar.tenders.schemas import LotDetail, TenderDetail


async def get_tender_detail(session: AsyncSession, *, user: User, tender_id: str) -> TenderDetail:
    tender, match = await get_matched_tender(session, user_id=user.id, tender_id=tender_id)
    return TenderDetail(
        **dict(await get_match_summary(session, match=match)),
        notice_number=tender.notice_number,
        authority_city=tender.authority_city,
        voivodeship=tender.voivodeship,
        order_type=tender.order_type,
        procedure_type=tender.procedure_type,
        original_deadline_at=tender.original_deadline_at,
        currency=tender.currency,
        scope=tender.scope,
        cpv_codes=describe_cpv_codes(tender.cpv_codes, user.language),
        criteria=tender.criteria,
        lots=[_build_lot_detail(lot, user.language) for lot in tender.lots],
        duration=tender.duration,
        offer_validity=tender.offer_validity,
        performance_bond_required=tender.performance_bond_required,
        participation_conditions=tender.participation_conditions,
        notice_url=tender.notice_url,
        procedure_url=tender.procedure_url,
        changes=await list_tender_changes(session, tender_id=tender_id),
        explanation=await get_cached_explanation(session, user=user, tender=tender),
    )


def _build_lot_detail(lot: Lot, language: Language) -> LotDetail:
    return LotDetail(
        number=lot.number,
        title=lot.title,
        value_pln=lot.value_pln,
        bid_security_pln=lot.bid_security_pln,
        cpv_codes=describe_cpv_codes(lot.cpv_codes, language),
        criteria=lot.criteria,
        duration=lot.duration,
    )
