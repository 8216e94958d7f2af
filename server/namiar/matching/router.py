from fastapi import APIRouter

from namiar.accounts.dependencies import CurrentUser
from namiar.matching.schemas import MatchStatus

router = APIRouter(tags=["matching"])


@router.get("/matches/status")
async def get_match_status(user: CurrentUser) -> MatchStatus:
    raise NotImplementedError


@router.post("/matches/check", status_code=202)
async def request_match_check(user: CurrentUser) -> MatchStatus:
    raise NotImplementedError
