from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, SmallInteger, func
from sqlalchemy.orm import Mapped, mapped_column

from namiar.database import Base


class Match(Base):
    __tablename__ = "matches"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    tender_id: Mapped[str] = mapped_column(ForeignKey("tenders.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    score: Mapped[int] = mapped_column(SmallInteger)
    reason: Mapped[str]
    matched_on: Mapped[date]
    visible: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class DailyQuota(Base):
    """`used` counts the matches made visible on the Europe/Warsaw day `quota_date`."""

    __tablename__ = "daily_quotas"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    quota_date: Mapped[date] = mapped_column(primary_key=True)
    used: Mapped[int]
