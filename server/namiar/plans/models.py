from datetime import datetime
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from namiar.clock import get_current_time
from namiar.database import Base
from namiar.plans.interfaces import EntitlementStatus, PlanName


class CachedEntitlement(Base):
    """The entitlement service's latest reply. An account without a row is on the free plan."""

    __tablename__ = "entitlements"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    plan: Mapped[PlanName]
    status: Mapped[EntitlementStatus]
    current_period_end: Mapped[datetime | None]
    # When the request that first returned these values started.
    fetched_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @classmethod
    def is_standard_at(cls, timestamp: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
        is_paid = (cls.status == EntitlementStatus.ACTIVE) | (cls.current_period_end > timestamp)
        return ((cls.plan == PlanName.STANDARD) & is_paid).is_(True)
