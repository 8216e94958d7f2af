"""Sign-up, sign-in, password change and account deletion.

Hashing runs between transactions. Afterwards the user's row is locked and the credential is checked
again, so that one which was revoked in the meantime grants nothing.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.accounts.emails import normalize_email
from namiar.accounts.limits import (
    PASSWORD_CHANGE_LIMIT,
    SIGN_IN_LIMITS,
    SIGN_UP_LIMIT,
    enforce_email_rate_limits,
)
from namiar.accounts.models import MagicLink, User
from namiar.accounts.passwords import hash_password, validate_password, verify_password
from namiar.accounts.schemas import (
    Account,
    PasswordChange,
    SessionGrant,
    SignInRequest,
    SignUpRequest,
)
from namiar.accounts.sessions import (
    Principal,
    create_user_session,
    encode_token,
    load_principal,
    revoke_all_sessions,
)
from namiar.clock import get_current_time
from namiar.errors import DomainError, ErrorCode
from namiar.language import Language
from namiar.rate_limits.models import RateLimitCounter
from namiar.rate_limits.service import (
    RateLimitSubject,
    enforce_rate_limit,
    enforce_user_rate_limit,
    reset_rate_limit,
)
from namiar.settings import Settings


async def sign_up(
    session: AsyncSession, *, request: SignUpRequest, client_address: str, settings: Settings
) -> SessionGrant:
    email = normalize_email(request.email)
    validate_password(request.password)
    subject = RateLimitSubject(client_address=client_address)
    await enforce_rate_limit(session, rule=SIGN_UP_LIMIT, subject=subject)

    password_hash = await hash_password(request.password, rounds=settings.password_hash_rounds)
    user = await session.scalar(
        insert(User)
        .values(email=email, password_hash=password_hash, language=request.language)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise DomainError(ErrorCode.EMAIL_ALREADY_REGISTERED, "email already has an account")
    return await grant_session(session, user=user, settings=settings)


async def sign_in(
    session: AsyncSession, *, request: SignInRequest, client_address: str, settings: Settings
) -> SessionGrant:
    email = normalize_email(request.email)
    await enforce_email_rate_limits(
        session, limits=SIGN_IN_LIMITS, email=email, client_address=client_address
    )
    password_hash = await session.scalar(select(User.password_hash).where(User.email == email))
    await session.commit()

    is_correct = await verify_password(
        request.password, password_hash=password_hash, rounds=settings.password_hash_rounds
    )
    user = await lock_user(session, email=email) if is_correct else None
    if user is None or user.password_hash != password_hash:
        raise DomainError(ErrorCode.WRONG_CREDENTIALS, "Wrong e-mail or password")

    subject = RateLimitSubject(email=email, client_address=client_address)
    await reset_rate_limit(session, rule=SIGN_IN_LIMITS.per_email_and_client, subject=subject)
    return await grant_session(session, user=user, settings=settings)


async def change_password(
    session: AsyncSession, *, principal: Principal, change: PasswordChange, settings: Settings
) -> SessionGrant:
    """Set the password, revoke every token of the account and grant a new one."""
    user = principal.user
    rounds = settings.password_hash_rounds
    validate_password(change.new_password)
    await enforce_user_rate_limit(session, rule=PASSWORD_CHANGE_LIMIT, user_id=user.id)

    if user.password_hash is not None and _get_password_reset_deadline(principal) is None:
        is_correct = await verify_password(
            change.current_password or "", password_hash=user.password_hash, rounds=rounds
        )
        if not is_correct:
            raise DomainError(ErrorCode.WRONG_CURRENT_PASSWORD, "currentPassword is wrong")
    new_password_hash = await hash_password(change.new_password, rounds=rounds)

    await lock_user(session, email=user.email)
    await load_principal(session, session_id=principal.user_session.id)
    user.password_hash = new_password_hash
    await revoke_all_sessions(session, user_id=user.id)
    return await grant_session(session, user=user, settings=settings)


async def change_language(session: AsyncSession, *, user_id: UUID, language: Language) -> None:
    await session.execute(update(User).where(User.id == user_id).values(language=language))


async def delete_account(session: AsyncSession, *, user: User) -> None:
    """Delete the rows that name the e-mail address. All other rows cascade from `users`."""
    # Consuming a link also locks `magic_links` before `users`. The same order prevents a deadlock.
    await session.execute(delete(MagicLink).where(MagicLink.email == user.email))
    # Not the weaker lock of `lock_user`: upgrading it for the DELETE can deadlock with a writer.
    await session.execute(select(User.id).where(User.id == user.id).with_for_update())
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.email == user.email))
    await revoke_all_sessions(session, user_id=user.id)
    await session.execute(delete(User).where(User.id == user.id))


async def lock_user(session: AsyncSession, *, email: str) -> User | None:
    """Reload and lock the user's row, which serialises changes of the account's credentials."""
    statement = select(User).where(User.email == email).with_for_update(key_share=True)
    return await session.scalar(statement.execution_options(populate_existing=True))


async def grant_session(
    session: AsyncSession,
    *,
    user: User,
    settings: Settings,
    password_reset_allowed_until: datetime | None = None,
) -> SessionGrant:
    user_session = await create_user_session(
        session, user_id=user.id, password_reset_allowed_until=password_reset_allowed_until
    )
    return SessionGrant(
        token=encode_token(user_session, settings=settings),
        expires_at=user_session.expires_at,
        account=describe_account(Principal(user, user_session)),
    )


def describe_account(principal: Principal) -> Account:
    user = principal.user
    return Account(
        id=user.id,
        email=user.email,
        email_verified=user.email_verified,
        language=user.language,
        has_password=user.password_hash is not None,
        password_reset_allowed_until=_get_password_reset_deadline(principal),
    )


def _get_password_reset_deadline(principal: Principal) -> datetime | None:
    deadline = principal.user_session.password_reset_allowed_until
    return deadline if deadline is not None and deadline > get_current_time() else None
