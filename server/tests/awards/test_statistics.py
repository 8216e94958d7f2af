from datetime import timedelta
from itertools import pairwise
from uuid import uuid4

import pytest

from namiar.awards.models import LotResult
from namiar.clock import get_current_time
from namiar.language import Language
from tests.factories import create_match, create_tender


def build_lot_result(*, age_days=10, **overrides):
    fields = {
        "procedure_id": str(uuid4()),
        "lot_number": 1,
        "notice_number": "2026/BZP 00000001/01",
        "published_at": get_current_time() - timedelta(days=age_days),
        "title": "Remont ulicy Polnej",
        "outcome": "awarded",
        "main_cpv_code": "45233140-2",
        "offer_count": 4,
        "winning_price_pln": 100_000,
        "winner_name": "Trakt-Bud sp. z o.o.",
    }
    return LotResult(**fields | overrides)


def build_awards(prices):
    return [build_lot_result(winning_price_pln=price) for price in prices]


@pytest.fixture
def request_statistics(session, user, client):
    async def request_with_lot_results(lot_results, **tender_fields):
        session.add_all(lot_results)
        tender = await create_tender(session, **tender_fields)
        await create_match(session, user, tender)
        response = await client.get(f"/tenders/{tender.id}/statistics")
        return response.raise_for_status().json()

    return request_with_lot_results


async def test_two_procedures_have_no_summary(request_statistics):
    statistics = await request_statistics(build_awards([100, 200]))

    assert (statistics["procedureCount"], statistics["summary"]) == (2, None)


async def test_lots_of_one_procedure_count_once(request_statistics):
    lots = [build_lot_result(procedure_id="ocds-1", lot_number=number) for number in (1, 2, 3)]

    assert (await request_statistics(lots))["procedureCount"] == 1


async def test_summary_has_the_price_range_and_quartiles(request_statistics):
    summary = (await request_statistics(build_awards([100.01, 200, 300, 900.99])))["summary"]

    names = ["min", "lowerQuartile", "median", "upperQuartile", "max"]
    assert [summary[f"{name}PricePln"] for name in names] == [100.01, 175, 250, 450.25, 900.99]


@pytest.mark.parametrize(
    ("offer_counts", "expected_median"),
    [([1, 2, 9], 2), ([3, 4, None, 0], 3.5), ([None, None, 0], None)],
)
async def test_median_offer_count_ignores_missing_counts(
    request_statistics, offer_counts, expected_median
):
    lots = [build_lot_result(offer_count=offer_count) for offer_count in offer_counts]

    assert (await request_statistics(lots))["summary"]["medianOfferCount"] == expected_median


@pytest.mark.parametrize(
    ("overrides", "expected_count"),
    [
        ({"main_cpv_code": "45233000-9"}, 1),
        ({"age_days": 728}, 1),
        ({"age_days": 733}, 0),
        ({"main_cpv_code": "45232000-2"}, 0),
        ({"main_cpv_code": None}, 0),
        ({"outcome": "cancelled"}, 0),
        ({"outcome": "undecided"}, 0),
        ({"winning_price_pln": 0}, 0),
        ({"winning_price_pln": None}, 0),
    ],
    ids=str,
)
async def test_only_recent_priced_awards_of_the_prefix_count(
    request_statistics, overrides, expected_count
):
    statistics = await request_statistics([build_lot_result(**overrides)])

    assert statistics["procedureCount"] == expected_count


async def test_recent_awards_are_the_five_latest(request_statistics):
    lots = [build_lot_result(age_days=age, winning_price_pln=age) for age in (6, 1, 4, 2, 5, 3)]

    awards = (await request_statistics(lots))["summary"]["recentAwards"]

    assert [award["winningPricePln"] for award in awards] == [1, 2, 3, 4, 5]


async def test_histogram_has_adjacent_buckets_on_a_logarithmic_scale(request_statistics):
    prices = [1000 * 2**exponent for exponent in range(13)]

    histogram = (await request_statistics(build_awards(prices)))["summary"]["histogram"]

    assert [(bucket["fromPln"], bucket["toPln"]) for bucket in histogram] == list(pairwise(prices))
    assert [bucket["awardCount"] for bucket in histogram] == [1] * 11 + [2]


async def test_outliers_do_not_stretch_the_histogram(request_statistics):
    prices = [0.01, *range(100_000, 1_100_000, 25_000), 9_000_000_000]

    histogram = (await request_statistics(build_awards(prices)))["summary"]["histogram"]

    assert max(bucket["awardCount"] for bucket in histogram) < len(prices) / 3


@pytest.mark.parametrize(
    "prices", [[500, 500, 500], [1, 500, 500, 500, 10**9], [0.01, 0.02, 0.03]], ids=str
)
async def test_histogram_counts_every_award(request_statistics, prices):
    histogram = (await request_statistics(build_awards(prices)))["summary"]["histogram"]

    assert sum(bucket["awardCount"] for bucket in histogram) == len(prices)


async def test_prefix_is_labelled_in_the_account_language(user, request_statistics):
    user.language = Language.ENGLISH

    statistics = await request_statistics([], cpv_codes=["90919200-4"])

    assert statistics["cpvPrefix"] == "90919"
    assert statistics["cpvLabel"] == "Office, school and office equipment cleaning services"


async def test_tender_without_a_cpv_code_has_no_statistics(request_statistics):
    lots = [build_lot_result(main_cpv_code=None) for _ in range(3)]

    statistics = await request_statistics(lots, cpv_codes=[])

    assert (statistics["cpvPrefix"], statistics["summary"]) == (None, None)


async def test_hidden_match_has_no_statistics(session, user, client):
    tender = await create_tender(session)
    await create_match(session, user, tender, visible=False)

    assert (await client.get(f"/tenders/{tender.id}/statistics")).status_code == 404
