from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from namiar.database import Base


class RateLimitCounter(Base):
    """The requests of one subject under one rule, in the window that ends at `expires_at`.

    `user_id` and `email` repeat parts of the subject, so that account deletion finds the row.
    """

    __tablename__ = "rate_limit_counters"

    rule_name: Mapped[str] = mapped_column(primary_key=True)
    subject_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    email: Mapped[str | None] = mapped_column(index=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
