from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from namiar.database import Base


class Stage(StrEnum):
    CONSIDERING = auto()
    PREPARING = auto()
    SUBMITTED = auto()


class WorkspaceRow(Base):
    """What one account has recorded about one tender."""

    __tablename__ = "workspace_entries"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    tender_id: Mapped[str] = mapped_column(ForeignKey("tenders.id"), primary_key=True)
    stage: Mapped[Stage | None]
    note: Mapped[str] = mapped_column(default="")
    reminders_enabled: Mapped[bool] = mapped_column(default=True)
    is_dismissed: Mapped[bool] = mapped_column(default=False)
    is_opened: Mapped[bool] = mapped_column(default=False)
    last_read_change_id: Mapped[int] = mapped_column(BigInteger, default=0)
