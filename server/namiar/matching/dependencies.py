from typing import Annotated, cast

from fastapi import Depends, Request

from namiar.matching.index_cache import OpenTenderIndexCache


async def get_index_cache(request: Request) -> OpenTenderIndexCache:
    return cast(OpenTenderIndexCache, request.app.state.tender_index_cache)


IndexCacheDependency = Annotated[OpenTenderIndexCache, Depends(get_index_cache)]
