from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from namiar.clock import get_current_time
from namiar.database import Base
from namiar.language import Language

MAGIC_LINK_LIFETIME_MINUTES = 15


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    email_verified: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str | None]
    language: Mapped[Language]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class UserSession(Base):
    """One sign-in. Deleting the row revokes its token.

    Only a session that a magic link created has `password_reset_allowed_until`.
    """

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
    password_reset_allowed_until: Mapped[datetime | None]


class MagicLink(Base):
    """A mailed sign-in link. It names an address, because the account may not exist yet."""

    __tablename__ = "magic_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    language: Mapped[Language]
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]
