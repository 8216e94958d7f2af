"""Says in one sentence why a tender fits a profile, with the main point first."""

import re
from collections.abc import Sequence
from typing import NamedTuple

from namiar.cpv.vocabulary import get_cpv_label, get_cpv_prefix
from namiar.language import Language
from namiar.relevance.candidates import Candidate, KeywordLocation, MatchingProfile
from namiar.relevance.cpv_tree import GROUP_DIGIT_COUNT
from namiar.relevance.glossary import KEYWORDS_BY_FOLDED_TEXT
from namiar.relevance.profile_analysis import build_phrase
from namiar.tenders.facts import MatchableTender

_NAMED_KEYWORD_MAX_COUNT = 2
_NAMED_LOT_MAX_COUNT = 3
_CATEGORY_DIGIT_COUNT = 5
_FIRST_CHARACTER = re.compile(r"\w")


class _Wording(NamedTuple):
    """Keywords and labels cannot be inflected, so no word of a template agrees with them."""

    keyword: str
    conjunction: str
    in_title: str
    in_lot: str
    in_lots: str
    in_many_lots: str
    in_scope: str
    similar_scope: str
    fitting_scope: str
    addition: str
    own_code: str
    descendant_code: str
    related_code: str
    own_region: str


_WORDINGS = {
    Language.POLISH: _Wording(
        keyword="{keyword}",
        conjunction=" i ",
        in_title="{keywords} w tytule zamówienia",
        in_lot="{keywords} w części {lot_numbers}",
        in_lots="{keywords} w częściach {lot_numbers}",
        in_many_lots="{keywords} w {lot_count} częściach zamówienia",
        in_scope="{keywords} w opisie zamówienia",
        similar_scope="Zakres zbliżony do frazy „{keyword}”",
        fitting_scope="Zakres zamówienia pasuje do Twojego profilu",
        addition=", do tego ",
        own_code="kod CPV z Twojego profilu",
        descendant_code="kod CPV z Twojej kategorii",
        related_code="kod CPV zbliżony do Twojego",
        own_region="Twój region",
    ),
    Language.ENGLISH: _Wording(
        keyword="“{keyword}”",
        conjunction=" and ",
        in_title="{keywords} in the title",
        in_lot="{keywords} in lot {lot_numbers}",
        in_lots="{keywords} in lots {lot_numbers}",
        in_many_lots="{keywords} in {lot_count} lots",
        in_scope="{keywords} in the description",
        similar_scope="The scope is close to “{keyword}”",
        fitting_scope="The scope fits your profile",
        addition=", plus ",
        own_code="a CPV code from your profile",
        descendant_code="a CPV code in your category",
        related_code="a CPV code close to yours",
        own_region="your region",
    ),
}


class _SharedCode(NamedTuple):
    label: str | None
    relation: str


class ReasonWriter:
    """Writes the reasons of one profile's candidates."""

    def __init__(self, profile: MatchingProfile) -> None:
        self._profile = profile
        self._wording = wording = _WORDINGS[profile.language]
        codes = profile.cpv_codes
        self._code_relations = [
            (codes, wording.own_code),
            (tuple(map(get_cpv_prefix, codes)), wording.descendant_code),
            (tuple(code[:_CATEGORY_DIGIT_COUNT] for code in codes), wording.related_code),
            (tuple(code[:GROUP_DIGIT_COUNT] for code in codes), wording.related_code),
        ]

    def write_reason(self, candidate: Candidate) -> str:
        wording, tender = self._wording, candidate.tender
        location = max(candidate.keyword_locations, default=KeywordLocation.ABSENT)
        keywords = self._select_keywords(candidate, location)
        shared_code = self._find_shared_code(tender)
        additions = []
        if location >= KeywordLocation.SCOPE:
            sentence = self._describe_keywords(keywords, location, tender)
            additions = [shared_code.relation] if shared_code else []
        elif shared_code and shared_code.label:
            sentence = f"{shared_code.label} – {shared_code.relation}"
        elif location == KeywordLocation.SCATTERED:
            sentence = wording.similar_scope.format(keyword=keywords[0])
        else:
            sentence = wording.fitting_scope
        if tender.voivodeship in self._profile.regions:
            additions.append(wording.own_region)
        if additions:
            sentence += wording.addition + self._join_items(additions)
        return _FIRST_CHARACTER.sub(lambda match: match[0].upper(), sentence, count=1) + "."

    def _select_keywords(self, candidate: Candidate, location: int) -> list[str]:
        """Of "meble" and "meble biurowe" at `location`, only the longer keyword is named."""
        stems_by_keyword = {
            keyword: set(build_phrase(keyword))
            for keyword, keyword_location in zip(
                self._profile.keywords, candidate.keyword_locations, strict=False
            )
            if keyword_location == location != KeywordLocation.ABSENT
        }
        keywords: list[str] = []
        for keyword, stems in sorted(stems_by_keyword.items(), key=lambda item: -len(item[1])):
            if not any(stems <= stems_by_keyword[named_keyword] for named_keyword in keywords):
                keywords.append(keyword)
        return keywords[:_NAMED_KEYWORD_MAX_COUNT]

    def _find_shared_code(self, tender: MatchableTender) -> _SharedCode | None:
        for prefixes, relation in self._code_relations:
            for code in tender.cpv_codes:
                if code.startswith(prefixes):
                    return _SharedCode(get_cpv_label(code, self._profile.language), relation)
        return None

    def _describe_keywords(
        self, keywords: list[str], location: int, tender: MatchableTender
    ) -> str:
        wording = self._wording
        # A keyword that was typed without diacritics is shown with them.
        spellings = [KEYWORDS_BY_FOLDED_TEXT.get(keyword.lower(), keyword) for keyword in keywords]
        text = self._join_items([wording.keyword.format(keyword=keyword) for keyword in spellings])
        if location == KeywordLocation.TITLE:
            return wording.in_title.format(keywords=text)
        if location == KeywordLocation.SCOPE:
            return wording.in_scope.format(keywords=text)
        lot_numbers = _find_lot_numbers(keywords, tender)
        if len(lot_numbers) > _NAMED_LOT_MAX_COUNT:
            return wording.in_many_lots.format(keywords=text, lot_count=len(lot_numbers))
        template = wording.in_lot if len(lot_numbers) == 1 else wording.in_lots
        return template.format(keywords=text, lot_numbers=self._join_items(lot_numbers))

    def _join_items(self, items: Sequence[str]) -> str:
        if len(items) == 1:
            return items[0]
        return ", ".join(items[:-1]) + self._wording.conjunction + items[-1]


def _find_lot_numbers(keywords: list[str], tender: MatchableTender) -> list[str]:
    stem_sets = [set(build_phrase(keyword)) for keyword in keywords]
    return [
        str(lot.number)
        for lot in tender.lots
        if any(stems.issubset(build_phrase(lot.title)) for stems in stem_sets)
    ]
