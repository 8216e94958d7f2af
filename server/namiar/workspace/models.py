from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from namiar.database import Base, PydanticJson
from namiar.errors import ErrorCode
from namiar.schemas import ApiModel


class Stage(StrEnum):
    CONSIDERING = auto()
    PREPARING = auto()
    SUBMITTED = auto()


class ItemState(StrEnum):
    """`REMOVED` is by the user. `OBSOLETE` is absent from the latest explanation."""

    VISIBLE = auto()
    REMOVED = auto()
    OBSOLETE = auto()


class StoredChecklistItem(ApiModel):
    """An item that is not `VISIBLE` is a tombstone, kept for edits that are still queued offline.

    `edited_at` is the time of the user's latest edit. Regenerating an explanation leaves it as is.
    """

    key: str
    text: str
    is_custom: bool
    is_checked: bool = False
    state: ItemState = ItemState.VISIBLE
    edited_at: datetime | None = None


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
    checklist_items: Mapped[list[StoredChecklistItem]] = mapped_column(
        PydanticJson(list[StoredChecklistItem]), default=list
    )
    # The time of the latest applied edit, by column name.
    edit_times: Mapped[dict[str, datetime]] = mapped_column(
        PydanticJson(dict[str, datetime]), default=dict
    )


class ProcessedEdit(Base):
    """The outcome of an edit, which a replay returns again. An accepted edit has no code."""

    __tablename__ = "processed_edits"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    edit_id: Mapped[UUID] = mapped_column(primary_key=True)
    rejection_code: Mapped[ErrorCode | None]
    processed_at: Mapped[datetime]
