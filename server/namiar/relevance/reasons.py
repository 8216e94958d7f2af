"""Says in one sentence why a tender fits a profile, with the main point first."""

import re
from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple

from namiar.cpv.vocabulary import get_cpv_label, get_cpv_prefix
from namiar.language import Language
from namiar.relevance.candidates import Candidate, KeywordLocation, MatchingProfile
from namiar.relevance.cpv_tree import GROUP_DIGIT_COUNT
from namiar.relevance.glossary import KEYWORDS_BY_FOLDED_TEXT
from namiar.relevance.language_detection import KNOWN_STEMS
from namiar.relevance.profile_analysis import build_phrase
from namiar.relevance.reason_wordings import WORDINGS
from namiar.tenders.facts import MatchableTender
from namiar.text import fold_text

_STRONG_MATCH_MIN_SCORE = 85
_CLEAR_MATCH_MIN_SCORE = 70
_NAMED_KEYWORD_MAX_COUNT = 2
_NAMED_LOT_MAX_COUNT = 3
_CATEGORY_DIGIT_COUNT = 5
_ACRONYM_MAX_LENGTH = 4
_FIRST_CHARACTER = re.compile(r"\w")


class _SharedCode(NamedTuple):
    label: str | None
    relation: str


class ReasonWriter:
    """Writes the reasons of one profile's candidates."""

    def __init__(self, profile: MatchingProfile) -> None:
        self._profile = profile
        self._wording = wording = WORDINGS[profile.language]
        codes = profile.cpv_codes
        self._code_relations = [
            (codes, wording.own_code),
            (tuple(map(get_cpv_prefix, codes)), wording.descendant_code),
            (tuple(code[:_CATEGORY_DIGIT_COUNT] for code in codes), wording.related_code),
            (tuple(code[:GROUP_DIGIT_COUNT] for code in codes), wording.related_code),
        ]

    def write_reason(self, candidate: Candidate) -> str:
        wording = self._wording
        main_point, detail = self._describe_evidence(candidate)
        if candidate.lexical_score < _CLEAR_MATCH_MIN_SCORE:
            detail = wording.weak_match
        is_own_region = candidate.tender.voivodeship in self._profile.regions
        clauses = filter(None, [main_point, detail, wording.own_region if is_own_region else None])
        return (
            _FIRST_CHARACTER.sub(lambda match: match[0].upper(), "; ".join(clauses), count=1) + "."
        )

    def _describe_evidence(self, candidate: Candidate) -> tuple[str, str | None]:
        """Return the strongest evidence, and the second strongest if there is any."""
        wording = self._wording
        keywords = self._group_keywords(candidate)
        location = max(keywords, default=KeywordLocation.ABSENT)
        shared_code = self._find_shared_code(candidate.tender)
        if location >= KeywordLocation.SCOPE:
            main_keywords = keywords.pop(location)
            scope_keywords = keywords.get(KeywordLocation.SCOPE, [])
            # One word, such as "drogi", would be the main point of all of a firm's matches.
            is_single_word = len(main_keywords) == 1 and " " not in main_keywords[0]
            if location == KeywordLocation.TITLE and is_single_word and scope_keywords:
                main_keywords.append(scope_keywords.pop(0))
            main_point = self._describe_keywords(main_keywords, location, candidate)
            if scope_keywords:
                return main_point, wording.also_in_scope.format(
                    keywords=self._list_keywords(scope_keywords)
                )
            return main_point, shared_code.relation if shared_code else None
        if shared_code and shared_code.label:
            return f"{shared_code.label} – {shared_code.relation}", None
        if location == KeywordLocation.SCATTERED:
            return wording.similar_scope.format(keyword=keywords[location][0]), None
        return wording.fitting_scope, None

    def _group_keywords(self, candidate: Candidate) -> dict[int, list[str]]:
        """Group the keywords to name by location. "Meble biurowe" makes "meble" redundant."""
        hits = [
            (location, keyword, set(build_phrase(keyword)))
            for keyword, location in zip(
                self._profile.keywords, candidate.keyword_locations, strict=False
            )
            if location
        ]
        groups: dict[int, list[str]] = defaultdict(list)
        named_stems: set[str] = set()
        for location, keyword, stems in sorted(hits, key=lambda hit: (-hit[0], -len(hit[2]))):
            if not stems <= named_stems and len(groups[location]) < _NAMED_KEYWORD_MAX_COUNT:
                groups[location].append(_normalize_spelling(keyword))
                named_stems |= stems
        return groups

    def _find_shared_code(self, tender: MatchableTender) -> _SharedCode | None:
        for prefixes, relation in self._code_relations:
            for code in tender.cpv_codes:
                if code.startswith(prefixes):
                    return _SharedCode(get_cpv_label(code, self._profile.language), relation)
        return None

    def _describe_keywords(self, keywords: list[str], location: int, candidate: Candidate) -> str:
        wording, text = self._wording, self._list_keywords(keywords)
        if location == KeywordLocation.TITLE:
            is_strong_match = candidate.lexical_score >= _STRONG_MATCH_MIN_SCORE
            return (wording.speciality if is_strong_match else wording.in_title).format(
                keywords=text
            )
        if location == KeywordLocation.SCOPE:
            return wording.in_scope.format(keywords=text)
        lot_numbers = _find_lot_numbers(keywords, candidate.tender)
        if len(lot_numbers) > _NAMED_LOT_MAX_COUNT:
            return wording.in_many_lots.format(keywords=text, lot_count=len(lot_numbers))
        template = wording.in_lot if len(lot_numbers) == 1 else wording.in_lots
        return template.format(keywords=text, lot_numbers=self._join_items(lot_numbers))

    def _list_keywords(self, keywords: list[str]) -> str:
        return self._join_items([self._wording.keyword.format(keyword=item) for item in keywords])

    def _join_items(self, items: Sequence[str]) -> str:
        if len(items) == 1:
            return items[0]
        return ", ".join(items[:-1]) + self._wording.conjunction + items[-1]


def _normalize_spelling(keyword: str) -> str:
    """Restore a glossary keyword's diacritics, and keep capitals only in acronyms and names."""
    is_common_phrase = KNOWN_STEMS[Language.POLISH].issuperset(build_phrase(keyword))
    is_capitalized = keyword in (keyword.upper(), keyword.capitalize())
    if is_common_phrase and is_capitalized and len(keyword) > _ACRONYM_MAX_LENGTH:
        keyword = keyword.lower()
    return KEYWORDS_BY_FOLDED_TEXT.get(fold_text(keyword), keyword)


def _find_lot_numbers(keywords: list[str], tender: MatchableTender) -> list[str]:
    stem_sets = [set(build_phrase(keyword)) for keyword in keywords]
    return [
        str(lot.number)
        for lot in tender.lots
        if any(stems.issubset(build_phrase(lot.title)) for stems in stem_sets)
    ]
