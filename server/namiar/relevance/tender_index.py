from collections.abc import Collection, Sequence

from namiar.relevance.candidates import Candidate, MatchingProfile
from namiar.relevance.stemming import split_words, stem_polish_word
from namiar.tenders.facts import MatchableTender


def _get_stems(text: str) -> set[str]:
    return {stem_polish_word(word) for word in split_words(text)}


class TenderIndex:
    """An index of tenders. Threads may share it."""

    def __init__(self, tenders: Sequence[MatchableTender]) -> None:
        self.tenders = tenders
        self._stems = [_get_stems(f"{tender.title} {tender.scope}") for tender in tenders]

    def select_tenders(self, tender_ids: Collection[str]) -> "TenderIndex":
        """Return an index of `tender_ids` alone that gives the same scores as this one."""
        return TenderIndex([tender for tender in self.tenders if tender.id in tender_ids])

    def find_candidates(self, profiles: Sequence[MatchingProfile]) -> list[list[Candidate]]:
        """Return each profile's candidates by descending `lexical_score`, then by tender id."""
        return [self._score_profile(profile) for profile in profiles]

    def _score_profile(self, profile: MatchingProfile) -> list[Candidate]:
        keywords = [stems for text in profile.keywords if (stems := _get_stems(text))]
        exclusions = [stems for text in profile.excluded_keywords if (stems := _get_stems(text))]
        groups = {code[:3] for code in profile.cpv_codes}
        candidates = []
        for tender, stems in zip(self.tenders, self._stems, strict=True):
            if profile.regions and tender.voivodeship not in (None, *profile.regions):
                continue
            has_keyword = any(keyword <= stems for keyword in keywords)
            has_group = any(code[:3] in groups for code in tender.cpv_codes)
            if (has_keyword or has_group) and not any(keyword <= stems for keyword in exclusions):
                candidates.append(Candidate(tender, 50 + 20 * has_keyword + 20 * has_group))
        return sorted(candidates, key=lambda item: (-item.lexical_score, item.tender.id))
