from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import StringConstraints

from namiar.bulletin.notices import LotOutcome
from namiar.cpv.schemas import CpvEntry
from namiar.explanations.schemas import TenderExplanation
from namiar.schemas import ApiModel, Money
from namiar.tenders.facts import Criterion, OrderType, Period, ProcedureType, Voivodeship
from namiar.tenders.models import ChangeKind

TenderId = Annotated[str, StringConstraints(max_length=40, pattern=r"^[0-9A-Za-z-]+$")]


class BidSecurity(ApiModel):
    """With `coverage` other than `whole_tender`, `amount_pln` is the smallest lot's amount."""

    state: Literal["not_required", "amount_stated", "amount_not_stated"]
    amount_pln: Money | None
    coverage: Literal["whole_tender", "every_lot", "some_lots"]


class MatchSummary(ApiModel):
    """A visible match with the tender's fields that lists, reminders and the calendar read.

    `revision` increases whenever the tender changes.
    """

    tender_id: str
    revision: int
    title: str
    authority_name: str
    published_at: datetime
    deadline_at: datetime
    is_cancelled: bool
    value_pln: Money | None
    bid_security: BidSecurity
    questions_due_on: date
    bid_security_due_on: date | None
    score: int
    reason: str
    matched_on: date


class MatchPage(ApiModel):
    """`older_cursor` loads the next page of `/matches/archive`; null when there is none."""

    matches: list[MatchSummary]
    older_cursor: str | None


class LotDetail(ApiModel):
    number: int
    title: str
    value_pln: Money | None
    bid_security_pln: Money | None
    cpv_codes: list[CpvEntry]
    criteria: list[Criterion]
    duration: Period | None


class LotResultSummary(ApiModel):
    lot_number: int
    outcome: LotOutcome
    offer_count: int | None
    winning_price_pln: Money | None
    winner_name: str | None


class ChangeSummary(ApiModel):
    """`id` increases in the order of import."""

    id: int
    tender_id: str
    kind: ChangeKind
    published_at: datetime
    previous_deadline_at: datetime | None
    new_deadline_at: datetime | None
    lot_results: list[LotResultSummary]


class TenderDetail(MatchSummary):
    """`changes` is newest first. `explanation` is the account's cached one, if still valid."""

    notice_number: str
    authority_city: str | None
    voivodeship: Voivodeship | None
    order_type: OrderType | None
    procedure_type: ProcedureType
    original_deadline_at: datetime
    currency: str
    scope: str
    cpv_codes: list[CpvEntry]
    criteria: list[Criterion]
    lots: list[LotDetail]
    duration: Period | None
    offer_validity: Period | None
    performance_bond_required: bool
    participation_conditions: str | None
    notice_url: str
    procedure_url: str | None
    changes: list[ChangeSummary]
    explanation: TenderExplanation | None
