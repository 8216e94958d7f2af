import asyncio

from fastapi import APIRouter

from namiar.accounts.dependencies import CurrentUser
from namiar.cpv.schemas import CpvSearchRequest, CpvSearchResult
from namiar.cpv.service import search_vocabulary

router = APIRouter(tags=["cpv"])


@router.post("/cpv/search")
async def search_cpv_codes(body: CpvSearchRequest, user: CurrentUser) -> CpvSearchResult:
    return await asyncio.to_thread(search_vocabulary, query=body.query, language=user.language)
