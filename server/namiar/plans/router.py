from fastapi import APIRouter

from namiar.accounts.dependencies import CurrentUser
from namiar.dependencies import ServicesDependency, SessionDependency
from namiar.plans import service
from namiar.plans.schemas import Plan

router = APIRouter(tags=["plans"])


@router.post("/plan/refresh")
async def refresh_plan(
    user: CurrentUser, session: SessionDependency, services: ServicesDependency
) -> Plan:
    return await service.refresh_plan(session, user=user, services=services)
