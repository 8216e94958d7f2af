from datetime import datetime
from decimal import Decimal

from sqlalchemy.orm import Mapped, mapped_column

from namiar.bulletin.notices import LotOutcome
from namiar.database import Base


class LotResult(Base):
    """The latest published outcome of one lot of a procedure."""

    __tablename__ = "lot_results"

    procedure_id: Mapped[str] = mapped_column(primary_key=True)
    lot_number: Mapped[int] = mapped_column(primary_key=True)
    # Not a foreign key: a backfill imports results whose contract notices are older than it.
    tender_id: Mapped[str | None] = mapped_column(index=True)
    notice_number: Mapped[str]
    published_at: Mapped[datetime]
    title: Mapped[str]
    outcome: Mapped[LotOutcome]
    main_cpv_code: Mapped[str | None]
    offer_count: Mapped[int | None]
    winning_price_pln: Mapped[Decimal | None]
    winner_name: Mapped[str | None]
