from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from namiar.database import Base
from namiar.notifications.interfaces import DevicePlatform


class PushDevice(Base):
    """A phone that receives pushes for as long as its sign-in `session_id` exists."""

    __tablename__ = "push_devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), unique=True
    )
    platform: Mapped[DevicePlatform]
