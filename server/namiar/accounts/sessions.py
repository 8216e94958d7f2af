"""Session tokens: a JWT that names a row of `user_sessions`."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.accounts.models import User, UserSession
from namiar.clock import get_current_time
from namiar.errors import DomainError, ErrorCode
from namiar.settings import Settings

SESSION_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"


@dataclass(frozen=True)
class Principal:
    """The authenticated user, and the session that the token names."""

    user: User
    user_session: UserSession


async def create_user_session(session: AsyncSession, *, user_id: UUID) -> UserSession:
    user_session = UserSession(user_id=user_id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(user_session)
    await session.flush()
    return user_session


def encode_token(user_session: UserSession, *, settings: Settings) -> str:
    claims = {"jti": str(user_session.id), "exp": user_session.expires_at}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


async def authenticate_token(session: AsyncSession, *, token: str, settings: Settings) -> Principal:
    try:
        claims = jwt.decode(
            token,
            settings.secret_key.get_secret_value(),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["jti", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise DomainError(ErrorCode.UNAUTHENTICATED, "token is invalid or expired") from error

    statement = select(User, UserSession).join(UserSession).where(UserSession.id == claims["jti"])
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise DomainError(ErrorCode.UNAUTHENTICATED, "token is revoked")
    return Principal(*row)
