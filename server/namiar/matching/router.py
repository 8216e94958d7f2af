from datetime import timedelta

from fastapi import APIRouter

from namiar.accounts.dependencies import CurrentUser
from namiar.dependencies import SessionDependency
from namiar.matching.schemas import MatchStatus
from namiar.matching.status import load_match_status
from namiar.profiles.service import request_recheck
from namiar.rate_limits.service import RateLimitRule, enforce_user_rate_limit

RECHECK_RULE = RateLimitRule(name="match_check", max_count=10, window=timedelta(hours=1))

router = APIRouter(tags=["matching"])


@router.get("/matches/status")
async def get_match_status(user: CurrentUser, session: SessionDependency) -> MatchStatus:
    return await load_match_status(session, user_id=user.id)


@router.post("/matches/check", status_code=202)
async def request_match_check(user: CurrentUser, session: SessionDependency) -> MatchStatus:
    await enforce_user_rate_limit(session, rule=RECHECK_RULE, user_id=user.id)
    await request_recheck(session, user_id=user.id)
    return await load_match_status(session, user_id=user.id)
