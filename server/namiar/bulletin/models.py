from datetime import date, datetime

from sqlalchemy.orm import Mapped, mapped_column

from namiar.bulletin.records import NoticeType
from namiar.database import Base


class Correction(Base):
    """A correction of a contract notice."""

    __tablename__ = "corrections"

    notice_number: Mapped[str] = mapped_column(primary_key=True)
    # Not a foreign key: a correction can be imported before its contract notice.
    tender_id: Mapped[str] = mapped_column(index=True)
    published_at: Mapped[datetime]
    previous_deadline_at: Mapped[datetime | None]
    new_deadline_at: Mapped[datetime | None]
    bid_security_required: Mapped[bool | None]
    bid_security_text: Mapped[str]


class FailedNotice(Base):
    """A record that could not be parsed or stored. A successful import of it deletes the row."""

    __tablename__ = "failed_notices"

    record_id: Mapped[str] = mapped_column(primary_key=True)
    notice_type: Mapped[NoticeType]
    # The record's unvalidated `publicationDate`, from which an operator selects the days to repeat.
    publication_date: Mapped[str]
    error_message: Mapped[str]


class DailyImportState(Base):
    """The single row with the daily import's checkpoint."""

    __tablename__ = "daily_import_state"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, default=1)
    last_read_date: Mapped[date]
    succeeded_at: Mapped[datetime | None]


class BackfillCheckpoint(Base):
    """A publication day that an unfinished backfill has read completely."""

    __tablename__ = "backfill_checkpoints"

    publication_date: Mapped[date] = mapped_column(primary_key=True)
