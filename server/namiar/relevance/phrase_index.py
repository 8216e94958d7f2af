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

# The distinct stems of a keyword. A text may have them in another order.
Phrase = tuple[str, ...]

# "remont drogi" occurs in "remont nawierzchni asfaltowej drogi". Reversed words allow no gap.
_PHRASE_MAX_GAP = 2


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
        position_count, row_count = len(corpus.stem_ids), len(ids_by_stem) + 1
        entries = np.ones(position_count, bool)
        self._positions_by_stem = csr_array(
            (entries, (corpus.stem_ids, np.arange(position_count, dtype=np.int32))),
            shape=(row_count, position_count),
        )
        has_stem = csr_array(
            (entries, (corpus.stem_ids, corpus.tender_indexes)), shape=(row_count, tender_count)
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
        lengths = np.array([max(len(phrase), 1) for phrase in phrases], np.int16)
        has_all_stems = stem_counts == lengths[:, np.newaxis]
        locations: NDArray[np.int8] = has_all_stems * np.int8(KeywordLocation.SCATTERED)

        for length in np.unique(lengths).tolist():
            rows = np.flatnonzero((lengths == length) & has_all_stems.any(axis=1))
            stem_ids = [self._ids_by_stem[stem] for row in rows.tolist() for stem in phrases[row]]
            phrase_indexes, positions = self._find_occurrences(
                np.array(stem_ids, np.int32).reshape(-1, length)
            )
            cells = (
                rows[phrase_indexes] * self._tender_count + self._corpus.tender_indexes[positions]
            )
            np.maximum.at(locations.ravel(), cells, self._corpus.locations[positions])
        return locations

    def _find_occurrences(
        self, stem_ids: NDArray[np.int32]
    ) -> tuple[NDArray[np.intp], NDArray[np.intp]]:
        """Return the row and the position of each occurrence of the phrases in `stem_ids`.

        An occurrence is a position of the row's last stem that has the other stems near it.
        """
        *other_columns, last_ids = stem_ids.T
        rows, positions = self._positions_by_stem[last_ids].nonzero()
        offsets = range(-len(other_columns) - _PHRASE_MAX_GAP, len(other_columns) + 1)
        for other_ids in other_columns:
            expected_ids, text_ids = other_ids[rows], self._corpus.text_ids[positions]
            has_stem = np.zeros(len(positions), bool)
            for offset in offsets:
                nearby_ids = self._corpus.stem_ids.take(positions + offset, mode="clip")
                nearby_text_ids = self._corpus.text_ids.take(positions + offset, mode="clip")
                has_stem |= (nearby_ids == expected_ids) & (nearby_text_ids == text_ids)
            rows, positions = rows[has_stem], positions[has_stem]
        return rows, positions
