"""Statistics of the awarded lots that are similar to a tender."""

from decimal import Decimal
from itertools import pairwise

from sqlalchemy import ColumnElement, Double, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from namiar.awards.histogram import PriceQuartiles, get_bucket_bounds, round_price
from namiar.awards.models import CPV_PREFIX_LENGTH, LotResult
from namiar.awards.schemas import AwardSummary, PriceBucket, RecentAward, Statistics
from namiar.clock import get_current_time
from namiar.cpv.vocabulary import CODE_DIGIT_COUNT, get_cpv_label
from namiar.language import Language

PERIOD_MONTHS = 24
MIN_PROCEDURE_COUNT = 3
RECENT_AWARD_COUNT = 5
QUARTILE_FRACTIONS = [0.0, 0.25, 0.5, 0.75, 1.0]


async def get_award_statistics(
    session: AsyncSession, *, main_cpv_code: str | None, language: Language
) -> Statistics:
    if main_cpv_code is None:
        return Statistics(
            cpv_prefix=None,
            cpv_label=None,
            period_months=PERIOD_MONTHS,
            procedure_count=0,
            summary=None,
        )

    cpv_prefix = main_cpv_code[:CPV_PREFIX_LENGTH]
    period_start = get_current_time() - func.make_interval(0, PERIOD_MONTHS)
    is_similar = (LotResult.awarded_cpv_prefix == cpv_prefix) & (
        LotResult.published_at >= period_start
    )
    procedure_count, summary = await _summarize_awards(session, is_similar)
    # The vocabulary has no entry for the prefix of a few codes.
    prefix_label = get_cpv_label(cpv_prefix.ljust(CODE_DIGIT_COUNT, "0"), language)
    return Statistics(
        cpv_prefix=cpv_prefix,
        cpv_label=prefix_label or get_cpv_label(main_cpv_code, language),
        period_months=PERIOD_MONTHS,
        procedure_count=procedure_count,
        summary=summary,
    )


async def _summarize_awards(
    session: AsyncSession, is_similar: ColumnElement[bool]
) -> tuple[int, AwardSummary | None]:
    """Return the procedure count, and the summary if that count is sufficient."""
    fractions = literal(QUARTILE_FRACTIONS, ARRAY(Double))
    statement = select(
        func.count(LotResult.procedure_hash.distinct()),
        func.percentile_cont(fractions).within_group(LotResult.float_price_pln).cast(ARRAY(Double)),
        # An awarded lot had at least one offer, so a count of 0 is an input error.
        func.percentile_cont(0.5).within_group(func.nullif(LotResult.offer_count, 0)),
    ).where(is_similar)
    procedure_count, prices, median_offer_count = (await session.execute(statement)).one()
    if procedure_count < MIN_PROCEDURE_COUNT:
        return procedure_count, None
    quartiles = PriceQuartiles(*map(round_price, prices))
    return procedure_count, AwardSummary(
        min_price_pln=quartiles.minimum,
        lower_quartile_price_pln=quartiles.lower,
        median_price_pln=quartiles.median,
        upper_quartile_price_pln=quartiles.upper,
        max_price_pln=quartiles.maximum,
        median_offer_count=median_offer_count,
        histogram=await _build_histogram(session, is_similar, get_bucket_bounds(quartiles)),
        recent_awards=await _list_recent_awards(session, is_similar),
    )


async def _build_histogram(
    session: AsyncSession, is_similar: ColumnElement[bool], bounds: list[Decimal]
) -> list[PriceBucket]:
    """The first and the last bucket also count the outliers beyond `bounds`."""
    inner_bounds = literal([float(bound) for bound in bounds[1:-1]], ARRAY(Double))
    bucket_index = func.width_bucket(LotResult.float_price_pln, inner_bounds)
    statement = select(bucket_index, func.count()).where(is_similar).group_by(bucket_index)
    award_counts: dict[int, int] = dict((await session.execute(statement)).all())
    return [
        PriceBucket(from_pln=from_pln, to_pln=to_pln, award_count=award_counts.get(index, 0))
        for index, (from_pln, to_pln) in enumerate(pairwise(bounds))
    ]


async def _list_recent_awards(
    session: AsyncSession, is_similar: ColumnElement[bool]
) -> list[RecentAward]:
    lot_results = await session.scalars(
        select(LotResult)
        .where(is_similar)
        .order_by(LotResult.published_at.desc(), LotResult.procedure_id, LotResult.lot_number)
        .limit(RECENT_AWARD_COUNT)
    )
    return [RecentAward.model_validate(lot_result) for lot_result in lot_results]
