from datetime import datetime
from decimal import Decimal

from sqlalchemy import BigInteger, Computed, Double, Index
from sqlalchemy.orm import Mapped, mapped_column

from namiar.bulletin.notices import LotOutcome
from namiar.database import Base

CPV_PREFIX_LENGTH = 5


class LotResult(Base):
    """The latest published outcome of one lot of a procedure."""

    __tablename__ = "lot_results"
    __table_args__ = (
        # Covers the statistics' aggregates, so that they do not read the table.
        Index(
            None,
            "awarded_cpv_prefix",
            "published_at",
            postgresql_include=["procedure_hash", "offer_count", "float_price_pln"],
        ),
    )

    procedure_id: Mapped[str] = mapped_column(primary_key=True)
    lot_number: Mapped[int] = mapped_column(primary_key=True)
    # Null until the contract notice is imported, which can be older than a backfill's range.
    tender_id: Mapped[str | None] = mapped_column(index=True)
    # The tender id of the preceding notice that the result cites, imported or not.
    cited_tender_id: Mapped[str | None] = mapped_column(index=True)
    notice_number: Mapped[str]
    published_at: Mapped[datetime]
    title: Mapped[str]
    outcome: Mapped[LotOutcome]
    main_cpv_code: Mapped[str | None]
    offer_count: Mapped[int | None]
    winning_price_pln: Mapped[Decimal | None]
    winner_name: Mapped[str | None]

    # The statistics read these two fixed-width copies, which sort several times faster than text
    # and NUMERIC. A collision among the 64-bit hashes of one CPV prefix is negligible.
    procedure_hash: Mapped[int] = mapped_column(
        BigInteger, Computed("hashtextextended(procedure_id, 0)", persisted=True)
    )
    float_price_pln: Mapped[float | None] = mapped_column(
        Double, Computed("winning_price_pln", persisted=True)
    )
    # Null for a lot that the statistics exclude.
    awarded_cpv_prefix: Mapped[str | None] = mapped_column(
        Computed(
            f"CASE WHEN outcome = '{LotOutcome.AWARDED}' AND winning_price_pln > 0"
            f" THEN substr(main_cpv_code, 1, {CPV_PREFIX_LENGTH}) END",
            persisted=True,
        )
    )
