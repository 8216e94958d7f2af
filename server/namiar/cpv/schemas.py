from typing import Annotated, Literal

from pydantic import Field

from namiar.input_limits import CPV_QUERY_MAX_LENGTH
from namiar.schemas import ApiModel, StorableText


class CpvEntry(ApiModel):
    """A code as `NNNNNNNN-N`, with its label in the account's language."""

    code: str
    label: str


class CpvSearchRequest(ApiModel):
    """`query` is words of a label, the start of a code, or a pasted list of codes."""

    query: Annotated[str, Field(max_length=CPV_QUERY_MAX_LENGTH), StorableText]


class CpvProblem(ApiModel):
    """`expected_code` is the code with its correct check digit."""

    input: str
    reason: Literal["unknown_code", "wrong_check_digit"]
    expected_code: str | None


class CpvSearchResult(ApiModel):
    """`is_code_list` is true when `entries` are exactly the complete codes in the query."""

    entries: list[CpvEntry]
    problems: list[CpvProblem]
    is_code_list: bool
