"""The input and output of the pre-filter."""

from dataclasses import dataclass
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


class Candidate(NamedTuple):
    """A tender that passed the pre-filter for one profile."""

    tender: MatchableTender
    lexical_score: int
