"""Finds the CPV category that a phrase names."""

import re
from collections import defaultdict
from collections.abc import Collection

from namiar.cpv.vocabulary import CATEGORIES_BY_DIGITS, CpvCategory
from namiar.language import Language
from namiar.relevance.cpv_tree import get_order_type
from namiar.relevance.words import WORD_LISTS, Activity
from namiar.tenders.facts import OrderType

_KEYWORD_MAX_WORD_COUNT = 4
# Each noun governs the genitive, as the phrase that it replaces does.
_NOUNS_BY_LABEL_START = {
    "roboty budowlane w zakresie budowy ": "budowa ",
    "roboty budowlane w zakresie ": "budowa ",
    "usługi w zakresie napraw i konserwacji ": "naprawa ",
    "usługi instalowania ": "montaż ",
}
# The most likely order type is first.
_ORDER_TYPES_BY_ACTIVITY = {
    Activity.SUPPLY: [OrderType.SUPPLIES],
    Activity.BUILD: [OrderType.WORKS, OrderType.SUPPLIES],
    Activity.MAINTAIN: [OrderType.SERVICES, OrderType.WORKS],
    Activity.DESIGN: [OrderType.SERVICES],
    Activity.RENT: [OrderType.SERVICES, OrderType.SUPPLIES],
    Activity.SERVICE: [OrderType.SERVICES, OrderType.WORKS],
}

LABEL_STEMS = {
    language: {
        category: WORD_LISTS[language].list_specific_stems(category.get_label(language))
        for category in CATEGORIES_BY_DIGITS.values()
    }
    for language in Language
}


def _group_categories_by_stems(language: Language) -> dict[tuple[str, ...], list[CpvCategory]]:
    groups = defaultdict(list)
    for category, stems in LABEL_STEMS[language].items():
        groups[tuple(sorted(stems))].append(category)
    return dict(groups)


_CATEGORIES_BY_STEMS = {language: _group_categories_by_stems(language) for language in Language}


def find_named_category(
    stems: Collection[str], activities: Collection[Activity], language: Language
) -> CpvCategory | None:
    """Return the category that suits `activities` and whose label's specific stems are `stems`."""
    categories = _CATEGORIES_BY_STEMS[language].get(tuple(sorted(stems)), [])
    suitable_categories = (
        category
        for activity, order_types in _ORDER_TYPES_BY_ACTIVITY.items()
        if activity in activities or not activities
        for order_type in order_types
        for category in sorted(categories, key=lambda item: len(item.get_label(language)))
        if get_order_type(category.code) == order_type
    )
    return next(suitable_categories, None)


def build_label_keywords(category: CpvCategory) -> list[str]:
    """Return the Polish label as a keyword, or no keyword if the label is too long for one."""
    keyword = category.polish_label[0].lower() + category.polish_label[1:]
    for label_start, noun in _NOUNS_BY_LABEL_START.items():
        keyword = keyword.replace(label_start, noun)
    keyword = re.split(r"[,;(]", keyword)[0].strip()
    return [keyword] if len(keyword.split()) <= _KEYWORD_MAX_WORD_COUNT else []
