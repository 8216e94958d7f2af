"""The one pre-filter and lexical scorer of the daily job, the live count and the benchmarks."""

import copy
from collections.abc import Collection, Sequence
from itertools import chain
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from namiar.relevance.candidates import Candidate, KeywordLocation, MatchingProfile
from namiar.relevance.model import MODEL, Features, compute_features
from namiar.relevance.phrase_index import Phrase, PhraseIndex
from namiar.relevance.profile_analysis import ProfileQuery, build_profile_query
from namiar.relevance.tender_analysis import TenderVectors, build_tender_vectors, stem_tender_texts
from namiar.relevance.vector_index import VectorIndex
from namiar.tenders.facts import MatchableTender

# A lower score means a probability of relevance under 1%, too low for a paid model request.
CANDIDATE_MIN_SCORE = 42

# Bounds the temporary arrays, which have an element per (profile, tender) pair.
_BATCH_MAX_PAIR_COUNT = 200_000


class PreFilteredPairs(NamedTuple):
    """The pairs that pass the pre-filter, ordered by profile and then by tender.

    `keyword_locations` has an array per profile, with a row per keyword and a column per tender.
    """

    profile_indexes: NDArray[np.intp]
    tender_indexes: NDArray[np.intp]
    features: Features
    keyword_locations: list[NDArray[np.int8]]


class TenderIndex:
    """An index of tenders. Threads may share it."""

    def __init__(self, tenders: Sequence[MatchableTender]) -> None:
        self.tenders = sorted(tenders, key=lambda tender: tender.id)
        texts = (
            text
            for index, tender in enumerate(self.tenders)
            for text in stem_tender_texts(index, tender)
        )
        self._phrases = PhraseIndex.from_texts(texts, len(self.tenders))
        vector_rows = [build_tender_vectors(tender) for tender in self.tenders]
        self._vectors: TenderVectors[VectorIndex] = TenderVectors._make(
            VectorIndex.from_vectors([row[column] for row in vector_rows])
            for column in range(len(TenderVectors._fields))
        )

    def select_tenders(self, tender_ids: Collection[str]) -> "TenderIndex":
        """Return an index of `tender_ids` alone that gives the same scores as this one."""
        selected_ids = set(tender_ids)
        indexes = [index for index, tender in enumerate(self.tenders) if tender.id in selected_ids]
        if len(indexes) == len(self.tenders):
            return self
        selection = copy.copy(self)
        selection.tenders = [self.tenders[index] for index in indexes]
        selection._phrases = self._phrases.select_tenders(indexes)
        selection._vectors = TenderVectors._make(
            vectors.select_tenders(indexes) for vectors in self._vectors
        )
        return selection

    def find_candidates(self, profiles: Sequence[MatchingProfile]) -> list[list[Candidate]]:
        """Return each profile's candidates by descending `lexical_score`, then by tender id."""
        batch_size = _BATCH_MAX_PAIR_COUNT // (len(self.tenders) + 1) + 1
        return [
            candidates
            for start in range(0, len(profiles), batch_size)
            for candidates in self._find_batch_candidates(profiles[start : start + batch_size])
        ]

    def find_pairs(self, profiles: Sequence[MatchingProfile]) -> PreFilteredPairs:
        """Apply the pre-filter to one or more `profiles`, and compute the model's input."""
        queries = [build_profile_query(profile) for profile in profiles]
        keyword_locations = self._locate_phrases([query.keywords for query in queries])
        pair_mask = self._apply_pre_filter(queries, keyword_locations)
        features = compute_features(
            queries=queries,
            keyword_locations=keyword_locations,
            tenders=self._vectors,
            pair_mask=pair_mask,
        )
        profile_indexes, tender_indexes = pair_mask.nonzero()
        return PreFilteredPairs(profile_indexes, tender_indexes, features, keyword_locations)

    def _find_batch_candidates(self, profiles: Sequence[MatchingProfile]) -> list[list[Candidate]]:
        pairs = self.find_pairs(profiles)
        scores = np.zeros((len(profiles), len(self.tenders)), np.int8)
        scores[pairs.profile_indexes, pairs.tender_indexes] = MODEL.compute_scores(pairs.features)
        candidate_lists = []
        for profile_scores, locations in zip(scores, pairs.keyword_locations, strict=True):
            indexes = np.flatnonzero(profile_scores >= CANDIDATE_MIN_SCORE)
            ranking = indexes[np.argsort(-profile_scores[indexes], kind="stable")]
            candidates = map(
                Candidate,
                [self.tenders[index] for index in ranking.tolist()],
                profile_scores[ranking].tolist(),
                map(tuple, locations[:, ranking].T.tolist()),
            )
            candidate_lists.append(list(candidates))
        return candidate_lists

    def _apply_pre_filter(
        self, queries: Sequence[ProfileQuery], keyword_locations: Sequence[NDArray[np.int8]]
    ) -> NDArray[np.bool_]:
        has_keyword = np.array([locations.any(axis=0) for locations in keyword_locations])
        code_groups = [query.code_groups for query in queries]
        shares_code_group = self._vectors.code_groups.compute_dot_products(code_groups) > 0
        regions = [query.regions for query in queries]
        is_in_region = self._vectors.regions.compute_dot_products(regions) > 0
        exclusions = self._locate_phrases([query.excluded_keywords for query in queries])
        best_exclusions = np.array([locations.max(axis=0, initial=0) for locations in exclusions])
        is_excluded = best_exclusions >= KeywordLocation.SCOPE
        pair_mask: NDArray[np.bool_] = (
            (has_keyword | shares_code_group) & is_in_region & ~is_excluded
        )
        return pair_mask

    def _locate_phrases(self, phrase_lists: Sequence[Sequence[Phrase]]) -> list[NDArray[np.int8]]:
        """Firms of one trade share keywords, so each distinct phrase is looked up once."""
        distinct_phrases = list(dict.fromkeys(chain.from_iterable(phrase_lists)))
        rows_by_phrase = {phrase: row for row, phrase in enumerate(distinct_phrases)}
        locations = self._phrases.locate_phrases(distinct_phrases)
        return [
            locations[[rows_by_phrase[phrase] for phrase in phrases]] for phrases in phrase_lists
        ]
