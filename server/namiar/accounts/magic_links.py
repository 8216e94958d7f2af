"""Sign-in by a mailed, single-use link."""

import hashlib
import secrets
from datetime import timedelta

import structlog
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.accounts.emails import normalize_email
from namiar.accounts.limits import MAGIC_LINK_LIMITS, enforce_email_rate_limits
from namiar.accounts.magic_link_content import build_link_url, build_message
from namiar.accounts.models import MAGIC_LINK_LIFETIME_MINUTES, MagicLink, User
from namiar.accounts.schemas import MagicLinkGrant, MagicLinkRequest
from namiar.accounts.service import grant_session
from namiar.accounts.sessions import revoke_all_sessions
from namiar.clock import get_current_time
from namiar.errors import DomainError, ErrorCode
from namiar.notifications.interfaces import Mailer, MailError
from namiar.settings import Settings

TOKEN_BYTE_COUNT = 32
PASSWORD_RESET_WINDOW = timedelta(minutes=15)

logger = structlog.get_logger(__name__)


async def send_magic_link(
    session: AsyncSession,
    *,
    request: MagicLinkRequest,
    client_address: str,
    mailer: Mailer | None,
    settings: Settings,
) -> None:
    """Mail a link. The steps and the result are the same for known and unknown addresses."""
    email = normalize_email(request.email)
    if mailer is None or settings.public_url is None:
        raise DomainError(ErrorCode.MAIL_UNAVAILABLE, "SMTP_URL or PUBLIC_URL is not set")
    await enforce_email_rate_limits(
        session, limits=MAGIC_LINK_LIMITS, email=email, client_address=client_address
    )

    account_language = await session.scalar(select(User.language).where(User.email == email))
    language = account_language or request.language
    token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
    expires_at = get_current_time() + timedelta(minutes=MAGIC_LINK_LIFETIME_MINUTES)
    session.add(
        MagicLink(
            token_hash=_hash_token(token), email=email, language=language, expires_at=expires_at
        )
    )
    await session.commit()

    link_url = build_link_url(public_url=settings.public_url, token=token, language=language)
    try:
        await mailer.send_message(build_message(email=email, link_url=link_url, language=language))
    except MailError as error:
        logger.error("magic_link_not_sent", reason=str(error))
        raise DomainError(ErrorCode.MAIL_UNAVAILABLE, "the message was not sent") from error


async def consume_magic_link(
    session: AsyncSession, *, token: str, settings: Settings
) -> MagicLinkGrant:
    """Sign in to the account of the link's address, and create the account if it is missing."""
    link = await _mark_link_used(session, token=token)
    user = await _create_or_lock_user(session, link=link)

    password_revoked = not user.email_verified and user.password_hash is not None
    if not user.email_verified:
        # Anyone can sign up with an address, so the earlier credentials may be a stranger's.
        user.email_verified = True
        user.password_hash = None
        await revoke_all_sessions(session, user_id=user.id)

    grant = await grant_session(
        session,
        user=user,
        settings=settings,
        password_reset_allowed_until=get_current_time() + PASSWORD_RESET_WINDOW,
    )
    return MagicLinkGrant(**dict(grant), password_revoked=password_revoked)


async def _mark_link_used(session: AsyncSession, *, token: str) -> MagicLink:
    link = await session.get(MagicLink, _hash_token(token.strip()), with_for_update=True)
    now = get_current_time()
    if link is None:
        raise DomainError(ErrorCode.MAGIC_LINK_INVALID, "token matches no magic link")
    if link.used_at is not None:
        raise DomainError(ErrorCode.MAGIC_LINK_USED, "magic link is already used")
    if link.expires_at <= now:
        raise DomainError(ErrorCode.MAGIC_LINK_EXPIRED, "magic link is expired")
    link.used_at = now
    return link


async def _create_or_lock_user(session: AsyncSession, *, link: MagicLink) -> User:
    # Unlike DO NOTHING, an update that changes nothing locks and returns the existing row.
    statement = (
        insert(User)
        .values(email=link.email, language=link.language)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": link.email})
        .returning(User)
    )
    return (await session.scalars(statement)).one()


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
