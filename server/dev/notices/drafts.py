"""The content of invented notices. Every field has a default, so a test sets only its subject."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from itertools import count
from random import randrange
from uuid import uuid4

from namiar.bulletin.notices import LotOutcome
from namiar.clock import WARSAW, get_current_date, get_current_time
from namiar.tenders.facts import OrderType, ProcedureType, Voivodeship, get_tender_id

PROCEDURE_ID_PREFIX = "ocds-148610-"

# A random start keeps the numbers of successive processes distinct in a persistent database.
_serial_numbers = count(randrange(10_000_000, 90_000_000))


def format_bzp_number(year: int, serial_number: int) -> str:
    return f"{year}/BZP {serial_number:08}"


def get_warsaw_time(day: date, *, hour: int, minute: int = 0) -> datetime:
    return datetime.combine(day, time(hour, minute), WARSAW)


def generate_bzp_number() -> str:
    return format_bzp_number(get_current_date().year, next(_serial_numbers))


def _get_default_deadline() -> datetime:
    return get_warsaw_time(get_current_date() + timedelta(days=10), hour=10)


@dataclass(frozen=True, kw_only=True)
class Authority:
    name: str = "Gmina Dębowa Góra"
    city: str = "Dębowa Góra"
    voivodeship: Voivodeship = Voivodeship.MAZOWIECKIE


@dataclass(frozen=True, kw_only=True)
class NoticeDraft:
    bzp_number: str = field(default_factory=generate_bzp_number)
    version: int = 1
    published_at: datetime = field(default_factory=get_current_time)


@dataclass(frozen=True, kw_only=True)
class LotDraft:
    """A lot without `cpv_codes` has those of its contract."""

    description: str = "Odcinek północny"
    cpv_codes: Sequence[str] = ()
    value_pln: Decimal | None = None
    bid_security_pln: Decimal | None = None


@dataclass(frozen=True, kw_only=True)
class ContractDraft(NoticeDraft):
    title: str = "Przebudowa drogi gminnej w Zalesiu"
    description: str = "Wykonanie nawierzchni asfaltowej i chodnika."
    order_type: OrderType = OrderType.WORKS
    cpv_codes: Sequence[str] = ("45233120-6",)
    authority: Authority = field(default_factory=Authority)
    procedure_id: str = field(default_factory=lambda: f"{PROCEDURE_ID_PREFIX}{uuid4()}")
    procedure_type: ProcedureType = ProcedureType.BASIC_WITHOUT_NEGOTIATION
    procedure_url: str = "https://zamowienia.example/postepowania/1"
    deadline_at: datetime = field(default_factory=_get_default_deadline)
    # Item 8.1, where a correction has made it differ from `deadline_at`.
    original_deadline_at: datetime | None = None
    value_pln: Decimal | None = None
    # A notice with lots has their descriptions in place of `description`.
    lots: Sequence[LotDraft] = ()
    bid_security_pln: Decimal | None = None
    # Item 6.4.1 verbatim, in place of the sentence generated from the amounts.
    bid_security_text: str | None = None
    criterion_weights: Mapping[str, int] = field(default_factory=lambda: {"Cena": 100})
    duration: str = "90 dni"
    participation_conditions: str | None = None
    qualification_documents: str | None = None
    product_documents: str | None = None
    other_documents: str | None = None
    performance_bond_required: bool = False
    additional_information: str | None = None

    @property
    def tender_id(self) -> str:
        return get_tender_id(self.bzp_number)


@dataclass(frozen=True, kw_only=True)
class CorrectionDraft(NoticeDraft):
    """Without `new_deadline_at`, the correction changes the description."""

    contract: ContractDraft = field(default_factory=ContractDraft)
    new_deadline_at: datetime | None = None
    # Defaults to the contract's item 8.1.
    previous_deadline_at: datetime | None = None
    # Further changed items: each label, such as `6.4. Zamawiający wymaga wadium`, and its new text.
    new_item_texts: Mapping[str, str] = field(default_factory=dict)
    corrected_notice_name: str = "Ogłoszenie o zamówieniu"


@dataclass(frozen=True, kw_only=True)
class ResultLotDraft:
    """The offers and the winner are rendered only for an awarded lot."""

    number: int = 1
    outcome: LotOutcome = LotOutcome.AWARDED
    offer_count: int = 4
    winning_price_pln: Decimal = Decimal(480_000)
    winner_name: str = "Trakt-Bud sp. z o.o."


@dataclass(frozen=True, kw_only=True)
class ResultDraft(NoticeDraft):
    """Each of `lots` takes its description and CPV codes from the contract's lot of that number."""

    contract: ContractDraft = field(default_factory=ContractDraft)
    lots: Sequence[ResultLotDraft] = (ResultLotDraft(),)


AnyDraft = ContractDraft | CorrectionDraft | ResultDraft
