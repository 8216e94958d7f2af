"""Finds CPV categories by the start of a code or by words of a label."""

from bisect import bisect_left
from collections import Counter, defaultdict
from collections.abc import Callable
from functools import cache

from namiar.cpv.vocabulary import CATEGORIES_BY_DIGITS, CpvCategory, get_cpv_prefix
from namiar.language import Language
from namiar.relevance.stemming import split_words, stem_english_word, stem_polish_word

RESULT_MAX_COUNT = 30

# A word with the same stem and a longer ending is derived ("drogowy"), not inflected ("drogi").
_ENDING_MAX_LENGTH = 1
_DERIVED_WORD_SCORE = 0.8
_PARTIAL_WORD_SCORE = 0.7
_LABEL_WORD_PENALTY = 0.03
_CODE_DIGIT_PENALTY = 0.04


class _LabelIndex:
    """The labels of one language, by word."""

    def __init__(self, language: Language, stem_word: Callable[[str], str]) -> None:
        self._stem_word = stem_word
        self._categories_by_word: dict[str, list[CpvCategory]] = defaultdict(list)
        self._penalties: dict[CpvCategory, float] = {}
        for category in CATEGORIES_BY_DIGITS.values():
            words = split_words(category.get_label(language))
            self._penalties[category] = (
                len(words) * _LABEL_WORD_PENALTY
                + len(get_cpv_prefix(category.code)) * _CODE_DIGIT_PENALTY
            )
            for word in words:
                self._categories_by_word[word].append(category)
        self._sorted_words = sorted(self._categories_by_word)
        self._words_by_stem: dict[str, list[str]] = defaultdict(list)
        for word in self._sorted_words:
            self._words_by_stem[stem_word(word)].append(word)

    def score_categories(self, query_words: set[str]) -> list[tuple[int, float, CpvCategory]]:
        """Return the matched word count and the score of each label with any of `query_words`."""
        word_counts: Counter[CpvCategory] = Counter()
        scores: dict[CpvCategory, float] = defaultdict(float)
        for query_word in sorted(query_words):
            for category, score in self._match_word(query_word).items():
                word_counts[category] += 1
                scores[category] += score
        return [
            (word_counts[category], score - self._penalties[category], category)
            for category, score in scores.items()
        ]

    def _match_word(self, query_word: str) -> dict[CpvCategory, float]:
        """Return the score of the best matching word of each label."""
        start = bisect_left(self._sorted_words, query_word)
        end = bisect_left(self._sorted_words, query_word + "\uffff")
        scores_by_word = dict.fromkeys(self._sorted_words[start:end], _PARTIAL_WORD_SCORE)
        scores_by_word |= {
            word: _DERIVED_WORD_SCORE if len(word) - len(query_word) > _ENDING_MAX_LENGTH else 1.0
            for word in self._words_by_stem.get(self._stem_word(query_word), [])
        }
        return {
            category: scores_by_word[word]
            for word in sorted(scores_by_word, key=scores_by_word.__getitem__)
            for category in self._categories_by_word[word]
        }


@cache
def _get_label_indexes() -> list[_LabelIndex]:
    return [
        _LabelIndex(Language.POLISH, stem_polish_word),
        _LabelIndex(Language.ENGLISH, stem_english_word),
    ]


def find_codes_by_prefix(digits: str) -> list[str]:
    """Return the codes that start with `digits`, general ones first."""
    codes = [
        category.code for key, category in CATEGORIES_BY_DIGITS.items() if key.startswith(digits)
    ]
    return sorted(codes, key=lambda code: (len(get_cpv_prefix(code)), code))[:RESULT_MAX_COUNT]


def find_codes_by_label(query: str) -> list[str]:
    """Return the codes whose label has the most words of `query`, and at least half of them.

    Whole words rank above partly typed ones; then short labels and general codes come first.
    """
    query_words = {word for word in split_words(query) if len(word) > 1}
    results = [
        result for index in _get_label_indexes() for result in index.score_categories(query_words)
    ]
    min_word_count = max([len(query_words) / 2, *(word_count for word_count, _, _ in results)])
    ranking = sorted(
        (-score, category.code)
        for word_count, score, category in results
        if word_count >= min_word_count
    )
    return list(dict.fromkeys(code for _, code in ranking))[:RESULT_MAX_COUNT]
