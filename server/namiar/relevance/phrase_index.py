"""Finds keywords of one or more words in the texts of many tenders."""

from array import array
from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from itertools import count
from typing import NamedTuple, Self

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array

from namiar.relevance.candidates import KeywordLocation
from namiar.relevance.vector_index import VectorIndex

# The distinct stems of a keyword, in any order.
Phrase = tuple[str, ...]

# "remont drogi" occurs in "remont nawierzchni asfaltowej drogi".
_PHRASE_MAX_GAP = 2
_NO_POSITIONS = np.empty(0, np.intp)


class StemmedText(NamedTuple):
    tender_index: int
    location: KeywordLocation
    stems: Sequence[str]


class _Corpus(NamedTuple):
    """All texts, concatenated. Each array has one element per word position."""

    stem_ids: NDArray[np.int32]
    text_ids: NDArray[np.int32]
    tender_indexes: NDArray[np.int32]
    locations: NDArray[np.int8]


class PhraseIndex:
    """A positional inverted index. Results have a row per phrase and a column per tender."""

    def __init__(self, ids_by_stem: Mapping[str, int], corpus: _Corpus, tender_count: int) -> None:
        self._ids_by_stem = ids_by_stem
        self._corpus = corpus
        self._tender_count = tender_count
        self._sorted_positions = np.argsort(corpus.stem_ids)
        stem_counts = np.bincount(corpus.stem_ids, minlength=len(ids_by_stem))
        self._stem_offsets = [0, *np.cumsum(stem_counts).tolist()]
        has_stem = csr_array(
            (np.ones(len(corpus.stem_ids), bool), (corpus.stem_ids, corpus.tender_indexes)),
            shape=(len(ids_by_stem) + 1, tender_count),
        )
        self._stem_sets = VectorIndex(ids_by_stem, has_stem.astype(np.float32))

    @classmethod
    def from_texts(cls, texts: Iterable[StemmedText], tender_count: int) -> Self:
        ids_by_stem: dict[str, int] = defaultdict(count().__next__)
        stem_ids, lengths, tender_indexes, locations = array("i"), [], [], []
        for text in texts:
            stem_ids.extend([ids_by_stem[stem] for stem in text.stems])
            lengths.append(len(text.stems))
            tender_indexes.append(text.tender_index)
            locations.append(text.location)
        corpus = _Corpus(
            stem_ids=np.array(stem_ids, np.int32),
            text_ids=np.arange(len(lengths), dtype=np.int32).repeat(lengths),
            tender_indexes=np.array(tender_indexes, np.int32).repeat(lengths),
            locations=np.array(locations, np.int8).repeat(lengths),
        )
        return cls(dict(ids_by_stem), corpus, tender_count)

    def select_tenders(self, tender_indexes: Sequence[int]) -> "PhraseIndex":
        """Keep the ascending `tender_indexes` and renumber them from 0."""
        positions = np.flatnonzero(np.isin(self._corpus.tender_indexes, tender_indexes))
        new_indexes = np.searchsorted(tender_indexes, self._corpus.tender_indexes[positions])
        corpus = _Corpus(
            stem_ids=self._corpus.stem_ids[positions],
            text_ids=self._corpus.text_ids[positions],
            tender_indexes=new_indexes.astype(np.int32),
            locations=self._corpus.locations[positions],
        )
        return PhraseIndex(self._ids_by_stem, corpus, len(tender_indexes))

    def locate_phrases(self, phrases: Sequence[Phrase]) -> NDArray[np.int8]:
        """Return the highest `KeywordLocation` of each phrase in each tender."""
        stem_counts = self._stem_sets.compute_dot_products(
            [dict.fromkeys(phrase, 1.0) for phrase in phrases]
        )
        lengths = np.array([max(len(phrase), 1) for phrase in phrases], np.float32)
        has_all_stems = stem_counts == lengths[:, np.newaxis]
        locations: NDArray[np.int8] = has_all_stems * np.int8(KeywordLocation.SCATTERED)

        rows = np.flatnonzero(has_all_stems.any(axis=1))
        position_arrays = [self._find_positions(phrases[row]) for row in rows.tolist()]
        positions = np.concatenate([_NO_POSITIONS, *position_arrays])
        rows = rows.repeat([len(position_array) for position_array in position_arrays])
        cells = rows * self._tender_count + self._corpus.tender_indexes[positions]
        np.maximum.at(locations.ravel(), cells, self._corpus.locations[positions])
        return locations

    def _find_positions(self, phrase: Phrase) -> NDArray[np.intp]:
        """Return the positions of the rarest stem that have the other stems near them."""
        stem_ids = [self._ids_by_stem[stem] for stem in phrase]
        positions = min(map(self._get_positions, stem_ids), key=len)
        if len(phrase) == 1:
            return positions
        corpus = self._corpus
        radius = len(phrase) - 1 + _PHRASE_MAX_GAP
        windows = positions + np.arange(-radius, radius + 1)[:, np.newaxis]
        is_same_text = corpus.text_ids.take(windows, mode="clip") == corpus.text_ids[positions]
        nearby_stem_ids = np.where(is_same_text, corpus.stem_ids.take(windows, mode="clip"), -1)
        return positions.compress(np.equal.outer(stem_ids, nearby_stem_ids).any(axis=1).all(axis=0))

    def _get_positions(self, stem_id: int) -> NDArray[np.intp]:
        return self._sorted_positions[self._stem_offsets[stem_id] : self._stem_offsets[stem_id + 1]]
