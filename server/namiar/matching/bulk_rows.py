from collections.abc import Collection, Sequence
from typing import Any

from sqlalchemy import TableValuedAlias, func, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute


def unnest_rows(
    columns: Sequence[InstrumentedAttribute[Any]], rows: Collection[Sequence[object]]
) -> TableValuedAlias:
    """Return `rows` as a table with the names and types of `columns`.

    One array parameter per column is several times faster than `executemany`.
    """
    arrays = [
        literal([row[index] for row in rows], ARRAY(column.type))
        for index, column in enumerate(columns)
    ]
    return func.unnest(*arrays).table_valued(*(column.key for column in columns)).render_derived()
