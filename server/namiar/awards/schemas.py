from datetime import datetime

from namiar.schemas import ApiModel, Money


class PriceBucket(ApiModel):
    from_pln: Money
    to_pln: Money
    award_count: int


class RecentAward(ApiModel):
    title: str
    published_at: datetime
    winner_name: str | None
    offer_count: int | None
    winning_price_pln: Money


class AwardSummary(ApiModel):
    """Winning prices, usually gross. `histogram` has adjacent buckets on a logarithmic scale."""

    min_price_pln: Money
    lower_quartile_price_pln: Money
    median_price_pln: Money
    upper_quartile_price_pln: Money
    max_price_pln: Money
    median_offer_count: float | None
    histogram: list[PriceBucket]
    recent_awards: list[RecentAward]


class Statistics(ApiModel):
    """`summary` is null when there are too few procedures."""

    cpv_prefix: str | None
    cpv_label: str | None
    period_months: int
    procedure_count: int
    summary: AwardSummary | None
