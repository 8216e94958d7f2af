"""Loads the seeded accounts. A field that ends in `_day` is an offset in days from today."""

from pathlib import Path

from dev.notices.drafts import ResultLotDraft
from dev.samples.catalogue import TenderSample, TomlModel
from namiar.plans.interfaces import PlanName
from namiar.profiles.schemas import ProfileInput
from namiar.workspace.models import Stage

SEED_PASSWORD = "namiar-dev"


class SeedCorrection(TomlModel):
    imported_day: int
    deadline_day: int


class SeedResult(TomlModel):
    imported_day: int
    lots: list[ResultLotDraft]


class SeedTender(TenderSample):
    """A tender that the account opened and edited on `matched_day`.

    With `checked_item_count`, it also requested the explanation and ticked that many items.
    """

    town: str
    matched_day: int
    deadline_day: int
    stage: Stage | None = None
    is_dismissed: bool = False
    note: str = ""
    checked_item_count: int = 0
    custom_checklist_texts: tuple[str, ...] = ()
    correction: SeedCorrection | None = None
    result: SeedResult | None = None


class SeedAccount(TomlModel):
    """`trade` is the name of the sample file whose terms the account's tenders have."""

    email: str
    plan: PlanName
    trade: str
    profile: ProfileInput
    tenders: list[SeedTender]


SEED_ACCOUNTS = [
    SeedAccount.load_file(path) for path in sorted(Path(__file__).parent.glob("accounts/*.toml"))
]
