"""Finds the CPV category that a sentence names, for words that the glossary lacks."""

import re
from collections.abc import Collection
from collections.abc import Set as AbstractSet

from namiar.cpv.vocabulary import CATEGORIES_BY_DIGITS, CpvCategory
from namiar.language import Language
from namiar.relevance.cpv_tree import get_order_type
from namiar.relevance.words import WORD_LISTS
from namiar.tenders.facts import OrderType

_KEYWORD_MAX_WORD_COUNT = 4
# Each noun governs the genitive, as the phrase that it replaces does.
_NOUNS_BY_LABEL_START = {
    "roboty budowlane w zakresie budowy ": "budowa ",
    "roboty budowlane w zakresie ": "budowa ",
    "usługi w zakresie napraw i konserwacji ": "naprawa ",
    "usługi instalowania ": "montaż ",
}


def _list_specific_stems(label: str, language: Language) -> tuple[str, ...]:
    return tuple(word.stem for word in WORD_LISTS[language].split_text(label) if word.is_specific)


LABEL_STEMS = {
    language: {
        category: _list_specific_stems(category.get_label(language), language)
        for category in CATEGORIES_BY_DIGITS.values()
    }
    for language in Language
}


def find_named_category(
    stem: str,
    *,
    sentence_stems: AbstractSet[str],
    order_types: Collection[OrderType],
    language: Language,
) -> CpvCategory | None:
    """Return the shortest label that has `stem` and no specific word outside `sentence_stems`."""
    categories = [
        category
        for category, stems in LABEL_STEMS[language].items()
        if stem in stems
        and set(stems) <= sentence_stems
        and get_order_type(category.code) in order_types
    ]
    return min(categories, key=lambda category: len(category.get_label(language)), default=None)


def build_label_keywords(category: CpvCategory) -> list[str]:
    """Return the Polish label as a keyword, or no keyword if the label is too long for one."""
    keyword = category.polish_label[0].lower() + category.polish_label[1:]
    for label_start, noun in _NOUNS_BY_LABEL_START.items():
        keyword = keyword.replace(label_start, noun)
    keyword = re.split(r"[,;(]", keyword)[0].strip()
    return [keyword] if len(keyword.split()) <= _KEYWORD_MAX_WORD_COUNT else []
