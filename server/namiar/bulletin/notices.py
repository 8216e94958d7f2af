"""Parsed corrections and results. A parsed contract notice is a `TenderFacts`."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto


class NoticeParseError(Exception):
    """A record lacks a required field or has a malformed one."""


@dataclass(frozen=True, kw_only=True)
class CorrectionNotice:
    notice_number: str
    published_at: datetime
    corrected_bzp_number: str
    corrects_contract_notice: bool
    previous_deadline_at: datetime | None
    new_deadline_at: datetime | None
    # `None` when the correction changes neither item 6.4 nor the text of item 6.4.1.
    bid_security_required: bool | None
    bid_security_text: str


class LotOutcome(StrEnum):
    AWARDED = auto()
    CANCELLED = auto()
    UNDECIDED = auto()


@dataclass(frozen=True, kw_only=True)
class ResultLot:
    lot_number: int
    outcome: LotOutcome
    main_cpv_code: str | None
    offer_count: int | None
    winning_price_pln: Decimal | None
    winner_name: str | None


@dataclass(frozen=True, kw_only=True)
class ResultNotice:
    notice_number: str
    bzp_number: str
    version: int
    published_at: datetime
    title: str
    procedure_id: str | None
    contract_bzp_number: str | None
    lots: list[ResultLot]
