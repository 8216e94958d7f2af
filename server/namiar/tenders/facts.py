"""What a contract notice states. The parser produces these values and `tenders` stores them."""

import re
from datetime import date, datetime
from enum import StrEnum, auto

from namiar.schemas import ApiModel, Money


def get_tender_id(bzp_number: str) -> str:
    """Return `bzp_number` as a URL path segment: `2024/BZP 00034883` → `2024-BZP-00034883`."""
    return re.sub(r"[/\s]+", "-", bzp_number.strip())


class OrderType(StrEnum):
    WORKS = auto()
    SUPPLIES = auto()
    SERVICES = auto()


class ProcedureType(StrEnum):
    BASIC_WITHOUT_NEGOTIATION = auto()
    BASIC_WITH_OPTIONAL_NEGOTIATION = auto()
    BASIC_WITH_NEGOTIATION = auto()
    INNOVATION_PARTNERSHIP = auto()
    OTHER = auto()


class Voivodeship(StrEnum):
    """Values are `PL` and the TERYT code."""

    DOLNOSLASKIE = "PL02"
    KUJAWSKO_POMORSKIE = "PL04"
    LUBELSKIE = "PL06"
    LUBUSKIE = "PL08"
    LODZKIE = "PL10"
    MALOPOLSKIE = "PL12"
    MAZOWIECKIE = "PL14"
    OPOLSKIE = "PL16"
    PODKARPACKIE = "PL18"
    PODLASKIE = "PL20"
    POMORSKIE = "PL22"
    SLASKIE = "PL24"
    SWIETOKRZYSKIE = "PL26"
    WARMINSKO_MAZURSKIE = "PL28"
    WIELKOPOLSKIE = "PL30"
    ZACHODNIOPOMORSKIE = "PL32"


class DurationUnit(StrEnum):
    DAYS = auto()
    MONTHS = auto()
    YEARS = auto()


class Period(ApiModel):
    """Either a length (`count` and `unit`) or dates (`ends_on`, optionally `starts_on`)."""

    count: int | None = None
    unit: DurationUnit | None = None
    starts_on: date | None = None
    ends_on: date | None = None


class Criterion(ApiModel):
    """`weight_pct` is null where the notice only ranks its criteria."""

    name: str
    weight_pct: float | None


class Lot(ApiModel):
    number: int
    title: str
    description: str
    value_pln: Money | None
    main_cpv_code: str | None
    cpv_codes: list[str]
    criteria: list[Criterion]
    bid_security_pln: Money | None
    duration: Period | None


class NoticeItem(ApiModel):
    """The text of one numbered item of a notice, such as `5.4`."""

    item_number: str
    text: str


class MatchableTender(ApiModel):
    """The fields that matching reads. `lots` is empty for an undivided tender."""

    id: str
    title: str
    scope: str
    order_type: OrderType | None
    voivodeship: Voivodeship | None
    main_cpv_code: str | None
    cpv_codes: list[str]
    lots: list[Lot]


class TenderFacts(MatchableTender):
    """In a tender with lots, `criteria` and `duration` are those of the first lot.

    `bid_security_pln` is the single amount, or the smallest amount that is stated for a lot.
    """

    notice_number: str
    version: int
    procedure_id: str | None
    authority_name: str
    authority_city: str | None
    procedure_type: ProcedureType
    published_at: datetime
    deadline_at: datetime
    original_deadline_at: datetime
    value_pln: Money | None
    currency: str
    bid_security_required: bool
    bid_security_pln: Money | None
    criteria: list[Criterion]
    duration: Period | None
    participation_conditions: str | None
    required_documents: list[NoticeItem]
    other_terms: list[NoticeItem]
    performance_bond_required: bool
    offer_validity: Period | None
    procedure_url: str | None
    notice_url: str
    raw_hash: str
