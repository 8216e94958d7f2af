from collections.abc import Collection, Sequence

from namiar.relevance.candidates import Candidate, MatchingProfile
from namiar.tenders.facts import MatchableTender


class TenderIndex:
    """An index of tenders. Threads may share it."""

    def __init__(self, tenders: Sequence[MatchableTender]) -> None:
        self.tenders = tenders

    def select_tenders(self, tender_ids: Collection[str]) -> "TenderIndex":
        """Return an index of `tender_ids` alone that gives the same scores as this one."""
        raise NotImplementedError

    def find_candidates(self, profiles: Sequence[MatchingProfile]) -> list[list[Candidate]]:
        """Return each profile's candidates by descending `lexical_score`, then by tender id."""
        raise NotImplementedError
