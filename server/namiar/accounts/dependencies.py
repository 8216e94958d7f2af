from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from namiar.accounts.models import User
from namiar.accounts.sessions import Principal, authenticate_token
from namiar.dependencies import SessionDependency, SettingsDependency
from namiar.errors import DomainError, ErrorCode

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_principal(
    credentials: BearerCredentials, session: SessionDependency, settings: SettingsDependency
) -> Principal:
    if credentials is None:
        raise DomainError(ErrorCode.UNAUTHENTICATED, "Authorization header has no bearer token")
    return await authenticate_token(session, token=credentials.credentials, settings=settings)


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]


async def get_current_user(principal: CurrentPrincipal) -> User:
    return principal.user


CurrentUser = Annotated[User, Depends(get_current_user)]
