from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto

from sqlalchemy import BigInteger, ColumnElement, ForeignKey, Sequence, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from namiar.clock import get_current_time
from namiar.database import Base, PydanticJson
from namiar.tenders.facts import (
    Criterion,
    Lot,
    NoticeItem,
    OrderType,
    Period,
    ProcedureType,
    TenderFacts,
    Voivodeship,
)

TENDER_REVISIONS = Sequence("tender_revisions", metadata=Base.metadata)


class Tender(Base):
    """A `TenderFacts` with its import state."""

    __tablename__ = "tenders"

    id: Mapped[str] = mapped_column(primary_key=True)
    notice_number: Mapped[str]
    version: Mapped[int]
    procedure_id: Mapped[str | None] = mapped_column(index=True)
    title: Mapped[str]
    scope: Mapped[str]
    order_type: Mapped[OrderType | None]
    authority_name: Mapped[str]
    authority_city: Mapped[str | None]
    voivodeship: Mapped[Voivodeship | None]
    procedure_type: Mapped[ProcedureType]
    published_at: Mapped[datetime]
    deadline_at: Mapped[datetime] = mapped_column(index=True)
    original_deadline_at: Mapped[datetime]
    value_pln: Mapped[Decimal | None]
    currency: Mapped[str]
    main_cpv_code: Mapped[str | None]
    cpv_codes: Mapped[list[str]]
    bid_security_required: Mapped[bool]
    bid_security_pln: Mapped[Decimal | None]
    criteria: Mapped[list[Criterion]] = mapped_column(PydanticJson(list[Criterion]))
    lots: Mapped[list[Lot]] = mapped_column(PydanticJson(list[Lot]))
    duration: Mapped[Period | None] = mapped_column(PydanticJson(Period))
    participation_conditions: Mapped[str | None]
    required_documents: Mapped[list[NoticeItem]] = mapped_column(PydanticJson(list[NoticeItem]))
    other_terms: Mapped[list[NoticeItem]] = mapped_column(PydanticJson(list[NoticeItem]))
    performance_bond_required: Mapped[bool]
    offer_validity: Mapped[Period | None] = mapped_column(PydanticJson(Period))
    procedure_url: Mapped[str | None]
    notice_url: Mapped[str]
    raw_hash: Mapped[str]

    # Derived from `lots`, so that the match list does not read that large column.
    lot_count: Mapped[int]
    secured_lot_count: Mapped[int]

    cancelled_at: Mapped[datetime | None]
    # When the record with this `raw_hash` was stored.
    imported_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Takes the sequence's next value on insert and on every update. Matching reads the tenders
    # above a profile's last matched revision.
    revision: Mapped[int] = mapped_column(
        BigInteger,
        server_default=TENDER_REVISIONS.next_value(),
        onupdate=TENDER_REVISIONS.next_value(),
        index=True,
    )

    @classmethod
    def is_open_at(cls, timestamp: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
        return (cls.deadline_at > timestamp) & cls.cancelled_at.is_(None)


def get_tender_columns(facts: TenderFacts) -> dict[str, object]:
    """Return the column values of the `Tender` that stores `facts`."""
    return {
        **dict(facts),
        "lot_count": len(facts.lots),
        "secured_lot_count": sum(lot.bid_security_pln is not None for lot in facts.lots),
    }


class ChangeKind(StrEnum):
    DEADLINE_MOVED = auto()
    CORRECTED = auto()
    CANCELLED = auto()
    RESULT_PUBLISHED = auto()


class TenderChange(Base):
    """What the notice `notice_number` changed in a tender."""

    __tablename__ = "tender_changes"
    __table_args__ = (UniqueConstraint("tender_id", "notice_number", "kind"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    tender_id: Mapped[str] = mapped_column(ForeignKey("tenders.id", ondelete="CASCADE"))
    notice_number: Mapped[str]
    kind: Mapped[ChangeKind]
    published_at: Mapped[datetime]
    previous_deadline_at: Mapped[datetime | None]
    new_deadline_at: Mapped[datetime | None]
