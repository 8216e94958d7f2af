"""The logistic model that scores a (profile, tender) pair.

`python -m benchmarks.fit_relevance_weights` fits `data/weights.toml`.
"""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from namiar.relevance.candidates import MATCH_MIN_SCORE, KeywordLocation
from namiar.relevance.profile_analysis import ProfileQuery
from namiar.relevance.tender_analysis import TenderVectors
from namiar.relevance.vector_index import VectorIndex
from namiar.relevance.words import read_data_file

# Most matches have a probability near 1, so the score is linear in the log-odds instead.
_POINTS_PER_LOG_ODDS = 4

FloatArray = NDArray[np.floating]


class Features(NamedTuple):
    """Each array has one element per pair. All but `keyword_count` are between 0 and 1."""

    # A keyword is in the title or in a lot's title.
    keyword_in_heading: FloatArray
    # The logarithm of 1 + the number of keywords in the tender.
    keyword_count: FloatArray
    # The closest pair of CPV codes. A tender's additional codes count less than its main ones.
    code_similarity: FloatArray
    # The same when the profile has no keywords, so that the codes must decide; otherwise 0.
    code_similarity_without_keywords: FloatArray
    # The title or a lot's title is about a topic of the profile.
    heading_topic: FloatArray
    # The headings and the profile both have topics, but different ones.
    other_heading_topic: FloatArray
    # The share of the tender's codes, or of its scope's terms, in a topic of the profile.
    code_topic_share: FloatArray
    scope_topic_share: FloatArray
    # The share of the headings', the CPV labels' or the scope's words that the profile uses.
    heading_coverage: FloatArray
    label_coverage: FloatArray
    scope_coverage: FloatArray
    # The firm does not offer the tender's order type: works, supplies or services.
    other_order_type: FloatArray
    # These two offset the features that such a profile cannot have.
    profile_without_codes: FloatArray
    profile_without_topics: FloatArray


class Model(NamedTuple):
    """`weights` is in the order of the fields of `Features`."""

    intercept: float
    weights: Sequence[float]

    def compute_scores(self, features: Features) -> NDArray[np.int64]:
        """Return scores from 0 to 100. A probability of one half gives `MATCH_MIN_SCORE`."""
        log_odds = self.intercept + sum(
            weight * values for weight, values in zip(self.weights, features, strict=True)
        )
        scores = np.rint(MATCH_MIN_SCORE + _POINTS_PER_LOG_ODDS * log_odds)
        return np.asarray(scores, np.int64).clip(0, 100)


_WEIGHTS = read_data_file("weights.toml")
MODEL = Model(_WEIGHTS["intercept"], [_WEIGHTS[name] for name in Features._fields])


def compute_features(
    *,
    queries: Sequence[ProfileQuery],
    keyword_locations: Sequence[NDArray[np.int8]],
    tenders: TenderVectors[VectorIndex],
    pair_mask: NDArray[np.bool_],
) -> Features:
    """Return the features of the pairs in `pair_mask`, which has a row per query."""
    rows, columns = pairs = pair_mask.nonzero()
    topics = [query.topics for query in queries]
    roots = [query.roots for query in queries]
    best_locations = np.array([array.max(axis=0, initial=0) for array in keyword_locations])
    keyword_counts = np.array(
        [(array >= KeywordLocation.SCOPE.value).sum(axis=0) for array in keyword_locations]
    )
    code_prefixes = [query.code_prefixes for query in queries]
    code_similarity = tenders.code_prefixes.compute_max_products(code_prefixes)[pairs]
    lacks_keywords = np.array([not query.keywords for query in queries])[rows]
    heading_topic = tenders.heading_topics.compute_max_products(topics)[pairs]
    best_profile_topic = np.array([max(vector.values(), default=0.0) for vector in topics])[rows]
    best_heading_topic = tenders.heading_topics.max_values[columns]
    heading_coverage = tenders.heading_root_shares.compute_dot_products(roots)[pairs]
    # For a specialist, a heading's topic counts only with one of the profile's keywords or codes.
    is_specialist = np.array([query.is_specialist for query in queries])[rows]
    lacks_speciality = is_specialist & (keyword_counts[pairs] == 0) & (code_similarity < 1)
    topic_factor = 1 - heading_topic * lacks_speciality
    code_topic_share = tenders.code_topic_shares.compute_max_products(topics)[pairs]
    scope_topic_share = tenders.scope_topic_shares.compute_max_products(topics)[pairs]
    order_types = [query.order_types for query in queries]
    return Features(
        keyword_in_heading=(best_locations[pairs] >= KeywordLocation.LOT_TITLE).astype(float),
        keyword_count=np.log1p(keyword_counts[pairs]),
        code_similarity=code_similarity,
        code_similarity_without_keywords=code_similarity * lacks_keywords,
        heading_topic=topic_factor * heading_topic,
        other_heading_topic=best_profile_topic * best_heading_topic - heading_topic,
        code_topic_share=topic_factor * np.sqrt(code_topic_share),
        scope_topic_share=topic_factor * np.sqrt(scope_topic_share),
        heading_coverage=np.sqrt(heading_coverage.clip(max=1)),
        label_coverage=np.sqrt(tenders.label_root_shares.compute_dot_products(roots)[pairs]),
        scope_coverage=np.sqrt(tenders.scope_root_shares.compute_dot_products(roots)[pairs]),
        other_order_type=1
        - tenders.order_types.compute_dot_products(order_types)[pairs].clip(max=1),
        profile_without_codes=np.array([not vector for vector in code_prefixes], float)[rows],
        profile_without_topics=1 - best_profile_topic,
    )
