"""Measures how close CPV codes are in the vocabulary's tree."""

import math
from collections import Counter
from collections.abc import Mapping
from functools import lru_cache

from namiar.cpv.vocabulary import CATEGORIES_BY_DIGITS, DIVISION_DIGIT_COUNT, get_cpv_prefix
from namiar.tenders.facts import OrderType

GROUP_DIGIT_COUNT = 3
CODE_CACHE_SIZE = len(CATEGORIES_BY_DIGITS)

_BROAD_CODE_MIN_DESCENDANT_COUNT = 600
_MIN_SUBTREE_SIZE = 10
# A small division or group still holds unrelated trades, so a short shared prefix counts less.
_FACTORS_BY_PREFIX_LENGTH = {2: 0.35, 3: 0.6, 4: 0.85}
_WORKS_DIVISION = "45"
_FIRST_SERVICES_DIVISION = "50"


def list_prefixes(code: str) -> list[str]:
    """Return the path from the division to `code`: `45230000-8` → `45`, `452`, `4523`."""
    prefix = get_cpv_prefix(code)
    return [prefix[:length] for length in range(DIVISION_DIGIT_COUNT, len(prefix) + 1)]


_SUBTREE_SIZES = Counter(prefix for code in CATEGORIES_BY_DIGITS for prefix in list_prefixes(code))


def is_broad_code(code: str) -> bool:
    """Whether `code` spans many trades, as `45200000-9` does, from roads to hospitals."""
    return _SUBTREE_SIZES[get_cpv_prefix(code)] >= _BROAD_CODE_MIN_DESCENDANT_COUNT


@lru_cache(maxsize=CODE_CACHE_SIZE)
def get_prefix_similarities(code: str) -> Mapping[str, float]:
    """Map each prefix of `code` to the similarity of a code that shares it.

    `code` and its descendants have 1. The more codes share a prefix, the less it counts.
    """
    *ancestor_prefixes, own_prefix = list_prefixes(code)
    own_information = _get_information_content(own_prefix)
    return {own_prefix: 1.0} | {
        prefix: (_get_information_content(prefix) / own_information) ** 2
        * _FACTORS_BY_PREFIX_LENGTH.get(len(prefix), 1.0)
        for prefix in ancestor_prefixes
    }


def get_order_type(code: str) -> OrderType:
    if code.startswith(_WORKS_DIVISION):
        return OrderType.WORKS
    return OrderType.SUPPLIES if code < _FIRST_SERVICES_DIVISION else OrderType.SERVICES


def _get_information_content(prefix: str) -> float:
    return math.log(len(CATEGORIES_BY_DIGITS) / max(_SUBTREE_SIZES[prefix], _MIN_SUBTREE_SIZE))
