"""Compares sparse vectors of profiles with those of many tenders."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Self

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array

SparseVector = Mapping[str, float]


def scale_vector(vector: SparseVector, factor: float) -> SparseVector:
    return {key: value * factor for key, value in vector.items()}


def merge_vectors(vectors: Iterable[SparseVector]) -> SparseVector:
    """Return the largest value of each key."""
    merged_vector: dict[str, float] = {}
    for vector in vectors:
        for key, value in vector.items():
            if value > merged_vector.get(key, 0.0):
                merged_vector[key] = value
    return merged_vector


class VectorIndex:
    """Holds one vector per tender. Results have a row per query and a column per tender."""

    def __init__(self, rows_by_key: Mapping[str, int], matrix: csr_array) -> None:
        """`matrix` has a column per tender, a row per key and an empty row for unknown keys."""
        self._rows_by_key = rows_by_key
        self._matrix = matrix
        self.max_values: NDArray[np.float32] = matrix.max(axis=0).toarray()

    @classmethod
    def from_vectors(cls, vectors: Sequence[SparseVector]) -> Self:
        keys = dict.fromkeys(key for vector in vectors for key in vector)
        rows_by_key = {key: row for row, key in enumerate(keys)}
        return cls(rows_by_key, _stack_vectors(vectors, rows_by_key).T.tocsr())

    def select_tenders(self, tender_indexes: Sequence[int]) -> "VectorIndex":
        return VectorIndex(self._rows_by_key, self._matrix[:, tender_indexes])

    def compute_dot_products(self, queries: Sequence[SparseVector]) -> NDArray[np.float32]:
        products: NDArray[np.float32] = (
            _stack_vectors(queries, self._rows_by_key) @ self._matrix
        ).toarray()
        return products

    def compute_max_products(self, queries: Sequence[SparseVector]) -> NDArray[np.float32]:
        """Like `compute_dot_products`, with the largest product in place of their sum."""
        entries = _stack_vectors(queries, self._rows_by_key).tocoo()
        postings = self._matrix[entries.col].tocoo()
        products = np.zeros((len(queries), self._matrix.shape[1]), np.float32)
        cells = entries.row[postings.row] * products.shape[1] + postings.col
        np.maximum.at(products.ravel(), cells, entries.data[postings.row] * postings.data)
        return products


def _stack_vectors(vectors: Sequence[SparseVector], columns_by_key: Mapping[str, int]) -> csr_array:
    unknown_column = len(columns_by_key)
    columns = [columns_by_key.get(key, unknown_column) for vector in vectors for key in vector]
    values = [value for vector in vectors for value in vector.values()]
    row_starts = np.cumsum([0, *map(len, vectors)])
    return csr_array(
        (np.array(values, np.float32), np.array(columns, np.int32), row_starts),
        shape=(len(vectors), unknown_column + 1),
    )
