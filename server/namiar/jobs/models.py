from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from namiar.clock import get_current_time
from namiar.database import Base


class DailyRun(Base):
    """One run of the daily job. Its retries share the row, which stays unfinished meanwhile."""

    __tablename__ = "daily_runs"

    id: Mapped[int] = mapped_column(primary_key=True)
    started_at: Mapped[datetime] = mapped_column(default=get_current_time)
    finished_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=1)
