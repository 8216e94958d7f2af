from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from namiar.accounts.models import User
from namiar.accounts.sessions import Principal, decode_token, load_principal
from namiar.database import DATABASE_UNAVAILABLE_ERRORS
from namiar.dependencies import SessionDependency, SettingsDependency
from namiar.errors import DomainError, ErrorCode

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_principal(
    credentials: BearerCredentials, session: SessionDependency, settings: SettingsDependency
) -> AsyncIterator[Principal]:
    if credentials is None:
        raise DomainError(ErrorCode.UNAUTHENTICATED, "Authorization header has no bearer token")
    claims = decode_token(credentials.credentials, settings=settings)
    try:
        yield await load_principal(session, session_id=claims.session_id)
        await session.flush()
    except (DomainError, *DATABASE_UNAVAILABLE_ERRORS):
        raise
    except Exception:
        # A handler fails on missing rows when its account is deleted concurrently. In that case,
        # authenticating again raises `unauthenticated` instead.
        await session.rollback()
        await load_principal(session, session_id=claims.session_id)
        raise


CurrentPrincipal = Annotated[Principal, Depends(get_principal, scope="function")]


async def get_current_user(principal: CurrentPrincipal) -> User:
    return principal.user


CurrentUser = Annotated[User, Depends(get_current_user)]
