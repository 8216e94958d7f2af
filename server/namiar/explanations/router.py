from fastapi import APIRouter

from namiar.accounts.dependencies import CurrentUser
from namiar.dependencies import ServicesDependency, SessionDependency
from namiar.explanations import service
from namiar.explanations.schemas import TenderExplanation
from namiar.tenders.schemas import TenderId

router = APIRouter(tags=["explanations"])


@router.post("/tenders/{tender_id}/explanation")
async def explain_tender(
    tender_id: TenderId, user: CurrentUser, session: SessionDependency, services: ServicesDependency
) -> TenderExplanation:
    return await service.explain_tender(
        session, user=user, tender_id=tender_id, ai_client=services.ai_client
    )
