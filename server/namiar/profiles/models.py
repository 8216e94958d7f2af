from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from namiar.clock import get_current_time
from namiar.database import Base

DEFAULT_THRESHOLD_PLN = Decimal(20_000)


class CompanyProfile(Base):
    __tablename__ = "company_profiles"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    name: Mapped[str]
    description: Mapped[str]
    keywords: Mapped[list[str]]
    excluded_keywords: Mapped[list[str]]
    cpv_codes: Mapped[list[str]]
    regions: Mapped[list[str]]
    small_firm_threshold_pln: Mapped[Decimal] = mapped_column(default=DEFAULT_THRESHOLD_PLN)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
