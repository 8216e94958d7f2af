"""Builds tenders and scores them through the index."""

from namiar.relevance.candidates import MatchingProfile
from namiar.relevance.cpv_tree import get_order_type
from namiar.relevance.tender_index import TenderIndex
from tests.factories import build_lot, build_tender_facts

ROAD_PROFILE = MatchingProfile(
    description="Budujemy drogi i chodniki.",
    keywords=("przebudowa drogi", "chodnik"),
    cpv_codes=("45233120-6",),
)


def build_tender(title, code="45233120-6", **overrides):
    fields = {"scope": "Zgodnie z SWZ.", "cpv_codes": [code], "order_type": get_order_type(code)}
    return build_tender_facts(title=title, **fields | overrides)


def build_food_tender(*lot_titles):
    lots = [
        build_lot(number=number, title=title, main_cpv_code="15000000-8")
        for number, title in enumerate(lot_titles, start=1)
    ]
    return build_tender("Dostawa żywności", "15000000-8", scope="\n".join(lot_titles), lots=lots)


def find_candidates(profile, *tenders):
    [candidates] = TenderIndex(tenders).find_candidates([profile])
    return candidates


def compute_score(profile, tender):
    """Return 0 for a tender that is not a candidate."""
    return max((item.lexical_score for item in find_candidates(profile, tender)), default=0)


def passes_pre_filter(profile, tender):
    return len(TenderIndex([tender]).find_pairs([profile]).tender_indexes) == 1
