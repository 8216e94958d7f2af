from fastapi import APIRouter

from namiar.accounts.dependencies import CurrentUser
from namiar.awards.schemas import Statistics
from namiar.awards.service import get_award_statistics
from namiar.dependencies import SessionDependency
from namiar.tenders.access import get_matched_tender
from namiar.tenders.schemas import TenderId

router = APIRouter(tags=["awards"])


@router.get("/tenders/{tender_id}/statistics")
async def get_statistics(
    tender_id: TenderId, user: CurrentUser, session: SessionDependency
) -> Statistics:
    tender, _ = await get_matched_tender(session, user_id=user.id, tender_id=tender_id)
    return await get_award_statistics(
        session, main_cpv_code=tender.main_cpv_code, language=user.language
    )
