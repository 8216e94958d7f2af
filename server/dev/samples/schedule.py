"""Assigns the samples to publication dates.

Each sample recurs at a fixed interval as a new procedure in another locality. The notices of a date
depend only on that date, so a start on a later day adds to the database and contradicts nothing.
"""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from enum import IntEnum
from random import Random

import holidays

from dev.notices.drafts import (
    AnyDraft,
    ContractDraft,
    CorrectionDraft,
    ResultDraft,
    format_bzp_number,
    generate_bzp_number,
    get_warsaw_time,
)
from dev.samples.catalogue import LOCALITIES, TRADES_BY_NAME, TenderSample, TradeTerms
from dev.samples.drafting import draft_awarded_lots, draft_contract
from namiar.clock import WARSAW, get_current_time, get_warsaw_date

CONTRACT_INTERVAL_DAYS = 10
# The shortest period exceeds `CONTRACT_INTERVAL_DAYS`, so every sample is always open.
OFFER_PERIOD_WORKING_DAYS = range(10, 19)
CORRECTION_PROBABILITY = 0.2
CORRECTION_DELAY = timedelta(days=3)
RESULT_DELAY = timedelta(days=50)
RESULT_HISTORY_DAYS = 730

POLISH_HOLIDAYS = holidays.country_holidays("PL")


class NumberSeries(IntEnum):
    """The millions digit of a serial number. The bulletin's own numbers are below one million."""

    OPEN_CONTRACT = 1
    CORRECTION = 2
    AWARDED_CONTRACT = 3
    RESULT = 4


@dataclass(frozen=True)
class _ScheduledSample:
    index: int
    sample: TenderSample
    terms: TradeTerms

    def list_dates(self, *, today: date, day_count: int, interval_days: int) -> list[date]:
        """Return the sample's publication dates among the `day_count` days before `today`."""
        # A prime multiplier spreads the consecutive samples of one trade over the interval.
        first_offset = (today.toordinal() + self.index * 37) % interval_days + 1
        offsets = range(first_offset, day_count + 1, interval_days)
        return [today - timedelta(days=offset) for offset in offsets]

    def get_bzp_number(self, series: NumberSeries, day: date) -> str:
        return format_bzp_number(day.year, int(f"{series}{day:%j}{self.index:03}"))


def draft_scheduled_notices(today: date) -> Iterator[AnyDraft]:
    """Yield an open tender for each sample, their corrections and 24 months of results."""
    pairs = [(sample, trade.terms) for trade in TRADES_BY_NAME.values() for sample in trade.tenders]
    for index, (sample, terms) in enumerate(pairs):
        scheduled = _ScheduledSample(index, sample, terms)
        yield from _draft_open_procedure(scheduled, today)
        for day in scheduled.list_dates(
            today=today, day_count=RESULT_HISTORY_DAYS, interval_days=terms.result_interval_days
        ):
            yield _draft_result(scheduled, day)


def draft_unscheduled_contracts() -> list[ContractDraft]:
    """Return a random third of each trade's samples as new procedures, published now."""
    return [
        _draft_procedure(sample, trade.terms, generate_bzp_number(), get_current_time())
        for trade in TRADES_BY_NAME.values()
        for sample in Random().sample(trade.tenders, len(trade.tenders) // 3)
    ]


def add_working_days(timestamp: datetime, working_day_count: int) -> datetime:
    """Move `timestamp` by Polish working days, keeping its Warsaw time of day."""
    warsaw_time = timestamp.astimezone(WARSAW)
    day = POLISH_HOLIDAYS.get_nth_working_day(warsaw_time.date(), working_day_count)
    return datetime.combine(day, warsaw_time.timetz())


def _draft_procedure(
    sample: TenderSample, terms: TradeTerms, bzp_number: str, published_at: datetime
) -> ContractDraft:
    random = Random(bzp_number)
    period_start = get_warsaw_time(get_warsaw_date(published_at), hour=random.randint(9, 12))
    return draft_contract(
        sample,
        terms=terms,
        town=random.choice(LOCALITIES.towns),
        bzp_number=bzp_number,
        published_at=published_at,
        deadline_at=add_working_days(period_start, random.choice(OFFER_PERIOD_WORKING_DAYS)),
        random=random,
    )


def _draft_scheduled_contract(
    scheduled: _ScheduledSample, series: NumberSeries, day: date
) -> ContractDraft:
    published_at = get_warsaw_time(day, hour=8 + scheduled.index % 7, minute=scheduled.index % 60)
    bzp_number = scheduled.get_bzp_number(series, day)
    return _draft_procedure(scheduled.sample, scheduled.terms, bzp_number, published_at)


def _draft_open_procedure(
    scheduled: _ScheduledSample, today: date
) -> list[ContractDraft | CorrectionDraft]:
    [day] = scheduled.list_dates(
        today=today, day_count=CONTRACT_INTERVAL_DAYS, interval_days=CONTRACT_INTERVAL_DAYS
    )
    contract = _draft_scheduled_contract(scheduled, NumberSeries.OPEN_CONTRACT, day)
    bzp_number = scheduled.get_bzp_number(NumberSeries.CORRECTION, day + CORRECTION_DELAY)
    random = Random(bzp_number)
    if day + CORRECTION_DELAY >= today or random.random() >= CORRECTION_PROBABILITY:
        return [contract]

    new_deadline_at = add_working_days(contract.deadline_at, random.randint(2, 5))
    correction = CorrectionDraft(
        bzp_number=bzp_number,
        published_at=contract.published_at + CORRECTION_DELAY,
        contract=contract,
        new_deadline_at=new_deadline_at,
    )
    # The bulletin overwrites the deadline in the contract notice's record, but not in its body.
    return [
        replace(contract, deadline_at=new_deadline_at, original_deadline_at=contract.deadline_at),
        correction,
    ]


def _draft_result(scheduled: _ScheduledSample, day: date) -> ResultDraft:
    contract_day = day - RESULT_DELAY
    contract = _draft_scheduled_contract(scheduled, NumberSeries.AWARDED_CONTRACT, contract_day)
    bzp_number = scheduled.get_bzp_number(NumberSeries.RESULT, day)
    return ResultDraft(
        bzp_number=bzp_number,
        published_at=contract.published_at + RESULT_DELAY,
        contract=contract,
        lots=draft_awarded_lots(scheduled.sample, terms=scheduled.terms, random=Random(bzp_number)),
    )
