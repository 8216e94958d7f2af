"""Turns typed and pasted profile criteria into their stored form."""

import re
import unicodedata
from collections.abc import Iterable, Sized

from namiar import input_limits
from namiar.cpv.service import normalize_cpv_codes
from namiar.errors import DomainError, ErrorCode
from namiar.profiles.schemas import ProfileCriteria
from namiar.relevance.candidates import MatchingProfile
from namiar.text import collapse_whitespace, fold_text, truncate_text

# A comma between digits is a decimal separator, as in `linia 0,4 kV`.
_KEYWORD_SEPARATOR = re.compile(r"[;\t]|(?<!\d),|,(?!\d)")
_LIST_MARKER = re.compile(r"^\s*(?:[-–—•*·]|\d+[.)]\s)")
_QUOTATION_MARKS = "\"'„”“"


def normalize_criteria(criteria: ProfileCriteria) -> MatchingProfile:
    """Split pasted lists and collapse duplicates, then check the limits on the result."""
    cpv_codes = normalize_cpv_codes(criteria.cpv_codes)
    _check_count(cpv_codes, field_name="cpvCodes", max_count=input_limits.CPV_CODE_MAX_COUNT)
    return MatchingProfile(
        description=criteria.description,
        keywords=_normalize_keywords(criteria.keywords, field_name="keywords"),
        excluded_keywords=_normalize_keywords(
            criteria.excluded_keywords, field_name="excludedKeywords"
        ),
        cpv_codes=tuple(cpv_codes),
        regions=tuple(dict.fromkeys(region.value for region in criteria.regions)),
    )


def split_keywords(texts: Iterable[str]) -> list[str]:
    """Return the distinct keywords in `texts`, each in its first spelling."""
    keywords_by_folded_text: dict[str, str] = {}
    for line in unicodedata.normalize("NFC", "\n".join(texts)).splitlines():
        for item in _KEYWORD_SEPARATOR.split(_LIST_MARKER.sub("", line)):
            keyword = collapse_whitespace(item).strip(_QUOTATION_MARKS + " ")
            if any(character.isalnum() for character in keyword):
                keywords_by_folded_text.setdefault(fold_text(keyword), keyword)
    return list(keywords_by_folded_text.values())


def _normalize_keywords(texts: Iterable[str], *, field_name: str) -> tuple[str, ...]:
    keywords = split_keywords(texts)
    _check_count(keywords, field_name=field_name, max_count=input_limits.KEYWORD_MAX_COUNT)
    min_length, max_length = input_limits.KEYWORD_MIN_LENGTH, input_limits.KEYWORD_MAX_LENGTH
    for keyword in keywords:
        if not min_length <= len(keyword) <= max_length:
            raise DomainError(
                ErrorCode.INVALID_REQUEST,
                f"{field_name} item {truncate_text(keyword, max_length)!r} has length "
                f"{len(keyword)}; expected {min_length} to {max_length}",
            )
    return tuple(keywords)


def _check_count(items: Sized, *, field_name: str, max_count: int) -> None:
    if len(items) > max_count:
        raise DomainError(
            ErrorCode.INVALID_REQUEST,
            f"{field_name} has {len(items)} distinct items; expected at most {max_count}",
        )
