from fastapi import APIRouter

from namiar.accounts.dependencies import CurrentUser
from namiar.dependencies import SessionDependency
from namiar.tenders import changes, detail, matches
from namiar.tenders.schemas import ChangeSummary, MatchPage, TenderDetail, TenderId

router = APIRouter(tags=["tenders"])


@router.get("/matches")
async def list_current_matches(user: CurrentUser, session: SessionDependency) -> MatchPage:
    return await matches.list_current_matches(session, user_id=user.id)


@router.get("/matches/archive")
async def list_archived_matches(
    cursor: TenderId, user: CurrentUser, session: SessionDependency
) -> MatchPage:
    return await matches.list_archived_matches(session, user_id=user.id, cursor=cursor)


@router.get("/tenders/{tender_id}")
async def get_tender(
    tender_id: TenderId, user: CurrentUser, session: SessionDependency
) -> TenderDetail:
    return await detail.get_tender_detail(session, user=user, tender_id=tender_id)


@router.get("/changes")
async def list_changes(user: CurrentUser, session: SessionDependency) -> list[ChangeSummary]:
    return await changes.list_staged_tender_changes(session, user_id=user.id)
