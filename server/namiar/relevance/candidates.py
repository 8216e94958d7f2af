"""The input and output of the pre-filter."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import IntEnum
from typing import NamedTuple

from namiar.language import Language
from namiar.tenders.facts import MatchableTender

MATCH_MIN_SCORE = 60


@dataclass(frozen=True, kw_only=True, slots=True)
class MatchingProfile:
    """`regions` holds `Voivodeship` values; empty means all of Poland."""

    description: str = ""
    keywords: tuple[str, ...] = ()
    excluded_keywords: tuple[str, ...] = ()
    cpv_codes: tuple[str, ...] = ()
    regions: tuple[str, ...] = ()
    language: Language = Language.POLISH


class KeywordLocation(IntEnum):
    """Where a tender has a keyword. `SCATTERED`: all of its words occur, but far apart."""

    ABSENT = 0
    SCATTERED = 1
    SCOPE = 2
    LOT_TITLE = 3
    TITLE = 4


class Candidate(NamedTuple):
    """A tender that passed the pre-filter for one profile.

    `keyword_locations` has the highest `KeywordLocation` of each of the profile's keywords.
    """

    tender: MatchableTender
    lexical_score: int
    keyword_locations: Sequence[int] = ()
