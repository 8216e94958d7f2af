"""Word weights from the frequencies in the CPV labels.

They do not depend on the stored tenders, so a pair has the same score in an index of any size.
"""

import math
from collections import Counter
from functools import lru_cache

from namiar.cpv.vocabulary import get_cpv_label
from namiar.language import Language
from namiar.relevance.cpv_tree import CODE_CACHE_SIZE
from namiar.relevance.label_matching import LABEL_STEMS
from namiar.relevance.topics import MODIFIER_WEIGHT, SUBJECT_WEIGHT
from namiar.relevance.vector_index import SparseVector
from namiar.relevance.words import POLISH_WORDS, ParsedText

# Words of one family ("elektryk", "elektroinstalacyjny") share the start of their stems.
_ROOT_LENGTH = 6
_ROOT_MIN_LENGTH = 3
_COUNT_SMOOTHING = 5
# A word that no label has is often the name of a town or an institution.
_UNKNOWN_ROOT_SPECIFICITY = 0.6
_COMMON_ROOT_FACTOR = 0.3


def _compute_root_specificities() -> dict[str, float]:
    """Return each root's inverse document frequency, scaled to at most 1."""
    stem_lists = LABEL_STEMS[Language.POLISH].values()
    root_counts = Counter(stem[:_ROOT_LENGTH] for stems in stem_lists for stem in stems)
    label_count = len(stem_lists)
    max_value = math.log(label_count / _COUNT_SMOOTHING)
    specificities = {
        root: math.log(label_count / (count + _COUNT_SMOOTHING)) / max_value
        for root, count in root_counts.items()
    }
    common_stems = POLISH_WORDS.customer_stems.union(POLISH_WORDS.activities_by_stem)
    return specificities | {
        root: _COMMON_ROOT_FACTOR * specificities.get(root, _UNKNOWN_ROOT_SPECIFICITY)
        for root in {stem[:_ROOT_LENGTH] for stem in common_stems}
    }


_ROOT_SPECIFICITIES = _compute_root_specificities()


def weigh_roots(text: ParsedText) -> SparseVector:
    """Map the root of each meaningful word of the Polish `text` to its weight in the sentence."""
    weights: dict[str, float] = {}
    for position, stem in text.stems.items():
        if len(stem) < _ROOT_MIN_LENGTH or stem in POLISH_WORDS.generic_stems or not stem.isalpha():
            continue
        if position in text.subject_positions:
            weights[stem[:_ROOT_LENGTH]] = SUBJECT_WEIGHT
        else:
            weights.setdefault(stem[:_ROOT_LENGTH], MODIFIER_WEIGHT)
    return weights


@lru_cache(maxsize=CODE_CACHE_SIZE)
def weigh_label_roots(code: str) -> SparseVector:
    return weigh_roots(POLISH_WORDS.parse_text(get_cpv_label(code, Language.POLISH) or ""))


def compute_root_shares(root_weights: SparseVector) -> SparseVector:
    """Return each root's share of a text's content. Rare roots count more; the sum is 1."""
    contents = {
        root: (weight * _ROOT_SPECIFICITIES.get(root, _UNKNOWN_ROOT_SPECIFICITY)) ** 2
        for root, weight in root_weights.items()
    }
    total_content = sum(contents.values())
    return {root: content / total_content for root, content in contents.items()}
