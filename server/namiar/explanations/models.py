from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from namiar.database import Base, PydanticJson
from namiar.explanations.schemas import TenderExplanation
from namiar.language import Language


class CachedExplanation(Base):
    """Valid while `tender_revision` equals the tender's `revision`."""

    __tablename__ = "explanations"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    tender_id: Mapped[str] = mapped_column(ForeignKey("tenders.id"), primary_key=True)
    language: Mapped[Language] = mapped_column(primary_key=True)
    tender_revision: Mapped[int] = mapped_column(BigInteger)
    content: Mapped[TenderExplanation] = mapped_column(PydanticJson(TenderExplanation))
    created_at: Mapped[datetime]


class ExplanationQuota(Base):
    """`used` counts a free account's finished and running explanations on a Europe/Warsaw day."""

    __tablename__ = "explanation_quotas"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    quota_date: Mapped[date] = mapped_column(primary_key=True)
    used: Mapped[int]
