"""Finds the CPV category that a sentence names, for words that the glossary lacks."""

from collections import defaultdict
from collections.abc import Collection
from collections.abc import Set as AbstractSet
from functools import cache
from typing import NamedTuple

from namiar.cpv.vocabulary import CATEGORIES_BY_DIGITS, CpvCategory, get_cpv_prefix
from namiar.language import Language
from namiar.relevance.cpv_tree import get_order_type
from namiar.relevance.words import WORD_LISTS
from namiar.tenders.facts import OrderType


class LabelMatch(NamedTuple):
    """`coverage` is the share of the label's specific words that the sentence contains."""

    category: CpvCategory
    coverage: float


@cache
def _group_labels_by_stem(language: Language) -> dict[str, list[tuple[CpvCategory, set[str]]]]:
    word_lists = WORD_LISTS[language]
    groups = defaultdict(list)
    for category in CATEGORIES_BY_DIGITS.values():
        words = word_lists.split_text(category.get_label(language))
        stems = {word.stem for word in words if word.is_specific}
        for stem in stems:
            groups[stem].append((category, stems))
    return dict(groups)


def find_best_label(
    stem: str,
    *,
    sentence_stems: AbstractSet[str],
    order_types: Collection[OrderType],
    language: Language,
) -> LabelMatch | None:
    """Return the best covered label with `stem`, and of equally covered ones the most general."""
    matches = [
        LabelMatch(category, len(stems & sentence_stems) / len(stems))
        for category, stems in _group_labels_by_stem(language).get(stem, [])
        if get_order_type(category.code) in order_types
    ]
    return max(
        matches,
        key=lambda match: (match.coverage, -len(get_cpv_prefix(match.category.code))),
        default=None,
    )
