"""Session tokens: a JWT that names a row of `user_sessions`."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import Uuid, any_, bindparam, delete, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.accounts.models import User, UserSession
from namiar.clock import get_current_time
from namiar.errors import DomainError, ErrorCode
from namiar.events.publisher import publish_revocation
from namiar.settings import Settings

SESSION_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"

# Built once, because every authenticated request runs it.
_SELECT_PRINCIPAL = (
    select(User, UserSession).join(UserSession).where(UserSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class Principal:
    """The authenticated user, and the session that the token names."""

    user: User
    user_session: UserSession


@dataclass(frozen=True, kw_only=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID
    expires_at: datetime


async def create_user_session(
    session: AsyncSession, *, user_id: UUID, password_reset_allowed_until: datetime | None = None
) -> UserSession:
    user_session = UserSession(
        user_id=user_id,
        expires_at=get_current_time() + SESSION_LIFETIME,
        password_reset_allowed_until=password_reset_allowed_until,
    )
    session.add(user_session)
    await session.flush()
    return user_session


def encode_token(user_session: UserSession, *, settings: Settings) -> str:
    claims = {
        "sub": str(user_session.user_id),
        "jti": str(user_session.id),
        "exp": user_session.expires_at,
    }
    return jwt.encode(claims, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def decode_token(token: str, *, settings: Settings) -> TokenClaims:
    """Verify the signature and the expiry. Only `load_principal` detects revocation."""
    try:
        claims = jwt.decode(
            token,
            settings.secret_key.get_secret_value(),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sub", "jti", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise DomainError(ErrorCode.UNAUTHENTICATED, "token is invalid or expired") from error
    return TokenClaims(
        user_id=UUID(claims["sub"]),
        session_id=UUID(claims["jti"]),
        expires_at=datetime.fromtimestamp(claims["exp"], UTC),
    )


async def load_principal(session: AsyncSession, *, session_id: UUID) -> Principal:
    """Raise `unauthenticated` when the session `session_id` is revoked."""
    row = (await session.execute(_SELECT_PRINCIPAL, {"session_id": session_id})).one_or_none()
    if row is None:
        raise DomainError(ErrorCode.UNAUTHENTICATED, "token is revoked")
    return Principal(*row)


async def find_revoked_session_ids(
    session: AsyncSession, *, session_ids: Collection[UUID]
) -> set[UUID]:
    # One array parameter: a statement takes at most 65,535 separate parameters.
    id_array = literal(list(session_ids), ARRAY(Uuid))
    statement = select(UserSession.id).where(UserSession.id == any_(id_array))
    return set(session_ids).difference(await session.scalars(statement))


async def revoke_session(session: AsyncSession, *, user_session: UserSession) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == user_session.id))
    await publish_revocation(session, user_id=user_session.user_id, session_ids=[user_session.id])


async def revoke_all_sessions(session: AsyncSession, *, user_id: UUID) -> None:
    statement = delete(UserSession).where(UserSession.user_id == user_id).returning(UserSession.id)
    session_ids = (await session.scalars(statement)).all()
    await publish_revocation(session, user_id=user_id, session_ids=session_ids)
