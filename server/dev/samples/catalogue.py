"""Loads and validates the sample data files."""

import tomllib
from decimal import Decimal
from pathlib import Path
from typing import Self

from pydantic import BaseModel, ConfigDict

from dev.notices.drafts import LotDraft
from namiar.tenders.facts import OrderType, Voivodeship

SAMPLES_DIRECTORY = Path(__file__).parent


class TomlModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)

    @classmethod
    def load_file(cls, path: Path) -> Self:
        return cls.model_validate(tomllib.loads(path.read_text("utf-8")))


class Town(TomlModel):
    name: str
    locative: str
    voivodeship: Voivodeship


class Localities(TomlModel):
    towns: list[Town]
    villages_locative: list[str]
    streets_genitive: list[str]
    authority_names: dict[str, str]


class TenderSample(TomlModel):
    """`authority` is a key of `Localities.authority_names`.

    `estimate_pln` scales the conditions and the results. The notice has it only if `states_value`.
    """

    title: str
    description: str = ""
    authority: str
    cpv_codes: list[str]
    estimate_pln: Decimal
    states_value: bool = False
    bid_security_pln: Decimal | None = None
    bid_security_text: str | None = None
    requires_site_visit: bool = False
    lots: list[LotDraft] = []


class TradeTerms(TomlModel):
    """What the tenders of one trade share. Each has a result every `result_interval_days`."""

    order_type: OrderType
    duration: str
    quality_criterion: str
    contractors: list[str]
    result_interval_days: int = 90
    participation_conditions: str = ""
    qualification_documents: str | None = None
    product_documents: str | None = None
    other_documents: str | None = None


class Trade(TomlModel):
    terms: TradeTerms
    tenders: list[TenderSample]


LOCALITIES = Localities.load_file(SAMPLES_DIRECTORY / "localities.toml")
TRADES_BY_NAME = {
    path.stem: Trade.load_file(path) for path in sorted(SAMPLES_DIRECTORY.glob("trades/*.toml"))
}
